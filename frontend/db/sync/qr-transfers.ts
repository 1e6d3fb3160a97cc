import { sql } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { isQueued, SINGLETON_RECORD_ID } from "@/db/outbox"
import { qrImage, settings } from "@/db/schema"
import { getQrImage, getSyncState, saveQrImage } from "@/db/singletons"

import { listSendableRows } from "./outbox-batch"
import { acknowledgeRows, type SentRow } from "./outbox-results"

/** A null `pngBase64` removes the server's image. */
export type QrUpload = { row: SentRow; pngBase64: string | null }

/** A null `hash` means that the server has no image. `cursor` is the one that brought the hash. */
export type QrDownload = { hash: string | null; cursor: string | null }

export async function findQrUpload(tx: Transaction): Promise<QrUpload | null> {
  const [row] = await listSendableRows(tx, "qrImage", 1)
  return row ? { row, pngBase64: (await getQrImage(tx)).pngBase64 } : null
}

/** The server's hash is ignored while a local change is queued, so an old image never returns. */
export async function findQrDownload(tx: Transaction): Promise<QrDownload | null> {
  const [download] = await tx
    .select({ hash: settings.qrImageHash })
    .from(settings)
    .innerJoin(qrImage, sql`${qrImage.hash} is not ${settings.qrImageHash}`)
  if (!download || (await isQueued(tx, "qrImage", SINGLETON_RECORD_ID))) return null
  return { ...download, cursor: (await getSyncState(tx)).cursor }
}

export async function acknowledgeQrUpload(
  tx: Transaction,
  row: SentRow,
  hash: string | null,
): Promise<void> {
  await acknowledgeRows(tx, [row])
  if (!(await isQueued(tx, "qrImage", SINGLETON_RECORD_ID))) await saveQrImage(tx, { hash })
}

export async function saveQrDownload(
  tx: Transaction,
  download: QrDownload,
  pngBase64: string | null,
): Promise<void> {
  // A local change or a newer hash can arrive during the download.
  if ((await findQrDownload(tx))?.hash !== download.hash) return
  const hash = pngBase64 === null ? null : download.hash
  await saveQrImage(tx, { pngBase64, hash })
}
