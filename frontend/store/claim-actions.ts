// The actions that can give an item a holder, and therefore run the duplicate check.
import { findCustomerByName, getCustomer } from "@/db/queries/customers"
import { listItemClaims } from "@/db/queries/item-claims"
import { findOrder, type StoredOrder } from "@/db/queries/orders"
import { getSession } from "@/db/queries/sessions"
import { getSettings } from "@/db/singletons"
import { isHolder, startTimer } from "@/lib/order-rules"
import type { Customer, Order } from "@/lib/records"
import { toTimestamp } from "@/lib/timestamp"
import type { OrderInput } from "@/lib/validation"

import type { OrderUpdate, RecordWriter, RunAction } from "./record-writer"
import type { UndoState } from "./undo-store"

export type Duplicate = {
  holder: StoredOrder
  /** What the claiming customer already has on this item. */
  ownClaim: "holder" | "waitlisted" | null
}

/** "unavailable": the session ended, or another phone closed or deleted the order. */
export type ClaimResult =
  | { outcome: "saved"; order: Order }
  | { outcome: "duplicate"; duplicate: Duplicate }
  | { outcome: "unavailable" }

/** What to do when the item has a holder. */
export type DuplicatePolicy = "warn" | "waitlist" | "allow"

export type ClaimActions = {
  createOrder(sessionId: string, input: OrderInput, policy?: DuplicatePolicy): Promise<ClaimResult>
  /** `input` holds only the fields that the seller changed, so the others merge from other phones. */
  editOrder(
    orderId: string,
    input: Partial<OrderInput>,
    policy?: "warn" | "allow",
  ): Promise<ClaimResult>
  promoteOrder(orderId: string, policy?: "warn" | "allow"): Promise<ClaimResult>
}

function findDuplicate(claims: StoredOrder[], customerId: string | undefined): Duplicate | null {
  const ownClaims = claims.filter((claim) => claim.canonicalCustomerId === customerId)
  const ownHolder = ownClaims.find(isHolder)
  if (ownHolder) return { holder: ownHolder, ownClaim: "holder" }
  const holder = claims.find(isHolder)
  return holder ? { holder, ownClaim: ownClaims.length > 0 ? "waitlisted" : null } : null
}

/** Creates the customer, or marks the existing one as used. A null `phone` keeps the saved one. */
function upsertCustomer(
  writer: RecordWriter,
  existing: Customer | null,
  name: string,
  phone: string | null,
): Promise<Customer> {
  const lastUsedAt = toTimestamp(writer.now)
  if (!existing) return writer.insertCustomer({ name, phone, lastUsedAt, mergedIntoId: null })
  const isNewPhone = phone !== null && phone !== existing.phone
  return writer.updateCustomer(existing, isNewPhone ? { lastUsedAt, phone } : { lastUsedAt })
}

/** Only the code or description ties a waitlist to its item, so a correction has to reach it too. */
function buildItemUpdates(
  waitlist: Order[],
  before: Order,
  { itemCode, itemDescription }: Order,
): OrderUpdate[] {
  if (itemCode === before.itemCode && itemDescription === before.itemDescription) return []
  return waitlist.map((order) => ({ order, changes: { itemCode, itemDescription } }))
}

async function isSessionOpen({ tx }: RecordWriter, sessionId: string): Promise<boolean> {
  return (await getSession(tx, sessionId)).endedAt === null
}

export function createClaimActions(runAction: RunAction, undo: UndoState): ClaimActions {
  return {
    createOrder: (sessionId, { phone, ...fields }, policy = "warn") =>
      runAction(async (writer) => {
        const { tx, now } = writer
        if (!(await isSessionOpen(writer, sessionId))) return { outcome: "unavailable" }

        const existingCustomer = await findCustomerByName(tx, fields.customerName)
        const claims = await listItemClaims(tx, { ...fields, sessionId })
        const duplicate = policy === "allow" ? null : findDuplicate(claims, existingCustomer?.id)
        if (duplicate && (policy === "warn" || duplicate.ownClaim))
          return { outcome: "duplicate", duplicate }

        const customer = await upsertCustomer(writer, existingCustomer, fields.customerName, phone)
        const windowMinutes = duplicate ? 0 : (await getSettings(tx)).defaultWindowMin
        const order = await writer.insertOrder({
          ...fields,
          ...startTimer(windowMinutes, now),
          sessionId,
          customerId: customer.id,
          status: duplicate ? "waitlisted" : "pending",
          paidAt: null,
          cancelledAt: null,
          cancelReason: null,
          messageSentAt: null,
        })
        return { outcome: "saved", order }
      }),

    editOrder: (orderId, { phone = null, ...fields }, policy = "warn") =>
      runAction(async (writer) => {
        const { tx } = writer
        const order = await findOrder(tx, orderId)
        if (!order || !(await isSessionOpen(writer, order.sessionId)))
          return { outcome: "unavailable" }

        const edited = { ...order, ...fields }
        const existingCustomer = fields.customerName
          ? await findCustomerByName(tx, fields.customerName)
          : await getCustomer(tx, order.canonicalCustomerId)
        // Claims that the order already shares its item with were accepted before.
        const oldClaims = (await listItemClaims(tx, order)).filter(({ id }) => id !== order.id)
        const knownIds = [order, ...oldClaims].map((claim) => claim.id)
        const newClaims = (await listItemClaims(tx, edited)).filter(
          ({ id }) => !knownIds.includes(id),
        )
        const duplicate = isHolder(order) ? findDuplicate(newClaims, existingCustomer?.id) : null
        if (duplicate && policy === "warn") return { outcome: "duplicate", duplicate }

        const changes: Partial<Order> = { ...fields }
        if (fields.customerName || phone) {
          const customer = await upsertCustomer(
            writer,
            existingCustomer,
            edited.customerName,
            phone,
          )
          if (fields.customerName) changes.customerId = customer.id
          if (customer.id !== order.canonicalCustomerId) changes.messageSentAt = null
        }
        const isOnlyHolder = isHolder(order) && !duplicate && !oldClaims.some(isHolder)
        const waitlistUpdates = isOnlyHolder ? buildItemUpdates(oldClaims, order, edited) : []
        await writer.updateOrders([{ order, changes }, ...waitlistUpdates], { type: "edited" })
        return { outcome: "saved", order: { ...order, ...changes } }
      }),

    promoteOrder: (orderId, policy = "warn") =>
      runAction(async (writer) => {
        const { tx, now } = writer
        const order = await findOrder(tx, orderId)
        if (order?.status !== "waitlisted") return { outcome: "unavailable" }

        const holders = (await listItemClaims(tx, order)).filter(isHolder)
        const duplicate = findDuplicate(holders, order.canonicalCustomerId)
        if (duplicate && policy === "warn") return { outcome: "duplicate", duplicate }

        const timer = startTimer((await getSettings(tx)).defaultWindowMin, now)
        const changes: Partial<Order> = { status: "pending", ...timer }
        await undo.attachPromotion(
          writer,
          order,
          await writer.updateOrders([{ order, changes }], { type: "promoted" }),
        )
        return { outcome: "saved", order: { ...order, ...changes } }
      }),
  }
}
