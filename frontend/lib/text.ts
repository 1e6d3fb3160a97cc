import { removeAccents, replaceDecorativeLetters } from "./text-letters"

const LINE_BREAK = /\r\n|[\n\r\u0085\u2028\u2029]/

/** Includes the Hangul fillers and the empty braille cell, which profiles use as blank names. */
const WHITESPACE = /[\p{White_Space}\u115f\u1160\u2800\u3164\uffa0]+/u

/** Control, format and replacement characters, except the joiners and tags that emoji need. */
const UNSTORED_CHARACTER = /(?![\u200c\u200d\u{e0020}-\u{e007f}])[\p{Cc}\p{Cf}\ufffc\ufffd]/gu

const INVISIBLE_MARK = /\p{Default_Ignorable_Code_Point}/gu
const APOSTROPHE = /[‘’ʼʻ´`]/g
const DASH = /\p{Pd}/gu

/** Emoji and ornaments: whatever is neither ASCII nor part of a word. */
const ORNAMENT = /[^ -~\p{L}\p{M}\p{N}]/gu

/** A flag, or pictographs with their modifiers and joiners. Hermes has no `Intl.Segmenter`. */
const EMOJI_SEQUENCE =
  /\p{Regional_Indicator}{2}|\p{Extended_Pictographic}(?:\u200d\p{Extended_Pictographic}|\p{Emoji_Modifier}|\ufe0f|[\u{e0020}-\u{e007f}])*/u

/** Returns what is stored for a one-line field. Text with nothing visible becomes "". */
export function cleanText(text: string): string {
  return text
    .toWellFormed()
    .split(WHITESPACE)
    .map((word) => word.replace(UNSTORED_CHARACTER, ""))
    .filter((word) => removeInvisibleMarks(word) !== "")
    .join(" ")
}

/** Applies `cleanText` to each line, and drops blank lines at the start and the end. */
export function cleanMultilineText(text: string): string {
  return text.split(LINE_BREAK).map(cleanText).join("\n").trim()
}

/** Removes joiners and variation selectors too, so the result is for comparison, not display. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(INVISIBLE_MARK, "")
}

/** Counts as the server's length limits do. `text.length` counts most emoji twice. */
export function countCodePoints(text: string): number {
  return [...text].length
}

/** Returns the key of the duplicate check: ignores case, spacing, composition and invisible marks. */
export function getDescriptionKey(description: string): string {
  return removeInvisibleMarks(cleanText(description)).toLowerCase().normalize("NFC")
}

/** Returns the key that identifies a customer. Accents and emoji count; a leading "@" does not. */
export function getNameKey(name: string): string {
  return removeHandlePrefix(getDescriptionKey(name))
}

/** Returns the key for search and autocomplete: also ignores accents, emoji and decorative letters. */
export function getSearchKey(text: string): string {
  const visibleText = removeInvisibleMarks(cleanText(text))
  const plainText = replaceDecorativeLetters(visibleText.replace(APOSTROPHE, "'")).toLowerCase()
  const key = removeAccents(plainText)
    .replace(DASH, "-")
    .replace(ORNAMENT, " ")
    .replace(/ +/g, " ")
    .trim()
  // An emoji-only name is found by its emoji.
  return key === "" || key === "@" ? removeHandlePrefix(visibleText) : removeHandlePrefix(key)
}

/** Returns the key that identifies an item: "#A-012" and "a 12" match, "1-12" and "11-2" do not. */
export function getItemCodeKey(code: string): string {
  const text = getDescriptionKey(code.normalize("NFKC"))
  const key = text
    .replace(/[ #.,:/_\p{Pd}]+/gu, "-")
    .replace(/\d+/g, (digits) => digits.replace(/^0+(?=\d)/, ""))
    // A separator counts only between two digits.
    .replace(/(\d-(?=\d))|-/g, "$1")
  return key === "" ? text : key
}

/** Returns an avatar's character: the first letter or digit of `name`, or else its first emoji. */
export function getInitial(name: string): string {
  const text = cleanText(name)
  const letter = /[\p{L}\p{N}]/u.exec(replaceDecorativeLetters(text))?.[0]
  if (letter) return getFirstCodePoint(letter.toUpperCase())
  return EMOJI_SEQUENCE.exec(text)?.[0] ?? getFirstCodePoint(text)
}

function getFirstCodePoint(text: string): string {
  return [...text][0] ?? ""
}

function removeHandlePrefix(name: string): string {
  return name.replace(/^@[@ ]*(?=.)/, "")
}
