// Orders grouped by customer and currency, for collecting and packing.
import { and, asc, countDistinct, desc, eq, inArray, sql, type SQL } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "@/db/database"
import { isInList } from "@/db/json-parameters"
import { customers, orders, sessions } from "@/db/schema"
import { isNonEmpty } from "@/lib/collections"
import type { Amount } from "@/lib/records"

import { countCustomers } from "./customers"
import { isHolderOrder, isPendingOrder, selectOrders, type StoredOrder } from "./orders"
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

type GroupSelection = {
  condition: SQL
  /** Must be the order of the index that serves `condition`: a group ranks by its first row there. */
  orderBy: SQL
  groupCondition?: SQL
  limit: number
}

const isUnmessagedOrder = sql`${isPendingOrder} and ${orders.messageSentAt} is null`

/** Looks up only the few customers that were merged, which keeps a count inside one index. */
const canonicalCustomerId = sql`iif(
  ${orders.customerId} in (select id from customers where merged_into_id > ''),
  (select canonical_id from customers where id = ${orders.customerId}),
  ${orders.customerId}
)`

/** Matches the orders paid since the start of the latest session that has a payment. */
const isRecentlyPaidOrder = sql`${orders.paidAt} >= (
  select started_at from live_sessions as latest
  where exists (
    select 1 from session_totals where status = 'paid' and session_id = latest.id and order_count > 0
  )
  order by started_at desc limit 1
)`

async function listCustomerOrders(
  tx: Transaction,
  { condition, orderBy, groupCondition, limit }: GroupSelection,
): Promise<CustomerOrders[]> {
  const groups = await tx
    .selectDistinct({
      customerId: customers.canonicalId,
      customerName: sql<string>`(select name from customers as canonical where id = ${customers.canonicalId})`,
      currency: sessions.currency,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(and(condition, groupCondition))
    .orderBy(orderBy)
    .limit(limit)
  const customerIds = groups.map((group) => group.customerId)
  const spellingIds = tx
    .select({ id: customers.id })
    .from(customers)
    .where(isInList(customers.canonicalId, customerIds))
  const rows = await selectOrders(tx)
    .where(and(condition, isHolderOrder, inArray(orders.customerId, spellingIds)))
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
    orderBy: asc(orders.deadlineAt),
    limit,
  })
}

export function listPaidCustomers(tx: Transaction, limit: number): Promise<CustomerOrders[]> {
  return listCustomerOrders(tx, {
    condition: isRecentlyPaidOrder,
    orderBy: desc(orders.paidAt),
    limit,
  })
}

/** Returns the most urgent customer who has a pending order that no message has listed. */
export async function findNextUnmessagedCustomer(tx: Transaction): Promise<CustomerOrders | null> {
  const unmessagedIds = tx.select({ id: canonicalCustomerId }).from(orders).where(isUnmessagedOrder)
  const [customer] = await listCustomerOrders(tx, {
    condition: isPendingOrder,
    groupCondition: inArray(customers.canonicalId, unmessagedIds),
    orderBy: asc(orders.deadlineAt),
    limit: 1,
  })
  return customer ?? null
}

async function countCustomersWithOrders(tx: Transaction, condition: SQL): Promise<number> {
  const rows = await tx
    .select({ customerCount: countDistinct(canonicalCustomerId) })
    .from(orders)
    .where(condition)
  return getOnlyRow(rows).customerCount
}

export async function getCustomerTotals(tx: Transaction): Promise<CustomerTotals> {
  return {
    owedTotals: await listStatusTotals(tx, "pending"),
    owingCount: await countCustomersWithOrders(tx, isPendingOrder),
    unmessagedCount: await countCustomersWithOrders(tx, isUnmessagedOrder),
    paidCount: await countCustomersWithOrders(tx, isRecentlyPaidOrder),
    customerCount: await countCustomers(tx),
  }
}
