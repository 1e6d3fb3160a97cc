import type { Order } from "./records"
import { getItemCodeKey, getSearchKey } from "./text"

/** Whitespace and ASCII punctuation, so that "@lu.thrifts" is found by "thrifts". */
const TERM_SEPARATOR = /[ -/:-@[-`{-~]+/

export function splitSearchTerms(text: string): string[] {
  return getSearchKey(text)
    .split(TERM_SEPARATOR)
    .filter((term) => term !== "")
}

/** Returns the distinct words by whose prefixes search finds the order. */
export function getOrderSearchTerms(order: Order): string[] {
  const codes = order.itemCode ? `${order.itemCode} ${getItemCodeKey(order.itemCode)}` : ""
  return [...new Set([order.customerName, order.itemDescription, codes].flatMap(splitSearchTerms))]
}
