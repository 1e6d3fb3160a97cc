export const ALERT_CHANNEL_ID = "payment-deadlines"

/** The identifier contains `orderId`, so an order's alerts can be found in a later launch. */
export function buildAlertId(orderId: string, at: Date): string {
  return `${orderId}@${at.getTime()}`
}

export function parseOrderId(alertId: string): string {
  return alertId.replace(/@\d+$/, "")
}
