import { useNavigation } from "@react-navigation/native"
import { useEffect, useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { scheduleOnRN } from "react-native-worklets"

import { createThemedStyles } from "@/providers/theme-provider"
import { RADIUS, SPACING } from "@/theme/metrics"

import { SheetContent } from "./sheet-content"
import { useAndroidBackButton } from "./use-android-back-button"
import { useSnackbarInset } from "./use-snackbar-inset"

type SheetProps = {
  children: ReactNode
  /** Stays above the keyboard while the rest scrolls. */
  footer: ReactNode
  /** Defaults to leaving the route. */
  onClose?(): void
}

const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) }
const DISMISS_DISTANCE = 80

export function Sheet({ children, footer, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(useWindowDimensions().height / 2)
  const [height, setHeight] = useState(0)
  useSnackbarInset(height)

  const closeSheet = onClose ?? (() => navigation.goBack())
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(closeSheet)
      // A sheet with unsaved text can refuse to close.
      offset.set(withTiming(0, SLIDE_TIMING))
    })

  useAndroidBackButton(closeSheet)
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset])

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable
        role="button"
        aria-label={t("common.close")}
        onPress={() => closeSheet()}
        style={[styles.outside, { minHeight: insets.top + SPACING.md }]}
      />
      <Animated.View
        onAccessibilityEscape={closeSheet}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        <SheetContent>{children}</SheetContent>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { overflow: "hidden", backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: "center", paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  handle: { width: 38, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.fieldBorder },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}))
