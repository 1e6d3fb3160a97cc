import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Chip, ChipScroller } from "@/components/chip"
import { Column } from "@/components/layout"
import type { ItemSuggestions } from "@/db/queries/suggestions"
import { parsePrice } from "@/lib/money"
import { formatPriceInput, formatShortMoney } from "@/lib/money-format"
import { cleanText } from "@/lib/text"
import { useFormatters } from "@/providers/format-provider"
import { PriceReadback } from "@/screens/order-form/price-readback"
import type { OrderForm } from "@/screens/order-form/use-order-form"

type ItemChipsProps = { form: OrderForm; suggestions: ItemSuggestions }

export function ItemChips({
  form,
  suggestions: { nextItemCode, recentPricesMinor },
}: ItemChipsProps): ReactElement {
  const { t } = useTranslation()
  const { region } = useFormatters()
  const { draft, currency, changeDraft } = form
  const getPriceInput = (priceMinor: number) => formatPriceInput(priceMinor, currency, region)
  const showsReadback =
    parsePrice(draft.price, currency).ok &&
    !recentPricesMinor.map(getPriceInput).includes(draft.price)

  function applyItemCode(itemCode: string): void {
    const hasDescription =
      cleanText(draft.itemDescription) !== "" && draft.itemDescription !== draft.itemCode
    changeDraft(hasDescription ? { itemCode } : { itemCode, itemDescription: itemCode })
  }

  return (
    <ChipScroller>
      {nextItemCode !== null && (
        <Chip
          label={t("quickAdd.nextCode", { code: nextItemCode })}
          labelColor="primaryText"
          isSelected={draft.itemCode === nextItemCode}
          onPress={() => applyItemCode(nextItemCode)}
        />
      )}
      <Column isFlexible />
      {showsReadback ? (
        <PriceReadback form={form} />
      ) : (
        recentPricesMinor.map((priceMinor) => (
          <Chip
            key={priceMinor}
            label={formatShortMoney(priceMinor, currency, region)}
            isSelected={draft.price === getPriceInput(priceMinor)}
            onPress={() => changeDraft({ price: getPriceInput(priceMinor) })}
          />
        ))
      )}
    </ChipScroller>
  )
}
