import { expect, test } from "./support/fixtures"
import { ANA_JACKET, BEA_BOOTS } from "./support/samples"
import { ABOUT_30_MINUTES_LEFT, expectStatus } from "./support/status"

const DAY_MINUTES = 24 * 60

test("ending a session with an unpaid order asks first, and keeps its totals", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET, { ...BEA_BOOTS, status: "paid" })

  await phone.tapButton("End")
  await expect(phone.getHeading("End with 1 unpaid order?")).toBeVisible()
  await phone.tapButton("End session")

  await expect(phone.getButton("Start live session")).toBeVisible()
  await phone.openTab("Sessions")
  await expect(
    phone.getButton(/^Friday live .* 2 orders \$40\.00 paid \$15\.00 unpaid$/),
  ).toBeVisible()
})

test("End session can give everyone more time", async ({ phone, startStream }) => {
  await startStream({ ...ANA_JACKET, minutesLeft: -3 }, { ...BEA_BOOTS, minutesLeft: -1 })
  await phone.tapButton("End")

  await phone.tapButton("Give everyone more time")
  await phone.tapButton("Extend by 30 min")
  await phone.tapButton("Keep selling")

  await expectStatus(phone.getOrderTile("Ana"), "yellow", ABOUT_30_MINUTES_LEFT)
  await expectStatus(phone.getOrderTile("Bea"), "yellow", ABOUT_30_MINUTES_LEFT)
})

test("a renamed session shows its new title on Orders", async ({ phone, startStream }) => {
  await startStream()
  await phone.openTab("Sessions")
  await phone.getButtonContaining("Friday live").click()

  await phone.tapButton("Rename session")
  await phone.getField("Name").fill("Winter coats")
  await phone.tapButton("Save")
  await phone.goBack()
  await phone.openTab("Orders")

  await expect(phone.getHeading("Winter coats")).toBeVisible()
})

test.describe("with an unpaid order in a past session", () => {
  test.beforeEach(async ({ scenario, startStream }) => {
    const pastSession = scenario.addSession({
      title: "Tuesday live",
      startedAt: scenario.getTimestamp(-3 * DAY_MINUTES - 60),
      endedAt: scenario.getTimestamp(-3 * DAY_MINUTES),
    })
    scenario.addOrder(pastSession, { ...BEA_BOOTS, itemCode: "B7", minutesLeft: -3 * DAY_MINUTES })
    await startStream(ANA_JACKET)
  })

  test("the order can be paid but not edited", async ({ phone }) => {
    await phone.openTab("Sessions")
    await phone.getButtonContaining("Tuesday live").click()
    await phone.openOrder("Bea")
    await expect(phone.getButton("Extend")).toBeVisible()
    await expect(phone.getButton("Edit")).toBeHidden()

    await phone.tapButton("Confirm payment")
    await phone.tapButton("Confirm $40.00")
    await phone.goBack()

    await expect(phone.getFact("Paid: $40.00")).toBeVisible()
  })

  test("Orders points to the order", async ({ phone }) => {
    await expect(phone.getText("1 unpaid order from Tuesday live")).toBeVisible()

    await phone.tapButton("Review")

    await expectStatus(phone.getOrderTile("Bea"), "red", "Late 3 days")
  })

  test("search finds the order by customer, item and code", async ({ phone }) => {
    await phone.tapButton("Search")

    for (const query of ["@BEA", "boots", "b7"]) {
      await phone.getField("Customer, item or code").fill(query)
      await expect(phone.getOrderTile()).toHaveText([/Leather boots/])
      await phone.tapButton("Clear")
    }
  })
})
