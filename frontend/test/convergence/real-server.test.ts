import { installFakeTime, uninstallFakeTime } from "@/test/server/fake-time"

import { listSeeds, runHistory } from "./history"
import { startRealServer } from "./real-server"
import type { TestServer } from "./simulation"

const STARTUP_TIMEOUT_MS = 120_000

let serverProcess: ReturnType<typeof startRealServer>
let server: TestServer

beforeAll(async () => {
  serverProcess = startRealServer()
  server = await serverProcess.waitUntilReady()
}, STARTUP_TIMEOUT_MS)
afterAll(() => serverProcess.stop())

beforeEach(installFakeTime)
afterEach(uninstallFakeTime)

it.each(listSeeds(process.env.CONVERGENCE_REAL_HISTORY_COUNT, 10))(
  "converges with seed %i",
  (seed) => runHistory(server, seed),
)
