import { useQuery } from "@tanstack/react-query"
import { useEffect } from "react"

import { isSummaryAlertId } from "@/lib/alert-plan"
import { useServices } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useStackNavigation } from "@/providers/use-stack-navigation"

/** Opens the order of a tapped alert, and keeps the screen awake while a session is open. */
export function SellerEffects(): null {
  const navigation = useStackNavigation()
  const { alertAccess, device } = useServices()
  const { queries } = useSeller()
  const { data: isLive = false } = useQuery({
    ...queries.findActiveSessionSummary(),
    select: Boolean,
  })

  useEffect(() => {
    if (!isLive) return
    device.setKeepAwake(true)
    return () => device.setKeepAwake(false)
  }, [device, isLive])

  useEffect(
    () =>
      alertAccess.subscribeToTaps((orderId) => {
        navigation.popTo("Tabs", { screen: "Orders" })
        if (!isSummaryAlertId(orderId)) navigation.navigate("Order", { orderId })
      }),
    [alertAccess, navigation],
  )

  return null
}
