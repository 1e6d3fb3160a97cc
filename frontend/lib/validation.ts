import { MAX_LENGTHS } from "./limits"
import { parsePrice, type PriceError } from "./money"
import { formatPriceInput } from "./money-format"
import { parsePhone, type PhoneError } from "./phone"
import type { PricedOrder } from "./records"
import type { Result } from "./result"
import { cleanText, countCodePoints } from "./text"

export type TextError = "required" | "too_long"

/** The order form's fields as typed. */
export type OrderDraft = {
  itemCode: string
  itemDescription: string
  price: string
  customerName: string
  phone: string
}

export type OrderDraftErrors = {
  itemCode?: TextError
  itemDescription?: TextError
  price?: PriceError
  customerName?: TextError
  phone?: PhoneError
}

export type OrderInput = {
  itemCode: string | null
  itemDescription: string
  priceMinor: number
  customerName: string
  /** Null keeps the number that the customer already has. */
  phone: string | null
}

export const EMPTY_ORDER_DRAFT: OrderDraft = {
  itemCode: "",
  itemDescription: "",
  price: "",
  customerName: "",
  phone: "",
}

export function parseRequiredText(input: string, maxLength: number): Result<string, TextError> {
  const value = cleanText(input)
  if (value === "") return { ok: false, error: "required" }
  if (countCodePoints(value) > maxLength) return { ok: false, error: "too_long" }
  return { ok: true, value }
}

export function parseOptionalText(
  input: string,
  maxLength: number,
): Result<string | null, TextError> {
  return cleanText(input) === "" ? { ok: true, value: null } : parseRequiredText(input, maxLength)
}

function getError<Code>(result: Result<unknown, Code>): Code | undefined {
  return result.ok ? undefined : result.error
}

export function parseOrderDraft(
  draft: OrderDraft,
  currency: string,
  phoneRegion: string | null,
): Result<OrderInput, OrderDraftErrors> {
  const itemCode = parseOptionalText(draft.itemCode, MAX_LENGTHS.itemCode)
  const itemDescription = parseRequiredText(draft.itemDescription, MAX_LENGTHS.itemDescription)
  const price = parsePrice(draft.price, currency)
  const customerName = parseRequiredText(draft.customerName, MAX_LENGTHS.customerName)
  const phone = parsePhone(draft.phone, phoneRegion)

  if (itemCode.ok && itemDescription.ok && price.ok && customerName.ok && phone.ok) {
    return {
      ok: true,
      value: {
        itemCode: itemCode.value,
        itemDescription: itemDescription.value,
        priceMinor: price.value,
        customerName: customerName.value,
        phone: phone.value,
      },
    }
  }
  return {
    ok: false,
    error: {
      itemCode: getError(itemCode),
      itemDescription: getError(itemDescription),
      price: getError(price),
      customerName: getError(customerName),
      phone: getError(phone),
    },
  }
}

export function buildOrderDraft(order: PricedOrder, region: string | null): OrderDraft {
  return {
    itemCode: order.itemCode ?? "",
    itemDescription: order.itemDescription,
    price: formatPriceInput(order.priceMinor, order.currency, region),
    customerName: order.customerName,
    phone: "",
  }
}

/** Returns the entries of `edited` that differ from `original`. */
export function pickChangedFields<Fields extends object>(
  original: Partial<NoInfer<Fields>>,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {}
  for (const field in edited) {
    if (edited[field] !== original[field]) changes[field] = edited[field]
  }
  return changes
}
