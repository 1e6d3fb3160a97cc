import { expect, test } from "./support/fixtures"
import { startFirstSession } from "./support/flows"
import { ANA_JACKET, JACKET_CLAIM } from "./support/samples"

test("a payment window outside the range cannot be saved", async ({ phone, startStream }) => {
  await startStream()
  await phone.openSetting("Payment window")

  await phone.getField("Or a number of minutes").fill("4")

  await expect(phone.getText("Enter a whole number from 5 to 1440.")).toBeVisible()
  await expect(phone.getButton("Save")).toBeDisabled()
})

test("a currency change offers a new session and re-prices nothing", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await phone.openSetting("Currency")

  await phone.getField("Search").fill("euro")
  await phone.getOption("EUR").click()
  await phone.tapButton("End it and start a new one")

  await expect(phone.getFact("Pending: €0.00")).toBeVisible()
  await phone.openTab("Sessions")
  await expect(phone.getButtonContaining("Friday live")).toContainText("$15.00 unpaid")
})

test("the phone country decides how a local number is read", async ({ phone, startStream }) => {
  await startStream()
  await phone.openSetting("Phone country")

  await phone.getField("Search").fill("boliv")
  await phone.getOption("Bolivia").click()
  await phone.openTab("Orders")
  await phone.addClaim({ ...JACKET_CLAIM, phone: "7123 4567" })
  await phone.openOrder("Ana")

  await expect(phone.getText("+591 71234567")).toBeVisible()
})

test("a saved template words the next message", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET)
  await phone.openSetting("Message template")

  await phone.getField("Message template").fill("{customer}, you owe {total}")
  await expect(phone.page.getByTestId("template-preview")).toHaveText(/^\w+, you owe \$\d/)
  await phone.tapButton("Save")
  await phone.openTab("Customers")
  await phone.tapButton("Send")

  await expect(phone.getField("Message text")).toHaveValue("Ana, you owe $15.00")
})

test("the template editor names an unknown placeholder", async ({ phone, startStream }) => {
  await startStream()
  await phone.openSetting("Message template")

  await phone.getField("Message template").fill("Hi {name}")

  await expect(phone.getText("Dibsbook can’t fill in {name}.")).toBeVisible()
  await expect(phone.getButton("Save")).toBeDisabled()
})

test("a chosen language applies at once and survives a restart", async ({ phone, startStream }) => {
  await startStream()
  await phone.openSetting("Language")

  await phone.getOption("Español").click()
  await expect(phone.getHeading("Idioma")).toBeVisible()
  await phone.page.reload()

  await expect(phone.page.getByRole("tab", { name: "Clientes" })).toBeVisible()
})

test("the setup prompt stays dismissed after a restart", async ({ account, phone }) => {
  await phone.signIn(account.email)

  await phone.tapButton("Dismiss")
  await expect(phone.getText("Where do you sell?")).toBeHidden()
  await phone.page.reload()
  await startFirstSession(phone)

  await expect(phone.getHeading(/^Live /)).toBeVisible()
  await expect(phone.getText("Where do you sell?")).toBeHidden()
})

test.describe("on a phone set to Spanish in Bolivia", () => {
  test.use({ locale: "es-BO" })

  test("the setup prompt's suggestions format money the Bolivian way", async ({
    account,
    phone,
  }) => {
    const t = phone.translate
    await phone.signIn(account.email)

    await phone.getButtonContaining("¿Dónde vendes?").click()
    await expect(phone.getButton("País Bolivia")).toBeVisible()
    await phone.tapButton("Continuar")
    await phone.tapButton(t("sessions.start"))
    await phone.tapButton("Ahora no")
    await phone.addClaim({ ...JACKET_CLAIM, price: "15,50" })

    await expect(phone.getOrderTile("Ana")).toContainText("Bs 15,50")
  })

  test("a first session without setup asks for its currency", async ({ account, phone }) => {
    await phone.signIn(account.email)

    await phone.tapButton(phone.translate("sessions.start"))
    await phone.tapButton(/^BOB/)
    await phone.tapButton("Ahora no")

    await expect(phone.getText("Bs 0,00")).toHaveCount(2)
  })
})
