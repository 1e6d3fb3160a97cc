import { useTranslation } from "react-i18next"

import { useServices } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction, type AsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

/** Turns the setting on, and asks the system for permission in whichever way it still allows. */
export function useEnableAlerts(): AsyncAction<[]> {
  const { t } = useTranslation()
  const { alertAccess } = useServices()
  const { actions, alerts, settings } = useSeller()
  const navigation = useStackNavigation()
  const requestAlertPermission = useRequestAlertPermission()

  return useAsyncAction(async () => {
    if (!settings.notificationsOn) await actions.updateSettings({ notificationsOn: true })
    const { permission } = alerts.getState()
    if (permission === "requestable") {
      const offersExactAlarms = await requestAlertPermission()
      if (offersExactAlarms) navigation.navigate("ExactAlarms", {})
    }
    if (permission === "denied") await alertAccess.openSystemSettings()
  }, t("alerts.enableFailed"))
}

/** Shows the system's prompt. Resolves to whether Android's on-time step should follow. */
export function useRequestAlertPermission(): () => Promise<boolean> {
  const { alertAccess } = useServices()
  const { alerts } = useSeller()
  return async () => {
    await alerts.getState().requestPermission()
    return alerts.getState().permission === "granted" && alertAccess.hasExactAlarmSetting
  }
}
