import { expect, type Locator } from "@playwright/test"

import type { StatusColor } from "@/lib/order-rules"
import { COLORS } from "@/theme/colors"

/** The clock keeps running between a test's steps, so a new timer has lost some seconds. */
export const ABOUT_30_MINUTES_LEFT = /(30:00|29:\d\d) left/
export const ABOUT_10_MINUTES_LEFT = /(10:00|\b9:\d\d) left/

/** Asserts that the status pill of `tile` shows `text` in `color`. */
export async function expectStatus(
  tile: Locator,
  color: StatusColor,
  text: string | RegExp,
): Promise<void> {
  const channels = Buffer.from(COLORS.light[`${color}Text`].slice(1), "hex")
  await expect(tile.getByText(text, { exact: true })).toHaveCSS(
    "color",
    `rgb(${channels.join(", ")})`,
  )
}
