import type { ReactElement } from "react"

import type { Timer } from "@/lib/order-rules"
import type { PricedOrder } from "@/lib/records"
import { useFormatters } from "@/providers/format-provider"

import { AppText } from "./app-text"
import { Dot } from "./disc"
import { ItemLabel } from "./item-label"
import { Column, SplitRow } from "./layout"
import { StatusPill, useStatusColor } from "./order-status"
import { TimerBar } from "./progress-bar"

type OrderSummaryProps = {
  order: Timer &
    Pick<
      PricedOrder,
      "customerName" | "itemCode" | "itemDescription" | "priceMinor" | "currency" | "status"
    > & {
      waitlistPosition?: number | null
    }
  /** A few words after the customer's name. */
  note?: string
}

/** The face of an order's card. */
export function OrderSummary({ order, note }: OrderSummaryProps): ReactElement {
  const { formatPrice } = useFormatters()
  const statusColor = useStatusColor(order)
  const textColor = order.status === "cancelled" ? "textMuted" : "text"

  return (
    <Column gap="sm">
      <SplitRow
        trailing={
          <AppText variant="bodyStrong" color={textColor} isTabular>
            {formatPrice(order.priceMinor, order.currency)}
          </AppText>
        }
      >
        <Dot tone={statusColor} />
        <AppText variant="bodyStrong" color={textColor} numberOfLines={1}>
          {order.customerName}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={{ flexShrink: 0 }}>
            {note}
          </AppText>
        )}
      </SplitRow>
      <SplitRow minLeadingWidth="54%" trailing={<StatusPill order={order} />}>
        <ItemLabel item={order} color="textMuted" />
      </SplitRow>
      {statusColor === "yellow" && <TimerBar timer={order} />}
    </Column>
  )
}
