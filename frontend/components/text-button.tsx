import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import type { ColorName } from "@/theme/colors"
import { MIN_TOUCH_TARGET, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Tappable, type Action } from "./tappable"

type TextButtonProps = Action & { icon?: IconName; color?: ColorName; cancelable?: boolean }

export function TextButton({
  label,
  icon,
  color = "primaryText",
  ...pressProps
}: TextButtonProps): ReactElement {
  return (
    <Tappable {...pressProps} hitSlop={SPACING.sm} style={styles.button}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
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
    gap: SPACING.xs,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_TARGET,
  },
})
