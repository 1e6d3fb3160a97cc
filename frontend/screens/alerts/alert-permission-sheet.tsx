import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppText } from "@/components/app-text"
import { ConfirmSheet } from "@/components/confirm-sheet"
import { Column, Row } from "@/components/layout"
import { Logo } from "@/components/logo"
import { getAlertText } from "@/lib/alert-text"
import { buildExampleOrders } from "@/lib/example-orders"
import type { ScreenProps } from "@/navigation/routes"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { createThemedStyles } from "@/providers/theme-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useFinishSessionStart } from "@/screens/session/use-start-session"
import { SPACING } from "@/theme/metrics"

import { useRequestAlertPermission } from "./use-enable-alerts"

function ExampleAlert(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { region } = useFormatters()
  const [order] = buildExampleOrders(useSeller().settings.currency, t)
  const { title, body } = getAlertText({ kind: "late", order }, t, region)
  return (
    <Row aria-hidden gap="md" style={styles.example}>
      <Logo size={38} />
      <Column isFlexible>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {body}
        </AppText>
      </Column>
      <AppText variant="caption" color="textMuted">
        {t("alerts.now")}
      </AppText>
    </Row>
  )
}

export function AlertPermissionSheet({ route }: ScreenProps<"AlertPermission">): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const requestAlertPermission = useRequestAlertPermission()
  const finishSessionStart = useFinishSessionStart(route.params)

  const requestPermission = useAsyncAction(async () => {
    const offersExactAlarms = await requestAlertPermission()
    if (offersExactAlarms) navigation.replace("ExactAlarms", route.params)
    else finishSessionStart()
  }, t("alerts.enableFailed"))

  return (
    <ConfirmSheet
      icon="notifications"
      title={t("alerts.promptTitle")}
      text={t("alerts.promptBody")}
      confirm={{ label: t("alerts.promptAccept"), onPress: requestPermission.run }}
      dismissLabel={t("common.notNow")}
      onDismiss={finishSessionStart}
    >
      <ExampleAlert />
    </ConfirmSheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  example: { padding: SPACING.md, borderRadius: 20, backgroundColor: colors.surfaceMuted },
}))
