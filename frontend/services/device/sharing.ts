import { setStringAsync } from "expo-clipboard"
import { canOpenURL, openURL } from "expo-linking"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import type { MessageSharing } from "@/services/services"

import { writePngFile } from "./png-files"

let pendingImageShare: Promise<void> | null = null

function buildChatUrl(phone: string | null, text: string): string {
  const digits = phone?.replace(/\D/g, "") ?? ""
  // encodeURIComponent throws on a lone surrogate.
  return `https://wa.me/${digits}?text=${encodeURIComponent(text.toWellFormed())}`
}

async function openImageShareSheet(pngBase64: string): Promise<void> {
  // A new name each time, so that an app that caches by URI cannot send a replaced QR code.
  const file = writePngFile(`qr-${Date.now()}.png`, pngBase64)
  await shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" })
}

export const sharing: MessageSharing = {
  async copyText(text) {
    await setStringAsync(text)
  },

  async openWhatsApp(phone, text) {
    const chatUrl = buildChatUrl(phone, text)
    try {
      // Any browser can open the https URL, so only the scheme shows that WhatsApp is installed.
      if (!(await canOpenURL("whatsapp://send"))) return "not_found"
      await openURL(chatUrl)
      return "opened"
    } catch {
      return "not_found"
    }
  },

  shareImage(pngBase64) {
    // shareAsync rejects while a sheet is open, so a second call awaits the first.
    pendingImageShare ??= openImageShareSheet(pngBase64).finally(() => {
      pendingImageShare = null
    })
    return pendingImageShare
  },

  async shareText(text) {
    await Share.share({ message: text })
  },
}
