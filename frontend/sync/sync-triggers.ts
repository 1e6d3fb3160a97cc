import type { AuthSession } from "@/services/api/auth-session"
import { subscribeToUpdates } from "@/services/api/updates-socket"
import type { Services, Unsubscribe } from "@/services/services"

type TriggerOptions = {
  services: Services
  authSession: AuthSession
  requestSync(): void
  /** For the triggers after which a request that failed is likely to succeed. */
  syncNow(): void
}

/** A `changed` frame can be lost, so the app also polls. */
export const POLL_INTERVAL_MS = 30_000

/** Subscribes to every reason to sync other than a local write. */
export function subscribeToSyncTriggers(options: TriggerOptions): Unsubscribe {
  const { services, authSession, requestSync, syncNow } = options
  let unsubscribeFromUpdates: Unsubscribe | undefined
  let pollTimer: ReturnType<typeof setInterval> | undefined

  function stopForegroundTriggers(): void {
    unsubscribeFromUpdates?.()
    clearInterval(pollTimer)
  }

  // A socket does not survive a suspension or a change of network, and may not report that.
  function restartTriggers(isInForeground: boolean): void {
    stopForegroundTriggers()
    syncNow()
    if (!isInForeground) return
    pollTimer = setInterval(requestSync, POLL_INTERVAL_MS)
    unsubscribeFromUpdates = subscribeToUpdates({
      transport: services.transport,
      getAccessToken: authSession.getAccessToken,
      onReady: syncNow,
      onChange: requestSync,
      onDisconnect: requestSync,
    })
  }

  const unsubscribeFromLifecycle = services.lifecycle.subscribe(restartTriggers)
  const unsubscribeFromNetwork = services.network.subscribe((isConnected) => {
    if (isConnected) restartTriggers(services.lifecycle.isInForeground())
    // The report can be wrong, so a request decides whether the app shows itself as offline.
    else requestSync()
  })
  restartTriggers(services.lifecycle.isInForeground())

  return () => {
    unsubscribeFromLifecycle()
    unsubscribeFromNetwork()
    stopForegroundTriggers()
  }
}
