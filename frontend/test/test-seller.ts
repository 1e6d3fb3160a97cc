import type { SQLiteTable } from "drizzle-orm/sqlite-core"
import assert from "node:assert"
import { setImmediate as waitForEventLoop } from "node:timers/promises"

import { createDatabase } from "@/db/database"
import { findOrder } from "@/db/queries/orders"
import type { OrderInput } from "@/lib/validation"
import { createI18n } from "@/locales"
import type { DuplicatePolicy } from "@/store/claim-actions"
import { openSellerStore } from "@/store/seller-store"

import { buildOrderInput, MINUTE_MS, START_TIME } from "./factories"
import { createFakeServices } from "./fake-services"
import { createIdleSyncLoop } from "./idle-sync-loop"

export type TestSeller = Awaited<ReturnType<typeof openTestSeller>>

export const SELLER_ID = "test"
const DATABASE_FILE_NAME = `seller-${SELLER_ID}.db`

const closeCallbacks = new Set<() => Promise<void>>()

/** Starts each test of the file at `START_TIME` on fake timers, and closes its sellers after it. */
export function setUpSellerTests(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: START_TIME, doNotFake: ["nextTick", "setImmediate"] })
  })
  afterEach(async () => {
    jest.restoreAllMocks()
    for (const close of closeCallbacks) await close()
    jest.useRealTimers()
  })
}

/** Opens the real seller store on real SQLite, with an open session. Pass `services` to restart. */
export async function openTestSeller(services = createFakeServices()) {
  const database = await createDatabase(
    await services.databaseFiles.openDatabase(DATABASE_FILE_NAME),
  )
  const i18n = createI18n("en")
  const store = await openSellerStore({ database, services, i18n, createSync: createIdleSyncLoop })
  const session = await store.actions.startSession("Live Jan 8")
  let itemCount = 0

  async function close() {
    closeCallbacks.delete(close)
    await store.close()
    await database.close()
  }
  closeCallbacks.add(close)

  /** Saves a claim, on an item of its own unless `overrides` names one. */
  async function addOrder(overrides: Partial<OrderInput> = {}, policy?: DuplicatePolicy) {
    itemCount += 1
    const input = buildOrderInput({ itemDescription: `Item ${itemCount}`, ...overrides })
    const result = await store.actions.createOrder(session.id, input, policy)
    assert(result.outcome === "saved", `outcome must be "saved", got "${result.outcome}"`)
    return result.order
  }

  async function advanceTime(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs)
    await waitForEventLoop()
  }

  function getLatestUndoId() {
    const entry = store.undo.getState().entries.at(-1)
    assert(entry, "No Undo is offered")
    return entry.id
  }

  return {
    ...store,
    services,
    database,
    i18n,
    session,
    close,
    addOrder,
    advanceTime,
    getLatestUndoId,
    advanceMinutes: (minutes: number) => advanceTime(minutes * MINUTE_MS),
    undoAction: (undoId = getLatestUndoId()) => store.undo.getState().undoAction(undoId),
    findOrder: (orderId: string) => database.read((tx) => findOrder(tx, orderId)),
    listRows: (table: SQLiteTable) => database.read((tx) => tx.select().from(table)),

    /** Claims item A12 for Ana, then puts Bea and Cleo on its waitlist, a minute apart. */
    async addWaitlist() {
      const holder = await addOrder({ itemCode: "A12" })
      await advanceTime(MINUTE_MS)
      const first = await addOrder({ itemCode: "A12", customerName: "Bea" }, "waitlist")
      await advanceTime(MINUTE_MS)
      const second = await addOrder({ itemCode: "A12", customerName: "Cleo" }, "waitlist")
      return { holder, first, second }
    },

    async getOverview(orderId: string) {
      const overview = await store.queries.findOrderOverview(orderId).queryFn()
      assert(overview, `Order ${orderId} does not exist`)
      return overview
    },

    async setForeground(isInForeground: boolean) {
      services.controls.isInForeground.setState(isInForeground)
      await waitForEventLoop()
    },

    /** Waits for the update that the last action started, without starting one. */
    async listAlerts() {
      await waitForEventLoop()
      return services.notifier.scheduledAlerts
    },
  }
}
