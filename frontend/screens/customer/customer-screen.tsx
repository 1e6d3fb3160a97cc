import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { ActionTiles } from "@/components/action-bar"
import { AppText } from "@/components/app-text"
import { Banner } from "@/components/banner"
import { Button } from "@/components/button"
import { RowGroup } from "@/components/card"
import { Avatar } from "@/components/disc"
import { Column, Row } from "@/components/layout"
import { LoadingScreen } from "@/components/loading-screen"
import { Pill } from "@/components/pill"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import type { CustomerProfile } from "@/db/queries/customer-profile"
import { groupItems } from "@/lib/collections"
import { isPending, sumPrices } from "@/lib/order-rules"
import { formatPhone } from "@/lib/phone"
import type { PricedOrder } from "@/lib/records"
import type { ScreenProps } from "@/navigation/routes"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useMessageAction } from "@/screens/customers/use-message-action"
import { useOrderSheetActions } from "@/screens/order-sheets/use-order-sheet-actions"
import { SPACING } from "@/theme/metrics"

import { CustomerHistory } from "./customer-history"
import { CustomerOrderRow } from "./customer-order-row"
import { CustomerSpellings } from "./customer-spellings"

function ProfileHeading({ profile }: { profile: CustomerProfile }): ReactElement {
  const { t } = useTranslation()
  const { formatAmounts } = useFormatters()
  const { name, phone, paidCount, paidTotals, neverPaidCount } = profile
  return (
    <Column gap="xs" style={styles.heading}>
      <Avatar name={name} isLarge />
      <AppText role="heading" variant="title" isCentered style={styles.name}>
        {name}
      </AppText>
      <AppText color="textMuted">{phone ? formatPhone(phone) : t("customers.noPhone")}</AppText>
      <Row wraps style={styles.counts}>
        {paidCount > 0 && (
          <Pill
            tone="green"
            icon="checkmark"
          >{`${t("sessions.paidCount", { count: paidCount })} · ${formatAmounts(paidTotals)}`}</Pill>
        )}
        {neverPaidCount > 0 && (
          <Pill tone="grey">{t("customers.neverPaidCount", { count: neverPaidCount })}</Pill>
        )}
      </Row>
    </Column>
  )
}

function PendingOrders({ orders }: { orders: PricedOrder[] }): ReactElement {
  const { t } = useTranslation()
  const messageAction = useMessageAction(orders)
  const { extendAction, cancelAction } = useOrderSheetActions(orders.map((order) => order.id))
  const count = orders.length
  return (
    <>
      <RowGroup title={t("customers.views.owing")}>
        {orders.map((order) => (
          <CustomerOrderRow key={order.id} order={order} />
        ))}
      </RowGroup>
      <ActionTiles
        actions={[
          messageAction,
          { ...extendAction, label: t("customers.extendAll", { count }) },
          { ...cancelAction, label: t("customers.cancelAll", { count }) },
        ]}
      />
    </>
  )
}

export function CustomerScreen({ route }: ScreenProps<"Customer">): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { formatPrice } = useFormatters()
  const profile = useDatabaseQuery(useSeller().queries.getCustomerProfile(route.params.customerId))
  if (!profile) return <LoadingScreen />

  const { id: customerId, openOrders, duplicateCustomer } = profile
  const pendingByCurrency = [...groupItems(openOrders.filter(isPending), (order) => order.currency)]
  const waitlistedOrders = openOrders.filter((order) => !isPending(order))

  const confirmButtons = pendingByCurrency.map(([currency, orders]) => (
    <Button
      key={currency}
      icon="checkmark-circle"
      label={t("order.confirmTotal", { total: formatPrice(sumPrices(orders), currency) })}
      onPress={() =>
        navigation.navigate("ConfirmPayment", { orderIds: orders.map((order) => order.id) })
      }
    />
  ))

  return (
    <StackScreen
      title={t("customers.title")}
      headerAction={{
        icon: "create-outline",
        label: t("customers.edit"),
        onPress: () => navigation.navigate("EditCustomer", { customerId }),
      }}
      footer={confirmButtons.length > 0 && confirmButtons}
    >
      <ScrollContent>
        <ProfileHeading profile={profile} />
        {duplicateCustomer && (
          <Banner
            tone="primary"
            icon="git-merge-outline"
            text={t("customers.duplicateName", { name: duplicateCustomer.name })}
            action={{
              label: t("customers.merge"),
              onPress: () =>
                navigation.navigate("MergeCustomers", {
                  sourceId: customerId,
                  targetId: duplicateCustomer.id,
                }),
            }}
          />
        )}
        {pendingByCurrency.map(([currency, orders]) => (
          <PendingOrders key={currency} orders={orders} />
        ))}
        {waitlistedOrders.length > 0 && (
          <RowGroup title={t("orders.filters.waitlisted")}>
            {waitlistedOrders.map((order) => (
              <CustomerOrderRow key={order.id} order={order} />
            ))}
          </RowGroup>
        )}
        <CustomerHistory customerId={customerId} />
        <CustomerSpellings profile={profile} />
      </ScrollContent>
    </StackScreen>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: "center" },
  name: { alignSelf: "stretch" },
  counts: { alignSelf: "stretch", justifyContent: "center", marginTop: SPACING.xs },
})
