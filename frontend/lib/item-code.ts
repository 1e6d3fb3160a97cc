import { MAX_LENGTHS } from "./limits"
import { cleanText, countCodePoints } from "./text"

/**
 * Increments the last number in `code`, keeping its width: "A19" gives "A20", "007" gives "008".
 * Returns null when `code` has no digits or the result would exceed the length limit.
 */
export function getNextItemCode(code: string): string | null {
  const text = cleanText(code)
  if (!/\d/.test(text) || countCodePoints(text) > MAX_LENGTHS.itemCode) return null

  // A 20-digit code exceeds Number.MAX_SAFE_INTEGER.
  const nextCode = text.replace(/\d+(?=\D*$)/, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, "0"),
  )
  return countCodePoints(nextCode) > MAX_LENGTHS.itemCode ? null : nextCode
}
