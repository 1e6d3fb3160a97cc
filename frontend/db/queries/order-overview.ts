import { and, asc, eq } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { orders } from "@/db/schema"
import { isNonEmpty } from "@/lib/collections"
import { isPending } from "@/lib/order-rules"
import type { Customer, LiveSession, OrderEvent } from "@/lib/records"

import { getCustomer, isOrderOf, listCustomerOpenOrders } from "./customers"
import { addClaimDetails, type ListedOrder } from "./order-lists"
import {
  findOrder,
  hasStatus,
  listOrderEvents,
  listOrders,
  selectOrders,
  type StoredOrder,
} from "./orders"
import { getSession } from "./sessions"

export type OrderOverview = {
  order: ListedOrder
  events: OrderEvent[]
  session: LiveSession
  customer: Customer
  /** The customer's pending orders in this order's session. */
  customerPendingOrders: StoredOrder[]
}

/** One `orderId` stands for all of its customer's orders with its status in its session. */
export type MessageScope = { orderId: string } | { orderIds: string[] }

export type MessageSubject = {
  customer: Customer
  orders: [StoredOrder, ...StoredOrder[]]
  events: OrderEvent[]
}

export async function findOrderOverview(
  tx: Transaction,
  orderId: string,
): Promise<OrderOverview | null> {
  const [order] = await addClaimDetails(tx, await listOrders(tx, [orderId]))
  if (!order) return null
  const openOrders = await listCustomerOpenOrders(tx, order.canonicalCustomerId)
  return {
    order,
    events: await listOrderEvents(tx, [orderId]),
    session: await getSession(tx, order.sessionId),
    customer: await getCustomer(tx, order.canonicalCustomerId),
    customerPendingOrders: openOrders.filter(
      ({ status, sessionId }) => status === "pending" && sessionId === order.sessionId,
    ),
  }
}

async function listScopeOrders(tx: Transaction, scope: MessageScope): Promise<StoredOrder[]> {
  if ("orderIds" in scope) return listOrders(tx, scope.orderIds)
  const order = await findOrder(tx, scope.orderId)
  if (!order) return []
  return selectOrders(tx)
    .where(
      and(
        isOrderOf(order.canonicalCustomerId),
        hasStatus(order.status),
        eq(orders.sessionId, order.sessionId),
      ),
    )
    .orderBy(asc(orders.reservedAt), asc(orders.rowId))
}

/**
 * Takes the scope's pending orders, or its paid ones when none is pending. A message has one total,
 * so it lists only those in the currency of the earliest.
 */
export async function findMessageSubject(
  tx: Transaction,
  scope: MessageScope,
): Promise<MessageSubject | null> {
  const scopeOrders = await listScopeOrders(tx, scope)
  const status = scopeOrders.some(isPending) ? "pending" : "paid"
  const candidates = scopeOrders.filter((order) => order.status === status)
  const listedOrders = candidates.filter((order) => order.currency === candidates[0]?.currency)
  if (!isNonEmpty(listedOrders)) return null
  return {
    customer: await getCustomer(tx, listedOrders[0].canonicalCustomerId),
    orders: listedOrders,
    events: await listOrderEvents(
      tx,
      listedOrders.map((order) => order.id),
    ),
  }
}
