import type { Translations } from "@/locales/en"

export const time: Translations["time"] = {
  today: "Hoje",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
  days_one: "{{count}} dia",
  days_other: "{{count}} dias",
  left: "Faltam {{duration}}",
  late: "Atrasado",
  lateBy: "{{duration}} de atraso",
  plusMinutes: "+{{minutes}} min",
  customMinutes: "Ou digite os minutos",
  minutesRange: "De {{min}} a {{max}}",
}
