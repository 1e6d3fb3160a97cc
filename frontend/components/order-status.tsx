import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { getStatusColor, type StatusColor, type TimedStatus } from "@/lib/order-rules"
import { formatCountdown } from "@/lib/time-format"
import type { Translate } from "@/locales"
import { useClock } from "@/providers/clock-provider"

import type { IconName } from "./icon"
import { Pill } from "./pill"

type StatusSubject = TimedStatus & { waitlistPosition?: number | null }

const STATUS_ICONS = {
  pending: "time-outline",
  paid: "checkmark",
  cancelled: "close",
  waitlisted: "people-outline",
} as const

export function useStatusColor(order: TimedStatus): StatusColor {
  return useClock((now) => getStatusColor(order, now))
}

export function getStatusIcon(order: TimedStatus, color: StatusColor): IconName {
  return color === "red" ? "alert-circle" : STATUS_ICONS[order.status]
}

export function getStatusName(order: StatusSubject, t: Translate): string {
  if (order.waitlistPosition)
    return t("orders.waitlistPosition", { position: order.waitlistPosition })
  return t(`orders.status.${order.status}`)
}

export function useStatusText(order: StatusSubject): string {
  const { t } = useTranslation()
  return useClock((now) =>
    order.status === "pending"
      ? formatCountdown(order.deadlineAt, now, t)
      : getStatusName(order, t),
  )
}

/** Bare text for a parent to style, so that a tick re-renders nothing else. */
export function StatusText({ order }: { order: StatusSubject }): string {
  return useStatusText(order)
}

export function StatusPill({ order }: { order: StatusSubject }): ReactElement {
  const color = useStatusColor(order)
  return (
    <Pill tone={color} icon={getStatusIcon(order, color)}>
      <StatusText order={order} />
    </Pill>
  )
}
