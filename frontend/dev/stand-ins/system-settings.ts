import { createStore } from "zustand"
import { persist } from "zustand/middleware"

import type { PreviewSwitches } from "@/dev/preview-api"

type SystemSettings = { switches: PreviewSwitches; hasShownPermissionPrompt: boolean }

const DEFAULT_SETTINGS: SystemSettings = {
  switches: { isWhatsAppInstalled: true, allowsNotifications: true },
  hasShownPermissionPrompt: false,
}

export const systemSettingsStore = createStore<SystemSettings>()(
  persist(() => DEFAULT_SETTINGS, { name: "preview.systemSettings" }),
)

export function getSwitches(): PreviewSwitches {
  return systemSettingsStore.getState().switches
}

export function setSwitches(changes: Partial<PreviewSwitches>): void {
  systemSettingsStore.setState({ switches: { ...getSwitches(), ...changes } })
}
