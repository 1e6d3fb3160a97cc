import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { NoResults } from "@/components/no-results"
import { SearchField } from "@/components/search-field"
import { StackScreen } from "@/components/stack-screen"
import type { ScreenProps } from "@/navigation/routes"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { CustomerList } from "@/screens/customers/customer-list"

export function MergeTargetScreen({ route }: ScreenProps<"MergeTarget">): ReactElement {
  const sourceId = route.params.customerId
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const [query, setQuery] = useState("")

  return (
    <StackScreen title={t("customers.mergeTargetTitle")}>
      <SearchField label={t("search.customersLabel")} value={query} onChangeText={setQuery} />
      <CustomerList
        query={query}
        excludedId={sourceId}
        onSelect={(targetId) => navigation.replace("MergeCustomers", { sourceId, targetId })}
        emptyState={<NoResults />}
      />
    </StackScreen>
  )
}
