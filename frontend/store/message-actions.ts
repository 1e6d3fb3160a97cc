import { listOrders } from "@/db/queries/orders"
import { toTimestamp } from "@/lib/timestamp"

import type { RunAction } from "./record-writer"

export type MessageActions = { markMessageSent(orderIds: string[]): Promise<void> }

export function createMessageActions(runAction: RunAction): MessageActions {
  return {
    markMessageSent: (orderIds) =>
      runAction(async (writer) => {
        const orders = await listOrders(writer.tx, orderIds)
        const changes = { messageSentAt: toTimestamp(writer.now) }
        const updates = orders.map((order) => ({ order, changes }))
        await writer.updateOrders(updates, { type: "messaged" })
      }),
  }
}
