import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/banner"
import { isNonEmpty } from "@/lib/collections"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useSyncSummary } from "@/screens/account/use-sync-summary"
import { AlertBanner } from "@/screens/alerts/alert-banner"
import { SetupPrompt } from "@/screens/setup/setup-prompt"

type OrdersBannersProps = { sessionId: string | null }

function EarlierOrdersBanner(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const sessions = useDatabaseQuery(useSeller().queries.listEarlierUnpaidSessions()) ?? []
  if (!isNonEmpty(sessions)) return null

  const count = sessions.reduce((total, session) => total + session.orderCount, 0)
  return (
    <Banner
      tone="red"
      icon="alert-circle"
      text={
        sessions.length > 1
          ? t("orders.unpaidFromEarlier", { count })
          : t("orders.unpaidFromSession", { count, title: sessions[0].title })
      }
      action={{ label: t("common.review"), onPress: () => navigation.navigate("EarlierOrders") }}
    />
  )
}

function SyncBanner(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { state, tone, icon, text } = useSyncSummary()
  if (state === "synced" || state === "sending") return null

  const reviewAction = {
    label: t("common.review"),
    onPress: () => navigation.navigate("SyncStatus"),
  }
  return (
    <Banner
      tone={tone}
      icon={icon}
      text={text}
      action={state === "failed" ? reviewAction : undefined}
    />
  )
}

export const OrdersBanners = memo(function OrdersBanners({
  sessionId,
}: OrdersBannersProps): ReactElement {
  return (
    <>
      <SyncBanner />
      <AlertBanner sessionId={sessionId} />
      <EarlierOrdersBanner />
      <SetupPrompt />
    </>
  )
})
