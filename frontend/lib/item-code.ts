import { cleanText, countCodePoints } from "./text"

const MAX_ITEM_CODE_LENGTH = 20

/**
 * Increments the last number in `code`, keeping its width: "A19" gives "A20", "007" gives "008".
 * Returns null when `code` has no digits or the result would exceed the length limit.
 */
export function getNextItemCode(code: string): string | null {
  const text = cleanText(code)
  if (!/\d/.test(text) || countCodePoints(text) > MAX_ITEM_CODE_LENGTH) return null

  // A 20-digit code exceeds Number.MAX_SAFE_INTEGER.
  const nextCode = text.replace(/\d+(?=\D*$)/, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, "0"),
  )
  return countCodePoints(nextCode) > MAX_ITEM_CODE_LENGTH ? null : nextCode
}
