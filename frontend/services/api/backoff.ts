const INITIAL_RETRY_DELAY_MS = 1_000
const MAX_RETRY_DELAY_MS = 30_000

/** The jitter keeps phones that failed together from retrying together. */
export function getRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS)
  return (limitMs * (1 + Math.random())) / 2
}
