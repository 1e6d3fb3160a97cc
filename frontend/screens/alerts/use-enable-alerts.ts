import { useTranslation } from "react-i18next"

import { useServices } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction, type AsyncAction } from "@/providers/use-async-action"

/** Turns the setting on, and asks the system for permission in whichever way it still allows. */
export function useEnableAlerts(): AsyncAction<[]> {
  const { t } = useTranslation()
  const { alertAccess } = useServices()
  const { actions, alerts, settings } = useSeller()

  return useAsyncAction(async () => {
    if (!settings.notificationsOn) await actions.updateSettings({ notificationsOn: true })
    const { permission, requestPermission } = alerts.getState()
    if (permission === "requestable") await requestPermission()
    if (permission === "denied") await alertAccess.openSystemSettings()
  }, t("alerts.enableFailed"))
}
