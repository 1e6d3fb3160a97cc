import { sql } from "drizzle-orm"

import { getOnlyRow, type Transaction } from "@/db/database"
import { getPrefixUpperBound } from "@/lib/search-terms"
import { getSearchKey } from "@/lib/text"

import { listCustomerSummaries, type CustomerSummary } from "./customers"
import { limitRows } from "./limit-rows"

/** With this many matches, a scan from the most recent customer fills a page sooner than a sort. */
const COMMON_MATCH_COUNT = 100

/** Returns the most recent customers with a spelling that contains `query`, which may be empty. */
export async function searchCustomers(
  tx: Transaction,
  query: string,
  limit: number,
): Promise<CustomerSummary[]> {
  const searchKey = getSearchKey(query).replace(/^@$/, "")
  const matchingIds = sql`select customer_id from customer_name_suffixes
    where suffix between ${searchKey} and ${getPrefixUpperBound(searchKey)}`
  const [matchCount] = getOnlyRow(
    await tx.values<[number]>(
      sql`select count(*) from (${matchingIds} ${limitRows(COMMON_MATCH_COUNT)})`,
    ),
  )
  if (matchCount === 0) return []

  const isMatch =
    matchCount < COMMON_MATCH_COUNT
      ? sql`id in (${matchingIds})`
      : sql`instr(search_key, ${searchKey}) > 0`
  // The inner LIMIT keeps the sort before DISTINCT, so a customer ranks by their latest spelling.
  const recentIds = sql`(
    select distinct canonical_id from (
      select canonical_id from customers where ${isMatch} order by last_used_at desc limit -1
    ) ${limitRows(limit)}
  )`
  return listCustomerSummaries(tx, recentIds)
}
