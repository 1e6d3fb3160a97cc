import { expect, type Locator, type Page } from "@playwright/test"

import type { PreviewAlert, PreviewEvent, PreviewSwitches } from "@/dev/preview-api"
import { createI18n, resolveLanguage, type Translate } from "@/locales"

import { receiveCode } from "./mailbox"

export type Claim = Partial<
  Record<"itemCode" | "itemDescription" | "price" | "customerName" | "phone", string>
>

const CLAIM_FIELDS = ["itemCode", "itemDescription", "price", "customerName", "phone"] as const

/** The app on one device. Locators by role skip the screens that are covered. */
export class Phone {
  /** The app's texts in this device's language. */
  readonly translate: Translate

  constructor(
    readonly page: Page,
    locale = "en",
  ) {
    this.translate = createI18n(resolveLanguage([locale])).t
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true })
  }

  /** For a row, card or chip, whose name holds more than `text`. */
  getButtonContaining(text: string): Locator {
    return this.page.getByRole("button", { name: text })
  }

  getField(name: string): Locator {
    return this.page.getByRole("textbox", { name, exact: true })
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole("heading", { name, exact: true })
  }

  getText(text: string | RegExp): Locator {
    return this.page.locator("#root").getByText(text).filter({ visible: true })
  }

  getOrderTile(text?: string): Locator {
    return this.page.getByTestId("order").filter({ hasText: text, visible: true })
  }

  /** Sorted from top to bottom: a list reuses its cells, so the DOM order differs. */
  listOrderTexts(): Promise<string[]> {
    return this.getOrderTile().evaluateAll((tiles: HTMLElement[]) =>
      tiles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((tile) => tile.innerText),
    )
  }

  getCustomerTile(text?: string): Locator {
    return this.page.getByTestId("customer").filter({ hasText: text, visible: true })
  }

  /** For a total or a fact, which a screen reader gets as "label: value". */
  getFact(text: string): Locator {
    return this.page.getByLabel(text, { exact: true }).filter({ visible: true })
  }

  getOption(text: string): Locator {
    return this.page.getByRole("radio", { name: text })
  }

  getCheckbox(text: string): Locator {
    return this.page.getByRole("checkbox", { name: text })
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click()
  }

  async openTab(name: "Orders" | "Customers" | "Sessions" | "Settings"): Promise<void> {
    await this.page.getByRole("tab", { name: this.translate(`common.tabs.${name}`) }).click()
  }

  async openOrder(text: string): Promise<void> {
    await this.getOrderTile(text).getByRole("button").first().click()
  }

  async openCustomer(name: string): Promise<void> {
    await this.openTab("Customers")
    await this.getCustomerTile(name).getByRole("button").first().click()
  }

  async openSetting(label: string): Promise<void> {
    await this.openTab("Settings")
    await this.getButtonContaining(label).click()
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline)
  }

  /** Jumps ahead by `duration`, given as "mm:ss", and fires the timers that became due. */
  async advanceClock(duration: string): Promise<void> {
    await this.page.clock.fastForward(duration)
  }

  async goBack(): Promise<void> {
    await this.tapButton(this.translate("common.back"))
  }

  async closeSheet(): Promise<void> {
    await this.getButton(this.translate("common.close"))
      .last()
      .click({ position: { x: 4, y: 4 } })
  }

  async requestCode(email: string): Promise<string> {
    await this.getField(this.translate("account.emailLabel")).fill(email)
    return receiveCode(email, async () => {
      await this.tapButton(this.translate("account.sendCode"))
      await expect(this.getField(this.translate("account.codeLabel"))).toBeVisible()
    })
  }

  /** Signs in from the Sign-in screen, and waits for the first sync's response. */
  async signIn(email: string): Promise<void> {
    const code = await this.requestCode(email)
    const firstSync = this.page.waitForResponse("**/sync")
    await this.getField(this.translate("account.codeLabel")).fill(code)
    await firstSync
    await expect(this.getButton(this.translate("quickAdd.title"))).toBeVisible()
    await expect(this.getText(this.translate("sync.downloading"))).toBeHidden()
  }

  async fillClaim(claim: Claim): Promise<void> {
    for (const field of CLAIM_FIELDS) {
      const text = claim[field]
      if (text !== undefined)
        await this.getField(this.translate(`quickAdd.fields.${field}`)).fill(text)
    }
  }

  /** Logs `claim` from Orders, and returns there. */
  async addClaim(claim: Claim): Promise<void> {
    await this.tapButton(this.translate("quickAdd.title"))
    await this.fillClaim(claim)
    await this.tapButton(this.translate("quickAdd.saveAndClose"))
    await expect(this.getButton(this.translate("quickAdd.title"))).toBeVisible()
  }

  async setSwitches(changes: Partial<PreviewSwitches>): Promise<void> {
    await this.page.evaluate((switches) => window.preview.setSwitches(switches), changes)
  }

  getScheduledAlerts(): Promise<PreviewAlert[]> {
    return this.page.evaluate(() => window.preview.getScheduledAlerts())
  }

  getEvents(): Promise<PreviewEvent[]> {
    return this.page.evaluate(() => window.preview.getEvents())
  }
}
