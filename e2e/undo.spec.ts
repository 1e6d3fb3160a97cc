import { doubleTap } from "./support/double-tap"
import { expect, test } from "./support/fixtures"
import { cancelOrder } from "./support/flows"
import { ANA_JACKET, BEA_BOOTS, BEA_WAITLISTED_JACKET } from "./support/samples"
import { expectStatus } from "./support/status"

test("a payment can be undone while a sheet is open", async ({ phone, startStream }) => {
  await startStream({ ...ANA_JACKET, minutesLeft: -3 })
  await phone.tapButton("Paid")
  await phone.tapButton("Confirm $15.00")
  await phone.tapButton("New reservation")
  await phone.fillClaim({ itemDescription: "Belt" })

  await phone.tapButton("Undo")

  await expect(phone.getField("Item")).toHaveValue("Belt")
  await phone.closeSheet()
  await expectStatus(phone.getOrderTile("Ana"), "red", /Late/)
  await expect(phone.getFact("Paid: $0.00")).toBeVisible()
})

test("one Undo reverses a cancellation together with its promotion", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET, BEA_WAITLISTED_JACKET)
  await cancelOrder(phone, "Ana")
  await phone.tapButton("Give it to Bea")
  await expect(phone.getText("Item passed to Bea")).toBeVisible()

  await phone.tapButton("Undo")

  await phone.goBack()
  await expectStatus(phone.getOrderTile("Ana"), "yellow", /1[89]:\d\d left/)
  await expectStatus(phone.getOrderTile("Bea"), "grey", "Waitlist #1")
})

test("undoing a cancellation withdraws the promotion prompt", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, BEA_WAITLISTED_JACKET)
  await cancelOrder(phone, "Ana")
  await expect(phone.getButton("Give it to Bea")).toBeVisible()

  await phone.tapButton("Undo")

  await expect(phone.getButton("Confirm payment")).toBeVisible()
  await expect(phone.getButton("Give it to Bea")).toBeHidden()
})

test("a double tap on Undo reverses only the latest action", async ({ phone, startStream }) => {
  await startStream({ ...ANA_JACKET, minutesLeft: -3 }, { ...BEA_BOOTS, minutesLeft: -2 })
  await phone.getOrderTile("Bea").getByRole("button", { name: "+10 min" }).click()
  await expect(phone.getButton("Red 1")).toBeVisible()
  await phone.getOrderTile("Ana").getByRole("button", { name: "+10 min" }).click()
  await expect(phone.getButton("Red 0")).toBeVisible()

  await doubleTap(phone.getButton("Undo").last(), () =>
    expect(phone.getText("Ana has 10 min more")).toBeHidden(),
  )

  await expectStatus(phone.getOrderTile("Ana"), "red", /Late/)
  await phone.openOrder("Bea")
  await expect(phone.getFact("Extensions: 1 of 10")).toBeVisible()
})
