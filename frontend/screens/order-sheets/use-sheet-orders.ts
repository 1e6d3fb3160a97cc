import { useEffect } from "react"

import type { StoredOrder } from "@/db/queries/orders"
import { isNonEmpty } from "@/lib/collections"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"

/** Loads a sheet's orders, and closes the sheet if another phone deletes them all. */
export function useSheetOrders(orderIds: string[]): [StoredOrder, ...StoredOrder[]] | null {
  const navigation = useStackNavigation()
  const orders = useDatabaseQuery(useSeller().queries.listOrders(orderIds))
  const isEmpty = orders?.length === 0

  useEffect(() => {
    if (isEmpty) navigation.goBack()
  }, [isEmpty, navigation])

  return orders && isNonEmpty(orders) ? orders : null
}
