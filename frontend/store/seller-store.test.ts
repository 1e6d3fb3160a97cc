import { QueryObserver } from "@tanstack/react-query"
import { sql } from "drizzle-orm"

import { customers, orderEvents, orders, outbox, sessionTotals, syncDeferrals } from "@/db/schema"
import { saveSyncState } from "@/db/singletons"
import { getTimestampAt, MINUTE_MS } from "@/test/factories"
import { observeQueries } from "@/test/observe-queries"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

describe("a failed action", () => {
  const listAllRows = () =>
    Promise.all(
      [customers, orders, orderEvents, outbox, sessionTotals, syncDeferrals].map(seller.listRows),
    )

  function rejectInserts(tableName: string) {
    const statement = `CREATE TRIGGER reject BEFORE INSERT ON ${tableName} BEGIN SELECT raise(ABORT, 'disk full'); END`
    return seller.database.write((tx) => tx.run(sql.raw(statement)))
  }

  it("leaves no customer, order or outbox row of a claim", async () => {
    const expected = await listAllRows()
    await rejectInserts("order_events")
    await expect(seller.addOrder()).rejects.toThrow()
    expect(await listAllRows()).toEqual(expected)
  })

  it("leaves no change, event or Undo of a payment", async () => {
    const { id } = await seller.addOrder()
    const expected = await listAllRows()
    await rejectInserts("sync_deferrals")
    await expect(seller.actions.confirmPayment([id])).rejects.toThrow()
    expect(await listAllRows()).toEqual(expected)
    expect(seller.undo.getState().entries).toEqual([])
  })
})

describe("merge timestamps", () => {
  it("use the server's clock", async () => {
    await seller.database.write((tx) => saveSyncState(tx, { clockOffsetMs: 7 * MINUTE_MS }))
    expect((await seller.addOrder()).fieldUpdatedAt.status).toBe(getTimestampAt(7))
  })

  it("change only for the groups whose values changed", async () => {
    const { id, fieldUpdatedAt, itemDescription } = await seller.addOrder()
    await seller.advanceMinutes(1)
    await seller.actions.editOrder(id, { priceMinor: 900, itemDescription })
    expect((await seller.findOrder(id))?.fieldUpdatedAt).toEqual({
      ...fieldUpdatedAt,
      priceMinor: getTimestampAt(1),
    })
  })

  it("increase by 1 ms when the clock went back", async () => {
    const { id } = await seller.addOrder()
    jest.setSystemTime(Date.now() - MINUTE_MS)
    await seller.actions.confirmPayment([id])
    expect((await seller.findOrder(id))?.fieldUpdatedAt.status).toBe("2027-01-08T19:00:00.001Z")
  })

  it("record the choice of a setting's default value", async () => {
    await seller.actions.updateSettings({ currency: "USD" })
    expect((await seller.queries.getSettings().queryFn()).fieldUpdatedAt).toEqual({
      currency: getTimestampAt(0),
    })
  })
})

it("restores a half-typed claim after a restart", async () => {
  seller.draft.setState({ itemDescription: "Red ja", price: "15," })
  await seller.setForeground(false)
  await seller.close()
  const restarted = await openTestSeller(seller.services)
  expect(restarted.draft.getState()).toMatchObject({ itemDescription: "Red ja", price: "15," })
})

it("refreshes an observed query when a deadline passes", async () => {
  await seller.addOrder()
  const observer = new QueryObserver(seller.queryClient, seller.queries.countLateOrders())
  const unsubscribe = observer.subscribe(() => {})
  await seller.advanceTime(30 * MINUTE_MS - 1)
  expect(observer.getCurrentResult().data).toBe(0)
  await seller.advanceTime(1)
  expect(observer.getCurrentResult().data).toBe(1)
  unsubscribe()
})

describe("the refresh after an action", () => {
  it("does not delay a claim", async () => {
    const queryFn = jest
      .fn()
      .mockResolvedValueOnce(0)
      .mockReturnValue(new Promise(() => {}))
    const observer = new QueryObserver(seller.queryClient, { queryKey: ["unfinished"], queryFn })
    observer.subscribe(() => {})
    await seller.addOrder()
    expect(observer.getCurrentResult().isFetching).toBe(true)
  })

  it("has finished when a session action resolves", async () => {
    const query = seller.queries.findActiveSessionSummary()
    await observeQueries(seller, [query])
    await seller.actions.endSession(seller.session.id)
    expect(seller.queryClient.getQueryData(query.queryKey)).toBeNull()
  })
})
