import { expect, test } from "./support/fixtures"
import { addPaymentQr, getQrImage, pickImage } from "./support/flows"

test.beforeEach(async ({ phone, startStream }) => {
  await startStream()
  await addPaymentQr(phone)
  await phone.openSetting("Payment QR")
})

test("Replace stores the newly picked image", async ({ phone }) => {
  const buffer = await phone.page.screenshot({ clip: { x: 0, y: 0, width: 200, height: 200 } })

  await pickImage(phone, "Replace", { name: "screenshot.png", mimeType: "image/png", buffer })

  await expect(getQrImage(phone)).toHaveJSProperty("naturalWidth", 200)
})

test("an unreadable image leaves the previous QR in place", async ({ phone }) => {
  const previousSource = await getQrImage(phone).getAttribute("src")

  await pickImage(phone, "Replace", {
    name: "broken.png",
    mimeType: "image/png",
    buffer: Buffer.from("not a PNG"),
  })

  await expect(phone.getText("Couldn’t use that image, so nothing changed.")).toBeVisible()
  await expect(getQrImage(phone)).toHaveJSProperty("src", previousSource)
})

test("a second phone receives the QR, and loses it on Remove", async ({
  account,
  phone,
  secondPhone,
}) => {
  await secondPhone.signIn(account.email)
  await secondPhone.openSetting("Payment QR")
  await expect(getQrImage(secondPhone)).toBeVisible()

  await phone.tapButton("Remove")

  await expect(phone.getButton("Pick from gallery")).toBeVisible()
  await expect(secondPhone.getButton("Pick from gallery")).toBeVisible()
})
