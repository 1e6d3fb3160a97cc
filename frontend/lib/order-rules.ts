import { addMinutes } from "date-fns/addMinutes"

import { EXTENSION_MINUTES_RANGE, MAX_EXTENSION_COUNT } from "./limits"
import type { Order, OrderEvent, OrderStatus } from "./records"
import { toTimestamp } from "./timestamp"

export type StatusColor = "yellow" | "red" | "green" | "grey"

export type Timer = Pick<Order, "reservedAt" | "deadlineAt" | "extensionsCount">

export type TimedStatus = Pick<Order, "status" | "deadlineAt">

/** Larger than any epoch time in milliseconds, so that sort ranks never overlap. */
const SORT_RANK_SIZE = 1e15

export function getStatusColor(order: TimedStatus, now: number): StatusColor {
  if (order.status === "pending") return now < Date.parse(order.deadlineAt) ? "yellow" : "red"
  return order.status === "paid" ? "green" : "grey"
}

export function isLate(order: TimedStatus, now: number): boolean {
  return getStatusColor(order, now) === "red"
}

export function isPending({ status }: { status: OrderStatus }): boolean {
  return status === "pending"
}

export function isOpen({ status }: { status: OrderStatus }): boolean {
  return status === "pending" || status === "waitlisted"
}

/** A holder's item cannot be sold to anyone else. */
export function isHolder({ status }: { status: OrderStatus }): boolean {
  return status === "pending" || status === "paid"
}

export function canExtend(order: Order): boolean {
  return order.status === "pending" && order.extensionsCount < MAX_EXTENSION_COUNT
}

export function startTimer(windowMinutes: number, now: number): Timer {
  return {
    reservedAt: toTimestamp(now),
    deadlineAt: addMinutes(now, windowMinutes).toISOString(),
    extensionsCount: 0,
  }
}

export function extendDeadline(timer: Timer, minutes: number, now: number): Timer {
  const { min, max } = EXTENSION_MINUTES_RANGE
  if (!Number.isInteger(minutes) || minutes < min || minutes > max) {
    throw new RangeError(`minutes must be an integer between ${min} and ${max}, got ${minutes}`)
  }
  return {
    reservedAt: timer.reservedAt,
    deadlineAt: addMinutes(Math.max(Date.parse(timer.deadlineAt), now), minutes).toISOString(),
    extensionsCount: timer.extensionsCount + 1,
  }
}

/** Returns the part of the payment window that is left, from 0 to 1. */
export function getRemainingFraction(timer: Timer, now: number): number {
  const deadline = Date.parse(timer.deadlineAt)
  if (now >= deadline) return 0
  return Math.min(1, (deadline - now) / (deadline - Date.parse(timer.reservedAt)))
}

/**
 * Ascending keys give pending orders by deadline (so red precedes yellow at any time), then
 * waitlisted orders by claim time, then closed orders, newest first.
 */
export function getSortKey(order: Order): number {
  if (order.status === "pending") return Date.parse(order.deadlineAt)
  if (order.status === "waitlisted") return SORT_RANK_SIZE + Date.parse(order.reservedAt)
  return 3 * SORT_RANK_SIZE - Date.parse(order.paidAt ?? order.cancelledAt ?? order.updatedAt)
}

/** Undo removes its events, so a "paid" event on a cancelled order came from another phone. */
export function hasPaymentConflict(order: Order, events: Pick<OrderEvent, "type">[]): boolean {
  return order.status === "cancelled" && events.some((event) => event.type === "paid")
}

export function sumPrices(orders: Pick<Order, "priceMinor">[]): number {
  return orders.reduce((totalMinor, order) => totalMinor + order.priceMinor, 0)
}

/** Returns "A12 Red jacket", or the description alone when the code adds nothing. */
export function getItemLabel(order: Pick<Order, "itemCode" | "itemDescription">): string {
  const { itemCode, itemDescription } = order
  return itemCode && itemCode !== itemDescription
    ? `${itemCode} ${itemDescription}`
    : itemDescription
}

/** Rounds down, so that 100 means that nothing is pending. */
export function getCollectedPercent(paidMinor: number, pendingMinor: number): number {
  return paidMinor === 0 ? 0 : Math.floor((100 * paidMinor) / (paidMinor + pendingMinor))
}
