import { saveCustomers } from "@/db/records"
import { buildCustomer, getTimestampAt } from "@/test/factories"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
  const customers = Array.from({ length: 120 }, (_, index) =>
    buildCustomer({ id: `c${index}`, name: `Maria ${index}`, lastUsedAt: getTimestampAt(index) }),
  )
  await seller.database.write((tx) => saveCustomers(tx, customers))
})

async function searchNames(query: string) {
  return (await seller.queries.searchCustomers(query, 2).queryFn()).map(({ name }) => name)
}

it("returns the most recent of many matches", async () => {
  expect(await searchNames("ria")).toEqual(["Maria 119", "Maria 118"])
})

it("returns the most recent of a few matches", async () => {
  expect(await searchNames("ria 2")).toEqual(["Maria 29", "Maria 28"])
})

it("finds a renamed customer by the new name only", async () => {
  await seller.actions.editCustomer("c119", { name: "Bea" })
  expect([await searchNames("ea"), await searchNames("119")]).toEqual([["Bea"], []])
})
