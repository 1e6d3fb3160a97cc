import { expect, test } from "./support/fixtures"
import { ANA_JACKET, ANA_SCARF } from "./support/samples"
import { expectStatus } from "./support/status"

test("an unticked item stays unpaid", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, ANA_SCARF)
  await phone.openTab("Customers")

  await phone.getCustomerTile("Ana").getByRole("button", { name: "Paid" }).click()
  await phone.getCheckbox("Silk scarf").click()
  await phone.tapButton("Confirm $15.00")

  await expect(phone.getText("1 person owes $5.00")).toBeVisible()
})

test("extending all of a customer's orders names the one that it skips", async ({
  phone,
  startStream,
}) => {
  await startStream({ ...ANA_JACKET, extensionsCount: 10 }, ANA_SCARF)
  await phone.openTab("Customers")

  await phone.tapButton("Extend")
  await phone.tapButton("Extend by 30 min")

  await expect(phone.getText("Not extended, all 10 extensions used: Red jacket")).toBeVisible()
  await phone.openTab("Orders")
  await expectStatus(phone.getOrderTile("Red jacket"), "yellow", /1[89]:\d\d left/)
  await expectStatus(phone.getOrderTile("Silk scarf"), "yellow", /5[01]:\d\d left/)
})

test("a corrected name and phone number are used in the next message", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await phone.openCustomer("Ana")

  await phone.tapButton("Edit customer")
  await phone.getField("Name").fill("Ana Paula")
  await phone.getField("Phone (optional)").fill("212 555 0142")
  await phone.tapButton("Save")
  await phone.tapButton("Send")
  await phone.tapButton("Open WhatsApp chat")

  await expect
    .poll(() => phone.getEvents())
    .toMatchObject([{ phone: "+12125550142", text: expect.stringContaining("Hi Ana Paula!") }])
})

test("two spellings can be merged into one customer and separated again", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET, { ...ANA_SCARF, customerName: "Anita" })
  await phone.openCustomer("Anita")

  await phone.getButtonContaining("Merge with another customer").click()
  await phone.getButtonContaining("Ana 1 unpaid").click()
  await phone.tapButton("Merge")
  await expect(phone.getButton("Confirm $20.00")).toBeVisible()
  await phone.tapButton("Separate")

  await expect(phone.getButton("Confirm $5.00")).toBeVisible()
})

test("an order cancelled after its deadline shows as never paid in Quick Add", async ({
  phone,
  startStream,
}) => {
  await startStream({ ...ANA_JACKET, minutesLeft: -3 }, ANA_SCARF)
  await phone.openCustomer("Ana")

  await phone.tapButton("Cancel all")
  await phone.tapButton("Cancel 2 orders")
  await phone.goBack()
  await phone.openTab("Orders")
  await phone.tapButton("New reservation")

  await expect(phone.getButton("Ana 1 never paid")).toBeVisible()
})
