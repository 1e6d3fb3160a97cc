export type PreviewAlert = {
  orderId: string
  /** Epoch milliseconds. */
  at: number
  title: string
  body: string
}

export type PreviewEvent =
  | { type: "notification"; orderId: string; title: string; body: string }
  | { type: "share"; pngBase64: string | null; text: string | null }
  | { type: "copy"; text: string }
  | { type: "whatsapp"; phone: string | null; text: string }
  | { type: "settings" }

export type PreviewSwitches = {
  isWhatsAppInstalled: boolean
  /** The answer to the permission prompt. After the prompt, it acts as the system setting. */
  allowsNotifications: boolean
}

/** What the browser preview exposes to end-to-end tests as `window.preview`. */
export type PreviewApi = {
  /** Alerts that have not fired, soonest first. */
  getScheduledAlerts(): PreviewAlert[]
  /** Events since the page loaded, oldest first. */
  getEvents(): PreviewEvent[]
  tapAlert(orderId: string): void
  getSwitches(): PreviewSwitches
  /** The values persist across a reload. */
  setSwitches(changes: Partial<PreviewSwitches>): void
  /** Moves the app to the background and back, as a visit to another app does. */
  resumeApp(): void
}

declare global {
  interface Window {
    preview: PreviewApi
  }
}
