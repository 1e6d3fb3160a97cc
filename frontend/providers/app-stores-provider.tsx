import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react"
import { I18nextProvider } from "react-i18next"
import { useStore } from "zustand"

import type { Services } from "@/services/services"
import type { AccountState } from "@/store/account/account-store"
import { createAppStores, type AppStores } from "@/store/app-stores"
import type { LanguageState } from "@/store/language-store"
import type { SnackbarState } from "@/store/snackbar-store"

import { useRequiredContext } from "./use-required-context"

const AppStoresContext = createContext<AppStores | null>(null)

type AppStoresProviderProps = { services: Services; children: ReactNode }

export function AppStoresProvider({ services, children }: AppStoresProviderProps): ReactElement {
  const [stores] = useState(() => createAppStores(services))

  useEffect(() => {
    stores.language.getState().restoreLanguage().catch(console.error)
    void stores.account.getState().restoreSignIn()
  }, [stores])

  return (
    <AppStoresContext value={stores}>
      <I18nextProvider i18n={stores.i18n}>{children}</I18nextProvider>
    </AppStoresContext>
  )
}

function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, "AppStoresProvider")
}

export function useServices(): Services {
  return useAppStores().services
}

export function useAccountStore<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAppStores().account, selector)
}

export function useLanguageStore<Value>(selector: (state: LanguageState) => Value): Value {
  return useStore(useAppStores().language, selector)
}

export function useSnackbarStore<Value>(selector: (state: SnackbarState) => Value): Value {
  return useStore(useAppStores().snackbar, selector)
}
