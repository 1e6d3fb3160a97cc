// Setup saves nothing before "Continue", so these hand their choice back as its route params.
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { getRegionCurrency } from "@/lib/regions"
import type { ScreenProps } from "@/navigation/routes"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { CountryPicker, CurrencyPicker } from "@/screens/settings/option-picker"

export function SetupCountryScreen({ route }: ScreenProps<"SetupCountry">): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  return (
    <CountryPicker
      title={t("settings.setup.country")}
      selectedCode={route.params.region}
      onSelect={(region) =>
        navigation.popTo("Setup", { region, currency: getRegionCurrency(region) ?? undefined })
      }
    />
  )
}

export function SetupCurrencyScreen({ route }: ScreenProps<"SetupCurrency">): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  return (
    <CurrencyPicker
      title={t("settings.currency")}
      selectedCode={route.params.currency}
      onSelect={(currency) => navigation.popTo("Setup", { currency }, { merge: true })}
    />
  )
}
