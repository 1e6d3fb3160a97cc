import { useEffect, useEffectEvent, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/confirm-sheet"
import { NoticeSheet } from "@/components/notice-sheet"
import { useIsLayoutChanging } from "@/components/tap-guard"
import type { ListedOrder } from "@/db/queries/order-lists"
import { formatMinutes } from "@/lib/time-format"
import type { ScreenProps } from "@/navigation/routes"
import { useServices, useSnackbarStore } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { DuplicateWarning } from "@/screens/order-form/duplicate-warning"
import type { Duplicate } from "@/store/claim-actions"

type PromotionPromptProps = { order: ListedOrder; isLast: boolean; onDone(): void }

function PromotionPrompt({ order, isLast, onDone }: PromotionPromptProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { device } = useServices()
  const { actions, settings } = useSeller()
  const showNotice = useSnackbarStore((state) => state.showNotice)
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null)
  const hasJustWarned = useIsLayoutChanging(`${duplicate?.holder.id}`)
  const name = order.customerName

  // An Undo of the cancellation gives the item back to its holder, which ends the offer.
  const [wasItemFree] = useState(order.otherHolder === null)
  const isHolderRestored = wasItemFree && order.otherHolder !== null
  const endOffer = useEffectEvent(onDone)
  useEffect(() => {
    if (isHolderRestored) endOffer()
  }, [isHolderRestored])

  const promoteOrder = useAsyncAction(async () => {
    const result = await actions.promoteOrder(order.id, duplicate ? "allow" : "warn")
    if (result.outcome === "duplicate") return setDuplicate(result.duplicate)
    onDone()
    if (result.outcome === "unavailable")
      return showNotice({ kind: "error", text: t("order.unavailable") })
    device.playHaptic("success")
    if (!isLast) return
    showNotice({
      kind: "success",
      text: t("order.tellPromoted", { name }),
      action: {
        label: t("messages.send"),
        onPress() {
          // On iOS, a screen that opens above a sheet would cover the snackbars.
          navigation.popTo("Tabs")
          navigation.navigate("Message", { scope: { orderId: order.id } })
        },
      },
    })
  })

  return (
    <ConfirmSheet
      icon="arrow-up"
      title={t(
        order.waitlistPosition && order.waitlistPosition > 1
          ? "order.promoteLaterTitle"
          : "order.promoteTitle",
        { name, item: order.itemDescription },
      )}
      text={t("order.promoteText", { name, duration: formatMinutes(settings.defaultWindowMin, t) })}
      confirm={{
        label: t(duplicate ? "order.promoteAnyway" : "order.promote", { name }),
        isDisabled: hasJustWarned,
        onPress: promoteOrder.run,
      }}
      dismissLabel={t("common.notNow")}
      onDismiss={onDone}
    >
      {duplicate && <DuplicateWarning duplicate={duplicate} />}
    </ConfirmSheet>
  )
}

/** Asks about the first of `orderIds`, then replaces itself with a sheet for the rest. */
export function PromoteOrdersSheet({ route }: ScreenProps<"PromoteOrders">): ReactElement | null {
  const [orderId = "", ...orderIds] = route.params.orderIds
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const overview = useDatabaseQuery(useSeller().queries.findOrderOverview(orderId))

  function showNextOrder(): void {
    if (orderIds.length > 0) navigation.replace("PromoteOrders", { orderIds })
    else navigation.goBack()
  }

  if (overview === undefined) return null
  if (overview === null)
    return <NoticeSheet icon="trash-outline" tone="grey" title={t("order.deletedTitle")} />
  return (
    <PromotionPrompt order={overview.order} isLast={orderIds.length === 0} onDone={showNextOrder} />
  )
}
