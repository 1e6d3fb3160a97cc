import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { useStore } from "zustand"

import { AppText } from "@/components/app-text"
import { Card } from "@/components/card"
import { IconDisc } from "@/components/disc"
import { Icon } from "@/components/icon"
import { Column } from "@/components/layout"
import { rowStyles } from "@/components/list-row"
import { Tappable } from "@/components/tappable"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

export function SetupPrompt(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { actions, settings, preferences, sync } = useSeller()
  const isFirstSync = useStore(sync.status, (status) => status.isFirstSync)
  const dismissPrompt = useAsyncAction(() => actions.updatePreferences({ isSetupDismissed: true }))
  // Until the first sync ends, another phone may already have answered.
  if (isFirstSync || settings.phoneRegion !== null || preferences.isSetupDismissed) return null

  return (
    <Card style={styles.card}>
      <Tappable
        onPress={() => navigation.navigate("Setup", {})}
        style={[rowStyles.row, styles.link]}
      >
        <IconDisc icon="earth" />
        <Column isFlexible>
          <AppText variant="bodyStrong" color="primaryText">
            {t("settings.setup.title")}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t("settings.setup.promptText")}
          </AppText>
        </Column>
      </Tappable>
      <Tappable aria-label={t("common.dismiss")} onPress={dismissPrompt.run} style={rowStyles.row}>
        <Icon name="close" color="textMuted" />
      </Tappable>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  link: { flex: 1, paddingRight: 0 },
})
