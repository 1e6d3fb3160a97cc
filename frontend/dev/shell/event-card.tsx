import type { ReactElement } from "react"

import type { PreviewEvent } from "@/dev/preview-api"
import { tapAlert } from "@/dev/stand-ins/alert-access"
import type { EventLogEntry } from "@/dev/stand-ins/event-log"

type EventDescription = { source: string; title: string; text: string | null }

function describeEvent(event: PreviewEvent): EventDescription {
  switch (event.type) {
    case "notification":
      return { source: "Notification", title: event.title, text: event.body }
    case "share":
      return { source: "Share sheet", title: event.pngBase64 ? "Image" : "Text", text: event.text }
    case "copy":
      return { source: "Clipboard", title: "Text", text: event.text }
    case "whatsapp":
      return { source: "WhatsApp", title: event.phone ?? "Chat picker", text: event.text }
    case "settings":
      return {
        source: "System settings",
        title: "Notifications",
        text: "In a wide window, the switch beside the phone changes this setting.",
      }
  }
}

type EventCardProps = { entry: EventLogEntry }

export function EventCard({ entry: { event, at, isDismissed } }: EventCardProps): ReactElement {
  const { source, title, text } = describeEvent(event)
  const content = (
    <>
      <span className="preview-event-header">
        <span>{isDismissed ? `${source}, dismissed` : source}</span>
        <time>{new Date(at).toLocaleTimeString()}</time>
      </span>
      <strong>{title}</strong>
      {text && <span className="preview-event-text">{text}</span>}
      {event.type === "share" && event.pngBase64 && (
        <img alt="Shared image" src={`data:image/png;base64,${event.pngBase64}`} />
      )}
    </>
  )

  if (event.type !== "notification")
    return <div className="preview-card preview-event">{content}</div>
  return (
    <button
      className="preview-card preview-event"
      disabled={isDismissed}
      onClick={() => tapAlert(event.orderId)}
    >
      {content}
    </button>
  )
}
