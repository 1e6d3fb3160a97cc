import { and, asc, eq, ne, sql, type SQL, type SQLWrapper } from "drizzle-orm"
import { alias } from "drizzle-orm/sqlite-core"

import type { Transaction } from "@/db/database"
import { isInList } from "@/db/json-parameters"
import { customers, orders } from "@/db/schema"
import type { Order } from "@/lib/records"
import { getDescriptionKey, getItemCodeKey } from "@/lib/text"

import { selectOrders, type StoredOrder } from "./orders"

export type Item = Pick<Order, "sessionId" | "itemCode" | "itemDescription">

/** An order that is not cancelled, for the same item as the order `subjectId` (or that order itself). */
export type RelatedClaim = Pick<
  StoredOrder,
  "id" | "status" | "customerName" | "canonicalCustomerId"
> & {
  subjectId: string
}

type ItemKeys = Record<"sessionId" | "itemCodeKey" | "descriptionKey", SQLWrapper | string | null>

const CLAIM_ORDER = [asc(orders.reservedAt), asc(orders.id)]

/**
 * Matches the uncancelled orders for an item. Codes are compared when both sides have one, and
 * descriptions otherwise. Each case is a branch of its own, so that each is one index lookup.
 */
function isClaimOn({ sessionId, itemCodeKey, descriptionKey }: ItemKeys): SQL | undefined {
  const sameSession = sql`select row_id from orders where session_id = ${sessionId}`
  return and(
    ne(orders.status, "cancelled"),
    sql`${orders.rowId} in (
      ${sameSession} and item_code_key = ${itemCodeKey}
      union all ${sameSession} and description_key = ${descriptionKey} and item_code_key is null
      union all ${sameSession} and description_key = ${descriptionKey} and ${itemCodeKey} is null
    )`,
  )
}

/** Returns the pending, paid and waitlisted orders for `item`, by claim time. */
export function listItemClaims(tx: Transaction, item: Item): Promise<StoredOrder[]> {
  const keys = {
    sessionId: item.sessionId,
    itemCodeKey: item.itemCode ? getItemCodeKey(item.itemCode) : null,
    descriptionKey: getDescriptionKey(item.itemDescription),
  }
  return selectOrders(tx)
    .where(isClaimOn(keys))
    .orderBy(...CLAIM_ORDER)
}

/** `listItemClaims` for many stored orders in one statement. */
export function listRelatedClaims(tx: Transaction, subjectIds: string[]): Promise<RelatedClaim[]> {
  const subjects = alias(orders, "subjects")
  return tx
    .select({
      subjectId: subjects.id,
      id: orders.id,
      status: orders.status,
      customerName: orders.customerName,
      canonicalCustomerId: customers.canonicalId,
    })
    .from(subjects)
    .innerJoin(orders, isClaimOn(subjects))
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(isInList(subjects.id, subjectIds))
    .orderBy(...CLAIM_ORDER)
}
