// The one-row tables. A migration inserts their rows.
import type { Settings } from "@/lib/records"

import { getOnlyRow, type Transaction } from "./database"
import { preferences, qrImage, settings, syncState } from "./schema"

export type Preferences = typeof preferences.$inferSelect
export type QrImage = typeof qrImage.$inferSelect
export type SyncState = typeof syncState.$inferSelect

export async function getSettings(tx: Transaction): Promise<Settings> {
  return getOnlyRow(await tx.select().from(settings))
}

export async function getPreferences(tx: Transaction): Promise<Preferences> {
  return getOnlyRow(await tx.select().from(preferences))
}

export async function savePreferences(
  tx: Transaction,
  changes: Partial<Preferences>,
): Promise<void> {
  await tx.update(preferences).set(changes)
}

export async function getQrImage(tx: Transaction): Promise<QrImage> {
  return getOnlyRow(await tx.select().from(qrImage))
}

export async function saveQrImage(tx: Transaction, changes: Partial<QrImage>): Promise<void> {
  await tx.update(qrImage).set(changes)
}

export async function getSyncState(tx: Transaction): Promise<SyncState> {
  return getOnlyRow(await tx.select().from(syncState))
}

export async function saveSyncState(tx: Transaction, changes: Partial<SyncState>): Promise<void> {
  await tx.update(syncState).set(changes)
}
