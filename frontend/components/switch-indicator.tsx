import type { ReactElement } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { createThemedStyles } from "@/providers/theme-provider"
import { RADIUS } from "@/theme/metrics"

const THUMB_SIZE = 26
const THUMB_TRAVEL = 20

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }))
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.grey,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}))
