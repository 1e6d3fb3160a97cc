import { and, asc, desc, eq, gt, inArray, lte, min, sql, type SQL } from "drizzle-orm"

import { orderColumns } from "@/db/columns"
import { getOnlyRow, type Transaction } from "@/db/database"
import { isInList } from "@/db/json-parameters"
import { customers, orderEvents, orders, sessions } from "@/db/schema"
import type { OrderEvent, OrderStatus, PricedOrder } from "@/lib/records"
import { toTimestamp } from "@/lib/timestamp"

/** `canonicalCustomerId` is the same for all spellings of a customer that were merged. */
export type StoredOrder = PricedOrder & { canonicalCustomerId: string }

export type PendingOrder = Pick<
  PricedOrder,
  "id" | "status" | "deadlineAt" | "customerName" | "itemDescription" | "priceMinor" | "currency"
>

/** Inlined, because a bound status would make SQLite recompile the statement for a partial index. */
export function hasStatus(status: OrderStatus): SQL {
  return eq(orders.status, status).inlineParams()
}

export const isPendingOrder = hasStatus("pending")
export const isHolderOrder = inArray(orders.status, ["pending", "paid"])

export function isLateOrder(now: number): SQL | undefined {
  return and(isPendingOrder, lte(orders.deadlineAt, toTimestamp(now)))
}

/** An order is listed once its session and customer have arrived too. */
export function selectOrders(tx: Transaction) {
  return tx
    .select({
      ...orderColumns,
      currency: sessions.currency,
      canonicalCustomerId: customers.canonicalId,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
}

/** Returns the orders that exist among `orderIds`, by claim time. */
export function listOrders(tx: Transaction, orderIds: string[]): Promise<StoredOrder[]> {
  return selectOrders(tx)
    .where(isInList(orders.id, orderIds))
    .orderBy(asc(orders.reservedAt), asc(orders.rowId))
}

export async function findOrder(tx: Transaction, orderId: string): Promise<StoredOrder | null> {
  const [order] = await listOrders(tx, [orderId])
  return order ?? null
}

/** Newest first. */
export function listOrderEvents(tx: Transaction, orderIds: string[]): Promise<OrderEvent[]> {
  return tx
    .select()
    .from(orderEvents)
    .where(isInList(orderEvents.orderId, orderIds))
    .orderBy(desc(orderEvents.at), desc(sql`rowid`))
}

export function listPendingOrders(tx: Transaction): Promise<PendingOrder[]> {
  const { id, status, deadlineAt, customerName, itemDescription, priceMinor } = orders
  return tx
    .select({
      id,
      status,
      deadlineAt,
      customerName,
      itemDescription,
      priceMinor,
      currency: sessions.currency,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .where(isPendingOrder)
}

export async function listPendingOrderIds(tx: Transaction, sessionId: string): Promise<string[]> {
  const rows = await tx
    .select({ id: orders.id })
    .from(orders)
    .where(and(isPendingOrder, eq(orders.sessionId, sessionId)))
  return rows.map((row) => row.id)
}

export async function countLateOrders(tx: Transaction, now: number): Promise<number> {
  return tx.$count(orders, isLateOrder(now))
}

export async function findNextDeadline(tx: Transaction, now: number): Promise<string | null> {
  const rows = await tx
    .select({ deadlineAt: min(orders.deadlineAt) })
    .from(orders)
    .where(and(isPendingOrder, gt(orders.deadlineAt, toTimestamp(now))))
  return getOnlyRow(rows).deadlineAt
}
