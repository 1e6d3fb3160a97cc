import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { RowGroup, SectionTitle } from "@/components/card"
import { NoResults } from "@/components/no-results"
import { EmptyState } from "@/components/prompt"
import { SearchField } from "@/components/search-field"
import { StackScreen } from "@/components/stack-screen"
import { TextButton } from "@/components/text-button"
import { cleanText } from "@/lib/text"
import { useSeller } from "@/providers/seller-provider"
import { usePagedQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { CustomerRow } from "@/screens/customers/customer-row"
import { OrderList } from "@/screens/order-list/order-list"

const CUSTOMER_RESULT_COUNT = 4

function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { queries } = useSeller()
  const customers = usePagedQuery(
    (limit) => queries.searchCustomers(query, limit),
    CUSTOMER_RESULT_COUNT,
  )
  const orders = usePagedQuery((limit) => queries.searchOrders(query, limit))
  const hasCustomers = Boolean(customers.rows?.length)

  const header = (
    <>
      {hasCustomers && (
        <RowGroup title={t("common.tabs.Customers")}>
          {customers.rows?.map((customer) => (
            <CustomerRow
              key={customer.id}
              customer={customer}
              onPress={() => navigation.navigate("Customer", { customerId: customer.id })}
            />
          ))}
          {customers.hasMore && (
            <TextButton label={t("common.showMore")} onPress={customers.loadMore} />
          )}
        </RowGroup>
      )}
      {Boolean(orders.rows?.length) && <SectionTitle title={t("common.tabs.Orders")} />}
    </>
  )
  return (
    <OrderList
      page={orders}
      header={header}
      showsDay
      emptyState={hasCustomers ? null : <NoResults />}
    />
  )
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState("")
  return (
    <StackScreen title={t("search.title")}>
      <SearchField label={t("search.label")} value={query} onChangeText={setQuery} autoFocus />
      {cleanText(query) === "" ? (
        <EmptyState icon="search" title={t("search.introTitle")} text={t("search.introText")} />
      ) : (
        <SearchResults query={query} />
      )}
    </StackScreen>
  )
}
