import { buildOrder } from "@/test/factories"

import { getCollectedPercent, getItemLabel, getStatusColor } from "./order-rules"

it.each([
  ["pending", "yellow", -1],
  ["pending", "red", 0],
  ["paid", "green", 1],
  ["cancelled", "grey", 1],
  ["waitlisted", "grey", 1],
] as const)("colors a %s order %s at %d ms from its deadline", (status, expected, offsetMs) => {
  const order = buildOrder({ status })
  expect(getStatusColor(order, Date.parse(order.deadlineAt) + offsetMs)).toBe(expected)
})

it("shows a code once when it is also the description", () => {
  expect(getItemLabel({ itemCode: "A12", itemDescription: "A12" })).toBe("A12")
})

it.each([
  [0, 0, 0],
  [99, 9999, 1],
  [100, 500, 0],
])(
  "reports %d percent collected for %d paid and %d pending",
  (expected, paidMinor, pendingMinor) => {
    expect(getCollectedPercent(paidMinor, pendingMinor)).toBe(expected)
  },
)
