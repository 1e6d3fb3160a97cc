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

/** Returns "ana", "na", "a" and "" for "ana". */
export function listSuffixes(text: string): string[] {
  const codePoints = [...text]
  return [...codePoints.map((_, index) => codePoints.slice(index).join("")), ""]
}

/** Every text that starts with `prefix` sorts between it and the result. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\u{10FFFF}`
}
