import { and, count, desc, eq, inArray, ne, sql, sum, type SQL } from "drizzle-orm"

import { customerColumns } from "@/db/columns"
import { getOnlyRow, type Transaction } from "@/db/database"
import { customers, orders, sessions } from "@/db/schema"
import type { Amount, Customer } from "@/lib/records"
import { getNameKey } from "@/lib/text"

import {
  isOrderOf,
  listCustomerOpenOrders,
  listCustomerSummaries,
  type CustomerSummary,
} from "./customers"
import { hasStatus, selectOrders, type StoredOrder } from "./orders"

export type CustomerProfile = CustomerSummary & {
  openOrders: StoredOrder[]
  paidTotals: Amount[]
  /** The other spellings that were merged into this customer. */
  mergedCustomers: Customer[]
  /** A separate customer with the same name, which another phone created. */
  duplicateCustomer: Customer | null
}

export type CustomerSession = Amount & { id: string; title: string; orderCount: number }

function isClosedOrderOf(customerId: string): SQL | undefined {
  return and(isOrderOf(customerId), inArray(orders.status, ["paid", "cancelled"]))
}

/** Returns the profile of the customer that `customerId` is, or was merged into. */
export async function getCustomerProfile(
  tx: Transaction,
  customerId: string,
): Promise<CustomerProfile> {
  const canonicalId = tx
    .select({ id: customers.canonicalId })
    .from(customers)
    .where(eq(customers.id, customerId))
  const summary = getOnlyRow(await listCustomerSummaries(tx, canonicalId))

  const paidTotals = await tx
    .select({ currency: sessions.currency, totalMinor: sum(orders.priceMinor).mapWith(Number) })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .where(and(isOrderOf(summary.id), hasStatus("paid")))
    .groupBy(sessions.currency)
  const mergedCustomers = await tx
    .select(customerColumns)
    .from(customers)
    .where(and(eq(customers.canonicalId, summary.id), ne(customers.id, summary.id)))
  const [duplicateCustomer] = await tx
    .select(customerColumns)
    .from(customers)
    .where(
      and(eq(customers.nameKey, getNameKey(summary.name)), ne(customers.canonicalId, summary.id)),
    )

  return {
    ...summary,
    openOrders: await listCustomerOpenOrders(tx, summary.id),
    paidTotals,
    mergedCustomers,
    duplicateCustomer: duplicateCustomer ?? null,
  }
}

/** Returns the sessions in which the customer has closed orders, with the paid total of each. */
export function listCustomerSessions(
  tx: Transaction,
  customerId: string,
  limit: number,
): Promise<CustomerSession[]> {
  return tx
    .select({
      id: sessions.id,
      title: sessions.title,
      currency: sessions.currency,
      orderCount: count(),
      totalMinor: sql<number>`sum(iif(${hasStatus("paid")}, ${orders.priceMinor}, 0))`,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .where(isClosedOrderOf(customerId))
    .groupBy(sessions.id)
    .orderBy(desc(sessions.startedAt))
    .limit(limit)
}

export function listCustomerClosedOrders(
  tx: Transaction,
  customerId: string,
  sessionId: string,
): Promise<StoredOrder[]> {
  return selectOrders(tx)
    .where(and(isClosedOrderOf(customerId), eq(orders.sessionId, sessionId)))
    .orderBy(desc(orders.reservedAt))
}
