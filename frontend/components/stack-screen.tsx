import { useNavigation } from "@react-navigation/native"
import { useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createThemedStyles } from "@/providers/theme-provider"
import { MIN_TOUCH_TARGET, SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { HeaderButton, type HeaderButtonProps } from "./header-button"
import { Row } from "./layout"
import { useSnackbarInset } from "./use-snackbar-inset"

type StackScreenProps = {
  title?: string
  headerAction?: HeaderButtonProps
  /** The main actions, which stay under the thumb and above the keyboard. */
  footer?: ReactNode
  children?: ReactNode
}

/** Keeps room below a focused field for its error and two buttons. */
const FOCUSED_FIELD_CLEARANCE = 150

export function StackScreen({
  title,
  headerAction,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  useSnackbarInset(footer ? footerHeight : insets.bottom)

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        <HeaderButton
          icon="chevron-back"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        <AppText
          role={title ? "heading" : undefined}
          variant="bodyStrong"
          numberOfLines={1}
          isCentered
          isFlexible
        >
          {title}
        </AppText>
        {headerAction ? <HeaderButton {...headerAction} /> : <View style={styles.spacer} />}
      </Row>
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  )
}

/** `isSpacious` is for the screens that lead with a display heading. */
export function ScrollContent({
  isSpacious,
  children,
}: {
  isSpacious?: boolean
  children: ReactNode
}): ReactElement {
  const styles = useStyles()
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
    >
      <View style={[styles.content, isSpacious && styles.spaciousContent, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 10 },
  spacer: { width: MIN_TOUCH_TARGET },
  body: { flex: 1 },
  content: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  spaciousContent: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}))
