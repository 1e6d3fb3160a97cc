import { getMultiplierExponent, isCurrencyLabel, MULTIPLIER_WORDS } from "./money-labels"
import { DEFAULT_DIGITS, getCurrencyData, MINOR_UNIT_DIGITS } from "./region-data"
import type { Result } from "./result"
import { normalizeNumericText } from "./text-numeric"

export type PriceError =
  "required" | "malformed" | "not_positive" | "too_large" | "too_many_decimals"

type Decimal = { integerDigits: string; fractionDigits: string }
type PriceParts = { numberText: string; exponent: number }

export const MAX_PRICE_MAJOR = 1_000_000

/** Bounds regular expression backtracking on pasted text. */
const MAX_INPUT_LENGTH = 100

/** A label, then a number. A dot right after a letter or slash is the label's: "Bs.25", "S/.25". */
const PRICE = /^((?:[\p{L}\p{M}/]\.(?! )|[^\d.,]|\.(?= ))*)([.,]?\d(?:[\d.,' ]*\d)?)(\D*)$/u
const MULTIPLIER = new RegExp(`^(${MULTIPLIER_WORDS.join("|")})\\.?(?= |$)`)

/** An ending that means "no cents": "25,", "25.-", "500/=". */
const NO_CENTS_MARK = /^(?:[.,/][-=]|[.,])|[.,/][-=]$/

const GROUPED_INTEGER_PATTERNS = [
  /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/, // 1.250.000
  /^[1-9]\d?(?:,\d{2})+,\d{3}$/, // 12,50,000 in India
  /^[1-9]\d{0,2}'\d{3}[.,]\d{3}$/, // 1'250.000 in Colombia
]

/** Returns the ISO 4217 exponent of `currency`: 2 when 100 minor units make a major unit. */
export function getMinorUnitDigits(currency: string): number {
  return MINOR_UNIT_DIGITS[currency] ?? DEFAULT_DIGITS
}

/**
 * Parses a typed or pasted price into minor units. A comma and a dot mean the same, because a
 * keypad may offer only one of them. Text that could change the amount is never ignored.
 */
export function parsePrice(input: string, currency: string): Result<number, PriceError> {
  const text = normalizeNumericText(input)
  if (text === "") return { ok: false, error: "required" }
  if (text.length > MAX_INPUT_LENGTH) return { ok: false, error: "malformed" }

  const parts = splitPrice(text.replace(/^- ?/, ""), currency)
  const decimal = parts && parseDecimal(parts.numberText, currency)
  if (!parts || !decimal) return { ok: false, error: "malformed" }

  const scale = getMinorUnitDigits(currency) + parts.exponent
  // ".0" and ".00" are harmless in a currency without minor units.
  const fractionDigits = decimal.fractionDigits.replace(/^00?$/, "")
  if (fractionDigits.length > scale) return { ok: false, error: "too_many_decimals" }

  const amountMinor = Number(decimal.integerDigits + fractionDigits.padEnd(scale, "0"))
  if (amountMinor === 0 || text.startsWith("-")) return { ok: false, error: "not_positive" }
  if (amountMinor > MAX_PRICE_MAJOR * 10 ** getMinorUnitDigits(currency)) {
    return { ok: false, error: "too_large" }
  }
  return { ok: true, value: amountMinor }
}

/** Returns null unless all text around the number is a label of `currency` or a multiplier. */
function splitPrice(text: string, currency: string): PriceParts | null {
  const [, prefix = "", numberText, rawSuffix = ""] = PRICE.exec(text) ?? []
  if (numberText === undefined) return null
  // "$.50" is fifty cents, but "₹.50" is also written for fifty rupees.
  if (/^[.,]/.test(numberText) && !["", "$"].includes(prefix.trim())) return null

  const suffix = rawSuffix.trim().replace(NO_CENTS_MARK, "").trim()
  const labels = [prefix, suffix.replace(MULTIPLIER, "")].filter((label) => label !== "")
  if (!labels.every((label) => isCurrencyLabel(label, currency))) return null

  const multiplier = MULTIPLIER.exec(suffix)?.[1]
  const exponent = multiplier ? getMultiplierExponent(multiplier, currency) : 0
  return exponent === null ? null : { numberText, exponent }
}

function parseDecimal(numberText: string, currency: string): Decimal | null {
  const groupedInteger = isGroupedInteger(numberText)
    ? { integerDigits: numberText.replace(/\D/g, ""), fractionDigits: "" }
    : null
  const decimal = splitAtDecimalSeparator(numberText)

  // "1.500" fits both readings. It is one and a half only where prices have three decimals.
  const hasThreeDecimals = getCurrencyData(currency).displayDigits === 3
  return hasThreeDecimals ? (decimal ?? groupedInteger) : (groupedInteger ?? decimal)
}

function splitAtDecimalSeparator(numberText: string): Decimal | null {
  const [, integerText = "", separator, fractionDigits = ""] =
    /^(.*?)(?:([.,])(\d+))?$/.exec(numberText) ?? []
  if (separator && integerText.includes(separator)) return null
  if (/\D/.test(integerText) && !isGroupedInteger(integerText)) return null
  return { integerDigits: integerText.replace(/\D/g, ""), fractionDigits }
}

function isGroupedInteger(text: string): boolean {
  return GROUPED_INTEGER_PATTERNS.some((pattern) => pattern.test(text))
}
