import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { useColors } from "@/providers/theme-provider"
import type { Tone } from "@/theme/colors"
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { Column, SplitRow } from "./layout"
import type { Action } from "./tappable"
import { TextButton } from "./text-button"
import { useAnnouncement } from "./use-announcement"

type BannerProps = {
  tone: Tone
  icon: IconName
  title?: string
  text: string
  maxLineCount?: number
  action?: Action
}

export function Banner({
  tone,
  icon,
  title,
  text,
  maxLineCount,
  action,
}: BannerProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Soft`]
  const color = `${tone}Text` as const
  useAnnouncement(title)
  return (
    <SplitRow
      minLeadingWidth="56%"
      style={[styles.banner, { backgroundColor }]}
      trailing={action && <TextButton {...action} color={color} />}
    >
      <Icon name={icon} size={title ? 22 : 18} color={color} />
      <Column isFlexible style={styles.text}>
        {title !== undefined && (
          <AppText role="alert" variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={color} numberOfLines={maxLineCount}>
          {text}
        </AppText>
      </Column>
    </SplitRow>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 0,
    flexShrink: 0,
    alignContent: "center",
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  text: { paddingVertical: 10 },
})
