import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/confirm-sheet"
import { OrderChecklist, useOrderSelection } from "@/components/order-checklist"
import { getItemLabel, sumPrices } from "@/lib/order-rules"
import type { ScreenProps } from "@/navigation/routes"
import { useServices } from "@/providers/app-stores-provider"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

import { useReportSkippedOrders } from "./use-report-skipped-orders"
import { useSheetOrders } from "./use-sheet-orders"

export function ConfirmPaymentSheet({ route }: ScreenProps<"ConfirmPayment">): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { device } = useServices()
  const { actions } = useSeller()
  const { formatPrice } = useFormatters()
  const reportSkippedOrders = useReportSkippedOrders()
  const orders = useSheetOrders(route.params.orderIds)
  const selection = useOrderSelection(orders ?? [])

  const confirmPayment = useAsyncAction(async () => {
    reportSkippedOrders(await actions.confirmPayment(selection.selectedIds))
    device.playHaptic("success")
    navigation.goBack()
  })

  if (!orders) return null
  const [firstOrder] = orders
  const total = formatPrice(sumPrices(selection.selectedOrders), firstOrder.currency)

  return (
    <ConfirmSheet
      icon="checkmark"
      tone="green"
      title={t("order.paymentTitle", { name: firstOrder.customerName, total })}
      text={orders.length > 1 ? t("order.paymentUntick") : getItemLabel(firstOrder)}
      confirm={{
        label: t("order.confirmTotal", { total }),
        isDisabled: selection.selectedIds.length === 0,
        onPress: confirmPayment.run,
      }}
      dismissLabel={t("order.notYet")}
    >
      <OrderChecklist selection={selection} />
    </ConfirmSheet>
  )
}
