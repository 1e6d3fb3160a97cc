import type { OrderInput } from "@/lib/validation"
import { buildOrderInput, getTimestampAt } from "@/test/factories"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

import type { DuplicatePolicy } from "./claim-actions"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

function createOrder(overrides: Partial<OrderInput>, policy?: DuplicatePolicy) {
  return seller.actions.createOrder(seller.session.id, buildOrderInput(overrides), policy)
}

describe("the timer", () => {
  it("runs for 30 minutes by default", async () => {
    expect(await seller.addOrder()).toMatchObject({
      status: "pending",
      reservedAt: getTimestampAt(0),
      deadlineAt: getTimestampAt(30),
    })
  })

  it.each([5, 1440])("follows a payment window of %d minutes", async (defaultWindowMin) => {
    await seller.actions.updateSettings({ defaultWindowMin })
    expect(await seller.addOrder()).toMatchObject({ deadlineAt: getTimestampAt(defaultWindowMin) })
  })
})

describe("the duplicate check of createOrder", () => {
  it.each([
    ["equal codes apart from case and spaces", "A12", "a12 ", "Scarf", "duplicate"],
    ["different codes and equal descriptions", "A12", "A13", "Red jacket", "saved"],
    ["equal descriptions and no codes", null, null, "RED JACKET", "duplicate"],
    ["equal descriptions and a code on the holder only", "A12", null, "Red jacket", "duplicate"],
    ["equal descriptions and a code on the claim only", null, "A12", "Red jacket", "duplicate"],
    ["different descriptions and no codes", null, null, "Red jackets", "saved"],
  ])("compares %s", async (_title, holderCode, itemCode, itemDescription, outcome) => {
    await createOrder({ itemCode: holderCode })
    expect(await createOrder({ itemCode, itemDescription, customerName: "Bea" })).toMatchObject({
      outcome,
    })
  })

  it("names the holder and stores nothing", async () => {
    await createOrder({})
    expect(await createOrder({ customerName: "Bea" })).toMatchObject({
      duplicate: { holder: { customerName: "Ana" }, ownClaim: null },
    })
    expect(await seller.queries.getRecordCounts().queryFn()).toMatchObject({
      orderCount: 1,
      customerCount: 1,
    })
  })

  it.each([
    ["counts a paid order", (id: string) => seller.actions.confirmPayment([id]), "duplicate"],
    ["ignores a cancelled order", (id: string) => seller.actions.cancelOrders([id], null), "saved"],
    ["ignores a deleted order", (id: string) => seller.actions.deleteOrder(id), "saved"],
  ])("%s", async (_title, closeOrder, outcome) => {
    await closeOrder((await seller.addOrder({ itemCode: "A12" })).id)
    expect(await createOrder({ itemCode: "A12", customerName: "Bea" })).toMatchObject({ outcome })
  })

  it("ignores the orders of another session", async () => {
    await createOrder({})
    await seller.actions.endSession(seller.session.id)
    const session = await seller.actions.startSession("Next")
    expect(await seller.actions.createOrder(session.id, buildOrderInput())).toMatchObject({
      outcome: "saved",
    })
  })

  it("saves only one of two concurrent claims", async () => {
    expect(await Promise.all([createOrder({}), createOrder({})])).toMatchObject([
      { outcome: "saved" },
      { outcome: "duplicate" },
    ])
  })

  it("starts a second timer when the seller saves anyway", async () => {
    await createOrder({})
    expect(await createOrder({ customerName: "Bea" }, "allow")).toMatchObject({
      order: { status: "pending" },
    })
  })

  it.each([
    ["@ana", "holder"],
    ["bea", "waitlisted"],
  ])("keeps %s off the waitlist when already %s", async (customerName, ownClaim) => {
    await seller.addWaitlist()
    expect(await createOrder({ itemCode: "A12", customerName }, "waitlist")).toMatchObject({
      duplicate: { ownClaim },
    })
  })

  it("reserves a free item even when the waitlist was chosen", async () => {
    expect(await createOrder({}, "waitlist")).toMatchObject({ order: { status: "pending" } })
  })
})

describe("editOrder", () => {
  it("warns when the new code has a holder", async () => {
    await seller.addOrder({ itemCode: "A1" })
    const { id } = await seller.addOrder({ itemCode: "A2", customerName: "Bea" })
    expect(await seller.actions.editOrder(id, { itemCode: "a1" })).toMatchObject({
      outcome: "duplicate",
    })
    expect(await seller.findOrder(id)).toMatchObject({ itemCode: "A2" })
  })

  it("does not warn again about a duplicate that the seller accepted", async () => {
    await seller.addOrder({ itemCode: "A1" })
    const { id } = await seller.addOrder({ itemCode: "A1", customerName: "Bea" }, "allow")
    expect(await seller.actions.editOrder(id, { priceMinor: 900 })).toMatchObject({
      outcome: "saved",
    })
  })

  it("keeps the waitlist with an item whose code is corrected", async () => {
    const { holder } = await seller.addWaitlist()
    await seller.actions.editOrder(holder.id, { itemCode: "A21" })
    expect((await seller.getOverview(holder.id)).order.waitingNames).toEqual(["Bea", "Cleo"])
  })

  it("counts an order as not messaged once it moves to another customer", async () => {
    const { id } = await seller.addOrder()
    await seller.actions.markMessageSent([id])
    await seller.actions.editOrder(id, { customerName: "Bea" })
    expect(await seller.findOrder(id)).toMatchObject({ messageSentAt: null })
  })

  it("moves the order to the customer with the new name", async () => {
    const { customerId } = await seller.addOrder({ customerName: "Bea" })
    const { id } = await seller.addOrder()
    await seller.actions.editOrder(id, { customerName: "bea" })
    expect(await seller.findOrder(id)).toMatchObject({ customerId })
  })
})

describe("promoteOrder", () => {
  it("starts a new timer", async () => {
    const { holder, first } = await seller.addWaitlist()
    await seller.actions.cancelOrders([holder.id], null)
    await seller.actions.promoteOrder(first.id)
    expect(await seller.findOrder(first.id)).toMatchObject({
      status: "pending",
      reservedAt: getTimestampAt(2),
      deadlineAt: getTimestampAt(32),
    })
  })

  it("warns while the item has a holder", async () => {
    const { holder, first } = await seller.addWaitlist()
    expect(await seller.actions.promoteOrder(first.id)).toMatchObject({
      duplicate: { holder: { id: holder.id }, ownClaim: null },
    })
  })

  it("reports that the holder is the same customer", async () => {
    const { holder, first } = await seller.addWaitlist()
    await seller.actions.mergeCustomers(first.customerId, holder.customerId)
    expect(await seller.actions.promoteOrder(first.id)).toMatchObject({
      duplicate: { ownClaim: "holder" },
    })
  })
})
