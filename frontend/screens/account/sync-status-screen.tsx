import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/button"
import { RowGroup } from "@/components/card"
import { ListRow } from "@/components/list-row"
import { Prompt } from "@/components/prompt"
import { ScrollContent, StackScreen } from "@/components/stack-screen"
import type { FailedRecord } from "@/db/queries/account"
import type { Translate } from "@/locales"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"

import { useSyncSummary } from "./use-sync-summary"

function getFailureText({ failureField, failureReason }: FailedRecord, t: Translate): string {
  const editableFieldLabels: Record<string, string> = {
    itemCode: t("quickAdd.fields.itemCode"),
    itemDescription: t("quickAdd.fields.itemDescription"),
    priceMinor: t("quickAdd.fields.price"),
    customerName: t("quickAdd.fields.customerName"),
    cancelReason: t("order.reason"),
  }
  return [
    failureField && editableFieldLabels[failureField],
    failureReason && t(`sync.reasons.${failureReason}`),
  ]
    .filter(Boolean)
    .join(": ")
}

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation()
  const { queries, sync } = useSeller()
  const { state, tone, icon, text } = useSyncSummary()
  const failedRecords = useDatabaseQuery(queries.listFailedRecords()) ?? []

  const syncNow = useAsyncAction(async () => {
    await sync.retryFailedRecords()
    await sync.syncNow()
  })

  return (
    <StackScreen
      title={t("sync.title")}
      footer={
        <Button
          icon="sync"
          label={t(state === "failed" ? "common.retry" : "sync.syncNow")}
          isLoading={syncNow.isRunning}
          onPress={syncNow.run}
        />
      }
    >
      <ScrollContent isSpacious>
        <Prompt icon={icon} tone={tone} title={text} text={t(`sync.explanations.${state}`)} />
        {failedRecords.length > 0 && (
          <RowGroup>
            {failedRecords.map((record) => (
              <ListRow
                key={`${record.recordType}/${record.recordId}`}
                label={[t(`sync.recordTypes.${record.recordType}`), record.label]
                  .filter(Boolean)
                  .join(": ")}
                detail={getFailureText(record, t)}
              />
            ))}
          </RowGroup>
        )}
      </ScrollContent>
    </StackScreen>
  )
}
