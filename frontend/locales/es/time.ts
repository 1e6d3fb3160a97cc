import type { Translations } from "@/locales/en"

export const time: Translations["time"] = {
  today: "Hoy",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
  days_one: "{{count}} día",
  days_other: "{{count}} días",
  left: "Quedan {{duration}}",
  late: "Atrasado",
  lateBy: "{{duration}} tarde",
  plusMinutes: "+{{minutes}} min",
  customMinutes: "O escribe los minutos",
  minutesRange: "De {{min}} a {{max}}",
}
