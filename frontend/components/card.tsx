import { Children, isValidElement, type ReactElement, type ReactNode } from "react"
import { View, type ViewProps } from "react-native"

import { createThemedStyles } from "@/providers/theme-provider"
import { RADIUS, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Column } from "./layout"

export const CARD_PADDING = { paddingHorizontal: 14, paddingVertical: SPACING.md }

export function Card({
  isPadded,
  style,
  ...props
}: ViewProps & { isPadded?: boolean }): ReactElement {
  const styles = useStyles()
  return <View {...props} style={[styles.card, isPadded && CARD_PADDING, style]} />
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="caption" color="textMuted" style={useStyles().title}>
      {title}
    </AppText>
  )
}

type RowGroupProps = { title?: string; children: ReactNode }

/** A card with a rule between its rows. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  const styles = useStyles()
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Column gap="sm">
      {title !== undefined && <SectionTitle title={title} />}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.ruled}>
            {row}
          </View>
        ))}
      </Card>
    </Column>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { marginTop: SPACING.xs },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
}))
