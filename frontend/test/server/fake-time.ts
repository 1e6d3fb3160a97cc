import { setImmediate } from "node:timers/promises"

import * as backoff from "@/services/api/backoff"

/** Also removes the backoff's jitter: retries come after 1, 2, 3 … seconds. */
export function installFakeTime(): void {
  jest.useFakeTimers({ now: new Date("2027-01-08T20:00:00Z"), doNotFake: ["nextTick"] })
  jest.spyOn(backoff, "getRetryDelayMs").mockImplementation((failureCount) => failureCount * 1_000)
}

export function uninstallFakeTime(): void {
  jest.useRealTimers()
  jest.restoreAllMocks()
}

/** Resolves when everything that waits for neither a timer nor real I/O has run. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate()
}
