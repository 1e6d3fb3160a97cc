import { useTranslation } from "react-i18next"

import { getPreferredCurrency } from "@/lib/regions"
import type { SessionStartParams } from "@/navigation/routes"
import { useServices } from "@/providers/app-stores-provider"
import { useToday } from "@/providers/clock-provider"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction, type AsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

export function useDefaultSessionTitle(): string {
  const { t } = useTranslation()
  const today = useToday()
  return t("sessions.defaultTitle", { date: useFormatters().formatDay(today) })
}

/**
 * Starts a session, with the two questions of a first start: the currency before it, and the alert
 * permission after it. `chosenCurrency` is the answer from the currency sheet, which then closes.
 */
export function useStartSession(): AsyncAction<
  [params: SessionStartParams, chosenCurrency?: string]
> {
  const navigation = useStackNavigation()
  const { device } = useServices()
  const { actions, alerts, settings, preferences } = useSeller()
  const title = useDefaultSessionTitle()

  return useAsyncAction(async (params: SessionStartParams, chosenCurrency?: string) => {
    const deviceCurrency = getPreferredCurrency(settings, device.getLocale())
    if (!chosenCurrency && deviceCurrency !== settings.currency) {
      return navigation.navigate("SessionCurrency", { ...params, deviceCurrency })
    }

    await actions.startSession(title, chosenCurrency)
    device.playHaptic("success")
    const asksForAlerts =
      settings.notificationsOn &&
      !preferences.wasAlertPromptShown &&
      alerts.getState().permission !== "denied"
    if (!preferences.wasAlertPromptShown)
      await actions.updatePreferences({ wasAlertPromptShown: true })

    const openSheet = chosenCurrency ? navigation.replace : navigation.push
    if (asksForAlerts) openSheet("AlertPermission", params)
    else if (params.quickAdd) openSheet("QuickAdd", params.quickAdd)
    else if (chosenCurrency) navigation.goBack()
  })
}

/** Returns the function that leaves the last sheet of a session's start. */
export function useFinishSessionStart({ quickAdd }: SessionStartParams): () => void {
  const navigation = useStackNavigation()
  return () => (quickAdd ? navigation.replace("QuickAdd", quickAdd) : navigation.goBack())
}
