import { randomUUID } from "node:crypto"

import {
  createGroupTimestamps,
  CUSTOMER_MERGE_GROUPS,
  ORDER_MERGE_GROUPS,
  SESSION_MERGE_GROUPS,
} from "@/lib/merge-groups"
import type { Customer, LiveSession, Order, OrderEvent } from "@/lib/records"
import { toTimestamp } from "@/lib/timestamp"
import type { components } from "@/services/api/schema.generated"

type SettingsRecord = components["schemas"]["SettingsRecord"]

export type OrderFields = Partial<Order> &
  Pick<Order, "customerName" | "itemDescription"> & {
    /** Negative for a late order. */
    minutesLeft?: number
  }

const WINDOW_MINUTES = 30

/** Builds the records that a test starts from. Pass `changes` to `ServerAccount.syncRecords`. */
export class Scenario {
  readonly changes: {
    settings?: SettingsRecord
    sessions: LiveSession[]
    customers: Customer[]
    orders: Order[]
    events: OrderEvent[]
  } = {
    sessions: [],
    customers: [],
    orders: [],
    events: [],
  }

  constructor(private readonly now = Date.now()) {}

  getTimestamp(minutesFromNow: number): string {
    return toTimestamp(this.now + minutesFromNow * 60_000)
  }

  setSettings(fields: Partial<SettingsRecord>): void {
    this.changes.settings = {
      currency: "USD",
      defaultWindowMin: WINDOW_MINUTES,
      messageTemplate: null,
      notificationsOn: true,
      phoneRegion: null,
      ...fields,
      fieldUpdatedAt: createGroupTimestamps(fields, this.now),
    }
  }

  addSession(fields: Partial<LiveSession> = {}): LiveSession {
    const session = {
      id: randomUUID(),
      title: "Friday live",
      currency: this.changes.settings?.currency ?? "USD",
      startedAt: this.getTimestamp(-53),
      endedAt: null,
      fieldUpdatedAt: createGroupTimestamps(SESSION_MERGE_GROUPS, this.now),
      ...fields,
    }
    this.changes.sessions.push(session)
    return session
  }

  addCustomer(name: string, phone: string | null = null): Customer {
    const customer = {
      id: randomUUID(),
      name,
      phone,
      lastUsedAt: this.getTimestamp(-1 - this.changes.customers.length),
      fieldUpdatedAt: createGroupTimestamps(CUSTOMER_MERGE_GROUPS, this.now),
    }
    this.changes.customers.push(customer)
    return customer
  }

  addOrder(session: LiveSession, { minutesLeft = 20, ...fields }: OrderFields): Order {
    const { customerName, status = "pending" } = fields
    const customer =
      this.changes.customers.find(({ name }) => name === customerName) ??
      this.addCustomer(customerName)
    const reservedAt = this.getTimestamp(minutesLeft - WINDOW_MINUTES)
    const closedAt = this.getTimestamp(Math.min(minutesLeft, 0))
    const order: Order = {
      id: randomUUID(),
      sessionId: session.id,
      customerId: customer.id,
      itemCode: null,
      priceMinor: 1000,
      status,
      reservedAt,
      deadlineAt: status === "waitlisted" ? reservedAt : this.getTimestamp(minutesLeft),
      extensionsCount: 0,
      paidAt: status === "paid" ? closedAt : null,
      cancelledAt: status === "cancelled" ? closedAt : null,
      cancelReason: null,
      messageSentAt: null,
      updatedAt: this.getTimestamp(0),
      fieldUpdatedAt: createGroupTimestamps(ORDER_MERGE_GROUPS, this.now),
      ...fields,
    }
    this.changes.orders.push(order)
    this.addEvent(order, "created", order.reservedAt)
    if (status === "paid" || status === "cancelled") this.addEvent(order, status, closedAt)
    return order
  }

  addEvent(
    order: Order,
    type: OrderEvent["type"],
    at: string,
    minutes: number | null = null,
  ): void {
    this.changes.events.push({ id: randomUUID(), orderId: order.id, type, minutes, at })
  }
}
