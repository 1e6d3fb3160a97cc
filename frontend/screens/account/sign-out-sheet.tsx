import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/confirm-sheet"
import { useAccountStore } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"

export function SignOutSheet(): ReactElement | null {
  const { t } = useTranslation()
  const counts = useDatabaseQuery(useSeller().queries.getOutboxCounts())
  const signOut = useAsyncAction(useAccountStore((state) => state.signOut))
  if (!counts) return null

  const unsyncedCount = counts.queuedCount + counts.failedCount
  return (
    <ConfirmSheet
      icon="log-out-outline"
      title={t("account.signOutTitle")}
      text={
        unsyncedCount > 0
          ? t("account.signOutUnsynced", { count: unsyncedCount })
          : t("account.signOutText")
      }
      confirm={{ label: t("account.signOut"), isLoading: signOut.isRunning, onPress: signOut.run }}
      dismissLabel={t("account.staySignedIn")}
    />
  )
}
