import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"

import { network } from "./network"

jest.mock("expo-network")

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])("for %j, isConnected is %p", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state)
  expect(await network.isConnected()).toBe(expected)
})

it("reports a lost connection", () => {
  const listener = jest.fn()
  network.subscribe(listener)
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false })
  expect(listener).toHaveBeenCalledWith(false)
})

it("removes the subscription on unsubscribe", () => {
  const remove = jest.fn()
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove })
  const unsubscribe = network.subscribe(jest.fn())
  unsubscribe()
  expect(remove).toHaveBeenCalled()
})
