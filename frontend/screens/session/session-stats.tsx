import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { AppText } from "@/components/app-text"
import { Card } from "@/components/card"
import type { SessionSummary } from "@/db/queries/sessions"
import { getCollectedPercent } from "@/lib/order-rules"
import { formatDuration } from "@/lib/time-format"
import { useClock } from "@/providers/clock-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { SPACING } from "@/theme/metrics"

export function SessionStats({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation()
  const { startedAt, endedAt, paidMinor, pendingMinor, orderCounts } = session
  const customerCount = useDatabaseQuery(useSeller().queries.countSessionCustomers(session.id))
  const duration = useClock((now) =>
    formatDuration(Math.max(0, (endedAt ? Date.parse(endedAt) : now) - Date.parse(startedAt)), t),
  )

  const stats = [
    { value: orderCounts.all, label: t("sessions.stats.orders", { count: orderCounts.all }) },
    {
      value: customerCount ?? "–",
      label: t("sessions.stats.customers", { count: customerCount ?? 0 }),
    },
    {
      value: `${getCollectedPercent(paidMinor, pendingMinor)}%`,
      label: t("sessions.stats.collected"),
    },
    { value: duration, label: t("sessions.stats.live") },
  ]

  return (
    <Card isPadded style={styles.card}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="bodyStrong" isCentered isTabular>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  stat: { flexGrow: 1 },
})
