// A list is bound as one JSON parameter. Lists of any length then share one prepared statement,
// and none reaches SQLite's limit on the number of parameters.
import { getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"

import type { Transaction } from "./database"

export function isInList(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
}

/** Like `tx.insert(table).values(rows)`, except that a missing value is NULL, not the default. */
export function insertRows<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: Table["$inferInsert"][],
) {
  const keys = Object.keys(getTableColumns(table))
  const json = JSON.stringify(
    rows.map((row: Record<string, unknown>) => keys.map((key) => row[key])),
  )
  const values = sql.raw(keys.map((_, index) => `value ->> ${index}`).join())
  // Without a WHERE clause, SQLite reads an upsert's ON as the start of a join condition.
  return tx.insert(table).select(sql`select ${values} from json_each(${json}) where true`)
}
