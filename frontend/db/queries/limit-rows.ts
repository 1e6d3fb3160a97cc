import { sql, type SQL } from "drizzle-orm"

/** Inlined, because SQLite recompiles a statement each time that its LIMIT is bound. */
export function limitRows(rowCount: number): SQL {
  return sql`limit ${rowCount}`.inlineParams()
}
