// Writes records as given, for local actions and sync alike. Nothing here touches the outbox.
import { eq, getTableColumns, gt, sql, type SQL } from "drizzle-orm"
import { toSnakeCase } from "drizzle-orm/casing"
import { alias, type SQLiteTable } from "drizzle-orm/sqlite-core"

import { resolveCanonicalId } from "@/lib/customer-merges"
import { getLatestTimestamp } from "@/lib/merge-groups"
import { getSortKey } from "@/lib/order-rules"
import type { Customer, LiveSession, Order, OrderEvent, Settings } from "@/lib/records"
import { getOrderSearchTerms, listSuffixes } from "@/lib/search-terms"
import { getDescriptionKey, getItemCodeKey, getNameKey, getSearchKey } from "@/lib/text"

import type { Transaction } from "./database"
import { insertRows, isInList } from "./json-parameters"
import { customers, deletedOrders, orderEvents, orders, sessions, settings } from "./schema"

export async function saveSettings(tx: Transaction, record: Settings): Promise<void> {
  await tx.update(settings).set(record)
}

export async function saveSessions(tx: Transaction, records: LiveSession[]): Promise<void> {
  if (records.length === 0) return
  await insertRows(tx, sessions, records).onConflictDoUpdate({
    target: sessions.id,
    set: buildOverwriteSet(sessions),
  })
}

export async function saveCustomers(tx: Transaction, records: Customer[]): Promise<void> {
  if (records.length === 0) return
  const rows = records.map((customer) => {
    const searchKey = getSearchKey(customer.name)
    return {
      ...customer,
      nameKey: getNameKey(customer.name),
      searchKey,
      searchSuffixes: listSuffixes(searchKey),
      canonicalId: customer.id,
    }
  })
  await insertRows(tx, customers, rows).onConflictDoUpdate({
    target: customers.id,
    set: buildOverwriteSet(customers),
  })
  await updateCanonicalIds(tx)
}

export async function saveOrders(tx: Transaction, records: Order[]): Promise<void> {
  if (records.length === 0) return
  const rows = records.map((order) => ({
    ...order,
    updatedAt: getLatestTimestamp(order),
    itemCodeKey: order.itemCode ? getItemCodeKey(order.itemCode) : null,
    descriptionKey: getDescriptionKey(order.itemDescription),
    sortKey: getSortKey(order),
    searchTerms: getOrderSearchTerms(order),
  }))
  await insertRows(tx, orders, rows).onConflictDoUpdate({
    target: orders.id,
    set: buildOverwriteSet(orders),
  })
}

export async function saveEvents(tx: Transaction, records: OrderEvent[]): Promise<void> {
  if (records.length === 0) return
  await insertRows(tx, orderEvents, records).onConflictDoNothing()
}

export async function deleteEvents(tx: Transaction, eventIds: string[]): Promise<void> {
  await tx.delete(orderEvents).where(isInList(orderEvents.id, eventIds))
}

/** The orders' events stay until the server acknowledges the deletion. */
export async function replaceOrdersWithTombstones(
  tx: Transaction,
  orderIds: string[],
): Promise<void> {
  if (orderIds.length === 0) return
  await tx.delete(orders).where(isInList(orders.id, orderIds))
  const tombstones = orderIds.map((id) => ({ id }))
  await insertRows(tx, deletedOrders, tombstones).onConflictDoNothing()
}

export async function deleteTombstones(tx: Transaction, orderIds: string[]): Promise<void> {
  await tx.delete(deletedOrders).where(isInList(deletedOrders.id, orderIds))
}

/** Returns an upsert's SET clause, which takes each column but the keys from the inserted row. */
function buildOverwriteSet(table: SQLiteTable): Record<string, SQL> {
  const keys = Object.keys(getTableColumns(table)).filter((key) => key !== "id" && key !== "rowId")
  return Object.fromEntries(keys.map((key) => [key, sql.raw(`excluded.${toSnakeCase(key)}`)]))
}

/** A merge counts only once its target is stored, so the customer is never listed under nobody. */
async function updateCanonicalIds(tx: Transaction): Promise<void> {
  const targets = alias(customers, "targets")
  const merges = await tx
    .select({ id: customers.id, canonicalId: customers.canonicalId, targetId: targets.id })
    .from(customers)
    .innerJoin(targets, eq(targets.id, customers.mergedIntoId))
    // Unlike IS NOT NULL, a range makes SQLite use the index.
    .where(gt(customers.mergedIntoId, ""))
  const mergedIntoIds = new Map(merges.map((merge) => [merge.id, merge.targetId]))

  for (const merge of merges) {
    const canonicalId = resolveCanonicalId(merge.id, mergedIntoIds)
    if (canonicalId === merge.canonicalId) continue
    await tx.update(customers).set({ canonicalId }).where(eq(customers.id, merge.id))
  }
}
