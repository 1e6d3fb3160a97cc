import {
  and,
  asc,
  desc,
  eq,
  gt,
  gte,
  inArray,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm"

import { customerColumns } from "@/db/columns"
import { getOnlyRow, type Transaction } from "@/db/database"
import { customers, orders } from "@/db/schema"
import type { Customer } from "@/lib/records"
import { getNameKey } from "@/lib/text"

import { hasStatus, isPendingOrder, selectOrders, type StoredOrder } from "./orders"

export type CustomerSummary = Pick<Customer, "id" | "name" | "phone"> & {
  pendingCount: number
  paidCount: number
  neverPaidCount: number
}

/** Cancelled after its timer ran out. A waitlisted order has no timer: its two times are equal. */
const isNeverPaidOrder = and(
  hasStatus("cancelled"),
  gte(orders.cancelledAt, orders.deadlineAt),
  gt(orders.deadlineAt, orders.reservedAt),
)

/** Matches the orders of a customer and of every spelling that was merged into it. */
export function isOrderOf(canonicalId: SQLWrapper | string): SQL {
  return inArray(
    orders.customerId,
    sql`(select id from customers as spellings where canonical_id = ${canonicalId})`,
  )
}

export async function getCustomer(tx: Transaction, customerId: string): Promise<Customer> {
  return getOnlyRow(
    await tx.select(customerColumns).from(customers).where(eq(customers.id, customerId)),
  )
}

/** Returns the customer that `customerId` is, or was merged into. */
export async function getCanonicalCustomer(tx: Transaction, customerId: string): Promise<Customer> {
  const rows = await tx
    .select({ canonicalId: customers.canonicalId })
    .from(customers)
    .where(eq(customers.id, customerId))
  return getCustomer(tx, getOnlyRow(rows).canonicalId)
}

/** Returns the customer that a typed `name` stands for, following merges. */
export async function findCustomerByName(tx: Transaction, name: string): Promise<Customer | null> {
  const canonicalIds = tx
    .select({ id: customers.canonicalId })
    .from(customers)
    .where(eq(customers.nameKey, getNameKey(name)))
  const [customer] = await tx
    .select(customerColumns)
    .from(customers)
    .where(inArray(customers.id, canonicalIds))
    .orderBy(desc(customers.lastUsedAt))
  return customer ?? null
}

/** Most recent first. */
export function listCustomerSummaries(
  tx: Transaction,
  customerIds: SQLWrapper,
): Promise<CustomerSummary[]> {
  const countOrders = (condition: SQL | undefined) =>
    tx.$count(orders, and(isOrderOf(customers.id), condition))
  return tx
    .select({
      id: customers.id,
      name: customers.name,
      phone: customers.phone,
      pendingCount: countOrders(isPendingOrder),
      paidCount: countOrders(hasStatus("paid")),
      neverPaidCount: countOrders(isNeverPaidOrder),
    })
    .from(customers)
    .where(inArray(customers.id, customerIds))
    .orderBy(desc(customers.lastUsedAt))
}

export async function countCustomers(tx: Transaction): Promise<number> {
  const isMerged = and(gt(customers.mergedIntoId, ""), ne(customers.canonicalId, customers.id))
  return (await tx.$count(customers)) - (await tx.$count(customers, isMerged))
}

/** Returns the customer's pending and waitlisted orders, by claim time. */
export function listCustomerOpenOrders(
  tx: Transaction,
  customerId: string,
): Promise<StoredOrder[]> {
  return selectOrders(tx)
    .where(and(isOrderOf(customerId), inArray(orders.status, ["pending", "waitlisted"])))
    .orderBy(asc(orders.reservedAt), asc(orders.rowId))
}
