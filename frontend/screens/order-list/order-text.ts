import { getStatusName } from "@/components/order-status"
import type { ListedOrder } from "@/db/queries/order-lists"
import { getItemLabel, isHolder, isPending } from "@/lib/order-rules"
import type { Order } from "@/lib/records"
import type { Translate } from "@/locales"
import type { Formatters } from "@/providers/format-provider"

export function getConflictText(order: ListedOrder, t: Translate): string | undefined {
  if (order.hasPaymentConflict) return t("order.conflicts.paymentTitle")
  if (!isHolder(order) || !order.otherHolder) return undefined
  return t("order.conflicts.holderTitle", { name: order.otherHolder.customerName })
}

/** For screen readers. It names the deadline, because a countdown would be announced at each tick. */
export function describeStatus(
  order: Order,
  isRed: boolean,
  { formatTime }: Formatters,
  t: Translate,
): string {
  if (!isPending(order)) return getStatusName(order, t)
  return t(isRed ? "orders.spokenLate" : "orders.spokenDue", { time: formatTime(order.deadlineAt) })
}

/** Returns an order's card as one sentence. */
export function describeOrder(
  order: ListedOrder,
  isRed: boolean,
  formatters: Formatters,
  t: Translate,
): string {
  const price = formatters.formatPrice(order.priceMinor, order.currency)
  const status = describeStatus(order, isRed, formatters, t)
  return [order.customerName, getItemLabel(order), price, status, getConflictText(order, t)]
    .filter(Boolean)
    .join(", ")
}
