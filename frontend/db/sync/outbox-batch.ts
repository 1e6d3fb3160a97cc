// Reads the changes that the next request sends.
import { and, eq, notInArray, sql, type SQL } from "drizzle-orm"

import { customerColumns, orderColumns } from "@/db/columns"
import type { Transaction } from "@/db/database"
import { isInList } from "@/db/json-parameters"
import {
  customers,
  deletedOrders,
  orderEvents,
  orders,
  outbox,
  sessions,
  syncDeferrals,
  type OutboxRecordType,
} from "@/db/schema"
import { getSettings } from "@/db/singletons"
import type { components } from "@/services/api/schema.generated"

import type { SentRow } from "./outbox-results"

type Schemas = components["schemas"]

export type OutboxBatch = { rows: SentRow[]; changes: Schemas["SyncChanges"] }

export const MAX_BATCH_SIZE = 500

/** Parents come first, so that no record is sent before one that it refers to. */
const RECORD_TYPES: Schemas["RecordType"][] = ["settings", "session", "customer", "order", "event"]

function isSendable(tx: Transaction): SQL | undefined {
  const deferredOrderIds = tx.select({ orderId: syncDeferrals.orderId }).from(syncDeferrals)
  return and(
    // The unary plus makes SQLite search by record type instead of by the failure index.
    sql`+${outbox.failureReason} is null`,
    notInArray(sql`coalesce(${orderEvents.orderId}, ${outbox.recordId})`, deferredOrderIds),
  )
}

/** Leaves out failed records, and orders deferred for Undo together with their events. */
export function listSendableRows(
  tx: Transaction,
  recordType: OutboxRecordType,
  limit: number,
): Promise<SentRow[]> {
  return tx
    .select({ recordType: outbox.recordType, recordId: outbox.recordId, revision: outbox.revision })
    .from(outbox)
    .leftJoin(orderEvents, eq(orderEvents.id, outbox.recordId))
    .where(and(eq(outbox.recordType, recordType), isSendable(tx)))
    .limit(limit)
}

async function readChanges(
  tx: Transaction,
  recordType: Schemas["RecordType"],
  ids: string[],
): Promise<Schemas["SyncChanges"]> {
  switch (recordType) {
    case "settings": {
      const { qrImageHash, hasPassword, ...settings } = await getSettings(tx)
      return { settings }
    }
    case "session":
      return { sessions: await tx.select().from(sessions).where(isInList(sessions.id, ids)) }
    case "customer":
      return {
        customers: await tx
          .select(customerColumns)
          .from(customers)
          .where(isInList(customers.id, ids)),
      }
    case "order": {
      const tombstones = await tx
        .select()
        .from(deletedOrders)
        .where(isInList(deletedOrders.id, ids))
      return {
        orders: await tx.select(orderColumns).from(orders).where(isInList(orders.id, ids)),
        deletedOrderIds: tombstones.map(({ id }) => id),
      }
    }
    case "event":
      return { events: await tx.select().from(orderEvents).where(isInList(orderEvents.id, ids)) }
  }
}

export async function isOutboxEmpty(tx: Transaction): Promise<boolean> {
  const rows = await tx.select({ revision: outbox.revision }).from(outbox).limit(1)
  return rows.length === 0
}

async function listQueuedRecordTypes(tx: Transaction): Promise<Schemas["RecordType"][]> {
  const rows = await tx.values<[Schemas["RecordType"]]>(sql`
    select value from json_each(${JSON.stringify(RECORD_TYPES)})
    where exists (select 1 from ${outbox} where ${outbox.recordType} = value) order by key`)
  return rows.flat()
}

export async function readOutboxBatch(tx: Transaction): Promise<OutboxBatch> {
  const batch: OutboxBatch = { rows: [], changes: {} }
  for (const recordType of await listQueuedRecordTypes(tx)) {
    const rows = await listSendableRows(tx, recordType, MAX_BATCH_SIZE - batch.rows.length)
    if (rows.length === 0) continue
    const ids = rows.map((row) => row.recordId)
    batch.rows.push(...rows)
    Object.assign(batch.changes, await readChanges(tx, recordType, ids))
  }
  return batch
}
