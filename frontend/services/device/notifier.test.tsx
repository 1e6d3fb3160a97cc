import * as ExpoNotifications from "expo-notifications"

import { buildNotification, buildNotificationRequest } from "@/test/expo-notifications"

import { enableForegroundAlerts, notifier } from "./notifier"

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }))
jest.mock("expo-notifications")
const Notifications = jest.mocked(ExpoNotifications)

const NOW = 1_800_000_000_000
const TEXT = { title: "Ana is late", body: "Red jacket" }

beforeEach(() => {
  jest.clearAllMocks()
  jest.useFakeTimers({ now: NOW })
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([])
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([])
})

async function scheduleAfter(delayMs: number) {
  await notifier.schedule("order-1", new Date(NOW + delayMs), TEXT)
  return Notifications.scheduleNotificationAsync.mock.lastCall?.[0]
}

describe("schedule", () => {
  it("passes a date trigger on the alert channel", async () => {
    const request = await scheduleAfter(60_000)
    expect(request?.trigger).toEqual({
      type: "date",
      date: new Date(NOW + 60_000),
      channelId: "payment-deadlines",
    })
  })

  it("passes the text as audible, time-sensitive content", async () => {
    const request = await scheduleAfter(60_000)
    expect(request?.content).toEqual({
      ...TEXT,
      sound: "default",
      priority: "high",
      interruptionLevel: "timeSensitive",
    })
  })

  it("derives the identifier from orderId and the time", async () => {
    const request = await scheduleAfter(60_000)
    expect(request?.identifier).toBe("order-1@1800000060000")
  })

  it("schedules a time that is 2 seconds away", async () => {
    expect(await scheduleAfter(2_000)).toBeDefined()
  })

  it("skips a time that is less than 2 seconds away", async () => {
    expect(await scheduleAfter(1_999)).toBeUndefined()
  })
})

describe("cancel", () => {
  const alertIds = ["summary-1@100", "summary-1@200", "summary-10@100"]
  const expectedCalls = [["summary-1@100"], ["summary-1@200"]]

  it("cancels only the scheduled alerts of orderId", async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
      alertIds.map(buildNotificationRequest),
    )
    await notifier.cancel("summary-1")
    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual(expectedCalls)
  })

  it("dismisses alerts of orderId that were delivered in an earlier launch", async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(alertIds.map(buildNotification))
    await notifier.cancel("summary-1")
    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual(expectedCalls)
  })
})

it("removes scheduled and delivered alerts in cancelAllAlerts", async () => {
  await notifier.cancelAllAlerts()
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled()
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled()
})

it("shows a banner with sound in the foreground", async () => {
  enableForegroundAlerts()
  const handler = Notifications.setNotificationHandler.mock.lastCall?.[0]
  const behavior = await handler?.handleNotification(buildNotification("order-1@100"))
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true })
})
