import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

it("lists a customer's pending orders in a message, and no others", async () => {
  const first = await seller.addOrder()
  const second = await seller.addOrder()
  await seller.actions.confirmPayment([(await seller.addOrder()).id])
  await seller.addOrder({ customerName: "Bea" })
  expect(await seller.queries.findMessageSubject({ orderId: second.id }).queryFn()).toMatchObject({
    orders: [{ id: first.id }, { id: second.id }],
  })
})

it("lists each customer's paid items to pack", async () => {
  const { id } = await seller.addOrder()
  await seller.addOrder()
  await seller.actions.confirmPayment([id])
  expect(await seller.queries.listPaidCustomers(10).queryFn()).toMatchObject([
    { customerName: "Ana", orders: [{ id }] },
  ])
})

describe("with a customer whose claims surround another's", () => {
  let orderIds: string[]
  beforeEach(async () => {
    orderIds = []
    for (const customerName of ["Bea", "Ana", "Bea"]) {
      orderIds.push((await seller.addOrder({ customerName })).id)
      await seller.advanceMinutes(1)
    }
  })

  it("ranks owing customers by their earliest deadline", async () => {
    await seller.actions.extendOrders(orderIds.slice(0, 1), 20)
    await seller.actions.extendOrders(orderIds.slice(1, 2), 10)
    expect(await seller.queries.listOwingCustomers(10).queryFn()).toMatchObject([
      { customerName: "Bea" },
      { customerName: "Ana" },
    ])
  })

  it("ranks paid customers by their latest payment", async () => {
    for (const orderId of orderIds) {
      await seller.actions.confirmPayment([orderId])
      await seller.advanceMinutes(1)
    }
    expect(await seller.queries.listPaidCustomers(10).queryFn()).toMatchObject([
      { customerName: "Bea" },
      { customerName: "Ana" },
    ])
  })
})

it("counts merged spellings as one owing customer", async () => {
  const source = await seller.addOrder({ customerName: "Anna" })
  const target = await seller.addOrder()
  await seller.actions.mergeCustomers(source.customerId, target.customerId)
  expect(await seller.queries.getCustomerTotals().queryFn()).toMatchObject({ owingCount: 1 })
})

describe("findNextUnmessagedCustomer", () => {
  const findNextCustomer = () => seller.queries.findNextUnmessagedCustomer().queryFn()

  beforeEach(async () => {
    await seller.actions.markMessageSent([(await seller.addOrder()).id])
  })

  it("returns null when everyone was messaged", async () => {
    expect(await findNextCustomer()).toBeNull()
  })

  it("returns the unmessaged customer with the earliest deadline", async () => {
    await seller.addOrder({ customerName: "Cleo" })
    await seller.advanceMinutes(1)
    await seller.addOrder({ customerName: "Bea" })
    expect(await findNextCustomer()).toMatchObject({ customerName: "Cleo" })
  })

  it("returns a messaged customer with all orders after a new claim", async () => {
    await seller.addOrder()
    expect((await findNextCustomer())?.orders).toHaveLength(2)
  })
})
