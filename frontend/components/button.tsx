import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"

import { useColors } from "@/providers/theme-provider"
import type { ColorName } from "@/theme/colors"
import { CONTROL_HEIGHT, RADIUS, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Tappable, type Action } from "./tappable"

type ButtonVariant = "primary" | "soft" | "neutral" | "danger" | "plain"

export type ButtonProps = Action & {
  variant?: ButtonVariant
  icon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
  /** Shares its row equally with its siblings. */
  isFlexible?: boolean
}

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: "primary", content: "onPrimary" },
  soft: { fill: "primarySoft", content: "primaryText" },
  neutral: { fill: "surfaceMuted", content: "text" },
  danger: { fill: "redText", content: "onPrimary" },
  plain: { content: "primaryText" },
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled,
  isLoading,
  isFlexible,
}: ButtonProps): ReactElement {
  const colors = useColors()
  const { fill, content } = VARIANT_COLORS[variant]
  return (
    <Tappable
      onPress={onPress}
      disabled={isDisabled}
      aria-busy={isLoading}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <AppText variant="bodyStrong" color={content} isCentered>
        {label}
      </AppText>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    alignSelf: "stretch",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  flexible: { flex: 1 },
})
