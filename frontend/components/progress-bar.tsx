import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { getRemainingFraction, type Timer } from "@/lib/order-rules"
import { useClock } from "@/providers/clock-provider"
import { useColors } from "@/providers/theme-provider"
import type { ColorName } from "@/theme/colors"
import { RADIUS } from "@/theme/metrics"

type ProgressBarProps = { fraction: number; color: ColorName; trackColor?: ColorName }

export function ProgressBar({
  fraction,
  color,
  trackColor = "surfaceMuted",
}: ProgressBarProps): ReactElement {
  const colors = useColors()
  return (
    <View style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

/** About one step per point of the bar's width. */
const TIMER_STEP_COUNT = 300

export function TimerBar({ timer }: { timer: Timer }): ReactElement {
  const step = useClock((now) => Math.ceil(getRemainingFraction(timer, now) * TIMER_STEP_COUNT))
  return <ProgressBar fraction={step / TIMER_STEP_COUNT} color="yellow" />
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: RADIUS.pill } })
