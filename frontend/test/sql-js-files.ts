import initSqlJs, { type Statement } from "sql.js"

import type { DatabaseFiles, SqlValue } from "@/services/services"

function runStatement(statement: Statement, parameters: SqlValue[]): SqlValue[][] {
  try {
    statement.bind(parameters)
    const rows: SqlValue[][] = []
    while (statement.step()) rows.push(statement.get())
    return rows
  } finally {
    statement.reset()
  }
}

/** Real SQLite in memory. A closed file keeps its bytes, so that a test can restart the app. */
export class SqlJsFiles implements DatabaseFiles {
  readonly files = new Map<string, Uint8Array | undefined>()

  openDatabase: DatabaseFiles["openDatabase"] = async (fileName) => {
    const { Database } = await initSqlJs()
    const bytes = this.files.get(fileName)
    const database = new Database(bytes)
    // As in the SQLite that expo-sqlite builds.
    database.run("PRAGMA temp_store = MEMORY")
    this.files.set(fileName, bytes)
    const statements = new Map<string, Statement>()
    return {
      execute: async (sql, parameters) => {
        const statement = statements.get(sql) ?? database.prepare(sql)
        statements.set(sql, statement)
        return runStatement(statement, parameters)
      },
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
