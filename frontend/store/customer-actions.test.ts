import { saveCustomers } from "@/db/records"
import { buildCustomer, getIds } from "@/test/factories"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

const PHONE = "+59171234567"

const getProfile = (customerId: string) => seller.queries.getCustomerProfile(customerId).queryFn()
const searchCustomers = (query = "") => seller.queries.searchCustomers(query, 10).queryFn()

describe("a typed name", () => {
  it.each(["MARÍA LUZ", "María  Luz", "Mari\u0301a Luz", "@María Luz"])(
    "is the same customer as %s",
    async (customerName) => {
      const { customerId } = await seller.addOrder({ customerName: "María Luz" })
      expect(await seller.addOrder({ customerName })).toMatchObject({ customerId, customerName })
    },
  )

  it.each(["Maria Luz", "María Luz 🌸", "María"])(
    "is another customer than %s",
    async (customerName) => {
      await seller.addOrder({ customerName: "María Luz" })
      await seller.addOrder({ customerName })
      expect(await searchCustomers()).toHaveLength(2)
    },
  )

  it.each(["maria", "@MAR", "luz", "𝓜𝓪𝓻𝓲𝓪"])("is suggested for %s", async (query) => {
    await seller.addOrder({ customerName: "🌸María Luz" })
    await seller.addOrder({ customerName: "Bea" })
    expect(await searchCustomers(query)).toMatchObject([{ name: "🌸María Luz" }])
  })

  it("keeps the saved phone number when a claim has none", async () => {
    await seller.addOrder({ phone: PHONE })
    expect(await getProfile((await seller.addOrder()).customerId)).toMatchObject({ phone: PHONE })
  })
})

describe("editCustomer", () => {
  it("renames open orders and leaves closed ones", async () => {
    const open = await seller.addOrder()
    const paid = await seller.addOrder()
    await seller.actions.confirmPayment([paid.id])
    await seller.actions.editCustomer(open.customerId, { name: "Anita" })
    expect(await seller.findOrder(open.id)).toMatchObject({ customerName: "Anita" })
    expect(await seller.findOrder(paid.id)).toMatchObject({ customerName: "Ana" })
  })

  it("adds no event to an order whose name is unchanged", async () => {
    const { id, customerId } = await seller.addOrder()
    await seller.actions.editCustomer(customerId, { name: "Ana", phone: PHONE })
    expect((await seller.getOverview(id)).events).toMatchObject([{ type: "created" }])
  })
})

describe("a merge", () => {
  async function addMergedCustomers() {
    const { customerId: sourceId } = await seller.addOrder({ customerName: "Anna", phone: PHONE })
    const { customerId: targetId } = await seller.addOrder()
    await seller.actions.mergeCustomers(sourceId, targetId)
    return { sourceId, targetId }
  }

  it("gives the target the orders and the missing phone number", async () => {
    await addMergedCustomers()
    expect(await searchCustomers()).toMatchObject([{ name: "Ana", phone: PHONE, pendingCount: 2 }])
  })

  it("files a claim in the old spelling under the target", async () => {
    const { targetId } = await addMergedCustomers()
    expect(await seller.addOrder({ customerName: "Anna" })).toMatchObject({ customerId: targetId })
  })

  it("follows a later merge of its target", async () => {
    const { sourceId, targetId } = await addMergedCustomers()
    const { customerId } = await seller.addOrder({ customerName: "Anita" })
    await seller.actions.mergeCustomers(targetId, customerId)
    expect(await getProfile(sourceId)).toMatchObject({ name: "Anita", pendingCount: 3 })
  })

  it("can be reversed", async () => {
    const { sourceId } = await addMergedCustomers()
    await seller.actions.unmergeCustomer(sourceId)
    expect(await getProfile(sourceId)).toMatchObject({ name: "Anna", pendingCount: 1 })
  })

  it("is offered when another phone created the same name", async () => {
    const { customerId } = await seller.addOrder()
    await seller.database.write((tx) =>
      saveCustomers(tx, [buildCustomer({ id: "remote", name: "ana" })]),
    )
    expect(await getProfile(customerId)).toMatchObject({ duplicateCustomer: { id: "remote" } })
  })
})

describe("two customers that were merged into each other", () => {
  beforeEach(async () => {
    const cycle = [
      buildCustomer({ id: "b", name: "Anna", mergedIntoId: "a" }),
      buildCustomer({ id: "a", mergedIntoId: "b" }),
    ]
    await seller.database.write((tx) => saveCustomers(tx, cycle))
  })

  it("resolve to the lowest id", async () => {
    expect(getIds(await searchCustomers())).toEqual(["a"])
  })

  it("are separated by one unmerge", async () => {
    await seller.actions.unmergeCustomer("b")
    expect(getIds(await searchCustomers()).sort()).toEqual(["a", "b"])
  })
})

describe("neverPaidCount", () => {
  it.each([
    [0, 1_799_999],
    [1, 1_800_000],
  ])("is %d for a cancellation %d ms into a 30-minute timer", async (neverPaidCount, elapsedMs) => {
    const { id, customerId } = await seller.addOrder()
    await seller.advanceTime(elapsedMs)
    await seller.actions.cancelOrders([id], null)
    expect(await getProfile(customerId)).toMatchObject({ neverPaidCount })
  })

  it("ignores a cancelled waitlisted order", async () => {
    const { first } = await seller.addWaitlist()
    await seller.advanceMinutes(60)
    await seller.actions.cancelOrders([first.id], null)
    expect(await getProfile(first.customerId)).toMatchObject({ neverPaidCount: 0 })
  })

  it("ignores a late payment", async () => {
    const { id, customerId } = await seller.addOrder()
    await seller.advanceMinutes(60)
    await seller.actions.confirmPayment([id])
    expect(await getProfile(customerId)).toMatchObject({ neverPaidCount: 0, paidCount: 1 })
  })
})
