import type { ReactElement } from "react"
import { View } from "react-native"

import { createThemedStyles } from "@/providers/theme-provider"
import type { Tone } from "@/theme/colors"
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Row } from "./layout"
import { Tappable, type Action } from "./tappable"

export type IconAction = Action & { icon: IconName; tone?: Tone }

type ActionsProps = { actions: IconAction[] }

function ActionContent({ label, icon, tone = "primary" }: IconAction): ReactElement {
  return (
    <>
      <Icon name={icon} size={19} color={`${tone}Text`} />
      <AppText variant="label" color={`${tone}Text`} isCentered>
        {label}
      </AppText>
    </>
  )
}

/** The ruled footer of a card. */
export function ActionBar({ actions }: ActionsProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.bar}>
      {actions.map((action) => (
        <Tappable
          key={action.icon}
          onPress={action.onPress}
          style={[styles.barAction, action.tone === "green" && styles.green]}
        >
          <ActionContent {...action} />
        </Tappable>
      ))}
    </View>
  )
}

/** The same actions as separate tiles. */
export function ActionTiles({ actions }: ActionsProps): ReactElement {
  const styles = useStyles()
  return (
    <Row style={styles.tiles}>
      {actions.map((action) => (
        <Tappable
          key={action.icon}
          onPress={action.onPress}
          style={[
            styles.tile,
            actions.length === 1 && styles.onlyTile,
            action.tone === "green" && styles.green,
          ]}
        >
          <ActionContent {...action} />
        </Tappable>
      ))}
    </Row>
  )
}

const useStyles = createThemedStyles((colors) => ({
  // The gaps between the actions show the bar's colour as rules.
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 1,
    paddingTop: 1,
    backgroundColor: colors.border,
  },
  barAction: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minWidth: "32%",
    minHeight: MIN_TOUCH_TARGET,
    padding: SPACING.xs,
    backgroundColor: colors.surface,
  },
  tiles: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    width: 88,
    minHeight: 66,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onlyTile: { flexDirection: "row", minHeight: MIN_TOUCH_TARGET },
  green: { borderColor: colors.greenSoft, backgroundColor: colors.greenSoft },
}))
