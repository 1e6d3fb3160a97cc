import type { LiveSession } from "@/lib/records"

import type { Scenario } from "../support/scenario"

const DAY_MINUTES = 24 * 60
const NAMES = ["Mateo", "Inés", "Dani", "Ana", "Marisol 🌸", "Tomás", "Bea"]
const ITEMS = [
  "Leather boots",
  "Pleated skirt",
  "Beret",
  "Midi dress",
  "Wide-leg jeans",
  "Tote bag",
]
const PRICES_MINOR = [3000, 900, 600, 1600, 1150, 2400, 1800, 1300]

function addPaidOrders(
  scenario: Scenario,
  session: LiveSession,
  orderCount: number,
  minutesAgo: number,
): void {
  for (let index = 0; index < orderCount; index++) {
    scenario.addOrder(session, {
      customerName: NAMES[index % NAMES.length] ?? "",
      itemDescription: ITEMS[index % ITEMS.length] ?? "",
      itemCode: `A${index + 1}`,
      priceMinor: PRICES_MINOR[index % PRICES_MINOR.length],
      status: "paid",
      minutesLeft: index - orderCount - minutesAgo,
    })
  }
}

function addPastSession(
  scenario: Scenario,
  title: string,
  daysAgo: number,
  paidCount: number,
): LiveSession {
  const minutesAgo = daysAgo * DAY_MINUTES
  const session = scenario.addSession({
    title,
    startedAt: scenario.getTimestamp(-minutesAgo - 108),
    endedAt: scenario.getTimestamp(-minutesAgo),
  })
  addPaidOrders(scenario, session, paidCount, minutesAgo)
  return session
}

/** Adds a stream in progress and four past ones. Returns the latest past session. */
export function addSampleStream(scenario: Scenario): LiveSession {
  scenario.addCustomer("Ana", "+12025550143")
  const session = scenario.addSession()
  const messageSentAt = scenario.getTimestamp(-14)
  const jacket = { itemCode: "A12", itemDescription: "Red jacket", priceMinor: 1500 }

  const lateOrder = scenario.addOrder(session, {
    ...jacket,
    customerName: "Ana",
    minutesLeft: -3,
    extensionsCount: 1,
    messageSentAt,
  })
  scenario.addEvent(lateOrder, "messaged", messageSentAt)
  scenario.addEvent(lateOrder, "extended", scenario.getTimestamp(-13), 10)
  for (const fields of [
    { ...jacket, customerName: "Bea", status: "waitlisted", minutesLeft: -2 },
    {
      customerName: "@lu.thrifts",
      itemCode: "A15",
      itemDescription: "Linen shirt, size M",
      priceMinor: 850,
      minutesLeft: 7.2,
    },
    {
      customerName: "Ana",
      itemCode: "A17",
      itemDescription: "Silk scarf",
      priceMinor: 500,
      minutesLeft: 12.7,
      messageSentAt,
    },
    {
      customerName: "Marisol 🌸",
      itemCode: "A18",
      itemDescription: "Vintage denim overalls with patches",
      priceMinor: 2200,
      minutesLeft: 21.1,
    },
    {
      customerName: "Dani",
      itemCode: "A19",
      itemDescription: "Knit cardigan",
      priceMinor: 1200,
      minutesLeft: 28.5,
    },
    {
      customerName: "Mara",
      itemCode: "A13",
      itemDescription: "Corduroy cap",
      status: "cancelled",
      cancelReason: "Didn’t pay",
      minutesLeft: -4,
    },
  ] as const) {
    scenario.addOrder(session, fields)
  }
  addPaidOrders(scenario, session, 11, 5)

  addPastSession(scenario, "Holiday dresses", 17, 63)
  addPastSession(scenario, "Denim night", 10, 56)
  addPastSession(scenario, "Winter coats", 6, 19)
  return addPastSession(scenario, "Tuesday live", 3, 36)
}
