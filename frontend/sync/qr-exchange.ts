import { markRowFailed } from "@/db/sync/outbox-results"
import {
  acknowledgeQrUpload,
  findQrDownload,
  findQrUpload,
  saveQrDownload,
  type QrDownload,
} from "@/db/sync/qr-transfers"
import { hasErrorCode } from "@/services/api/request-error"

import type { SyncContext } from "./sync-context"

/** Resolves to the server's new `qrImageHash`. */
async function sendImage(
  { gateway, authorizeRequest }: SyncContext,
  pngBase64: string | null,
): Promise<string | null> {
  if (pngBase64 !== null) {
    return authorizeRequest((accessToken) => gateway.uploadQrImage(accessToken, pngBase64))
  }
  await authorizeRequest(gateway.deleteQrImage)
  return null
}

async function fetchImage({ gateway, authorizeRequest }: SyncContext): Promise<string | null> {
  try {
    return await authorizeRequest(gateway.downloadQrImage)
  } catch (error) {
    // Another phone removed the image after the last pull.
    if (hasErrorCode(error, "not_found")) return null
    throw error
  }
}

export async function pushQrImage(context: SyncContext): Promise<void> {
  const { database, reportChange } = context
  const upload = await database.read(findQrUpload)
  if (!upload) return
  try {
    const hash = await sendImage(context, upload.pngBase64)
    await database.write((tx) => acknowledgeQrUpload(tx, upload.row, hash))
  } catch (error) {
    if (!hasErrorCode(error, "invalid_image", "request_too_large")) throw error
    await database.write((tx) =>
      markRowFailed(tx, upload.row, { failureReason: "invalid_image", failureField: null }),
    )
  }
  reportChange()
}

/** True when the download's hash may be outdated, as it is after this phone's own upload. */
async function mayHaveSettingsChanged(
  context: SyncContext,
  { cursor }: QrDownload,
): Promise<boolean> {
  const { records, hasMore } = await context.authorizeRequest((accessToken) =>
    context.gateway.syncRecords(accessToken, { cursor }),
  )
  return hasMore || records.settings !== null
}

export async function pullQrImage(context: SyncContext): Promise<void> {
  const { database, reportChange } = context
  const download = await database.read(findQrDownload)
  if (!download) return
  if (await mayHaveSettingsChanged(context, download)) return context.syncRecords()
  const pngBase64 = download.hash === null ? null : await fetchImage(context)
  // A download does not name its hash, so it is trusted only if the settings stayed the same.
  if (await mayHaveSettingsChanged(context, download)) return context.syncRecords()
  await database.write((tx) => saveQrDownload(tx, download, pngBase64))
  reportChange()
}
