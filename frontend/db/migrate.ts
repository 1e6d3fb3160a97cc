import { sql } from "drizzle-orm"

import type { Transaction } from "./database"

/** Applies each migration after the file's `user_version` in a transaction of its own. */
export async function migrateDatabase(db: Transaction, migrations: string[][]): Promise<void> {
  const [versionRow] = await db.values<[number]>(sql`PRAGMA user_version`)
  const version = versionRow?.[0] ?? 0
  if (version > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${version}`)
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < version) continue
    await db.transaction(async (tx) => {
      for (const statement of statements) await tx.run(sql.raw(statement))
      await tx.run(sql.raw(`PRAGMA user_version = ${index + 1}`))
    })
  }
}
