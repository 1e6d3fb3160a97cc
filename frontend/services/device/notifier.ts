import * as Notifications from "expo-notifications"

import type { Notifier } from "@/services/services"

import { ALERT_CHANNEL_ID, buildAlertId, parseOrderId } from "./alert-identifiers"

/** A closer time can pass before the native call runs: iOS then rejects it and Android drops it. */
const MIN_DELAY_MS = 2_000

export function enableForegroundAlerts(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })
}

function findAlertIds(requests: Notifications.NotificationRequest[], orderId: string): string[] {
  return requests
    .map((request) => request.identifier)
    .filter((alertId) => parseOrderId(alertId) === orderId)
}

export const notifier: Notifier = {
  async schedule(orderId, at, { title, body }) {
    if (at.getTime() - Date.now() < MIN_DELAY_MS) return
    await Notifications.scheduleNotificationAsync({
      identifier: buildAlertId(orderId, at),
      content: {
        title,
        body,
        sound: "default",
        priority: Notifications.AndroidNotificationPriority.HIGH,
        interruptionLevel: "timeSensitive",
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: ALERT_CHANNEL_ID,
      },
    })
  },

  async cancel(orderId) {
    const scheduledRequests = await Notifications.getAllScheduledNotificationsAsync()
    for (const alertId of findAlertIds(scheduledRequests, orderId)) {
      await Notifications.cancelScheduledNotificationAsync(alertId)
    }

    // Read after cancelling, to include an alert that fired in between.
    const notifications = await Notifications.getPresentedNotificationsAsync()
    const deliveredRequests = notifications.map((notification) => notification.request)
    for (const alertId of findAlertIds(deliveredRequests, orderId)) {
      await Notifications.dismissNotificationAsync(alertId)
    }
  },

  async cancelAllAlerts() {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
  },
}
