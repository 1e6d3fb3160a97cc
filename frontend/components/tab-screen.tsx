import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { createThemedStyles } from "@/providers/theme-provider"
import { SPACING } from "@/theme/metrics"

import { AppText } from "./app-text"
import { HeaderButton, type HeaderButtonProps } from "./header-button"
import { Icon } from "./icon"
import { Column, Row } from "./layout"
import { Tappable, type Action } from "./tappable"
import { useSnackbarInset } from "./use-snackbar-inset"

type TabScreenProps = {
  title: string
  subtitle?: string
  subtitleIcon?: ReactElement
  headerActions?: HeaderButtonProps[]
  addAction?: Action
  children: ReactNode
}

export const ADD_BUTTON_SIZE = 68

export function TabScreen({
  title,
  subtitle,
  subtitleIcon,
  headerActions = [],
  addAction,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  useSnackbarInset(
    useBottomTabBarHeight() + SPACING.md,
    addAction ? ADD_BUTTON_SIZE + SPACING.md : 0,
  )

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.header}>
        <Column isFlexible>
          <AppText role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <Row gap="xs">
              {subtitleIcon}
              <AppText variant="caption" color="textMuted" numberOfLines={2}>
                {subtitle}
              </AppText>
            </Row>
          )}
        </Column>
        {headerActions.map((action) => (
          <HeaderButton key={action.label} {...action} />
        ))}
      </Row>
      {children}
      {addAction && (
        <Tappable aria-label={addAction.label} onPress={addAction.onPress} style={styles.addButton}>
          <Icon name="add" size={36} color="onPrimary" />
        </Tappable>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 68, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  addButton: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    alignItems: "center",
    justifyContent: "center",
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: 24,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 20px ${colors.primary}55`,
  },
}))
