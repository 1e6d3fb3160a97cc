import type { i18n as I18n } from "i18next"
import { createStore, type StoreApi } from "zustand/vanilla"

import { LANGUAGES, resolveLanguage, type Language } from "@/locales"
import type { Services } from "@/services/services"

export type LanguageState = {
  language: Language
  /** Null follows the device. */
  override: Language | null
  restoreLanguage(): Promise<void>
  setOverride(override: Language | null): Promise<void>
}

const STORAGE_KEY = "language"

export function createLanguageStore(
  { device, deviceStorage }: Services,
  i18n: I18n,
): StoreApi<LanguageState> {
  const getDeviceLanguage = () => resolveLanguage(device.getLocale().languageTags)

  return createStore<LanguageState>()((set) => {
    async function applyOverride(override: Language | null): Promise<void> {
      const language = override ?? getDeviceLanguage()
      await i18n.changeLanguage(language)
      set({ language, override })
    }

    return {
      language: getDeviceLanguage(),
      override: null,

      async restoreLanguage() {
        const storedValue = await deviceStorage.getItem(STORAGE_KEY)
        await applyOverride(LANGUAGES.find((language) => language === storedValue) ?? null)
      },

      async setOverride(override) {
        if (override) await deviceStorage.setItem(STORAGE_KEY, override)
        else await deviceStorage.removeItem(STORAGE_KEY)
        await applyOverride(override)
      },
    }
  })
}
