import { sql, type SQL, type SQLWrapper } from "drizzle-orm"

/** Unlike `inArray`, binds one parameter, so lists of any length share a prepared statement. */
export function isInList(column: SQLWrapper, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
}
