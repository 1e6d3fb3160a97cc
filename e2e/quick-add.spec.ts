import { doubleTap } from "./support/double-tap"
import { expect, test } from "./support/fixtures"
import { ANA_JACKET, BEA_BOOTS, JACKET_CLAIM } from "./support/samples"

test("+ starts a session when none is open", async ({ account, phone }) => {
  await phone.signIn(account.email)

  await phone.tapButton("New reservation")
  await phone.tapButton("Not now")
  await phone.fillClaim(JACKET_CLAIM)
  await phone.tapButton("Save & close")

  await expect(phone.getHeading(/^Live /)).toBeVisible()
  await expect(phone.getOrderTile("Red jacket")).toBeVisible()
})

test("a refused claim names each error and keeps the text", async ({ phone, startStream }) => {
  await startStream()
  await phone.tapButton("New reservation")

  await phone.fillClaim({ itemDescription: "Red jacket", price: "1o", phone: "555" })
  await phone.tapButton("Save")

  await expect(phone.page.getByRole("alert")).toHaveText([
    "That price isn’t clear. Type just the number, like 15.50.",
    "Enter the customer’s name.",
    "That isn’t a full phone number. Check the area code and digits.",
  ])
  await expect(phone.getField("Item")).toHaveValue("Red jacket")
  await expect(phone.getField("Price")).toHaveValue("1o")
  await expect(phone.getField("Phone (optional)")).toHaveValue("555")
})

test("a double tap on Save creates one order and leaves a clean form", async ({
  phone,
  startStream,
}) => {
  await startStream()
  await phone.tapButton("New reservation")
  await phone.fillClaim(JACKET_CLAIM)

  await doubleTap(phone.getButton("Save"), () => expect(phone.getField("Item")).toBeEmpty())

  await expect(phone.page.getByRole("alert")).toHaveCount(0)
  await phone.closeSheet()
  await expect(phone.getButton("All 1")).toBeVisible()
})

test("the draft is kept when the sheet closes and the app is backgrounded", async ({
  phone,
  startStream,
}) => {
  await startStream()
  await phone.tapButton("New reservation")
  await phone.fillClaim({ itemDescription: "Red jac", price: "15" })

  await phone.closeSheet()
  await phone.page.evaluate(() => window.preview.resumeApp())
  await phone.tapButton("New reservation")

  await expect(phone.getField("Item")).toHaveValue("Red jac")
  await expect(phone.getField("Price")).toHaveValue("15")
})

test("plain letters autocomplete a decorated name", async ({ phone, scenario, startStream }) => {
  scenario.addCustomer("@María🌸")
  await startStream(ANA_JACKET)
  await phone.tapButton("New reservation")

  await phone.getField("Customer").pressSequentially("mari")
  await expect(phone.page.getByTestId("customer-suggestions").getByRole("button")).toHaveText([
    "@María🌸",
  ])
  await phone.tapButton("@María🌸")

  await expect(phone.getField("Customer")).toHaveValue("@María🌸")
})

test("a customer who claims their own item again is offered no waitlist", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await phone.tapButton("New reservation")

  await phone.fillClaim({ ...JACKET_CLAIM, customerName: "@ana " })
  await phone.tapButton("Save")

  await expect(
    phone.getText("That’s the same customer: they already have Red jacket."),
  ).toBeVisible()
  await expect(phone.getButton("Add to waitlist")).toBeHidden()
})

test("the sheet counts the orders that turn late behind it", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, BEA_BOOTS)
  await phone.tapButton("New reservation")

  await phone.advanceClock("21:00")

  await expect(phone.getText(/^1 late$/)).toBeVisible()
})

test("a wrong customer chip is corrected with one tap", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, BEA_BOOTS)
  await phone.tapButton("New reservation")
  await phone.tapButton("Bea")

  await phone.tapButton("Ana")

  await expect(phone.getField("Customer")).toHaveValue("Ana")
})

test("a half-typed claim returns after a waitlist entry interrupts it", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET, BEA_BOOTS)
  await phone.tapButton("New reservation")
  await phone.fillClaim({ itemDescription: "Wool coat", price: "33" })

  await phone.tapButton("Also wants it")
  await phone.tapButton("Ana")
  await phone.tapButton("Add to waitlist")

  await expect(phone.getField("Item")).toHaveValue("Wool coat")
  await expect(phone.getField("Price")).toHaveValue("33")
})

test("the focused field and Save stay in view in the height that a keyboard leaves", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await phone.tapButton("New reservation")
  await phone.getField("Customer").click()

  await phone.page.setViewportSize({ width: 360, height: 340 })

  await expect(phone.getField("Customer")).toBeInViewport({ ratio: 1 })
  await expect(phone.getButton("Save")).toBeInViewport({ ratio: 1 })
})
