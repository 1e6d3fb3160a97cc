import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { NoticeSheet } from "@/components/notice-sheet"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"

import { QuickAddForm } from "./quick-add-form"

export function QuickAddSheet({ route }: ScreenProps<"QuickAdd">): ReactElement | null {
  const { sourceOrderId } = route.params
  const { t } = useTranslation()
  const { queries } = useSeller()
  const session = useDatabaseQuery(queries.findActiveSessionSummary())
  const sourceOrders = useDatabaseQuery(queries.listOrders(sourceOrderId ? [sourceOrderId] : []))

  if (session === undefined || sourceOrders === undefined) return null
  if (session) return <QuickAddForm session={session} sourceOrder={sourceOrders[0]} />
  return (
    <NoticeSheet
      icon="radio-outline"
      title={t("quickAdd.sessionEndedTitle")}
      text={t("quickAdd.sessionEndedText")}
    />
  )
}
