import { sql } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { enqueueRecords, SINGLETON_RECORD_ID } from "@/db/outbox"
import { customers, deletedOrders, orderEvents, orders, outbox, sessions } from "@/db/schema"
import { getQrImage, getSettings, saveSyncState } from "@/db/singletons"

import { clearFailureMarks } from "./outbox-results"

const SYNCED_TABLES = [
  ["session", sessions],
  ["customer", customers],
  ["order", orders],
  ["order", deletedOrders],
  ["event", orderEvents],
] as const

/** Prepares to pull and push everything, for a server that was restored from an older backup. */
export async function resetSync(tx: Transaction): Promise<void> {
  await saveSyncState(tx, { cursor: null })
  await clearFailureMarks(tx)
  await enqueueRecords(tx, "settings", [SINGLETON_RECORD_ID])
  for (const [recordType, table] of SYNCED_TABLES) {
    await tx.run(
      sql`insert or ignore into ${outbox} (record_type, record_id) select ${recordType}, id from ${table}`,
    )
  }

  // The image has no timestamp to merge by, so a phone sends only one that it believes current.
  const { hash } = await getQrImage(tx)
  if (hash !== null && hash === (await getSettings(tx)).qrImageHash) {
    await enqueueRecords(tx, "qrImage", [SINGLETON_RECORD_ID])
  }
}
