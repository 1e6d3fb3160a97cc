import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ActionTiles, type IconAction } from "@/components/action-bar"
import { AppText } from "@/components/app-text"
import { RowGroup } from "@/components/card"
import { CustomerIdentity } from "@/components/customer-identity"
import { FactRow } from "@/components/fact-row"
import { RowFrame } from "@/components/list-row"
import { LoadingScreen } from "@/components/loading-screen"
import { EmptyState } from "@/components/prompt"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import type { OrderOverview } from "@/db/queries/order-overview"
import { MAX_EXTENSION_COUNT } from "@/lib/limits"
import { isHolder, isOpen, isPending, sumPrices } from "@/lib/order-rules"
import { formatPhone } from "@/lib/phone"
import type { ScreenProps } from "@/navigation/routes"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useOrderSheetActions } from "@/screens/order-sheets/use-order-sheet-actions"

import { OrderConflicts } from "./order-conflicts"
import { OrderFooter } from "./order-footer"
import { OrderHero } from "./order-hero"
import { OrderHistory } from "./order-history"

function OrderFacts({ overview }: { overview: OrderOverview }): ReactElement {
  const { order, customer, session, customerPendingOrders } = overview
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { formatPrice } = useFormatters()
  const pendingCount = customerPendingOrders.length
  const pendingTotal = formatPrice(sumPrices(customerPendingOrders), order.currency)

  return (
    <RowGroup>
      <RowFrame onPress={() => navigation.navigate("Customer", { customerId: customer.id })}>
        <CustomerIdentity
          name={customer.name}
          detail={customer.phone ? formatPhone(customer.phone) : t("customers.noPhone")}
          trailing={
            pendingCount > 1 && (
              <AppText color="textMuted">
                {t("common.itemCount", { count: pendingCount })} · {pendingTotal}
              </AppText>
            )
          }
        />
      </RowFrame>
      {order.otherHolder && !isHolder(order) && (
        <FactRow label={t("order.heldBy")} value={order.otherHolder.customerName} />
      )}
      {order.waitingNames.length > 0 && (
        <FactRow
          label={t(order.status === "waitlisted" ? "orders.status.waitlisted" : "order.nextInLine")}
          value={order.waitingNames.join(", ")}
        />
      )}
      {order.cancelReason ? <FactRow label={t("order.reason")} value={order.cancelReason} /> : null}
      {order.status !== "waitlisted" && (
        <FactRow
          label={t("order.extensions")}
          value={t("order.extensionsUsed", {
            used: order.extensionsCount,
            max: MAX_EXTENSION_COUNT,
          })}
        />
      )}
      <FactRow label={t("order.session")} value={session.title} />
    </RowGroup>
  )
}

export function OrderScreen({ route }: ScreenProps<"Order">): ReactElement {
  const { orderId } = route.params
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { queries } = useSeller()
  const overview = useDatabaseQuery(queries.findOrderOverview(orderId))
  const activeSession = useDatabaseQuery(queries.findActiveSessionSummary())
  const { extendAction, cancelAction } = useOrderSheetActions([orderId])

  if (overview === undefined) return <LoadingScreen />
  if (overview === null) {
    return (
      <StackScreen title={t("order.title")}>
        <EmptyState
          icon="trash-outline"
          tone="grey"
          title={t("order.deletedTitle")}
          text={t("order.deletedText")}
        />
      </StackScreen>
    )
  }

  const { order, events, session } = overview
  const isEditable = session.endedAt === null
  const editAction: IconAction = {
    icon: "create-outline",
    label: t("common.edit"),
    onPress: () => navigation.navigate("EditOrder", { orderId }),
  }
  const deleteAction: IconAction = {
    icon: "trash-outline",
    label: t("order.delete"),
    onPress: () => navigation.navigate("DeleteOrder", { orderId }),
  }
  const tileActions = [
    isPending(order) && extendAction,
    isEditable && editAction,
    isOpen(order) && cancelAction,
  ].filter((action) => action !== false)
  // "Reserve again" adds to the active session, whose duplicate check cannot see another's claims.
  const hasOtherClaims = order.otherHolder !== null || order.waitingNames.length > 0
  const hasNoAction =
    order.status === "cancelled" && hasOtherClaims && session.id !== activeSession?.id

  return (
    <StackScreen
      title={t("order.title")}
      headerAction={isEditable ? deleteAction : undefined}
      footer={
        !hasNoAction && <OrderFooter order={order} hasActiveSession={Boolean(activeSession)} />
      }
    >
      <ScrollContent>
        <OrderConflicts order={order} />
        <OrderHero order={order} />
        {tileActions.length > 0 && <ActionTiles actions={tileActions} />}
        <OrderFacts overview={overview} />
        {events.length > 0 && <OrderHistory events={events} />}
      </ScrollContent>
    </StackScreen>
  )
}
