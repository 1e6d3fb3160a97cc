import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { ActionBar } from "@/components/action-bar"
import { CARD_PADDING, SectionTitle } from "@/components/card"
import { ParcelIllustration } from "@/components/illustrations"
import { ItemLabel } from "@/components/item-label"
import { Column, Row } from "@/components/layout"
import { PagedList } from "@/components/paged-list"
import { EmptyState } from "@/components/prompt"
import type { CustomerOrders } from "@/db/queries/customer-orders"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { usePagedQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"

import { CustomerOrdersTile, getGroupKey } from "./customer-orders-tile"

const PaidCustomerTile = memo(function PaidCustomerTile({
  group,
}: {
  group: CustomerOrders
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { formatTime } = useFormatters()
  const { orders } = group
  const paidAt = orders
    .map((order) => order.paidAt ?? order.updatedAt)
    .reduce((a, b) => (a > b ? a : b))
  const openReceipt = () =>
    navigation.navigate("Message", { scope: { orderIds: orders.map((order) => order.id) } })

  return (
    <CustomerOrdersTile group={group} detail={formatTime(paidAt)}>
      <Column gap="sm" style={styles.items}>
        {orders.map((order) => (
          <Row key={order.id}>
            <ItemLabel item={order} />
          </Row>
        ))}
      </Column>
      <ActionBar
        actions={[
          { icon: "logo-whatsapp", label: t("messages.sendReceipt"), onPress: openReceipt },
        ]}
      />
    </CustomerOrdersTile>
  )
})

export function PaidCustomers(): ReactElement {
  const { t } = useTranslation()
  const page = usePagedQuery(useSeller().queries.listPaidCustomers)
  return (
    <PagedList
      page={page}
      header={page.rows?.length ? <SectionTitle title={t("customers.packingTitle")} /> : undefined}
      getRowKey={getGroupKey}
      renderRow={(group) => <PaidCustomerTile group={group} />}
      emptyState={
        <EmptyState
          illustration={<ParcelIllustration />}
          title={t("customers.nothingPaidTitle")}
          text={t("customers.nothingPaidText")}
        />
      }
    />
  )
}

const styles = StyleSheet.create({ items: { ...CARD_PADDING, paddingTop: 0 } })
