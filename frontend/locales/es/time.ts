import type { Translations } from "@/locales/en"

export const time: Translations["time"] = {
  today: "Hoy",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
  days_one: "{{count}} día",
  days_other: "{{count}} días",
  left: "Queda {{duration}}",
  late: "Atrasado",
  lateBy: "Atraso {{duration}}",
  plusMinutes: "+{{minutes}} min",
  customMinutes: "O escribe los minutos",
  minutesRange: "De {{min}} a {{max}}",
}
