import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { useSeller } from "@/providers/seller-provider"

import { CountryPicker, CurrencyPicker } from "./option-picker"
import { useSaveSettings } from "./use-save-settings"

export function CountryScreen(): ReactElement {
  const { t } = useTranslation()
  const { settings } = useSeller()
  const saveSettings = useSaveSettings()
  return (
    <CountryPicker
      title={t("settings.phoneCountry")}
      selectedCode={settings.phoneRegion}
      onSelect={(phoneRegion) => saveSettings.run({ phoneRegion })}
    />
  )
}

export function CurrencyScreen(): ReactElement {
  const { t } = useTranslation()
  const { settings } = useSeller()
  const saveSettings = useSaveSettings()
  return (
    <CurrencyPicker
      title={t("settings.currency")}
      selectedCode={settings.currency}
      onSelect={(currency) => saveSettings.run({ currency })}
    />
  )
}
