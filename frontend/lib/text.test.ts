import fc from "fast-check"

import {
  cleanMultilineText,
  cleanText,
  countCodePoints,
  getDescriptionKey,
  getInitial,
  getItemCodeKey,
  getNameKey,
  getSearchKey,
} from "./text"

const JOINED_EMOJI = "👩🏽\u200d🦱"
const TAGGED_FLAG = "🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}"

const pastedText = fc.string({
  unit: fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 1 }),
    fc.constantFrom("a", " ", "\n", "\0", "\u200d", "\u200e", "\ufe0f", "\ud83c", "\udf38", "@"),
  ),
})

describe("cleanText", () => {
  it.each([
    ["trims and collapses whitespace", " Red \u00a0jacket\t\nM ", "Red jacket M"],
    ["removes control characters", "An\0a\u007f", "Ana"],
    ["removes direction marks", "\u202aAna\u202c\u200f", "Ana"],
    ["removes a lone surrogate", "Ana\ud83c", "Ana"],
    ["keeps a joined emoji", JOINED_EMOJI, JOINED_EMOJI],
    ["keeps a flag's tags", TAGGED_FLAG, TAGGED_FLAG],
    ["keeps a variation selector", "❤\ufe0f", "❤\ufe0f"],
    ["keeps case, accents and decorative letters", "𝓛𝓾 PÉREZ", "𝓛𝓾 PÉREZ"],
    ["empties text with nothing visible", "\u3164 \u200d\ufe0f \u2800\u200b", ""],
  ])("%s", (_title, input, expected) => {
    expect(cleanText(input)).toBe(expected)
  })

  it("returns well-formed text", () => {
    fc.assert(
      fc.property(pastedText, (text) => cleanText(text).isWellFormed()),
      { seed: 1, numRuns: 1000 },
    )
  })

  it("is idempotent", () => {
    fc.assert(
      fc.property(pastedText, (text) => cleanText(cleanText(text)) === cleanText(text)),
      { seed: 2, numRuns: 1000 },
    )
  })
})

describe("cleanMultilineText", () => {
  it.each([
    ["keeps blank lines between paragraphs", "Hi\n\n{items}", "Hi\n\n{items}"],
    ["normalizes line breaks", "a\r\nb\rc\u2028d", "a\nb\nc\nd"],
    ["cleans each line", "Hi  Ana \n\u200eThanks", "Hi Ana\nThanks"],
    ["drops outer blank lines", "\n \nHi\n\u200b\n", "Hi"],
  ])("%s", (_title, input, expected) => {
    expect(cleanMultilineText(input)).toBe(expected)
  })
})

describe("countCodePoints", () => {
  it("counts a surrogate pair once", () => {
    expect(countCodePoints("𝓪".repeat(31))).toBe(31)
  })
})

describe("getSearchKey", () => {
  it.each([
    ["removes accents", "María José", "maria jose"],
    ["collapses spaces and case", "  ANA\u00a0  quispe ", "ana quispe"],
    ["replaces script letters", "𝓛𝓾𝓹𝓲𝓽𝓪", "lupita"],
    ["replaces small capitals", "ᴅᴀɴɪᴇʟᴀ", "daniela"],
    ["removes emoji", "🌸Cami🌸", "cami"],
    ["keeps an emoji-only name", "🦋", "🦋"],
    ["removes only the @ of a handle", "@la.caserita_ejemplo07", "la.caserita_ejemplo07"],
    ["keeps digits", "user0000000004821", "user0000000004821"],
    ["straightens apostrophes", "Ng’ang’a", "ng'ang'a"],
    ["replaces letters with a stroke", "Đặng Thảo", "dang thao"],
    ["keeps ASCII punctuation", "Ro$& Co #1 {total}", "ro$& co #1 {total}"],
    [
      "replaces every letter of a long decorative name",
      "𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪𝓪",
      "aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaa",
    ],
    ["removes ornaments", "꧁༺Ana༻꧂", "ana"],
    ["replaces squared letters", "🅰🅽🅰", "ana"],
    ["replaces a borrowed small capital", "ғᴇʀ", "fer"],
    ["separates words joined by an emoji", "Ana🌸Paz", "ana paz"],
    ["removes an @ that follows an emoji", "🌸@cami", "cami"],
    ["removes Yoruba tone marks", "Ọlá", "ola"],
    ["keeps Devanagari vowel signs", "प्रिया", "प्रिया"],
  ])("%s", (_title, input, expected) => {
    expect(getSearchKey(input)).toBe(expected)
  })

  it("is empty only when nothing is visible", () => {
    fc.assert(
      fc.property(pastedText, (text) => (getSearchKey(text) === "") === (cleanText(text) === "")),
      { seed: 3, numRuns: 1000 },
    )
  })
})

describe("getNameKey", () => {
  it.each([
    ["ignores case and spacing", " ANA  Quispe", "ana quispe", true],
    ["ignores composition", "Jose\u0301", "José", true],
    ["ignores a leading @", "@lu.thrifts", "Lu.Thrifts", true],
    ["ignores a variation selector", "Ana ❤\ufe0f", "Ana ❤", true],
    ["distinguishes accents", "María", "Maria", false],
    ["distinguishes emoji", "Cami🌸", "Cami🦋", false],
    ["distinguishes decorative letters", "𝓛𝓾", "Lu", false],
    ["distinguishes a handle from two words", "anapaz", "Ana Paz", false],
  ])("%s", (_title, first, second, isSame) => {
    expect(getNameKey(first) === getNameKey(second)).toBe(isSame)
  })
})

describe("getDescriptionKey", () => {
  it.each([
    ["ignores case and spacing", "Red  JACKET ", "red jacket", true],
    ["ignores composition and invisible marks", "Sue\u0301ter\u200b", "suéter", true],
    ["distinguishes sizes", "Jacket M", "Jacket L", false],
    ["distinguishes emoji", "Top 🔴", "Top 🔵", false],
  ])("%s", (_title, first, second, isSame) => {
    expect(getDescriptionKey(first) === getDescriptionKey(second)).toBe(isSame)
  })
})

describe("getItemCodeKey", () => {
  it.each([
    ["ignores case and outer spaces", "a12 ", "A12", true],
    ["ignores an inner space", "A 12", "A12", true],
    ["ignores a hash", "#12", "12", true],
    ["ignores leading zeros", "007", "7", true],
    ["ignores invisible marks", "\u200eA12\u200b", "A12", true],
    ["distinguishes a prefix", "A1", "A12", false],
    ["distinguishes where digits are separated", "1-12", "11-2", false],
    ["distinguishes accented letters", "Ñ5", "N5", false],
    ["ignores a dash and zeros after a letter", "A-012", "A12", true],
    ["ignores which separator divides digits", "1 / 12", "1–12", true],
    ["ignores full-width forms", "Ａ１２", "A12", true],
    ["distinguishes trailing zeros", "100", "10", false],
    ["distinguishes every separator between digits", "1-2-3", "1-23", false],
    ["distinguishes color emoji", "🔴12", "🔵12", false],
    ["distinguishes codes made of separators", "#", "-", false],
  ])("%s", (_title, first, second, isSame) => {
    expect(getItemCodeKey(first) === getItemCodeKey(second)).toBe(isSame)
  })
})

describe("getInitial", () => {
  it.each([
    ["@lu.thrifts", "L"],
    ["🌸Cami", "C"],
    ["𝓛𝓾𝓹𝓲𝓽𝓪", "L"],
    ["ᴅᴀɴɪ", "D"],
    ["a\u0301ngela", "Á"],
    ["4821", "4"],
    ["🦋🌸", "🦋"],
    ["🇧🇴🇵🇪", "🇧🇴"],
    [`${JOINED_EMOJI}🌸`, JOINED_EMOJI],
    ["...", "."],
    ["", ""],
  ])("maps %j to %j", (name, expected) => {
    expect(getInitial(name)).toBe(expected)
  })
})
