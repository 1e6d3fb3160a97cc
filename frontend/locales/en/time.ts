export const time = {
  today: "Today",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
  days_one: "{{count}} day",
  days_other: "{{count}} days",
  left: "{{duration}} left",
  late: "Late",
  lateBy: "Late {{duration}}",
  plusMinutes: "+{{minutes}} min",
  customMinutes: "Or a number of minutes",
  minutesRange: "{{min}} to {{max}}",
}
