import { createStore } from "zustand/vanilla"

import type { AlertPermission, KeyValueStorage, Services } from "@/services/services"

import { FakeNotifier } from "./fake-notifier"
import { SqlJsFiles } from "./sql-js-files"

export type FakeServices = ReturnType<typeof createFakeServices>

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>()
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  }
}

/** A phone with no server in reach. Tests change its state through `controls`. */
export function createFakeServices() {
  const controls = {
    isInForeground: createStore(() => true),
    isConnected: createStore(() => true),
    alertPermission: createStore<AlertPermission>(() => "granted"),
  }
  const rejectRequest = () => Promise.reject(new Error("Network request failed"))

  const services: Omit<Services, "databaseFiles" | "notifier"> = {
    getNow: () => Date.now(),
    createId: () => crypto.randomUUID(),
    secureStorage: createMemoryStorage(),
    deviceStorage: createMemoryStorage(),
    transport: {
      apiUrl: "https://api.example.com",
      fetch: rejectRequest,
      openSocket: () => ({ send() {}, close() {} }),
      createPngFormPart: rejectRequest,
    },
    lifecycle: {
      isInForeground: controls.isInForeground.getState,
      subscribe: controls.isInForeground.subscribe,
    },
    network: {
      isConnected: async () => controls.isConnected.getState(),
      subscribe: controls.isConnected.subscribe,
    },
    alertAccess: {
      getPermission: async () => controls.alertPermission.getState(),
      requestPermission: async () => controls.alertPermission.getState(),
      async setChannelName() {},
      async openSystemSettings() {},
      hasExactAlarmSetting: false,
      async openExactAlarmSettings() {},
      subscribeToTaps: () => () => {},
    },
    sharing: {
      async copyText() {},
      openWhatsApp: async () => "opened",
      async shareImage() {},
      async shareText() {},
    },
    qrImagePicker: { pickQrImage: async () => null },
    device: {
      getLocale: () => ({
        languageTags: ["en-US"],
        regionCode: "US",
        currencyCode: "USD",
        uses24HourClock: false,
      }),
      playHaptic() {},
      setKeepAwake() {},
      hideSplashScreen() {},
    },
  }
  return { ...services, databaseFiles: new SqlJsFiles(), notifier: new FakeNotifier(), controls }
}
