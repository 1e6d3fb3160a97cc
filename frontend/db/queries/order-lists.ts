import { and, asc, eq, gt, ne, type SQL } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { orders } from "@/db/schema"
import { groupItems } from "@/lib/collections"
import { hasPaymentConflict, isHolder } from "@/lib/order-rules"
import { toTimestamp } from "@/lib/timestamp"

import { listRelatedClaims } from "./item-claims"
import {
  hasStatus,
  isLateOrder,
  isPendingOrder,
  listOrderEvents,
  selectOrders,
  type StoredOrder,
} from "./orders"
import { findActiveSession } from "./sessions"

export type OrderFilter = "all" | "yellow" | "red" | "paid" | "cancelled" | "waitlisted"

/** An order with what the other claims on its item mean for it. */
export type ListedOrder = StoredOrder & {
  /** The customers on the item's waitlist, first in line first. */
  waitingNames: string[]
  /** Starts at 1; null unless the order is waitlisted. */
  waitlistPosition: number | null
  /** Another customer's pending or paid order for the same item. */
  otherHolder: { id: string; customerName: string } | null
  hasPaymentConflict: boolean
}

export async function addClaimDetails(
  tx: Transaction,
  rows: StoredOrder[],
): Promise<ListedOrder[]> {
  const claims = await listRelatedClaims(
    tx,
    rows.map((order) => order.id),
  )
  const claimsByOrderId = groupItems(claims, (claim) => claim.subjectId)
  const cancelledIds = rows.filter((order) => order.status === "cancelled").map((order) => order.id)
  const events = cancelledIds.length > 0 ? await listOrderEvents(tx, cancelledIds) : []
  const eventsByOrderId = groupItems(events, (event) => event.orderId)

  return rows.map((order) => {
    const itemClaims = claimsByOrderId.get(order.id) ?? []
    const waitlist = itemClaims.filter((claim) => claim.status === "waitlisted")
    const waitlistIndex = waitlist.findIndex((claim) => claim.id === order.id)
    const otherHolder = itemClaims.find(
      (claim) => isHolder(claim) && claim.canonicalCustomerId !== order.canonicalCustomerId,
    )
    return {
      ...order,
      waitingNames: waitlist.map((claim) => claim.customerName),
      waitlistPosition: waitlistIndex === -1 ? null : waitlistIndex + 1,
      otherHolder: otherHolder ?? null,
      hasPaymentConflict: hasPaymentConflict(order, eventsByOrderId.get(order.id) ?? []),
    }
  })
}

function getFilterCondition(filter: OrderFilter, now: number): SQL | undefined {
  switch (filter) {
    case "all":
      return undefined
    case "yellow":
      return and(isPendingOrder, gt(orders.deadlineAt, toTimestamp(now)))
    case "red":
      return isLateOrder(now)
    default:
      return hasStatus(filter)
  }
}

async function listSortedOrders(
  tx: Transaction,
  condition: SQL | undefined,
  limit: number,
): Promise<ListedOrder[]> {
  const rows = await selectOrders(tx)
    .where(condition)
    .orderBy(asc(orders.sortKey), asc(orders.rowId))
    .limit(limit)
  return addClaimDetails(tx, rows)
}

export function listSessionOrders(
  tx: Transaction,
  now: number,
  sessionId: string,
  filter: OrderFilter,
  limit: number,
): Promise<ListedOrder[]> {
  const condition = and(eq(orders.sessionId, sessionId), getFilterCondition(filter, now))
  return listSortedOrders(tx, condition, limit)
}

/** Returns the pending orders of every session but the active one. */
export async function listEarlierUnpaidOrders(
  tx: Transaction,
  limit: number,
): Promise<ListedOrder[]> {
  const activeSession = await findActiveSession(tx)
  const isEarlier = activeSession ? ne(orders.sessionId, activeSession.id) : undefined
  return listSortedOrders(tx, and(isPendingOrder, isEarlier), limit)
}
