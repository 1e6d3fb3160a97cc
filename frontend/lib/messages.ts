import type { Translate } from "@/locales"

import { MAX_LENGTHS } from "./limits"
import { formatMoney } from "./money-format"
import { isLate, sumPrices } from "./order-rules"
import type { Order, OrderEvent } from "./records"
import type { Result } from "./result"
import { cleanMultilineText, countCodePoints } from "./text"
import type { TextError } from "./validation"

export const PLACEHOLDERS = ["{customer}", "{items}", "{total}", "{deadline}"] as const

type Placeholder = (typeof PLACEHOLDERS)[number]

export type MessageKind = "request" | "reminder" | "turn" | "receipt"

type MessageOrder = Pick<Order, "itemDescription" | "priceMinor" | "deadlineAt">

type MessageContent = {
  customerName: string
  orders: [MessageOrder, ...MessageOrder[]]
  currency: string
  region: string | null
  formatDeadline(deadlineAt: string): string
}

const BRACED_TEXT = /\{[^{}]*\}/g

/** Phone keyboards add capitals and spaces, so "{ Total }" is "{total}" too. */
function findPlaceholder(bracedText: string): Placeholder | undefined {
  const normalized = bracedText.replace(/\s/g, "").toLowerCase()
  return PLACEHOLDERS.find((placeholder) => placeholder === normalized)
}

export function findUnknownPlaceholder(template: string): string | undefined {
  return template.match(BRACED_TEXT)?.find((bracedText) => !findPlaceholder(bracedText))
}

/** A late order gets the reminder, which is the one request for payment that quotes no deadline. */
export function getMessageKind(orders: Order[], events: OrderEvent[], now: number): MessageKind {
  if (orders.every((order) => order.status === "paid")) return "receipt"
  if (orders.some((order) => isLate(order, now))) return "reminder"
  const isUnmessagedPromotion = (order: Order) =>
    order.messageSentAt === null &&
    events.some(({ orderId, type }) => orderId === order.id && type === "promoted")
  return orders.some(isUnmessagedPromotion) ? "turn" : "request"
}

export function getMessageTemplate(
  kind: MessageKind,
  sellerTemplate: string | null,
  translate: Translate,
): string {
  return (kind === "request" ? sellerTemplate : null) ?? translate(`messages.templates.${kind}`)
}

/** Fills the placeholders in one pass, so that a name such as "Ro$& {total}" stays literal. */
export function buildPaymentMessage(template: string, content: MessageContent): string {
  const { orders, currency, region } = content
  const earliestDeadline = orders.map((order) => order.deadlineAt).reduce((a, b) => (a < b ? a : b))
  const values: Record<Placeholder, string> = {
    "{customer}": content.customerName,
    "{items}": orders
      .map(
        (order) =>
          `• ${order.itemDescription} — ${formatMoney(order.priceMinor, currency, region)}`,
      )
      .join("\n"),
    "{total}": formatMoney(sumPrices(orders), currency, region),
    "{deadline}": content.formatDeadline(earliestDeadline),
  }
  return template.replace(BRACED_TEXT, (bracedText) => {
    const placeholder = findPlaceholder(bracedText)
    return placeholder ? values[placeholder] : bracedText
  })
}

/** Returns the template to store: null for the default text, so that it follows the language. */
export function parseTemplate(
  input: string,
  defaultTemplate: string,
): Result<string | null, TextError | "unknown_placeholder"> {
  const template = cleanMultilineText(input)
  if (template === "") return { ok: false, error: "required" }
  if (countCodePoints(template) > MAX_LENGTHS.messageTemplate)
    return { ok: false, error: "too_long" }
  if (findUnknownPlaceholder(template)) return { ok: false, error: "unknown_placeholder" }
  return { ok: true, value: template === defaultTemplate ? null : template }
}
