import { act, renderHookAsync } from "@testing-library/react-native"
import type { ReactNode } from "react"

import { createFakeServices } from "@/test/fake-services"

import { AppStoresProvider, useSnackbarStore } from "./app-stores-provider"
import { useAsyncAction } from "./use-async-action"

beforeEach(() => jest.useFakeTimers())
afterEach(() => {
  jest.restoreAllMocks()
  jest.useRealTimers()
})

function Providers({ children }: { children: ReactNode }) {
  return <AppStoresProvider services={createFakeServices()}>{children}</AppStoresProvider>
}

function renderAction(action: () => Promise<unknown>) {
  return renderHookAsync(
    () => ({ ...useAsyncAction(action), notice: useSnackbarStore((state) => state.notice) }),
    { wrapper: Providers },
  )
}

it("ignores the second tap of a double tap", async () => {
  const action = jest.fn(async () => {})
  const { result } = await renderAction(action)
  await act(async () => {
    result.current.run()
    result.current.run()
  })
  expect(action).toHaveBeenCalledTimes(1)
})

describe("a failure", () => {
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation())

  it("becomes a notice in the seller's words", async () => {
    const { result } = await renderAction(() => Promise.reject(new Error("SQLITE_FULL")))
    await act(async () => result.current.run())
    expect(result.current.notice).toEqual({
      kind: "error",
      text: expect.stringContaining("Couldn’t save that"),
    })
  })

  it("allows another attempt", async () => {
    const action = jest.fn().mockRejectedValue(new Error("SQLITE_FULL"))
    const { result } = await renderAction(action)
    await act(async () => result.current.run())
    await act(async () => result.current.run())
    expect(action).toHaveBeenCalledTimes(2)
  })
})
