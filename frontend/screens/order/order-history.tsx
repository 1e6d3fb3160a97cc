import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppText } from "@/components/app-text"
import { Card, SectionTitle } from "@/components/card"
import { Dot } from "@/components/disc"
import { Column, SplitRow } from "@/components/layout"
import type { OrderEvent } from "@/lib/records"
import { useFormatters } from "@/providers/format-provider"
import type { Tone } from "@/theme/colors"

const EVENT_TONES: Record<OrderEvent["type"], Tone> = {
  created: "yellow",
  promoted: "yellow",
  extended: "primary",
  edited: "primary",
  messaged: "primary",
  paid: "green",
  cancelled: "grey",
}

export function OrderHistory({ events }: { events: OrderEvent[] }): ReactElement {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  return (
    <Column gap="sm">
      <SectionTitle title={t("order.history")} />
      <Card isPadded style={{ gap: 10 }}>
        {events.map(({ id, type, minutes, at }) => (
          <SplitRow
            key={id}
            trailing={
              <AppText variant="caption" color="textMuted" isTabular>
                {formatTime(at)}
              </AppText>
            }
          >
            <Dot tone={EVENT_TONES[type]} />
            <AppText>{t(`order.events.${type}`, { minutes })}</AppText>
          </SplitRow>
        ))}
      </Card>
    </Column>
  )
}
