import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { AppText } from "@/components/app-text"
import { ItemLabel } from "@/components/item-label"
import { Row, SplitRow } from "@/components/layout"
import { rowStyles } from "@/components/list-row"
import { StatusPill, useStatusColor } from "@/components/order-status"
import { Tappable } from "@/components/tappable"
import { getItemLabel } from "@/lib/order-rules"
import type { PricedOrder } from "@/lib/records"
import { useFormatters } from "@/providers/format-provider"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { describeStatus } from "@/screens/order-list/order-text"

export function CustomerOrderRow({ order }: { order: PricedOrder }): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const formatters = useFormatters()
  const price = formatters.formatPrice(order.priceMinor, order.currency)
  const status = describeStatus(order, useStatusColor(order) === "red", formatters, t)

  return (
    <Tappable
      aria-label={[getItemLabel(order), price, status].join(", ")}
      onPress={() => navigation.navigate("Order", { orderId: order.id })}
      style={rowStyles.row}
    >
      <SplitRow
        minLeadingWidth="36%"
        trailing={
          <Row wraps style={styles.trailing}>
            <StatusPill order={order} />
            <AppText variant="bodyStrong" isTabular>
              {price}
            </AppText>
          </Row>
        }
      >
        <ItemLabel item={order} />
      </SplitRow>
    </Tappable>
  )
}

const styles = StyleSheet.create({ trailing: { maxWidth: "100%" } })
