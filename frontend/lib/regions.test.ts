import { MINOR_UNIT_DIGITS } from "./region-data"
import {
  getCountryName,
  getRegionCurrency,
  isSupportedCurrency,
  isSupportedRegion,
  listCountries,
  listCurrencies,
} from "./regions"
import serverCurrencies from "../../backend/dibsbook/currencies.json"

describe("listCountries", () => {
  it("describes a country in the given language", () => {
    expect(listCountries("pt")).toContainEqual({
      code: "BO",
      name: "Bolívia",
      callingCode: "+591",
      flag: "🇧🇴",
    })
  })

  it("sorts an accented initial with its base letter", () => {
    const names = listCountries("pt").map((country) => country.name)
    expect(names.slice(0, 3)).toEqual(["Afeganistão", "África do Sul", "Albânia"])
  })

  it("has a name and a calling code for every country", () => {
    const incompleteCountries = listCountries("es").filter(
      ({ code, name, callingCode }) => name === code || callingCode === "",
    )
    expect(incompleteCountries).toEqual([])
  })
})

describe("listCurrencies", () => {
  it("describes a currency in the given language", () => {
    expect(listCurrencies("es")).toContainEqual({
      code: "COP",
      name: "Peso colombiano",
      symbol: "$",
    })
  })

  it("sorts by name, not by code", () => {
    const codes = listCurrencies("en").map((currency) => currency.code)
    expect(codes.indexOf("GBP")).toBeLessThan(codes.indexOf("AED"))
  })

  it("lists exactly the server's currencies", () => {
    const codes = listCurrencies("en").map((currency) => currency.code)
    expect(codes.sort()).toEqual(Object.keys(serverCurrencies).sort())
  })
})

describe("MINOR_UNIT_DIGITS", () => {
  it("equals the server's table", () => {
    expect(MINOR_UNIT_DIGITS).toEqual(serverCurrencies)
  })
})

describe("getCountryName", () => {
  it.each([
    ["US", "Estados Unidos"],
    ["ZZ", "ZZ"],
  ])("maps %s to %s in Spanish", (code, expected) => {
    expect(getCountryName(code, "es")).toBe(expected)
  })
})

describe("getRegionCurrency", () => {
  it.each([
    ["BO", "BOB"],
    ["EC", "USD"],
    ["VE", "VES"],
    ["419", null],
    [null, null],
  ])("maps %s to %s", (region, expected) => {
    expect(getRegionCurrency(region)).toBe(expected)
  })
})

describe("isSupportedCurrency", () => {
  it.each([
    ["BOB", true],
    ["VEF", false],
    ["constructor", false],
  ])("maps %s to %s", (code, expected) => {
    expect(isSupportedCurrency(code)).toBe(expected)
  })
})

describe("isSupportedRegion", () => {
  it.each([
    ["BO", true],
    ["419", false],
    ["constructor", false],
  ])("maps %s to %s", (code, expected) => {
    expect(isSupportedRegion(code)).toBe(expected)
  })
})
