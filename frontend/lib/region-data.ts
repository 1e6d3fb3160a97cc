import currencies from "./data/currencies.generated.json"
import minorUnitDigits from "./data/minor-unit-digits.generated.json"
import regions from "./data/regions.generated.json"

export type RegionData = {
  currency: string
  /** The symbol of `currency` inside the region. */
  symbol: string
  /** The layout of an amount: "¤" stands for the symbol and "#" for the number. */
  pattern: string
  groupSeparator: string
  decimalSeparator: string
  /** Whether digits above the thousands are grouped in pairs, as in 1,25,000. */
  hasIndianGrouping: boolean
}

export type CurrencyData = {
  /** The symbol outside the currency's own regions, such as "US$". */
  symbol: string
  localSymbols: string[]
  /** The decimals that people write, which can be fewer than the ISO 4217 minor-unit digits. */
  displayDigits: number
}

export const REGIONS: Record<string, RegionData> = regions
export const CURRENCIES: Record<string, CurrencyData> = currencies
export const MINOR_UNIT_DIGITS: Record<string, number> = minorUnitDigits

/** Applies to a currency that a newer app version synced and these tables lack. */
export const DEFAULT_DIGITS = 2

/** Falls back to the United States when `region` is null or unknown. */
export function getRegionData(region: string | null): RegionData {
  return REGIONS[region ?? "US"] ?? regions.US
}

export function getCurrencyData(currency: string): CurrencyData {
  return (
    CURRENCIES[currency] ?? { symbol: currency, localSymbols: [], displayDigits: DEFAULT_DIGITS }
  )
}
