import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStore } from "zustand"

import { Button } from "@/components/button"
import { Icon } from "@/components/icon"
import { Skeleton } from "@/components/skeleton"
import { ScrollContent } from "@/components/stack-screen"
import { ADD_BUTTON_SIZE, TabScreen } from "@/components/tab-screen"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { NoReservations } from "@/screens/order-list/no-reservations"
import { SessionOrders } from "@/screens/order-list/session-orders"
import { useStartSession } from "@/screens/session/use-start-session"

import { OrdersBanners } from "./orders-banners"

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { formatTime } = useFormatters()
  const { queries, sync } = useSeller()
  const isDownloading = useStore(sync.status, (status) => status.isFirstSync && !status.isOffline)
  const session = useDatabaseQuery(queries.findActiveSessionSummary())
  const startSession = useStartSession()

  if (!session) {
    return (
      <TabScreen
        title={t("common.tabs.Orders")}
        addAction={{
          label: t("quickAdd.title"),
          onPress: () => startSession.run({ quickAdd: {} }),
        }}
      >
        <ScrollContent>
          <OrdersBanners sessionId={null} />
          {session === undefined || isDownloading ? (
            <Skeleton />
          ) : (
            <>
              <NoReservations>
                <Button
                  icon="radio-outline"
                  label={t("sessions.start")}
                  onPress={() => startSession.run({})}
                />
              </NoReservations>
              <View style={{ height: ADD_BUTTON_SIZE }} />
            </>
          )}
        </ScrollContent>
      </TabScreen>
    )
  }

  const startText = t("sessions.startedAt", { time: formatTime(session.startedAt) })
  const orderCount = session.orderCounts.all
  return (
    <TabScreen
      title={session.title}
      subtitle={
        orderCount > 0
          ? `${startText} · ${t("common.orderCount", { count: orderCount })}`
          : startText
      }
      subtitleIcon={<Icon name="radio-outline" size={16} color="primary" />}
      headerActions={[
        { icon: "search", label: t("search.title"), onPress: () => navigation.navigate("Search") },
        {
          label: t("sessions.end"),
          onPress: () => navigation.navigate("EndSession", { sessionId: session.id }),
        },
      ]}
      addAction={{ label: t("quickAdd.title"), onPress: () => navigation.navigate("QuickAdd", {}) }}
    >
      <SessionOrders key={session.id} session={session}>
        <OrdersBanners sessionId={session.id} />
      </SessionOrders>
    </TabScreen>
  )
}
