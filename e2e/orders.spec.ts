import type { Locator } from "@playwright/test"

import { expect, test } from "./support/fixtures"
import { ANA_JACKET, ANA_SCARF, BEA_BOOTS } from "./support/samples"
import { ABOUT_10_MINUTES_LEFT, expectStatus } from "./support/status"

async function swipeLeft(tile: Locator): Promise<void> {
  const { mouse } = tile.page()
  await tile.hover({ position: { x: 300, y: 30 } })
  const top = await tile.evaluate((element) => element.getBoundingClientRect().top)
  await mouse.down()
  await mouse.move(60, top + 30, { steps: 10 })
  await mouse.up()
}

test("a filter chip shows only the orders of its colour", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, { ...BEA_BOOTS, minutesLeft: -2 })

  await phone.tapButton("Red 1")

  await expect(phone.getOrderTile()).toHaveText([/Leather boots/])
})

test("a swipe reaches Paid", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, BEA_BOOTS)

  await swipeLeft(phone.getOrderTile("Bea"))
  await phone.tapButton("Paid")
  await phone.tapButton("Confirm $40.00")

  await expectStatus(phone.getOrderTile("Bea"), "green", "Paid")
})

test("a swipe reaches Extend, which takes a typed number of minutes", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)

  await swipeLeft(phone.getOrderTile("Ana"))
  await phone.tapButton("Extend")
  await phone.getField("Or a number of minutes").fill("55")
  await phone.tapButton("Extend by 55 min")

  await expectStatus(phone.getOrderTile("Ana"), "yellow", /1 h 1[34] min left/)
})

test("after the tenth extension, Extend says that none is left", async ({ phone, startStream }) => {
  await startStream({ ...ANA_JACKET, minutesLeft: -3, extensionsCount: 9 })

  await phone.tapButton("+10 min")
  await expectStatus(phone.getOrderTile("Ana"), "yellow", ABOUT_10_MINUTES_LEFT)
  await phone.openOrder("Ana")
  await expect(phone.getFact("Extensions: 10 of 10")).toBeVisible()
  await phone.tapButton("Extend")

  await expect(phone.getHeading("No extensions left")).toBeVisible()
})

test("an edit shows on the card and in the total", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET)
  await phone.openOrder("Ana")

  await phone.tapButton("Edit")
  await phone.fillClaim({ itemDescription: "Blue jacket", price: "18,50", customerName: "Bea" })
  await phone.tapButton("Save")
  await phone.goBack()

  await expect(phone.getButtonContaining("Bea, Blue jacket, $18.50")).toBeVisible()
  await expect(phone.getFact("Pending: $18.50")).toBeVisible()
})

test("closing an edited form asks before it discards the text", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET)
  await phone.openOrder("Ana")
  await phone.tapButton("Edit")
  await phone.fillClaim({ price: "18" })

  await phone.closeSheet()
  await phone.tapButton("Keep editing")
  await expect(phone.getField("Price")).toHaveValue("18")
  await phone.closeSheet()
  await phone.tapButton("Discard")
  await phone.goBack()

  await expect(phone.getFact("Pending: $15.00")).toBeVisible()
})

test("a deleted order leaves the list and the total", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, ANA_SCARF)
  await phone.openOrder("Red jacket")

  await phone.tapButton("Delete order")
  await expect(phone.getHeading("Delete this order?")).toBeVisible()
  await phone.tapButton("Delete order")

  await expect(phone.getOrderTile()).toHaveText([/Silk scarf/])
  await expect(phone.getFact("Pending: $5.00")).toBeVisible()
})

test("a cancelled order shows its reason", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET)
  await phone.openOrder("Ana")

  await phone.tapButton("Cancel")
  await phone.tapButton("Changed their mind")
  await phone.tapButton("Cancel order")

  await expect(phone.getFact("Reason: Changed their mind")).toBeVisible()
})

test("Reserve again copies a cancelled order into a new one", async ({ phone, startStream }) => {
  await startStream({ ...ANA_JACKET, status: "cancelled" })
  await phone.openOrder("Ana")

  await phone.tapButton("Reserve again")
  await phone.tapButton("Save & close")
  await phone.goBack()

  await expect(phone.getButtonContaining("Ana, Red jacket, $15.00, in time")).toBeVisible()
  await expect(phone.getButton("Ana, Red jacket, $15.00, Cancelled")).toBeVisible()
})
