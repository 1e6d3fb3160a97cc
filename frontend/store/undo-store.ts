import { createStore, type StoreApi } from "zustand/vanilla"

import type { StoredOrder } from "@/db/queries/orders"
import { deferOrderSync, deleteDeferrals } from "@/db/sync-deferrals"
import { isHolder } from "@/lib/order-rules"
import type { Services } from "@/services/services"

import type { OrderChange, RecordWriter, RunAction } from "./record-writer"
import {
  findNewHolder,
  isSupersededBy,
  listReleasedItemClaims,
  revertChanges,
  type UndoableAction,
  type UndoEntry,
} from "./undo-entries"

export const UNDO_TIMEOUT_MS = 10_000

export type UndoResult =
  { outcome: "undone" | "expired" } | { outcome: "item_taken"; holder: StoredOrder }

export type UndoState = {
  entries: UndoEntry[]
  /** Call inside the action's transaction, so that no sync can send the orders before they are deferred. */
  offerUndo(writer: RecordWriter, action: UndoableAction, changes: OrderChange[]): Promise<void>
  /** Adds a promotion to the Undo of the action that released its item, if that is still offered. */
  attachPromotion(writer: RecordWriter, order: StoredOrder, changes: OrderChange[]): Promise<void>
  undoAction(undoId: string): Promise<UndoResult>
  /** Withdraws every Undo, which lets sync send the orders. */
  expireAllEntries(): Promise<void>
  /** Drops the entries and their timer without touching the database. */
  discardEntries(): void
}

export function createUndoStore(runAction: RunAction, services: Services): StoreApi<UndoState> {
  return createStore<UndoState>()((set, get) => {
    let expiryTimer: ReturnType<typeof setTimeout> | undefined

    function setEntries(entries: UndoEntry[]): void {
      set({ entries })
      clearTimeout(expiryTimer)
      const [oldest] = entries
      if (!oldest) return
      expiryTimer = setTimeout(
        () => runAction((writer) => replaceEntries(writer, [oldest])).catch(console.error),
        Math.min(oldest.expiresAt - services.getNow(), UNDO_TIMEOUT_MS),
      )
    }

    async function replaceEntries(
      writer: RecordWriter,
      removed: UndoEntry[],
      added: UndoEntry[] = [],
    ): Promise<void> {
      await deleteDeferrals(
        writer.tx,
        removed.map((entry) => entry.id),
      )
      writer.afterCommit(() =>
        setEntries([...get().entries.filter((entry) => !removed.includes(entry)), ...added]),
      )
    }

    async function addEntry(
      writer: RecordWriter,
      fields: Omit<UndoEntry, "id" | "expiresAt">,
    ): Promise<void> {
      const entry = { ...fields, id: services.createId(), expiresAt: writer.now + UNDO_TIMEOUT_MS }
      await deferOrderSync(
        writer.tx,
        entry.id,
        entry.changes.map(({ before }) => before.id),
      )
      const superseded = get().entries.filter((other) => isSupersededBy(other, entry.changes))
      await replaceEntries(writer, superseded, [entry])
    }

    return {
      entries: [],

      async offerUndo(writer, action, changes) {
        const claims = (await listReleasedItemClaims(writer.tx, changes)).flat()
        const priorHolderIds = claims.filter(isHolder).map((claim) => claim.id)
        await addEntry(writer, { action, changes, priorHolderIds })
      },

      async attachPromotion(writer, order, changes) {
        for (const entry of [...get().entries].reverse()) {
          const claims = (await listReleasedItemClaims(writer.tx, entry.changes)).flat()
          if (writer.now >= entry.expiresAt || !claims.some((claim) => claim.id === order.id))
            continue
          return addEntry(writer, {
            action: { type: "promoted", orders: [order] },
            changes: [...entry.changes, ...changes],
            priorHolderIds: entry.priorHolderIds,
          })
        }
      },

      undoAction: (undoId) =>
        runAction(async (writer) => {
          const entry = get().entries.find(({ id }) => id === undoId)
          if (!entry || writer.now >= entry.expiresAt) return { outcome: "expired" }
          await replaceEntries(writer, [entry])

          const holder = await findNewHolder(writer.tx, entry)
          if (holder) return { outcome: "item_taken", holder }
          await revertChanges(writer.tx, entry.changes)
          return { outcome: "undone" }
        }),

      expireAllEntries: () => runAction((writer) => replaceEntries(writer, get().entries)),

      discardEntries: () => setEntries([]),
    }
  })
}
