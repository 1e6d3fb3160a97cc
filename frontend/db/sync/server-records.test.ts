import { UNDO_TIMEOUT_MS } from "@/store/undo-store"
import { waitUntilIdle } from "@/test/server/fake-time"
import { advanceTime, signInPhone, signInTwoPhones } from "@/test/server/scenario"

it("keeps and sends an edit that was made during a request", async () => {
  const { phone, records } = await signInPhone()
  const { editOrder } = phone.store.actions
  const order = await phone.createOrder()
  phone.runDuringNextRequest("POST /sync", () => editOrder(order.id, { priceMinor: 300 }))
  await editOrder(order.id, { priceMinor: 200 })
  await waitUntilIdle()
  expect(records.orders.get(order.id)?.priceMinor).toBe(300)
})

it("keeps and sends a setting that was changed during a request", async () => {
  const { phone, records } = await signInPhone()
  const { updateSettings } = phone.store.actions
  phone.runDuringNextRequest("POST /sync", () => updateSettings({ currency: "BRL" }))
  await updateSettings({ currency: "BOB" })
  await waitUntilIdle()
  expect(records.settings.currency).toBe("BRL")
})

describe("a remote edit of an order that is deferred for Undo", () => {
  async function editHeldOrder() {
    const { phone, otherPhone } = await signInTwoPhones()
    const order = await phone.createOrder({ priceMinor: 100 })
    await phone.store.actions.confirmPayment([order.id])
    await otherPhone.store.actions.editOrder(order.id, { priceMinor: 200 })
    await waitUntilIdle()
    return { phone, readOrder: () => phone.selectValues("select status, price_minor from orders") }
  }

  it("does not overwrite the local change", async () => {
    const { readOrder } = await editHeldOrder()
    expect(await readOrder()).toEqual(["paid", 100])
  })

  it("arrives merged once the local change is sent", async () => {
    const { readOrder } = await editHeldOrder()
    await advanceTime(UNDO_TIMEOUT_MS)
    expect(await readOrder()).toEqual(["paid", 200])
  })

  it("arrives after the Undo", async () => {
    const { phone, readOrder } = await editHeldOrder()
    const { entries, undoAction } = phone.store.undo.getState()
    for (const entry of entries) await undoAction(entry.id)
    await waitUntilIdle()
    expect(await readOrder()).toEqual(["pending", 200])
  })
})

it("keeps only the id of an order that another phone deleted", async () => {
  const { phone, records } = await signInPhone()
  const order = await phone.createOrder()
  await phone.store.actions.confirmPayment([order.id])
  records.pushChanges({ deletedOrderIds: [order.id] })
  await phone.store.sync.syncNow()

  for (const table of ["orders", "order_events", "outbox"]) {
    expect(await phone.selectRows(`select * from ${table}`)).toEqual([])
  }
  expect(await phone.selectValues("select id from deleted_orders")).toEqual([order.id])
})

it("stores an order that arrives a page before its session", async () => {
  const { server, phone } = await signInPhone()
  const order = await phone.createOrder()
  await phone.store.actions.renameSession(order.sessionId, "Friday")
  await waitUntilIdle()
  server.pageSize = 1
  const { phone: newPhone } = await signInPhone(server)

  const sql = "select title from orders join live_sessions on live_sessions.id = session_id"
  expect(await newPhone.selectValues(sql)).toEqual(["Friday"])
})
