import { lifecycle as pageLifecycle } from "@/services/device/lifecycle"
import type { AppLifecycle } from "@/services/services"

import { systemSettingsStore } from "./system-settings"

const listeners = new Set<(isInForeground: boolean) => void>()

export const lifecycle: AppLifecycle = {
  isInForeground: pageLifecycle.isInForeground,

  subscribe(listener) {
    listeners.add(listener)
    const unsubscribeFromPage = pageLifecycle.subscribe(listener)
    return () => {
      listeners.delete(listener)
      unsubscribeFromPage()
    }
  },
}

export function resumeApp(): void {
  for (const listener of [...listeners]) listener(false)
  for (const listener of [...listeners]) listener(true)
}

// On a phone, the seller leaves the app to change a system setting.
systemSettingsStore.subscribe((settings, previousSettings) => {
  if (settings.switches !== previousSettings.switches) resumeApp()
})
