import { doubleTextSize, prepareCapture } from "./capture"
import { addSampleStream } from "./sample-stream"
import { test } from "../support/fixtures"

const UNITED_STATES = { phoneRegion: "US", currency: "USD" }

const VARIANTS = [
  { name: "light", options: {}, settings: UNITED_STATES },
  { name: "dark", options: { colorScheme: "dark" }, settings: UNITED_STATES },
  { name: "narrow", options: { viewport: { width: 320, height: 568 } }, settings: UNITED_STATES },
  { name: "large-text", options: {}, settings: UNITED_STATES },
  {
    name: "spanish",
    options: { locale: "es-BO" },
    settings: { phoneRegion: "BO", currency: "BOB" },
  },
  {
    name: "portuguese",
    options: { locale: "pt-BR" },
    settings: { phoneRegion: "BR", currency: "BRL" },
  },
] as const

for (const { name, options, settings } of VARIANTS) {
  test.describe(name, () => {
    test.use(options)

    test("main screens", async ({ phone, scenario, startApp }) => {
      const t = phone.translate
      const capture = await prepareCapture(phone, name)
      if (name === "large-text") await doubleTextSize(phone)
      await capture("01-sign-in")

      scenario.setSettings(settings)
      addSampleStream(scenario)
      await startApp()
      await phone.getButton(t("alerts.turnOn")).press("Enter")
      await capture("02-orders")

      await phone.tapButton(t("quickAdd.title"))
      await capture("03-quick-add")
      await phone.closeSheet()
      await phone.tapButton(t("sessions.end"))
      await capture("04-end-session")
      await phone.closeSheet()

      await phone.getButtonContaining("Ana, A12").click()
      await capture("05-order")
      await phone.tapButton(t("messages.sendWhatsApp"))
      await capture("06-reminder")
      await phone.goBack()
      await phone.goBack()

      await phone.openTab("Customers")
      await capture("07-customers")
      await phone.getButton(t("order.markPaid")).first().click()
      await capture("08-confirm-payment")
      await phone.closeSheet()
      await phone.getButtonContaining("Ana,").click()
      await capture("09-customer")
      await phone.goBack()

      await phone.openTab("Sessions")
      await capture("10-sessions")
      await phone.getButtonContaining("Tuesday live").click()
      await capture("11-past-session")
      await phone.goBack()

      await phone.openTab("Settings")
      await capture("12-settings")
    })
  })
}
