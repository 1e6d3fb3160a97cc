import concurrently from "concurrently"
import waitOn from "wait-on"

import { findMissingPrerequisite } from "./dev-prerequisites"
import { FRONTEND_DIRECTORY, ROOT_DIRECTORY } from "./paths"

const API_PORT = 8000
const METRO_PORT = 8081
const PREVIEW_URL = `http://localhost:${METRO_PORT}/index.html`

const SUMMARY = `
Dibsbook is running. Ctrl-C stops it.

  Preview     ${PREVIEW_URL}
  Demo login  demo@example.com, password dibsbook-demo (added to an empty database)
              For any other address, the sign-in code is printed here.
  On a phone  Use a development build, not Expo Go. Connect the phone by USB and
              to this network, then run in a second terminal:
              npm run android --workspace frontend -- --device
              For an iPhone, replace android with ios. See docs/phone-builds.md.
`

/** Builds the preview's bundle first, so that the summary follows Metro's start-up output. */
async function printSummaryWhenReady(): Promise<void> {
  await waitOn({ resources: [`tcp:localhost:${METRO_PORT}`] })
  const html = await (await fetch(PREVIEW_URL)).text()
  const bundlePath = /<script\s+src="([^"]+)"/.exec(html)?.[1] ?? ""
  await (await fetch(new URL(bundlePath, PREVIEW_URL))).arrayBuffer()
  console.log(SUMMARY)
}

async function main(): Promise<void> {
  const missingPrerequisite = await findMissingPrerequisite({ API: API_PORT, Metro: METRO_PORT })
  if (missingPrerequisite) {
    console.error(missingPrerequisite)
    process.exit(1)
  }

  const { result } = concurrently(
    [
      {
        command: `poetry -C backend run python -m dev --host 0.0.0.0 --port ${API_PORT}`,
        cwd: ROOT_DIRECTORY,
        env: { PYTHONUNBUFFERED: "1" },
      },
      {
        command: `wait-on tcp:127.0.0.1:${API_PORT} && expo start --port ${METRO_PORT}`,
        cwd: FRONTEND_DIRECTORY,
        // The project uses no Expo service, so Metro needs no network or account.
        env: { EXPO_OFFLINE: "1", EXPO_PUBLIC_FOLDER: "dev/static" },
      },
    ],
    { raw: true, killOthersOn: ["success", "failure"], successCondition: "first" },
  )
  // Each process prints its own error.
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  )

  // The requests fail when Metro stops during the first build.
  await printSummaryWhenReady().catch(() => console.error(`Metro did not serve ${PREVIEW_URL}`))
}

void main()
