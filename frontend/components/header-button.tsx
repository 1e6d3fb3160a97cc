import type { ReactElement } from "react"

import { createThemedStyles } from "@/providers/theme-provider"
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Tappable, type Action } from "./tappable"

/** With an `icon`, the label is for screen readers only. */
export type HeaderButtonProps = Action & { icon?: IconName }

export function HeaderButton({ label, icon, onPress }: HeaderButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      {icon ? (
        <Icon name={icon} size={20} />
      ) : (
        <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </AppText>
      )}
    </Tappable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { paddingHorizontal: SPACING.lg },
}))
