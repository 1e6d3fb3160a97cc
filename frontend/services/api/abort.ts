/** Rejects as soon as `signal` aborts, and does not start `task` if it already has. */
export function runUntilAborted<Value>(
  signal: AbortSignal,
  task: () => Promise<Value>,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new Error("The operation was aborted"))
    if (signal.aborted) return handleAbort()
    signal.addEventListener("abort", handleAbort)
    task()
      .finally(() => signal.removeEventListener("abort", handleAbort))
      .then(resolve, reject)
  })
}
