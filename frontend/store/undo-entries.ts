// What an Undo remembers about an action, and how it reverses that action in the database.
import type { Transaction } from "@/db/database"
import { dequeueRecords, enqueueRecords, isQueued } from "@/db/outbox"
import { listItemClaims } from "@/db/queries/item-claims"
import { listOrders, type StoredOrder } from "@/db/queries/orders"
import { deleteEvents, deleteTombstones, saveOrders } from "@/db/records"
import { listChangedGroups, ORDER_MERGE_GROUPS, restoreGroups } from "@/lib/merge-groups"
import { isHolder } from "@/lib/order-rules"
import type { Order } from "@/lib/records"

import type { OrderChange } from "./record-writer"

export type UndoableAction = { orders: [StoredOrder, ...StoredOrder[]] } & (
  { type: "paid" | "cancelled" | "deleted" | "promoted" } | { type: "extended"; minutes: number }
)

export type UndoEntry = {
  id: string
  action: UndoableAction
  changes: OrderChange[]
  /** Orders that already shared an item that the action released, as after "Save anyway". */
  priorHolderIds: string[]
  /** Device time in epoch milliseconds. */
  expiresAt: number
}

/** Returns the uncancelled claims on the items whose holders `changes` cancelled or deleted. */
export async function listReleasedItemClaims(
  tx: Transaction,
  changes: OrderChange[],
): Promise<StoredOrder[][]> {
  const claimsPerItem: StoredOrder[][] = []
  for (const { before, after } of changes) {
    const isReleased = isHolder(before) && (after === null || !isHolder(after))
    if (isReleased) claimsPerItem.push(await listItemClaims(tx, before))
  }
  return claimsPerItem
}

async function getCurrentOrdersById(
  tx: Transaction,
  changes: OrderChange[],
): Promise<Map<string, Order>> {
  const orderIds = changes.map(({ before }) => before.id)
  return new Map((await listOrders(tx, orderIds)).map((order) => [order.id, order]))
}

/** Returns an order that took a released item after the action, so that Undo would sell it twice. */
export async function findNewHolder(
  tx: Transaction,
  entry: UndoEntry,
): Promise<StoredOrder | null> {
  const knownIds = [...entry.priorHolderIds, ...entry.changes.map(({ before }) => before.id)]
  const currentById = await getCurrentOrdersById(tx, entry.changes)
  // Undo keeps a later edit, so the item to check is the current one.
  const changes = entry.changes.map((change) => {
    const { itemCode, itemDescription } = currentById.get(change.before.id) ?? change.before
    return { ...change, before: { ...change.before, itemCode, itemDescription } }
  })
  const claims = (await listReleasedItemClaims(tx, changes)).flat()
  return claims.find((claim) => isHolder(claim) && !knownIds.includes(claim.id)) ?? null
}

function listGroups({ before, after }: OrderChange): string[] {
  return after ? listChangedGroups(before, after) : Object.keys(ORDER_MERGE_GROUPS)
}

/** True when `changes` overwrite a value that `entry` would restore. */
export function isSupersededBy(entry: UndoEntry, changes: OrderChange[]): boolean {
  const groupsByOrderId = new Map(changes.map((change) => [change.before.id, listGroups(change)]))
  return entry.changes.some((change) =>
    listGroups(change).some((group) => groupsByOrderId.get(change.before.id)?.includes(group)),
  )
}

/** The orders stay queued, so the next response brings any remote change that was skipped. */
export async function revertChanges(tx: Transaction, changes: OrderChange[]): Promise<void> {
  const currentById = await getCurrentOrdersById(tx, changes)

  const restoredOrders: Order[] = []
  for (const change of changes) {
    const { before, after } = change
    const current = currentById.get(before.id)
    // When another phone deleted the order meanwhile, sync has removed it and its outbox row.
    if (current)
      restoredOrders.push(restoreGroups(current, before, ORDER_MERGE_GROUPS, listGroups(change)))
    else if (after === null && (await isQueued(tx, "order", before.id))) restoredOrders.push(before)
  }
  const restoredIds = restoredOrders.map((order) => order.id)
  await deleteTombstones(tx, restoredIds)
  await saveOrders(tx, restoredOrders)
  await enqueueRecords(tx, "order", restoredIds)

  const eventIds = changes.flatMap(({ eventId }) => eventId ?? [])
  await deleteEvents(tx, eventIds)
  await dequeueRecords(tx, "event", eventIds)
}
