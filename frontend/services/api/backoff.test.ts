import { getRetryDelayMs } from "./backoff"

afterEach(() => void jest.restoreAllMocks())

it("doubles the delay up to 30 seconds", () => {
  jest.spyOn(Math, "random").mockReturnValue(1)
  expect([1, 2, 3, 6, 5_000].map(getRetryDelayMs)).toEqual([1_000, 2_000, 4_000, 30_000, 30_000])
})

it("shortens the delay by a random part of at most half", () => {
  jest.spyOn(Math, "random").mockReturnValue(0)
  expect(getRetryDelayMs(3)).toBe(2_000)
})
