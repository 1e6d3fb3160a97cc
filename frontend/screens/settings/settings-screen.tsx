import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowGroup } from "@/components/card"
import { Icon } from "@/components/icon"
import { ListRow } from "@/components/list-row"
import { QrImage } from "@/components/qr-image"
import { ScrollContent } from "@/components/stack-screen"
import { TabScreen } from "@/components/tab-screen"
import { getCallingCode } from "@/lib/phone"
import { formatMinutes } from "@/lib/time-format"
import { LANGUAGE_NAMES } from "@/locales"
import { useLanguageStore } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useSyncSummary } from "@/screens/account/use-sync-summary"

import { AlertSettings } from "./alert-settings"

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { email, queries, settings } = useSeller()
  const language = useLanguageStore((state) => state.language)
  const qrPngBase64 = useDatabaseQuery(queries.getQrImage())?.pngBase64
  const syncSummary = useSyncSummary()
  const notSet = t("settings.notSet")

  return (
    <TabScreen
      title={t("common.tabs.Settings")}
      subtitle={syncSummary.text}
      subtitleIcon={<Icon name={syncSummary.icon} size={16} color={`${syncSummary.tone}Text`} />}
    >
      <ScrollContent>
        <RowGroup title={t("settings.groups.selling")}>
          <ListRow
            icon="timer-outline"
            label={t("settings.paymentWindow")}
            value={formatMinutes(settings.defaultWindowMin, t)}
            onPress={() => navigation.navigate("PaymentWindow")}
          />
          <ListRow
            icon="cash-outline"
            label={t("settings.currency")}
            value={settings.currency}
            onPress={() => navigation.navigate("Currency")}
          />
          <ListRow
            icon="call-outline"
            label={t("settings.phoneCountry")}
            value={getCallingCode(settings.phoneRegion) ?? notSet}
            onPress={() => navigation.navigate("Country")}
          />
        </RowGroup>
        <RowGroup title={t("settings.groups.message")}>
          <ListRow
            icon="qr-code-outline"
            label={t("settings.qr.title")}
            value={qrPngBase64 === null ? notSet : undefined}
            trailing={qrPngBase64 ? <QrImage pngBase64={qrPngBase64} size={32} /> : null}
            onPress={() => navigation.navigate("PaymentQr")}
          />
          <ListRow
            icon="chatbubble-ellipses-outline"
            label={t("settings.template.title")}
            onPress={() => navigation.navigate("Template")}
          />
        </RowGroup>
        <AlertSettings />
        <RowGroup title={t("settings.groups.account")}>
          <ListRow
            icon="language-outline"
            label={t("settings.language")}
            value={LANGUAGE_NAMES[language]}
            onPress={() => navigation.navigate("Language")}
          />
          <ListRow
            icon="sync-outline"
            label={t("sync.title")}
            onPress={() => navigation.navigate("SyncStatus")}
          />
          <ListRow
            icon="key-outline"
            label={t("account.passwordLabel")}
            value={settings.hasPassword ? t("settings.change") : notSet}
            onPress={() => navigation.navigate("Password")}
          />
          <ListRow
            icon="log-out-outline"
            label={t("account.signOut")}
            detail={email}
            onPress={() => navigation.navigate("SignOut")}
          />
          <ListRow
            icon="trash-outline"
            label={t("account.deleteAccount")}
            isDestructive
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </RowGroup>
      </ScrollContent>
    </TabScreen>
  )
}
