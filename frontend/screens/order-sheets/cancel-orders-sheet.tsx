import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Chip, ChipScroller } from "@/components/chip"
import { ConfirmSheet } from "@/components/confirm-sheet"
import { OrderChecklist, useOrderSelection } from "@/components/order-checklist"
import { TextField } from "@/components/text-field"
import { MAX_LENGTHS } from "@/lib/limits"
import { getItemLabel } from "@/lib/order-rules"
import { parseOptionalText } from "@/lib/validation"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

import { useReportSkippedOrders } from "./use-report-skipped-orders"
import { useSheetOrders } from "./use-sheet-orders"

const COMMON_REASONS = ["noPayment", "changedMind", "mistake"] as const

export function CancelOrdersSheet({ route }: ScreenProps<"CancelOrders">): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { actions } = useSeller()
  const reportSkippedOrders = useReportSkippedOrders()
  const orders = useSheetOrders(route.params.orderIds)
  const selection = useOrderSelection(orders ?? [])
  const [reasonText, setReasonText] = useState("")
  const reason = parseOptionalText(reasonText, MAX_LENGTHS.cancelReason)

  const cancelOrders = useAsyncAction(async () => {
    if (!reason.ok) return
    const result = await actions.cancelOrders(selection.selectedIds, reason.value)
    reportSkippedOrders(result)
    const orderIds = result.promotableOrderIds
    if (orderIds.length > 0) navigation.replace("PromoteOrders", { orderIds })
    else navigation.goBack()
  })

  if (!orders) return null
  const count = selection.selectedIds.length

  return (
    <ConfirmSheet
      icon="close-circle-outline"
      tone="red"
      title={t("order.cancelTitle", { name: orders[0].customerName, count })}
      text={
        orders.length > 1
          ? t("order.cancelUntick")
          : t("order.cancelText", { item: getItemLabel(orders[0]) })
      }
      confirm={{
        variant: "danger",
        label: t("order.cancelConfirm", { count }),
        isDisabled: count === 0 || !reason.ok,
        onPress: cancelOrders.run,
      }}
      dismissLabel={t("order.keep", { count: orders.length })}
    >
      <OrderChecklist selection={selection} />
      <TextField
        label={t("order.reasonLabel")}
        value={reasonText}
        onChangeText={setReasonText}
        error={reason.ok ? undefined : t("validation.tooLong", { max: MAX_LENGTHS.cancelReason })}
        returnKeyType="done"
      />
      <ChipScroller>
        {COMMON_REASONS.map((key) => t(`order.reasons.${key}`)).map((label) => (
          <Chip
            key={label}
            label={label}
            isSelected={label === reasonText}
            onPress={() => setReasonText(label)}
          />
        ))}
      </ChipScroller>
    </ConfirmSheet>
  )
}
