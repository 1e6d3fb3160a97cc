import {
  CUSTOMER_MERGE_GROUPS,
  SESSION_MERGE_GROUPS,
  SETTINGS_MERGE_GROUPS,
} from "@/lib/merge-groups"
import type { Customer, LiveSession, Order, OrderEvent, Settings } from "@/lib/records"

import { mergeOrder, mergeRecord } from "./merge"
import { RouteError, type Schemas } from "./responses"

type Changes = Required<Schemas["SyncChanges"]>

const SETTINGS_ID = "settings"

const NO_CHANGES: Changes = {
  settings: null,
  sessions: [],
  customers: [],
  orders: [],
  events: [],
  deletedOrderIds: [],
}

/** One seller's data on the in-memory server. Stored records are replaced, never mutated. */
export class SellerRecords {
  settings: Settings = {
    currency: "USD",
    defaultWindowMin: 30,
    messageTemplate: null,
    notificationsOn: true,
    phoneRegion: null,
    qrImageHash: null,
    hasPassword: false,
    fieldUpdatedAt: {},
  }
  sessions = new Map<string, LiveSession>()
  customers = new Map<string, Customer>()
  orders = new Map<string, Order>()
  events = new Map<string, OrderEvent>()
  deletedOrderIds = new Set<string>()
  qrPngBase64: string | null = null
  latestSequence = 0
  sequencesById = new Map<string, number>()

  createBackup(): SellerRecords {
    return Object.assign(new SellerRecords(), this, {
      sessions: new Map(this.sessions),
      customers: new Map(this.customers),
      orders: new Map(this.orders),
      events: new Map(this.events),
      deletedOrderIds: new Set(this.deletedOrderIds),
      sequencesById: new Map(this.sequencesById),
    })
  }

  updateSettings(changes: Partial<Settings>): void {
    const settings = { ...this.settings, ...changes }
    if (JSON.stringify(settings) !== JSON.stringify(this.settings))
      this.advanceSequence(SETTINGS_ID)
    this.settings = settings
  }

  /** Merges and stores a push. Returns the ids whose state the response must contain. */
  pushChanges(pushed: Schemas["SyncChanges"]): Set<string> {
    const changes = { ...NO_CHANGES, ...pushed }
    const { settings, sessions, customers, orders, events, deletedOrderIds } = changes
    const isLive = (id: string) => !this.deletedOrderIds.has(id) && !deletedOrderIds.includes(id)
    const liveOrders = orders.filter((order) => isLive(order.id))
    const liveEvents = events.filter((event) => isLive(event.orderId))
    this.validateChanges({ ...changes, orders: liveOrders, events: liveEvents })

    if (settings) {
      const pushedSettings = { ...this.settings, ...settings }
      this.updateSettings(mergeRecord(this.settings, pushedSettings, SETTINGS_MERGE_GROUPS))
    }
    this.saveRecords(this.sessions, sessions, (stored, session) =>
      mergeRecord(stored, session, SESSION_MERGE_GROUPS),
    )
    this.saveRecords(this.customers, customers, (stored, customer) =>
      mergeRecord(stored, { mergedIntoId: null, ...customer }, CUSTOMER_MERGE_GROUPS),
    )
    this.saveRecords(this.orders, liveOrders, mergeOrder)
    this.saveRecords(this.events, liveEvents, (stored, event) => stored ?? event)
    for (const orderId of deletedOrderIds) this.deleteOrder(orderId)

    return new Set([
      ...(settings ? [SETTINGS_ID] : []),
      ...[...sessions, ...customers, ...orders, ...events].map(({ id }) => id),
      ...events.map((event) => event.orderId).filter((id) => !isLive(id)),
      ...deletedOrderIds,
    ])
  }

  /** Returns the records with `after < sequence <= last`, and those in `pushedIds`. */
  readRecords(after: number, last: number, pushedIds: Set<string>): Schemas["SyncRecords"] {
    const isIncluded = (id: string) => {
      const sequence = this.sequencesById.get(id) ?? 0
      return pushedIds.has(id) || (sequence > after && sequence <= last)
    }
    return {
      settings: isIncluded(SETTINGS_ID) ? this.settings : null,
      sessions: [...this.sessions.values()].filter(({ id }) => isIncluded(id)),
      customers: [...this.customers.values()].filter(({ id }) => isIncluded(id)),
      orders: [...this.orders.values()].filter(({ id }) => isIncluded(id)),
      events: [...this.events.values()].filter(({ id }) => isIncluded(id)),
      deletedOrderIds: [...this.deletedOrderIds].filter(isIncluded),
    }
  }

  /** Checks the parents and, of the real server's field limits, only the minimum price. */
  private validateChanges({ sessions, customers, orders, events }: Changes): void {
    const pushedIds = new Set([...sessions, ...customers, ...orders].map(({ id }) => id))
    const isMissing = (id: string) => !pushedIds.has(id) && !this.sequencesById.has(id)
    const invalid: Schemas["InvalidRecord"][] = []
    for (const { id, ...order } of orders) {
      for (const field of ["sessionId", "customerId"] as const) {
        if (isMissing(order[field]))
          invalid.push({ type: "order", id, field, reason: "missing_parent" })
      }
      if (order.priceMinor < 1) {
        invalid.push({ type: "order", id, field: "priceMinor", reason: "out_of_range" })
      }
    }
    for (const { id } of events.filter((event) => isMissing(event.orderId))) {
      invalid.push({ type: "event", id, field: "orderId", reason: "missing_parent" })
    }
    if (invalid.length > 0) throw new RouteError(422, "invalid_records", invalid)
  }

  private saveRecords<Entity extends { id: string }>(
    table: Map<string, Entity>,
    records: Entity[],
    merge: (stored: Entity | undefined, pushed: Entity) => Entity,
  ): void {
    for (const record of records) {
      const merged = merge(table.get(record.id), record)
      if (JSON.stringify(merged) === JSON.stringify(table.get(record.id))) continue
      table.set(record.id, merged)
      this.advanceSequence(record.id)
    }
  }

  private deleteOrder(orderId: string): void {
    if (this.deletedOrderIds.has(orderId)) return
    this.deletedOrderIds.add(orderId)
    this.orders.delete(orderId)
    for (const event of this.events.values()) {
      if (event.orderId === orderId) this.events.delete(event.id)
    }
    this.advanceSequence(orderId)
  }

  private advanceSequence(id: string): void {
    this.latestSequence += 1
    this.sequencesById.set(id, this.latestSequence)
  }
}
