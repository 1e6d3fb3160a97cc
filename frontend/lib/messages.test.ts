import { createI18n, LANGUAGES } from "@/locales"
import { buildOrder, buildOrderEvent, getTimestampAt, START_TIME } from "@/test/factories"

import {
  buildPaymentMessage,
  findUnknownPlaceholder,
  getMessageKind,
  getMessageTemplate,
  parseTemplate,
} from "./messages"

function buildMessage(template: string, overrides = {}) {
  return buildPaymentMessage(template, {
    customerName: "Ana",
    orders: [
      buildOrder({ priceMinor: 1000 }),
      buildOrder({
        itemDescription: "Silk scarf",
        priceMinor: 500,
        deadlineAt: getTimestampAt(10),
      }),
    ],
    currency: "USD",
    region: "US",
    formatDeadline: (deadlineAt) => deadlineAt,
    ...overrides,
  })
}

describe("buildPaymentMessage", () => {
  it.each([
    ["{customer}", "Ana"],
    ["{items}", "• Red jacket — $10.00\n• Silk scarf — $5.00"],
    ["{total}", "$15.00"],
    ["{ Total }", "$15.00"],
  ])("fills %s", (template, expected) => {
    expect(buildMessage(template)).toBe(expected)
  })

  it("quotes the earliest deadline", () => {
    expect(buildMessage("{deadline}")).toBe(getTimestampAt(10))
  })

  it("formats money for the seller's country", () => {
    expect(buildMessage("{total}", { currency: "BOB", region: "BO" })).toMatch(/^Bs\s15,00$/)
  })

  it("keeps a name with replacement patterns literal", () => {
    expect(buildMessage("{customer}", { customerName: "Ro$& {total}" })).toBe("Ro$& {total}")
  })
})

describe("getMessageKind", () => {
  const promotion = buildOrderEvent({ type: "promoted" })

  it.each([
    ["request", "orders in time", [buildOrder()], []],
    [
      "reminder",
      "any passed deadline",
      [buildOrder(), buildOrder({ deadlineAt: getTimestampAt(0) })],
      [],
    ],
    ["turn", "a promoted order", [buildOrder()], [promotion]],
    [
      "request",
      "a promoted order that was messaged",
      [buildOrder({ messageSentAt: getTimestampAt(0) })],
      [promotion],
    ],
    ["receipt", "paid orders", [buildOrder({ status: "paid" })], []],
  ])("returns %s for %s", (expected, _title, orders, events) => {
    expect(getMessageKind(orders, events, START_TIME)).toBe(expected)
  })
})

describe.each(LANGUAGES)("the templates in %s", (language) => {
  const { t } = createI18n(language)

  it.each(["request", "reminder", "turn", "receipt"] as const)(
    "give a %s with the name, items and total",
    (kind) => {
      expect(buildMessage(getMessageTemplate(kind, null, t))).toMatch(
        /^[^{]*Ana[^{]*Silk scarf[^{]*\$15\.00[^{]*$/,
      )
    },
  )

  it("use the seller's text for a request", () => {
    expect(getMessageTemplate("request", "Pay by {deadline}", t)).toBe("Pay by {deadline}")
  })

  it("quote no deadline in a reminder", () => {
    expect(getMessageTemplate("reminder", "Pay by {deadline}", t)).not.toContain("{deadline}")
  })
})

describe("parseTemplate", () => {
  it("stores null for the default text", () => {
    expect(parseTemplate("Hi {customer} ", "Hi {customer}")).toEqual({ ok: true, value: null })
  })

  it("accepts 1,000 characters", () => {
    expect(parseTemplate("a".repeat(1000), "Hi").ok).toBe(true)
  })

  it.each([
    ["required", " \n"],
    ["too_long", "a".repeat(1001)],
    ["unknown_placeholder", "Hi {name}"],
  ])("reports %s", (error, input) => {
    expect(parseTemplate(input, "Hi")).toEqual({ ok: false, error })
  })
})

it("names an unknown placeholder", () => {
  expect(findUnknownPlaceholder("{customer} owes {price}")).toBe("{price}")
})
