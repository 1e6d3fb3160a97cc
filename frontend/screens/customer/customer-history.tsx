import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AppText } from "@/components/app-text"
import { RowGroup } from "@/components/card"
import { Icon } from "@/components/icon"
import { SplitRow } from "@/components/layout"
import { rowStyles } from "@/components/list-row"
import { Tappable } from "@/components/tappable"
import { TextButton } from "@/components/text-button"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery, usePagedQuery } from "@/providers/use-database-query"

import { CustomerOrderRow } from "./customer-order-row"

type SessionItemsProps = { customerId: string; sessionId: string }

function SessionItems({ customerId, sessionId }: SessionItemsProps): ReactElement {
  const orders = useDatabaseQuery(
    useSeller().queries.listCustomerClosedOrders(customerId, sessionId),
  )
  return (
    <View>
      {orders?.map((order) => (
        <CustomerOrderRow key={order.id} order={order} />
      ))}
    </View>
  )
}

export function CustomerHistory({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation()
  const { queries } = useSeller()
  const { formatPrice } = useFormatters()
  const {
    rows: sessions,
    hasMore,
    loadMore,
  } = usePagedQuery((limit) => queries.listCustomerSessions(customerId, limit))
  const [expandedId, setExpandedId] = useState<string | null>(null)
  if (!sessions?.length) return null

  return (
    <RowGroup title={t("customers.history")}>
      {sessions.map(({ id, title, orderCount, totalMinor, currency }) => {
        const isExpanded = id === expandedId
        return (
          <View key={id}>
            <Tappable
              aria-expanded={isExpanded}
              onPress={() => setExpandedId(isExpanded ? null : id)}
              style={rowStyles.row}
            >
              <SplitRow
                trailing={
                  <AppText variant="bodyMedium" isTabular>
                    {formatPrice(totalMinor, currency)}
                  </AppText>
                }
              >
                <AppText color="textMuted">
                  {title} · {t("common.itemCount", { count: orderCount })}
                </AppText>
              </SplitRow>
              <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={16} color="textMuted" />
            </Tappable>
            {isExpanded && <SessionItems customerId={customerId} sessionId={id} />}
          </View>
        )
      })}
      {hasMore && <TextButton label={t("common.showMore")} onPress={loadMore} />}
    </RowGroup>
  )
}
