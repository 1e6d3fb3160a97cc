import {
  createGroupTimestamps,
  CUSTOMER_MERGE_GROUPS,
  ORDER_MERGE_GROUPS,
} from "@/lib/merge-groups"
import type { Customer, Order, OrderEvent } from "@/lib/records"
import type { OrderInput } from "@/lib/validation"

export const MINUTE_MS = 60_000
export const START_TIME = Date.parse("2027-01-08T19:00:00.000Z")

/** Returns the timestamp that is `minutes` after `START_TIME`. */
export function getTimestampAt(minutes: number): string {
  return new Date(START_TIME + minutes * MINUTE_MS).toISOString()
}

export function getIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id)
}

export function buildOrderInput(overrides: Partial<OrderInput> = {}): OrderInput {
  return {
    itemCode: null,
    itemDescription: "Red jacket",
    priceMinor: 1500,
    customerName: "Ana",
    phone: null,
    ...overrides,
  }
}

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: "order-1",
    sessionId: "session-1",
    customerId: "customer-1",
    customerName: "Ana",
    itemDescription: "Red jacket",
    itemCode: null,
    priceMinor: 1500,
    status: "pending",
    reservedAt: getTimestampAt(0),
    deadlineAt: getTimestampAt(30),
    extensionsCount: 0,
    paidAt: null,
    cancelledAt: null,
    cancelReason: null,
    messageSentAt: null,
    updatedAt: getTimestampAt(0),
    fieldUpdatedAt: createGroupTimestamps(ORDER_MERGE_GROUPS, START_TIME),
    ...overrides,
  }
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    id: "customer-1",
    name: "Ana",
    phone: null,
    lastUsedAt: getTimestampAt(0),
    mergedIntoId: null,
    fieldUpdatedAt: createGroupTimestamps(CUSTOMER_MERGE_GROUPS, START_TIME),
    ...overrides,
  }
}

export function buildOrderEvent(overrides: Partial<OrderEvent> = {}): OrderEvent {
  return {
    id: "event-1",
    orderId: "order-1",
    type: "created",
    minutes: null,
    at: getTimestampAt(0),
    ...overrides,
  }
}
