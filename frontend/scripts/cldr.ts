/** Typed access to the Unicode CLDR JSON packages. */
import { createRequire } from "node:module"

type CurrencyLabels = { displayName?: string; symbol?: string; "symbol-alt-narrow"?: string }
type CurrencyPeriod = { _to?: string; _tender?: string }
type NumberFormat = { pattern: string; groupSeparator: string; decimalSeparator: string }

const loadJson = createRequire(__filename)

const availableLocales: string[] = loadJson("cldr-core/availableLocales.json").availableLocales.full
const likelySubtags: Record<string, string> = loadJson("cldr-core/supplemental/likelySubtags.json")
  .supplemental.likelySubtags
const currencyData: {
  fractions: Record<string, { _digits: string }>
  region: Record<string, Record<string, CurrencyPeriod>[]>
} = loadJson("cldr-core/supplemental/currencyData.json").supplemental.currencyData

/** Returns the most specific locale of the most likely language of `region`. */
export function getRegionLocale(region: string): string {
  const [language = "en", script] = likelySubtags[`und-${region}`]?.split("-") ?? []
  const candidates = [
    `${language}-${script}-${region}`,
    `${language}-${region}`,
    `${language}-${script}`,
    language,
  ]
  return candidates.find((locale) => availableLocales.includes(locale)) ?? "en"
}

/** Returns the currencies that `region` uses today, the primary one first. */
export function getLegalTenders(region: string): string[] {
  return (currencyData.region[region] ?? [])
    .flatMap((periods) => Object.entries(periods))
    .filter(([, period]) => !period._to && period._tender !== "false")
    .map(([currency]) => currency)
}

export function getDisplayDigits(currency: string): number {
  return Number((currencyData.fractions[currency] ?? currencyData.fractions.DEFAULT)?._digits)
}

/** Returns how `locale` writes a positive amount of money in ASCII digits. */
export function getNumberFormat(locale: string): NumberFormat {
  const { numbers } = loadJson(`cldr-numbers-full/main/${locale}/numbers.json`).main[locale]
  const symbols = numbers["symbols-numberSystem-latn"]
  return {
    pattern: numbers["currencyFormats-numberSystem-latn"].standard.split(";")[0],
    groupSeparator: symbols.currencyGroup ?? symbols.group,
    decimalSeparator: symbols.currencyDecimal ?? symbols.decimal,
  }
}

export function getCurrencyLabels(locale: string): Record<string, CurrencyLabels> {
  return loadJson(`cldr-numbers-full/main/${locale}/currencies.json`).main[locale].numbers
    .currencies
}

export function getCountryNames(locale: string): Record<string, string> {
  return loadJson(`cldr-localenames-full/main/${locale}/territories.json`).main[locale]
    .localeDisplayNames.territories
}
