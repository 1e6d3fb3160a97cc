import { keepPreviousData, useQuery } from "@tanstack/react-query"
import { useState } from "react"

import type { Query } from "@/store/queries"

import { useIsScreenVisible } from "./screen-provider"

export type PagedRows<Row> = {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined
  hasMore: boolean
  loadMore(): void
}

const PAGE_SIZE = 20

/** Returns the query's current result, or undefined until the first one has loaded. */
export function useDatabaseQuery<Data>(query: Query<Data>): Data | undefined {
  const isVisible = useIsScreenVisible()
  return useQuery({ ...query, enabled: isVisible, placeholderData: keepPreviousData }).data
}

export function usePagedQuery<Row>(
  getQuery: (limit: number) => Query<Row[]>,
  pageSize = PAGE_SIZE,
): PagedRows<Row> {
  const [limit, setLimit] = useState(pageSize)
  const rows = useDatabaseQuery(getQuery(limit))
  const hasMore = rows?.length === limit
  // The rows of a hidden list can measure 0 high, which makes it report that its end was reached.
  const canLoadMore = useIsScreenVisible() && hasMore
  return { rows, hasMore, loadMore: () => setLimit(canLoadMore ? limit * 2 : limit) }
}
