import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/banner"
import { useAnnouncement } from "@/components/use-announcement"
import { getItemLabel } from "@/lib/order-rules"
import type { Order } from "@/lib/records"
import { getDescriptionKey } from "@/lib/text"

type LastItemBannerProps = {
  /** The held order with the typed description, or else the latest one. */
  heldOrder: Order | null
  /** The order whose waitlist the form is about to join. */
  awaitedOrder: Order | null
  savedOrder: Order | null
  description: string
  onCopyItem(order: Order): void
}

/** Confirms the last save, and offers that item's waitlist to the next customer. */
export function LastItemBanner({
  heldOrder,
  awaitedOrder,
  savedOrder,
  description,
  onCopyItem,
}: LastItemBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const getValues = (order: Order) => ({ item: getItemLabel(order), name: order.customerName })
  const isWaitlisted = savedOrder?.status === "waitlisted"
  const savedText = savedOrder
    ? t(isWaitlisted ? "quickAdd.waitlisted" : "quickAdd.saved", getValues(savedOrder))
    : undefined
  useAnnouncement(savedText)

  if (awaitedOrder) {
    return (
      <Banner
        tone="primary"
        icon="people"
        text={t("quickAdd.whoElse", getValues(awaitedOrder))}
        maxLineCount={1}
      />
    )
  }
  if (!heldOrder) return null

  const getAction = (order: Order) => ({
    label: t("quickAdd.alsoWantsIt"),
    onPress: () => onCopyItem(order),
  })
  if (getDescriptionKey(heldOrder.itemDescription) === getDescriptionKey(description)) {
    return (
      <Banner
        tone="yellow"
        icon="warning"
        text={t("quickAdd.heldBy", getValues(heldOrder))}
        maxLineCount={1}
        action={getAction(heldOrder)}
      />
    )
  }
  if (savedText && isWaitlisted) {
    return (
      <Banner
        tone="green"
        icon="checkmark-circle"
        text={savedText}
        maxLineCount={1}
        action={getAction(savedOrder)}
      />
    )
  }
  return (
    <Banner
      tone="green"
      icon="checkmark-circle"
      text={`${getItemLabel(heldOrder)} · ${heldOrder.customerName}`}
      maxLineCount={1}
      action={getAction(heldOrder)}
    />
  )
}
