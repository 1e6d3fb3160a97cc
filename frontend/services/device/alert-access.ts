import Constants from "expo-constants"
import { ActivityAction, startActivityAsync } from "expo-intent-launcher"
import { openSettings } from "expo-linking"
import * as Notifications from "expo-notifications"
import { Platform } from "react-native"

import type { AlertAccess, AlertPermission } from "@/services/services"

import { ALERT_CHANNEL_ID, parseOrderId } from "./alert-identifiers"

const ANDROID_12_API_LEVEL = 31
const DEFAULT_CHANNEL_NAME = "Dibsbook"

async function getChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== "android") return null
  return Notifications.getNotificationChannelAsync(ALERT_CHANNEL_ID)
}

/** Creates the channel, or renames it and keeps the seller's settings for it. */
async function setChannelName(name: string): Promise<void> {
  if (Platform.OS !== "android") return
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  })
}

async function getPermission(): Promise<AlertPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  // `status` is unusable here: Android 13 and later report "denied" before the first prompt.
  if (!granted) return canAskAgain ? "requestable" : "denied"

  // Android lets the seller block the channel while the app keeps its permission.
  const channel = await getChannel()
  return channel?.importance === Notifications.AndroidImportance.NONE ? "denied" : "granted"
}

export const alertAccess: AlertAccess = {
  getPermission,
  setChannelName,
  openSystemSettings: () => openSettings(),

  async requestPermission() {
    // Android shows the prompt only once a channel exists.
    if (!(await getChannel())) await setChannelName(DEFAULT_CHANNEL_NAME)
    await Notifications.requestPermissionsAsync()
    return getPermission()
  },

  get hasExactAlarmSetting() {
    return Platform.OS === "android" && Platform.Version >= ANDROID_12_API_LEVEL
  },

  async openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    })
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse()
      listener(parseOrderId(response.notification.request.identifier))
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap)
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) reportTap(launchResponse)
    return () => subscription.remove()
  },
}
