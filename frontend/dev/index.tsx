import { registerRootComponent } from "expo"

import { PreviewApp } from "./preview-app"
import { mountEventDisplay } from "./shell/mount-event-display"
import { PhoneFrame } from "./shell/phone-frame"
import { tapAlert } from "./stand-ins/alert-access"
import { eventLogStore } from "./stand-ins/event-log"
import { resumeApp } from "./stand-ins/lifecycle"
import { getScheduledAlerts } from "./stand-ins/notifier"
import { getSwitches, setSwitches } from "./stand-ins/system-settings"
import "./shell/shell.css"

const MIN_FRAMED_WINDOW_WIDTH_PX = 800

if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH_PX) {
  // The frame loads this page again in a phone-sized iframe, which takes the other branch.
  registerRootComponent(PhoneFrame)
} else {
  window.preview = {
    getScheduledAlerts,
    getEvents: () => eventLogStore.getState().entries.map((entry) => entry.event),
    tapAlert,
    getSwitches,
    setSwitches,
    resumeApp,
  }
  registerRootComponent(PreviewApp)
  mountEventDisplay()
}
