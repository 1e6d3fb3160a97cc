import type { QueryClient } from "@tanstack/react-query"
import type { i18n as I18n } from "i18next"
import { createStore, type StoreApi } from "zustand/vanilla"

import type { Database } from "@/db/database"
import { getPreferences, savePreferences } from "@/db/singletons"
import { deleteAllDeferrals } from "@/db/sync-deferrals"
import { EMPTY_ORDER_DRAFT, type OrderDraft } from "@/lib/validation"
import type { Services } from "@/services/services"
import type { SyncListeners, SyncLoop } from "@/sync/sync-loop"

import { createAlertStore, type AlertState } from "./alert-store"
import { createClaimActions, type ClaimActions } from "./claim-actions"
import { createCustomerActions, type CustomerActions } from "./customer-actions"
import { createDeadlineWatcher } from "./deadline-watcher"
import { createMessageActions, type MessageActions } from "./message-actions"
import { createOrderActions, type OrderActions } from "./order-actions"
import { createQueries, createQueryClient, type Queries } from "./queries"
import { createRecordWriter, type RunAction } from "./record-writer"
import { createSessionActions, type SessionActions } from "./session-actions"
import { createSettingsActions, type SettingsActions } from "./settings-actions"
import { createUndoStore, type UndoState } from "./undo-store"

/** One signed-in seller's data: what screens read, the actions that change it, and their effects. */
export type SellerStore = {
  queryClient: QueryClient
  queries: Queries
  actions: ClaimActions &
    OrderActions &
    MessageActions &
    SessionActions &
    CustomerActions &
    SettingsActions
  /** Quick Add's half-typed claim. */
  draft: StoreApi<OrderDraft>
  undo: StoreApi<UndoState>
  alerts: StoreApi<AlertState>
  sync: SyncLoop
  /** Resolves when the observed queries show every change so far. */
  waitForRefresh(): Promise<void>
  /** Stops all background work. The database stays open and scheduled alerts stay scheduled. */
  close(): Promise<void>
}

type SellerStoreOptions = {
  database: Database
  services: Services
  i18n: I18n
  createSync(listeners: SyncListeners): SyncLoop
}

export async function openSellerStore({
  database,
  services,
  i18n,
  createSync,
}: SellerStoreOptions): Promise<SellerStore> {
  // No Undo outlives the process that offered it.
  await database.write(deleteAllDeferrals)
  const { orderDraft } = await database.read(getPreferences)

  const queryClient = createQueryClient()
  const queries = createQueries(database, services.getNow)
  const draft = createStore(() => orderDraft ?? EMPTY_ORDER_DRAFT)
  const alerts = createAlertStore(database, services, i18n)
  const deadlineWatcher = createDeadlineWatcher(
    database,
    services.getNow,
    () => void refreshQueries(),
  )
  const sync = createSync({
    onDatabaseChange: () => void publishChange(),
    onOutboxChange() {
      void queryClient.invalidateQueries(queries.getOutboxCounts())
      void queryClient.invalidateQueries(queries.listFailedRecords())
    },
  })
  let lastRefresh = Promise.resolve()

  /** Never rejects: a screen reports its own failed query. */
  async function refreshQueries(): Promise<void> {
    await Promise.allSettled([deadlineWatcher.restartTimer(), queryClient.invalidateQueries()])
  }

  async function publishChange(): Promise<void> {
    await (lastRefresh = refreshQueries())
    void alerts.getState().updateAlerts()
  }

  const runAction: RunAction = async (action) => {
    const commitCallbacks: (() => void)[] = []
    const value = await database.write(async (tx) =>
      action(await createRecordWriter(tx, services, (callback) => commitCallbacks.push(callback))),
    )
    for (const callback of commitCallbacks) callback()
    void publishChange().then(sync.requestSync)
    return value
  }

  // For the actions after which a screen decides its next step from the refreshed queries.
  const runActionAndRefresh: RunAction = async (action) => {
    const value = await runAction(action)
    await lastRefresh
    return value
  }

  const undo = createUndoStore(runAction, services)

  async function handleForeground(): Promise<void> {
    await refreshQueries()
    await alerts.getState().handleResume()
  }

  async function handleBackground(): Promise<void> {
    // Android may end the process while the seller is in another app.
    await database.write((tx) => savePreferences(tx, { orderDraft: draft.getState() }))
    await undo.getState().expireAllEntries()
  }

  const unsubscribeFromLifecycle = services.lifecycle.subscribe((isInForeground) => {
    const handleTransition = isInForeground ? handleForeground : handleBackground
    handleTransition().catch(console.error)
  })
  const { updateAlerts, stopUpdates } = alerts.getState()
  i18n.on("languageChanged", updateAlerts)
  void publishChange()
  sync.start()

  return {
    queryClient,
    queries,
    actions: {
      ...createClaimActions(runAction, undo.getState()),
      ...createOrderActions(runAction, undo.getState()),
      ...createMessageActions(runActionAndRefresh),
      ...createSessionActions(runActionAndRefresh),
      ...createCustomerActions(runAction),
      ...createSettingsActions(runActionAndRefresh),
    },
    draft,
    undo,
    alerts,
    sync,
    waitForRefresh: () => lastRefresh,

    async close() {
      unsubscribeFromLifecycle()
      i18n.off("languageChanged", updateAlerts)
      await sync.stop()
      await stopUpdates()
      // Queued behind any running action, whose timers are therefore set by now.
      await database.write(deleteAllDeferrals)
      undo.getState().discardEntries()
      deadlineWatcher.stopTimer()
    },
  }
}
