import initSqlJs, { type Database as SqlJsDatabase } from "sql.js"

import type { DatabaseFiles, SqlValue } from "@/services/services"

function runStatement(database: SqlJsDatabase, sql: string, parameters: SqlValue[]): SqlValue[][] {
  const statement = database.prepare(sql, parameters)
  try {
    const rows: SqlValue[][] = []
    while (statement.step()) rows.push(statement.get())
    return rows
  } finally {
    statement.free()
  }
}

/** Real SQLite in memory. A closed file keeps its bytes, so that a test can restart the app. */
export class SqlJsFiles implements DatabaseFiles {
  readonly files = new Map<string, Uint8Array | undefined>()

  openDatabase: DatabaseFiles["openDatabase"] = async (fileName) => {
    const { Database } = await initSqlJs()
    const bytes = this.files.get(fileName)
    const database = new Database(bytes)
    this.files.set(fileName, bytes)
    return {
      execute: async (sql, parameters) => runStatement(database, sql, parameters),
      close: async () => {
        this.files.set(fileName, database.export())
        database.close()
      },
    }
  }

  async deleteDatabase(fileName: string): Promise<void> {
    this.files.delete(fileName)
  }
}
