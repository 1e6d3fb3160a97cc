import { useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Chip, ChipScroller } from "@/components/chip"
import { EmptyState } from "@/components/prompt"
import { TextButton } from "@/components/text-button"
import { TotalTiles } from "@/components/total-tiles"
import type { OrderFilter } from "@/db/queries/order-lists"
import type { SessionSummary } from "@/db/queries/sessions"
import { useSeller } from "@/providers/seller-provider"
import { usePagedQuery } from "@/providers/use-database-query"
import type { Tone } from "@/theme/colors"

import { NoReservations } from "./no-reservations"
import { OrderList } from "./order-list"

const FILTERS: { filter: OrderFilter; tone?: Tone }[] = [
  { filter: "all" },
  { filter: "yellow", tone: "yellow" },
  { filter: "red", tone: "red" },
  { filter: "paid", tone: "green" },
  { filter: "cancelled", tone: "grey" },
  { filter: "waitlisted", tone: "grey" },
]

type SessionOrdersProps = {
  session: SessionSummary
  /** Shown between the totals and the filter chips. */
  children: ReactNode
}

export function SessionOrders({ session, children }: SessionOrdersProps): ReactElement {
  const { t } = useTranslation()
  const { queries } = useSeller()
  const [selectedFilter, setSelectedFilter] = useState<OrderFilter>("all")
  const page = usePagedQuery((limit) =>
    queries.listSessionOrders(session.id, selectedFilter, limit),
  )

  const { orderCounts } = session
  const showsWaitlist = orderCounts.waitlisted > 0 || selectedFilter === "waitlisted"
  const filters = FILTERS.filter(({ filter }) => filter !== "waitlisted" || showsWaitlist)

  const header = (
    <>
      <TotalTiles
        totals={session}
        paidLabel={t("orders.paidTotal")}
        pendingLabel={t("orders.pendingTotal")}
      />
      {children}
      {orderCounts.all > 0 && (
        <ChipScroller>
          {filters.map(({ filter, tone }) => (
            <Chip
              key={filter}
              label={t(`orders.filters.${filter}`)}
              detail={String(orderCounts[filter])}
              dotTone={tone}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  )

  const emptyState =
    selectedFilter === "all" ? (
      <NoReservations />
    ) : (
      <EmptyState icon="funnel-outline" title={t(`orders.noMatch.${selectedFilter}`)}>
        <TextButton label={t("orders.showAll")} onPress={() => setSelectedFilter("all")} />
      </EmptyState>
    )

  return <OrderList page={page} header={header} emptyState={emptyState} />
}
