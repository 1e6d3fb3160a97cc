// Orders grouped by customer and currency, for collecting and packing.
import {
  and,
  asc,
  countDistinct,
  desc,
  eq,
  gt,
  gte,
  inArray,
  max,
  min,
  sql,
  type SQL,
} from "drizzle-orm"

import { getOnlyRow, type Transaction } from "@/db/database"
import { customers, orders, sessions, sessionTotals } from "@/db/schema"
import { isNonEmpty } from "@/lib/collections"
import type { Amount } from "@/lib/records"

import { countCustomers } from "./customers"
import { isPendingOrder, selectOrders, type StoredOrder } from "./orders"
import { listStatusTotals } from "./sessions"

export type CustomerOrders = {
  customerId: string
  customerName: string
  currency: string
  /** Earliest deadline first. */
  orders: [StoredOrder, ...StoredOrder[]]
}

export type CustomerTotals = {
  owedTotals: Amount[]
  owingCount: number
  unmessagedCount: number
  paidCount: number
  customerCount: number
}

type GroupSelection = { condition: SQL; having?: SQL; orderBy: SQL; limit: number }

const isUnmessagedOrder = sql`${orders.messageSentAt} is null`

/** Matches the orders paid since the start of the latest session that has a payment. */
function isRecentlyPaidOrder(tx: Transaction): SQL {
  const startedAt = tx
    .select({ startedAt: max(sessions.startedAt) })
    .from(sessions)
    .innerJoin(sessionTotals, eq(sessionTotals.sessionId, sessions.id))
    .where(and(eq(sessionTotals.status, "paid"), gt(sessionTotals.orderCount, 0)))
  return gte(orders.paidAt, startedAt)
}

async function listCustomerOrders(
  tx: Transaction,
  { condition, having, orderBy, limit }: GroupSelection,
): Promise<CustomerOrders[]> {
  const groups = await tx
    .select({
      customerId: customers.canonicalId,
      customerName: sql<string>`(select name from customers as canonical where id = ${customers.canonicalId})`,
      currency: sessions.currency,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(condition)
    .groupBy(customers.canonicalId, sessions.currency)
    .having(having)
    .orderBy(orderBy)
    .limit(limit)
  const customerIds = groups.map((group) => group.customerId)
  const rows = await selectOrders(tx)
    .where(and(condition, inArray(customers.canonicalId, customerIds)))
    .orderBy(asc(orders.deadlineAt))

  return groups.flatMap((group) => {
    const groupOrders = rows.filter(
      (order) =>
        order.canonicalCustomerId === group.customerId && order.currency === group.currency,
    )
    return isNonEmpty(groupOrders) ? [{ ...group, orders: groupOrders }] : []
  })
}

/** Pending orders of all sessions, most urgent customer first. */
export function listOwingCustomers(tx: Transaction, limit: number): Promise<CustomerOrders[]> {
  return listCustomerOrders(tx, {
    condition: isPendingOrder,
    orderBy: asc(min(orders.deadlineAt)),
    limit,
  })
}

export function listPaidCustomers(tx: Transaction, limit: number): Promise<CustomerOrders[]> {
  return listCustomerOrders(tx, {
    condition: isRecentlyPaidOrder(tx),
    orderBy: desc(max(orders.paidAt)),
    limit,
  })
}

/** Returns the most urgent customer who has a pending order that no message has listed. */
export async function findNextUnmessagedCustomer(tx: Transaction): Promise<CustomerOrders | null> {
  const [customer] = await listCustomerOrders(tx, {
    condition: isPendingOrder,
    having: sql`max(${isUnmessagedOrder})`,
    orderBy: asc(min(orders.deadlineAt)),
    limit: 1,
  })
  return customer ?? null
}

async function countCustomersWithOrders(
  tx: Transaction,
  condition: SQL | undefined,
): Promise<number> {
  const customerIds = tx.select({ id: orders.customerId }).from(orders).where(condition)
  const rows = await tx
    .select({ customerCount: countDistinct(customers.canonicalId) })
    .from(customers)
    .where(inArray(customers.id, customerIds))
  return getOnlyRow(rows).customerCount
}

export async function getCustomerTotals(tx: Transaction): Promise<CustomerTotals> {
  return {
    owedTotals: await listStatusTotals(tx, "pending"),
    owingCount: await countCustomersWithOrders(tx, isPendingOrder),
    unmessagedCount: await countCustomersWithOrders(tx, and(isPendingOrder, isUnmessagedOrder)),
    paidCount: await countCustomersWithOrders(tx, isRecentlyPaidOrder(tx)),
    customerCount: await countCustomers(tx),
  }
}
