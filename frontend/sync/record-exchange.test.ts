import { waitUntilIdle } from "@/test/server/fake-time"
import { RouteError } from "@/test/server/responses"
import { buildSessionChanges } from "@/test/server/sample-records"
import { advanceTime, EMAIL, signInPhone } from "@/test/server/scenario"

import { CHUNK_SIZE } from "./record-chunks"

const HOUR_MS = 3_600_000
const FAILURES_SQL = "select record_type, failure_reason, failure_field from outbox order by 1"

describe("transactions", () => {
  async function countTransactionsOfPull(orderCount: number) {
    const { phone, records } = await signInPhone()
    if (orderCount > 0) records.pushChanges(buildSessionChanges(orderCount))
    const statements: string[] = []
    phone.onStatement = (sql) => statements.push(sql)
    await Promise.all([phone.store.sync.syncNow(), advanceTime(500)])
    return statements.filter((sql) => sql === "commit").length
  }

  it("writes nothing for an idle poll", async () => {
    expect(await countTransactionsOfPull(0)).toBe(0)
  })

  it("applies a small response in one transaction", async () => {
    expect(await countTransactionsOfPull(50)).toBe(1)
  })

  it("applies a large page in many transactions", async () => {
    expect(await countTransactionsOfPull(10 * CHUNK_SIZE)).toBeGreaterThan(10)
  })

  it("does not refresh the screens for an idle poll", async () => {
    const { phone } = await signInPhone()
    const invalidateQueries = jest.spyOn(phone.store.queryClient, "invalidateQueries")
    await phone.store.sync.syncNow()
    expect(invalidateQueries).not.toHaveBeenCalled()
  })

  it("refreshes only the outbox's queries when a push comes back unchanged", async () => {
    const { server, phone } = await signInPhone()
    server.mode = "down"
    await phone.createOrder()
    server.mode = "up"
    const invalidateQueries = jest.spyOn(phone.store.queryClient, "invalidateQueries")
    await phone.store.sync.syncNow()
    expect(invalidateQueries.mock.calls.map(([filters]) => filters?.queryKey)).toEqual([
      ["outboxCounts"],
      ["failedRecords"],
    ])
  })

  it("refreshes every query when the response to a push brings other records", async () => {
    const { server, phone, records } = await signInPhone()
    server.mode = "down"
    await phone.createOrder()
    records.pushChanges(buildSessionChanges(1))
    server.mode = "up"
    const invalidateQueries = jest.spyOn(phone.store.queryClient, "invalidateQueries")
    await phone.store.sync.syncNow()
    expect(invalidateQueries).toHaveBeenCalledWith()
  })

  it("completes a Save in the middle of a large page", async () => {
    const { phone, records } = await signInPhone()
    records.pushChanges(buildSessionChanges(200))
    void phone.store.sync.syncNow()
    await advanceTime(3)
    await phone.createOrder()
    const orderIds = await phone.selectValues("select id from orders")
    expect(orderIds.length).toBeGreaterThan(1)
    expect(orderIds.length).toBeLessThan(200)
  })

  it("repeats a large page after a crash in the middle of it", async () => {
    const { phone, records } = await signInPhone()
    records.pushChanges(buildSessionChanges(200))
    void phone.store.sync.syncNow()
    await advanceTime(3)
    await phone.restartApp()
    await advanceTime(500)
    expect(await phone.selectValues("select count(*) from orders")).toEqual([200])
  })
})

describe("clock offset", () => {
  it("stamps a change with the server's time", async () => {
    const { phone } = await signInPhone()
    phone.clockSkewMs = -HOUR_MS
    await phone.store.sync.syncNow()
    const order = await phone.createOrder()
    expect(order.fieldUpdatedAt.status).toBe(new Date().toISOString())
  })

  it("ignores the serverTime of a request that took over 5 seconds", async () => {
    const { phone } = await signInPhone()
    phone.clockSkewMs = -HOUR_MS
    phone.runDuringNextRequest("POST /sync", () => jest.advanceTimersByTime(5_001))
    await phone.store.sync.syncNow()
    expect(await phone.selectValues("select clock_offset_ms from sync_state")).toEqual([0])
  })
})

describe("invalid_records", () => {
  it("keeps the record queued with its reason", async () => {
    const { phone } = await signInPhone()
    await phone.createOrder({ priceMinor: 0 })
    expect(await phone.selectRows(FAILURES_SQL)).toEqual([
      ["event", "missing_parent", "orderId"],
      ["order", "out_of_range", "priceMinor"],
    ])
  })

  it("sends the rest of the batch at once", async () => {
    const { server, phone, records } = await signInPhone()
    server.mode = "down"
    await phone.createOrder({ priceMinor: 0 })
    const validOrder = await phone.createOrder()
    server.mode = "up"
    await phone.store.sync.syncNow()
    expect([...records.orders.keys()]).toEqual([validOrder.id])
  })

  it("sends a corrected order, and then the event that waited for it", async () => {
    const { phone, records } = await signInPhone()
    const order = await phone.createOrder({ priceMinor: 0 })
    await phone.store.actions.editOrder(order.id, { priceMinor: 100 })
    await waitUntilIdle()
    expect([...records.events.values()].map(({ type }) => type)).toEqual(["edited", "created"])
  })

  it("does not mark a record that was corrected during the request", async () => {
    const { phone, records } = await signInPhone()
    const { editOrder } = phone.store.actions
    const order = await phone.createOrder()
    phone.runDuringNextRequest("POST /sync", () => editOrder(order.id, { priceMinor: 100 }))
    await editOrder(order.id, { priceMinor: 0 })
    await waitUntilIdle()
    expect(records.orders.get(order.id)?.priceMinor).toBe(100)
  })

  it("sends a failed record again only on Retry", async () => {
    const { phone, records } = await signInPhone()
    const error = new RouteError(422, "invalid_records", [
      { type: "settings", id: null, field: "currency", reason: "invalid_value" },
    ])
    phone.interceptNextRequest("POST /sync", async () => error.toResponse())
    await phone.store.actions.updateSettings({ currency: "BOB" })
    await advanceTime(60_000)
    expect(records.settings.currency).toBe("USD")
    await phone.store.sync.retryFailedRecords()
    expect(records.settings.currency).toBe("BOB")
  })

  it("waits for the backoff when the response names no record that was sent", async () => {
    const { phone } = await signInPhone()
    const error = new RouteError(422, "invalid_records", [])
    phone.interceptNextRequest("POST /sync", async () => error.toResponse())
    await phone.createOrder()
    expect(phone.listSyncRequests()).toHaveLength(1)
  })
})

describe("cursor_invalid", () => {
  it("puts back the records that a restored server lacks", async () => {
    const { server, phone, records } = await signInPhone()
    const backup = records.createBackup()
    await phone.store.actions.updateSettings({ currency: "BOB" })
    await phone.createOrder()
    server.restoreBackup(EMAIL, backup)
    await phone.store.sync.syncNow()
    const { settings, sessions, customers, orders, events } = records
    expect(server.getRecords(EMAIL)).toMatchObject({
      settings,
      sessions,
      customers,
      orders,
      events,
    })
  })

  it("deletes again an order that the backup still has", async () => {
    const { server, phone, records } = await signInPhone()
    const order = await phone.createOrder()
    const backup = records.createBackup()
    await phone.store.actions.deleteOrder(order.id)
    await advanceTime(10_000)
    server.restoreBackup(EMAIL, backup)
    await phone.store.sync.syncNow()
    expect(server.getRecords(EMAIL).orders.size).toBe(0)
  })

  it("sends failed records again", async () => {
    const { server, phone, records } = await signInPhone()
    const order = await phone.createOrder({ priceMinor: 0 })
    server.restoreBackup(EMAIL, records)
    phone.requests = []
    await phone.store.sync.syncNow()
    expect(phone.listSyncRequests()[1]).toMatchObject({
      cursor: null,
      changes: { orders: [order] },
    })
  })
})
