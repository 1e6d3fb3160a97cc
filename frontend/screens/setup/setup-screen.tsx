import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AppText } from "@/components/app-text"
import { Button } from "@/components/button"
import { RowGroup, SectionTitle } from "@/components/card"
import { Chip } from "@/components/chip"
import { Column, Row } from "@/components/layout"
import { ListRow } from "@/components/list-row"
import { Logo } from "@/components/logo"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import { getCurrencySymbol } from "@/lib/money-format"
import {
  getCountryName,
  getCurrencyLabel,
  getPreferredCurrency,
  suggestRegion,
} from "@/lib/regions"
import { formatMinutes } from "@/lib/time-format"
import type { ScreenProps } from "@/navigation/routes"
import { useLanguageStore, useServices } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { PaymentQrCard } from "@/screens/settings/payment-qr-card"
import { WINDOW_PRESET_MINUTES } from "@/screens/settings/payment-window-sheet"
import { useSaveSettings } from "@/screens/settings/use-save-settings"

export function SetupScreen({ route }: ScreenProps<"Setup">): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const locale = useServices().device.getLocale()
  const language = useLanguageStore((state) => state.language)
  const { queries, settings } = useSeller()
  const qrImage = useDatabaseQuery(queries.getQrImage())
  const [defaultWindowMin, setDefaultWindowMin] = useState(settings.defaultWindowMin)
  const saveSettings = useSaveSettings()

  const region = route.params.region ?? suggestRegion(locale)
  const currency = route.params.currency ?? getPreferredCurrency(settings, locale)

  return (
    <StackScreen
      footer={
        <Button
          label={t("common.continue")}
          onPress={() => saveSettings.run({ phoneRegion: region, currency, defaultWindowMin })}
        />
      }
    >
      <ScrollContent isSpacious>
        <Logo />
        <AppText role="heading" variant="display">
          {t("settings.setup.title")}
        </AppText>
        <AppText color="textMuted">{t("settings.setup.text")}</AppText>
        <RowGroup>
          <ListRow
            icon="earth-outline"
            label={t("settings.setup.country")}
            value={region ? getCountryName(region, language) : t("settings.notSet")}
            onPress={() => navigation.navigate("SetupCountry", { region })}
          />
          <ListRow
            icon="cash-outline"
            label={t("settings.currency")}
            value={getCurrencyLabel(currency, getCurrencySymbol(currency, region))}
            onPress={() => navigation.navigate("SetupCurrency", { currency })}
          />
        </RowGroup>
        <Column gap="xs">
          <SectionTitle title={t("settings.setup.timeToPay")} />
          <Row wraps>
            {WINDOW_PRESET_MINUTES.map((minutes) => (
              <Chip
                key={minutes}
                label={formatMinutes(minutes, t)}
                isSelected={minutes === defaultWindowMin}
                onPress={() => setDefaultWindowMin(minutes)}
              />
            ))}
          </Row>
        </Column>
        {qrImage && (
          <PaymentQrCard pngBase64={qrImage.pngBase64} hint={t("settings.setup.qrHint")} />
        )}
      </ScrollContent>
    </StackScreen>
  )
}
