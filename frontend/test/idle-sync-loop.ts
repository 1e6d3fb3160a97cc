import { createStore } from "zustand/vanilla"

import type { SyncLoop, SyncStatus } from "@/sync/sync-loop"

/** Sends nothing, so that every change stays in the outbox. */
export function createIdleSyncLoop(): SyncLoop {
  return {
    status: createStore<SyncStatus>(() => ({
      isOffline: true,
      isFirstSync: false,
      receivedOrderCount: 0,
    })),
    start() {},
    requestSync() {},
    async syncNow() {},
    async retryFailedRecords() {},
    async stop() {},
  }
}
