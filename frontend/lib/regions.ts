import type { Language } from "@/locales"
import type { DeviceLocale } from "@/services/services"

import countryNames from "./data/country-names.generated.json"
import currencyNames from "./data/currency-names.generated.json"
import { getCallingCode } from "./phone"
import type { Settings } from "./records"
import { CURRENCIES, getCurrencyData, REGIONS } from "./region-data"
import { getSearchKey } from "./text"

export type Country = { code: string; name: string; callingCode: string; flag: string }
export type Currency = { code: string; name: string; symbol: string }

const COUNTRY_NAMES: Record<string, Record<Language, string>> = countryNames
const CURRENCY_NAMES: Record<string, Record<Language, string>> = currencyNames

/** The distance from "A" to the regional indicator A. Two indicators render as a flag. */
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 0x41

export function listCountries(language: Language): Country[] {
  return sortByName(
    Object.keys(REGIONS).map((code) => ({
      code,
      name: getCountryName(code, language),
      callingCode: getCallingCode(code) ?? "",
      flag: getFlag(code),
    })),
  )
}

export function listCurrencies(language: Language): Currency[] {
  return sortByName(
    Object.keys(CURRENCIES).map((code) => ({
      code,
      name: getCurrencyName(code, language),
      symbol: getListSymbol(code),
    })),
  )
}

export function getCountryName(code: string, language: Language): string {
  return COUNTRY_NAMES[code]?.[language] ?? code
}

export function getCurrencyName(code: string, language: Language): string {
  return CURRENCY_NAMES[code]?.[language] ?? code
}

export function getRegionCurrency(region: string | null): string | null {
  return region === null ? null : (REGIONS[region]?.currency ?? null)
}

export function isSupportedCurrency(code: string): boolean {
  return Object.hasOwn(CURRENCIES, code)
}

export function isSupportedRegion(code: string): boolean {
  return Object.hasOwn(REGIONS, code)
}

/** Beside the currency's name, a shared symbol such as "$" says more than the code repeated. */
function getListSymbol(currency: string): string {
  const { symbol } = getCurrencyData(currency)
  if (symbol !== currency) return symbol
  return Object.values(REGIONS).find((data) => data.currency === currency)?.symbol ?? currency
}

function getFlag(region: string): string {
  return String.fromCodePoint(
    ...[...region].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  )
}

/** Compares search keys, because `localeCompare` builds a collator for each call on Hermes. */
function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: getSearchKey(item.name) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item)
}

export function suggestCurrency({ currencyCode, regionCode }: DeviceLocale): string | null {
  return currencyCode && isSupportedCurrency(currencyCode)
    ? currencyCode
    : getRegionCurrency(regionCode)
}

export function suggestRegion({ regionCode }: DeviceLocale): string | null {
  return regionCode && isSupportedRegion(regionCode) ? regionCode : null
}

/** Returns "BOB · Bs", or the code alone when it is its own symbol. */
export function getCurrencyLabel(code: string, symbol: string): string {
  return code === symbol ? code : `${code} · ${symbol}`
}

/** Returns the currency that the seller chose, or until then the device's. */
export function getPreferredCurrency(settings: Settings, locale: DeviceLocale): string {
  const hasChosenCurrency = settings.fieldUpdatedAt.currency !== undefined
  return hasChosenCurrency ? settings.currency : (suggestCurrency(locale) ?? settings.currency)
}
