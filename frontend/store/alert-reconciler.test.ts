import fc from "fast-check"

import { listPendingOrders } from "@/db/queries/orders"
import { saveOrders } from "@/db/records"
import { buildOrder, getIds } from "@/test/factories"
import { actionSequences, applyRandomAction } from "@/test/random-actions"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()

async function openSellerWithOrders(orderCount: number) {
  const seller = await openTestSeller()
  const { sessionId, customerId, deadlineAt } = await seller.addOrder()
  const otherOrders = Array.from({ length: orderCount - 1 }, (_, index) =>
    buildOrder({
      id: `order-${index}`,
      itemCode: `B${index}`,
      sessionId,
      customerId,
      deadlineAt: new Date(Date.parse(deadlineAt) - (index + 1) * 2_000).toISOString(),
    }),
  )
  await seller.database.write((tx) => saveOrders(tx, otherOrders))
  await seller.alerts.getState().updateAlerts()
  return seller
}

async function countCallsOfOneSave(seller: TestSeller) {
  seller.services.notifier.calls = []
  await seller.addOrder()
  await seller.listAlerts()
  return seller.services.notifier.calls.length
}

async function expectAlertsToCoverDeadlines(seller: TestSeller) {
  const alerts = (await seller.listAlerts()).filter(({ at }) => at > Date.now())
  const summaries = alerts.filter(({ orderId }) => orderId.startsWith("summary-"))
  const orderAlerts = alerts.filter((alert) => !summaries.includes(alert))
  const pendingOrders = await seller.database.read(listPendingOrders)
  const pendingIds = getIds(pendingOrders)

  const deadlinesWithoutAlert = pendingOrders
    .map(({ id, deadlineAt }) => ({ id, at: Date.parse(deadlineAt) }))
    .filter(
      ({ id, at }) =>
        at > Date.now() && !orderAlerts.some((alert) => alert.orderId === id && alert.at === at),
    )
    .map(({ at }) => at)
    .sort((a, b) => a - b)
  for (const summary of summaries.sort((a, b) => a.at - b.at)) {
    const coveredDeadlines = deadlinesWithoutAlert.splice(0, parseInt(summary.title))
    expect(coveredDeadlines.at(-1)).toBeLessThanOrEqual(summary.at)
  }

  expect(deadlinesWithoutAlert).toEqual([])
  expect(alerts.length).toBeLessThanOrEqual(60)
  expect(orderAlerts.filter(({ orderId }) => !pendingIds.includes(orderId))).toEqual([])
}

it("makes two notifier calls for a Save while every alert fits", async () => {
  expect(await countCallsOfOneSave(await openSellerWithOrders(29))).toBe(2)
})

it.each([30, 45, 60, 80, 150, 500])(
  "makes at most 60 notifier calls for a Save after %d orders",
  async (orderCount) => {
    expect(await countCallsOfOneSave(await openSellerWithOrders(orderCount))).toBeLessThanOrEqual(
      60,
    )
  },
)

it("covers exactly the pending orders with at most 60 alerts after any actions", async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(1, 29, 70, 150),
    actionSequences,
    async (orderCount, actions) => {
      const seller = await openSellerWithOrders(orderCount)
      for (const action of actions) {
        await applyRandomAction(seller, action)
        await expectAlertsToCoverDeadlines(seller)
      }
      await seller.close()
    },
  )
  await fc.assert(property, { seed: 1, numRuns: 12 })
})
