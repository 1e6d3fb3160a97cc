import { inArray } from "drizzle-orm"

import type { Transaction } from "./database"
import { undoHolds } from "./schema"

export async function holdOrders(
  tx: Transaction,
  undoId: string,
  orderIds: string[],
): Promise<void> {
  await tx.insert(undoHolds).values(orderIds.map((orderId) => ({ orderId, undoId })))
}

export async function releaseHolds(tx: Transaction, undoIds: string[]): Promise<void> {
  if (undoIds.length === 0) return
  await tx.delete(undoHolds).where(inArray(undoHolds.undoId, undoIds))
}

export async function releaseAllHolds(tx: Transaction): Promise<void> {
  const holds = await tx.selectDistinct({ undoId: undoHolds.undoId }).from(undoHolds)
  await releaseHolds(
    tx,
    holds.map((hold) => hold.undoId),
  )
}
