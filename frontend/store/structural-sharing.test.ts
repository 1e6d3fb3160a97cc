import { reuseUnchangedRows } from "./structural-sharing"

it("reuses a row that moved to another index", () => {
  const row = { id: "a", names: ["Ana"] }
  const rows = reuseUnchangedRows([row], [{ id: "b" }, { id: "a", names: ["Ana"] }])
  expect(rows).toContain(row)
})

it("takes the new value of a changed row", () => {
  const rows = reuseUnchangedRows([{ id: "a", price: 1 }], [{ id: "a", price: 2 }])
  expect(rows).toEqual([{ id: "a", price: 2 }])
})

it("reuses an unchanged list", () => {
  const previous = [{ id: "a" }, { id: "b" }]
  expect(reuseUnchangedRows(previous, [{ id: "a" }, { id: "b" }])).toBe(previous)
})

it("takes the new order of the same rows", () => {
  expect(reuseUnchangedRows(["a", "b"], ["b", "a"])).toEqual(["b", "a"])
})
