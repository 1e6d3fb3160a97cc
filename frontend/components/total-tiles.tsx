import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { useFormatters } from "@/providers/format-provider"
import { SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Card } from "./card"
import { IconDisc } from "./disc"
import { Row } from "./layout"

type TotalTilesProps = {
  totals: { paidMinor: number; pendingMinor: number; currency: string }
  paidLabel: string
  pendingLabel: string
}

/** Two amounts longer than this do not fit side by side at the title size. */
const MAX_TITLE_AMOUNT_LENGTH = 10

export function TotalTiles({ totals, paidLabel, pendingLabel }: TotalTilesProps): ReactElement {
  const { formatPrice } = useFormatters()
  const tiles = [
    {
      tone: "green",
      icon: "checkmark",
      label: paidLabel,
      amount: formatPrice(totals.paidMinor, totals.currency),
    },
    {
      tone: "yellow",
      icon: "hourglass-outline",
      label: pendingLabel,
      amount: formatPrice(totals.pendingMinor, totals.currency),
    },
  ] as const
  const hasLongAmount = tiles.some(({ amount }) => amount.length > MAX_TITLE_AMOUNT_LENGTH)

  return (
    <Row wraps style={styles.row}>
      {tiles.map(({ tone, icon, label, amount }) => (
        <Card key={tone} isPadded accessible aria-label={`${label}: ${amount}`} style={styles.tile}>
          <Row>
            <IconDisc icon={icon} tone={tone} size={24} />
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
          </Row>
          <AppText variant={hasLongAmount ? "heading" : "title"} isTabular>
            {amount}
          </AppText>
        </Card>
      ))}
    </Row>
  )
}

// A tile never cuts its amount: when the two do not fit side by side, they stack.
const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  tile: { flexGrow: 1, minWidth: "48%", maxWidth: "100%", gap: SPACING.xs },
})
