import { cleanText, removeInvisibleMarks } from "./text"

/** The zero of the Arabic-Indic, Persian, Devanagari, Bengali, Thai, Burmese and Khmer digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0x17e0]

/** Returns `input` as clean lower-case text with ASCII digits, separators, dashes and spaces. */
export function normalizeNumericText(input: string): string {
  return (
    removeInvisibleMarks(cleanText(input))
      // Superscripts and fractions are exempt from NFKC, which would turn 15⁵⁰ into 1550.
      .replace(/\P{No}+/gu, (text) => text.normalize("NFKC"))
      .replace(/\p{Nd}/gu, convertDigit)
      .replace(/[\p{Pd}\u2212]/gu, "-")
      .replace(/\u066b/g, ".")
      .replace(/[\u066c’]/g, "'")
      .toLowerCase()
  )
}

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0)
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9)
  return zero === undefined ? digit : String(codePoint - zero)
}
