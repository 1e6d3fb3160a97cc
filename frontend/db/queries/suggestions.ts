import { and, desc, eq, sql, type SQL } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { orders } from "@/db/schema"
import { getNextItemCode } from "@/lib/item-code"
import { getDescriptionKey, getItemCodeKey } from "@/lib/text"

import { isHolderOrder, selectOrders, type StoredOrder } from "./orders"

export type ItemSuggestions = {
  nextItemCode: string | null
  /** Ascending, so that a price keeps its position from one claim to the next. */
  recentPricesMinor: number[]
}

const FIRST_ITEM_CODE = "A1"
const RECENT_ORDER_COUNT = 30
const RECENT_PRICE_COUNT = 6

export async function getItemSuggestions(
  tx: Transaction,
  sessionId: string,
): Promise<ItemSuggestions> {
  const recentOrders = await tx
    .select({ itemCode: orders.itemCode, priceMinor: orders.priceMinor })
    .from(orders)
    .where(eq(orders.sessionId, sessionId))
    .orderBy(desc(orders.reservedAt), desc(orders.rowId))
    .limit(RECENT_ORDER_COUNT)

  const candidateCodes = recentOrders.flatMap(
    ({ itemCode }) => getNextItemCode(itemCode ?? "") ?? [],
  )
  const distinctPrices = [...new Set(recentOrders.map((order) => order.priceMinor))]
  return {
    nextItemCode: await findUnusedItemCode(tx, sessionId, [...candidateCodes, FIRST_ITEM_CODE]),
    recentPricesMinor: distinctPrices.slice(0, RECENT_PRICE_COUNT).sort((a, b) => a - b),
  }
}

async function findUnusedItemCode(
  tx: Transaction,
  sessionId: string,
  itemCodes: string[],
): Promise<string | null> {
  for (const itemCode of itemCodes) {
    const hasCode = and(
      eq(orders.sessionId, sessionId),
      eq(orders.itemCodeKey, getItemCodeKey(itemCode)),
    )
    if ((await tx.$count(orders, hasCode)) === 0) return itemCode
  }
  return null
}

async function findLatestHolder(tx: Transaction, condition: SQL): Promise<StoredOrder | null> {
  const [order] = await selectOrders(tx)
    .where(and(isHolderOrder, condition))
    .orderBy(desc(orders.reservedAt), desc(orders.rowId))
    .limit(1)
  return order ?? null
}

/** Returns the order that a second customer most likely means: one with `description`, or the latest. */
export async function findMatchingHolder(
  tx: Transaction,
  sessionId: string,
  description: string,
): Promise<StoredOrder | null> {
  // As a subquery, so that SQLite searches by description instead of scanning by claim time.
  const hasDescription = sql`${orders.rowId} in (
    select row_id from orders
    where session_id = ${sessionId} and description_key = ${getDescriptionKey(description)}
  )`
  const match = description === "" ? null : await findLatestHolder(tx, hasDescription)
  return match ?? findLatestHolder(tx, eq(orders.sessionId, sessionId))
}
