import { readFileSync } from "node:fs"
import path from "node:path"

import type { Customer, LiveSession, Order, OrderEvent } from "@/lib/records"

import type { Schemas } from "./responses"

/** For each key of a push, what its records change in `defaults`. See cases/README.md. */
export type CaseChanges = Record<string, object | (object | string)[]>

type MergeCases = {
  defaults: {
    settings: Schemas["SettingsRecord"]
    sessions: LiveSession
    customers: Customer
    orders: Order
    events: OrderEvent
  }
  setup: CaseChanges
  cases: {
    name: string
    pushes: CaseChanges[]
    expected: CaseChanges
    expectedInvalid?: Schemas["InvalidRecord"][]
  }[]
}

export const MERGE_CASES: MergeCases = JSON.parse(
  readFileSync(path.join(__dirname, "../../../cases/merge.json"), "utf8"),
)

/** PNG files in base64, 1, 2 and 3 pixels wide. */
export const QR_IMAGES = [
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==",
  "iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAAAAADRSSBWAAAAC0lEQVR4nGNgYAAAAAMAAbitOmMAAAAASUVORK5CYII=",
  "iVBORw0KGgoAAAANSUhEUgAAAAMAAAABCAAAAAA+i0toAAAADElEQVR4nGNgYGAAAAAEAAH2FzhVAAAAAElFTkSuQmCC",
] as const

/** Returns a push of one session and one customer with `orderCount` orders. */
export function buildSessionChanges(orderCount: number) {
  const { sessions, customers, orders } = MERGE_CASES.defaults
  return {
    sessions: [sessions],
    customers: [customers],
    orders: Array.from({ length: orderCount }, (): Order => ({
      ...orders,
      id: crypto.randomUUID(),
    })),
  }
}
