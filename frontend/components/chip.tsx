import type { ReactElement, ReactNode } from "react"
import { ScrollView, View } from "react-native"

import { createThemedStyles } from "@/providers/theme-provider"
import type { ColorName, Tone } from "@/theme/colors"
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Dot } from "./disc"
import { Tappable, type Action } from "./tappable"

type ChipProps = Action & {
  labelColor?: ColorName
  detail?: string
  detailColor?: ColorName
  dotTone?: Tone
  isSelected?: boolean
}

export function Chip({
  label,
  labelColor = "text",
  detail,
  detailColor = "textMuted",
  dotTone,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles()
  return (
    <Tappable aria-selected={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotTone && <Dot tone={dotTone} />}
        <AppText variant="label" color={isSelected ? "onPrimary" : labelColor} numberOfLines={1}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="caption"
            color={isSelected ? "onPrimary" : detailColor}
            isTabular
            style={styles.detail}
          >
            {detail}
          </AppText>
        )}
      </View>
    </Tappable>
  )
}

/** Scrolls from edge to edge of a screen or sheet, through its side padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  target: { paddingVertical: SPACING.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: 280,
    minHeight: MIN_TOUCH_TARGET - 2 * SPACING.xs,
    paddingHorizontal: 11,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  detail: { flexShrink: 0 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  scrollerContent: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
  },
}))
