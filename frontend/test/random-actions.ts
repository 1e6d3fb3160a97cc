import fc from "fast-check"

import { orders } from "@/db/schema"

import { buildOrderInput, getIds } from "./factories"
import type { TestSeller } from "./test-seller"

const ACTION_TYPES = [
  "claim",
  "pay",
  "extend",
  "extendAll",
  "cancel",
  "delete",
  "edit",
  "promote",
  "undo",
  "wait",
  "resume",
] as const

type RandomAction = { type: (typeof ACTION_TYPES)[number]; index: number; amount: number }

/** Few items, so that duplicates and waitlists are frequent. */
const ITEM_COUNT = 3

export const actionSequences = fc.array(
  fc.record({
    type: fc.constantFrom<RandomAction["type"]>(...ACTION_TYPES, "claim", "claim", "undo"),
    index: fc.nat(99),
    amount: fc.integer({ min: 1, max: 20 }),
  }),
  { minLength: 15, maxLength: 40 },
)

export async function applyRandomAction(
  seller: TestSeller,
  { type, index, amount }: RandomAction,
): Promise<unknown> {
  const { actions, database, session } = seller
  const orderIds = getIds(
    await database.read((tx) => tx.select({ id: orders.id }).from(orders).orderBy(orders.rowId)),
  )
  const orderId = orderIds[index % orderIds.length] ?? "missing"
  const undoIds = getIds(seller.undo.getState().entries)
  const fields = {
    itemCode: `A${amount % ITEM_COUNT}`,
    customerName: `Customer ${index}`,
    priceMinor: amount,
  }

  switch (type) {
    case "claim":
      return actions.createOrder(session.id, buildOrderInput(fields), "waitlist")
    case "pay":
      return actions.confirmPayment([orderId])
    case "extend":
      return actions.extendOrders([orderId], amount)
    case "extendAll":
      return actions.extendOrders(orderIds, amount)
    case "cancel":
      return actions.cancelOrders([orderId], null)
    case "delete":
      return actions.deleteOrder(orderId)
    case "edit":
      return actions.editOrder(orderId, fields)
    case "promote":
      return actions.promoteOrder(orderId)
    case "undo":
      return seller.undoAction(undoIds[index % undoIds.length] ?? "missing")
    case "wait":
      return seller.advanceMinutes(amount)
    case "resume":
      await seller.setForeground(false)
      return seller.setForeground(true)
  }
}
