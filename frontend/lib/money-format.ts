import { getMinorUnitDigits } from "./money"
import { getCurrencyData, getRegionData } from "./region-data"

type AmountDigits = { sign: string; integerDigits: string; fractionDigits: string }

const NO_BREAK_SPACE = "\u00a0"
const GROUP_BOUNDARY = /\B(?=(?:\d{3})+$)/g
const INDIAN_GROUP_BOUNDARY = /\B(?=(?:\d{2})*\d{3}$)/g

/** Returns the symbol as written in `region`: USD is "$" in Ecuador and "US$" in Mexico. */
export function getCurrencySymbol(currency: string, region: string | null): string {
  const regionData = getRegionData(region)
  if (regionData.currency === currency) return regionData.symbol

  // A foreign currency must not look like the region's own.
  const { symbol } = getCurrencyData(currency)
  return symbol === regionData.symbol ? currency : symbol
}

/** Formats an amount as written in `region`, without rounding: "Bs 15,50", "$ 35.000". */
export function formatMoney(amountMinor: number, currency: string, region: string | null): string {
  const amount = splitAmount(amountMinor, currency)
  const fractionDigits = amount.fractionDigits.padEnd(getCurrencyData(currency).displayDigits, "0")
  return formatAmount({ ...amount, fractionDigits }, currency, region)
}

/** Like `formatMoney`, but a whole amount has no decimals: "$5", "$8.50". */
export function formatShortMoney(
  amountMinor: number,
  currency: string,
  region: string | null,
): string {
  return formatAmount(splitAmount(amountMinor, currency), currency, region)
}

/** Returns the text of the price field, without symbol, grouping or zero decimals: "1250,50". */
export function formatPriceInput(
  amountMinor: number,
  currency: string,
  region: string | null,
): string {
  const { sign, integerDigits, fractionDigits } = splitAmount(amountMinor, currency)
  return sign + integerDigits + formatFraction(fractionDigits, region)
}

/** `fractionDigits` is empty for a whole amount. */
function splitAmount(amountMinor: number, currency: string): AmountDigits {
  const minorUnitDigits = getMinorUnitDigits(currency)
  const digits = String(Math.abs(amountMinor)).padStart(minorUnitDigits + 1, "0")
  const integerLength = digits.length - minorUnitDigits
  const significantDigits = digits.slice(integerLength).replace(/0+$/, "")
  const minFractionLength = Math.max(2, getCurrencyData(currency).displayDigits)
  return {
    sign: amountMinor < 0 ? "-" : "",
    integerDigits: digits.slice(0, integerLength),
    fractionDigits:
      significantDigits === "" ? "" : significantDigits.padEnd(minFractionLength, "0"),
  }
}

function formatAmount(amount: AmountDigits, currency: string, region: string | null): string {
  const { sign, integerDigits, fractionDigits } = amount
  // Where prices have three decimals, a grouped "1,500" would read as one and a half.
  const isGroupingAmbiguous = fractionDigits === "" && getCurrencyData(currency).displayDigits === 3
  const integerText = isGroupingAmbiguous ? integerDigits : groupDigits(integerDigits, region)
  return sign + attachSymbol(integerText + formatFraction(fractionDigits, region), currency, region)
}

function groupDigits(integerDigits: string, region: string | null): string {
  const { hasIndianGrouping, groupSeparator } = getRegionData(region)
  const boundary = hasIndianGrouping ? INDIAN_GROUP_BOUNDARY : GROUP_BOUNDARY
  return integerDigits.replace(boundary, groupSeparator)
}

function formatFraction(fractionDigits: string, region: string | null): string {
  return fractionDigits === "" ? "" : getRegionData(region).decimalSeparator + fractionDigits
}

/** Only a currency sign touches the digits; an abbreviation such as "Bs" is set apart. */
function attachSymbol(numberText: string, currency: string, region: string | null): string {
  const { pattern } = getRegionData(region)
  const symbol = getCurrencySymbol(currency, region)
  const hasSpace = pattern.includes(NO_BREAK_SPACE) || !/\p{Sc}$/u.test(symbol)
  const parts = pattern.startsWith("¤") ? [symbol, numberText] : [numberText, symbol]
  return parts.join(hasSpace ? NO_BREAK_SPACE : "")
}
