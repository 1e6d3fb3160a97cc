import type { Transaction } from "@/db/database"
import { findOrder, listOrderEvents, listOrders, type StoredOrder } from "@/db/queries/orders"
import { isNonEmpty } from "@/lib/collections"
import { canExtend, extendDeadline, isHolder, isOpen, isPending } from "@/lib/order-rules"
import type { Order } from "@/lib/records"
import { toTimestamp } from "@/lib/timestamp"

import type { OrderChange, OrderUpdate, RunAction } from "./record-writer"
import { listReleasedItemClaims } from "./undo-entries"
import type { UndoState } from "./undo-store"

/** A batch applies to the orders whose state allows it, and reports the others. */
export type BatchResult = { skippedOrders: StoredOrder[] }

/** The first waitlisted order of each item that the action left without a holder. */
export type ReleaseResult = { promotableOrderIds: string[] }

export type OrderActions = {
  confirmPayment(orderIds: string[]): Promise<BatchResult>
  extendOrders(orderIds: string[], minutes: number): Promise<BatchResult>
  cancelOrders(orderIds: string[], reason: string | null): Promise<BatchResult & ReleaseResult>
  deleteOrder(orderId: string): Promise<ReleaseResult>
  /** Settles a payment on one phone against a later cancellation on another. */
  keepAsPaid(orderId: string): Promise<void>
}

async function partitionOrders(
  tx: Transaction,
  orderIds: string[],
  isEligible: (order: Order) => boolean,
): Promise<BatchResult & { orders: StoredOrder[] }> {
  const orders = await listOrders(tx, orderIds)
  return {
    orders: orders.filter(isEligible),
    skippedOrders: orders.filter((order) => !isEligible(order)),
  }
}

function buildUpdates(orders: Order[], changes: Partial<Order>): OrderUpdate[] {
  return orders.map((order) => ({ order, changes }))
}

async function listPromotableOrderIds(tx: Transaction, changes: OrderChange[]): Promise<string[]> {
  const claimsPerItem = await listReleasedItemClaims(tx, changes)
  const waitlists = claimsPerItem.filter((claims) => !claims.some(isHolder)).filter(isNonEmpty)
  return [...new Set(waitlists.map(([first]) => first.id))]
}

export function createOrderActions(runAction: RunAction, undo: UndoState): OrderActions {
  return {
    confirmPayment: (orderIds) =>
      runAction(async (writer) => {
        const { orders, skippedOrders } = await partitionOrders(writer.tx, orderIds, isPending)
        const updates = buildUpdates(orders, { status: "paid", paidAt: toTimestamp(writer.now) })
        const changes = await writer.updateOrders(updates, { type: "paid" })
        if (isNonEmpty(orders)) await undo.offerUndo(writer, { type: "paid", orders }, changes)
        return { skippedOrders }
      }),

    extendOrders: (orderIds, minutes) =>
      runAction(async (writer) => {
        const { orders, skippedOrders } = await partitionOrders(writer.tx, orderIds, canExtend)
        const updates = orders.map((order) => ({
          order,
          changes: extendDeadline(order, minutes, writer.now),
        }))
        const changes = await writer.updateOrders(updates, { type: "extended", minutes })
        if (isNonEmpty(orders))
          await undo.offerUndo(writer, { type: "extended", minutes, orders }, changes)
        return { skippedOrders }
      }),

    cancelOrders: (orderIds, cancelReason) =>
      runAction(async (writer) => {
        const { orders, skippedOrders } = await partitionOrders(writer.tx, orderIds, isOpen)
        const cancelledAt = toTimestamp(writer.now)
        const updates = buildUpdates(orders, { status: "cancelled", cancelledAt, cancelReason })
        const changes = await writer.updateOrders(updates, { type: "cancelled" })
        if (isNonEmpty(orders)) await undo.offerUndo(writer, { type: "cancelled", orders }, changes)
        return {
          skippedOrders,
          promotableOrderIds: await listPromotableOrderIds(writer.tx, changes),
        }
      }),

    deleteOrder: (orderId) =>
      runAction(async (writer) => {
        const order = await findOrder(writer.tx, orderId)
        if (!order) return { promotableOrderIds: [] }
        const changes = [await writer.deleteOrder(order)]
        await undo.offerUndo(writer, { type: "deleted", orders: [order] }, changes)
        return { promotableOrderIds: await listPromotableOrderIds(writer.tx, changes) }
      }),

    keepAsPaid: (orderId) =>
      runAction(async (writer) => {
        const order = await findOrder(writer.tx, orderId)
        const events = await listOrderEvents(writer.tx, [orderId])
        const paidAt = events.find((event) => event.type === "paid")?.at
        if (order?.status !== "cancelled" || !paidAt) return
        const updates = buildUpdates([order], {
          status: "paid",
          paidAt,
          cancelledAt: null,
          cancelReason: null,
        })
        await writer.updateOrders(updates, { type: "paid" })
      }),
  }
}
