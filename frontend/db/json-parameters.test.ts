import { buildOrder, buildOrderEvent } from "@/test/factories"
import { SqlJsFiles } from "@/test/sql-js-files"

import { orderColumns } from "./columns"
import { createDatabase, type Database } from "./database"
import { saveEvents, saveOrders } from "./records"
import { orderEvents, orders } from "./schema"

let database: Database
beforeEach(async () => {
  database = await createDatabase(await new SqlJsFiles().openDatabase("seller.db"))
})

it.each(['Say "hi" \\ 🌸', "007", "null", '{"a": 1}', "it's\u2028new"])(
  "stores the text %j unchanged",
  async (itemDescription) => {
    const order = buildOrder({ itemDescription })
    await database.write((tx) => saveOrders(tx, [order]))
    expect(await database.read((tx) => tx.select(orderColumns).from(orders))).toEqual([order])
  },
)

it("inserts more values than a statement can have parameters", async () => {
  const events = Array.from({ length: 7_000 }, (_, index) => buildOrderEvent({ id: `e${index}` }))
  await database.write((tx) => saveEvents(tx, events))
  expect(await database.read((tx) => tx.$count(orderEvents))).toBe(7_000)
})
