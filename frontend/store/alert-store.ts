import type { i18n as I18n } from "i18next"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { Database, Transaction } from "@/db/database"
import { listPendingOrders, type PendingOrder } from "@/db/queries/orders"
import { findActiveSession } from "@/db/queries/sessions"
import { getPreferences, getSettings } from "@/db/singletons"
import { getAlertText } from "@/lib/alert-text"
import type { AlertPermission, Services } from "@/services/services"

import { createAlertReconciler } from "./alert-reconciler"

export type AlertState = {
  /** Null until it has been read. */
  permission: AlertPermission | null
  /** True while the last attempt to schedule failed. */
  hasFailed: boolean
  /** Brings the scheduled alerts in line with the database. Never rejects. */
  updateAlerts(): Promise<void>
  /** Like `updateAlerts`, but first reads the permission, which system settings can change. */
  handleResume(): Promise<void>
  requestPermission(): Promise<void>
  openExactAlarmSettings(): Promise<void>
  /** Resolves when no call to the notifier is running, and prevents later ones. */
  stopUpdates(): Promise<void>
}

async function listAlertedOrders(tx: Transaction): Promise<PendingOrder[]> {
  const { mutedSessionId } = await getPreferences(tx)
  const isMuted = mutedSessionId !== null && mutedSessionId === (await findActiveSession(tx))?.id
  return isMuted ? [] : listPendingOrders(tx)
}

export function createAlertStore(
  database: Database,
  services: Services,
  i18n: I18n,
): StoreApi<AlertState> {
  const { alertAccess } = services
  const reconciler = createAlertReconciler(services.notifier)
  // A force-stop removes Android's alarms without a trace, so each launch schedules them all anew.
  let needsReset = true
  let needsResetOnResume = false
  let needsPermissionRead = true
  let appliedChannelName: string | null = null
  let isUpdateQueued = false
  let isStopped = false
  let lastUpdate = Promise.resolve()

  return createStore<AlertState>()((set, get) => {
    async function applyPlan(): Promise<void> {
      if (needsPermissionRead) set({ permission: await alertAccess.getPermission() })
      needsPermissionRead = false
      const channelName = i18n.t("alerts.channelName")
      if (channelName !== appliedChannelName) await alertAccess.setChannelName(channelName)
      appliedChannelName = channelName
      if (needsReset) await reconciler.resetAlerts()
      needsReset = false

      const { notificationsOn, phoneRegion } = await database.read(getSettings)
      const isEnabled = notificationsOn && get().permission === "granted"
      const orders = isEnabled ? await database.read(listAlertedOrders) : []
      const region = phoneRegion ?? services.device.getLocale().regionCode
      await reconciler.reconcileAlerts(orders, services.getNow(), (alert) =>
        getAlertText(alert, i18n.t, region),
      )
    }

    async function runUpdate(): Promise<void> {
      isUpdateQueued = false
      if (isStopped) return
      try {
        await applyPlan()
        set({ hasFailed: false })
      } catch (error) {
        console.warn("Scheduling alerts failed", error)
        needsReset = true
        set({ hasFailed: true })
      }
    }

    function updateAlerts(): Promise<void> {
      if (!isUpdateQueued) lastUpdate = lastUpdate.then(runUpdate)
      isUpdateQueued = true
      return lastUpdate
    }

    return {
      permission: null,
      hasFailed: false,
      updateAlerts,

      handleResume() {
        needsPermissionRead = true
        needsReset ||= needsResetOnResume
        needsResetOnResume = false
        return updateAlerts()
      },

      async requestPermission() {
        set({ permission: await alertAccess.requestPermission() })
        await updateAlerts()
      },

      openExactAlarmSettings() {
        // Android fixes an alarm's exactness when it is scheduled.
        needsResetOnResume = true
        return alertAccess.openExactAlarmSettings()
      },

      stopUpdates() {
        isStopped = true
        return lastUpdate
      },
    }
  })
}
