import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import type { Order } from "@/lib/records"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useStartSession } from "@/screens/session/use-start-session"

type OrderFooterProps = { order: Order; hasActiveSession: boolean }

export function OrderFooter({ order, hasActiveSession }: OrderFooterProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const startSession = useStartSession()
  const orderIds = [order.id]
  const openMessage = () => navigation.navigate("Message", { scope: { orderId: order.id } })

  function reserveAgain(): void {
    const quickAdd = { sourceOrderId: order.id }
    if (hasActiveSession) navigation.navigate("QuickAdd", quickAdd)
    else startSession.run({ quickAdd })
  }

  switch (order.status) {
    case "pending":
      return (
        <>
          <Button
            variant="soft"
            icon="logo-whatsapp"
            label={t("messages.sendWhatsApp")}
            onPress={openMessage}
          />
          <Button
            icon="checkmark-circle"
            label={t("order.confirmPayment")}
            onPress={() => navigation.navigate("ConfirmPayment", { orderIds })}
          />
        </>
      )
    case "paid":
      return (
        <Button
          variant="soft"
          icon="logo-whatsapp"
          label={t("messages.sendReceipt")}
          onPress={openMessage}
        />
      )
    case "waitlisted":
      return (
        <Button
          icon="arrow-up"
          label={t("order.promoteFromWaitlist")}
          onPress={() => navigation.navigate("PromoteOrders", { orderIds })}
        />
      )
    case "cancelled":
      return <Button icon="refresh" label={t("order.reserveAgain")} onPress={reserveAgain} />
  }
}
