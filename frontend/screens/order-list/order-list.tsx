import type { ReactElement } from "react"

import { PagedList, type PagedListProps } from "@/components/paged-list"
import type { ListedOrder } from "@/db/queries/order-lists"
import { isLate } from "@/lib/order-rules"
import { useClock } from "@/providers/clock-provider"

import { OrderTile } from "./order-tile"

type OrderListProps = Pick<PagedListProps<ListedOrder>, "page" | "header" | "emptyState"> & {
  showsDay?: boolean
}

export function OrderList({ showsDay, ...listProps }: OrderListProps): ReactElement {
  // A card that turns red grows, which moves the cards below it.
  const redCount = useClock(
    (now) => listProps.page.rows?.filter((order) => isLate(order, now)).length ?? 0,
  )
  return (
    <PagedList
      {...listProps}
      layoutVersion={redCount}
      getRowKey={(order) => order.id}
      renderRow={(order) => <OrderTile order={order} showsDay={showsDay} />}
    />
  )
}
