import fc from "fast-check"

import { getMinorUnitDigits, MAX_PRICE_MAJOR, parsePrice } from "./money"
import { formatMoney, formatPriceInput, formatShortMoney, getCurrencySymbol } from "./money-format"
import { CURRENCIES, REGIONS } from "./region-data"

/** Generates whole and fractional prices in minor units. */
function buildPriceArbitrary(currency: string) {
  const scale = 10 ** getMinorUnitDigits(currency)
  // Iraqis write "1.125" for 1,125 dinars, so a price in IQD is typed with at most two decimals.
  const smallestStep = currency === "IQD" ? 10 : 1
  return fc
    .constantFrom(scale, smallestStep)
    .chain((step) =>
      fc.integer({ min: 1, max: (MAX_PRICE_MAJOR * scale) / step }).map((count) => count * step),
    )
}

describe("formatMoney", () => {
  it.each([
    [1550, "BOB", "BO", "Bs 15,50"],
    [1500, "USD", "US", "$15.00"],
    [1500, "USD", null, "$15.00"],
    [1500, "USD", "ZZ", "$15.00"],
    [1500, "USD", "MX", "US$15.00"],
    [0, "USD", null, "$0.00"],
    [5, "USD", null, "$0.05"],
    [-550, "USD", null, "-$5.50"],
    [123456789012, "USD", null, "$1,234,567,890.12"],
    [123456, "BRL", "BR", "R$ 1.234,56"],
    [3500000, "COP", "CO", "$ 35.000"],
    [3500050, "COP", "CO", "$ 35.000,50"],
    [5990, "CLP", "CL", "$5.990"],
    [35000, "PYG", "PY", "Gs. 35.000"],
    [125090, "PEN", "PE", "S/ 1,250.90"],
    [15000, "PHP", "PH", "₱150.00"],
    [5000000, "IDR", "ID", "Rp 50.000"],
    [12500000, "INR", "IN", "₹1,25,000.00"],
    [5000, "XOF", "SN", "5 000 F CFA"],
    [1500, "KWD", "KW", "1.500 KWD"],
    [1500, "ZZZ", null, "ZZZ 15.00"],
  ])("writes %i %s in %s as %s", (amountMinor, currency, region, expected) => {
    expect(formatMoney(amountMinor, currency, region)).toBe(expected.replaceAll(" ", "\u00a0"))
  })
})

describe("formatShortMoney", () => {
  it.each([
    [500, "USD", "$5"],
    [850, "USD", "$8.50"],
    [150000, "USD", "$1,500"],
    [1500000, "KWD", "KWD\u00a01500"],
  ])("writes %i %s as %s", (amountMinor, currency, expected) => {
    expect(formatShortMoney(amountMinor, currency, null)).toBe(expected)
  })
})

describe("formatPriceInput", () => {
  it.each([
    [125050, "BOB", "BO", "1250,50"],
    [125050, "USD", null, "1250.50"],
    [3500000, "COP", "CO", "35000"],
  ])("writes %i %s in %s as %s", (amountMinor, currency, region, expected) => {
    expect(formatPriceInput(amountMinor, currency, region)).toBe(expected)
  })
})

describe("getCurrencySymbol", () => {
  it.each([
    ["MXN", "MX", "$"],
    ["MXN", "US", "MX$"],
    ["USD", "EC", "$"],
    ["BOB", null, "Bs"],
    ["COP", "MX", "COP"],
  ])("writes %s in %s as %s", (currency, region, expected) => {
    expect(getCurrencySymbol(currency, region)).toBe(expected)
  })

  it("gives no two currencies the same symbol in one region", () => {
    for (const region of Object.keys(REGIONS)) {
      const symbols = Object.keys(CURRENCIES).map((code) => getCurrencySymbol(code, region))
      const duplicates = symbols.filter((symbol, index) => symbols.indexOf(symbol) !== index)
      expect({ region, duplicates }).toEqual({ region, duplicates: [] })
    }
  })
})

describe("round trip through parsePrice", () => {
  it.each([
    ["formatMoney", formatMoney],
    ["formatShortMoney", formatShortMoney],
    ["formatPriceInput", formatPriceInput],
  ])("keeps the amount of %s for every currency and region", (_name, format) => {
    const regions = [null, ...Object.keys(REGIONS)]
    Object.keys(CURRENCIES).forEach((currency, seed) => {
      const prices = fc.sample(buildPriceArbitrary(currency), { seed, numRuns: regions.length })
      const mismatches = prices
        .map((price, index) => ({ price, text: format(price, currency, regions[index] ?? null) }))
        .filter(({ price, text }) => {
          const result = parsePrice(text, currency)
          return !result.ok || result.value !== price
        })
      expect({ currency, mismatches }).toEqual({ currency, mismatches: [] })
    })
  })
})
