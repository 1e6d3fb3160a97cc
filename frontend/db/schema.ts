import { sql } from "drizzle-orm"
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"

import type { Customer, LiveSession, Order, OrderEvent, OrderStatus, Settings } from "@/lib/records"
import type { OrderDraft } from "@/lib/validation"
import type { components } from "@/services/api/schema.generated"

type InvalidRecord = components["schemas"]["InvalidRecord"]

export type OutboxRecordType = InvalidRecord["type"] | "qrImage"

// Synced tables have no foreign keys, because a child can arrive one page before its parent.

/** One row. */
export const settings = sqliteTable("settings", {
  currency: text().notNull().default("USD"),
  defaultWindowMin: integer().notNull().default(30),
  messageTemplate: text(),
  notificationsOn: integer({ mode: "boolean" }).notNull().default(true),
  phoneRegion: text(),
  qrImageHash: text(),
  hasPassword: integer({ mode: "boolean" }).notNull().default(false),
  fieldUpdatedAt: text({ mode: "json" }).$type<Settings["fieldUpdatedAt"]>().notNull().default({}),
})

export const sessions = sqliteTable(
  "live_sessions",
  {
    id: text().primaryKey(),
    title: text().notNull(),
    currency: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text(),
    fieldUpdatedAt: text({ mode: "json" }).$type<LiveSession["fieldUpdatedAt"]>().notNull(),
  },
  (table) => [
    index("live_sessions_by_start").on(table.startedAt),
    index("live_sessions_by_end").on(table.endedAt, table.startedAt),
  ],
)

export const customers = sqliteTable(
  "customers",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    phone: text(),
    lastUsedAt: text().notNull(),
    mergedIntoId: text(),
    fieldUpdatedAt: text({ mode: "json" }).$type<Customer["fieldUpdatedAt"]>().notNull(),
    // Derived by saveCustomers.
    nameKey: text().notNull(),
    searchKey: text().notNull(),
    searchSuffixes: text({ mode: "json" }).$type<string[]>().notNull(),
    canonicalId: text().notNull(),
  },
  (table) => [
    index("customers_by_name").on(table.nameKey),
    index("customers_by_last_use").on(table.lastUsedAt, table.searchKey),
    index("customers_by_merge_target").on(table.mergedIntoId),
    index("customers_by_canonical_id").on(table.canonicalId, table.id),
  ],
)

export const orders = sqliteTable(
  "orders",
  {
    rowId: integer().primaryKey(),
    id: text().notNull().unique(),
    sessionId: text().notNull(),
    customerId: text().notNull(),
    customerName: text().notNull(),
    itemDescription: text().notNull(),
    itemCode: text(),
    priceMinor: integer().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    reservedAt: text().notNull(),
    deadlineAt: text().notNull(),
    extensionsCount: integer().notNull(),
    paidAt: text(),
    cancelledAt: text(),
    cancelReason: text(),
    messageSentAt: text(),
    updatedAt: text().notNull(),
    fieldUpdatedAt: text({ mode: "json" }).$type<Order["fieldUpdatedAt"]>().notNull(),
    // Derived by saveOrders.
    itemCodeKey: text(),
    descriptionKey: text().notNull(),
    sortKey: integer().notNull(),
    searchTerms: text({ mode: "json" }).$type<string[]>().notNull(),
  },
  (table) => [
    index("orders_by_sort_key").on(table.sessionId, table.sortKey),
    index("orders_by_claim_time").on(table.sessionId, table.reservedAt),
    index("orders_by_item_code").on(table.sessionId, table.itemCodeKey),
    index("orders_by_description").on(table.sessionId, table.descriptionKey, table.itemCodeKey),
    index("pending_orders")
      .on(table.status, table.deadlineAt, table.sessionId, table.customerId, table.messageSentAt)
      .where(sql`${table.status} = 'pending'`),
    index("cancelled_orders")
      .on(table.customerId, table.status, table.cancelledAt, table.deadlineAt, table.reservedAt)
      .where(sql`${table.status} = 'cancelled'`),
    index("orders_by_payment_time").on(table.paidAt, table.customerId),
    index("orders_by_customer").on(table.customerId, table.status, table.paidAt),
  ],
)

export const orderEvents = sqliteTable(
  "order_events",
  {
    id: text().primaryKey(),
    orderId: text().notNull(),
    type: text().$type<OrderEvent["type"]>().notNull(),
    minutes: integer(),
    at: text().notNull(),
  },
  (table) => [index("order_events_by_order").on(table.orderId)],
)

/** Tombstones. An order's outbox row is sent as a deletion when its id is here. */
export const deletedOrders = sqliteTable("deleted_orders", { id: text().primaryKey() })

/** Maintained by triggers on `orders`. */
export const sessionTotals = sqliteTable(
  "session_totals",
  {
    sessionId: text().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    orderCount: integer().notNull(),
    totalMinor: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.status, table.sessionId] })],
)

// The search indexes `order_search_terms` and `customer_name_suffixes` are created beside their
// triggers, because Drizzle cannot declare WITHOUT ROWID.

/** One row for each record with local changes that the server has not acknowledged. */
export const outbox = sqliteTable(
  "outbox",
  {
    recordType: text().$type<OutboxRecordType>().notNull(),
    /** Empty for the settings and the QR image. */
    recordId: text().notNull(),
    /** Increases with each local change, so that a change made during a request stays queued. */
    revision: integer().notNull().default(1),
    failureReason: text().$type<InvalidRecord["reason"] | "invalid_image">(),
    failureField: text(),
  },
  (table) => [
    primaryKey({ columns: [table.recordType, table.recordId] }),
    index("outbox_by_failure").on(table.failureReason),
  ],
)

/** Orders that are not sent, nor their events, while an Undo is offered for them. */
export const syncDeferrals = sqliteTable(
  "sync_deferrals",
  { orderId: text().notNull(), undoId: text().notNull() },
  (table) => [primaryKey({ columns: [table.orderId, table.undoId] })],
)

/** One row. */
export const syncState = sqliteTable("sync_state", {
  cursor: text(),
  /** Server time minus device time. */
  clockOffsetMs: integer().notNull().default(0),
  hasCompletedFirstSync: integer({ mode: "boolean" }).notNull().default(false),
})

/** One row. The bytes are stored here because the operating system purges picked files. */
export const qrImage = sqliteTable("qr_image", {
  pngBase64: text(),
  /** The server's `qrImageHash` for these bytes; null until it has them. */
  hash: text(),
})

/** One row, never synced. */
export const preferences = sqliteTable("preferences", {
  isSetupDismissed: integer({ mode: "boolean" }).notNull().default(false),
  wasAlertPromptShown: integer({ mode: "boolean" }).notNull().default(false),
  mutedSessionId: text(),
  orderDraft: text({ mode: "json" }).$type<OrderDraft>(),
})
