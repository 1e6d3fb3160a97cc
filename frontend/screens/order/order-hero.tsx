import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { AppText } from "@/components/app-text"
import { Card } from "@/components/card"
import { Icon } from "@/components/icon"
import { ItemCodeTag } from "@/components/item-label"
import { Column, Row } from "@/components/layout"
import { getStatusIcon, StatusText, useStatusColor } from "@/components/order-status"
import type { ListedOrder } from "@/db/queries/order-lists"
import { isPending } from "@/lib/order-rules"
import type { Order } from "@/lib/records"
import type { Translate } from "@/locales"
import { useFormatters, type Formatters } from "@/providers/format-provider"
import { useColors } from "@/providers/theme-provider"
import { SPACING } from "@/theme/metrics"

function getStatusTime(
  order: Order,
  isRed: boolean,
  { formatTime }: Formatters,
  t: Translate,
): string {
  if (isPending(order))
    return t(isRed ? "order.wasDue" : "order.due", { time: formatTime(order.deadlineAt) })
  return formatTime(order.paidAt ?? order.cancelledAt ?? order.reservedAt)
}

export function OrderHero({ order }: { order: ListedOrder }): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  const formatters = useFormatters()
  const statusColor = useStatusColor(order)
  const color = `${statusColor}Text` as const

  return (
    <Card>
      <Column gap="xs" style={styles.item}>
        {order.itemCode && order.itemCode !== order.itemDescription ? (
          <Row>
            <ItemCodeTag itemCode={order.itemCode} />
          </Row>
        ) : null}
        <Row wraps style={styles.spread}>
          <AppText variant="title">{order.itemDescription}</AppText>
          <AppText variant="title" isTabular>
            {formatters.formatPrice(order.priceMinor, order.currency)}
          </AppText>
        </Row>
      </Column>
      <Row
        wraps
        testID="order-status"
        style={[styles.spread, styles.status, { backgroundColor: colors[`${statusColor}Soft`] }]}
      >
        <Row style={styles.statusName}>
          <Icon name={getStatusIcon(order, statusColor)} size={22} color={color} />
          <AppText variant="heading" color={color} isTabular>
            <StatusText order={order} />
          </AppText>
        </Row>
        <AppText variant="caption" color={color}>
          {getStatusTime(order, statusColor === "red", formatters, t)}
        </AppText>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  spread: { justifyContent: "space-between" },
  status: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  statusName: { flexShrink: 1 },
})
