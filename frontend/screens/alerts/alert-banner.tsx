import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"
import { useShallow } from "zustand/shallow"

import { Banner } from "@/components/banner"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"

import { useEnableAlerts } from "./use-enable-alerts"

export function AlertBanner({ sessionId }: { sessionId: string | null }): ReactElement | null {
  const { t } = useTranslation()
  const { actions, alerts, settings, preferences } = useSeller()
  const { permission, hasFailed, updateAlerts } = useStore(
    alerts,
    useShallow((state) => state),
  )
  const enableAlerts = useEnableAlerts()
  const unmuteAlerts = useAsyncAction(() => actions.updatePreferences({ mutedSessionId: null }))

  if (hasFailed) {
    return (
      <Banner
        tone="yellow"
        icon="warning"
        text={t("alerts.failedBanner")}
        action={{ label: t("common.retry"), onPress: () => void updateAlerts() }}
      />
    )
  }
  // Before the first session there is nothing to alert about.
  if (permission === null || (sessionId === null && !preferences.wasAlertPromptShown)) return null
  if (permission !== "granted" || !settings.notificationsOn) {
    return (
      <Banner
        tone="grey"
        icon="notifications-off-outline"
        text={t("alerts.offBanner")}
        action={{ label: t("alerts.turnOn"), onPress: enableAlerts.run }}
      />
    )
  }
  if (sessionId !== null && sessionId === preferences.mutedSessionId) {
    return (
      <Banner
        tone="primary"
        icon="volume-mute-outline"
        text={t("alerts.mutedBanner")}
        action={{ label: t("alerts.unmute"), onPress: unmuteAlerts.run }}
      />
    )
  }
  return null
}
