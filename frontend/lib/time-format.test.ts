import { createI18n, LANGUAGES } from "@/locales"
import { getTimestampAt, START_TIME } from "@/test/factories"

import { createDateFormatters, formatCountdown } from "./time-format"

describe("formatCountdown", () => {
  it.each([
    [4320, ["1 h 12 min left", "Quedan 1 h 12 min", "Faltam 1 h 12 min"]],
    [3600, ["1 h left", "Quedan 1 h", "Faltam 1 h"]],
    [3599, ["59:59 left", "Quedan 59:59", "Faltam 59:59"]],
    [760, ["12:40 left", "Quedan 12:40", "Faltam 12:40"]],
    [1, ["0:01 left", "Quedan 0:01", "Faltam 0:01"]],
    [0, ["Late", "Atrasado", "Atrasado"]],
    [-59, ["Late", "Atrasado", "Atrasado"]],
    [-60, ["Late 1 min", "1 min tarde", "1 min de atraso"]],
    [-90_000, ["Late 1 day", "1 día tarde", "1 dia de atraso"]],
    [-172_800, ["Late 2 days", "2 días tarde", "2 dias de atraso"]],
  ])("formats %d remaining seconds as %j", (seconds, expected) => {
    const now = START_TIME - seconds * 1000
    expect(
      LANGUAGES.map((language) => formatCountdown(getTimestampAt(0), now, createI18n(language).t)),
    ).toEqual(expected)
  })
})

// Times without an offset are local, so the results do not depend on the time zone.
describe("formatTime", () => {
  const now = Date.parse("2027-01-08T12:00")

  it.each([
    ["11:59 PM", "en", false, "2027-01-08T23:59"],
    ["Jan 9, 12:00 AM", "en", false, "2027-01-09T00:00"],
    ["Dec 31 2026, 7:52 PM", "en", false, "2026-12-31T19:52"],
    ["9 ene, 19:52", "es", true, "2027-01-09T19:52"],
    ["9 jan, 19:52", "pt", true, "2027-01-09T19:52"],
  ] as const)("returns %s in %s", (expected, language, uses24HourClock, localTime) => {
    const { formatTime } = createDateFormatters(language, uses24HourClock, now)
    expect(formatTime(new Date(localTime).toISOString())).toBe(expected)
  })
})
