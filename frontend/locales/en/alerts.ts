export const alerts = {
  channelName: "Payment alerts",
  warningTitle: "{{name}} has {{minutes}} min left",
  lateTitle: "{{name}} is late",
  summaryTitle_one: "{{count}} order is late",
  summaryTitle_other: "{{count}} orders are late",
  summaryBody: "Open Dibsbook to see who still owes.",
  promptTitle: "Know when someone is late",
  promptBody:
    "Get an alert 5 minutes before each deadline and when it passes, even with the app closed.",
  promptAccept: "Turn on alerts",
  now: "now",
  exactTitle: "On-time alerts",
  exactBody:
    "Android can hold an alert back for up to an hour. Allow “Alarms & reminders” for Dibsbook to get each one on time.",
  exactAccept: "Open phone settings",
  offBanner: "Alerts off — timers still shown in app",
  enableFailed: "Couldn’t open that. Allow notifications for Dibsbook in your phone’s settings.",
  turnOn: "Turn on",
  mutedBanner: "Alerts muted until this session ends",
  unmute: "Unmute",
  failedBanner: "Couldn’t set alerts. Your orders are saved.",
}
