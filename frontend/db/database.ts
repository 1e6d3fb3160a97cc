import { DrizzleQueryError } from "drizzle-orm"
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core"
import { drizzle } from "drizzle-orm/sqlite-proxy"

import type { SqliteConnection } from "@/services/services"

import { migrateDatabase } from "./migrate"
import migrations from "./migrations.generated.json"

export type Transaction = BaseSQLiteDatabase<"async", unknown>

type Task<Value> = (tx: Transaction) => Promise<Value>

/**
 * A write runs alone, because overlapping transactions on one connection roll each other back.
 * The reads between two writes run together, so that their native calls overlap.
 * The queue is not reentrant: a task passes its `tx` down instead of calling `read` or `write`.
 */
export type Database = {
  read<Value>(task: Task<Value>): Promise<Value>
  /** Commits everything that `task` writes, or nothing if it rejects. */
  write<Value>(task: Task<Value>): Promise<Value>
  /** Resolves when no task is queued and none has followed within a turn of the event loop. */
  waitUntilIdle(): Promise<void>
  /** Closes the connection after the queued tasks. Later tasks reject. */
  close(): Promise<void>
}

/** Drizzle's message lists the bound parameters, which would put customers' data in the device log. */
function rethrowWithoutParameters(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error
}

/** Takes ownership of `connection`, and closes it if the file cannot be migrated. */
export async function createDatabase(connection: SqliteConnection): Promise<Database> {
  const db = drizzle(
    async (statement, parameters) => ({ rows: await connection.execute(statement, parameters) }),
    undefined,
    { casing: "snake_case" },
  )

  try {
    await connection.execute("PRAGMA journal_mode = WAL", [])
    await connection.execute("PRAGMA synchronous = FULL", [])
    await migrateDatabase(db, migrations)
  } catch (error) {
    await connection.close()
    throw error
  }

  // Neither rejects. `queueEnd` follows every task so far, and `writesEnd` every write.
  let queueEnd = Promise.resolve()
  let writesEnd = queueEnd
  let isClosed = false

  function enqueueTask<Value>(start: Promise<void>, task: () => Promise<Value>): Promise<Value> {
    if (isClosed) return Promise.reject(new Error("The database is closed"))
    const result = start.then(task).catch(rethrowWithoutParameters)
    queueEnd = Promise.allSettled([queueEnd, result]).then(() => {})
    return result
  }

  return {
    read: (task) => enqueueTask(writesEnd, () => task(db)),

    write(task) {
      const result = enqueueTask(queueEnd, () => db.transaction(task))
      writesEnd = queueEnd
      return result
    },

    async waitUntilIdle() {
      let awaitedEnd: Promise<void>
      do {
        awaitedEnd = queueEnd
        await awaitedEnd
        await new Promise((resolve) => setTimeout(resolve, 0))
      } while (awaitedEnd !== queueEnd)
    },

    close() {
      const result = enqueueTask(queueEnd, () => connection.close())
      isClosed = true
      return result
    },
  }
}

/** For one-row tables, aggregates and lookups whose row must exist. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, got ${rows.length}`)
  return row
}
