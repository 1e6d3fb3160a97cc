import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"

import { MAIL_DIRECTORY } from "./environment"

const INBOX_DIRECTORY = path.join(MAIL_DIRECTORY, "new")

/** Runs `requestCode` to its end, and returns the code that it had mailed to `email`. */
export async function receiveCode(
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const earlierFileNames = new Set(readdirSync(INBOX_DIRECTORY))
  await requestCode()

  const mail = readdirSync(INBOX_DIRECTORY)
    .filter((fileName) => !earlierFileNames.has(fileName))
    .map((fileName) => readFileSync(path.join(INBOX_DIRECTORY, fileName), "utf8"))
    .find((text) => text.includes(`X-RcptTo: ${email}`))
  const code = mail?.match(/^Subject: (\d{6})/m)?.[1]
  if (!code) throw new Error(`No mail with a code was sent to ${email}`)
  return code
}
