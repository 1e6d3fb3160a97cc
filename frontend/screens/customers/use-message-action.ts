import { useTranslation } from "react-i18next"

import type { IconAction } from "@/components/action-bar"
import { isLate } from "@/lib/order-rules"
import type { Order } from "@/lib/records"
import { useClock } from "@/providers/clock-provider"
import { useStackNavigation } from "@/providers/use-stack-navigation"

/** Returns "Send" for a first request, and "Remind" once the orders are messaged or late. */
export function useMessageAction(orders: Order[]): IconAction {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const hasLateOrder = useClock((now) => orders.some((order) => isLate(order, now)))
  const isReminder = hasLateOrder || orders.every((order) => order.messageSentAt !== null)
  return {
    icon: "logo-whatsapp",
    label: t(isReminder ? "messages.remind" : "messages.send"),
    onPress: () =>
      navigation.navigate("Message", { scope: { orderIds: orders.map((order) => order.id) } }),
  }
}
