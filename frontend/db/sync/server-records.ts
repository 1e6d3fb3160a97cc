// Stores the records that the server returned.
import { and, eq, inArray } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { isInList } from "@/db/json-parameters"
import { dequeueRecords, isQueued, SINGLETON_RECORD_ID } from "@/db/outbox"
import {
  replaceOrdersWithTombstones,
  saveCustomers,
  saveEvents,
  saveOrders,
  saveSessions,
  saveSettings,
} from "@/db/records"
import { orderEvents, outbox, settings, type OutboxRecordType } from "@/db/schema"
import type { Settings } from "@/lib/records"
import type { components } from "@/services/api/schema.generated"

import { requeueChildren } from "./outbox-results"

export type SyncRecords = components["schemas"]["SyncRecords"]

async function omitQueuedRecords<Entity extends { id: string }>(
  tx: Transaction,
  recordType: OutboxRecordType,
  records: Entity[],
): Promise<Entity[]> {
  if (records.length === 0) return []
  const ids = records.map(({ id }) => id)
  const queuedRows = await tx
    .select({ id: outbox.recordId })
    .from(outbox)
    .where(and(eq(outbox.recordType, recordType), isInList(outbox.recordId, ids)))
  const queuedIds = new Set(queuedRows.map(({ id }) => id))
  return records.filter(({ id }) => !queuedIds.has(id))
}

async function applySettings(tx: Transaction, record: Settings): Promise<void> {
  if (!(await isQueued(tx, "settings", SINGLETON_RECORD_ID))) return saveSettings(tx, record)
  // These two are read-only, so no local change competes with them.
  await tx
    .update(settings)
    .set({ qrImageHash: record.qrImageHash, hasPassword: record.hasPassword })
}

async function applyDeletions(tx: Transaction, orderIds: string[]): Promise<void> {
  if (orderIds.length === 0) return
  const isDeletedEvent = isInList(orderEvents.orderId, orderIds)
  const eventIds = tx.select({ id: orderEvents.id }).from(orderEvents).where(isDeletedEvent)
  await tx
    .delete(outbox)
    .where(and(eq(outbox.recordType, "event"), inArray(outbox.recordId, eventIds)))
  await tx.delete(orderEvents).where(isDeletedEvent)
  await dequeueRecords(tx, "order", orderIds)
  await replaceOrdersWithTombstones(tx, orderIds)
}

/** Skips each record that has an outbox row: the response to its push brings the merged state. */
export async function applyServerRecords(tx: Transaction, records: SyncRecords): Promise<void> {
  const { sessions, customers, orders } = records
  if (records.settings) await applySettings(tx, records.settings)
  await saveSessions(tx, await omitQueuedRecords(tx, "session", sessions))
  await saveCustomers(tx, await omitQueuedRecords(tx, "customer", customers))
  await saveOrders(tx, await omitQueuedRecords(tx, "order", orders))
  await saveEvents(tx, records.events)
  await applyDeletions(tx, records.deletedOrderIds)

  const parentIds = [...sessions, ...customers, ...orders].map(({ id }) => id)
  await requeueChildren(tx, parentIds)
}
