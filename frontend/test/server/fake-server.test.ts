import { createGateway } from "@/services/api/gateway"
import type { RequestError } from "@/services/api/request-error"

import { SIGN_IN_CODE } from "./fake-accounts"
import { FakeServer } from "./fake-server"
import { MERGE_CASES, type CaseChanges } from "./sample-records"

type CaseRecord = { id?: string; fieldUpdatedAt?: object }

const email = "seller@example.com"
const defaults: Record<string, CaseRecord> = MERGE_CASES.defaults

function expandRecord(key: string, overrides: CaseRecord | string) {
  if (typeof overrides === "string") return overrides
  const record = { ...defaults[key], ...overrides }
  if (!record.fieldUpdatedAt) return record
  const timestamps = Object.entries({ ...defaults[key]?.fieldUpdatedAt, ...record.fieldUpdatedAt })
  return { ...record, fieldUpdatedAt: Object.fromEntries(timestamps.filter(([, time]) => time)) }
}

function expandChanges(changes: CaseChanges) {
  return Object.fromEntries(
    Object.entries(changes).map(([key, value]) => [
      key,
      Array.isArray(value)
        ? value.map((item) => expandRecord(key, item))
        : expandRecord(key, value),
    ]),
  )
}

describe("shared merge cases", () => {
  it.each(MERGE_CASES.cases)("$name", async ({ pushes, expected, expectedInvalid = [] }) => {
    const gateway = createGateway(new FakeServer().transport)
    await gateway.requestCode({ email })
    const { accessToken } = await gateway.verifyCredentials({ email, code: SIGN_IN_CODE })

    const errors: RequestError[] = []
    for (const changes of [MERGE_CASES.setup, ...pushes].map(expandChanges)) {
      await gateway.syncRecords(accessToken, { changes }).catch((error) => errors.push(error))
    }
    // The settings are returned only when they changed or were pushed.
    const changes = { settings: MERGE_CASES.defaults.settings }
    const { records } = await gateway.syncRecords(accessToken, { cursor: null, changes })

    expect(errors.flatMap((error) => error.invalidRecords)).toEqual(expectedInvalid)
    expect(errors).toHaveLength(expectedInvalid.length > 0 ? 1 : 0)
    expect(records).toMatchObject(expandChanges(expected))
  })
})

describe("modes", () => {
  function fetchHealth(mode: FakeServer["mode"]) {
    const server = new FakeServer()
    server.mode = mode
    return server.transport.fetch(`${server.transport.apiUrl}/health`, { method: "GET" })
  }

  afterEach(() => void jest.useRealTimers())

  it("fails the connection when down", async () => {
    await expect(fetchHealth("down")).rejects.toThrow("Network request failed")
  })

  it("answers 503 when refusing", async () => {
    expect((await fetchHealth("refusing")).status).toBe(503)
  })

  it("delays the response when slow", async () => {
    jest.useFakeTimers({ now: 0 })
    const responseTime = fetchHealth("slow").then(() => Date.now())
    await jest.advanceTimersByTimeAsync(60_000)
    expect(await responseTime).toBe(20_000)
  })
})
