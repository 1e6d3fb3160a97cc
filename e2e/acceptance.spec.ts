import { expect, test } from "./support/fixtures"
import {
  addPaymentQr,
  cancelOrder,
  confirmPayment,
  deleteAccount,
  expireUndo,
  startFirstSession,
} from "./support/flows"
import {
  ANA_JACKET,
  ANA_SCARF,
  BEA_BOOTS,
  BEA_WAITLISTED_JACKET,
  JACKET_CLAIM,
} from "./support/samples"
import { ABOUT_10_MINUTES_LEFT, ABOUT_30_MINUTES_LEFT, expectStatus } from "./support/status"

test("a claim survives a restart, and its payment shows on a second phone", async ({
  account,
  phone,
  secondPhone,
}) => {
  await phone.signIn(account.email)
  await startFirstSession(phone)
  await phone.addClaim(JACKET_CLAIM)
  await expectStatus(phone.getOrderTile("Red jacket"), "yellow", ABOUT_30_MINUTES_LEFT)

  await phone.page.reload()
  await confirmPayment(phone, "Red jacket")
  await expireUndo(phone)
  await secondPhone.signIn(account.email)

  await expectStatus(secondPhone.getOrderTile("Red jacket"), "green", "Paid")
})

test("acceptance 1: an empty start offers a session titled with today's date", async ({
  account,
  phone,
  timezoneId,
}) => {
  await phone.signIn(account.email)
  await expect(phone.getText("No reservations yet.")).toBeVisible()
  await expect(phone.getText("Tap + when someone says mine.")).toBeVisible()

  await startFirstSession(phone)

  const today = new Date().toLocaleDateString("en-US", {
    month: "short",
    day: "numeric",
    timeZone: timezoneId,
  })
  await expect(phone.getHeading(`Live ${today}`)).toBeVisible()
})

test("acceptance 2: saving a claim starts a 30-minute timer", async ({ phone, startStream }) => {
  await startStream()

  await phone.addClaim({ itemDescription: "Red jacket", price: "15.00", customerName: "Ana" })

  await expect(phone.getButtonContaining("Ana, Red jacket, $15.00")).toBeVisible()
  await expectStatus(phone.getOrderTile("Ana"), "yellow", ABOUT_30_MINUTES_LEFT)
})

test("acceptance 3: an order turns red, leads the list and alerts at its deadline", async ({
  phone,
  startStream,
}) => {
  await startStream(BEA_BOOTS)
  await phone.tapButton("Turn on")
  await phone.openSetting("Payment window")
  await phone.getField("Or a number of minutes").fill("5")
  await phone.tapButton("Save")
  await phone.openTab("Orders")
  await phone.addClaim(JACKET_CLAIM)
  await expectStatus(phone.getOrderTile("Ana"), "yellow", /(5:00|4:\d\d) left/)
  await expect
    .poll(() => phone.getScheduledAlerts())
    .toContainEqual(expect.objectContaining({ title: "Ana is late" }))

  await phone.advanceClock("05:00")

  await expectStatus(phone.getOrderTile("Ana"), "red", "Late")
  await expect
    .poll(() => phone.listOrderTexts())
    .toEqual([expect.stringContaining("Ana"), expect.stringContaining("Bea")])
  expect(await phone.getEvents()).toMatchObject([{ type: "notification", title: "Ana is late" }])
})

test("acceptance 4: extending a late order counts from now", async ({
  account,
  phone,
  startStream,
}) => {
  await startStream({ ...ANA_JACKET, minutesLeft: -3 })
  await expectStatus(phone.getOrderTile("Ana"), "red", "Late 3 min")

  await phone.openOrder("Ana")
  await phone.tapButton("Extend")
  await phone.getOption("+10 min").click()
  await phone.tapButton("Extend by 10 min")
  await phone.goBack()

  await expectStatus(phone.getOrderTile("Ana"), "yellow", ABOUT_10_MINUTES_LEFT)
  await expireUndo(phone)
  await expect.poll(() => account.syncRecords()).toMatchObject({ orders: [{ extensionsCount: 1 }] })
})

test("acceptance 5: a payment turns the order green, raises the total and cancels its alerts", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET, { ...BEA_BOOTS, status: "paid" })
  await phone.tapButton("Turn on")
  await expect(phone.getFact("Paid: $40.00")).toBeVisible()
  await expect
    .poll(() => phone.getScheduledAlerts())
    .toMatchObject([{ title: "Ana has 5 min left" }, { title: "Ana is late" }])

  await confirmPayment(phone, "Ana")
  await phone.goBack()

  await expectStatus(phone.getOrderTile("Ana"), "green", "Paid")
  await expect(phone.getFact("Paid: $55.00")).toBeVisible()
  await expect.poll(() => phone.getScheduledAlerts()).toEqual([])
})

test("acceptance 6: a duplicate code warns, and the waitlist starts no timer", async ({
  phone,
  startStream,
}) => {
  await startStream({ ...ANA_JACKET, itemCode: "A12" })
  await phone.tapButton("Turn on")
  await phone.tapButton("New reservation")

  await phone.fillClaim({
    itemCode: "a12 ",
    itemDescription: "Jacket",
    price: "15",
    customerName: "Bea",
  })
  await phone.tapButton("Save & close")
  await expect(phone.getText("Already reserved by Ana")).toBeVisible()
  await phone.tapButton("Add to waitlist")

  await expectStatus(phone.getOrderTile("Bea"), "grey", "Waitlist #1")
  expect(await phone.getScheduledAlerts()).toMatchObject([
    { title: "Ana has 5 min left" },
    { title: "Ana is late" },
  ])
})

test("acceptance 7: cancelling the holder offers the item to the waitlist", async ({
  phone,
  startStream,
}) => {
  await startStream(
    { ...ANA_JACKET, itemCode: "A12" },
    { ...BEA_WAITLISTED_JACKET, itemCode: "a12" },
  )

  await cancelOrder(phone, "Ana")
  await expect(phone.getHeading("Bea is next for Red jacket")).toBeVisible()
  await phone.tapButton("Give it to Bea")
  await phone.goBack()

  await expectStatus(phone.getOrderTile("Bea"), "yellow", ABOUT_30_MINUTES_LEFT)
  await expectStatus(phone.getOrderTile("Ana"), "grey", "Cancelled")
})

test("acceptance 8: a message lists both items with their total, and shares the QR", async ({
  phone,
  startStream,
}) => {
  await startStream({ ...ANA_JACKET, priceMinor: 1000 }, ANA_SCARF, BEA_BOOTS)
  const pngBase64 = await addPaymentQr(phone)

  await phone.openOrder("Red jacket")
  await phone.tapButton("Send WhatsApp")
  const expectedText = /• Red jacket — \$10\.00\n• Silk scarf — \$5\.00\n\nTotal: \$15\.00/
  await expect(phone.getField("Message text")).toHaveValue(expectedText)
  await phone.tapButton("Share QR and text")

  await expect(phone.getText("Text copied. Paste it as the caption.")).toBeVisible()
  expect(await phone.getEvents()).toMatchObject([
    { type: "copy", text: expect.stringMatching(expectedText) },
    { type: "share", pngBase64 },
  ])
})

test("acceptance 9: an order added and paid offline reaches a second phone", async ({
  account,
  phone,
  secondPhone,
  startStream,
}) => {
  await startStream()
  await secondPhone.signIn(account.email)
  await phone.setOffline(true)
  await phone.addClaim(JACKET_CLAIM)
  await confirmPayment(phone, "Ana")
  await expireUndo(phone)
  await phone.goBack()
  await expect(phone.getText(/^Offline · \d+ changes? saved on this phone/)).toBeVisible()
  await expect(secondPhone.getText("No reservations yet.")).toBeVisible()

  await phone.setOffline(false)

  await expect(secondPhone.getButton("Ana, Red jacket, $15.00, Paid")).toBeVisible({
    timeout: 60_000,
  })
})

test("acceptance 10: a price of 0 blocks Save with an inline error", async ({
  phone,
  startStream,
}) => {
  await startStream()
  await phone.tapButton("New reservation")

  await phone.fillClaim({ ...JACKET_CLAIM, price: "0" })
  await phone.tapButton("Save")

  await expect(phone.getText("The price must be more than 0.")).toBeVisible()
  await phone.closeSheet()
  await expect(phone.getHeading("No reservations yet.")).toBeVisible()
})

test("acceptance 11: deleting the account signs out and leaves an empty app", async ({
  account,
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)

  await deleteAccount(phone)

  await expect(phone.getText("Your account and its data were deleted.")).toBeVisible()
  await phone.signIn(account.email)
  await expect(phone.getButton("Start live session")).toBeVisible()
  await phone.openTab("Sessions")
  await expect(phone.getText("No sessions yet")).toBeVisible()
})
