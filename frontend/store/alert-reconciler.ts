import { subMinutes } from "date-fns/subMinutes"
import isEqual from "fast-deep-equal"

import type { PendingOrder } from "@/db/queries/orders"
import { planAlerts, WARNING_LEAD_MINUTES, type PlannedAlert } from "@/lib/alert-plan"
import { groupItems } from "@/lib/collections"
import type { AlertText, Notifier } from "@/services/services"

type ScheduledAlert = { id: string; at: number; text: AlertText }

export type GetAlertText = (alert: PlannedAlert<PendingOrder>) => AlertText

export type AlertReconciler = {
  /** Calls must not overlap. After a rejection, call `resetAlerts` first. */
  reconcileAlerts(pendingOrders: PendingOrder[], now: number, getText: GetAlertText): Promise<void>
  /** Forgets what was scheduled, because the operating system may have dropped it. */
  resetAlerts(): Promise<void>
}

/** Applies `planAlerts` through `notifier`, calling it only for what changed since the last plan. */
export function createAlertReconciler(notifier: Notifier): AlertReconciler {
  let scheduledAlerts: ScheduledAlert[] = []
  let previousOrders: PendingOrder[] = []

  /** Returns the orders that closed or were extended after an alert of theirs was delivered. */
  function listOutdatedOrderIds(pendingOrders: PendingOrder[], now: number): string[] {
    const deadlines = new Map(pendingOrders.map((order) => [order.id, order.deadlineAt]))
    return previousOrders
      .filter((order) => deadlines.get(order.id) !== order.deadlineAt)
      .filter((order) => subMinutes(order.deadlineAt, WARNING_LEAD_MINUTES).getTime() <= now)
      .map((order) => order.id)
  }

  return {
    async reconcileAlerts(pendingOrders, now, getText) {
      const plannedAlerts = planAlerts(pendingOrders, now).map((alert) => ({
        id: alert.id,
        at: alert.at,
        text: getText(alert),
      }))
      const plannedById = groupItems(plannedAlerts, (alert) => alert.id)
      const scheduledById = groupItems(
        scheduledAlerts.filter((alert) => alert.at > now),
        (alert) => alert.id,
      )

      const cancelledIds = new Set(listOutdatedOrderIds(pendingOrders, now))
      for (const [id, alerts] of scheduledById) {
        if (!isEqual(alerts, plannedById.get(id))) cancelledIds.add(id)
      }

      // Cancelling comes first, so that the total never exceeds the limit.
      for (const id of cancelledIds) await notifier.cancel(id)
      for (const { id, at, text } of plannedAlerts) {
        if (cancelledIds.has(id) || !scheduledById.has(id))
          await notifier.schedule(id, new Date(at), text)
      }
      scheduledAlerts = plannedAlerts
      previousOrders = pendingOrders
    },

    async resetAlerts() {
      await notifier.cancelAllAlerts()
      scheduledAlerts = []
    },
  }
}
