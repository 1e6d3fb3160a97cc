import type { Locator } from "@playwright/test"

/** `clock.pauseAt` refuses a time that has passed before the call reaches the page. */
const PAUSE_MARGIN_MS = 2_000

/**
 * Taps the same point twice, the second time after `waitForFirstTap`, when something else may be
 * there. The clock is paused, so the app sees a double tap however slow the machine is.
 */
export async function doubleTap(
  target: Locator,
  waitForFirstTap: () => Promise<void>,
): Promise<void> {
  const page = target.page()
  await target.hover()
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS)

  await target.click()
  await waitForFirstTap()
  await page.mouse.down()
  await page.mouse.up()

  await page.clock.resume()
}
