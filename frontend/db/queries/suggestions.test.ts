import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

const getSuggestions = () => seller.queries.getItemSuggestions(seller.session.id).queryFn()

describe("getItemSuggestions", () => {
  it.each([
    ["A1", []],
    ["A13", ["A12"]],
    ["A4", ["A2", "A3", "A1"]],
  ])("suggests %s after the codes %j", async (nextItemCode, itemCodes) => {
    for (const itemCode of itemCodes) await seller.addOrder({ itemCode })
    expect(await getSuggestions()).toMatchObject({ nextItemCode })
  })

  it("suggests each recent price once, in ascending order", async () => {
    for (const priceMinor of [1500, 500, 1500, 1000]) await seller.addOrder({ priceMinor })
    expect(await getSuggestions()).toMatchObject({ recentPricesMinor: [500, 1000, 1500] })
  })
})

describe("findMatchingHolder", () => {
  it.each([
    ["Red jacket", "red JACKET"],
    ["Silk scarf", ""],
  ])("returns the holder of %s for the description %j", async (itemDescription, description) => {
    await seller.addOrder({ itemDescription: "Red jacket", itemCode: "A1" })
    await seller.addOrder({ itemDescription: "Silk scarf", itemCode: "A2" })
    expect(
      await seller.queries.findMatchingHolder(seller.session.id, description).queryFn(),
    ).toMatchObject({ itemDescription })
  })
})
