import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { LoadingScreen } from "@/components/loading-screen"
import { StackScreen } from "@/components/stack-screen"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { SessionOrders } from "@/screens/order-list/session-orders"

import { SessionStats } from "./session-stats"

export function SessionScreen({ route }: ScreenProps<"Session">): ReactElement {
  const { sessionId } = route.params
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const session = useDatabaseQuery(useSeller().queries.getSessionSummary(sessionId))
  if (!session) return <LoadingScreen />

  return (
    <StackScreen
      title={session.title}
      headerAction={{
        icon: "create-outline",
        label: t("sessions.rename"),
        onPress: () => navigation.navigate("RenameSession", { sessionId, title: session.title }),
      }}
      footer={
        session.endedAt === null && (
          <Button
            variant="soft"
            label={t("sessions.endSession")}
            onPress={() => navigation.navigate("EndSession", { sessionId })}
          />
        )
      }
    >
      <SessionOrders session={session}>
        <SessionStats session={session} />
      </SessionOrders>
    </StackScreen>
  )
}
