import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { createThemedStyles } from "@/providers/theme-provider"
import { RADIUS, SPACING } from "@/theme/metrics"

import { Card } from "./card"
import { Column } from "./layout"

const CARD_OPACITIES = [1, 0.7, 0.4]

export function Skeleton(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Column role="progressbar" aria-label={t("common.loading")} gap="sm">
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} isPadded style={{ opacity }}>
          <View style={[styles.line, { width: "40%" }]} />
          <View style={[styles.line, { width: "70%" }]} />
        </Card>
      ))}
    </Column>
  )
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    height: 14,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}))
