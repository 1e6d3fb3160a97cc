import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/banner"
import { Button, type ButtonProps } from "@/components/button"
import { TapGuard, useIsLayoutChanging } from "@/components/tap-guard"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"

import type { MessageSender, OutgoingMessage, SendMethod } from "./use-message-sender"

type MessageFooterProps = {
  message: OutgoingMessage
  sender: MessageSender
  customerId: string
  offersNextCustomer: boolean
}

function NextCustomerButton(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const next = useDatabaseQuery(useSeller().queries.findNextUnmessagedCustomer())
  if (next === undefined) return <Button label={t("common.loading")} isLoading onPress={() => {}} />
  if (next === null) return <Button label={t("common.done")} onPress={() => navigation.goBack()} />

  const params = {
    scope: { orderIds: next.orders.map((order) => order.id) },
    offersNextCustomer: true,
  }
  return (
    <Button
      icon="arrow-forward"
      label={t("messages.nextCustomer", { name: next.customerName })}
      onPress={() => navigation.replace("Message", params)}
    />
  )
}

function MessageButtons({
  message,
  sender,
  customerId,
  offersNextCustomer,
}: MessageFooterProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()

  function getSendProps(method: SendMethod): Omit<ButtonProps, "label"> {
    return {
      icon: method === "chat" ? "logo-whatsapp" : "share-outline",
      isDisabled: !message.canSend,
      onPress: () => sender.sendMessage(method),
    }
  }

  if (sender.progress === "sent") {
    return (
      <>
        <Banner
          tone="green"
          icon="checkmark-circle"
          text={t("messages.markedSent")}
          action={{ label: t("messages.sendAgain"), onPress: sender.resetProgress }}
        />
        {offersNextCustomer ? (
          <NextCustomerButton />
        ) : (
          <Button label={t("common.done")} onPress={() => navigation.goBack()} />
        )}
      </>
    )
  }
  if (sender.progress === "chatOpened")
    return <Button {...getSendProps("qr")} label={t("messages.nowSendQr")} />
  if (message.qrPngBase64) {
    return (
      <>
        {message.phone ? (
          <Button {...getSendProps("chat")} variant="soft" label={t("messages.openChatTextOnly")} />
        ) : (
          <Button
            variant="soft"
            icon="call-outline"
            label={t("customers.addPhone")}
            onPress={() => navigation.navigate("EditCustomer", { customerId })}
          />
        )}
        <Button {...getSendProps("qr")} label={t("messages.shareQr")} />
      </>
    )
  }
  return (
    <>
      {!message.phone && (
        <Button {...getSendProps("shareText")} variant="soft" label={t("messages.shareText")} />
      )}
      <Button
        {...getSendProps("chat")}
        label={t(message.phone ? "messages.openChat" : "messages.pickChat")}
      />
    </>
  )
}

export function MessageFooter(props: MessageFooterProps): ReactElement {
  // The next step's button takes the position of the one that was just tapped.
  const hasJustChanged = useIsLayoutChanging(props.sender.progress)
  return (
    <>
      <MessageButtons {...props} />
      {hasJustChanged && <TapGuard />}
    </>
  )
}
