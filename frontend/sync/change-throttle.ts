type ChangeThrottle = {
  reportChange(): void
  /** Delivers a change that the throttle has held back. */
  flushChange(): void
}

const MIN_INTERVAL_MS = 1_000

/** Limits how often a long pull makes the visible screens run their queries. */
export function createChangeThrottle(onChange: () => void, getNow: () => number): ChangeThrottle {
  let lastDeliveryTime = -Infinity
  let hasPendingChange = false

  function flushChange(): void {
    if (!hasPendingChange) return
    hasPendingChange = false
    lastDeliveryTime = getNow()
    onChange()
  }

  return {
    flushChange,
    reportChange() {
      hasPendingChange = true
      if (Math.abs(getNow() - lastDeliveryTime) >= MIN_INTERVAL_MS) flushChange()
    },
  }
}
