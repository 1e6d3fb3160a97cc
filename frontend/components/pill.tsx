import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { useColors } from "@/providers/theme-provider"
import type { Tone } from "@/theme/colors"
import { RADIUS, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Row } from "./layout"

type PillProps = { tone: Tone; icon?: IconName; children: string | ReactElement }

export function Pill({ tone, icon, children }: PillProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Soft`]
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={`${tone}Text`} />}
      <AppText variant="captionStrong" color={`${tone}Text`} isTabular>
        {children}
      </AppText>
    </Row>
  )
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
})
