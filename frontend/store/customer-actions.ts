import { getCanonicalCustomer, getCustomer, listCustomerOpenOrders } from "@/db/queries/customers"
import type { Customer } from "@/lib/records"

import type { RunAction } from "./record-writer"

export type CustomerActions = {
  /** Open orders take a new name. Closed orders keep the name that they were sold under. */
  editCustomer(
    customerId: string,
    changes: Partial<Pick<Customer, "name" | "phone">>,
  ): Promise<void>
  mergeCustomers(sourceId: string, targetId: string): Promise<void>
  unmergeCustomer(customerId: string): Promise<void>
}

export function createCustomerActions(runAction: RunAction): CustomerActions {
  return {
    editCustomer: (customerId, changes) =>
      runAction(async (writer) => {
        await writer.updateCustomer(await getCustomer(writer.tx, customerId), changes)
        if (changes.name === undefined) return
        const openOrders = await listCustomerOpenOrders(writer.tx, customerId)
        const renamedOrders = openOrders.filter((order) => order.customerName !== changes.name)
        const updates = renamedOrders.map((order) => ({
          order,
          changes: { customerName: changes.name },
        }))
        await writer.updateOrders(updates, { type: "edited" })
      }),

    mergeCustomers: (sourceId, targetId) =>
      runAction(async (writer) => {
        const source = await getCustomer(writer.tx, sourceId)
        const target = await getCustomer(writer.tx, targetId)
        await writer.updateCustomer(source, { mergedIntoId: target.id })

        const inherited: Partial<Customer> = {}
        if (target.phone === null && source.phone !== null) inherited.phone = source.phone
        if (target.lastUsedAt < source.lastUsedAt) inherited.lastUsedAt = source.lastUsedAt
        await writer.updateCustomer(target, inherited)
      }),

    unmergeCustomer: (customerId) =>
      runAction(async (writer) => {
        // In a cycle the canonical customer is merged too, which would join the two again.
        const canonical = await getCanonicalCustomer(writer.tx, customerId)
        if (canonical.mergedIntoId !== null)
          await writer.updateCustomer(canonical, { mergedIntoId: null })
        await writer.updateCustomer(await getCustomer(writer.tx, customerId), {
          mergedIntoId: null,
        })
      }),
  }
}
