import { useTranslation } from "react-i18next"

import type { IconAction } from "@/components/action-bar"
import { canExtend } from "@/lib/order-rules"
import type { Order } from "@/lib/records"
import { useServices } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useOrderSheetActions } from "@/screens/order-sheets/use-order-sheet-actions"

const QUICK_EXTENSION_MINUTES = 10

type TileActions = { lateActions: IconAction[]; swipeActions: IconAction[] }

export function useTileActions(order: Order): TileActions {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { device } = useServices()
  const { actions, waitForRefresh } = useSeller()
  const { extendAction, paidAction } = useOrderSheetActions([order.id])

  const extendOrder = useAsyncAction(async () => {
    await actions.extendOrders([order.id], QUICK_EXTENSION_MINUTES)
    device.playHaptic("selection")
    // A second tap is ignored for as long as the card still shows this button.
    await waitForRefresh()
  })

  const remindAction: IconAction = {
    icon: "logo-whatsapp",
    label: t("messages.remind"),
    onPress: () => navigation.navigate("Message", { scope: { orderId: order.id } }),
  }
  const quickExtendAction: IconAction = {
    ...extendAction,
    label: t("time.plusMinutes", { minutes: QUICK_EXTENSION_MINUTES }),
    // The sheet explains why no extension is left.
    onPress: canExtend(order) ? extendOrder.run : extendAction.onPress,
  }

  return {
    lateActions: [remindAction, quickExtendAction, paidAction],
    swipeActions: [extendAction, paidAction],
  }
}
