import { isSameDay } from "date-fns/isSameDay"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { AppText } from "@/components/app-text"
import { Card, CARD_PADDING } from "@/components/card"
import { Icon } from "@/components/icon"
import { Column, Row, SplitRow } from "@/components/layout"
import { Pill } from "@/components/pill"
import { ProgressBar } from "@/components/progress-bar"
import { Tappable } from "@/components/tappable"
import type { SessionSummary } from "@/db/queries/sessions"
import { getCollectedPercent } from "@/lib/order-rules"
import { useToday } from "@/providers/clock-provider"
import { useFormatters } from "@/providers/format-provider"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { SPACING } from "@/theme/metrics"

function LabelledAmount({ amount, label }: { amount: string; label: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted">
      <AppText variant="bodyStrong" isTabular>
        {amount}
      </AppText>{" "}
      {label}
    </AppText>
  )
}

function SessionPill({ session }: { session: SessionSummary }): ReactElement | null {
  const { t } = useTranslation()
  const lateCount = session.orderCounts.red
  if (session.endedAt === null)
    return (
      <Pill tone="primary" icon="radio-outline">
        {t("sessions.live")}
      </Pill>
    )
  return lateCount > 0 ? (
    <Pill tone="red">{t("common.lateCount", { count: lateCount })}</Pill>
  ) : null
}

export const SessionTile = memo(function SessionTile({
  session,
}: {
  session: SessionSummary
}): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { formatPrice, formatWeekday } = useFormatters()
  const { id, title, startedAt, currency, paidMinor, pendingMinor, orderCounts } = session
  const day = isSameDay(startedAt, useToday()) ? t("time.today") : formatWeekday(startedAt)

  return (
    <Card testID="session">
      <Tappable
        onPress={() => navigation.navigate("Session", { sessionId: id })}
        style={styles.content}
      >
        <Row>
          <SplitRow trailing={<SessionPill session={session} />}>
            <Column isFlexible>
              <AppText variant="bodyStrong" numberOfLines={1}>
                {title}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {day} · {t("common.orderCount", { count: orderCounts.all })}
              </AppText>
            </Column>
          </SplitRow>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Row>
        <ProgressBar
          fraction={getCollectedPercent(paidMinor, pendingMinor) / 100}
          color="green"
          trackColor={pendingMinor > 0 ? "yellow" : undefined}
        />
        <Row wraps style={styles.totals}>
          <LabelledAmount amount={formatPrice(paidMinor, currency)} label={t("sessions.paid")} />
          <LabelledAmount
            amount={formatPrice(pendingMinor, currency)}
            label={t("sessions.unpaid")}
          />
        </Row>
      </Tappable>
    </Card>
  )
})

const styles = StyleSheet.create({
  content: { ...CARD_PADDING, gap: SPACING.sm },
  totals: { justifyContent: "space-between" },
})
