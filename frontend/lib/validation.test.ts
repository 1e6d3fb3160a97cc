import {
  EXTENSION_MINUTES_RANGE,
  MAX_EXTENSION_COUNT,
  MAX_LENGTHS,
  WINDOW_MINUTES_RANGE,
} from "./limits"
import { parseMinutes } from "./minutes"
import { formatPriceInput } from "./money-format"
import { parseOrderDraft, type OrderDraft } from "./validation"
import limits from "../../cases/limits.json"

function parseDraft(overrides: Partial<OrderDraft>, currency = "USD") {
  const draft = {
    itemCode: "",
    itemDescription: "Red jacket",
    price: "15",
    customerName: "Ana",
    phone: "",
  }
  return parseOrderDraft({ ...draft, ...overrides }, currency, "BO")
}

describe("parseOrderDraft", () => {
  it("returns trimmed text, minor units and an E.164 number", () => {
    expect(parseDraft({ customerName: " Ana ", price: "15.50", phone: "7123 4567" })).toEqual({
      ok: true,
      value: {
        itemCode: null,
        itemDescription: "Red jacket",
        priceMinor: 1550,
        customerName: "Ana",
        phone: "+59171234567",
      },
    })
  })

  it.each([
    ["itemDescription", 120],
    ["customerName", 60],
    ["itemCode", 20],
  ])("limits %s to %d code points", (field, maxLength) => {
    expect(parseDraft({ [field]: "👗".repeat(maxLength) }).ok).toBe(true)
    expect(parseDraft({ [field]: "a".repeat(maxLength + 1) })).toEqual({
      ok: false,
      error: { [field]: "too_long" },
    })
  })

  it.each(["itemDescription", "customerName"])("requires one character in %s", (field) => {
    expect(parseDraft({ [field]: "a" }).ok).toBe(true)
    expect(parseDraft({ [field]: "  " })).toEqual({ ok: false, error: { [field]: "required" } })
  })

  it.each(limits.priceRanges)(
    "limits a price in $currency to $min..$max minor units",
    ({ currency, min, max }) => {
      const results = [min - 1, min, max, max + 1].map((priceMinor) =>
        parseDraft({ price: formatPriceInput(priceMinor, currency, "US") }, currency),
      )
      expect(results).toMatchObject([
        { error: { price: "not_positive" } },
        { value: { priceMinor: min } },
        { value: { priceMinor: max } },
        { error: { price: "too_large" } },
      ])
    },
  )

  it("reports every invalid field at once", () => {
    expect(parseDraft({ price: "", phone: "12" })).toEqual({
      ok: false,
      error: { price: "required", phone: "invalid" },
    })
  })
})

describe("limits", () => {
  it.each(limits.textLengths)("equal the server's for $type.$field", ({ field, max }) => {
    expect({ ...MAX_LENGTHS, name: MAX_LENGTHS.customerName }).toHaveProperty(field, max)
  })

  it.each(limits.integerRanges)(
    "equal the server's range for $type.$field",
    ({ field, min, max }) => {
      const ranges = {
        defaultWindowMin: WINDOW_MINUTES_RANGE,
        extensionsCount: { min: 0, max: MAX_EXTENSION_COUNT },
        minutes: EXTENSION_MINUTES_RANGE,
      }
      expect(ranges).toHaveProperty(field, { min, max })
    },
  )

  it("allow a payment window from 5 to 1440 minutes", () => {
    const acceptedInputs = ["4", "5", "1440", "1441"].filter(
      (input) => parseMinutes(input, WINDOW_MINUTES_RANGE).ok,
    )
    expect(acceptedInputs).toEqual(["5", "1440"])
  })
})
