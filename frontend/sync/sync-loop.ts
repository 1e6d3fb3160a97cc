import { createStore, type StoreApi } from "zustand/vanilla"

import type { Database } from "@/db/database"
import { getSyncState } from "@/db/singletons"
import { readOutboxBatch } from "@/db/sync/outbox-batch"
import { clearFailureMarks } from "@/db/sync/outbox-results"
import { runUntilAborted } from "@/services/api/abort"
import type { AuthSession } from "@/services/api/auth-session"
import { getRetryDelayMs } from "@/services/api/backoff"
import type { Gateway } from "@/services/api/gateway"
import { RequestError } from "@/services/api/request-error"
import type { Services, Unsubscribe } from "@/services/services"

import { createChangeThrottle } from "./change-throttle"
import { pullQrImage, pushQrImage } from "./qr-exchange"
import { exchangeRecords } from "./record-exchange"
import type { SyncContext } from "./sync-context"
import { subscribeToSyncTriggers } from "./sync-triggers"

export type SyncStatus = {
  isSyncing: boolean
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

type SyncLoopOptions = {
  database: Database
  services: Services
  gateway: Gateway
  authSession: AuthSession
  onDatabaseChange(): void
}

export function createSyncLoop(options: SyncLoopOptions): SyncLoop {
  const { database, services, gateway, authSession, onDatabaseChange } = options
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    isOffline: false,
    isFirstSync: true,
    receivedOrderCount: 0,
  }))
  const stopController = new AbortController()
  const { signal } = stopController
  const { reportChange, flushChange } = createChangeThrottle(onDatabaseChange, services.getNow)
  const context: SyncContext = {
    database: {
      read: (task) => runUntilAborted(signal, () => database.read(task)),
      write: (task) => runUntilAborted(signal, () => database.write(task)),
    },
    gateway,
    authorizeRequest: (send) => runUntilAborted(signal, () => authSession.authorizeRequest(send)),
    getNow: services.getNow,
    reportChange,
    requestSync,
  }

  let currentRun: Promise<void> | null = null
  let isRepeatRequested = false
  let shouldSkipBackoff = false
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined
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

  async function attemptSync(): Promise<void> {
    try {
      await updateFirstSyncStatus()
      await syncRecords()
      flushChange()
      await updateFirstSyncStatus()
      // The image goes last, so that a transfer that keeps timing out cannot block the orders.
      await pushQrImage(context)
      await pullQrImage(context)
      failureCount = 0
    } catch (error) {
      if (signal.aborted) return
      failureCount += 1
      if (error instanceof RequestError) status.setState({ isOffline: true })
      else console.error("Sync failed", error)
    }
    flushChange()
  }

  async function runSync(): Promise<void> {
    clearTimeout(retryTimer)
    status.setState({ isSyncing: true })
    do {
      isRepeatRequested = false
      shouldSkipBackoff = false
      await attemptSync()
    } while (failureCount === 0 ? isRepeatRequested : shouldSkipBackoff)

    if (failureCount > 0 && !signal.aborted) {
      retryTimer = setTimeout(syncNow, getRetryDelayMs(failureCount))
    }
    currentRun = null
    status.setState({ isSyncing: false })
  }

  function syncNow(): Promise<void> {
    isRepeatRequested = true
    shouldSkipBackoff = true
    return (currentRun ??= runSync())
  }

  function requestSync(): void {
    isRepeatRequested = true
    if (failureCount === 0) currentRun ??= runSync()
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
      clearTimeout(retryTimer)
      await currentRun
    },
  }
}
