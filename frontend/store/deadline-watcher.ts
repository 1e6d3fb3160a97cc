import type { Database } from "@/db/database"
import { findNextDeadline } from "@/db/queries/orders"

export type DeadlineWatcher = {
  /** Waits for the next deadline. Call it after every change, and on resume. */
  restartTimer(): Promise<void>
  stopTimer(): void
}

/** `setTimeout` fires at once for a delay above 2^31 ms, which a wrong clock can produce. */
const MAX_DELAY_MS = 24 * 60 * 60 * 1000

/** Reports the moments at which an order turns red, so that the one-second clock needs no SQL. */
export function createDeadlineWatcher(
  database: Database,
  getNow: () => number,
  onDeadline: () => void,
): DeadlineWatcher {
  let timer: ReturnType<typeof setTimeout> | undefined
  let isStopped = false

  return {
    async restartTimer() {
      const deadlineAt = await database.read((tx) => findNextDeadline(tx, getNow()))
      clearTimeout(timer)
      if (deadlineAt === null || isStopped) return
      timer = setTimeout(onDeadline, Math.min(Date.parse(deadlineAt) - getNow(), MAX_DELAY_MS))
    },

    stopTimer() {
      isStopped = true
      clearTimeout(timer)
    },
  }
}
