import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/banner"
import { LoadingScreen } from "@/components/loading-screen"
import { OrderChecklist, useOrderSelection } from "@/components/order-checklist"
import { EmptyState } from "@/components/prompt"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import { useDiscardPrompt } from "@/components/use-discard-prompt"
import type { MessageSubject } from "@/db/queries/order-overview"
import { isNonEmpty } from "@/lib/collections"
import { buildPaymentMessage, getMessageKind, getMessageTemplate } from "@/lib/messages"
import type { ScreenProps } from "@/navigation/routes"
import { useClock } from "@/providers/clock-provider"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { PaymentQrCard } from "@/screens/settings/payment-qr-card"

import { MessageFooter } from "./message-footer"
import { MessagePreview } from "./message-preview"
import { useMessageSender } from "./use-message-sender"

type MessageComposerProps = {
  subject: MessageSubject
  savedQrPngBase64: string | null
  offersNextCustomer: boolean
}

function MessageComposer({
  subject: { customer, orders, events },
  savedQrPngBase64,
  offersNextCustomer,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { settings } = useSeller()
  const { region, formatTime } = useFormatters()
  const selection = useOrderSelection(orders)
  const { selectedOrders, selectedIds } = selection
  const kind = useClock((now) =>
    getMessageKind(isNonEmpty(selectedOrders) ? selectedOrders : orders, events, now),
  )
  const [edit, setEdit] = useState<{ text: string; generatedText: string } | null>(null)

  const generatedText = isNonEmpty(selectedOrders)
    ? buildPaymentMessage(getMessageTemplate(kind, settings.messageTemplate, t), {
        customerName: customer.name,
        orders: selectedOrders,
        currency: orders[0].currency,
        region,
        formatDeadline: formatTime,
      })
    : ""
  const text = edit?.text ?? generatedText
  // An edited text no longer follows the orders, so it could quote an old total or deadline.
  const isOutdated = edit !== null && edit.generatedText !== generatedText
  const qrPngBase64 = kind === "receipt" ? null : savedQrPngBase64
  const message = {
    text,
    canSend: text.trim() !== "" && !isOutdated,
    orderIds: selectedIds,
    phone: customer.phone,
    qrPngBase64,
  }
  const sender = useMessageSender(message)
  const { discardPrompt } = useDiscardPrompt(edit !== null && sender.progress === "unsent")

  return (
    <>
      <StackScreen
        title={t("messages.title", { name: customer.name })}
        footer={
          <MessageFooter
            message={message}
            sender={sender}
            customerId={customer.id}
            offersNextCustomer={offersNextCustomer}
          />
        }
      >
        <ScrollContent>
          {kind === "reminder" && (
            <Banner
              tone="red"
              icon="alert-circle"
              text={t("messages.deadlinePassed")}
              action={{
                label: t("messages.extendFirst"),
                onPress: () => navigation.navigate("ExtendOrders", { orderIds: selectedIds }),
              }}
            />
          )}
          {isOutdated && <Banner tone="yellow" icon="warning" text={t("messages.editOutdated")} />}
          <MessagePreview
            text={text}
            isEdited={edit !== null}
            onEdit={(newText) => setEdit({ text: newText, generatedText })}
            onReset={() => setEdit(null)}
            onCopy={() => sender.sendMessage("copy")}
          />
          {kind !== "receipt" && (
            <PaymentQrCard pngBase64={qrPngBase64} hint={t("messages.qrHint")} />
          )}
          <OrderChecklist title={t("messages.itemsTitle")} selection={selection} />
        </ScrollContent>
      </StackScreen>
      {discardPrompt}
    </>
  )
}

export function MessageScreen({ route }: ScreenProps<"Message">): ReactElement {
  const { scope, offersNextCustomer = false } = route.params
  const { t } = useTranslation()
  const { queries } = useSeller()
  const subject = useDatabaseQuery(queries.findMessageSubject(scope))
  const qrImage = useDatabaseQuery(queries.getQrImage())

  if (subject === undefined || qrImage === undefined) return <LoadingScreen />
  if (subject)
    return (
      <MessageComposer
        subject={subject}
        savedQrPngBase64={qrImage.pngBase64}
        offersNextCustomer={offersNextCustomer}
      />
    )
  return (
    <StackScreen>
      <EmptyState
        icon="chatbubble-outline"
        tone="grey"
        title={t("messages.emptyTitle")}
        text={t("messages.emptyText")}
      />
    </StackScreen>
  )
}
