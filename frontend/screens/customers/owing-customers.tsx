import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ActionBar } from "@/components/action-bar"
import { Banner } from "@/components/banner"
import { CustomersIllustration } from "@/components/illustrations"
import { PagedList } from "@/components/paged-list"
import { EmptyState } from "@/components/prompt"
import type { CustomerOrders } from "@/db/queries/customer-orders"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { usePagedQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { useOrderSheetActions } from "@/screens/order-sheets/use-order-sheet-actions"

import { CustomerOrdersTile, getGroupKey } from "./customer-orders-tile"
import { useMessageAction } from "./use-message-action"

const OwingCustomerTile = memo(function OwingCustomerTile({
  group,
}: {
  group: CustomerOrders
}): ReactElement {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  const messageAction = useMessageAction(group.orders)
  const { extendAction, paidAction } = useOrderSheetActions(group.orders.map((order) => order.id))
  const messageTimes = group.orders.flatMap((order) => order.messageSentAt ?? []).sort()
  const messagedAt = messageTimes.length === group.orders.length ? messageTimes.at(-1) : undefined

  return (
    <CustomerOrdersTile
      group={group}
      detail={
        messagedAt
          ? t("customers.messagedAt", { time: formatTime(messagedAt) })
          : t("customers.notMessaged")
      }
    >
      <ActionBar actions={[messageAction, extendAction, paidAction]} />
    </CustomerOrdersTile>
  )
})

function SendNextBanner({ customerCount }: { customerCount: number }): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { queries, queryClient } = useSeller()

  const openNextMessage = useAsyncAction(async () => {
    const next = await queryClient.fetchQuery(queries.findNextUnmessagedCustomer())
    if (next)
      navigation.navigate("Message", {
        scope: { orderIds: next.orders.map((order) => order.id) },
        offersNextCustomer: true,
      })
  })

  return (
    <Banner
      tone="primary"
      icon="logo-whatsapp"
      text={t("customers.unmessagedCount", { count: customerCount })}
      action={{ label: t("customers.sendNext"), onPress: openNextMessage.run }}
    />
  )
}

export function OwingCustomers({ unmessagedCount }: { unmessagedCount: number }): ReactElement {
  const { t } = useTranslation()
  const page = usePagedQuery(useSeller().queries.listOwingCustomers)
  return (
    <PagedList
      page={page}
      header={unmessagedCount > 0 ? <SendNextBanner customerCount={unmessagedCount} /> : undefined}
      getRowKey={getGroupKey}
      renderRow={(group) => <OwingCustomerTile group={group} />}
      emptyState={
        <EmptyState
          illustration={<CustomersIllustration isChecked />}
          title={t("customers.nothingOwedTitle")}
          text={t("customers.nothingOwedText")}
        />
      }
    />
  )
}
