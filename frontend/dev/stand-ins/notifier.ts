import type { PreviewAlert } from "@/dev/preview-api"
import type { Notifier } from "@/services/services"

import { getAlertPermission } from "./alert-access"
import { dismissNotifications, logEvent } from "./event-log"

const alertsByTimerId = new Map<number, PreviewAlert>()

function unscheduleAlerts(matchesAlert: (alert: PreviewAlert) => boolean): void {
  for (const [timerId, alert] of alertsByTimerId) {
    if (!matchesAlert(alert)) continue
    window.clearTimeout(timerId)
    alertsByTimerId.delete(timerId)
  }
}

export function getScheduledAlerts(): PreviewAlert[] {
  return [...alertsByTimerId.values()].sort((first, second) => first.at - second.at)
}

export const notifier: Notifier = {
  async schedule(orderId, date, text) {
    const at = date.getTime()
    unscheduleAlerts((alert) => alert.orderId === orderId && alert.at === at)
    if (at <= Date.now()) return

    const timerId = window.setTimeout(() => {
      alertsByTimerId.delete(timerId)
      if (getAlertPermission() === "granted") logEvent({ type: "notification", orderId, ...text })
    }, at - Date.now())
    alertsByTimerId.set(timerId, { orderId, at, ...text })
  },

  async cancel(orderId) {
    unscheduleAlerts((alert) => alert.orderId === orderId)
    dismissNotifications((notifiedOrderId) => notifiedOrderId === orderId)
  },

  async cancelAllAlerts() {
    unscheduleAlerts(() => true)
    dismissNotifications(() => true)
  },
}
