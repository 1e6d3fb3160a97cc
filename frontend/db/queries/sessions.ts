import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNull,
  ne,
  or,
  sum,
} from "drizzle-orm"

import { getOnlyRow, type Transaction } from "@/db/database"
import { isInList } from "@/db/json-parameters"
import { customers, orders, sessions, sessionTotals } from "@/db/schema"
import type { Amount, LiveSession, OrderStatus } from "@/lib/records"

import type { OrderFilter } from "./order-lists"
import { isLateOrder } from "./orders"

export type SessionSummary = LiveSession & {
  orderCounts: Record<OrderFilter, number>
  paidMinor: number
  pendingMinor: number
}

export type UnpaidSession = { id: string; title: string; orderCount: number }

/** Naming every status lets SQLite use the primary key of `session_totals`, which starts with it. */
const hasAnyStatus = inArray(sessionTotals.status, ["pending", "paid", "cancelled", "waitlisted"])

export async function getSession(tx: Transaction, sessionId: string): Promise<LiveSession> {
  return getOnlyRow(await tx.select().from(sessions).where(eq(sessions.id, sessionId)))
}

/** Returns the most recently started of the open sessions. */
export async function findActiveSession(tx: Transaction): Promise<LiveSession | null> {
  const [session] = await tx
    .select()
    .from(sessions)
    .where(isNull(sessions.endedAt))
    .orderBy(desc(sessions.startedAt), desc(sessions.id))
    .limit(1)
  return session ?? null
}

async function addSummaries(
  tx: Transaction,
  now: number,
  rows: LiveSession[],
): Promise<SessionSummary[]> {
  const sessionIds = rows.map((session) => session.id)
  const totals = await tx
    .select()
    .from(sessionTotals)
    .where(and(hasAnyStatus, isInList(sessionTotals.sessionId, sessionIds)))
  const lateCounts = await tx
    .select({ sessionId: orders.sessionId, orderCount: count() })
    .from(orders)
    .where(isLateOrder(now))
    .groupBy(orders.sessionId)

  return rows.map((session) => {
    const findTotal = (status: OrderStatus) =>
      totals.find((total) => total.sessionId === session.id && total.status === status)
    const getCount = (status: OrderStatus) => findTotal(status)?.orderCount ?? 0
    const lateCount = lateCounts.find((row) => row.sessionId === session.id)?.orderCount ?? 0
    return {
      ...session,
      orderCounts: {
        all:
          getCount("pending") + getCount("paid") + getCount("cancelled") + getCount("waitlisted"),
        yellow: getCount("pending") - lateCount,
        red: lateCount,
        paid: getCount("paid"),
        cancelled: getCount("cancelled"),
        waitlisted: getCount("waitlisted"),
      },
      paidMinor: findTotal("paid")?.totalMinor ?? 0,
      pendingMinor: findTotal("pending")?.totalMinor ?? 0,
    }
  })
}

export async function findActiveSessionSummary(
  tx: Transaction,
  now: number,
): Promise<SessionSummary | null> {
  const session = await findActiveSession(tx)
  return session && getOnlyRow(await addSummaries(tx, now, [session]))
}

export async function getSessionSummary(
  tx: Transaction,
  now: number,
  sessionId: string,
): Promise<SessionSummary> {
  return getOnlyRow(await addSummaries(tx, now, [await getSession(tx, sessionId)]))
}

/** Newest first, without the sessions that ended with no order. */
export async function listSessionSummaries(
  tx: Transaction,
  now: number,
  limit: number,
): Promise<SessionSummary[]> {
  const hasOrders = exists(
    tx
      .select()
      .from(sessionTotals)
      .where(
        and(
          hasAnyStatus,
          eq(sessionTotals.sessionId, sessions.id),
          gt(sessionTotals.orderCount, 0),
        ),
      ),
  )
  const rows = await tx
    .select()
    .from(sessions)
    .where(or(isNull(sessions.endedAt), hasOrders))
    .orderBy(desc(sessions.startedAt))
    .limit(limit)
  return addSummaries(tx, now, rows)
}

export async function countSessionCustomers(tx: Transaction, sessionId: string): Promise<number> {
  const rows = await tx
    .select({ customerCount: countDistinct(customers.canonicalId) })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(eq(orders.sessionId, sessionId))
  return getOnlyRow(rows).customerCount
}

/** Returns the sessions with pending orders, apart from the active one. */
export async function listEarlierUnpaidSessions(tx: Transaction): Promise<UnpaidSession[]> {
  const activeSession = await findActiveSession(tx)
  return tx
    .select({ id: sessions.id, title: sessions.title, orderCount: sessionTotals.orderCount })
    .from(sessionTotals)
    .innerJoin(sessions, eq(sessions.id, sessionTotals.sessionId))
    .where(
      and(
        eq(sessionTotals.status, "pending"),
        gt(sessionTotals.orderCount, 0),
        activeSession ? ne(sessions.id, activeSession.id) : undefined,
      ),
    )
}

/** Returns the total per currency of the orders with `status`, in the sessions started `since`. */
export function listStatusTotals(
  tx: Transaction,
  status: OrderStatus,
  since?: string,
): Promise<Amount[]> {
  const selectSessionIds = (startedAt: string) =>
    tx.select({ id: sessions.id }).from(sessions).where(gte(sessions.startedAt, startedAt))
  return tx
    .select({
      currency: sessions.currency,
      totalMinor: sum(sessionTotals.totalMinor).mapWith(Number),
    })
    .from(sessions)
    .innerJoin(sessionTotals, eq(sessionTotals.sessionId, sessions.id))
    .where(
      and(
        since ? inArray(sessions.id, selectSessionIds(since)) : undefined,
        eq(sessionTotals.status, status),
        gt(sessionTotals.orderCount, 0),
      ),
    )
    .groupBy(sessions.currency)
}
