import { inArray } from "drizzle-orm"

import type { Transaction } from "./database"
import { syncDeferrals } from "./schema"

export async function deferOrderSync(
  tx: Transaction,
  undoId: string,
  orderIds: string[],
): Promise<void> {
  await tx.insert(syncDeferrals).values(orderIds.map((orderId) => ({ orderId, undoId })))
}

export async function deleteDeferrals(tx: Transaction, undoIds: string[]): Promise<void> {
  if (undoIds.length === 0) return
  await tx.delete(syncDeferrals).where(inArray(syncDeferrals.undoId, undoIds))
}

export async function deleteAllDeferrals(tx: Transaction): Promise<void> {
  const deferrals = await tx.selectDistinct({ undoId: syncDeferrals.undoId }).from(syncDeferrals)
  await deleteDeferrals(
    tx,
    deferrals.map((deferral) => deferral.undoId),
  )
}
