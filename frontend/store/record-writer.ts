import type { Transaction } from "@/db/database"
import { enqueueRecords, SINGLETON_RECORD_ID } from "@/db/outbox"
import {
  replaceOrdersWithTombstones,
  saveCustomers,
  saveEvents,
  saveOrders,
  saveSessions,
  saveSettings,
} from "@/db/records"
import { getSettings, getSyncState } from "@/db/singletons"
import {
  applyChanges,
  createGroupTimestamps,
  CUSTOMER_MERGE_GROUPS,
  ORDER_MERGE_GROUPS,
  SESSION_MERGE_GROUPS,
  SETTINGS_MERGE_GROUPS,
} from "@/lib/merge-groups"
import type { Customer, LiveSession, Order, OrderEvent, Settings } from "@/lib/records"
import { toTimestamp } from "@/lib/timestamp"
import type { Services } from "@/services/services"

type NewRecord<Entity> = Omit<Entity, "id" | "fieldUpdatedAt" | "updatedAt">

type EventFields = { type: OrderEvent["type"]; minutes?: number }

export type OrderUpdate = { order: Order; changes: Partial<Order> }

/** What one action did to one order. `after` and `eventId` are null for a deletion. */
export type OrderChange = { before: Order; after: Order | null; eventId: string | null }

export type RecordWriter = Awaited<ReturnType<typeof createRecordWriter>>

/** Runs one user action in one transaction. The screens, alerts and sync follow after it resolves. */
export type RunAction = <Value>(action: (writer: RecordWriter) => Promise<Value>) => Promise<Value>

/** Writes each local change together with its merge timestamps, its event and its outbox rows. */
export async function createRecordWriter(
  tx: Transaction,
  services: Services,
  afterCommit: (callback: () => void) => void,
) {
  const now = services.getNow()
  const serverNow = now + (await getSyncState(tx)).clockOffsetMs

  function createRecord<Fields>(fields: Fields, groups: object) {
    return {
      ...fields,
      id: services.createId(),
      fieldUpdatedAt: createGroupTimestamps(groups, serverNow),
    }
  }

  function createEvent(orderId: string, { type, minutes }: EventFields): OrderEvent {
    return {
      id: services.createId(),
      orderId,
      type,
      minutes: minutes ?? null,
      at: toTimestamp(now),
    }
  }

  async function writeSession(session: LiveSession): Promise<LiveSession> {
    await saveSessions(tx, [session])
    await enqueueRecords(tx, "session", [session.id])
    return session
  }

  async function writeCustomer(customer: Customer): Promise<Customer> {
    await saveCustomers(tx, [customer])
    await enqueueRecords(tx, "customer", [customer.id])
    return customer
  }

  async function writeOrders(orders: Order[], events: OrderEvent[]): Promise<void> {
    await saveOrders(tx, orders)
    await enqueueRecords(
      tx,
      "order",
      orders.map((order) => order.id),
    )
    await saveEvents(tx, events)
    await enqueueRecords(
      tx,
      "event",
      events.map((event) => event.id),
    )
  }

  return {
    tx,
    /** Device time at the start of the transaction. */
    now,
    /** Defers a change of in-memory state, so that a rollback leaves no trace of it. */
    afterCommit,

    async updateSettings(changes: Partial<Settings>): Promise<void> {
      await saveSettings(
        tx,
        applyChanges(await getSettings(tx), changes, SETTINGS_MERGE_GROUPS, serverNow),
      )
      await enqueueRecords(tx, "settings", [SINGLETON_RECORD_ID])
    },

    insertSession(fields: NewRecord<LiveSession>): Promise<LiveSession> {
      return writeSession(createRecord(fields, SESSION_MERGE_GROUPS))
    },

    updateSession(session: LiveSession, changes: Partial<LiveSession>): Promise<LiveSession> {
      return writeSession(applyChanges(session, changes, SESSION_MERGE_GROUPS, serverNow))
    },

    insertCustomer(fields: NewRecord<Customer>): Promise<Customer> {
      return writeCustomer(createRecord(fields, CUSTOMER_MERGE_GROUPS))
    },

    updateCustomer(customer: Customer, changes: Partial<Customer>): Promise<Customer> {
      return writeCustomer(applyChanges(customer, changes, CUSTOMER_MERGE_GROUPS, serverNow))
    },

    async insertOrder(fields: NewRecord<Order>): Promise<Order> {
      const order = {
        ...createRecord(fields, ORDER_MERGE_GROUPS),
        updatedAt: toTimestamp(serverNow),
      }
      await writeOrders([order], [createEvent(order.id, { type: "created" })])
      return order
    },

    async updateOrders(updates: OrderUpdate[], eventFields: EventFields): Promise<OrderChange[]> {
      const results = updates.map(({ order, changes }) => ({
        before: order,
        after: applyChanges(order, changes, ORDER_MERGE_GROUPS, serverNow),
        event: createEvent(order.id, eventFields),
      }))
      await writeOrders(
        results.map(({ after }) => after),
        results.map(({ event }) => event),
      )
      return results.map(({ before, after, event }) => ({ before, after, eventId: event.id }))
    },

    async deleteOrder(order: Order): Promise<OrderChange> {
      await replaceOrdersWithTombstones(tx, [order.id])
      await enqueueRecords(tx, "order", [order.id])
      return { before: order, after: null, eventId: null }
    },
  }
}
