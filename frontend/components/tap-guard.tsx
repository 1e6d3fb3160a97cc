import { useEffect, useState, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"

/** Longer than a double tap, and than the time a finger needs to stop once it is on its way. */
const GUARD_DURATION_MS = 350

/**
 * Returns true for a moment after `layoutKey` changes, when a tap was aimed at what was there
 * before. Text appended to the key moves nothing, and does not count.
 */
export function useIsLayoutChanging(layoutKey: string, initialKey = layoutKey): boolean {
  const [settledKey, setSettledKey] = useState(initialKey)

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(layoutKey), GUARD_DURATION_MS)
    return () => clearTimeout(timer)
  }, [layoutKey])

  return !layoutKey.startsWith(settledKey)
}

/** Covers its parent and absorbs taps. */
export function TapGuard(): ReactElement {
  return <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />
}
