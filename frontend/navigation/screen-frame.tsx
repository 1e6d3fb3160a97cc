import { useIsFocused, useNavigationState } from "@react-navigation/native"
import { type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"

import { TapGuard, useIsLayoutChanging } from "@/components/tap-guard"
import { ScreenProvider } from "@/providers/screen-provider"

import { SHEETS } from "./seller-screens"

type FrameProps = { routeKey: string; children: ReactNode }

/** Keeps the second tap of a double tap from landing on the screen that the first one revealed. */
export function StackFrame({ routeKey, children }: FrameProps): ReactElement {
  const isVisible = useNavigationState(({ routes }) => {
    const index = routes.findIndex((route) => route.key === routeKey)
    return routes.slice(index + 1).every((route) => route.name in SHEETS)
  })
  const isFocused = useIsFocused()
  const isEntering = useIsLayoutChanging(isFocused ? "focused" : "blurred", "blurred")
  return (
    <View aria-hidden={!isFocused} style={styles.frame}>
      <ScreenProvider isVisible={isVisible}>{children}</ScreenProvider>
      {isEntering && <TapGuard />}
    </View>
  )
}

export function TabFrame({ routeKey, children }: FrameProps): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey)
  return <ScreenProvider isVisible={isSelected}>{children}</ScreenProvider>
}

const styles = StyleSheet.create({ frame: { flex: 1 } })
