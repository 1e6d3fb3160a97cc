import { useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, type TextInput } from "react-native"
import { createStore, type StoreApi } from "zustand"

import { SplitRow } from "@/components/layout"
import { Pill } from "@/components/pill"
import { Sheet } from "@/components/sheet"
import { SheetTitle } from "@/components/sheet-title"
import type { SessionSummary } from "@/db/queries/sessions"
import type { Order, PricedOrder } from "@/lib/records"
import { buildOrderDraft, type OrderDraft } from "@/lib/validation"
import { useFormatters } from "@/providers/format-provider"
import { useSeller } from "@/providers/seller-provider"
import { useAsyncAction } from "@/providers/use-async-action"
import { useDatabaseQuery } from "@/providers/use-database-query"
import { useStackNavigation } from "@/providers/use-stack-navigation"
import { OrderFields } from "@/screens/order-form/order-fields"
import { useOrderForm } from "@/screens/order-form/use-order-form"

import { ItemChips } from "./item-chips"
import { LastItemBanner } from "./last-item-banner"
import { QuickAddButtons, type SaveOptions } from "./quick-add-buttons"
import { useItemCopy } from "./use-item-copy"

type QuickAddFormProps = { session: SessionSummary; sourceOrder: PricedOrder | undefined }

/** A copy of `sourceOrder` gets a draft of its own, so that a half-typed claim is not overwritten. */
function useDraftStore(
  sourceOrder: PricedOrder | undefined,
  session: SessionSummary,
): StoreApi<OrderDraft> {
  const { draft } = useSeller()
  const { region } = useFormatters()
  const [draftStore] = useState(() => {
    if (!sourceOrder) return draft
    const copy = buildOrderDraft(sourceOrder, region)
    // A code means an item only within its session, and a price only in its currency.
    if (sourceOrder.sessionId !== session.id) copy.itemCode = ""
    if (sourceOrder.currency !== session.currency) copy.price = ""
    return createStore(() => copy)
  })
  return draftStore
}

export function QuickAddForm({ session, sourceOrder }: QuickAddFormProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useStackNavigation()
  const { actions, queries } = useSeller()
  const form = useOrderForm(useDraftStore(sourceOrder, session), session.currency)
  const { draft, duplicate } = form
  const { awaitedOrder, copyItem, clearForm } = useItemCopy(form)
  const itemRef = useRef<TextInput>(null)
  const [savedOrder, setSavedOrder] = useState<Order | null>(null)

  const suggestions = useDatabaseQuery(queries.getItemSuggestions(session.id))
  const heldOrder = useDatabaseQuery(queries.findMatchingHolder(session.id, draft.itemDescription))

  // A duplicate warning interrupts "Save & close", and its buttons then finish that.
  const closesAfterSaveRef = useRef(false)
  const saveOrder = useAsyncAction(
    async ({
      policy,
      closesSheet = duplicate !== null && closesAfterSaveRef.current,
    }: SaveOptions) => {
      closesAfterSaveRef.current = closesSheet
      const order = await form.submitDraft((input) =>
        actions.createOrder(session.id, input, policy),
      )
      if (!order) return
      clearForm()
      setSavedOrder(order)
      if (closesSheet) navigation.goBack()
      else if (Keyboard.isVisible()) itemRef.current?.focus()
    },
  )

  if (!suggestions || heldOrder === undefined) return null
  const lateCount = session.orderCounts.red

  return (
    <Sheet
      footer={
        <QuickAddButtons
          duplicate={duplicate}
          isWaitlisting={awaitedOrder !== null}
          savedOrderId={savedOrder?.id}
          onSave={saveOrder.run}
          onClear={clearForm}
        />
      }
    >
      <SplitRow
        trailing={
          lateCount > 0 && (
            <Pill tone="red" icon="alert-circle">
              {t("common.lateCount", { count: lateCount })}
            </Pill>
          )
        }
      >
        <SheetTitle title={t("quickAdd.title")} />
      </SplitRow>
      {!duplicate && (
        <LastItemBanner
          heldOrder={heldOrder}
          awaitedOrder={awaitedOrder}
          savedOrder={savedOrder}
          description={draft.itemDescription}
          onCopyItem={copyItem}
        />
      )}
      <OrderFields
        form={form}
        itemRef={itemRef}
        focusesItem={session.orderCounts.all === 0}
        itemAccessory={<ItemChips form={form} suggestions={suggestions} />}
        onSubmit={() =>
          saveOrder.run({ policy: awaitedOrder ? "waitlist" : "warn", closesSheet: false })
        }
      />
    </Sheet>
  )
}
