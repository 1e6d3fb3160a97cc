import { useTranslation } from "react-i18next"

import { useAccountStore, useSnackbarStore } from "@/providers/app-stores-provider"
import { useAsyncAction, type AsyncAction } from "@/providers/use-async-action"

import { getAccountErrorText } from "./account-error-text"

export function useSendCode(email: string, onSent: () => void): AsyncAction<[]> {
  const { t } = useTranslation()
  const requestCode = useAccountStore((state) => state.requestCode)
  const showNotice = useSnackbarStore((state) => state.showNotice)

  return useAsyncAction(async () => {
    const result = await requestCode(email)
    if (result.ok) onSent()
    else showNotice({ kind: "error", text: getAccountErrorText(result.error, t) })
  }, t("account.errors.server_error"))
}
