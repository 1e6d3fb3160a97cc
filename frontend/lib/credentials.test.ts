import { extractSignInCode, parseEmail, validatePassword } from "./credentials"

describe("parseEmail", () => {
  it.each([
    ["case and outer spaces", " Ana@Example.COM "],
    ["direction marks", "\u202aana@example.com\u202c"],
    ["spaces that a keyboard adds to the domain", "ana @ example. com"],
    ["a final full stop", "ana@example.com. "],
    ["a link's scheme", "mailto:ana@example.com"],
    ["a display name", "Ana <ana@example.com>"],
  ])("ignores %s", (_title, input) => {
    expect(parseEmail(input)).toEqual({ ok: true, value: "ana@example.com" })
  })

  it.each(["ana.paz+live@mail.example.com", "josé@example.com", "ng'ang'a@example.com"])(
    "keeps %s unchanged",
    (email) => {
      expect(parseEmail(email)).toEqual({ ok: true, value: email })
    },
  )

  it("requires a value", () => {
    expect(parseEmail(" \u200b")).toEqual({ ok: false, error: "required" })
  })

  it.each([
    "ana",
    "@ana.paz",
    "ana@example",
    "ana@example,com",
    "ana@example..com",
    "ana@@example.com",
    "ana paz@example.com",
    "ana.@example.com",
    "ana@example.com, lu@example.com",
  ])("rejects %j", (input) => {
    expect(parseEmail(input)).toEqual({ ok: false, error: "malformed" })
  })

  it.each([
    [254, true],
    [255, false],
  ])("for %i characters returns ok: %s", (length, expected) => {
    expect(parseEmail("@example.com".padStart(length, "a")).ok).toBe(expected)
  })
})

describe("extractSignInCode", () => {
  it.each([
    ["a partly typed code", "481", "481"],
    ["a seventh typed digit", "4819207", "481920"],
    ["leading zeros", "001920", "001920"],
    ["a code in two halves", "481 920", "481920"],
    ["a line with an earlier number", "Valid for 10 minutes: 481920.", "481920"],
    ["a line with digits in an address", "Code for ana.199507@example.com: 481920", "481920"],
    ["Arabic-Indic digits", "٤٨١٩٢٠", "481920"],
    ["text without digits", "code", ""],
  ])("handles %s", (_title, text, expected) => {
    expect(extractSignInCode(text)).toBe(expected)
  })
})

describe("validatePassword", () => {
  it.each([
    [7, "too_short"],
    [8, null],
    [128, null],
    [129, "too_long"],
  ])("for %i code points returns %s", (length, expected) => {
    expect(validatePassword("🌸".repeat(length))).toBe(expected)
  })
})
