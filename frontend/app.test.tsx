import { render, screen, userEvent, waitFor } from "@testing-library/react-native"

import { clearSignInOnFreshInstall, saveSignIn } from "@/services/api/stored-sign-in"
import { createFakeServices, type FakeServices } from "@/test/fake-services"
import { openTestSeller, SELLER_ID, setUpSellerTests } from "@/test/test-seller"

import { App } from "./app"

const QR_PNG_BASE64 = "cXI="
const ORDER_LABEL = /Ana.*Red jacket/

setUpSellerTests()
let services: FakeServices

beforeEach(async () => {
  services = createFakeServices()
  const claims = Buffer.from(JSON.stringify({ sub: SELLER_ID, exp: Date.now() / 1000 + 900 }))
  const tokens = {
    accessToken: `header.${claims.toString("base64url")}.signature`,
    refreshToken: "refresh",
  }
  await clearSignInOnFreshInstall(services)
  await saveSignIn(services, { email: "seller@example.com", tokens, isDeletionQueued: false })
})

async function seedOrderAndQrImage() {
  const seller = await openTestSeller(services)
  await seller.addOrder({ itemDescription: "Red jacket" })
  await seller.actions.setQrImage(QR_PNG_BASE64)
  await seller.close()
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }))
}

it("logs a claim offline", async () => {
  await (await openTestSeller(services)).close()
  render(<App services={services} />)
  await userEvent.press(await screen.findByLabelText("New reservation"))
  await userEvent.paste(await screen.findByLabelText("Item"), "Red jacket")
  await userEvent.paste(screen.getByLabelText("Price"), "15")
  await userEvent.paste(screen.getByLabelText("Customer"), "Ana")
  await pressButton("Save & close")
  expect(await screen.findByLabelText(ORDER_LABEL)).toBeOnTheScreen()
})

describe("the On-time alerts step", () => {
  async function acceptAlerts() {
    render(<App services={services} />)
    await pressButton("Start live session")
    await pressButton("Turn on alerts")
    await waitFor(() => expect(screen.queryByText("Turn on alerts")).not.toBeOnTheScreen())
  }

  it("opens Android's setting after the permission is granted", async () => {
    services.alertAccess.hasExactAlarmSetting = true
    const openSettings = jest.spyOn(services.alertAccess, "openExactAlarmSettings")
    await acceptAlerts()
    await pressButton("Open phone settings")
    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  it("is skipped on a phone without that setting", async () => {
    await acceptAlerts()
    expect(screen.queryByText("On-time alerts")).not.toBeOnTheScreen()
  })
})

describe("a failing adapter", () => {
  beforeEach(async () => {
    jest.spyOn(console, "warn").mockImplementation()
    await seedOrderAndQrImage()
  })

  it("reports a failed share and leaves the message ready to send", async () => {
    jest.spyOn(services.sharing, "shareImage").mockRejectedValue(new Error("No activity"))
    render(<App services={services} />)
    await pressButton(ORDER_LABEL)
    await pressButton("Send WhatsApp")
    await pressButton("Share QR and text")
    expect(await screen.findByText(/Couldn’t share the message/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue(/Red jacket/)).toBeOnTheScreen()
    expect(screen.queryByText("Marked as sent")).not.toBeOnTheScreen()
  })

  it("reports a failed pick and keeps the previous QR image", async () => {
    jest.spyOn(services.qrImagePicker, "pickQrImage").mockRejectedValue(new Error("Unreadable"))
    render(<App services={services} />)
    await userEvent.press(await screen.findByText("Settings"))
    await pressButton(/Payment QR/)
    await pressButton("Replace")
    expect(await screen.findByText(/Couldn’t use that image/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Your payment QR")).toHaveProp("source", {
      uri: `data:image/png;base64,${QR_PNG_BASE64}`,
    })
  })
})

describe("the recovery screen", () => {
  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation()
    await seedOrderAndQrImage()
  })

  it("follows a database that fails to open, and a retry finds the orders", async () => {
    jest.spyOn(services.databaseFiles, "openDatabase").mockRejectedValueOnce(new Error("I/O error"))
    render(<App services={services} />)
    expect(await screen.findByText("Couldn’t open your notebook")).toBeOnTheScreen()
    await pressButton("Try again")
    expect(await screen.findByLabelText(ORDER_LABEL)).toBeOnTheScreen()
  })

  it("follows a render error, and a retry finds the orders", async () => {
    jest.spyOn(console, "warn").mockImplementation()
    render(<App services={services} />)
    const getLocale = jest.spyOn(services.device, "getLocale").mockImplementation(() => {
      throw new Error("Locale unavailable")
    })
    expect(await screen.findByText("Something went wrong")).toBeOnTheScreen()
    getLocale.mockRestore()
    await pressButton("Try again")
    expect(await screen.findByLabelText(ORDER_LABEL)).toBeOnTheScreen()
  })
})
