import { openSocket } from "@/services/device/web-socket"
import type { Transport } from "@/services/services"

export const transport: Transport = {
  apiUrl: new URL(process.env.EXPO_PUBLIC_API_URL || `http://${location.hostname}:8000`).origin,
  fetch: (url, init) => fetch(url, init),
  openSocket,

  async createPngFormPart(pngBase64) {
    const bytes = Uint8Array.from(atob(pngBase64), (character) => character.charCodeAt(0))
    return new File([bytes], "qr.png", { type: "image/png" })
  },
}
