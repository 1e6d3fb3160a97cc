import { and, eq, isNull, ne, sql } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { customers, orderEvents, orders, outbox, sessions } from "@/db/schema"

import { countCustomers } from "./customers"

export type OutboxCounts = { queuedCount: number; failedCount: number }

export type FailedRecord = Omit<typeof outbox.$inferSelect, "revision"> & {
  /** The order's item and customer, the customer's name or the session's title. */
  label: string | null
}

export type RecordCounts = { sessionCount: number; orderCount: number; customerCount: number }

/** An event that only waits for its order is no failure of its own. */
const isReportedFailure = and(
  sql`${outbox.failureReason} > ''`,
  sql`not (${and(eq(outbox.recordType, "event"), eq(outbox.failureReason, "missing_parent"))})`,
)

/** An event is part of its order's change, so events are not counted as queued. */
export async function getOutboxCounts(tx: Transaction): Promise<OutboxCounts> {
  return {
    queuedCount: await tx.$count(
      outbox,
      and(isNull(outbox.failureReason), ne(outbox.recordType, "event")),
    ),
    failedCount: await tx.$count(outbox, isReportedFailure),
  }
}

export function listFailedRecords(tx: Transaction): Promise<FailedRecord[]> {
  const { recordType, recordId, failureReason, failureField } = outbox
  const label = sql<string | null>`coalesce(
    ${orders.itemDescription} || ' · ' || ${orders.customerName}, ${customers.name}, ${sessions.title}
  )`
  return tx
    .select({ recordType, recordId, failureReason, failureField, label })
    .from(outbox)
    .leftJoin(orderEvents, eq(orderEvents.id, recordId))
    .leftJoin(orders, eq(orders.id, sql`coalesce(${orderEvents.orderId}, ${recordId})`))
    .leftJoin(customers, eq(customers.id, recordId))
    .leftJoin(sessions, eq(sessions.id, recordId))
    .where(isReportedFailure)
}

export async function getRecordCounts(tx: Transaction): Promise<RecordCounts> {
  return {
    sessionCount: await tx.$count(sessions),
    orderCount: await tx.$count(orders),
    customerCount: await countCustomers(tx),
  }
}
