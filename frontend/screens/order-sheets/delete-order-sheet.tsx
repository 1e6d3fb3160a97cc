import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/confirm-sheet"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

/** Opens above the order's screen, and closes that too. */
export function DeleteOrderSheet({ route }: ScreenProps<"DeleteOrder">): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { actions } = useSeller()

  const deleteOrder = useAsyncAction(async () => {
    const { promotableOrderIds: orderIds } = await actions.deleteOrder(route.params.orderId)
    navigation.pop(2)
    if (orderIds.length > 0) navigation.navigate("PromoteOrders", { orderIds })
  })

  return (
    <ConfirmSheet
      icon="trash"
      tone="red"
      title={t("order.deleteTitle")}
      text={t("order.deleteText")}
      confirm={{ variant: "danger", label: t("order.delete"), onPress: deleteOrder.run }}
      dismissLabel={t("order.keep", { count: 1 })}
    />
  )
}
