import { expect, test } from "./support/fixtures"
import type { Phone } from "./support/phone"
import { ANA_JACKET, BEA_BOOTS } from "./support/samples"

/** Extends the late order past the other one, and returns how many rows slid to a new position. */
async function countMovedRows(phone: Phone): Promise<number> {
  // A list that is still loading does not animate.
  await phone.getButton("+10 min").waitFor()
  await phone.page.clock.runFor(1000)
  const properties = await phone.page.evaluateHandle(() => {
    const names: string[] = []
    document.addEventListener("transitionrun", (event) => names.push(event.propertyName))
    return names
  })
  await phone.tapButton("+10 min")
  await expect(phone.getOrderTile("Red jacket")).toContainText("left")
  await phone.getOrderTile("Red jacket").click({ trial: true })
  return (await properties.jsonValue()).filter((name) => name === "top").length
}

const ORDERS = [
  { ...ANA_JACKET, minutesLeft: -3 },
  { ...BEA_BOOTS, minutesLeft: 8 },
]

test("cards slide when the list re-sorts", async ({ phone, startStream }) => {
  await startStream(...ORDERS)

  expect(await countMovedRows(phone)).toBeGreaterThanOrEqual(2)
})

test.describe("with reduced motion", () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } })

  test("cards do not slide", async ({ phone, startStream }) => {
    await startStream(...ORDERS)

    expect(await countMovedRows(phone)).toBe(0)
  })
})
