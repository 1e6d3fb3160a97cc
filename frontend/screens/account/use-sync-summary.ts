import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import type { IconName } from "@/components/icon"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import type { Tone } from "@/theme/colors"

export type SyncSummary = {
  state: "failed" | "offline" | "downloading" | "sending" | "synced"
  tone: Tone
  icon: IconName
  text: string
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation()
  const { queries, sync } = useSeller()
  const isOffline = useStore(sync.status, (status) => status.isOffline)
  const downloadedCount = useStore(sync.status, (status) =>
    status.isFirstSync ? status.receivedOrderCount : null,
  )
  const { queuedCount = 0, failedCount = 0 } = useDatabaseQuery(queries.getOutboxCounts()) ?? {}

  if (failedCount > 0) {
    return {
      state: "failed",
      tone: "yellow",
      icon: "warning",
      text: t("sync.failed", { count: failedCount }),
    }
  }
  if (isOffline) {
    const text =
      queuedCount > 0 ? t("sync.offlineWithChanges", { count: queuedCount }) : t("sync.offline")
    return { state: "offline", tone: "grey", icon: "cloud-offline-outline", text }
  }
  if (downloadedCount !== null) {
    const text =
      downloadedCount > 0
        ? t("sync.downloadProgress", { count: downloadedCount })
        : t("sync.downloading")
    return { state: "downloading", tone: "primary", icon: "cloud-download-outline", text }
  }
  if (queuedCount > 0) {
    return {
      state: "sending",
      tone: "primary",
      icon: "cloud-upload-outline",
      text: t("sync.sending", { count: queuedCount }),
    }
  }
  return { state: "synced", tone: "green", icon: "cloud-done-outline", text: t("sync.synced") }
}
