import { prepareCapture } from "./capture"
import { expect, test } from "../support/fixtures"

test("sign-in states", async ({ account, context, phone }) => {
  const capture = await prepareCapture(phone, "sign-in")
  await phone.getField("E-mail").fill("seller@example")
  await phone.tapButton("Send me a code")
  await capture("1-invalid-address")

  await phone.getField("E-mail").fill(account.email)
  await phone.tapButton("Use a password instead")
  await phone.getField("Password").fill("not the password")
  await phone.tapButton("Sign in")
  await expect(phone.page.getByRole("alert")).toBeVisible()
  await capture("2-wrong-password")

  await phone.tapButton("Forgot it? Use a code instead")
  await context.setOffline(true)
  await capture("3-offline")

  await context.setOffline(false)
  const code = await phone.requestCode(account.email)
  await phone.getField("6-digit code").fill(code === "481920" ? "481921" : "481920")
  await expect(phone.page.getByRole("alert")).toBeVisible()
  await capture("4-wrong-code")
})

test.describe("on a phone set to Canada", () => {
  test.use({ locale: "en-CA" })

  test("empty account", async ({ phone, startApp }) => {
    const capture = await prepareCapture(phone, "first-run")
    await startApp()
    await capture("01-no-session")
    await phone.getButtonContaining("Where do you sell?").click()
    await capture("02-setup")
    await phone.getButtonContaining("Country").click()
    await capture("03-countries")
    await phone.getField("Search").fill("zzz")
    await capture("04-no-country-found")
    await phone.goBack()
    await phone.goBack()

    await phone.openTab("Customers")
    await capture("05-nothing-to-collect")
    await phone.tapButton(/^Paid ?0$/)
    await capture("05-nothing-to-pack")
    await phone.getButtonContaining("Everyone").click()
    await capture("06-no-customers")
    await phone.openTab("Sessions")
    await capture("07-no-sessions")

    await phone.openTab("Orders")
    await phone.page.evaluate(() => window.preview.setSwitches({ allowsNotifications: false }))
    await phone.tapButton("Start live session")
    await capture("08-session-currency")
    await phone.getButtonContaining("CAD").click()
    await capture("09-alert-permission")
    await phone.tapButton("Turn on alerts")
    await phone.tapButton("Dismiss")
    await capture("10-alerts-denied")
    await phone.tapButton("New reservation")
    await capture("11-first-claim")
    await phone.fillClaim({ price: "0", phone: "555 01" })
    await phone.tapButton("Save")
    await capture("12-claim-errors")
  })
})
