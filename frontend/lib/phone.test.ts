import fc from "fast-check"
import { getCountries, getExampleNumber } from "libphonenumber-js/max"
import examples from "libphonenumber-js/mobile/examples"

import { formatPhone, getCallingCode, parsePhone } from "./phone"

describe("parsePhone", () => {
  it.each([
    ["a local Bolivian mobile", "71234567", "BO", "+59171234567"],
    ["00 in place of the plus sign", "00591 71234567", "BO", "+59171234567"],
    ["direction marks around the number", "\u202a+591 71234567\u202c", "BO", "+59171234567"],
    [
      "direction marks between groups",
      "\u200e+\u200e51\u200e 912\u200e 345\u200e 678",
      "PE",
      "+51912345678",
    ],
    [
      "no-break spaces and a non-breaking hyphen",
      "\u202a+55\u00a011\u00a091234\u20115678\u202c",
      "BR",
      "+5511912345678",
    ],
    ["a number inside a message", "mi cel es 912 345 678 gracias", "PE", "+51912345678"],
    ["Mexico's retired mobile 1", "+52 1 55 1234 5678", "MX", "+525512345678"],
    ["a local Mexican number", "55 1234 5678", "MX", "+525512345678"],
    ["Mexico's retired 044", "044 55 1234 5678", "MX", "+525512345678"],
    ["an international Argentine mobile", "+54 9 11 2345-6789", "AR", "+5491123456789"],
    ["an Argentine mobile without its 9", "11 2345-6789", "AR", "+5491123456789"],
    ["a local Brazilian mobile", "(11) 91234-5678", "BR", "+5511912345678"],
    ["a Brazilian mobile without its ninth digit", "+55 31 9123-4567", "BR", "+5531991234567"],
    ["a Brazilian landline unchanged", "(11) 3123-4567", "BR", "+551131234567"],
    ["00 where it resembles a carrier prefix", "0057 321 1234567", "CO", "+573211234567"],
    ["a local Colombian mobile", "321 1234567", "CO", "+573211234567"],
    ["a Philippine trunk prefix", "0917-123-4567", "PH", "+639171234567"],
    ["an Indonesian trunk prefix", "0812-3456-7890", "ID", "+6281234567890"],
    ["a wa.me link as international", "https://wa.me/51912345678", "BO", "+51912345678"],
    [
      "a send link with digits in its text",
      "https://api.whatsapp.com/send?phone=573211234567&text=Hola%20A12",
      "CO",
      "+573211234567",
    ],
    ["the letter O for the trunk prefix", "O803 123 4567", "NG", "+2348031234567"],
    ["a blank as no number", "   ", "BO", null],
    ["an international number without a region", "+591 71234567", null, "+59171234567"],
    ["the region's calling code without a plus sign", "639171234567", "PH", "+639171234567"],
    ["a calling code in parentheses", "(+591) 712-34567", "PE", "+59171234567"],
    ["a trunk prefix after the calling code", "+234 (0) 803 123 4567", "NG", "+2348031234567"],
    ["an emoji before the number", "📱71234567", "BO", "+59171234567"],
    ["a tel link", "tel:+59171234567", "BO", "+59171234567"],
    ["Arabic-Indic digits", "٠١٠٠١٢٣٤٥٦٧", "EG", "+201001234567"],
    ["Argentina's trunk prefix and 15", "011 15 2345-6789", "AR", "+5491123456789"],
    ["a Brazilian carrier code", "0 21 11 91234-5678", "BR", "+5511912345678"],
    ["a link to an older Brazilian account", "wa.me/553191234567", "BR", "+5531991234567"],
    ["a Beninese number without its 01", "+229 97 12 34 56", "BJ", "+2290197123456"],
    ["an Indian mobile that starts like the calling code", "91987 65432", "IN", "+919198765432"],
  ])("reads %s: %j in %s", (_title, input, region, value) => {
    expect(parsePhone(input, region)).toEqual({ ok: true, value })
  })

  it.each([
    ["a local number without a region", "71234567", null, "region_required"],
    ["an Argentine mobile without an area code", "15 2345-6789", "AR", "invalid"],
    ["a Brazilian mobile without an area code", "91234-5678", "BR", "invalid"],
    ["two numbers", "09171234567 / 09281234567", "PH", "invalid"],
    ["a link without a number", "https://wa.me/message/ABCD2EFGH3IJK1", "ID", "invalid"],
    ["a missing digit", "7123456", "BO", "invalid"],
    ["a handle that contains digits", "@lupe71234567", "BO", "invalid"],
    ["a local number in an unknown region", "71234567", "ZZ", "region_required"],
    ["words without a region", "no tiene", null, "invalid"],
    ["an extra digit", "712345678", "BO", "invalid"],
    ["a Brazilian mobile typed a digit short", "(11) 91234-567", "BR", "invalid"],
    ["an ungrouped Brazilian mobile a digit short", "1191234567", "BR", "invalid"],
    ["a handle with a separator", "lupe.71234567", "BO", "invalid"],
    ["a handle that starts with digits", "71234567.lupe", "BO", "invalid"],
    ["the letter O as the last digit", "0812 3456 789O", "ID", "invalid"],
    ["a quantity after the number", "0812 3456 7890 2 pcs", "ID", "invalid"],
    ["two links", "wa.me/59171234567 wa.me/59172345678", "BO", "invalid"],
    ["a link broken by a space", "wa.me/62812345678 90", "ID", "invalid"],
    ["a link to a local number", "wa.me/081234567890", "ID", "invalid"],
  ])("rejects %s: %j in %s", (_title, input, region, error) => {
    expect(parsePhone(input, region)).toEqual({ ok: false, error })
  })

  it("rejects a long pasted text", () => {
    expect(parsePhone("( ".repeat(10_000), "BO")).toEqual({ ok: false, error: "invalid" })
  })

  const exampleNumbers = getCountries().flatMap(
    (region) => getExampleNumber(region, examples) ?? [],
  )

  it("reads the local form of a mobile number of every country", () => {
    for (const example of exampleNumbers) {
      expect(parsePhone(example.formatNational(), example.country ?? null)).toEqual({
        ok: true,
        value: example.number,
      })
    }
  })

  it("reads the output of formatPhone in any region", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...exampleNumbers),
        fc.constantFrom(null, ...getCountries()),
        ({ number }, region) => {
          expect(parsePhone(formatPhone(number), region)).toEqual({ ok: true, value: number })
        },
      ),
      { seed: 1, numRuns: 2000 },
    )
  })
})

describe("formatPhone", () => {
  it("groups the digits as the country does", () => {
    expect(formatPhone("+5511912345678")).toBe("+55 11 91234 5678")
  })

  it("returns a number with an unknown calling code unchanged", () => {
    expect(formatPhone("+9991234567")).toBe("+9991234567")
  })
})

describe("getCallingCode", () => {
  it.each([
    ["BO", "+591"],
    ["DO", "+1"],
    ["ZZ", null],
    [null, null],
  ])("maps %s to %s", (region, expected) => {
    expect(getCallingCode(region)).toBe(expected)
  })
})
