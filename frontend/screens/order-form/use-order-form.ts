import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useStore, type StoreApi } from "zustand"

import { MAX_LENGTHS } from "@/lib/limits"
import { getMinorUnitDigits, MAX_PRICE_MAJOR } from "@/lib/money"
import type { Order } from "@/lib/records"
import {
  parseOrderDraft,
  type OrderDraft,
  type OrderDraftErrors,
  type OrderInput,
} from "@/lib/validation"
import type { Translate } from "@/locales"
import { useServices, useSnackbarStore } from "@/providers/app-stores-provider"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import type { ClaimResult, Duplicate } from "@/store/claim-actions"

export type OrderFormErrors = Partial<Record<keyof OrderDraft, string>>

export type OrderForm = {
  draft: OrderDraft
  currency: string
  /** Empty until a save is refused; from then on they follow the typing. */
  errors: OrderFormErrors
  duplicate: Duplicate | null
  changeDraft(changes: Partial<OrderDraft>): void
  /** Returns the saved order, or null after showing why it was not saved. */
  submitDraft(saveOrder: (input: OrderInput) => Promise<ClaimResult>): Promise<Order | null>
}

function getErrorTexts(
  { itemCode, itemDescription, price, customerName, phone }: OrderDraftErrors,
  maxPrice: string,
  t: Translate,
): OrderFormErrors {
  return {
    itemCode: itemCode && t("validation.itemCode", { max: MAX_LENGTHS.itemCode }),
    itemDescription:
      itemDescription &&
      t(`validation.itemDescription.${itemDescription}`, { max: MAX_LENGTHS.itemDescription }),
    price: price && t(`validation.price.${price}`, { max: maxPrice }),
    customerName:
      customerName &&
      t(`validation.customerName.${customerName}`, { max: MAX_LENGTHS.customerName }),
    phone: phone && t(`validation.phone.${phone}`),
  }
}

export function useOrderForm(draftStore: StoreApi<OrderDraft>, currency: string): OrderForm {
  const { t } = useTranslation()
  const { device } = useServices()
  const { settings } = useSeller()
  const { formatPrice } = useFormatters()
  const showNotice = useSnackbarStore((state) => state.showNotice)
  const draft = useStore(draftStore)
  const [showsErrors, setShowsErrors] = useState(false)
  const [duplicate, setDuplicate] = useState<Duplicate | null>(null)

  const parsed = parseOrderDraft(draft, currency, settings.phoneRegion)
  const maxPrice = formatPrice(MAX_PRICE_MAJOR * 10 ** getMinorUnitDigits(currency), currency)

  return {
    draft,
    currency,
    errors: showsErrors && !parsed.ok ? getErrorTexts(parsed.error, maxPrice, t) : {},
    duplicate,

    changeDraft(changes) {
      draftStore.setState(changes)
      setDuplicate(null)
    },

    async submitDraft(saveOrder) {
      setShowsErrors(!parsed.ok)
      const result = parsed.ok ? await saveOrder(parsed.value) : null
      setDuplicate(result?.outcome === "duplicate" ? result.duplicate : null)
      if (result?.outcome === "unavailable")
        showNotice({ kind: "error", text: t("order.unavailable") })
      device.playHaptic(result?.outcome === "saved" ? "success" : "warning")
      return result?.outcome === "saved" ? result.order : null
    },
  }
}
