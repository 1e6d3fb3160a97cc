// Records in the outbox what the server did with the rows that were sent.
import { and, eq, exists, or, sql, type SQL } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { isInList } from "@/db/json-parameters"
import { orderEvents, orders, outbox } from "@/db/schema"

type OutboxRow = typeof outbox.$inferSelect

export type SentRow = Pick<OutboxRow, "recordType" | "recordId" | "revision">

type Failure = Pick<OutboxRow, "failureReason" | "failureField">

const NO_FAILURE: Failure = { failureReason: null, failureField: null }

/** A record that was edited during the request has a later revision, and does not match. */
function matchesSentRows(rows: SentRow[]): SQL {
  const keys = rows.map((row) => [row.recordType, row.recordId, row.revision])
  return sql`(${outbox.recordType}, ${outbox.recordId}, ${outbox.revision}) in (
    select value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(keys)})
  )`
}

export async function acknowledgeRows(tx: Transaction, rows: SentRow[]): Promise<void> {
  if (rows.length === 0) return
  await tx.delete(outbox).where(matchesSentRows(rows))
}

export async function markRowFailed(
  tx: Transaction,
  row: SentRow,
  failure: Failure,
): Promise<void> {
  await tx
    .update(outbox)
    .set(failure)
    .where(matchesSentRows([row]))
}

export async function clearFailureMarks(tx: Transaction): Promise<void> {
  await tx
    .update(outbox)
    .set(NO_FAILURE)
    .where(sql`${outbox.failureReason} > ''`)
}

/** Clears the `missing_parent` mark of the orders and events that refer to one of `parentIds`. */
export async function requeueChildren(tx: Transaction, parentIds: string[]): Promise<void> {
  if (parentIds.length === 0) return
  const childOrder = tx
    .select({ id: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.id, outbox.recordId),
        or(isInList(orders.sessionId, parentIds), isInList(orders.customerId, parentIds)),
      ),
    )
  const childEvent = tx
    .select({ id: orderEvents.id })
    .from(orderEvents)
    .where(and(eq(orderEvents.id, outbox.recordId), isInList(orderEvents.orderId, parentIds)))
  await tx
    .update(outbox)
    .set(NO_FAILURE)
    .where(
      and(eq(outbox.failureReason, "missing_parent"), or(exists(childOrder), exists(childEvent))),
    )
}
