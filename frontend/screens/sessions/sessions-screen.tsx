import { isSameMonth } from "date-fns/isSameMonth"
import { startOfMonth } from "date-fns/startOfMonth"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { SectionTitle } from "@/components/card"
import { StreamIllustration } from "@/components/illustrations"
import { Column } from "@/components/layout"
import { PagedList } from "@/components/paged-list"
import { EmptyState } from "@/components/prompt"
import { TabScreen } from "@/components/tab-screen"
import type { SessionSummary } from "@/db/queries/sessions"
import { useToday } from "@/providers/clock-provider"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useDatabaseQuery, usePagedQuery } from "@/providers/use-database-query"

import { SessionTile } from "./session-tile"

export function SessionsScreen(): ReactElement {
  const { t } = useTranslation()
  const { queries } = useSeller()
  const { formatAmounts, formatMonth } = useFormatters()
  const page = usePagedQuery(queries.listSessionSummaries)
  const monthStart = startOfMonth(useToday()).toISOString()
  const monthTotals = useDatabaseQuery(queries.listStatusTotals("paid", monthStart)) ?? []

  function renderSession(session: SessionSummary, index: number): ReactElement {
    const previous = page.rows?.[index - 1]
    const startsMonth = !previous || !isSameMonth(previous.startedAt, session.startedAt)
    return (
      <Column gap="sm">
        {startsMonth && <SectionTitle title={formatMonth(session.startedAt)} />}
        <SessionTile session={session} />
      </Column>
    )
  }

  return (
    <TabScreen
      title={t("common.tabs.Sessions")}
      subtitle={
        monthTotals.length > 0
          ? t("sessions.collectedThisMonth", { total: formatAmounts(monthTotals) })
          : undefined
      }
    >
      <PagedList
        page={page}
        getRowKey={(session) => session.id}
        renderRow={renderSession}
        emptyState={
          <EmptyState
            illustration={<StreamIllustration />}
            title={t("sessions.emptyTitle")}
            text={t("sessions.emptyText")}
          />
        }
      />
    </TabScreen>
  )
}
