import { notificationAsync, selectionAsync } from "expo-haptics"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { hide } from "expo-splash-screen"

import { device } from "./device"

jest.mock("expo-haptics")
jest.mock("expo-keep-awake")
jest.mock("expo-splash-screen")
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [
    { languageTag: "es-BO", regionCode: "BO", currencyCode: "BOB" },
    { languageTag: "en-US", regionCode: "US", currencyCode: "USD" },
  ],
}))

beforeEach(() => {
  jest.mocked(selectionAsync).mockResolvedValue()
  jest.mocked(notificationAsync).mockResolvedValue()
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue()
  jest.mocked(deactivateKeepAwake).mockResolvedValue()
})

it("takes the region and currency from the most preferred locale", () => {
  expect(device.getLocale()).toEqual({
    languageTags: ["es-BO", "en-US"],
    regionCode: "BO",
    currencyCode: "BOB",
    uses24HourClock: true,
  })
})

it("plays the selection haptic", () => {
  device.playHaptic("selection")
  expect(selectionAsync).toHaveBeenCalled()
})

it.each(["success", "warning"] as const)("plays the %s haptic", (kind) => {
  device.playHaptic(kind)
  expect(notificationAsync).toHaveBeenLastCalledWith(kind)
})

it("acquires a wake lock with its own tag", () => {
  device.setKeepAwake(true)
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("live-session")
})

it("releases the wake lock with the same tag", () => {
  device.setKeepAwake(false)
  expect(deactivateKeepAwake).toHaveBeenCalledWith("live-session")
})

it("hides the splash screen", () => {
  device.hideSplashScreen()
  expect(hide).toHaveBeenCalled()
})
