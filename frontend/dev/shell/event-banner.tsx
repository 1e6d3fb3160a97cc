import { useState, type ReactElement } from "react"
import { useStore } from "zustand"

import { eventLogStore } from "@/dev/stand-ins/event-log"

import { EventCard } from "./event-card"

export function EventBanner(): ReactElement | null {
  const entry = useStore(eventLogStore, ({ entries }) => entries.at(-1))
  const [expiredEntryId, setExpiredEntryId] = useState<number | null>(null)
  if (!entry || entry.isDismissed || entry.id === expiredEntryId) return null

  // A CSS animation also ends while a test has paused the page's clock.
  return (
    <div
      key={entry.id}
      className="preview-banner"
      data-testid="preview-banner"
      onAnimationEnd={() => setExpiredEntryId(entry.id)}
    >
      <EventCard entry={entry} />
    </div>
  )
}
