import { expect, type FileChooser, type Locator } from "@playwright/test"
import path from "node:path"

import type { Phone } from "./phone"

const QR_IMAGE_PATH = path.join(__dirname, "payment-qr.png")

export async function startFirstSession(phone: Phone): Promise<void> {
  await phone.tapButton("Start live session")
  await phone.tapButton("Turn on alerts")
}

/** Starts on a list of orders, and ends on the order's screen. */
export async function confirmPayment(phone: Phone, orderText: string): Promise<void> {
  await phone.openOrder(orderText)
  await phone.tapButton("Confirm payment")
  await phone.tapButton(/^Confirm \$/)
  await expect(phone.getButton("Send receipt")).toBeVisible()
}

/** Starts on a list of orders, and ends on the order's screen or the promotion prompt. */
export async function cancelOrder(phone: Phone, orderText: string): Promise<void> {
  await phone.openOrder(orderText)
  await phone.tapButton("Cancel")
  await phone.tapButton("Cancel order")
  await expect(phone.getButton("Cancel order")).toBeHidden()
}

/** An action is not synced until its Undo has expired. */
export async function expireUndo(phone: Phone): Promise<void> {
  await phone.advanceClock("00:10")
  await expect(phone.getButton("Undo")).toBeHidden()
}

export async function deleteAccount(phone: Phone): Promise<void> {
  await phone.openSetting("Delete my account and data")
  await expect(phone.getButton("Delete everything")).toBeDisabled()
  await phone.getField("Type DELETE to confirm").fill("DELETE")
  await phone.tapButton("Delete everything")
}

export function getQrImage(phone: Phone): Locator {
  return phone.page.getByRole("img", { name: "Your payment QR" })
}

export async function pickImage(
  phone: Phone,
  buttonName: string,
  file: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.tapButton(buttonName),
  ])
  await fileChooser.setFiles(file)
}

/** Picks a QR in Settings, returns to Orders, and returns the saved PNG in base64. */
export async function addPaymentQr(phone: Phone): Promise<string> {
  await phone.openSetting("Payment QR")
  await pickImage(phone, "Pick from gallery", QR_IMAGE_PATH)
  const dataUrl = await getQrImage(phone).evaluate((image: HTMLImageElement) => image.src)
  await phone.goBack()
  await phone.openTab("Orders")
  return dataUrl.replace("data:image/png;base64,", "")
}
