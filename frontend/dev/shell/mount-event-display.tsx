import { createRoot } from "react-dom/client"

import { EventBanner } from "./event-banner"
import { PANEL_ELEMENT_ID } from "./phone-frame"
import { SidePanel } from "./side-panel"

/** Renders the panel beside the phone frame or, without a frame, a banner over the app. */
export function mountEventDisplay(): void {
  const container = document.createElement("div")
  container.className = "preview"
  const panelElement = window.parent.document.getElementById(PANEL_ELEMENT_ID)

  if (panelElement) {
    panelElement.replaceChildren(container)
    createRoot(container).render(<SidePanel />)
  } else {
    document.body.append(container)
    createRoot(container).render(<EventBanner />)
  }
}
