import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { getInitial } from "@/lib/text"
import { useColors } from "@/providers/theme-provider"
import type { ColorName, Tone } from "@/theme/colors"
import { RADIUS } from "@/theme/metrics"

import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"

type DiscProps = { size: number; color: ColorName; children?: ReactNode }

function Disc({ size, color, children }: DiscProps): ReactElement {
  const backgroundColor = useColors()[color]
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  )
}

export function Dot({ tone }: { tone: Tone }): ReactElement {
  return <Disc size={10} color={tone} />
}

type IconDiscProps = { icon: IconName; tone?: Tone; size?: number }

export function IconDisc({ icon, tone = "primary", size = 34 }: IconDiscProps): ReactElement {
  return (
    <Disc size={size} color={`${tone}Soft`}>
      <Icon name={icon} size={Math.round(size * 0.4) + 4} color={`${tone}Text`} />
    </Disc>
  )
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
  return (
    <Disc size={isLarge ? 68 : 40} color="primarySoft">
      <AppText
        variant={isLarge ? "title" : "bodyStrong"}
        color="primaryText"
        allowFontScaling={false}
      >
        {getInitial(name)}
      </AppText>
    </Disc>
  )
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
})
