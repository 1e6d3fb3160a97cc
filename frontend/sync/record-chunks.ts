import type { SentRow } from "@/db/sync/outbox-results"
import type { SyncRecords } from "@/db/sync/server-records"

const NO_RECORDS: SyncRecords = {
  settings: null,
  sessions: [],
  customers: [],
  orders: [],
  events: [],
  deletedOrderIds: [],
}

export const MAX_UNSPLIT_RECORD_COUNT = 100

// A Save waits for the chunk that is being written, so each should take about as long as a Save.
export const CHUNK_SIZE = 50
const EVENT_CHUNK_SIZE = 250

export function countRecords({ settings, ...lists }: SyncRecords): number {
  const { sessions, customers, orders, events, deletedOrderIds } = lists
  const lengths = [sessions, customers, orders, events, deletedOrderIds].map((list) => list.length)
  return lengths.reduce((total, length) => total + length, settings ? 1 : 0)
}

function filterRecords(records: SyncRecords, isIncluded: (id: string) => boolean): SyncRecords {
  return {
    settings: records.settings,
    sessions: records.sessions.filter(({ id }) => isIncluded(id)),
    customers: records.customers.filter(({ id }) => isIncluded(id)),
    orders: records.orders.filter(({ id }) => isIncluded(id)),
    events: records.events.filter(({ id }) => isIncluded(id)),
    deletedOrderIds: records.deletedOrderIds.filter(isIncluded),
  }
}

function splitList<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  )
}

/**
 * Splits a large page's pulled records into `chunks`. The `remainder` holds the settings and the
 * merged state of the pushed records, or all of a small page.
 */
export function splitRecords(
  records: SyncRecords,
  sentRows: SentRow[],
): { chunks: SyncRecords[]; remainder: SyncRecords } {
  const sentIds = new Set(sentRows.map((row) => row.recordId))
  const pulled = filterRecords(records, (id) => !sentIds.has(id))
  if (countRecords(pulled) <= MAX_UNSPLIT_RECORD_COUNT) return { chunks: [], remainder: records }

  const chunks = [
    ...splitList(pulled.sessions, CHUNK_SIZE).map((sessions) => ({ sessions })),
    ...splitList(pulled.customers, CHUNK_SIZE).map((customers) => ({ customers })),
    ...splitList(pulled.orders, CHUNK_SIZE).map((orders) => ({ orders })),
    ...splitList(pulled.events, EVENT_CHUNK_SIZE).map((events) => ({ events })),
    ...splitList(pulled.deletedOrderIds, CHUNK_SIZE).map((ids) => ({ deletedOrderIds: ids })),
  ]
  return {
    chunks: chunks.map((chunk) => ({ ...NO_RECORDS, ...chunk })),
    remainder: filterRecords(records, (id) => sentIds.has(id)),
  }
}
