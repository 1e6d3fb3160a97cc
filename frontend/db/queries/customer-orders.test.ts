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
