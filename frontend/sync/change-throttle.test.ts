import { createChangeThrottle } from "./change-throttle"

function reportChanges(times: number[]) {
  let now = 0
  const deliveryTimes: number[] = []
  const throttle = createChangeThrottle(
    () => deliveryTimes.push(now),
    () => now,
  )
  for (now of times) throttle.reportChange()
  return { throttle, deliveryTimes }
}

it("delivers at most one change a second", () => {
  expect(reportChanges([0, 400, 999, 1_000, 1_500]).deliveryTimes).toEqual([0, 1_000])
})

it("flushes a held change once", () => {
  const { throttle, deliveryTimes } = reportChanges([0, 400])
  throttle.flushChange()
  throttle.flushChange()
  expect(deliveryTimes).toEqual([0, 400])
})
