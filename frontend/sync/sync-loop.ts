import { createStore, type StoreApi } from "zustand/vanilla"

import type { Database } from "@/db/database"
import { getSyncState } from "@/db/singletons"
import { readOutboxBatch } from "@/db/sync/outbox-batch"
import { clearFailureMarks } from "@/db/sync/outbox-results"
import { runUntilAborted } from "@/services/api/abort"
import type { AuthSession } from "@/services/api/auth-session"
import type { Gateway } from "@/services/api/gateway"
import { RequestError } from "@/services/api/request-error"
import type { Services, Unsubscribe } from "@/services/services"

import { createChangeThrottle } from "./change-throttle"
import { pullQrImage, pushQrImage } from "./qr-exchange"
import { exchangeRecords } from "./record-exchange"
import { createRetryingTask } from "./retrying-task"
import type { SyncContext } from "./sync-context"
import { subscribeToSyncTriggers } from "./sync-triggers"

export type SyncStatus = {
  /** The last attempt did not reach a working server. */
  isOffline: boolean
  /** This phone has never pulled to the last page. Also true until the database has been read. */
  isFirstSync: boolean
  /** Orders received since the loop started. */
  receivedOrderCount: number
}

export type SyncLoop = {
  status: StoreApi<SyncStatus>
  start(): void
  /** Starts a run, or repeats the current one. After a failure it waits for the backoff. */
  requestSync(): void
  /** Skips the backoff. Resolves when the run ends, and never rejects. */
  syncNow(): Promise<void>
  retryFailedRecords(): Promise<void>
  /** Discards the responses in flight. A stopped loop cannot be started again. */
  stop(): Promise<void>
}

/** The loop calls one of these after each write of its own that a screen can show. */
export type SyncListeners = { onDatabaseChange(): void; onOutboxChange(): void }

type SyncLoopOptions = SyncListeners & {
  database: Database
  services: Services
  gateway: Gateway
  authSession: AuthSession
}

export function createSyncLoop(options: SyncLoopOptions): SyncLoop {
  const { database, services, gateway, authSession, onDatabaseChange } = options
  const status = createStore<SyncStatus>(() => ({
    isOffline: false,
    isFirstSync: true,
    receivedOrderCount: 0,
  }))
  const stopController = new AbortController()
  const { signal } = stopController
  const { reportChange, flushChange } = createChangeThrottle(onDatabaseChange, services.getNow)
  const recordTask = createRetryingTask(attemptRecordSync, signal)
  // The image has a task of its own, so that a slow transfer never delays an order.
  const imageTask = createRetryingTask(attemptImageSync, signal)
  const requestSync = recordTask.requestRun
  const context: SyncContext = {
    database: {
      read: (task) => runUntilAborted(signal, () => database.read(task)),
      write: (task) => runUntilAborted(signal, () => database.write(task)),
      waitUntilIdle: database.waitUntilIdle,
    },
    gateway,
    authorizeRequest: (send) => runUntilAborted(signal, () => authSession.authorizeRequest(send)),
    getNow: services.getNow,
    reportChange,
    reportOutboxChange: options.onOutboxChange,
    syncRecords: recordTask.runNow,
  }

  let unsubscribeFromTriggers: Unsubscribe | undefined

  async function updateFirstSyncStatus(): Promise<void> {
    if (!status.getState().isFirstSync) return
    const { hasCompletedFirstSync } = await context.database.read(getSyncState)
    status.setState({ isFirstSync: !hasCompletedFirstSync })
  }

  async function syncRecords(): Promise<void> {
    let hasMore = true
    let batch = await context.database.read(readOutboxBatch)
    while (hasMore || batch.rows.length > 0) {
      const result = await exchangeRecords(context, batch)
      status.setState(({ receivedOrderCount }) => ({
        isOffline: false,
        receivedOrderCount: receivedOrderCount + result.receivedOrderCount,
      }))
      hasMore = result.hasMore
      batch = await context.database.read(readOutboxBatch)
    }
  }

  async function attemptRecordSync(): Promise<boolean> {
    try {
      await updateFirstSyncStatus()
      await syncRecords().finally(flushChange)
      await updateFirstSyncStatus()
      imageTask.requestRun()
      return true
    } catch (error) {
      if (signal.aborted) return false
      if (error instanceof RequestError) status.setState({ isOffline: true })
      else console.error("Record sync failed", error)
      return false
    }
  }

  async function attemptImageSync(): Promise<boolean> {
    try {
      await pushQrImage(context).finally(flushChange)
      await pullQrImage(context).finally(flushChange)
      return true
    } catch (error) {
      const isExpected = signal.aborted || error instanceof RequestError
      if (!isExpected) console.error("QR image sync failed", error)
      return false
    }
  }

  async function syncNow(): Promise<void> {
    await recordTask.runNow()
    if (!status.getState().isOffline) await imageTask.runNow()
  }

  return {
    status,
    requestSync,
    syncNow,

    start() {
      unsubscribeFromTriggers = subscribeToSyncTriggers({
        services,
        authSession,
        requestSync,
        syncNow,
      })
    },

    async retryFailedRecords() {
      await database.write(clearFailureMarks)
      onDatabaseChange()
      await syncNow()
    },

    async stop() {
      stopController.abort()
      unsubscribeFromTriggers?.()
      await recordTask.waitForRun()
      await imageTask.waitForRun()
    },
  }
}
