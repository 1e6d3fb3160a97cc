import { createContext, useMemo, type ReactElement, type ReactNode } from "react"

import { formatMoney } from "@/lib/money-format"
import type { Amount } from "@/lib/records"
import { createDateFormatters, type DateFormatters } from "@/lib/time-format"

import { useLanguageStore, useServices } from "./app-stores-provider"
import { useToday } from "./clock-provider"
import { useRequiredContext } from "./use-required-context"

export type Formatters = DateFormatters & {
  /** The country whose way of writing money applies. */
  region: string | null
  formatPrice(amountMinor: number, currency: string): string
  /** Returns "$15.00", or "$15.00 + €4.00" for several currencies. */
  formatAmounts(amounts: Amount[]): string
}

const FormatContext = createContext<Formatters | null>(null)

type FormatProviderProps = { sellerRegion: string | null; children: ReactNode }

export function FormatProvider({ sellerRegion, children }: FormatProviderProps): ReactElement {
  const { regionCode, uses24HourClock } = useServices().device.getLocale()
  const language = useLanguageStore((state) => state.language)
  const today = useToday()
  const region = sellerRegion ?? regionCode

  const formatters = useMemo<Formatters>(
    () => ({
      ...createDateFormatters(language, uses24HourClock, today),
      region,
      formatPrice: (amountMinor, currency) => formatMoney(amountMinor, currency, region),
      formatAmounts: (amounts) =>
        amounts
          .map(({ totalMinor, currency }) => formatMoney(totalMinor, currency, region))
          .join(" + "),
    }),
    [language, region, today, uses24HourClock],
  )

  return <FormatContext value={formatters}>{children}</FormatContext>
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormatContext, "FormatProvider")
}
