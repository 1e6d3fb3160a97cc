import path from "node:path"

import { OUTPUT_DIRECTORY } from "../support/environment"
import type { Phone } from "../support/phone"

/** Longer than any animation and than the tap guard. */
const SETTLE_DELAY_MS = 1000

export type Capture = (name: string) => Promise<void>

/** Gives `phone` a notch and a home indicator, and returns a function that saves its screen. */
export async function prepareCapture(phone: Phone, directoryName: string): Promise<Capture> {
  const { page } = phone
  const isSmall = (page.viewportSize()?.width ?? 0) < 360
  const session = await page.context().newCDPSession(page)
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: isSmall ? { top: 20 } : { top: 44, bottom: 22 },
  })
  await page.reload()

  return async (name) => {
    await page.waitForTimeout(SETTLE_DELAY_MS)
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, "screenshots", directoryName, `${name}.png`),
      style: "[data-testid=preview-banner] { display: none !important }",
    })
  }
}

/** Imitates a 200% system text size, which a browser does not apply to sizes in pixels. */
export async function doubleTextSize({ page }: Phone): Promise<void> {
  await page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      if (style.fontSize.endsWith("px"))
        style.fontSize = `calc(${style.fontSize} * var(--text-scale))`
      if (style.lineHeight.endsWith("px"))
        style.lineHeight = `calc(${style.lineHeight} * var(--text-scale))`
    }
  })
  // The tab bar does not scale on a phone either.
  await page.addStyleTag({
    content: ":root { --text-scale: 2 } [role=tablist] { --text-scale: 1 }",
  })
}
