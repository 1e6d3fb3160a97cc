import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { Prompt } from "@/components/prompt"
import { Sheet } from "@/components/sheet"
import { getCurrencyName } from "@/lib/regions"
import type { ScreenProps } from "@/navigation/routes"
import { useLanguageStore } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"

import { useStartSession } from "./use-start-session"

export function SessionCurrencySheet({ route }: ScreenProps<"SessionCurrency">): ReactElement {
  const { deviceCurrency, quickAdd } = route.params
  const { t } = useTranslation()
  const language = useLanguageStore((state) => state.language)
  const [defaultCurrency] = useState(useSeller().settings.currency)
  const startSession = useStartSession()

  return (
    <Sheet
      footer={[deviceCurrency, defaultCurrency].map((currency) => (
        <Button
          key={currency}
          variant={currency === deviceCurrency ? "primary" : "neutral"}
          label={`${currency} · ${getCurrencyName(currency, language)}`}
          onPress={() => startSession.run({ quickAdd }, currency)}
        />
      ))}
    >
      <Prompt
        icon="cash-outline"
        title={t("sessions.currencyTitle")}
        text={t("sessions.currencyText")}
      />
    </Sheet>
  )
}
