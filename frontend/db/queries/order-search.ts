import { desc, inArray, sql, type SQL } from "drizzle-orm"

import type { Transaction } from "@/db/database"
import { orders } from "@/db/schema"
import { getPrefixUpperBound, splitSearchTerms } from "@/lib/search-terms"

import { limitRows } from "./limit-rows"
import { addClaimDetails, type ListedOrder } from "./order-lists"
import { selectOrders } from "./orders"

/** More words than this do not narrow a search, and SQLite limits compound statements. */
const MAX_SEARCH_TERM_COUNT = 8

/** Lists the index's periods with one seek each, where DISTINCT would read every row. */
const WITH_PERIODS = sql`with recursive periods (value) as (
  select max(period) from order_search_terms
  union all
  select (select max(period) from order_search_terms where period < value)
  from periods where value is not null
)`

function selectMatches(term: string): SQL {
  // One character is a prefix of most of the history, so it has to be a whole word.
  const upperBound = term.length === 1 ? term : getPrefixUpperBound(term)
  // With the columns in the order of the ORDER BY, SQLite would sort every match at once.
  return sql`select distinct order_row_id, period, reserved_at_seconds from order_search_terms
    where period in periods and term between ${term} and ${upperBound}`
}

/**
 * Returns the orders that match every word of `query`, newest first. The index starts with the
 * period of the claim, so SQLite reads one period at a time and stops at `limit`.
 */
export async function searchOrders(
  tx: Transaction,
  query: string,
  limit: number,
): Promise<ListedOrder[]> {
  const terms = splitSearchTerms(query).slice(0, MAX_SEARCH_TERM_COUNT)
  if (terms.length === 0) return []

  const newestRowIds = sql`(${WITH_PERIODS} select order_row_id from (
    ${sql.join(terms.map(selectMatches), sql` intersect `)}
    order by period desc, reserved_at_seconds desc, order_row_id desc ${limitRows(limit)}
  ))`
  const rows = await selectOrders(tx)
    .where(inArray(orders.rowId, newestRowIds))
    .orderBy(desc(orders.reservedAt))
  return addClaimDetails(tx, rows)
}
