import { sql } from "drizzle-orm"
import fc from "fast-check"

import { actionSequences, applyRandomAction } from "@/test/random-actions"
import { openTestSeller, setUpSellerTests } from "@/test/test-seller"

setUpSellerTests()

it.each([
  {
    table: "session_totals",
    stored:
      "SELECT session_id, status, order_count, total_minor FROM session_totals WHERE order_count <> 0 OR total_minor <> 0",
    recomputed: "SELECT session_id, status, count(*), sum(price_minor) FROM orders GROUP BY 1, 2",
  },
  {
    table: "order_search_terms",
    stored: "SELECT term, order_row_id, reserved_at_seconds, period FROM order_search_terms",
    recomputed:
      "SELECT value, row_id, unixepoch(reserved_at), unixepoch(reserved_at) / 1209600 FROM orders, json_each(search_terms)",
  },
  {
    table: "customer_name_suffixes",
    stored: "SELECT suffix, customer_id FROM customer_name_suffixes",
    recomputed: "SELECT value, customers.id FROM customers, json_each(search_suffixes)",
  },
])("keeps $table equal to a recomputation after any actions", async ({ stored, recomputed }) => {
  const property = fc.asyncProperty(actionSequences, async (actions) => {
    const seller = await openTestSeller()
    const listRows = (query: string) =>
      seller.database.read((tx) => tx.values(sql.raw(`${query} ORDER BY 1, 2`)))
    for (const action of actions) await applyRandomAction(seller, action)
    expect(await listRows(stored)).toEqual(await listRows(recomputed))
  })
  await fc.assert(property, { seed: 1, numRuns: 15 })
})
