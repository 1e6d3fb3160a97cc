import path from "node:path"

const FIRST_PORT = Number(process.env.E2E_PORT ?? 18100)

export const PORTS = { api: FIRST_PORT, preview: FIRST_PORT + 1, smtp: FIRST_PORT + 2 }
export const API_URL = `http://127.0.0.1:${PORTS.api}`
export const PREVIEW_URL = `http://127.0.0.1:${PORTS.preview}`

export const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../.output")
export const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, "mail")

/** Returns DATABASE_URL's server and credentials with a database that only these tests use. */
export function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "mysql+pymysql://root@127.0.0.1:3306")
  url.pathname = "/dibsbook_e2e_test"
  return url.href
}
