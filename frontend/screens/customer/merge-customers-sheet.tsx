import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/confirm-sheet"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"

export function MergeCustomersSheet({ route }: ScreenProps<"MergeCustomers">): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { actions, queries } = useSeller()
  const source = useDatabaseQuery(queries.getCustomerProfile(route.params.sourceId))
  const target = useDatabaseQuery(queries.getCustomerProfile(route.params.targetId))

  const mergeCustomers = useAsyncAction(async (sourceId: string, targetId: string) => {
    await actions.mergeCustomers(sourceId, targetId)
    navigation.goBack()
  })

  if (!source || !target) return null
  const names = { source: source.name, target: target.name }
  return (
    <ConfirmSheet
      icon="git-merge-outline"
      title={t("customers.mergeTitle", names)}
      text={t("customers.mergeText", names)}
      confirm={{
        label: t("customers.merge"),
        onPress: () => mergeCustomers.run(source.id, target.id),
      }}
      dismissLabel={t("customers.keepSeparate")}
    />
  )
}
