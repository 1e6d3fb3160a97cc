import type { AlertAccess, AlertPermission } from "@/services/services"

import { dismissNotifications, logEvent } from "./event-log"
import { systemSettingsStore } from "./system-settings"

const tapListeners = new Set<(orderId: string) => void>()
// A tap before the app subscribes is the tap that launched it.
let launchOrderId: string | null = null

export function getAlertPermission(): AlertPermission {
  const { switches, hasShownPermissionPrompt } = systemSettingsStore.getState()
  if (!hasShownPermissionPrompt) return "requestable"
  return switches.allowsNotifications ? "granted" : "denied"
}

export function tapAlert(orderId: string): void {
  dismissNotifications((notifiedOrderId) => notifiedOrderId === orderId)
  launchOrderId = tapListeners.size === 0 ? orderId : null
  for (const listener of [...tapListeners]) listener(orderId)
}

export const alertAccess: AlertAccess = {
  getPermission: async () => getAlertPermission(),

  async requestPermission() {
    systemSettingsStore.setState({ hasShownPermissionPrompt: true })
    return getAlertPermission()
  },

  // Like iOS, the preview has neither channels nor an exact-alarm setting.
  setChannelName: async () => {},
  hasExactAlarmSetting: false,
  openExactAlarmSettings: async () => logEvent({ type: "settings" }),
  openSystemSettings: async () => logEvent({ type: "settings" }),

  subscribeToTaps(listener) {
    tapListeners.add(listener)
    if (launchOrderId !== null) tapAlert(launchOrderId)
    return () => tapListeners.delete(listener)
  },
}
