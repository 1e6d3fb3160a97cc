import { saveSessions } from "@/db/records"
import { buildOrderInput, getTimestampAt } from "@/test/factories"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

describe("sessions", () => {
  it("reuse the active session when one is started twice", async () => {
    expect(await seller.actions.startSession("Second")).toEqual(seller.session)
  })

  it("keep their currency when the setting changes", async () => {
    await seller.actions.updateSettings({ currency: "BOB" })
    expect(await seller.findOrder((await seller.addOrder()).id)).toMatchObject({ currency: "USD" })
  })

  it("end when a session in another currency starts", async () => {
    await seller.addOrder()
    await seller.advanceMinutes(1)
    await seller.actions.startSession("Next", "BOB")
    expect(await seller.queries.listSessionSummaries(10).queryFn()).toMatchObject([
      { currency: "BOB", endedAt: null },
      { currency: "USD", endedAt: getTimestampAt(1) },
    ])
  })

  it("are not listed when replaced while empty", async () => {
    await seller.actions.startSession("Next", "BOB")
    expect(await seller.queries.listSessionSummaries(10).queryFn()).toMatchObject([
      { title: "Next" },
    ])
  })

  it("make the most recently started open session the active one", async () => {
    const later = { ...seller.session, id: "later", startedAt: getTimestampAt(1) }
    await seller.database.write((tx) => saveSessions(tx, [later]))
    expect(await seller.queries.findActiveSessionSummary().queryFn()).toMatchObject({ id: "later" })
  })

  it("can be renamed", async () => {
    await seller.actions.renameSession(seller.session.id, "Denim night")
    expect(await seller.queries.findActiveSessionSummary().queryFn()).toMatchObject({
      title: "Denim night",
    })
  })
})

describe("an ended session", () => {
  it("takes no new order", async () => {
    await seller.actions.endSession(seller.session.id)
    expect(await seller.actions.createOrder(seller.session.id, buildOrderInput())).toEqual({
      outcome: "unavailable",
    })
  })

  it("takes no edit", async () => {
    const { id } = await seller.addOrder()
    await seller.actions.endSession(seller.session.id)
    expect(await seller.actions.editOrder(id, { priceMinor: 1 })).toEqual({
      outcome: "unavailable",
    })
  })

  it("lets its orders be cancelled, promoted, extended, messaged and paid", async () => {
    const { holder, first } = await seller.addWaitlist()
    await seller.actions.endSession(seller.session.id)
    await seller.actions.cancelOrders([holder.id], null)
    await seller.actions.promoteOrder(first.id)
    await seller.actions.extendOrders([first.id], 10)
    await seller.actions.markMessageSent([first.id])
    await seller.actions.confirmPayment([first.id])
    expect(await seller.findOrder(first.id)).toMatchObject({
      status: "paid",
      extensionsCount: 1,
      messageSentAt: getTimestampAt(2),
    })
  })

  it("has its pending orders listed as unpaid from earlier", async () => {
    const { holder } = await seller.addWaitlist()
    expect(await seller.queries.listEarlierUnpaidOrders(10).queryFn()).toEqual([])
    await seller.actions.endSession(seller.session.id)
    expect(await seller.queries.listEarlierUnpaidOrders(10).queryFn()).toMatchObject([
      { id: holder.id },
    ])
    expect(await seller.queries.listEarlierUnpaidSessions().queryFn()).toMatchObject([
      { orderCount: 1 },
    ])
  })
})

describe("totals", () => {
  it("sum paid orders, and yellow with red, without cancelled or waitlisted ones", async () => {
    await seller.addWaitlist()
    await seller.advanceMinutes(30)
    await seller.addOrder({ priceMinor: 1 })
    await seller.actions.confirmPayment([(await seller.addOrder({ priceMinor: 20 })).id])
    await seller.actions.cancelOrders([(await seller.addOrder({ priceMinor: 300 })).id], null)
    expect(await seller.queries.findActiveSessionSummary().queryFn()).toMatchObject({
      paidMinor: 20,
      pendingMinor: 1501,
      orderCounts: { all: 6, yellow: 1, red: 1, paid: 1, cancelled: 1, waitlisted: 2 },
    })
  })
})

describe("a customer's orders in two currencies", () => {
  beforeEach(async () => {
    await seller.addOrder({ priceMinor: 1000 })
    await seller.advanceMinutes(1)
    const session = await seller.actions.startSession("Next", "BOB")
    await seller.actions.createOrder(session.id, buildOrderInput({ priceMinor: 500 }))
  })

  it("have one total per currency", async () => {
    const { owedTotals } = await seller.queries.getCustomerTotals().queryFn()
    expect(owedTotals).toEqual([
      { currency: "BOB", totalMinor: 500 },
      { currency: "USD", totalMinor: 1000 },
    ])
  })

  it("are collected separately", async () => {
    expect(await seller.queries.listOwingCustomers(10).queryFn()).toMatchObject([
      { currency: "USD", orders: [{ priceMinor: 1000 }] },
      { currency: "BOB", orders: [{ priceMinor: 500 }] },
    ])
  })

  it("never share a message", async () => {
    const orderIds = (await seller.queries.searchOrders("Ana", 10).queryFn()).map(({ id }) => id)
    expect(await seller.queries.findMessageSubject({ orderIds }).queryFn()).toMatchObject({
      orders: [{ currency: "USD" }],
    })
  })
})
