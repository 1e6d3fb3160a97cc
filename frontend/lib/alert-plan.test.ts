import fc from "fast-check"

import { type AlertOrder, MAX_SCHEDULED_ALERTS, planAlerts } from "./alert-plan"

const NOW = Date.parse("2027-01-08T20:00:00.000Z")
const MINUTE_MS = 60_000

function buildOrder(id: string, remainingMs: number, status = "pending") {
  return { id, status, deadlineAt: new Date(NOW + remainingMs).toISOString() }
}

/** Builds orders that are due 10 minutes apart. */
function buildOrders(orderCount: number) {
  return Array.from({ length: orderCount }, (_, index) =>
    buildOrder(`order-${index}`, (index + 1) * 10 * MINUTE_MS),
  )
}

function listKinds(orders: AlertOrder[]) {
  return planAlerts(orders, NOW).map((alert) => alert.kind)
}

describe("planAlerts", () => {
  it("plans a warning 5 minutes before the deadline and an alert at it", () => {
    const order = { ...buildOrder("a", 30 * MINUTE_MS), customerName: "Ana" }
    expect(planAlerts([order], NOW)).toEqual([
      { id: "a", at: NOW + 25 * MINUTE_MS, kind: "warning", order },
      { id: "a", at: NOW + 30 * MINUTE_MS, kind: "late", order },
    ])
  })

  it.each([
    [5 * MINUTE_MS + 1, ["warning", "late"]],
    [5 * MINUTE_MS, ["late"]],
    [1, ["late"]],
    [0, []],
  ])("with %i ms left plans %j", (remainingMs, expected) => {
    expect(listKinds([buildOrder("a", remainingMs)])).toEqual(expected)
  })

  it.each(["paid", "cancelled", "waitlisted"])("plans nothing for a %s order", (status) => {
    expect(planAlerts([buildOrder("a", 30 * MINUTE_MS, status)], NOW)).toEqual([])
  })

  it("keeps every alert when exactly 60 are due", () => {
    expect(listKinds(buildOrders(30))).toEqual(Array(30).fill(["warning", "late"]).flat())
  })

  it("drops later warnings before it merges any deadline", () => {
    expect(listKinds(buildOrders(31)).slice(40)).toEqual(Array(11).fill("late"))
  })

  it("keeps the soonest alerts unchanged above the limit", () => {
    expect(planAlerts(buildOrders(80), NOW).slice(0, 40)).toEqual(planAlerts(buildOrders(20), NOW))
  })

  it("merges later deadlines into even groups that fire at their last deadline", () => {
    expect(planAlerts(buildOrders(80), NOW).slice(40)).toEqual(
      Array.from({ length: 20 }, (_, index) => ({
        id: `summary-${index}`,
        at: NOW + (230 + index * 30) * MINUTE_MS,
        kind: "summary",
        orderCount: 3,
      })),
    )
  })
})

describe("planAlerts for 0 to 500 orders", () => {
  const ordersArbitrary = fc
    .array(
      fc.record({
        // Whole minutes make many deadlines coincide.
        remainingMinutes: fc.integer({ min: -30, max: 240 }),
        status: fc.oneof(
          { arbitrary: fc.constant("pending"), weight: 9 },
          fc.constantFrom("paid", "cancelled", "waitlisted"),
        ),
      }),
      { maxLength: 500, size: "max" },
    )
    .map((rows) =>
      rows.map(({ remainingMinutes, status }, index) =>
        buildOrder(`order-${index}`, remainingMinutes * MINUTE_MS, status),
      ),
    )

  function assertProperty(check: (orders: AlertOrder[]) => void) {
    fc.assert(fc.property(ordersArbitrary, check), {
      seed: 1,
      numRuns: 200,
      examples: [[[]], [buildOrders(500)]],
    })
  }

  it("stays within the limit", () => {
    assertProperty((orders) => {
      expect(planAlerts(orders, NOW).length).toBeLessThanOrEqual(MAX_SCHEDULED_ALERTS)
    })
  })

  it("announces every future deadline once, and never early", () => {
    assertProperty((orders) => {
      const deadlines = orders
        .filter((order) => order.status === "pending")
        .map((order) => Date.parse(order.deadlineAt))
        .filter((deadline) => deadline > NOW)
        .sort((first, second) => first - second)
      const announcementTimes = planAlerts(orders, NOW)
        .filter((alert) => alert.kind !== "warning")
        .flatMap((alert) => Array(alert.kind === "summary" ? alert.orderCount : 1).fill(alert.at))

      expect(announcementTimes).toHaveLength(deadlines.length)
      expect(deadlines.filter((deadline, index) => announcementTimes[index] < deadline)).toEqual([])
    })
  })

  it("names only pending orders", () => {
    assertProperty((orders) => {
      const namedOrders = planAlerts(orders, NOW).flatMap((alert) =>
        alert.kind === "summary" ? [] : alert.order,
      )
      expect(namedOrders.filter((order) => order.status !== "pending")).toEqual([])
    })
  })

  it("does not depend on the order of the input", () => {
    assertProperty((orders) => {
      expect(planAlerts([...orders].reverse(), NOW)).toEqual(planAlerts(orders, NOW))
    })
  })
})
