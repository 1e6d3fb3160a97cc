import type { ReactElement } from "react"
import { useStore } from "zustand"

import type { PreviewSwitches } from "@/dev/preview-api"
import { eventLogStore } from "@/dev/stand-ins/event-log"
import { resumeApp } from "@/dev/stand-ins/lifecycle"
import { setSwitches, systemSettingsStore } from "@/dev/stand-ins/system-settings"

import { EventCard } from "./event-card"

type SwitchRowProps = { name: keyof PreviewSwitches; label: string }

function SwitchRow({ name, label }: SwitchRowProps): ReactElement {
  const isEnabled = useStore(systemSettingsStore, ({ switches }) => switches[name])
  return (
    <label className="preview-row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isEnabled}
        onChange={() => setSwitches({ [name]: !isEnabled })}
      />
    </label>
  )
}

export function SidePanel(): ReactElement {
  const { entries } = useStore(eventLogStore)

  return (
    <div className="preview-panel">
      <header>
        <h1>Dibsbook preview</h1>
        <p>This panel stands in for the rest of the phone. Nothing is sent to WhatsApp.</p>
      </header>

      <h2>Phone</h2>
      <div className="preview-card">
        <SwitchRow name="isWhatsAppInstalled" label="WhatsApp installed" />
        <SwitchRow name="allowsNotifications" label="Allow notifications when asked" />
        <button className="preview-row" onClick={resumeApp}>
          Return from another app
        </button>
      </div>

      <h2>Activity</h2>
      <div className="preview-events" role="log">
        {entries.length === 0 && (
          <p className="preview-empty">
            Notifications, WhatsApp messages, shared images and copied text appear here.
          </p>
        )}
        {entries.toReversed().map((entry) => (
          <EventCard key={entry.id} entry={entry} />
        ))}
      </div>
    </div>
  )
}
