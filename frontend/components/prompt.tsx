import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import type { Tone } from "@/theme/colors"
import { SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { IconDisc } from "./disc"
import type { IconName } from "./icon"

export type PromptProps = {
  icon?: IconName
  tone?: Tone
  illustration?: ReactElement
  title: string
  text?: string
}

/** A centred picture, title and explanation. */
export function Prompt({ icon, tone, illustration, title, text }: PromptProps): ReactElement {
  return (
    <View style={styles.prompt}>
      <View style={styles.picture}>
        {icon ? <IconDisc icon={icon} tone={tone} size={60} /> : illustration}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {text !== undefined && (
        <AppText color="textMuted" isCentered>
          {text}
        </AppText>
      )}
    </View>
  )
}

export function EmptyState({
  children,
  icon,
  tone,
  illustration,
  ...promptProps
}: PromptProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.emptyState}>
      <Prompt
        {...promptProps}
        illustration={icon ? <IconDisc icon={icon} tone={tone} size={104} /> : illustration}
      />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  picture: { alignSelf: "center" },
  emptyState: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: 56 },
})
