import { useState, type ReactElement } from "react"

import type { PricedOrder } from "@/lib/records"
import { useFormatters } from "@/providers/format-provider"

import { AppText } from "./app-text"
import { RowGroup } from "./card"
import { Icon } from "./icon"
import { ItemLabel } from "./item-label"
import { SplitRow } from "./layout"
import { rowStyles } from "./list-row"
import { Tappable } from "./tappable"

export type OrderSelection = {
  orders: PricedOrder[]
  selectedOrders: PricedOrder[]
  selectedIds: string[]
  toggleOrder(orderId: string): void
}

/** Every order starts selected. */
export function useOrderSelection(orders: PricedOrder[]): OrderSelection {
  const [deselectedIds, setDeselectedIds] = useState<string[]>([])
  const selectedOrders = orders.filter((order) => !deselectedIds.includes(order.id))
  return {
    orders,
    selectedOrders,
    selectedIds: selectedOrders.map((order) => order.id),
    toggleOrder: (orderId) =>
      setDeselectedIds((ids) =>
        ids.includes(orderId) ? ids.filter((id) => id !== orderId) : [...ids, orderId],
      ),
  }
}

type OrderChecklistProps = { title?: string; selection: OrderSelection }

export function OrderChecklist({ title, selection }: OrderChecklistProps): ReactElement | null {
  const { formatPrice } = useFormatters()
  if (selection.orders.length < 2) return null

  return (
    <RowGroup title={title}>
      {selection.orders.map((order) => {
        const isSelected = selection.selectedIds.includes(order.id)
        return (
          <Tappable
            key={order.id}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => selection.toggleOrder(order.id)}
            style={rowStyles.row}
          >
            <Icon
              name={isSelected ? "checkbox" : "square-outline"}
              size={24}
              color={isSelected ? "primary" : "grey"}
            />
            <SplitRow
              trailing={
                <AppText variant="bodyStrong" isTabular>
                  {formatPrice(order.priceMinor, order.currency)}
                </AppText>
              }
            >
              <ItemLabel item={order} />
            </SplitRow>
          </Tappable>
        )
      })}
    </RowGroup>
  )
}
