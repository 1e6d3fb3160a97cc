import type { ReactElement } from "react"
import { StyleSheet, Text, type TextProps } from "react-native"

import { useColors } from "@/providers/theme-provider"
import type { ColorName } from "@/theme/colors"
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from "@/theme/typography"

type AppTextProps = TextProps & {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
  /** Gives all digits one width, so that amounts align and countdowns do not shift. */
  isTabular?: boolean
  /** Takes the free space of its row, and wraps or truncates within it. */
  isFlexible?: boolean
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  isTabular,
  isFlexible,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variants[variant],
        styles.text,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  )
}

const variants = StyleSheet.create(TYPOGRAPHY)

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
  flexible: { flex: 1 },
})
