import type { MessageSharing } from "@/services/services"

import { logEvent } from "./event-log"
import { getSwitches } from "./system-settings"

/** Logs what a phone would hand to another app. Nothing leaves the page. */
export const sharing: MessageSharing = {
  copyText: async (text) => logEvent({ type: "copy", text }),
  shareImage: async (pngBase64) => logEvent({ type: "share", pngBase64, text: null }),
  shareText: async (text) => logEvent({ type: "share", pngBase64: null, text }),

  async openWhatsApp(phone, text) {
    if (!getSwitches().isWhatsAppInstalled) return "not_found"
    logEvent({ type: "whatsapp", phone, text })
    return "opened"
  },
}
