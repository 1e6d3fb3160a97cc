import {
  getLatestTimestamp,
  ORDER_MERGE_GROUPS,
  restoreGroups,
  type MergeGroups,
} from "@/lib/merge-groups"
import type { Order } from "@/lib/records"

export type MergeableRecord = { fieldUpdatedAt: Partial<Record<string, string>>; status?: string }

/** Of two versions of a group, the one whose precedence sorts later wins. */
export function getPrecedence(record: MergeableRecord, group: string): string {
  const isClosed = group === "status" && (record.status === "paid" || record.status === "cancelled")
  return `${Number(isClosed)} ${record.fieldUpdatedAt[group] ?? ""}`
}

export function mergeRecord<Entity extends MergeableRecord>(
  stored: Entity | undefined,
  pushed: Entity,
  groups: MergeGroups<Entity>,
): Entity {
  if (!stored) return pushed
  const winningGroups = Object.keys(pushed.fieldUpdatedAt).filter(
    (group) => getPrecedence(pushed, group) > getPrecedence(stored, group),
  )
  return restoreGroups(stored, pushed, groups, winningGroups)
}

export function mergeOrder(stored: Order | undefined, pushed: Order): Order {
  const merged = mergeRecord(stored, pushed, ORDER_MERGE_GROUPS)
  return { ...merged, updatedAt: getLatestTimestamp(merged) }
}
