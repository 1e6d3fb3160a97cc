import { FakeServer } from "@/test/server/fake-server"
import { waitUntilIdle } from "@/test/server/fake-time"
import { RouteError } from "@/test/server/responses"
import { buildSessionChanges } from "@/test/server/sample-records"
import {
  advanceTime,
  EMAIL,
  launchPhone,
  signInPhone,
  signInTwoPhones,
} from "@/test/server/scenario"

import { POLL_INTERVAL_MS } from "./sync-triggers"

describe("triggers", () => {
  it("syncs after a write", async () => {
    const { phone, records } = await signInPhone()
    const order = await phone.createOrder()
    expect(records.orders.get(order.id)).toEqual(order)
  })

  it("syncs on a changed frame", async () => {
    const { phone, otherPhone } = await signInTwoPhones()
    const order = await otherPhone.createOrder()
    expect(await phone.selectValues("select id from orders")).toEqual([order.id])
  })

  it("syncs when the socket is ready again", async () => {
    const { server, phone } = await signInPhone()
    for (const handlers of server.sockets.subscriptions.keys()) handlers.onClose()
    await waitUntilIdle()
    phone.requests = []
    await advanceTime(1_000)
    expect(phone.listRoutes()).toEqual(["POST /sync"])
  })

  it("polls every 30 seconds in the foreground", async () => {
    const { phone } = await signInPhone()
    await advanceTime(60_000)
    expect(phone.listRoutes()).toEqual(["POST /sync", "POST /sync"])
  })

  it("neither polls nor keeps a socket in the background", async () => {
    const { server, phone } = await signInPhone()
    phone.services.controls.isInForeground.setState(false)
    await waitUntilIdle()
    phone.requests = []
    await advanceTime(2 * POLL_INTERVAL_MS)
    expect(phone.requests).toEqual([])
    expect(server.sockets.subscriptions.size).toBe(0)
  })

  it.each(["isInForeground", "isConnected"] as const)(
    "skips the backoff when %s becomes true",
    async (control) => {
      const { server, phone, records } = await signInPhone()
      server.mode = "down"
      phone.services.controls[control].setState(false)
      await phone.createOrder()
      server.mode = "up"
      phone.services.controls[control].setState(true)
      await waitUntilIdle()
      expect(records.orders.size).toBe(1)
    },
  )

  it("syncs although the system reports no network", async () => {
    const { phone, records } = await signInPhone()
    phone.services.controls.isConnected.setState(false)
    await phone.createOrder()
    expect(records.orders.size).toBe(1)
  })

  it("repeats a run once for all the triggers that arrive during it", async () => {
    const { phone } = await signInPhone()
    const { requestSync, syncNow } = phone.store.sync
    phone.runDuringNextRequest("POST /sync", () => {
      requestSync()
      requestSync()
    })
    await syncNow()
    expect(phone.listSyncRequests()).toHaveLength(2)
  })
})

describe("failures", () => {
  it.each(["down", "refusing", "slow"] as const)(
    "reports offline when the server is %s",
    async (mode) => {
      const { server, phone } = await signInPhone()
      server.mode = mode
      await phone.createOrder()
      await advanceTime(15_000)
      expect(phone.store.sync.status.getState().isOffline).toBe(true)
    },
  )

  it.each([
    [429, "rate_limited"],
    [500, "internal_error"],
  ] as const)("retries after status %i", async (status, code) => {
    const { phone, records } = await signInPhone()
    phone.interceptNextRequest("POST /sync", async () => new RouteError(status, code).toResponse())
    await phone.createOrder()
    await advanceTime(1_000)
    expect(records.orders.size).toBe(1)
    expect(phone.store.sync.status.getState().isOffline).toBe(false)
  })

  it("waits longer after each failure, whatever the seller writes", async () => {
    const { server, phone } = await signInPhone()
    server.mode = "refusing"
    await phone.createOrder()
    await advanceTime(1_000)
    await phone.createOrder()
    await advanceTime(1_999)
    expect(phone.listSyncRequests()).toHaveLength(2)
  })

  it("stores a change once when its response is lost", async () => {
    const { phone, records } = await signInPhone()
    const order = await phone.createOrder()
    phone.dropNextResponse("POST /sync")
    await phone.store.actions.markMessageSent([order.id])
    await advanceTime(1_000)
    expect([...records.events.values()].map(({ type }) => type)).toEqual(["created", "messaged"])
    expect(await phone.selectRows("select * from outbox")).toEqual([])
  })

  it("repeats a response that the database failed to store", async () => {
    const { phone, records } = await signInPhone()
    jest.spyOn(console, "error").mockImplementation()
    records.pushChanges(buildSessionChanges(1))
    phone.onStatement = (sql) => {
      if (sql.startsWith('insert into "orders"')) throw new Error("database or disk is full")
    }
    await phone.store.sync.syncNow()
    expect(await phone.selectValues("select id from live_sessions")).toHaveLength(0)
    phone.onStatement = () => {}
    await advanceTime(1_000)
    expect(await phone.selectValues("select id from orders")).toHaveLength(1)
  })

  it("discards a response that arrives after stop", async () => {
    const { phone, records } = await signInPhone()
    records.pushChanges(buildSessionChanges(1))
    phone.runDuringNextRequest("POST /sync", phone.store.sync.stop)
    await phone.store.sync.syncNow()
    await advanceTime(POLL_INTERVAL_MS)
    expect(await phone.selectValues("select id from orders")).toEqual([])
  })
})

describe("first sync", () => {
  it("counts the received orders until the last page", async () => {
    const server = new FakeServer()
    server.getRecords(EMAIL).pushChanges(buildSessionChanges(10))
    server.pageSize = 6
    server.slowResponseDelayMs = 100
    const { phone } = await launchPhone(server)
    phone.runDuringNextRequest("POST /auth/verify", () => (server.mode = "slow"))
    await phone.signIn()
    const { status } = phone.store.sync

    await advanceTime(100)
    expect(status.getState()).toMatchObject({ isFirstSync: true, receivedOrderCount: 4 })
    await advanceTime(100)
    expect(status.getState()).toMatchObject({ isFirstSync: false, receivedOrderCount: 10 })
  })

  it("is not reported again after an offline restart", async () => {
    const { server, phone } = await signInPhone()
    server.mode = "down"
    await phone.restartApp()
    await waitUntilIdle()
    expect(phone.store.sync.status.getState().isFirstSync).toBe(false)
  })
})
