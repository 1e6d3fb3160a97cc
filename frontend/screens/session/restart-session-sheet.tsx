import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/confirm-sheet"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

import { useDefaultSessionTitle } from "./use-start-session"

export function RestartSessionSheet({ route }: ScreenProps<"RestartSession">): ReactElement {
  const { sessionCurrency } = route.params
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { actions, settings } = useSeller()
  const title = useDefaultSessionTitle()

  const restartSession = useAsyncAction(async () => {
    await actions.startSession(title)
    navigation.popTo("Tabs", { screen: "Orders" })
  })

  return (
    <ConfirmSheet
      icon="cash-outline"
      title={t("sessions.restartTitle", { currency: settings.currency })}
      text={t("sessions.restartText", { currency: sessionCurrency })}
      confirm={{ label: t("sessions.restart"), onPress: restartSession.run }}
      dismissLabel={t("sessions.keepCurrency", { currency: sessionCurrency })}
    />
  )
}
