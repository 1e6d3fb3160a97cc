import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/banner"
import type { ListedOrder } from "@/db/queries/order-lists"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { getConflictText } from "@/screens/order-list/order-text"

/** What a merge of two phones' changes cannot settle by itself. */
export function OrderConflicts({ order }: { order: ListedOrder }): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { actions } = useSeller()
  const keepAsPaid = useAsyncAction(() => actions.keepAsPaid(order.id))
  const title = getConflictText(order, t)
  const { hasPaymentConflict, otherHolder } = order

  if (hasPaymentConflict) {
    const action = { label: t("order.conflicts.keepAsPaid"), onPress: keepAsPaid.run }
    return (
      <Banner
        tone="yellow"
        icon="warning"
        title={title}
        text={t("order.conflicts.paymentText")}
        action={action}
      />
    )
  }
  if (!title || !otherHolder) return null
  const action = {
    label: t("common.view"),
    onPress: () => navigation.push("Order", { orderId: otherHolder.id }),
  }
  return (
    <Banner
      tone="yellow"
      icon="warning"
      title={title}
      text={t("order.conflicts.holderText")}
      action={action}
    />
  )
}
