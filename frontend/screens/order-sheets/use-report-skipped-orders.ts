import { useTranslation } from "react-i18next"

import { MAX_EXTENSION_COUNT } from "@/lib/limits"
import { getItemLabel, isPending } from "@/lib/order-rules"
import { useSnackbarStore } from "@/providers/app-stores-provider"
import type { BatchResult } from "@/store/order-actions"

/** Returns the function that says which orders a batch left unchanged, and why. */
export function useReportSkippedOrders(): (result: BatchResult) => void {
  const { t } = useTranslation()
  const showNotice = useSnackbarStore((state) => state.showNotice)

  return ({ skippedOrders }) => {
    if (skippedOrders.length === 0) return
    const items = skippedOrders.map(getItemLabel).join(", ")
    // A pending order is only ever skipped for having no extension left.
    const text = skippedOrders.every(isPending)
      ? t("order.skippedAtLimit", { items, max: MAX_EXTENSION_COUNT })
      : t("order.skippedAsChanged", { items })
    showNotice({ kind: "info", text })
  }
}
