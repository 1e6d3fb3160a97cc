import type { KeyValueStorage } from "@/services/services"

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
  }
}

/** A browser has no keychain, so the preview keeps its tokens unencrypted. */
export const secureStorage = createLocalStorage("secure.")

/** The phone adapter uses a second database, and expo-sqlite's worker fails when two open at once. */
export const deviceStorage = createLocalStorage("device.")
