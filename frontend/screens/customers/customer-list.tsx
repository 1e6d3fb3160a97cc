import type { ReactElement } from "react"

import { Card } from "@/components/card"
import { PagedList, type PagedListProps } from "@/components/paged-list"
import type { CustomerSummary } from "@/db/queries/customers"
import { useSeller } from "@/providers/seller-provider"
import { usePagedQuery } from "@/providers/use-database-query"

import { CustomerRow } from "./customer-row"

type CustomerListProps = Pick<PagedListProps<CustomerSummary>, "emptyState"> & {
  query: string
  excludedId?: string
  onSelect(customerId: string): void
}

export function CustomerList({
  query,
  excludedId,
  emptyState,
  onSelect,
}: CustomerListProps): ReactElement {
  const { queries } = useSeller()
  const page = usePagedQuery((limit) => queries.searchCustomers(query, limit))
  return (
    <PagedList
      page={{ ...page, rows: page.rows?.filter((customer) => customer.id !== excludedId) }}
      emptyState={emptyState}
      getRowKey={(customer) => customer.id}
      renderRow={(customer) => (
        <Card testID="customer">
          <CustomerRow customer={customer} onPress={() => onSelect(customer.id)} />
        </Card>
      )}
    />
  )
}
