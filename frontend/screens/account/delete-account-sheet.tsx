import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/confirm-sheet"
import { TextField } from "@/components/text-field"
import { cleanText } from "@/lib/text"
import { useAccountStore } from "@/providers/app-stores-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"

const CONFIRMATION_WORD = "DELETE"

export function DeleteAccountSheet(): ReactElement | null {
  const { t } = useTranslation()
  const counts = useDatabaseQuery(useSeller().queries.getRecordCounts())
  const deleteAccount = useAsyncAction(useAccountStore((state) => state.deleteAccount))
  const [text, setText] = useState("")
  if (!counts) return null

  return (
    <ConfirmSheet
      icon="trash"
      tone="red"
      title={t("account.deleteTitle")}
      text={t("account.deleteText", {
        sessions: t("common.sessionCount", { count: counts.sessionCount }),
        orders: t("common.orderCount", { count: counts.orderCount }),
        customers: t("common.customerCount", { count: counts.customerCount }),
      })}
      confirm={{
        variant: "danger",
        label: t("account.deleteConfirm"),
        isDisabled: cleanText(text).toUpperCase() !== CONFIRMATION_WORD,
        isLoading: deleteAccount.isRunning,
        onPress: deleteAccount.run,
      }}
      dismissLabel={t("account.keepAccount")}
    >
      <TextField
        label={t("account.deleteLabel", { word: CONFIRMATION_WORD })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmSheet>
  )
}
