import { SIGN_IN_CODE } from "@/test/server/fake-accounts"
import { FakeServer } from "@/test/server/fake-server"
import { installFakeTime, uninstallFakeTime } from "@/test/server/fake-time"

import { listSeeds, runHistory } from "./history"
import type { TestServer } from "./simulation"

function createServer(seed: number): TestServer {
  const server = new FakeServer()
  // Small pages deliver children before their parents.
  if (seed % 3 === 0) server.pageSize = 5

  function createBackup(email: string) {
    const backup = server.getRecords(email).createBackup()
    return () => server.restoreBackup(email, backup)
  }

  return {
    transport: server.transport,
    readSignInCode: async () => SIGN_IN_CODE,
    createBackup: seed % 2 === 0 ? createBackup : undefined,
  }
}

beforeEach(installFakeTime)
afterEach(uninstallFakeTime)

it.each(listSeeds(process.env.CONVERGENCE_HISTORY_COUNT, 200))("converges with seed %i", (seed) =>
  runHistory(createServer(seed), seed),
)
