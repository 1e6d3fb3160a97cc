import { QueriesObserver } from "@tanstack/react-query"

import type { Unsubscribe } from "@/services/services"
import type { Query } from "@/store/queries"
import type { SellerStore } from "@/store/seller-store"

/** Keeps `queries` active, as a mounted screen does, and resolves when all have a result. */
export async function observeQueries(
  { queryClient }: SellerStore,
  queries: Query<unknown>[],
): Promise<Unsubscribe> {
  const unsubscribe = new QueriesObserver(queryClient, queries).subscribe(() => {})
  await Promise.all(queries.map((query) => queryClient.fetchQuery(query)))
  return unsubscribe
}
