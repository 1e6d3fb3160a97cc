import { getNextItemCode } from "./item-code"

describe("getNextItemCode", () => {
  it.each([
    ["A19", "A20"],
    ["007", "008"],
    ["099", "100"],
    ["99", "100"],
    ["1-12", "1-13"],
    ["#4b ", "#5b"],
    ["12345678901234567890", "12345678901234567891"],
  ])("maps %j to %j", (code, expected) => {
    expect(getNextItemCode(code)).toBe(expected)
  })

  it.each(["", "ABC"])("returns null for %j, which has no digits", (code) => {
    expect(getNextItemCode(code)).toBeNull()
  })

  it("returns null when the next code exceeds 20 code points", () => {
    expect(getNextItemCode(`${"A".repeat(19)}9`)).toBeNull()
  })

  it("counts an emoji as one code point", () => {
    expect(getNextItemCode(`${"🌸".repeat(19)}1`)).toBe(`${"🌸".repeat(19)}2`)
  })
})
