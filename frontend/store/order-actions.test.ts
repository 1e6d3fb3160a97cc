import { saveOrders } from "@/db/records"
import { deletedOrders, outbox } from "@/db/schema"
import { buildOrder, getIds, getTimestampAt } from "@/test/factories"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

async function extendRepeatedly(orderId: string, extensionCount: number) {
  for (let index = 0; index < extensionCount; index++)
    await seller.actions.extendOrders([orderId], 1)
}

describe("confirmPayment", () => {
  it("marks a pending order as paid at the current time", async () => {
    const { id } = await seller.addOrder()
    await seller.advanceMinutes(4)
    await seller.actions.confirmPayment([id])
    expect(await seller.findOrder(id)).toMatchObject({ status: "paid", paidAt: getTimestampAt(4) })
  })

  it("pays the rest of a batch and reports a waitlisted order", async () => {
    const { holder, first } = await seller.addWaitlist()
    const { skippedOrders } = await seller.actions.confirmPayment([holder.id, first.id])
    expect(skippedOrders).toMatchObject([{ id: first.id, status: "waitlisted" }])
    expect(await seller.findOrder(holder.id)).toMatchObject({ status: "paid" })
  })
})

describe("extendOrders", () => {
  it("extends from deadlineAt while it is in the future", async () => {
    const { id } = await seller.addOrder()
    await seller.advanceMinutes(29)
    await seller.actions.extendOrders([id], 10)
    expect(await seller.findOrder(id)).toMatchObject({
      deadlineAt: getTimestampAt(40),
      extensionsCount: 1,
    })
  })

  it("extends from now when deadlineAt has passed", async () => {
    const { id } = await seller.addOrder()
    await seller.advanceMinutes(33)
    await seller.actions.extendOrders([id], 10)
    expect(await seller.findOrder(id)).toMatchObject({ deadlineAt: getTimestampAt(43) })
  })

  it.each([1, 1440])("accepts %d minutes", async (minutes) => {
    const { id } = await seller.addOrder()
    await seller.actions.extendOrders([id], minutes)
    expect(await seller.findOrder(id)).toMatchObject({ deadlineAt: getTimestampAt(30 + minutes) })
  })

  it.each([0, 1441, 1.5])("rejects %d minutes", async (minutes) => {
    const { id } = await seller.addOrder()
    await expect(seller.actions.extendOrders([id], minutes)).rejects.toThrow("between 1 and 1440")
  })

  it("allows the tenth extension", async () => {
    const { id } = await seller.addOrder()
    await extendRepeatedly(id, 10)
    expect(await seller.findOrder(id)).toMatchObject({ extensionsCount: 10 })
  })

  it("extends the rest of a batch and reports an order with ten extensions", async () => {
    const exhausted = await seller.addOrder()
    const other = await seller.addOrder()
    await extendRepeatedly(exhausted.id, 10)
    const { skippedOrders } = await seller.actions.extendOrders([exhausted.id, other.id], 60)
    expect(getIds(skippedOrders)).toEqual([exhausted.id])
    expect(await seller.findOrder(exhausted.id)).toMatchObject({ deadlineAt: getTimestampAt(40) })
    expect(await seller.findOrder(other.id)).toMatchObject({ deadlineAt: getTimestampAt(90) })
  })
})

describe("cancelOrders", () => {
  it("stores the time and the reason", async () => {
    const { id } = await seller.addOrder()
    await seller.actions.cancelOrders([id], "No reply")
    expect(await seller.findOrder(id)).toMatchObject({
      status: "cancelled",
      cancelledAt: getTimestampAt(0),
      cancelReason: "No reply",
    })
  })

  it("offers the first waitlisted order when the holder is cancelled", async () => {
    const { holder, first } = await seller.addWaitlist()
    expect(await seller.actions.cancelOrders([holder.id], null)).toMatchObject({
      promotableOrderIds: [first.id],
    })
  })

  it("cancels a waitlisted order without offering a promotion", async () => {
    const { first } = await seller.addWaitlist()
    expect(await seller.actions.cancelOrders([first.id], null)).toEqual({
      skippedOrders: [],
      promotableOrderIds: [],
    })
  })

  it("offers no promotion while the item has a second holder", async () => {
    const { holder } = await seller.addWaitlist()
    await seller.addOrder({ itemCode: "A12", customerName: "Dora" }, "allow")
    expect(await seller.actions.cancelOrders([holder.id], null)).toMatchObject({
      promotableOrderIds: [],
    })
  })
})

describe("deleteOrder", () => {
  it("replaces the order with a queued tombstone", async () => {
    const { id } = await seller.addOrder()
    await seller.actions.deleteOrder(id)
    expect(await seller.findOrder(id)).toBeNull()
    expect(await seller.listRows(deletedOrders)).toEqual([{ id }])
    expect(await seller.listRows(outbox)).toContainEqual(
      expect.objectContaining({ recordId: id, revision: 2 }),
    )
  })

  it("offers the first waitlisted order when the holder is deleted", async () => {
    const { holder, first } = await seller.addWaitlist()
    expect(await seller.actions.deleteOrder(holder.id)).toEqual({ promotableOrderIds: [first.id] })
  })
})

describe("an order's status", () => {
  it.each([
    ["paid", (id: string) => seller.actions.confirmPayment([id])],
    ["cancelled", (id: string) => seller.actions.cancelOrders([id], null)],
  ])("is final once %s", async (_status, closeOrder) => {
    const { id } = await seller.addOrder()
    await closeOrder(id)
    const expected = await seller.findOrder(id)
    await seller.advanceMinutes(1)
    await seller.actions.confirmPayment([id])
    await seller.actions.cancelOrders([id], "Too late")
    await seller.actions.extendOrders([id], 10)
    await seller.actions.promoteOrder(id)
    expect(await seller.findOrder(id)).toEqual(expected)
  })

  it("stays pending however late the order is", async () => {
    const { id } = await seller.addOrder()
    await seller.advanceMinutes(7 * 24 * 60)
    expect(await seller.findOrder(id)).toMatchObject({ status: "pending" })
  })
})

it("lists an order's history newest first", async () => {
  const { id } = await seller.addOrder()
  await seller.actions.editOrder(id, { priceMinor: 900 })
  await seller.actions.markMessageSent([id])
  await seller.actions.extendOrders([id], 10)
  await seller.actions.confirmPayment([id])
  expect((await seller.getOverview(id)).events).toMatchObject([
    { type: "paid" },
    { type: "extended", minutes: 10 },
    { type: "messaged" },
    { type: "edited" },
    { type: "created" },
  ])
})

// One statement for 2,000 orders would exceed SQLite's 32,766 parameters.
it.each([1500, 2000])("pays and undoes a batch of %d orders", async (orderCount) => {
  const { sessionId, customerId } = await seller.addOrder()
  const batch = Array.from({ length: orderCount }, (_, index) =>
    buildOrder({
      id: `order-${index}`,
      itemCode: `B${index}`,
      sessionId,
      customerId,
      priceMinor: 100,
    }),
  )
  await seller.database.write((tx) => saveOrders(tx, batch))

  await seller.actions.confirmPayment(getIds(batch))
  expect(await seller.queries.getSessionSummary(sessionId).queryFn()).toMatchObject({
    paidMinor: orderCount * 100,
  })
  await seller.undoAction()
  expect(await seller.queries.getSessionSummary(sessionId).queryFn()).toMatchObject({
    paidMinor: 0,
  })
})
