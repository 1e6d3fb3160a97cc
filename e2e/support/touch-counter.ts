import { test, type JSHandle, type Locator, type Page } from "@playwright/test"

type TouchCounts = { tapCount: number; keyCount: number }

/** Counts the taps and keys that reach the page from now on. */
export class TouchCounter {
  private constructor(private readonly counts: JSHandle<TouchCounts>) {}

  static async startCounting(page: Page): Promise<TouchCounter> {
    const handle = await page.evaluateHandle(() => {
      const counts = { tapCount: 0, keyCount: 0 }
      window.addEventListener("pointerdown", () => counts.tapCount++, { capture: true })
      window.addEventListener("keydown", () => counts.keyCount++, { capture: true })
      return counts
    })
    return new TouchCounter(handle)
  }

  /** Returns taps plus keys, and prints both. */
  async reportTotal(): Promise<number> {
    const { tapCount, keyCount } = await this.counts.jsonValue()
    console.log(`${test.info().title}: ${tapCount} taps, ${keyCount} keys`)
    return tapCount + keyCount
  }
}

/** Fails for a target that is off screen, because scrolling to it would be an uncounted touch. */
export async function tapOnScreen(target: Locator): Promise<void> {
  await target.click({ scroll: "none" })
}
