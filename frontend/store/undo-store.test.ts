import fc from "fast-check"

import { deletedOrders, outbox, syncDeferrals } from "@/db/schema"
import { getTimestampAt } from "@/test/factories"
import { actionSequences, applyRandomAction } from "@/test/random-actions"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

async function addPaidOrder() {
  const { id } = await seller.addOrder()
  await seller.actions.confirmPayment([id])
  return { id, undoId: seller.getLatestUndoId() }
}

async function listStatuses(...orders: { id: string }[]) {
  return Promise.all(orders.map(async ({ id }) => (await seller.findOrder(id))?.status))
}

describe("Undo", () => {
  it.each([
    ["a payment", (id: string) => seller.actions.confirmPayment([id])],
    ["a cancellation", (id: string) => seller.actions.cancelOrders([id], "No reply")],
    ["an extension", (id: string) => seller.actions.extendOrders([id], 10)],
    ["a deletion", (id: string) => seller.actions.deleteOrder(id)],
  ])("restores values, timestamps and history 9.999 s after %s", async (_title, runAction) => {
    const { id } = await seller.addOrder()
    const expected = await seller.getOverview(id)
    await runAction(id)
    await seller.advanceTime(9_999)
    await seller.undoAction()
    expect(await seller.getOverview(id)).toEqual(expected)
    expect(await seller.listRows(deletedOrders)).toEqual([])
  })

  it("is refused at 10 s, even before its timer fires", async () => {
    const order = await addPaidOrder()
    jest.setSystemTime(Date.now() + 10_000)
    expect(await seller.undoAction()).toEqual({ outcome: "expired" })
    expect(await listStatuses(order)).toEqual(["paid"])
  })

  it("defers the sync of the order for exactly 10 s", async () => {
    const { id } = await addPaidOrder()
    await seller.advanceTime(9_999)
    expect(await seller.listRows(syncDeferrals)).toMatchObject([{ orderId: id }])
    await seller.advanceTime(1)
    expect(await seller.listRows(syncDeferrals)).toEqual([])
  })

  it("ends and requests a sync when the app is backgrounded", async () => {
    await addPaidOrder()
    const requestSync = jest.spyOn(seller.sync, "requestSync")
    await seller.setForeground(false)
    expect(seller.undo.getState().entries).toEqual([])
    expect(await seller.listRows(syncDeferrals)).toEqual([])
    expect(requestSync).toHaveBeenCalled()
  })

  it("keeps the order's outbox row and removes its event's", async () => {
    const { id } = await seller.addOrder()
    await seller.database.write((tx) => tx.delete(outbox))
    await seller.actions.confirmPayment([id])
    await seller.undoAction()
    expect(await seller.listRows(outbox)).toMatchObject([{ recordType: "order", recordId: id }])
  })

  it("reverses a whole batch", async () => {
    const { holder, first } = await seller.addWaitlist()
    await seller.actions.cancelOrders([holder.id, first.id], null)
    await seller.undoAction()
    expect(await listStatuses(holder, first)).toEqual(["pending", "waitlisted"])
  })

  it("keeps an edit that was made after the action", async () => {
    const { id } = await addPaidOrder()
    await seller.actions.editOrder(id, { priceMinor: 900 })
    await seller.undoAction()
    expect(await seller.findOrder(id)).toMatchObject({ status: "pending", priceMinor: 900 })
  })
})

describe("overlapping Undos", () => {
  it("each keep their own 10 s", async () => {
    const earlier = await addPaidOrder()
    await seller.advanceTime(6_000)
    const later = await addPaidOrder()
    await seller.advanceTime(9_999)
    await seller.undoAction(earlier.undoId)
    await seller.undoAction(later.undoId)
    expect(await listStatuses(earlier, later)).toEqual(["paid", "pending"])
  })

  it("reverse the earlier action alone", async () => {
    const earlier = await addPaidOrder()
    const later = await addPaidOrder()
    await seller.undoAction(earlier.undoId)
    expect(await listStatuses(earlier, later)).toEqual(["pending", "paid"])
  })

  it("never overwrite a later change of the same field", async () => {
    const { id } = await seller.addOrder()
    await seller.actions.extendOrders([id], 10)
    const undoId = seller.getLatestUndoId()
    await seller.actions.extendOrders([id], 60)
    await seller.undoAction(undoId)
    expect(await seller.findOrder(id)).toMatchObject({ deadlineAt: getTimestampAt(100) })
  })
})

describe("Undo of an action that released an item", () => {
  it("includes a promotion within 10 s, which restarts them", async () => {
    const { holder, first } = await seller.addWaitlist()
    await seller.actions.cancelOrders([holder.id], null)
    await seller.advanceTime(9_999)
    await seller.actions.promoteOrder(first.id)
    await seller.advanceTime(9_999)
    await seller.undoAction()
    expect(await listStatuses(holder, first)).toEqual(["pending", "waitlisted"])
  })

  it("returns an order promoted after a deletion to its waitlist position", async () => {
    const { holder, first } = await seller.addWaitlist()
    await seller.actions.deleteOrder(holder.id)
    await seller.advanceTime(1_000)
    await seller.actions.promoteOrder(first.id)
    await seller.undoAction()
    expect((await seller.getOverview(first.id)).order).toMatchObject({
      waitlistPosition: 1,
      otherHolder: { id: holder.id },
    })
  })

  it("is not offered for a promotion at 10 s", async () => {
    const { holder, first } = await seller.addWaitlist()
    await seller.actions.cancelOrders([holder.id], null)
    await seller.advanceTime(10_000)
    await seller.actions.promoteOrder(first.id)
    expect(seller.undo.getState().entries).toEqual([])
  })

  it("is refused when another customer has claimed the item since", async () => {
    const order = await seller.addOrder({ itemCode: "A1" })
    await seller.actions.cancelOrders([order.id], null)
    await seller.addOrder({ itemCode: "A1", customerName: "Bea" })
    expect(await seller.undoAction()).toMatchObject({
      outcome: "item_taken",
      holder: { customerName: "Bea" },
    })
    expect(await listStatuses(order)).toEqual(["cancelled"])
  })

  it("is refused when the cancelled order was edited to an item that has a holder", async () => {
    await seller.addOrder({ itemCode: "A1", customerName: "Bea" })
    const { id } = await seller.addOrder({ itemCode: "A2" })
    await seller.actions.cancelOrders([id], null)
    await seller.actions.editOrder(id, { itemCode: "A1" })
    expect(await seller.undoAction()).toMatchObject({ outcome: "item_taken" })
  })

  it("restores a duplicate that the seller had accepted", async () => {
    const { id } = await seller.addOrder({ itemCode: "A1" })
    await seller.addOrder({ itemCode: "A1", customerName: "Bea" }, "allow")
    await seller.actions.cancelOrders([id], null)
    expect(await seller.undoAction()).toEqual({ outcome: "undone" })
  })
})

it("never leaves two holders of one item after any actions", async () => {
  const property = fc.asyncProperty(actionSequences, async (actions) => {
    seller = await openTestSeller()
    for (const action of actions) await applyRandomAction(seller, action)
    const orders = await seller.queries.listSessionOrders(seller.session.id, "all", 100).queryFn()
    const heldCodes = orders
      .filter(({ status }) => status === "pending" || status === "paid")
      .map(({ itemCode }) => itemCode)
    expect(heldCodes).toEqual([...new Set(heldCodes)])
  })
  await fc.assert(property, { seed: 1, numRuns: 15 })
})
