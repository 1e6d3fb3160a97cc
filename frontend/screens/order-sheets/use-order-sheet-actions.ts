import { useTranslation } from "react-i18next"

import type { IconAction } from "@/components/action-bar"
import { useStackNavigation } from "@/providers/use-stack-navigation"

type OrderSheetActions = Record<"extendAction" | "paidAction" | "cancelAction", IconAction>

export function useOrderSheetActions(orderIds: string[]): OrderSheetActions {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  return {
    extendAction: {
      icon: "timer-outline",
      label: t("order.extend"),
      onPress: () => navigation.navigate("ExtendOrders", { orderIds }),
    },
    paidAction: {
      icon: "checkmark-circle",
      tone: "green",
      label: t("order.markPaid"),
      onPress: () => navigation.navigate("ConfirmPayment", { orderIds }),
    },
    cancelAction: {
      icon: "close-circle-outline",
      tone: "red",
      label: t("order.cancel"),
      onPress: () => navigation.navigate("CancelOrders", { orderIds }),
    },
  }
}
