import type { Transaction } from "@/db/database"
import { isNonEmpty } from "@/lib/collections"
import type { Customer, LiveSession, OrderEvent } from "@/lib/records"

import { getCustomer, listCustomerOpenOrders } from "./customers"
import { addClaimDetails, type ListedOrder } from "./order-lists"
import { listOrderEvents, listOrders, type StoredOrder } from "./orders"
import { getSession } from "./sessions"

export type OrderOverview = {
  order: ListedOrder
  events: OrderEvent[]
  session: LiveSession
  customer: Customer
  /** The customer's pending orders in this order's session. */
  customerPendingOrders: StoredOrder[]
}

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

/** Takes the pending orders among `orderIds`, or the paid ones when none is pending. */
export async function findMessageSubject(
  tx: Transaction,
  orderIds: string[],
): Promise<MessageSubject | null> {
  const allOrders = await listOrders(tx, orderIds)
  const status = allOrders.some((order) => order.status === "pending") ? "pending" : "paid"
  const orders = allOrders.filter((order) => order.status === status)
  if (!isNonEmpty(orders)) return null
  return {
    customer: await getCustomer(tx, orders[0].canonicalCustomerId),
    orders,
    events: await listOrderEvents(tx, orderIds),
  }
}
