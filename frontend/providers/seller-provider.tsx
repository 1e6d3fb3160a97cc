import { QueryClientProvider, useQuery } from "@tanstack/react-query"
import { createContext, useMemo, type ReactElement, type ReactNode } from "react"

import type { Preferences } from "@/db/singletons"
import type { Settings } from "@/lib/records"
import type { SellerStore } from "@/store/seller-store"

import { FormatProvider } from "./format-provider"
import { useRequiredContext } from "./use-required-context"

export type Seller = SellerStore & { email: string; settings: Settings; preferences: Preferences }

const SellerContext = createContext<Seller | null>(null)

type SellerProviderProps = { store: SellerStore; email: string; children: ReactNode }

export function SellerProvider({
  store,
  email,
  children,
}: SellerProviderProps): ReactElement | null {
  const settings = useQuery(store.queries.getSettings(), store.queryClient).data
  const preferences = useQuery(store.queries.getPreferences(), store.queryClient).data
  const seller = useMemo(
    () => (settings && preferences ? { ...store, email, settings, preferences } : null),
    [store, email, settings, preferences],
  )
  if (!seller) return null

  return (
    <QueryClientProvider client={store.queryClient}>
      <SellerContext value={seller}>
        <FormatProvider sellerRegion={seller.settings.phoneRegion}>{children}</FormatProvider>
      </SellerContext>
    </QueryClientProvider>
  )
}

export function useSeller(): Seller {
  return useRequiredContext(SellerContext, "SellerProvider")
}
