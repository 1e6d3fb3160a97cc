import { getTableColumns } from "drizzle-orm"

import { customers, orders } from "./schema"

// The columns of the synced records, without those that are derived on this phone.
const { rowId, itemCodeKey, descriptionKey, sortKey, searchTerms, ...orderColumns } =
  getTableColumns(orders)
const { nameKey, searchKey, searchSuffixes, canonicalId, ...customerColumns } =
  getTableColumns(customers)

export { customerColumns, orderColumns }
