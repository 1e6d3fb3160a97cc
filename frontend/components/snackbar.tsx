import type { ReactElement } from "react"

import { createThemedStyles } from "@/providers/theme-provider"
import { CONTROL_HEIGHT, RADIUS, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { SplitRow } from "./layout"
import type { Action } from "./tappable"
import { TextButton } from "./text-button"
import { useAnnouncement } from "./use-announcement"

type SnackbarProps = { icon: IconName; text: string; action?: Action }

/** Its button is not cancelable, because the toast host would take over any touch that moves a little. */
export function Snackbar({ icon, text, action }: SnackbarProps): ReactElement {
  const styles = useStyles()
  useAnnouncement(text)
  return (
    <SplitRow
      style={styles.snackbar}
      trailing={action && <TextButton {...action} color="inversePrimary" cancelable={false} />}
    >
      <Icon name={icon} size={20} color="inverseText" />
      <AppText
        role="status"
        variant="bodyMedium"
        color="inverseText"
        numberOfLines={3}
        isFlexible
        style={styles.text}
      >
        {text}
      </AppText>
    </SplitRow>
  )
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    alignContent: "center",
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: "0 6px 16px rgba(0, 0, 0, 0.25)",
  },
  text: { marginVertical: SPACING.sm },
}))
