import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from "expo-sqlite"

import type { DatabaseFiles, SqliteConnection, SqlValue } from "@/services/services"

import { deletePngFiles } from "./png-files"

export const MAX_CACHED_STATEMENTS = 64

/** Prepared statements are reused, which saves two native calls per execution. */
async function openDatabase(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true })
  // Keyed by SQL, least recently used first.
  const idleStatements = new Map<string, SQLiteStatement>()

  // A statement has one cursor, so it leaves the cache while it runs.
  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const statement = idleStatements.get(sql)
    idleStatements.delete(sql)
    return statement ?? database.prepareAsync(sql)
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeAsync()
    idleStatements.set(sql, statement)
    for (const [oldestSql, oldestStatement] of idleStatements) {
      if (idleStatements.size <= MAX_CACHED_STATEMENTS) break
      idleStatements.delete(oldestSql)
      await oldestStatement.finalizeAsync()
    }
  }

  return {
    async execute(sql, parameters) {
      const statement = await acquireStatement(sql)
      let rows: SqlValue[][]
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters)
        rows = await result.getAllAsync()
      } catch (error) {
        // sqlite3_finalize frees the statement and then repeats the error of its last step.
        await Promise.allSettled([statement.finalizeAsync()])
        throw error
      }
      await releaseStatement(sql, statement)
      return rows
    },

    async close() {
      const statements = [...idleStatements.values()]
      idleStatements.clear()
      await Promise.all(statements.map((statement) => statement.finalizeAsync()))
      await database.closeAsync()
    },
  }
}

async function deleteDatabase(fileName: string): Promise<void> {
  // deleteDatabaseAsync rejects when the file is missing, and leaves behind the write-ahead log
  // of a killed process. Opening creates the file, and leaving WAL mode removes the log.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true })
  // The pragma fails on a corrupt file, which must still be deleted.
  await Promise.allSettled([database.execAsync("PRAGMA journal_mode = DELETE")])
  await database.closeAsync()
  await deleteDatabaseAsync(fileName)
  // They are copies of the database's QR image.
  deletePngFiles()
}

export const databaseFiles: DatabaseFiles = { openDatabase, deleteDatabase }
