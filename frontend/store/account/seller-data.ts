// One SQLite file per seller id, so that no seller sees or uploads another's records.
import type { i18n as I18n } from "i18next"

import { createDatabase } from "@/db/database"
import { isOutboxEmpty } from "@/db/sync/outbox-batch"
import { getSellerId, type AuthSession, type TokenPair } from "@/services/api/auth-session"
import type { Gateway } from "@/services/api/gateway"
import type { Services } from "@/services/services"
import { openSellerStore, type SellerStore } from "@/store/seller-store"
import { createSyncLoop } from "@/sync/sync-loop"

export type SellerData = {
  sellerStore: SellerStore
  /** Closes the store and the file, and cancels the seller's alerts. */
  close(): Promise<{ hasUnsyncedChanges: boolean }>
}

type SellerDataOptions = {
  services: Services
  i18n: I18n
  gateway: Gateway
  authSession: AuthSession
}

function getFileName(tokens: TokenPair): string {
  return `seller-${getSellerId(tokens)}.db`
}

/** Never rejects, because a failing notifier must not keep a seller signed in. */
export async function cancelAlerts({ notifier }: Services): Promise<void> {
  try {
    await notifier.cancelAllAlerts()
  } catch (error) {
    console.warn("Cancelling alerts failed", error)
  }
}

export function eraseSellerData(services: Services, tokens: TokenPair): Promise<void> {
  return services.databaseFiles.deleteDatabase(getFileName(tokens))
}

export async function openSellerData(options: SellerDataOptions): Promise<SellerData> {
  const { services, i18n, gateway, authSession } = options
  const fileName = getFileName(authSession.getTokens())
  const database = await createDatabase(await services.databaseFiles.openDatabase(fileName))

  let sellerStore: SellerStore
  try {
    sellerStore = await openSellerStore({
      database,
      services,
      i18n,
      createSync: (listeners) =>
        createSyncLoop({ database, services, gateway, authSession, ...listeners }),
    })
  } catch (error) {
    await database.close()
    throw error
  }

  return {
    sellerStore,
    async close() {
      await sellerStore.close().catch(console.error)
      await cancelAlerts(services)
      // Queued together, so that no action can write between the check and the close.
      const [isSynced] = await Promise.all([database.read(isOutboxEmpty), database.close()])
      return { hasUnsyncedChanges: !isSynced }
    },
  }
}
