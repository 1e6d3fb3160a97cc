import { QueryClient } from "@tanstack/react-query"

import type { Database, Transaction } from "@/db/database"
import { getOutboxCounts, getRecordCounts, listFailedRecords } from "@/db/queries/account"
import {
  findNextUnmessagedCustomer,
  getCustomerTotals,
  listOwingCustomers,
  listPaidCustomers,
} from "@/db/queries/customer-orders"
import {
  getCustomerProfile,
  listCustomerClosedOrders,
  listCustomerSessions,
} from "@/db/queries/customer-profile"
import { searchCustomers } from "@/db/queries/customer-search"
import { listEarlierUnpaidOrders, listSessionOrders } from "@/db/queries/order-lists"
import { findMessageSubject, findOrderOverview } from "@/db/queries/order-overview"
import { searchOrders } from "@/db/queries/order-search"
import { countLateOrders, listOrders, listPendingOrderIds } from "@/db/queries/orders"
import {
  countSessionCustomers,
  findActiveSessionSummary,
  getSessionSummary,
  listEarlierUnpaidSessions,
  listSessionSummaries,
  listStatusTotals,
} from "@/db/queries/sessions"
import { findMatchingHolder, getItemSuggestions } from "@/db/queries/suggestions"
import { getPreferences, getQrImage, getSettings } from "@/db/singletons"

import { reuseUnchangedRows } from "./structural-sharing"

export type Query<Data> = { queryKey: unknown[]; queryFn: () => Promise<Data> }

export type Queries = ReturnType<typeof createQueries>

/** SQLite is the only state: results never go stale by age, and every write invalidates them all. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        structuralSharing: reuseUnchangedRows,
        throwOnError: true,
      },
    },
  })
}

/** Everything that screens read. */
export function createQueries(database: Database, getNow: () => number) {
  function defineQuery<Args extends unknown[], Data>(
    name: string,
    read: (tx: Transaction, ...args: Args) => Promise<Data>,
  ) {
    return (...args: Args): Query<Data> => ({
      queryKey: [name, ...args],
      queryFn: () => database.read((tx) => read(tx, ...args)),
    })
  }

  /** For results that also change when a deadline passes. */
  function defineTimedQuery<Args extends unknown[], Data>(
    name: string,
    read: (tx: Transaction, now: number, ...args: Args) => Promise<Data>,
  ) {
    return defineQuery(name, (tx, ...args: Args) => read(tx, getNow(), ...args))
  }

  return {
    getSettings: defineQuery("settings", getSettings),
    getPreferences: defineQuery("preferences", getPreferences),
    getQrImage: defineQuery("qrImage", getQrImage),
    getOutboxCounts: defineQuery("outboxCounts", getOutboxCounts),
    listFailedRecords: defineQuery("failedRecords", listFailedRecords),
    getRecordCounts: defineQuery("recordCounts", getRecordCounts),

    findActiveSessionSummary: defineTimedQuery("activeSession", findActiveSessionSummary),
    getSessionSummary: defineTimedQuery("session", getSessionSummary),
    listSessionSummaries: defineTimedQuery("sessions", listSessionSummaries),
    countSessionCustomers: defineQuery("sessionCustomerCount", countSessionCustomers),
    listEarlierUnpaidSessions: defineQuery("earlierUnpaidSessions", listEarlierUnpaidSessions),
    listStatusTotals: defineQuery("statusTotals", listStatusTotals),

    listOrders: defineQuery("orders", listOrders),
    listSessionOrders: defineTimedQuery("sessionOrders", listSessionOrders),
    listEarlierUnpaidOrders: defineQuery("earlierUnpaidOrders", listEarlierUnpaidOrders),
    listPendingOrderIds: defineQuery("pendingOrderIds", listPendingOrderIds),
    countLateOrders: defineTimedQuery("lateOrderCount", countLateOrders),
    searchOrders: defineQuery("orderSearch", searchOrders),
    findOrderOverview: defineQuery("orderOverview", findOrderOverview),
    findMessageSubject: defineQuery("messageSubject", findMessageSubject),
    getItemSuggestions: defineQuery("itemSuggestions", getItemSuggestions),
    findMatchingHolder: defineQuery("matchingHolder", findMatchingHolder),

    searchCustomers: defineQuery("customerSearch", searchCustomers),
    getCustomerTotals: defineQuery("customerTotals", getCustomerTotals),
    listOwingCustomers: defineQuery("owingCustomers", listOwingCustomers),
    listPaidCustomers: defineQuery("paidCustomers", listPaidCustomers),
    findNextUnmessagedCustomer: defineQuery("nextUnmessagedCustomer", findNextUnmessagedCustomer),
    getCustomerProfile: defineQuery("customerProfile", getCustomerProfile),
    listCustomerSessions: defineQuery("customerSessions", listCustomerSessions),
    listCustomerClosedOrders: defineQuery("customerClosedOrders", listCustomerClosedOrders),
  }
}
