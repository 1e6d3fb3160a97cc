import type { Locator } from "@playwright/test"

import { expect, test } from "./support/fixtures"
import { expireUndo } from "./support/flows"
import type { Phone } from "./support/phone"
import { generateClaims, type StreamClaim } from "./support/stream-claims"
import { tapOnScreen, TouchCounter } from "./support/touch-counter"

const CLAIMS = generateClaims(150, 20_270_108)
/** Customers are listed by their earliest deadline, which is the order of their first claims. */
const CUSTOMER_NAMES = [...new Set(CLAIMS.map((claim) => claim.customerName))]
const PAYING_NAMES = CUSTOMER_NAMES.filter((_name, index) => index % 9 !== 8)
const TYPED_PREFIX_LENGTH = 3
const MAX_CUSTOMER_CHIP_COUNT = 12
const TAP_GUARD_MS = 350

function formatTotal(customerNames: string[]): string {
  return CLAIMS.filter((claim) => customerNames.includes(claim.customerName))
    .reduce((total, claim) => total + claim.priceMajor, 0)
    .toLocaleString("en-US", { style: "currency", currency: "USD" })
}

function isOnScreen(chip: Locator): Promise<boolean> {
  return chip.evaluateAll((chips) =>
    chips.some((element) => element.getBoundingClientRect().right <= window.innerWidth),
  )
}

/** A control that has just appeared or moved ignores taps for a moment, which the clock skips. */
async function tapNewControl(control: Locator): Promise<void> {
  await control.waitFor()
  await control.page().clock.fastForward(TAP_GUARD_MS)
  await tapOnScreen(control)
}

async function typeText(phone: Phone, fieldName: string, text: string): Promise<void> {
  await tapOnScreen(phone.getField(fieldName))
  await phone.page.keyboard.type(text)
}

async function enterPrice(phone: Phone, priceMajor: number): Promise<void> {
  const chip = phone.getButton(`$${priceMajor}`)
  if (await isOnScreen(chip)) await tapOnScreen(chip)
  else await typeText(phone, "Price", String(priceMajor))
}

async function enterKnownCustomer(phone: Phone, name: string): Promise<void> {
  const recentChip = phone.getButton(name)
  if (await isOnScreen(recentChip)) return tapOnScreen(recentChip)
  await typeText(phone, "Customer", name.slice(0, TYPED_PREFIX_LENGTH))
  await tapOnScreen(phone.getButton(new RegExp(`^${name} \\d+ item`)))
}

async function logClaims(phone: Phone, claims: StreamClaim[]): Promise<void> {
  const knownNames = new Set<string>()
  const customerChips = phone.page.getByTestId("customer-suggestions").getByRole("button")

  await tapOnScreen(phone.getButton("New reservation"))
  for (const [index, { customerName, priceMajor }] of claims.entries()) {
    await tapOnScreen(phone.getButton(`Next: A${index + 1}`))
    await enterPrice(phone, priceMajor)
    if (knownNames.has(customerName)) await enterKnownCustomer(phone, customerName)
    else await typeText(phone, "Customer", customerName)
    await tapNewControl(phone.getButton("Save"))
    knownNames.add(customerName)

    await expect(phone.getField("Customer")).toBeEmpty()
    await expect(customerChips).toHaveCount(Math.min(knownNames.size, MAX_CUSTOMER_CHIP_COUNT))
    await expect(customerChips.first()).toHaveText(customerName)
  }
  await phone.closeSheet()
}

async function messageCustomers(phone: Phone, names: string[]): Promise<void> {
  for (const [index, name] of names.entries()) {
    await tapNewControl(phone.getButton(index === 0 ? "Send next" : `Next: ${name}`))
    await tapNewControl(phone.getButton("Pick a chat in WhatsApp"))
  }
  await tapOnScreen(phone.getButton("Done"))
}

async function closeOrders(phone: Phone, name: string): Promise<void> {
  const customerButton = phone.getButton(new RegExp(`^${name}, `))
  if (PAYING_NAMES.includes(name)) {
    const tile = phone.getCustomerTile().filter({ has: customerButton })
    await tapNewControl(tile.getByRole("button", { name: "Paid" }))
    await tapNewControl(phone.getButton(`Confirm ${formatTotal([name])}`))
  } else {
    await tapOnScreen(customerButton)
    await tapOnScreen(phone.getButton(/^Cancel( all)?$/))
    await tapOnScreen(phone.getButton(/^Cancel (order|\d+ orders)$/))
    await phone.goBack()
  }
  await expect(phone.getHeading("Customers")).toBeVisible()
  await expireUndo(phone)
}

test("busy stream: 150 claims from 45 customers are logged, messaged and closed in at most 2,000 touches", async ({
  phone,
  startStream,
}) => {
  test.setTimeout(1_500_000)
  await startStream()
  const touches = await TouchCounter.startCounting(phone.page)

  await test.step("log the claims", () => logClaims(phone, CLAIMS))
  await expect(phone.getFact(`Pending: ${formatTotal(CUSTOMER_NAMES)}`)).toBeVisible()
  await phone.openTab("Customers")
  await expect(phone.getText("45 people owe")).toBeVisible()
  await test.step("message each customer", () => messageCustomers(phone, CUSTOMER_NAMES))
  await test.step("close each customer's orders", async () => {
    for (const name of CUSTOMER_NAMES) await closeOrders(phone, name)
  })
  await phone.openTab("Orders")

  expect(await touches.reportTotal()).toBeLessThanOrEqual(2000)
  await expect(phone.getButton("All 150")).toBeVisible()
  await expect(phone.getFact(`Paid: ${formatTotal(PAYING_NAMES)}`)).toBeVisible()
  await expect(phone.getFact("Pending: $0.00")).toBeVisible()
  expect(await phone.getEvents()).toMatchObject(
    CUSTOMER_NAMES.map((name) => ({
      type: "whatsapp",
      text: expect.stringContaining(`Total: ${formatTotal([name])}`),
    })),
  )
})
