/**
 * Writes the tables in lib/data/. Runtimes disagree on `Intl`, so the app formats from these.
 * Formats, symbols and names come from the Unicode CLDR; minor units from the server's ISO 4217 table.
 */
import { getCountries } from "libphonenumber-js/max"
import { readFileSync, writeFileSync } from "node:fs"
import path from "node:path"

import type { CurrencyData, RegionData } from "@/lib/region-data"
import { LANGUAGES } from "@/locales"

import {
  getCountryNames,
  getCurrencyLabels,
  getDisplayDigits,
  getLegalTenders,
  getNumberFormat,
  getRegionLocale,
} from "./cldr"

const OUTPUT_DIRECTORY = path.join(__dirname, "../lib/data")
const ISO_4217_PATH = path.join(__dirname, "../../backend/dibsbook/currencies.json")

/** Regions whose prices are not usually written in CLDR's most likely language. */
const PRICE_LOCALES: Record<string, string> = {
  BI: "fr-BI",
  CF: "fr-CF",
  ML: "fr-ML",
  // Burmese puts the symbol K after the number, where it also reads as "thousand".
  MM: "en",
  NA: "en-NA",
  NE: "fr-NE",
  PG: "en-PG",
  PY: "es-PY",
  SN: "fr-SN",
}

/** A right-to-left symbol reorders the left-to-right sentence around it; CVE's is invisible. */
const UNUSABLE_SYMBOL = /[\p{Script=Arabic}\p{Script=Thaana}\p{Cf}]/u

const minorUnitDigits: Record<string, number> = JSON.parse(readFileSync(ISO_4217_PATH, "utf8"))
const currencyCodes = Object.keys(minorUnitDigits).sort()
const regionCodes = getCountries().sort()

function getPriceLocale(region: string): string {
  return PRICE_LOCALES[region] ?? getRegionLocale(region)
}

function listSymbols(currency: string, locale: string): string[] {
  const labels = getCurrencyLabels(locale)[currency]
  return [labels?.symbol, labels?.["symbol-alt-narrow"]]
    .filter((symbol) => symbol !== undefined)
    .filter((symbol) => symbol !== currency)
    .map(normalizeSpaces)
}

function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, "\u00a0")
}

function buildRegionData(region: string): RegionData {
  const currency = getLegalTenders(region).find((code) => currencyCodes.includes(code))
  if (!currency) throw new Error(`region ${region} has no currency in ${ISO_4217_PATH}`)

  const locale = getPriceLocale(region)
  const { pattern, groupSeparator, decimalSeparator } = getNumberFormat(locale)
  return {
    currency,
    symbol: listSymbols(currency, locale).find((text) => !UNUSABLE_SYMBOL.test(text)) ?? currency,
    pattern: normalizeSpaces(pattern.replace(/\p{Cf}/gu, "").replace(/[#0,.]+/, "#")),
    groupSeparator: normalizeSpaces(groupSeparator),
    decimalSeparator,
    hasIndianGrouping: pattern.includes("#,##,##0"),
  }
}

const regions = buildTable(regionCodes, buildRegionData)

/** Returns a symbol that no other currency has: "MX$", "Bs" or, failing those, the code. */
function getInternationalSymbol(currency: string): string {
  const prefixedSymbol = getCurrencyLabels("en-001")[currency]?.symbol ?? currency
  if (prefixedSymbol !== currency) return normalizeSpaces(prefixedSymbol)

  const allRegions = Object.values(regions)
  const localSymbol = allRegions.find((data) => data.currency === currency)?.symbol ?? currency
  const isShared = allRegions.some(
    (data) => data.symbol === localSymbol && data.currency !== currency,
  )
  return isShared ? currency : localSymbol
}

function buildCurrencyData(currency: string): CurrencyData {
  const symbol = getInternationalSymbol(currency)
  const localSymbols = regionCodes
    .filter((region) => regions[region]?.currency === currency)
    .flatMap((region) => listSymbols(currency, getPriceLocale(region)))
  return {
    symbol,
    localSymbols: [...new Set(localSymbols)].filter((text) => text !== symbol),
    displayDigits: getDisplayDigits(currency),
  }
}

function buildTable<Value>(
  keys: readonly string[],
  buildValue: (key: string) => Value,
): Record<string, Value> {
  return Object.fromEntries(keys.map((key) => [key, buildValue(key)]))
}

/** Writes one row a line, which keeps the file small and its diffs readable. */
function writeTable(name: string, table: Record<string, unknown>): void {
  const rows = Object.entries(table).map(([key, value]) => `"${key}":${JSON.stringify(value)}`)
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, `${name}.generated.json`),
    `{\n${rows.join(",\n")}\n}\n`,
  )
}

writeTable("minor-unit-digits", minorUnitDigits)
writeTable("regions", regions)
writeTable("currencies", buildTable(currencyCodes, buildCurrencyData))
writeTable(
  "country-names",
  buildTable(regionCodes, (code) =>
    buildTable(LANGUAGES, (language) => getCountryNames(language)[code] ?? code),
  ),
)
writeTable(
  "currency-names",
  buildTable(currencyCodes, (code) =>
    buildTable(LANGUAGES, (language) => {
      const name = getCurrencyLabels(language)[code]?.displayName ?? code
      return name.charAt(0).toUpperCase() + name.slice(1)
    }),
  ),
)
