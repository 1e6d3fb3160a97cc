import { useEffect, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { Button } from "@/components/button"
import { Prompt } from "@/components/prompt"
import { useServices } from "@/providers/app-stores-provider"
import { createThemedStyles } from "@/providers/theme-provider"
import { SPACING } from "@/theme/metrics"

type RecoveryScreenProps = { cause: "storage" | "render"; onRetry(): void }

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { device } = useServices()

  useEffect(() => device.hideSplashScreen(), [device])

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <Prompt
        icon="construct-outline"
        tone="yellow"
        title={t(`common.recovery.${cause}Title`)}
        text={t(`common.recovery.${cause}Text`)}
      />
      <Button icon="refresh" label={t("common.tryAgain")} onPress={onRetry} />
    </ScrollView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg, padding: SPACING.xxl },
}))
