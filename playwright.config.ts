import { defineConfig } from "@playwright/test"
import { mkdirSync } from "node:fs"
import path from "node:path"

import {
  API_URL,
  getTestDatabaseUrl,
  MAIL_DIRECTORY,
  OUTPUT_DIRECTORY,
  PORTS,
  PREVIEW_URL,
} from "./e2e/support/environment"
import { findChromium } from "./scripts/chromium"

const RAISED_LIMIT = "1000000"
const SERVER_LOG_PATH = path.join(OUTPUT_DIRECTORY, "server.log")

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, "playwright"),
  fullyParallel: true,
  // The 150-claim stream occupies one worker for minutes, and two cores would default to one.
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "tests", testDir: "e2e", testIgnore: "screenshots/**" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: `poetry -C backend run python -m aiosmtpd --nosetuid --listen 127.0.0.1:${PORTS.smtp} --class aiosmtpd.handlers.Mailbox "${MAIL_DIRECTORY}"`,
      port: PORTS.smtp,
    },
    {
      // The request log would bury the results, so it is printed only when the server fails.
      command: `poetry -C backend run python -m dev --port ${PORTS.api} 2> "${SERVER_LOG_PATH}" || tail "${SERVER_LOG_PATH}" >&2`,
      url: `${API_URL}/health`,
      env: {
        DATABASE_URL: getTestDatabaseUrl(),
        SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
        BCRYPT_ROUNDS: "4",
        CODE_LIMIT_PER_ADDRESS_PER_HOUR: RAISED_LIMIT,
        CODE_LIMIT_PER_ADDRESS_PER_DAY: RAISED_LIMIT,
        CODE_LIMIT_PER_IP_PER_HOUR: RAISED_LIMIT,
        VERIFY_LIMIT_PER_IP_PER_HOUR: RAISED_LIMIT,
      },
    },
    {
      command: `npm run export:preview --workspace frontend && sirv frontend/dev/dist --quiet --host 127.0.0.1 --port ${PORTS.preview}`,
      url: PREVIEW_URL,
      timeout: 600_000,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: "1" },
    },
  ],
})
