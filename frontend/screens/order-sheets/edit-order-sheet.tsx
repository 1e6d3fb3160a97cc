import { useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { type TextInput } from "react-native"
import { createStore } from "zustand"
import { shallow } from "zustand/shallow"

import { Button } from "@/components/button"
import { Sheet } from "@/components/sheet"
import { SheetTitle } from "@/components/sheet-title"
import { useDiscardPrompt } from "@/components/use-discard-prompt"
import type { PricedOrder } from "@/lib/records"
import { buildOrderDraft, pickChangedFields } from "@/lib/validation"
import type { ScreenProps } from "@/navigation/routes"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { DuplicateWarning } from "@/screens/order-form/duplicate-warning"
import { OrderFields } from "@/screens/order-form/order-fields"
import { PriceReadback } from "@/screens/order-form/price-readback"
import { useOrderForm } from "@/screens/order-form/use-order-form"

import { useSheetOrders } from "./use-sheet-orders"

function EditOrderForm({ storedOrder }: { storedOrder: PricedOrder }): ReactElement {
  const { t } = useTranslation()
  const { actions } = useSeller()
  const { region } = useFormatters()
  const itemRef = useRef<TextInput>(null)
  // The order as it was when the form opened: what sync changes meanwhile is not an edit.
  const [order] = useState(storedOrder)
  const [draftStore] = useState(() => createStore(() => buildOrderDraft(order, region)))
  const form = useOrderForm(draftStore, order.currency)
  const isEdited = !shallow(form.draft, draftStore.getInitialState())
  const { discardPrompt, leaveForm } = useDiscardPrompt(isEdited)

  const saveOrder = useAsyncAction(async (policy: "warn" | "allow") => {
    if (!isEdited) return leaveForm()
    const savedOrder = await form.submitDraft((input) =>
      actions.editOrder(order.id, pickChangedFields(order, input), policy),
    )
    if (savedOrder) leaveForm()
  })

  // "Save anyway" is not where "Save" was, so that a double tap cannot reach it.
  const footer = (
    <>
      {form.duplicate && <DuplicateWarning duplicate={form.duplicate} />}
      {form.duplicate && (
        <Button
          variant="soft"
          label={t("quickAdd.saveAnyway")}
          onPress={() => saveOrder.run("allow")}
        />
      )}
      <Button
        label={t("common.save")}
        isDisabled={form.duplicate !== null}
        onPress={() => saveOrder.run("warn")}
      />
    </>
  )

  return (
    <>
      <Sheet footer={footer}>
        <SheetTitle title={t("order.editTitle")} />
        <OrderFields
          form={form}
          itemRef={itemRef}
          itemAccessory={<PriceReadback form={form} />}
          onSubmit={() => saveOrder.run("warn")}
        />
      </Sheet>
      {discardPrompt}
    </>
  )
}

export function EditOrderSheet({ route }: ScreenProps<"EditOrder">): ReactElement | null {
  const orders = useSheetOrders([route.params.orderId])
  return orders && <EditOrderForm storedOrder={orders[0]} />
}
