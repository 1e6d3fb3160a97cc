import fc from "fast-check"

import { getMinorUnitDigits, MAX_PRICE_MAJOR, parsePrice } from "./money"

describe("parsePrice", () => {
  it.each([
    ["a decimal comma", "15,50", "BOB", 1550],
    ["a decimal dot", "15.50", "BOB", 1550],
    ["a symbol before the number", "Bs 25", "BOB", 2500],
    ["a symbol that ends in a dot", "Bs. 25", "BOB", 2500],
    ["a dot and dash for no cents", "25.-", "BOB", 2500],
    ["comma groups with a decimal dot", "S/ 1,250.90", "PEN", 125090],
    ["three digits after a comma as a group", "$1,500", "MXN", 150000],
    ["three digits after a dot as a group", "1.500", "MXN", 150000],
    ["ISO minor units where no decimals are written", "15.000", "COP", 1500000],
    ["a no-break space after the symbol", "$\u00a035.000", "COP", 3500000],
    ["the Spanish word for thousand", "35 mil", "COP", 3500000],
    ["dot groups with a decimal comma", "R$ 1.234,56", "BRL", 123456],
    ["cents that floating point would truncate", "19,99", "BRL", 1999],
    ["a trailing separator", "25,", "BRL", 2500],
    ["a letter in place of the sign", "P150", "PHP", 15000],
    ["the Indonesian abbreviation of thousand", "50rb", "IDR", 5000000],
    ["k as thousand", "50k", "IDR", 5000000],
    ["a comma and dash for no cents", "Rp50.000,-", "IDR", 5000000],
    ["a slash and equals sign for no cents", "500/=", "KES", 50000],
    ["a currency without minor units", "$5.990", "CLP", 5990],
    ["space groups and a trailing symbol", "4\u00a0990 Ft", "HUF", 499000],
    ["Arabic-Indic digits", "١٥٠٫٥٠", "EGP", 15050],
    ["three decimals where prices have three", "1.500", "KWD", 1500],
    ["a fraction without an integer part", ".50", "USD", 50],
    ["the cap itself", "1000000", "USD", 100000000],
    ["a symbol's dot against the digits", "S/.25", "PEN", 2500],
    ["a dot and dash after the symbol", "Bs.- 25", "BOB", 2500],
    ["the currency's name", "25 reais", "BRL", 2500],
    ["a symbol, a multiplier and a name", "$35 mil pesos", "COP", 3500000],
    ["an apostrophe after the millions", "1'000.000", "COP", 100000000],
    ["the currency code in any case", "Php 1,500.00", "PHP", 150000],
    ["a fraction of a thousand", "12,5rb", "IDR", 1250000],
    ["a multiplier that ends in a dot", "50rb.", "IDR", 5000000],
    ["the Indonesian abbreviation of million", "1jt", "IDR", 100000000],
    ["Indian groups", "₹1,25,000", "INR", 12500000],
    ["a slash and dash for no cents", "Rs.500/-", "INR", 50000],
    ["Devanagari digits", "५००", "INR", 50000],
    ["full-width digits", "１５", "USD", 1500],
    ["a hash in place of the naira sign", "#5000", "NGN", 500000],
    ["a symbol typed without its space", "5 000 FCFA", "XOF", 5000],
    ["K before the number as the kwacha", "K50", "ZMW", 5000],
    ["a group where the three ISO decimals are unused", "25,000", "IQD", 25000000],
    ["zero cents in a currency without minor units", "5.990,00", "CLP", 5990],
    ["one decimal as tenths", "25,9", "BRL", 2590],
    ["cents after a dollar sign", "$.50", "USD", 50],
    ["direction marks around the text", "\u200e 25 \u200f", "USD", 2500],
  ])("reads %s: %j in %s", (_title, input, currency, value) => {
    expect(parsePrice(input, currency)).toEqual({ ok: true, value })
  })

  it.each([
    ["a grouped amount above the cap", "1.250.000", "IDR", "too_large"],
    ["cents in a currency without minor units", "59,90", "CLP", "too_many_decimals"],
    ["one minor unit above the cap", "1000000.01", "USD", "too_large"],
    ["zero", "0,00", "BOB", "not_positive"],
    ["an empty field", "", "BOB", "required"],
    ["a doubled separator", "15..50", "PEN", "malformed"],
    ["a bundle offer", "3x100", "MXN", "malformed"],
    ["three decimals after a zero", "0.005", "USD", "too_many_decimals"],
    ["a negative amount", "-5", "USD", "not_positive"],
    ["a symbol alone", "Bs", "BOB", "malformed"],
    ["another currency", "US$ 20", "BOB", "malformed"],
    ["a range", "25-30", "BOB", "malformed"],
    ["the letter O for a zero", "2O", "BOB", "malformed"],
    ["a space for the decimal separator", "15 50", "USD", "malformed"],
    ["superscript cents", "15⁵⁰", "USD", "malformed"],
    ["an amount in cents", "50¢", "USD", "malformed"],
    ["an exponent", "1e3", "USD", "malformed"],
    ["digits after a multiplier", "35 mil 500", "COP", "malformed"],
    ["an unknown multiplier", "25 lucas", "CLP", "malformed"],
    ["mil where it can mean million", "1 mil", "NGN", "malformed"],
    ["k where it is also the symbol", "50k", "ZMW", "malformed"],
    ["a dot that may belong to a sign", "₹.50", "INR", "malformed"],
    ["an incomplete group", "1,25,00", "INR", "malformed"],
    ["a group with an extra zero", "35.0000", "COP", "too_many_decimals"],
    ["a multiplied amount above the cap", "1,5jt", "IDR", "too_large"],
    ["more digits than a number holds", "99999999999999999999", "USD", "too_large"],
  ])("rejects %s: %j in %s", (_title, input, currency, error) => {
    expect(parsePrice(input, currency)).toEqual({ ok: false, error })
  })

  it("rejects a long pasted text", () => {
    expect(parsePrice("a. ".repeat(10_000), "USD")).toEqual({ ok: false, error: "malformed" })
  })

  it("rejects a run of abbreviations without a number", () => {
    expect(parsePrice("a. ".repeat(33), "USD")).toEqual({ ok: false, error: "malformed" })
  })

  const keypadText = fc.string({ unit: fc.constantFrom(..."00123456789.,") })
  const currencies = fc.constantFrom("USD", "COP", "CLP", "KWD")

  it("accepts only whole minor units within the cap", () => {
    fc.assert(
      fc.property(keypadText, currencies, (input, currency) => {
        const result = parsePrice(input, currency)
        const maxMinor = MAX_PRICE_MAJOR * 10 ** getMinorUnitDigits(currency)
        return (
          !result.ok ||
          (Number.isInteger(result.value) && result.value > 0 && result.value <= maxMinor)
        )
      }),
      { seed: 1, numRuns: 2000 },
    )
  })

  it("gives the same result when commas and dots are swapped", () => {
    fc.assert(
      fc.property(keypadText, currencies, (input, currency) => {
        // Indian groups are written only with commas.
        fc.pre(!/[.,]\d\d[.,]/.test(input))
        const swappedInput = input.replace(/[.,]/g, (separator) => (separator === "." ? "," : "."))
        expect(parsePrice(swappedInput, currency)).toEqual(parsePrice(input, currency))
      }),
      { seed: 2, numRuns: 2000 },
    )
  })
})

describe("getMinorUnitDigits", () => {
  it.each([
    ["USD", 2],
    ["COP", 2],
    ["IDR", 2],
    ["CLP", 0],
    ["KWD", 3],
  ])("follows ISO 4217 for %s", (currency, expected) => {
    expect(getMinorUnitDigits(currency)).toBe(expected)
  })
})
