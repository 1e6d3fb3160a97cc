// The "max" metadata checks digit patterns. The default checks mostly length, so typos would pass.
import {
  getCountryCallingCode,
  isSupportedCountry,
  isValidPhoneNumber,
  parsePhoneNumberFromString,
} from "libphonenumber-js/max"

import type { Result } from "./result"
import { normalizeNumericText } from "./text-numeric"

export type PhoneError = "invalid" | "region_required"

/** Bounds regular expression backtracking on pasted text. */
const MAX_MESSAGE_LENGTH = 300

const WHATSAPP_LINK =
  /\b(?:wa\.me\/|whatsapp(?:\.com\/|:\/\/)send\/?\?(?:[^ ?]*&)?phone=)(?:\+|%2b)?(\d+)(?:[/?&]\S*)?(?![\w%-])/

/** One number that stands apart from any words, so the digits of a handle never match. */
const NUMBER_IN_MESSAGE = /^(?:[^\d+]*[ :])?([(+\d][\d ().+-]*\d)[.,!?)]*(?: \D*)?$/

/** In "0812 3456 7890 2 pcs" the 2 may be a quantity, yet the number is valid with or without it. */
const TRAILING_QUANTITY = / \d{1,2} \p{L}/u

/**
 * Parses a typed or pasted phone number into E.164, or null for a blank. Local numbers are read
 * as dialled in `region`. Every way to write one number gives the same value.
 */
export function parsePhone(
  input: string,
  region: string | null,
): Result<string | null, PhoneError> {
  const text = normalizeNumericText(input)
  if (text === "") return { ok: true, value: null }

  const numberText = extractNumberText(text)
  if (numberText === null) return { ok: false, error: "invalid" }

  const defaultCountry = region !== null && isSupportedCountry(region) ? region : undefined
  if (!defaultCountry && !numberText.startsWith("+")) return { ok: false, error: "region_required" }

  const parsedNumber = parsePhoneNumberFromString(numberText, { defaultCountry, extract: false })
  const e164 = parsedNumber && canonicalizeMobileNumber(parsedNumber.number, numberText)
  return e164 && isValidPhoneNumber(e164)
    ? { ok: true, value: e164 }
    : { ok: false, error: "invalid" }
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164
}

/** Returns the calling code of `region` with its plus sign, such as "+591". */
export function getCallingCode(region: string | null): string | null {
  return region !== null && isSupportedCountry(region) ? `+${getCountryCallingCode(region)}` : null
}

/** Returns the only number in `text` as space-separated digit groups, "+" first if international. */
function extractNumberText(text: string): string | null {
  const message = text
    // A link's digits are international. The comma keeps any later digits apart from them.
    .replace(WHATSAPP_LINK, " +$1,")
    // Emoji, quotes and WhatsApp's bold marks separate a number from words as a space does.
    .replace(/[\p{So}\p{Sk}*"“”]/gu, " ")
    // The letter O typed for the trunk prefix 0.
    .replace(/^o(?=\d{2,4}[ -]\d)/, "0")
  if (message.length > MAX_MESSAGE_LENGTH || TRAILING_QUANTITY.test(message)) return null

  const numberText = NUMBER_IN_MESSAGE.exec(message)?.[1]
  if (!numberText) return null

  // The library would read Colombia's "0057…" as carrier prefix 005 and Russia's +7.
  return numberText
    .replace(/[ ().-]+/g, " ")
    .trim()
    .replace(/^00/, "+")
}

/** Rewrites the forms in which one mobile number is still written to its current form. */
function canonicalizeMobileNumber(e164: string, numberText: string): string {
  // Mexico retired the mobile prefixes 1, 044 and 045 and the trunk prefix 01.
  if (e164.startsWith("+52")) return e164.replace(/^\+52(?:0?1|04[45])(\d{10})$/, "+52$1")

  // Argentines omit the 9 that marks a mobile, and WhatsApp needs it.
  if (e164.startsWith("+54")) return e164.replace(/^\+54([1-3]\d{9})$/, "+549$1")

  // Benin prefixed every eight-digit number with 01.
  if (/^\+229\d{8}$/.test(e164)) return e164.replace("+229", "+22901")

  // WhatsApp shows older Brazilian accounts without the ninth digit. Their layout, two groups of
  // four or an unbroken international number, distinguishes them from a number typed a digit short.
  if (e164.startsWith("+55") && / \d{4} \d{4}$|^\+\d+$/.test(numberText)) {
    return e164.replace(/^(\+55\d{2})(?=[6-9]\d{7}$)/, (prefix) => `${prefix}9`)
  }
  return e164
}
