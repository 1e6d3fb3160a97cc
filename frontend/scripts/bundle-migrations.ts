// Writes the SQL migrations as JSON, which Metro and Jest import without a loader.
import { readMigrationFiles } from "drizzle-orm/migrator"
import { writeFileSync } from "node:fs"

const migrations = readMigrationFiles({ migrationsFolder: "db/migrations" }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
)

writeFileSync("db/migrations.generated.json", `${JSON.stringify(migrations, null, 2)}\n`)
