import { buildSessionChanges, MERGE_CASES } from "@/test/server/sample-records"

import { MAX_UNSPLIT_RECORD_COUNT, splitRecords } from "./record-chunks"

function buildPage(orderCount: number) {
  return { ...buildSessionChanges(orderCount), settings: null, events: [], deletedOrderIds: [] }
}

it("puts each pulled record of a large page in exactly one chunk", () => {
  const page = buildPage(MAX_UNSPLIT_RECORD_COUNT + 7)
  const { chunks, remainder } = splitRecords(page, [])
  expect(chunks.flatMap((chunk) => chunk.orders)).toEqual(page.orders)
  expect(remainder.orders).toEqual([])
})

it("leaves a pushed record for the transaction that acknowledges it", () => {
  const session = MERGE_CASES.defaults.sessions
  const { chunks, remainder } = splitRecords(buildPage(MAX_UNSPLIT_RECORD_COUNT), [
    { recordType: "session", recordId: session.id, revision: 1 },
  ])
  expect(chunks.flatMap((chunk) => chunk.sessions)).toEqual([])
  expect(remainder).toMatchObject({ sessions: [session], orders: [] })
})
