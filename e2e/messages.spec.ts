import { doubleTap } from "./support/double-tap"
import { expect, test } from "./support/fixtures"
import { addPaymentQr, cancelOrder } from "./support/flows"
import type { Phone } from "./support/phone"
import { ANA_JACKET, ANA_SCARF, BEA_WAITLISTED_JACKET } from "./support/samples"

const ANA_PHONE = "+12125550142"
const REQUEST_TEXT = expect.stringContaining("• Red jacket — $15.00")

async function openMessage(phone: Phone, orderText = "Ana"): Promise<void> {
  await phone.openOrder(orderText)
  await phone.tapButton("Send WhatsApp")
}

test("with a QR and a phone number, the chat opens and the QR follows", async ({
  phone,
  scenario,
  startStream,
}) => {
  scenario.addCustomer("Ana", ANA_PHONE)
  await startStream(ANA_JACKET)
  const pngBase64 = await addPaymentQr(phone)
  await openMessage(phone)

  await phone.tapButton("Open chat with text only")
  await phone.tapButton("Now send the QR")

  await expect
    .poll(() => phone.getEvents())
    .toMatchObject([
      { type: "whatsapp", phone: ANA_PHONE, text: REQUEST_TEXT },
      { type: "share", pngBase64 },
    ])
})

test("with a QR and no phone number, one can be added from the message", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await addPaymentQr(phone)
  await openMessage(phone)

  await phone.tapButton("Add a phone number")
  await phone.getField("Phone (optional)").fill("(212) 555-0142")
  await phone.tapButton("Save")
  await phone.tapButton("Open chat with text only")

  await expect.poll(() => phone.getEvents()).toMatchObject([{ type: "whatsapp", phone: ANA_PHONE }])
})

test("with a phone number and no QR, the chat opens with the edited text", async ({
  phone,
  scenario,
  startStream,
}) => {
  scenario.addCustomer("Ana", ANA_PHONE)
  await startStream(ANA_JACKET)
  await openMessage(phone)

  await phone.getField("Message text").fill("Ana, it’s $15 & yours 💜")
  await phone.tapButton("Open WhatsApp chat")

  await expect
    .poll(() => phone.getEvents())
    .toEqual([{ type: "whatsapp", phone: ANA_PHONE, text: "Ana, it’s $15 & yours 💜" }])
})

test("with no QR or phone number, the chat picker opens and the order is marked", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await openMessage(phone)

  await phone.tapButton("Pick a chat in WhatsApp")
  await phone.tapButton("Done")

  await expect(phone.getText("Message sent")).toBeVisible()
  expect(await phone.getEvents()).toEqual([{ type: "whatsapp", phone: null, text: REQUEST_TEXT }])
})

test("without WhatsApp, the text is copied", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET)
  await phone.setSwitches({ isWhatsAppInstalled: false })
  await openMessage(phone)

  await phone.tapButton("Pick a chat in WhatsApp")

  await expect(phone.getText("Copied — WhatsApp not found")).toBeVisible()
  expect(await phone.getEvents()).toEqual([{ type: "copy", text: REQUEST_TEXT }])
})

test("a late order's message is a reminder until the order is extended", async ({
  phone,
  startStream,
}) => {
  await startStream({ ...ANA_JACKET, minutesLeft: -3 })
  await phone.tapButton("Remind")
  await expect(phone.getField("Message text")).toHaveValue(/The time to pay has passed/)

  await phone.tapButton("Extend first")
  await phone.tapButton("Extend by 30 min")

  await expect(phone.getField("Message text")).toHaveValue(/Please pay by/)
})

test("a promoted customer's message says that it is their turn", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, BEA_WAITLISTED_JACKET)
  await cancelOrder(phone, "Ana")

  await phone.tapButton("Give it to Bea")
  await phone.tapButton("Send")

  await expect(phone.getField("Message text")).toHaveValue(/^Good news, Bea: it’s your turn!/)
})

test("a receipt lists a customer's paid items", async ({ phone, startStream }) => {
  await startStream({ ...ANA_JACKET, status: "paid" }, ANA_SCARF)
  await phone.openTab("Customers")

  await phone.tapButton("Paid 1")
  await phone.tapButton("Send receipt")

  await expect(phone.getField("Message text")).toHaveValue(
    "Thank you, Ana! I received your payment for:\n\n• Red jacket — $15.00\n\nTotal paid: $15.00",
  )
})

test("a double tap on the send button does not press Done", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET)
  await openMessage(phone)

  await doubleTap(phone.getButton("Pick a chat in WhatsApp"), () =>
    expect(phone.getButton("Done")).toBeVisible(),
  )

  await expect(phone.getHeading("Message to Ana")).toBeVisible()
})
