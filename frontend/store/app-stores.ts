import type { i18n as I18n } from "i18next"
import type { StoreApi } from "zustand/vanilla"

import { createI18n, resolveLanguage } from "@/locales"
import type { Services } from "@/services/services"

import { createAccountStore, type AccountState } from "./account/account-store"
import { createLanguageStore, type LanguageState } from "./language-store"
import { createSnackbarStore, type SnackbarState } from "./snackbar-store"

/** The state that exists whether or not a seller is signed in. */
export type AppStores = {
  services: Services
  i18n: I18n
  account: StoreApi<AccountState>
  language: StoreApi<LanguageState>
  snackbar: StoreApi<SnackbarState>
}

export function createAppStores(services: Services): AppStores {
  const i18n = createI18n(resolveLanguage(services.device.getLocale().languageTags))
  return {
    services,
    i18n,
    account: createAccountStore(services, i18n),
    language: createLanguageStore(services, i18n),
    snackbar: createSnackbarStore(),
  }
}
