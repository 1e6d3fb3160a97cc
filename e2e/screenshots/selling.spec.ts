import path from "node:path"

import { prepareCapture } from "./capture"
import { addSampleStream } from "./sample-stream"
import { test } from "../support/fixtures"

test.beforeEach(({ scenario }) => {
  scenario.setSettings({ phoneRegion: "US" })
  addSampleStream(scenario)
})

test("claims and orders", async ({ phone, startApp }) => {
  const capture = await prepareCapture(phone, "orders")
  await startApp()
  await phone.getButton("Turn on").press("Enter")

  await phone.tapButton("New reservation")
  await phone.fillClaim({
    itemCode: "A20",
    itemDescription: "Wool coat",
    price: "1,800",
    customerName: "Ma",
  })
  await capture("01-autocomplete")
  await phone.fillClaim({
    itemCode: "a12",
    itemDescription: "Red jacket",
    price: "15",
    customerName: "Mateo",
  })
  await phone.tapButton("Save")
  await capture("02-duplicate")
  await phone.tapButton("Add to waitlist")
  await capture("03-waitlisted")
  await phone.tapButton("Also wants it")
  await capture("04-also-wants-it")
  await phone.closeSheet()

  const tile = phone.getOrderTile("Linen shirt")
  await tile.dragTo(tile, {
    sourcePosition: { x: 300, y: 40 },
    targetPosition: { x: 60, y: 40 },
    steps: 12,
  })
  await capture("05-swipe")
  await phone.tapButton("Extend")
  await capture("06-extend")
  await phone.closeSheet()

  await phone.getButtonContaining("Ana, A12").click()
  await phone.tapButton("Edit")
  await phone.fillClaim({ price: "14" })
  await capture("07-edit")
  await phone.closeSheet()
  await capture("08-discard")
  await phone.tapButton("Discard")
  await phone.tapButton("Delete order")
  await capture("09-delete")
  await phone.closeSheet()
  await phone.tapButton("Cancel")
  await phone.tapButton("Didn’t pay")
  await capture("10-cancel")
  await phone.tapButton("Cancel order")
  await capture("11-promote")
  await phone.tapButton("Give it to Bea")
  await capture("12-cancelled")
  await phone.goBack()
  await capture("13-undo")
  await phone.page.clock.fastForward("00:11")

  await phone.tapButton(/^Red ?0$/)
  await capture("14-filter-without-match")
  await phone.tapButton(/^Waitlist ?1$/)
  await phone.getButtonContaining("Mateo, a12").click()
  await capture("15-waitlisted-order")
  await phone.goBack()
  await phone.tapButton("Search")
  await phone.getField("Customer, item or code").fill("mar")
  await capture("16-search")
})

test("customers", async ({ phone, startApp }) => {
  const capture = await prepareCapture(phone, "customers")
  await startApp()
  await phone.openTab("Customers")
  await phone.tapButton(/^Paid ?\d+$/)
  await capture("1-to-pack")
  await phone.getButtonContaining("Everyone").click()
  await capture("2-everyone")
  await phone.getButtonContaining("Mara").click()
  await phone.tapButton("Edit customer")
  await capture("3-edit")
  await phone.closeSheet()
  await phone.getButtonContaining("Friday live").click()
  await phone.getButtonContaining("Merge with another customer").click()
  await phone.getButtonContaining("Marisol").click()
  await capture("4-merge")
})

test("settings and messages", async ({ phone, startApp }) => {
  const capture = await prepareCapture(phone, "settings")
  await startApp()
  await phone.openTab("Settings")

  for (const [name, row] of Object.entries({
    "01-payment-window": "Payment window",
    "02-language": "Language",
    "03-sign-out": "Sign out",
    "04-delete-account": "Delete my account",
  })) {
    await phone.getButtonContaining(row).click()
    await capture(name)
    await phone.closeSheet()
  }
  for (const [name, row] of Object.entries({
    "05-template": "Message template",
    "06-sync": "Sync",
    "07-no-qr": "Payment QR",
    "08-password": "Password",
  })) {
    await phone.getButtonContaining(row).click()
    await capture(name)
    await phone.goBack()
  }

  await phone.getButtonContaining("Password").click()
  await phone.tapButton("Send me a code")
  await phone.getField("6-digit code").fill("481")
  await capture("09-new-password")
  await phone.goBack()
  await phone.getButtonContaining("Currency").click()
  await phone.getField("Search").fill("peso")
  await capture("10-currencies")
  await phone.page.getByRole("radio", { name: "Mexican Peso" }).click()
  await capture("11-currency-change")
  await phone.closeSheet()

  await phone.getButtonContaining("Payment QR").click()
  const fileChooser = phone.page.waitForEvent("filechooser")
  await phone.tapButton("Pick from gallery")
  await (await fileChooser).setFiles(path.join(__dirname, "../support/payment-qr.png"))
  await phone.getButton("Remove").waitFor()
  await capture("12-qr")
  await phone.goBack()

  await phone.openTab("Customers")
  await phone.tapButton("Send next")
  await capture("13-message")
  await phone.tapButton("Share QR and text")
  await capture("14-message-sent")
})
