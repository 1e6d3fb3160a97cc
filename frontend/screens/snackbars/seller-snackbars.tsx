import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { Snackbar } from "@/components/snackbar"
import { sumPrices } from "@/lib/order-rules"
import { formatMinutes } from "@/lib/time-format"
import { useSnackbarStore } from "@/providers/app-stores-provider"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import type { UndoEntry } from "@/store/undo-entries"

import { SnackbarStack } from "./snackbar-stack"

const ACTION_ICONS = {
  paid: "checkmark-circle",
  cancelled: "close-circle",
  deleted: "trash",
  extended: "timer",
  promoted: "arrow-up-circle",
} as const

function UndoSnackbar({ entry: { id, action } }: { entry: UndoEntry }): ReactElement {
  const { t } = useTranslation()
  const { undo } = useSeller()
  const { formatPrice } = useFormatters()
  const showNotice = useSnackbarStore((state) => state.showNotice)

  const undoAction = useAsyncAction(async () => {
    const result = await undo.getState().undoAction(id)
    if (result.outcome !== "item_taken") return
    const { customerName, itemDescription } = result.holder
    showNotice({
      kind: "error",
      text: t("order.undo.itemTaken", { name: customerName, item: itemDescription }),
    })
  })

  function getText(): string {
    const [{ customerName: name, currency }] = action.orders
    const count = action.orders.length
    if (action.type !== "extended") {
      return t(`order.undo.${action.type}`, {
        name,
        count,
        total: formatPrice(sumPrices(action.orders), currency),
      })
    }
    const duration = formatMinutes(action.minutes, t)
    return t("order.undo.extended", { name, count, duration })
  }

  return (
    <Snackbar
      icon={ACTION_ICONS[action.type]}
      text={getText()}
      action={{ label: t("common.undo"), onPress: undoAction.run }}
    />
  )
}

export function SellerSnackbars(): ReactElement {
  const entries = useStore(useSeller().undo, (state) => state.entries)
  // The oldest is on top, so that the others stay where they are when it expires.
  return (
    <SnackbarStack
      undoSnackbars={entries.map((entry) => (
        <UndoSnackbar key={entry.id} entry={entry} />
      ))}
    />
  )
}
