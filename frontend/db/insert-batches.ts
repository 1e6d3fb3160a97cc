/** SQLite allows 32,766 parameters in a statement, and the widest table takes 21 for each row. */
const MAX_ROWS_PER_INSERT = 1000

/** Returns the rows of each INSERT statement, and no batch for no rows. */
export function splitIntoInsertBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / MAX_ROWS_PER_INSERT) }, (_, index) =>
    rows.slice(index * MAX_ROWS_PER_INSERT, (index + 1) * MAX_ROWS_PER_INSERT),
  )
}
