import { replaceEqualDeep } from "@tanstack/react-query"
import { shallow } from "zustand/vanilla/shallow"

/**
 * Returns `next` with the objects of `previous` for whatever is unchanged. React Query's default
 * pairs rows by index, so one inserted row would re-render every memoized row after it.
 */
export function reuseUnchangedRows(previous: unknown, next: unknown): unknown {
  if (!Array.isArray(previous) || !Array.isArray(next)) return replaceEqualDeep(previous, next)
  const previousRows = new Map(previous.map((row: unknown) => [JSON.stringify(row), row]))
  const rows = next.map((row: unknown) => previousRows.get(JSON.stringify(row)) ?? row)
  return shallow(previous, rows) ? previous : rows
}
