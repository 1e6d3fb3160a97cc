import { sql } from "drizzle-orm"
import { setTimeout as delay } from "node:timers/promises"

import { SqlJsFiles } from "@/test/sql-js-files"

import { createDatabase, type Database, type Transaction } from "./database"
import { migrateDatabase } from "./migrate"
import migrations from "./migrations.generated.json"
import { deletedOrders } from "./schema"

const FILE_NAME = "seller.db"

let files: SqlJsFiles
let database: Database

const openDatabase = async () => createDatabase(await files.openDatabase(FILE_NAME))
const insertRow = (tx: Transaction, id: string) => tx.insert(deletedOrders).values({ id })
const listRows = () => database.read((tx) => tx.select().from(deletedOrders))
const getUserVersion = async () =>
  (await database.read((tx) => tx.values(sql`PRAGMA user_version`))).flat()[0]

beforeEach(async () => {
  files = new SqlJsFiles()
  database = await openDatabase()
})

describe("the queue", () => {
  it("runs a read after the write that was queued before it", async () => {
    void database.write((tx) => insertRow(tx, "a"))
    expect(await listRows()).toEqual([{ id: "a" }])
  })

  it("runs a read while an earlier read is unfinished", async () => {
    void database.read(() => new Promise(() => {}))
    expect(await listRows()).toEqual([])
  })

  it("runs a write after every read that was queued before it", async () => {
    const slowRead = database.read(async (tx) => {
      await delay(5)
      return tx.select().from(deletedOrders)
    })
    void listRows()
    void database.write((tx) => insertRow(tx, "a"))
    expect(await slowRead).toEqual([])
  })

  it("is idle only after the task that another one's end has queued", async () => {
    const onTaskEnd = jest.fn()
    void listRows().then(() => database.read(() => delay(5).then(onTaskEnd)))
    await database.waitUntilIdle()
    expect(onTaskEnd).toHaveBeenCalled()
  })

  it("rolls back a failed write without affecting concurrent ones", async () => {
    await Promise.allSettled([
      database.write((tx) => insertRow(tx, "a")),
      database.write(async (tx) => {
        await insertRow(tx, "b")
        throw new Error("Task failed")
      }),
      database.write((tx) => insertRow(tx, "c")),
    ])
    expect(await listRows()).toEqual([{ id: "a" }, { id: "c" }])
  })

  it("rejects with SQLite's error, which holds no parameter", async () => {
    await database.write((tx) => insertRow(tx, "Ana"))
    await expect(database.write((tx) => insertRow(tx, "Ana"))).rejects.toMatchObject({
      message: "UNIQUE constraint failed: deleted_orders.id",
    })
  })

  it("commits queued writes before closing", async () => {
    void database.write((tx) => insertRow(tx, "a"))
    await database.close()
    database = await openDatabase()
    expect(await listRows()).toEqual([{ id: "a" }])
  })

  it("rejects tasks after closing", async () => {
    await database.close()
    await expect(listRows()).rejects.toThrow("closed")
  })
})

describe("migrations", () => {
  const applyMigration = (statements: string[]) =>
    database.read((tx) => migrateDatabase(tx, [...migrations, statements]))

  it("run once each", async () => {
    await applyMigration(["INSERT INTO deleted_orders VALUES ('a')"])
    await applyMigration(["INSERT INTO deleted_orders VALUES ('a')"])
    expect(await listRows()).toEqual([{ id: "a" }])
  })

  it("leave the data and the version when one fails", async () => {
    await database.write((tx) => insertRow(tx, "a"))
    await expect(applyMigration(["DROP TABLE deleted_orders", "INVALID SQL"])).rejects.toThrow()
    expect(await listRows()).toEqual([{ id: "a" }])
    expect(await getUserVersion()).toBe(migrations.length)
  })

  it("refuse a file from a newer version without changing a byte", async () => {
    await database.write((tx) => tx.run(sql`PRAGMA user_version = 99`))
    await database.close()
    const expected = Buffer.from(files.files.get(FILE_NAME) ?? [])
    await expect(openDatabase()).rejects.toThrow("got 99")
    expect(expected.equals(Buffer.from(files.files.get(FILE_NAME) ?? []))).toBe(true)
  })
})
