import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowGroup } from "@/components/card"
import { ListRow } from "@/components/list-row"
import { TextButton } from "@/components/text-button"
import type { CustomerProfile } from "@/db/queries/customer-profile"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useStackNavigation } from "@/providers/use-stack-navigation"

export function CustomerSpellings({ profile }: { profile: CustomerProfile }): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const unmergeCustomer = useAsyncAction(useSeller().actions.unmergeCustomer)

  return (
    <RowGroup title={t("customers.otherNames")}>
      {profile.mergedCustomers.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="person-outline"
          label={name}
          trailing={
            <TextButton label={t("customers.unmerge")} onPress={() => unmergeCustomer.run(id)} />
          }
        />
      ))}
      <ListRow
        icon="git-merge-outline"
        label={t("customers.mergeWithAnother")}
        detail={t("customers.mergeHint")}
        onPress={() => navigation.navigate("MergeTarget", { customerId: profile.id })}
      />
    </RowGroup>
  )
}
