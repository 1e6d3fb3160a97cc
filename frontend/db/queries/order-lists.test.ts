import { saveEvents } from "@/db/records"
import { buildOrderEvent, getIds, getTimestampAt, MINUTE_MS } from "@/test/factories"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

import type { OrderFilter } from "./order-lists"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

function listOrders(filter: OrderFilter) {
  return seller.queries.listSessionOrders(seller.session.id, filter, 20).queryFn()
}

describe("listSessionOrders", () => {
  it("sorts red and yellow by deadline, then the waitlist by claim time, then closed newest first", async () => {
    const paid = await seller.addOrder()
    const cancelled = await seller.addOrder()
    const extended = await seller.addOrder()
    await seller.actions.confirmPayment([paid.id])
    const { holder, first, second } = await seller.addWaitlist()
    const lessLate = await seller.addOrder()
    await seller.advanceMinutes(40)
    await seller.actions.cancelOrders([cancelled.id], null)
    await seller.actions.extendOrders([extended.id], 60)
    const yellow = await seller.addOrder()
    expect(getIds(await listOrders("all"))).toEqual(
      getIds([holder, lessLate, yellow, extended, first, second, cancelled, paid]),
    )
  })

  it.each([
    ["yellow", "red", -1],
    ["red", "yellow", 0],
  ] as const)(
    "files an order under %s, not %s, at %d ms from its deadline",
    async (filter, otherFilter, offsetMs) => {
      await seller.addOrder()
      await seller.advanceTime(30 * MINUTE_MS + offsetMs)
      expect(await listOrders(filter)).toHaveLength(1)
      expect(await listOrders(otherFilter)).toEqual([])
    },
  )

  it("numbers the waitlist by claim time", async () => {
    await seller.addWaitlist()
    expect(await listOrders("all")).toMatchObject([
      { waitlistPosition: null, waitingNames: ["Bea", "Cleo"] },
      { waitlistPosition: 1 },
      { waitlistPosition: 2 },
    ])
  })

  it("renumbers the waitlist when a customer leaves it", async () => {
    const { first } = await seller.addWaitlist()
    await seller.actions.cancelOrders([first.id], null)
    expect(await listOrders("waitlisted")).toMatchObject([
      { customerName: "Cleo", waitlistPosition: 1 },
    ])
  })
})

describe("conflicts", () => {
  async function addPaymentConflict() {
    const { id } = await seller.addOrder()
    await seller.advanceMinutes(5)
    await seller.actions.cancelOrders([id], "No reply")
    const remoteEvent = buildOrderEvent({ orderId: id, type: "paid", at: getTimestampAt(3) })
    await seller.database.write((tx) => saveEvents(tx, [remoteEvent]))
    return id
  }

  it("show on both orders when two customers hold one item", async () => {
    await seller.addOrder({ itemCode: "A1" })
    await seller.addOrder({ itemCode: "A1", customerName: "Bea" }, "allow")
    expect(await listOrders("all")).toMatchObject([
      { otherHolder: { customerName: "Bea" } },
      { otherHolder: { customerName: "Ana" } },
    ])
  })

  it("show on a cancelled order that another phone recorded as paid", async () => {
    await addPaymentConflict()
    expect(await listOrders("all")).toMatchObject([{ hasPaymentConflict: true }])
  })

  it("are settled by keepAsPaid, with the time of the payment", async () => {
    await seller.actions.keepAsPaid(await addPaymentConflict())
    expect(await listOrders("paid")).toMatchObject([
      {
        hasPaymentConflict: false,
        paidAt: getTimestampAt(3),
        cancelledAt: null,
        cancelReason: null,
      },
    ])
  })

  it("do not come from a payment that was undone", async () => {
    const { id } = await seller.addOrder()
    await seller.actions.confirmPayment([id])
    await seller.undoAction()
    await seller.actions.cancelOrders([id], null)
    expect(await listOrders("all")).toMatchObject([{ hasPaymentConflict: false }])
  })
})

describe("searchOrders", () => {
  beforeEach(async () => {
    await seller.addOrder({
      customerName: "@lú.thrifts🌸",
      itemDescription: "Silk scarf",
      itemCode: "A12",
    })
    await seller.advanceMinutes(1)
    await seller.addOrder({ itemDescription: "Silk dress", itemCode: "B7" })
  })

  it.each(["LU", "@lu", "thrifts", "scar", "a12", "silk lu"])(
    "finds an order by %s",
    async (query) => {
      expect(await seller.queries.searchOrders(query, 10).queryFn()).toMatchObject([
        { itemCode: "A12" },
      ])
    },
  )

  it.each(["", "%", "scarf dress", "o'neil"])("finds nothing for %j", async (query) => {
    expect(await seller.queries.searchOrders(query, 10).queryFn()).toEqual([])
  })

  it.each(["si", "silk si"])("finds the newest matches of %j across months", async (query) => {
    await seller.advanceMinutes(60 * 24 * 60)
    await seller.addOrder({ itemDescription: "Silver silk top", itemCode: "C1" })
    expect(await seller.queries.searchOrders(query, 2).queryFn()).toMatchObject([
      { itemCode: "C1" },
      { itemCode: "B7" },
    ])
  })

  it("keeps the newest matches within the limit", async () => {
    expect(await seller.queries.searchOrders("silk", 1).queryFn()).toMatchObject([
      { itemCode: "B7" },
    ])
  })
})
