import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/confirm-sheet"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useFinishSessionStart } from "@/screens/session/use-start-session"

/** The app cannot read this Android setting, so nothing here says whether it is on. */
export function ExactAlarmsSheet({ route }: ScreenProps<"ExactAlarms">): ReactElement {
  const { t } = useTranslation()
  const { alerts } = useSeller()
  const finishSessionStart = useFinishSessionStart(route.params)

  const openSettings = useAsyncAction(async () => {
    await alerts.getState().openExactAlarmSettings()
    finishSessionStart()
  }, t("alerts.enableFailed"))

  return (
    <ConfirmSheet
      icon="alarm-outline"
      title={t("alerts.exactTitle")}
      text={t("alerts.exactBody")}
      confirm={{ label: t("alerts.exactAccept"), onPress: openSettings.run }}
      dismissLabel={t("common.notNow")}
      onDismiss={finishSessionStart}
    />
  )
}
