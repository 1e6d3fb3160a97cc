import { useState } from "react"

import type { Order } from "@/lib/records"
import { getDescriptionKey } from "@/lib/text"
import { buildOrderDraft, EMPTY_ORDER_DRAFT, type OrderDraft } from "@/lib/validation"
import { useFormatters } from "@/providers/format-provider"
import type { OrderForm } from "@/screens/order-form/use-order-form"

type ItemCopy = {
  /** The copied order, for as long as the form still names its item. */
  awaitedOrder: Order | null
  copyItem(order: Order): void
  /** Empties the form, or brings back the item that the copy interrupted. */
  clearForm(): void
}

/** "Also wants it": puts a held item in the form, so that another customer can join its waitlist. */
export function useItemCopy({ draft, currency, changeDraft }: OrderForm): ItemCopy {
  const { region } = useFormatters()
  const [copy, setCopy] = useState<{ order: Order; interruptedDraft: OrderDraft } | null>(null)
  const isCopyIntact =
    copy !== null &&
    draft.itemCode === (copy.order.itemCode ?? "") &&
    draft.itemDescription === copy.order.itemDescription

  return {
    awaitedOrder: isCopyIntact ? copy.order : null,

    copyItem(order) {
      const { customerName, phone, ...typedItem } = draft
      const isSameItem =
        getDescriptionKey(draft.itemDescription) === getDescriptionKey(order.itemDescription)
      setCopy({
        order,
        interruptedDraft: isSameItem ? EMPTY_ORDER_DRAFT : { ...EMPTY_ORDER_DRAFT, ...typedItem },
      })
      changeDraft({ ...buildOrderDraft({ ...order, currency }, region), customerName, phone })
    },

    clearForm() {
      changeDraft(isCopyIntact ? copy.interruptedDraft : EMPTY_ORDER_DRAFT)
      setCopy(null)
    },
  }
}
