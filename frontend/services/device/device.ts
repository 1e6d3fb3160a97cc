import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { getCalendars, getLocales } from "expo-localization"
import { hide } from "expo-splash-screen"

import type { Device, HapticKind } from "@/services/services"

// In development Expo holds the default tag itself.
const KEEP_AWAKE_TAG = "live-session"

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
}

/** The system may refuse a vibration or a wake lock, and no action depends on either. */
function ignoreRejection(): void {}

export const device: Device = {
  getLocale() {
    const locales = getLocales()
    return {
      languageTags: locales.map((locale) => locale.languageTag),
      regionCode: locales[0].regionCode,
      currencyCode: locales[0].currencyCode,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    }
  },

  playHaptic(kind) {
    HAPTIC_EFFECTS[kind]().catch(ignoreRejection)
  },

  setKeepAwake(isEnabled) {
    const updateWakeLock = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake
    updateWakeLock(KEEP_AWAKE_TAG).catch(ignoreRejection)
  },

  hideSplashScreen: () => hide(),
}
