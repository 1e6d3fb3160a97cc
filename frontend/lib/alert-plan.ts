export type AlertOrder = {
  id: string
  status: string
  /** ISO 8601. */
  deadlineAt: string
}

export type AlertContent<Order> =
  { kind: "warning" | "late"; order: Order } | { kind: "summary"; orderCount: number }

export type PlannedAlert<Order> = AlertContent<Order> & {
  /** The order's id, which its warning and its late alert share, or `summary-<index>`. */
  id: string
  /** Epoch milliseconds. */
  at: number
}

/** iOS keeps only 64 pending notifications. */
export const MAX_SCHEDULED_ALERTS = 60
export const WARNING_LEAD_MINUTES = 5

const WARNING_LEAD_MS = WARNING_LEAD_MINUTES * 60_000

/** The part of `MAX_SCHEDULED_ALERTS` that covers the later deadlines when not all alerts fit. */
const MAX_SUMMARY_COUNT = 20

const SUMMARY_ID_PREFIX = "summary-"

export function isSummaryAlertId(id: string): boolean {
  return id.startsWith(SUMMARY_ID_PREFIX)
}

/**
 * Returns the future alerts of `pendingOrders`, soonest first. When they exceed the limit, later
 * warnings are dropped and later deadlines merge into summaries, so that every deadline is
 * announced even if the app is never opened again.
 */
export function planAlerts<Order extends AlertOrder>(
  pendingOrders: readonly Order[],
  now: number,
): PlannedAlert<Order>[] {
  const alerts = pendingOrders
    .filter((order) => order.status === "pending")
    .flatMap(buildOrderAlerts)
    .filter((alert) => alert.at > now)
    .sort(compareAlerts)
  if (alerts.length <= MAX_SCHEDULED_ALERTS) return alerts

  const individualCount = MAX_SCHEDULED_ALERTS - MAX_SUMMARY_COUNT
  const remainingLateAlerts = alerts.slice(individualCount).filter(({ kind }) => kind === "late")
  return [
    ...alerts.slice(0, individualCount),
    ...splitEvenly(remainingLateAlerts, MAX_SUMMARY_COUNT).flatMap(mergeLateAlerts),
  ]
}

function buildOrderAlerts<Order extends AlertOrder>(order: Order): PlannedAlert<Order>[] {
  const deadline = Date.parse(order.deadlineAt)
  return [
    { id: order.id, at: deadline - WARNING_LEAD_MS, kind: "warning", order },
    { id: order.id, at: deadline, kind: "late", order },
  ]
}

/** Breaks ties by id, so that the plan does not depend on the order of the input. */
function compareAlerts<Order>(first: PlannedAlert<Order>, second: PlannedAlert<Order>): number {
  return first.at - second.at || (first.id < second.id ? -1 : 1)
}

/** A group of one keeps its own alert, which names the customer. */
function mergeLateAlerts<Order>(
  group: PlannedAlert<Order>[],
  index: number,
): PlannedAlert<Order>[] {
  if (group.length <= 1) return group
  const lastDeadline = Math.max(...group.map((alert) => alert.at))
  return [
    {
      id: `${SUMMARY_ID_PREFIX}${index}`,
      at: lastDeadline,
      kind: "summary",
      orderCount: group.length,
    },
  ]
}

/** Splits `items` into `groupCount` consecutive groups whose sizes differ by at most one. */
function splitEvenly<Item>(items: Item[], groupCount: number): Item[][] {
  const getStartIndex = (groupIndex: number) => Math.floor((groupIndex * items.length) / groupCount)
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    items.slice(getStartIndex(groupIndex), getStartIndex(groupIndex + 1)),
  )
}
