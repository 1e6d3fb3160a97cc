// One POST /sync: its request, and what its response or its refusal does to the database.
import isEqual from "fast-deep-equal"

import { SINGLETON_RECORD_ID } from "@/db/outbox"
import { getSyncState, saveSyncState, type SyncState } from "@/db/singletons"
import type { OutboxBatch } from "@/db/sync/outbox-batch"
import { acknowledgeRows, markRowFailed, type SentRow } from "@/db/sync/outbox-results"
import { resetSync } from "@/db/sync/reset"
import { applyServerRecords, type SyncRecords } from "@/db/sync/server-records"
import { hasErrorCode, type RequestError } from "@/services/api/request-error"
import type { components } from "@/services/api/schema.generated"

import { countRecords, splitRecords } from "./record-chunks"
import type { SyncContext } from "./sync-context"

type Schemas = components["schemas"]

type TimedResponse = Schemas["SyncResponse"] & { clockOffsetMs: number | null }

type ExchangeResult = { hasMore: boolean; receivedOrderCount: number }

const MAX_CLOCK_SAMPLE_DURATION_MS = 5_000
/** A smaller change of the offset is latency noise, and not worth a write of its own. */
const CLOCK_OFFSET_TOLERANCE_MS = 1_000

function sendTimedRequest(
  { gateway, authorizeRequest, getNow }: SyncContext,
  request: Schemas["SyncRequest"],
): Promise<TimedResponse> {
  return authorizeRequest(async (accessToken) => {
    const startTime = getNow()
    const response = await gateway.syncRecords(accessToken, request)
    const durationMs = getNow() - startTime
    const offsetMs = Math.round(Date.parse(response.serverTime) - (startTime + durationMs / 2))
    // The duration is negative when the clock was set back during the request.
    const isReliable = durationMs >= 0 && durationMs <= MAX_CLOCK_SAMPLE_DURATION_MS
    return { ...response, clockOffsetMs: isReliable ? offsetMs : null }
  })
}

function hasStateChanged(previous: SyncState, next: SyncState): boolean {
  return (
    next.cursor !== previous.cursor ||
    next.hasCompletedFirstSync !== previous.hasCompletedFirstSync ||
    Math.abs(next.clockOffsetMs - previous.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS
  )
}

/** True for the usual response to a push, which holds nothing but the records as they were sent. */
function isEcho(records: SyncRecords, changes: Schemas["SyncChanges"]): boolean {
  const indexRecords = ({ sessions, customers, orders, events }: Schemas["SyncChanges"]) =>
    Object.fromEntries(
      [sessions, customers, orders, events].flatMap(
        (list) => list?.map((record) => [record.id, record]) ?? [],
      ),
    )
  return (
    records.settings === null &&
    records.deletedOrderIds.length === 0 &&
    isEqual(indexRecords(records), indexRecords(changes))
  )
}

/** The cursor is stored last, so an interruption only repeats the page. */
async function applySyncResponse(
  { database, reportChange, reportOutboxChange }: SyncContext,
  records: SyncRecords,
  batch: OutboxBatch,
  nextState: SyncState,
): Promise<void> {
  const { chunks, remainder } = splitRecords(records, batch.rows)
  for (const chunk of chunks) {
    await database.write((tx) => applyServerRecords(tx, chunk))
    reportChange()
    // A tap's write and the reads that follow it go before the next chunk.
    await database.waitUntilIdle()
  }
  await database.write(async (tx) => {
    await acknowledgeRows(tx, batch.rows)
    await applyServerRecords(tx, remainder)
    await saveSyncState(tx, nextState)
  })
  if (isEcho(records, batch.changes)) reportOutboxChange()
  else reportChange()
}

async function markInvalidRecords(
  { database }: SyncContext,
  sentRows: SentRow[],
  error: RequestError,
): Promise<void> {
  const failures = error.invalidRecords.flatMap(({ type, id, reason, field }) => {
    const recordId = id ?? SINGLETON_RECORD_ID
    const row = sentRows.find((sent) => sent.recordType === type && sent.recordId === recordId)
    return row ? [{ row, failureReason: reason, failureField: field }] : []
  })
  // The same request would be refused again, so it waits for the backoff.
  if (failures.length === 0) throw error
  await database.write(async (tx) => {
    for (const { row, ...failure } of failures) await markRowFailed(tx, row, failure)
  })
}

export async function exchangeRecords(
  context: SyncContext,
  batch: OutboxBatch,
): Promise<ExchangeResult> {
  const { database, reportChange } = context
  const { rows, changes } = batch
  const state = await database.read(getSyncState)

  let response: TimedResponse
  try {
    response = await sendTimedRequest(context, { cursor: state.cursor, changes })
  } catch (error) {
    if (hasErrorCode(error, "invalid_records")) await markInvalidRecords(context, rows, error)
    else if (hasErrorCode(error, "cursor_invalid") && state.cursor) await database.write(resetSync)
    else throw error
    reportChange()
    return { hasMore: true, receivedOrderCount: 0 }
  }

  const { records, hasMore } = response
  const nextState: SyncState = {
    cursor: response.cursor,
    clockOffsetMs: response.clockOffsetMs ?? state.clockOffsetMs,
    hasCompletedFirstSync: state.hasCompletedFirstSync || !hasMore,
  }
  if (rows.length > 0 || countRecords(records) > 0) {
    await applySyncResponse(context, records, batch, nextState)
  } else if (hasStateChanged(state, nextState)) {
    await database.write((tx) => saveSyncState(tx, nextState))
  }
  return { hasMore, receivedOrderCount: records.orders.length }
}
