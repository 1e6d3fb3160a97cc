import { startActivityAsync } from "expo-intent-launcher"
import { openSettings } from "expo-linking"
import * as ExpoNotifications from "expo-notifications"
import { Platform } from "react-native"

import { buildNotification } from "@/test/expo-notifications"

import { alertAccess } from "./alert-access"

jest.mock("expo-constants", () => ({ expoConfig: jest.requireActual("@/app.json").expo }))
jest.mock("expo-intent-launcher")
jest.mock("expo-linking")
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }))
jest.mock("expo-notifications")
const Notifications = jest.mocked(ExpoNotifications)
// Untyped, so that a test supplies only the fields that the adapter reads.
const { getPermissionsAsync, getNotificationChannelAsync } = jest.requireMock("expo-notifications")
const removeSubscription = jest.fn()

function setPlatform(name: "android" | "ios", version: number) {
  jest.replaceProperty(Platform, "OS", name)
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version)
}

beforeEach(() => {
  jest.resetAllMocks()
  setPlatform("android", 34)
  getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true })
  getNotificationChannelAsync.mockResolvedValue(null)
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  })
})

describe("getPermission", () => {
  it.each([
    ["granted", { status: "granted", granted: true, canAskAgain: true }],
    ["requestable", { status: "denied", granted: false, canAskAgain: true }],
    ["denied", { status: "denied", granted: false, canAskAgain: false }],
  ])("returns %s for %j", async (expected, response) => {
    getPermissionsAsync.mockResolvedValue(response)
    expect(await alertAccess.getPermission()).toBe(expected)
  })

  it("returns denied when the Android channel is blocked", async () => {
    getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    })
    expect(await alertAccess.getPermission()).toBe("denied")
  })
})

describe("requestPermission", () => {
  it("creates the channel before the prompt", async () => {
    Notifications.setNotificationChannelAsync.mockImplementation(async () => {
      expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
      return null
    })
    await alertAccess.requestPermission()
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalled()
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalled()
  })

  it("keeps the name of an existing channel", async () => {
    getNotificationChannelAsync.mockResolvedValue({ name: "Plazos de pago" })
    await alertAccess.requestPermission()
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled()
  })

  it("creates no channel on iOS", async () => {
    setPlatform("ios", 26)
    await alertAccess.requestPermission()
    expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled()
  })
})

it("names a high-importance channel", async () => {
  await alertAccess.setChannelName("Plazos de pago")
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("payment-deadlines", {
    name: "Plazos de pago",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  })
})

describe("system settings", () => {
  it.each([
    ["android", 30, false],
    ["android", 31, true],
    ["ios", 31, false],
  ] as const)("on %s %d, hasExactAlarmSetting is %p", (name, version, expected) => {
    setPlatform(name, version)
    expect(alertAccess.hasExactAlarmSetting).toBe(expected)
  })

  it("opens the exact-alarm setting of this package", async () => {
    await alertAccess.openExactAlarmSettings()
    expect(startActivityAsync).toHaveBeenCalledWith(
      "android.settings.REQUEST_SCHEDULE_EXACT_ALARM",
      { data: "package:com.dibsbook.app" },
    )
  })

  it("opens the app's settings page", async () => {
    await alertAccess.openSystemSettings()
    expect(openSettings).toHaveBeenCalled()
  })
})

describe("subscribeToTaps", () => {
  const listener = jest.fn()
  const response = {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: buildNotification("order-1@100"),
  }

  it("reports the orderId of a tap", () => {
    alertAccess.subscribeToTaps(listener)
    Notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response)
    expect(listener.mock.calls).toEqual([["order-1"]])
  })

  it("reports the tap that launched the app", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response)
    alertAccess.subscribeToTaps(listener)
    expect(listener.mock.calls).toEqual([["order-1"]])
  })

  it("clears a tap that it has reported", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(response)
    alertAccess.subscribeToTaps(listener)
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
  })

  it("removes the subscription on unsubscribe", () => {
    const unsubscribe = alertAccess.subscribeToTaps(listener)
    unsubscribe()
    expect(removeSubscription).toHaveBeenCalled()
  })
})
