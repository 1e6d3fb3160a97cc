import { test as baseTest, expect, type BrowserContext } from "@playwright/test"

import { Phone } from "./phone"
import { Scenario, type OrderFields } from "./scenario"
import { ServerAccount } from "./server-account"

type Fixtures = {
  account: ServerAccount
  scenario: Scenario
  /** A fresh install on the Sign-in screen, with a clock that `page.clock` can advance. */
  phone: Phone
  secondPhone: Phone
  /** Pushes `scenario` to the server and signs `phone` in. */
  startApp: () => Promise<void>
  /** Like `startApp`, for a seller in the United States whose open session holds `orders`. */
  startStream: (...orders: OrderFields[]) => Promise<void>
}

async function providePhone(
  context: BrowserContext,
  locale: string | undefined,
  provide: (phone: Phone) => Promise<void>,
): Promise<void> {
  const page = await context.newPage()
  const uncaughtErrors: Error[] = []
  page.on("pageerror", (error) => uncaughtErrors.push(error))
  await page.clock.install()
  await page.goto("/")
  await provide(new Phone(page, locale))
  expect(uncaughtErrors).toEqual([])
}

export const test = baseTest.extend<Fixtures>({
  account: ({}, provide) => provide(new ServerAccount()),
  scenario: ({}, provide) => provide(new Scenario()),
  phone: ({ context, locale }, provide) => providePhone(context, locale, provide),

  async secondPhone({ browser, locale }, provide) {
    const context = await browser.newContext()
    await providePhone(context, locale, provide)
    await context.close()
  },

  startApp: ({ account, scenario, phone }, provide) =>
    provide(async () => {
      await account.syncRecords(scenario.changes)
      await phone.signIn(account.email)
    }),

  startStream: ({ scenario, phone, startApp }, provide) =>
    provide(async (...orders) => {
      scenario.setSettings({ phoneRegion: "US", currency: "USD" })
      const session = scenario.addSession()
      for (const order of orders) scenario.addOrder(session, order)
      await startApp()
      await expect(phone.getHeading(session.title)).toBeVisible()
    }),
})

export { expect }
