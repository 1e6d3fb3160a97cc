import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useServices, useSnackbarStore } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"

/** "chatOpened": the text went to the chat, and the QR is still to be shared. */
export type MessageProgress = "unsent" | "chatOpened" | "sent"

export type SendMethod = "chat" | "qr" | "copy" | "shareText"

export type OutgoingMessage = {
  text: string
  canSend: boolean
  orderIds: string[]
  phone: string | null
  qrPngBase64: string | null
}

export type MessageSender = {
  progress: MessageProgress
  sendMessage(method: SendMethod): void
  resetProgress(): void
}

export function useMessageSender({
  text,
  canSend,
  orderIds,
  phone,
  qrPngBase64,
}: OutgoingMessage): MessageSender {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const { actions } = useSeller()
  const showNotice = useSnackbarStore((state) => state.showNotice)
  const [progress, setProgress] = useState<MessageProgress>("unsent")

  async function copyText(noticeText: string): Promise<void> {
    await sharing.copyText(text)
    showNotice({ kind: "info", text: noticeText })
  }

  async function shareMessage(method: SendMethod): Promise<MessageProgress> {
    if (method === "qr" && qrPngBase64) {
      // The share sheet carries the file only.
      if (progress === "unsent") await copyText(t("messages.copiedForCaption"))
      await sharing.shareImage(qrPngBase64)
    } else if (method === "chat") {
      if ((await sharing.openWhatsApp(phone, text)) === "not_found")
        await copyText(t("messages.whatsAppNotFound"))
      else if (qrPngBase64) return "chatOpened"
    } else if (method === "shareText") {
      await sharing.shareText(text)
    } else {
      await copyText(t("messages.copied"))
    }
    return "sent"
  }

  const sendMessage = useAsyncAction(async (method: SendMethod) => {
    if (!canSend) return
    const newProgress = await shareMessage(method)
    if (progress === "unsent") await actions.markMessageSent(orderIds)
    setProgress(newProgress)
  }, t("messages.sendFailed"))

  return { progress, sendMessage: sendMessage.run, resetProgress: () => setProgress("unsent") }
}
