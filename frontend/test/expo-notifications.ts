import type { Notification, NotificationRequest } from "expo-notifications"

export function buildNotificationRequest(identifier: string): NotificationRequest {
  return {
    identifier,
    trigger: null,
    content: {
      title: "Ana is late",
      subtitle: null,
      body: "Red jacket",
      data: {},
      categoryIdentifier: null,
      sound: "default",
    },
  }
}

export function buildNotification(identifier: string): Notification {
  return { date: 0, request: buildNotificationRequest(identifier) }
}
