import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { ConfirmSheet } from "@/components/confirm-sheet"
import { Column } from "@/components/layout"
import type { PromptProps } from "@/components/prompt"
import { TotalTiles } from "@/components/total-tiles"
import type { ScreenProps } from "@/navigation/routes"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"

import { SessionStats } from "./session-stats"

export function EndSessionSheet({ route }: ScreenProps<"EndSession">): ReactElement | null {
  const { sessionId } = route.params
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { actions, queries } = useSeller()
  const session = useDatabaseQuery(queries.getSessionSummary(sessionId))
  const pendingOrderIds = useDatabaseQuery(queries.listPendingOrderIds(sessionId))

  const endSession = useAsyncAction(async () => {
    await actions.endSession(sessionId)
    navigation.goBack()
  })

  if (!session || !pendingOrderIds) return null
  const count = pendingOrderIds.length
  const prompt: PromptProps =
    count > 0
      ? {
          icon: "hourglass-outline",
          tone: "yellow",
          title: t("sessions.endUnpaidTitle", { count }),
          text: t("sessions.endUnpaidText"),
        }
      : {
          icon: "checkmark-done",
          tone: "green",
          title: t("sessions.endTitle"),
          text: t("sessions.endText"),
        }

  return (
    <ConfirmSheet
      {...prompt}
      confirm={{ label: t("sessions.endSession"), onPress: endSession.run }}
      dismissLabel={t("sessions.keepSelling")}
    >
      <Column gap="sm">
        <TotalTiles
          totals={session}
          paidLabel={t("sessions.paidCount", { count: session.orderCounts.paid })}
          pendingLabel={t("sessions.unpaidCount", { count })}
        />
        <SessionStats session={session} />
        {count > 0 && (
          <Button
            variant="soft"
            icon="timer-outline"
            label={t("sessions.extendEveryone")}
            onPress={() => navigation.navigate("ExtendOrders", { orderIds: pendingOrderIds })}
          />
        )}
      </Column>
    </ConfirmSheet>
  )
}
