import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

import { SPACING } from "@/theme/metrics"

type LayoutProps = ViewProps & { gap?: keyof typeof SPACING; isFlexible?: boolean }

export function Row({
  gap = "sm",
  isFlexible,
  wraps,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isFlexible && styles.flexible,
        wraps && styles.wrapping,
        style,
      ]}
    />
  )
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactElement {
  return (
    <View {...props} style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} />
  )
}

type SplitRowProps = ViewProps & { trailing: ReactNode; minLeadingWidth?: `${number}%` }

/** `trailing` keeps its full width, and moves to a line of its own when too little is left beside it. */
export function SplitRow({
  children,
  trailing,
  minLeadingWidth = "48%",
  style,
}: SplitRowProps): ReactElement {
  return (
    <View style={[styles.row, styles.split, style]}>
      <View style={[styles.row, styles.leading, { flexBasis: minLeadingWidth }]}>{children}</View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  flexible: { flex: 1 },
  wrapping: { flexWrap: "wrap" },
  split: {
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    flexGrow: 1,
    flexShrink: 1,
  },
  // No flexShrink: Yoga ignores the basis of a sole child that both grows and shrinks.
  leading: { flexGrow: 1, gap: SPACING.sm },
})
