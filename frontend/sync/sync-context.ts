import type { Database } from "@/db/database"
import type { AuthSession } from "@/services/api/auth-session"
import type { Gateway } from "@/services/api/gateway"

/** What the steps of a sync run share. Its database and requests reject once the loop stops. */
export type SyncContext = {
  database: Pick<Database, "read" | "write" | "waitUntilIdle">
  gateway: Gateway
  authorizeRequest: AuthSession["authorizeRequest"]
  getNow(): number
  /** Call after a commit that changed records, the QR image or the outbox. */
  reportChange(): void
  /** Call instead of `reportChange` when only the outbox changed. */
  reportOutboxChange(): void
  /** Runs the record task, which then makes the image task repeat. */
  syncRecords(): Promise<void>
}
