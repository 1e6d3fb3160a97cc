import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { MinutesPicker } from "@/components/minutes-picker"
import { NoticeSheet } from "@/components/notice-sheet"
import { OrderChecklist, useOrderSelection } from "@/components/order-checklist"
import { Sheet } from "@/components/sheet"
import { SheetTitle } from "@/components/sheet-title"
import { EXTENSION_MINUTES_RANGE, MAX_EXTENSION_COUNT } from "@/lib/limits"
import { canExtend, extendDeadline } from "@/lib/order-rules"
import type { Order } from "@/lib/records"
import type { ScreenProps } from "@/navigation/routes"
import { useServices } from "@/providers/app-stores-provider"
import { useClock } from "@/providers/clock-provider"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

import { useReportSkippedOrders } from "./use-report-skipped-orders"
import { useSheetOrders } from "./use-sheet-orders"

const PRESET_MINUTES = [10, 30, 60]
const DEFAULT_MINUTES = 30

function NewDeadline({
  orders,
  minutes,
}: {
  orders: Order[]
  minutes: number | null
}): ReactElement {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const text = useClock((now) => {
    const deadlines =
      minutes === null ? [] : orders.map((order) => extendDeadline(order, minutes, now).deadlineAt)
    const [earliest] = deadlines.sort()
    return t("order.newDeadline", {
      count: Math.max(1, new Set(deadlines).size),
      time: earliest ? formatTime(earliest) : "–",
    })
  })
  return <AppText color="textMuted">{text}</AppText>
}

export function ExtendOrdersSheet({ route }: ScreenProps<"ExtendOrders">): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { device } = useServices()
  const { actions } = useSeller()
  const reportSkippedOrders = useReportSkippedOrders()
  const orders = useSheetOrders(route.params.orderIds)
  const selection = useOrderSelection(orders ?? [])
  const [minutes, setMinutes] = useState<number | null>(DEFAULT_MINUTES)

  const extendOrders = useAsyncAction(async () => {
    if (minutes === null) return
    reportSkippedOrders(await actions.extendOrders(selection.selectedIds, minutes))
    device.playHaptic("selection")
    navigation.goBack()
  })

  if (!orders) return null
  if (
    orders.every((order) => order.extensionsCount >= MAX_EXTENSION_COUNT) &&
    !extendOrders.isRunning
  ) {
    return (
      <NoticeSheet
        icon="timer-outline"
        tone="grey"
        title={t("order.noExtensionsTitle")}
        text={t("order.noExtensionsText", { max: MAX_EXTENSION_COUNT })}
      />
    )
  }

  const [{ customerName, canonicalCustomerId }] = orders
  const isOneCustomer = orders.every((order) => order.canonicalCustomerId === canonicalCustomerId)

  return (
    <Sheet
      footer={
        <Button
          label={minutes === null ? t("order.extend") : t("order.extendBy", { minutes })}
          isDisabled={minutes === null || selection.selectedIds.length === 0}
          onPress={extendOrders.run}
        />
      }
    >
      <View>
        <SheetTitle
          title={
            isOneCustomer
              ? t("order.extendTitle", { name: customerName })
              : t("sessions.extendEveryone")
          }
        />
        <NewDeadline orders={selection.selectedOrders.filter(canExtend)} minutes={minutes} />
      </View>
      <MinutesPicker
        presets={PRESET_MINUTES}
        range={EXTENSION_MINUTES_RANGE}
        initialMinutes={DEFAULT_MINUTES}
        getPresetLabel={(preset) => t("time.plusMinutes", { minutes: preset })}
        onChange={setMinutes}
      />
      {isOneCustomer && <OrderChecklist selection={selection} />}
    </Sheet>
  )
}
