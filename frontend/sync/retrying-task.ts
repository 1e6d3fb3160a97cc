import { getRetryDelayMs } from "@/services/api/backoff"

/** One run at a time. A request during a run repeats it, and a failure is retried with backoff. */
export type RetryingTask = {
  /** After a failure, the run waits for the backoff. */
  requestRun(): void
  /** Skips the backoff. Resolves when the run ends. */
  runNow(): Promise<void>
  waitForRun(): Promise<void>
}

/** `attempt` resolves to whether it succeeded, and never rejects. `signal` ends the retries. */
export function createRetryingTask(
  attempt: () => Promise<boolean>,
  signal: AbortSignal,
): RetryingTask {
  let currentRun: Promise<void> | null = null
  let isRepeatRequested = false
  let shouldSkipBackoff = false
  let failureCount = 0
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  signal.addEventListener("abort", () => clearTimeout(retryTimer))

  async function runAttempts(): Promise<void> {
    clearTimeout(retryTimer)
    do {
      isRepeatRequested = false
      shouldSkipBackoff = false
      failureCount = (await attempt()) ? 0 : failureCount + 1
    } while (failureCount === 0 ? isRepeatRequested : shouldSkipBackoff)

    if (failureCount > 0 && !signal.aborted) {
      retryTimer = setTimeout(runNow, getRetryDelayMs(failureCount))
    }
    currentRun = null
  }

  function runNow(): Promise<void> {
    isRepeatRequested = true
    shouldSkipBackoff = true
    return (currentRun ??= runAttempts())
  }

  return {
    runNow,
    waitForRun: () => currentRun ?? Promise.resolve(),

    requestRun() {
      isRepeatRequested = true
      if (failureCount === 0) currentRun ??= runAttempts()
    },
  }
}
