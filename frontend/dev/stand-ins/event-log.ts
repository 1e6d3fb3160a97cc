import { createStore } from "zustand"

import type { PreviewEvent } from "@/dev/preview-api"

export type EventLogEntry = { id: number; at: number; event: PreviewEvent; isDismissed: boolean }

export const eventLogStore = createStore<{ entries: EventLogEntry[] }>(() => ({ entries: [] }))

export function logEvent(event: PreviewEvent): void {
  eventLogStore.setState(({ entries }) => ({
    entries: [...entries, { id: entries.length, at: Date.now(), event, isDismissed: false }],
  }))
}

export function dismissNotifications(matchesOrderId: (orderId: string) => boolean): void {
  eventLogStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.event.type === "notification" && matchesOrderId(entry.event.orderId)
        ? { ...entry, isDismissed: true }
        : entry,
    ),
  }))
}
