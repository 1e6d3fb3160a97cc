import { UNDO_TIMEOUT_MS } from "@/store/undo-store"
import { waitUntilIdle } from "@/test/server/fake-time"
import { buildSessionChanges } from "@/test/server/sample-records"
import { advanceTime, EMAIL, signInPhone } from "@/test/server/scenario"

import { MAX_BATCH_SIZE } from "./outbox-batch"

it("sends at most 500 records in a request, parents first", async () => {
  const { server, phone, records } = await signInPhone()
  const emptyBackup = records.createBackup()
  records.pushChanges(buildSessionChanges(MAX_BATCH_SIZE))
  await Promise.all([phone.store.sync.syncNow(), advanceTime(500)])
  server.restoreBackup(EMAIL, emptyBackup)
  await phone.store.sync.syncNow()

  const orderCounts = phone
    .listSyncRequests()
    .flatMap(({ changes }) => changes?.orders?.length ?? [])
  // The first request also holds the settings, the session and the customer.
  expect(orderCounts).toEqual([497, 3])
})

it("sends neither an order nor its event while Undo is offered", async () => {
  const { phone, records } = await signInPhone()
  const order = await phone.createOrder()
  await phone.store.actions.confirmPayment([order.id])
  await advanceTime(UNDO_TIMEOUT_MS - 1)
  expect(records.orders.get(order.id)?.status).toBe("pending")
  expect(records.events.size).toBe(1)
})

it("does not send a deletion while Undo is offered", async () => {
  const { phone, records } = await signInPhone()
  const order = await phone.createOrder()
  await phone.store.actions.deleteOrder(order.id)
  await advanceTime(UNDO_TIMEOUT_MS - 1)
  expect(records.deletedOrderIds.size).toBe(0)
})

it("sends other orders while Undo is offered for one", async () => {
  const { phone, records } = await signInPhone()
  await phone.store.actions.confirmPayment([(await phone.createOrder()).id])
  await phone.createOrder()
  expect(records.orders.size).toBe(2)
})

it("sends a deferred order when its Undo expires", async () => {
  const { phone, records } = await signInPhone()
  const order = await phone.createOrder()
  await phone.store.actions.confirmPayment([order.id])
  await advanceTime(UNDO_TIMEOUT_MS)
  expect(records.orders.get(order.id)?.status).toBe("paid")
})

it("sends a deferred order when the app leaves the foreground", async () => {
  const { phone, records } = await signInPhone()
  const order = await phone.createOrder()
  await phone.store.actions.confirmPayment([order.id])
  phone.services.controls.isInForeground.setState(false)
  await waitUntilIdle()
  expect(records.orders.get(order.id)?.status).toBe("paid")
})
