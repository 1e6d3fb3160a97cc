import type { Customer, LiveSession, Order, Settings } from "./records"
import { toTimestamp } from "./timestamp"

type MergeableRecord = { fieldUpdatedAt: Partial<Record<string, string>> }

/** For each key of `fieldUpdatedAt`, the fields that the server merges as a unit. */
export type MergeGroups<Entity extends MergeableRecord> = Record<string, (keyof Entity)[]>

type CompleteMergeGroups<Entity extends MergeableRecord> = Record<
  keyof Entity["fieldUpdatedAt"],
  (keyof Entity)[]
>

export const SETTINGS_MERGE_GROUPS: CompleteMergeGroups<Settings> = {
  currency: ["currency"],
  defaultWindowMin: ["defaultWindowMin"],
  messageTemplate: ["messageTemplate"],
  notificationsOn: ["notificationsOn"],
  phoneRegion: ["phoneRegion"],
}

export const SESSION_MERGE_GROUPS: CompleteMergeGroups<LiveSession> = {
  title: ["title"],
  endedAt: ["endedAt"],
}

export const CUSTOMER_MERGE_GROUPS: CompleteMergeGroups<Customer> = {
  name: ["name"],
  phone: ["phone"],
  lastUsedAt: ["lastUsedAt"],
  mergedIntoId: ["mergedIntoId"],
}

export const ORDER_MERGE_GROUPS: CompleteMergeGroups<Order> = {
  status: ["status", "paidAt", "cancelledAt", "cancelReason"],
  timer: ["reservedAt", "deadlineAt", "extensionsCount"],
  customer: ["customerId", "customerName"],
  itemDescription: ["itemDescription"],
  itemCode: ["itemCode"],
  priceMinor: ["priceMinor"],
  messageSentAt: ["messageSentAt"],
}

/** Returns the `fieldUpdatedAt` of a new record. */
export function createGroupTimestamps(groups: object, serverNow: number): Record<string, string> {
  return Object.fromEntries(Object.keys(groups).map((group) => [group, toTimestamp(serverNow)]))
}

/**
 * Applies `changes`, and gives each group that they alter a timestamp later than its previous one,
 * so that the change wins over what it replaces even when this phone's clock is behind.
 */
export function applyChanges<Entity extends MergeableRecord>(
  record: Entity,
  changes: Partial<Entity>,
  groups: MergeGroups<Entity>,
  serverNow: number,
): Entity {
  const fieldUpdatedAt = { ...record.fieldUpdatedAt }
  for (const [group, fields] of Object.entries(groups)) {
    const previous = fieldUpdatedAt[group]
    // A setting has no timestamp until it is chosen, and choosing its default value counts.
    const isChanged = fields.some(
      (field) => field in changes && (!previous || changes[field] !== record[field]),
    )
    if (!isChanged) continue
    fieldUpdatedAt[group] = toTimestamp(
      Math.max(serverNow, previous ? Date.parse(previous) + 1 : 0),
    )
  }
  return { ...record, ...changes, fieldUpdatedAt }
}

export function listChangedGroups(before: MergeableRecord, after: MergeableRecord): string[] {
  return Object.keys(after.fieldUpdatedAt).filter(
    (group) => after.fieldUpdatedAt[group] !== before.fieldUpdatedAt[group],
  )
}

/** Returns `current` with the values and timestamps that `groupNames` had in `previous`. */
export function restoreGroups<Entity extends MergeableRecord>(
  current: Entity,
  previous: Entity,
  groups: MergeGroups<Entity>,
  groupNames: string[],
): Entity {
  const restored: Entity = { ...current, fieldUpdatedAt: { ...current.fieldUpdatedAt } }
  for (const group of groupNames) {
    for (const field of groups[group] ?? []) restored[field] = previous[field]
    restored.fieldUpdatedAt[group] = previous.fieldUpdatedAt[group]
  }
  return restored
}

export function getLatestTimestamp(order: Order): string {
  return Object.values(order.fieldUpdatedAt).sort().at(-1) ?? order.updatedAt
}
