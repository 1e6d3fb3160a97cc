import { useEffect, useState, type ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast from "react-native-toast-message"

import { Snackbar } from "@/components/snackbar"
import { TapGuard, useIsLayoutChanging } from "@/components/tap-guard"
import { useSnackbarStore } from "@/providers/app-stores-provider"
import { SPACING } from "@/theme/metrics"

const NOTICE_ICONS = {
  success: "checkmark-circle",
  info: "information-circle",
  error: "alert-circle",
} as const

/** The app's one toast host. The library shows one toast at a time, so that toast lists every snackbar. */
export function SnackbarStack({ undoSnackbars }: { undoSnackbars: ReactElement[] }): ReactElement {
  const { notice, inset, dismissNotice } = useSnackbarStore((state) => state)
  const keyboardHeight = useKeyboardState((state) => state.height)
  const availableHeight = useWindowDimensions().height - useSafeAreaInsets().top
  const [stackHeight, setStackHeight] = useState(0)
  // A double tap on Undo must not also undo the action whose snackbar takes its position.
  const hasJustChanged = useIsLayoutChanging(undoSnackbars.map(({ key }) => key).join())

  const isEmpty = notice === null && undoSnackbars.length === 0
  const bottomOffset = Math.min(
    inset.bottom + keyboardHeight + SPACING.md,
    availableHeight - stackHeight,
  )

  useEffect(() => {
    if (isEmpty) Toast.hide()
    else Toast.show({ bottomOffset })
  }, [isEmpty, bottomOffset])

  const noticeAction = notice?.action && {
    label: notice.action.label,
    onPress() {
      dismissNotice()
      notice.action?.onPress()
    },
  }

  const renderStack = () => (
    <View
      onLayout={(event) => setStackHeight(event.nativeEvent.layout.height)}
      style={[styles.stack, { marginRight: SPACING.lg + inset.right }]}
    >
      {notice && (
        <Snackbar icon={NOTICE_ICONS[notice.kind]} text={notice.text} action={noticeAction} />
      )}
      {undoSnackbars}
      {hasJustChanged && <TapGuard />}
    </View>
  )

  return (
    <Toast
      type="stack"
      config={{ stack: renderStack }}
      position="bottom"
      autoHide={false}
      swipeable={false}
      avoidKeyboard={false}
    />
  )
}

const styles = StyleSheet.create({
  stack: { alignSelf: "stretch", gap: 6, marginLeft: SPACING.lg },
})
