import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/prompt"
import { StackScreen } from "@/components/stack-screen"
import { useSeller } from "@/providers/seller-provider"
import { usePagedQuery } from "@/providers/use-database-query"
import { OrderList } from "@/screens/order-list/order-list"

export function EarlierOrdersScreen(): ReactElement {
  const { t } = useTranslation()
  const page = usePagedQuery(useSeller().queries.listEarlierUnpaidOrders)
  return (
    <StackScreen title={t("orders.earlierTitle")}>
      <OrderList
        page={page}
        showsDay
        emptyState={
          <EmptyState
            icon="checkmark-done"
            tone="green"
            title={t("orders.earlierEmptyTitle")}
            text={t("orders.earlierEmptyText")}
          />
        }
      />
    </StackScreen>
  )
}
