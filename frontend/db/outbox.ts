import { and, eq, sql } from "drizzle-orm"

import type { Transaction } from "./database"
import { insertRows, isInList } from "./json-parameters"
import { outbox, type OutboxRecordType } from "./schema"

/** The `recordId` of the settings and of the QR image. */
export const SINGLETON_RECORD_ID = ""

/** Queuing a record again increases its revision and clears its failure mark. */
export async function enqueueRecords(
  tx: Transaction,
  recordType: OutboxRecordType,
  recordIds: string[],
): Promise<void> {
  const rows = recordIds.map((recordId) => ({ recordType, recordId, revision: 1 }))
  await insertRows(tx, outbox, rows).onConflictDoUpdate({
    target: [outbox.recordType, outbox.recordId],
    set: { revision: sql`${outbox.revision} + 1`, failureReason: null, failureField: null },
  })
}

export async function dequeueRecords(
  tx: Transaction,
  recordType: OutboxRecordType,
  recordIds: string[],
): Promise<void> {
  await tx
    .delete(outbox)
    .where(and(eq(outbox.recordType, recordType), isInList(outbox.recordId, recordIds)))
}

export async function isQueued(
  tx: Transaction,
  recordType: OutboxRecordType,
  recordId: string,
): Promise<boolean> {
  return (
    (await tx.$count(
      outbox,
      and(eq(outbox.recordType, recordType), eq(outbox.recordId, recordId)),
    )) > 0
  )
}
