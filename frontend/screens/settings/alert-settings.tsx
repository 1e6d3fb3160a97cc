import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { RowGroup } from "@/components/card"
import { ListRow, SwitchRow } from "@/components/list-row"
import { useServices } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useEnableAlerts } from "@/screens/alerts/use-enable-alerts"

export function AlertSettings(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { alertAccess } = useServices()
  const { actions, alerts, queries, settings, preferences } = useSeller()
  const permission = useStore(alerts, (state) => state.permission)
  const session = useDatabaseQuery(queries.findActiveSessionSummary())
  const enableAlerts = useEnableAlerts()
  const updateSettings = useAsyncAction(actions.updateSettings)
  const updatePreferences = useAsyncAction(actions.updatePreferences)
  const areAlertsOn = settings.notificationsOn && permission === "granted"

  return (
    <RowGroup title={t("settings.groups.alerts")}>
      <SwitchRow
        icon="notifications-outline"
        label={t("alerts.channelName")}
        detail={permission === "denied" ? t("settings.alertsBlocked") : undefined}
        isOn={areAlertsOn}
        onChange={(isOn) =>
          isOn ? enableAlerts.run() : updateSettings.run({ notificationsOn: false })
        }
      />
      {areAlertsOn && session && (
        <SwitchRow
          icon="volume-mute-outline"
          label={t("settings.mute")}
          detail={t("settings.muteHint")}
          isOn={preferences.mutedSessionId === session.id}
          onChange={(isOn) => updatePreferences.run({ mutedSessionId: isOn ? session.id : null })}
        />
      )}
      {areAlertsOn && alertAccess.hasExactAlarmSetting && (
        <ListRow
          icon="alarm-outline"
          label={t("alerts.exactTitle")}
          onPress={() => navigation.navigate("ExactAlarms", {})}
        />
      )}
    </RowGroup>
  )
}
