import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { AppText } from "@/components/app-text"
import { Card } from "@/components/card"
import { CustomerIdentity } from "@/components/customer-identity"
import { Column } from "@/components/layout"
import { rowStyles } from "@/components/list-row"
import { StatusPill, useStatusColor } from "@/components/order-status"
import { Tappable } from "@/components/tappable"
import type { CustomerOrders } from "@/db/queries/customer-orders"
import { sumPrices } from "@/lib/order-rules"
import { useFormatters } from "@/providers/format-provider"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { describeStatus } from "@/screens/order-list/order-text"

type CustomerOrdersTileProps = { group: CustomerOrders; detail: string; children: ReactNode }

export function getGroupKey({ customerId, currency }: CustomerOrders): string {
  return `${customerId}/${currency}`
}

/** A card that leads with the customer, their total and the status of their most urgent order. */
export function CustomerOrdersTile({
  group,
  detail,
  children,
}: CustomerOrdersTileProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const formatters = useFormatters()
  const { customerId, customerName, currency, orders } = group
  const total = formatters.formatPrice(sumPrices(orders), currency)
  const summary = `${t("common.itemCount", { count: orders.length })} · ${detail}`
  const status = describeStatus(orders[0], useStatusColor(orders[0]) === "red", formatters, t)

  return (
    <Card testID="customer">
      <Tappable
        aria-label={[customerName, total, summary, status].join(", ")}
        onPress={() => navigation.navigate("Customer", { customerId })}
        style={rowStyles.row}
      >
        <CustomerIdentity
          name={customerName}
          detail={summary}
          trailing={
            <Column gap="xs" style={styles.total}>
              <AppText variant="bodyStrong" isTabular>
                {total}
              </AppText>
              <StatusPill order={orders[0]} />
            </Column>
          }
        />
      </Tappable>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({ total: { alignItems: "flex-end", maxWidth: "100%" } })
