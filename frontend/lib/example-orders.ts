import type { Translate } from "@/locales"

import { getMinorUnitDigits } from "./money"
import type { PricedOrder } from "./records"

type ExampleOrder = Pick<
  PricedOrder,
  "customerName" | "itemCode" | "itemDescription" | "priceMinor" | "currency"
>

/** Returns the two orders that illustrate a card, an alert and a message. They are never stored. */
export function buildExampleOrders(
  currency: string,
  translate: Translate,
): [ExampleOrder, ExampleOrder] {
  const minorUnitsPerMajor = 10 ** getMinorUnitDigits(currency)
  return [
    {
      customerName: "Ana",
      itemCode: "A12",
      itemDescription: translate("common.firstExampleItem"),
      priceMinor: 15 * minorUnitsPerMajor,
      currency,
    },
    {
      customerName: "Dani",
      itemCode: "A11",
      itemDescription: translate("common.secondExampleItem"),
      priceMinor: 5 * minorUnitsPerMajor,
      currency,
    },
  ]
}
