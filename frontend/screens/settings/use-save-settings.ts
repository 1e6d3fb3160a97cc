import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction, type AsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import type { SettingsChanges } from "@/store/settings-actions"

/** Saves and leaves the route. A session keeps its currency, so a new currency offers a new session. */
export function useSaveSettings(): AsyncAction<[changes: SettingsChanges]> {
  const navigation = useStackNavigation()
  const { actions, queries } = useSeller()
  const sessionCurrency = useDatabaseQuery(queries.findActiveSessionSummary())?.currency

  return useAsyncAction(async (changes: SettingsChanges) => {
    await actions.updateSettings(changes)
    const offersNewSession =
      changes.currency && sessionCurrency && changes.currency !== sessionCurrency
    if (offersNewSession) navigation.replace("RestartSession", { sessionCurrency })
    else navigation.goBack()
  })
}
