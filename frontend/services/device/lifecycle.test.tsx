import { AppState } from "react-native"

import { lifecycle } from "./lifecycle"

const remove = jest.fn()
const addEventListener = jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove })

it.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
] as const)("in the %s state, isInForeground is %p", (state, expected) => {
  AppState.currentState = state
  expect(lifecycle.isInForeground()).toBe(expected)
})

it("reports every state change except inactive", () => {
  const listener = jest.fn()
  lifecycle.subscribe(listener)
  for (const state of ["inactive", "background", "active"] as const) {
    addEventListener.mock.lastCall?.[1](state)
  }
  expect(listener.mock.calls).toEqual([[false], [true]])
})

it("removes the subscription on unsubscribe", () => {
  const unsubscribe = lifecycle.subscribe(jest.fn())
  unsubscribe()
  expect(remove).toHaveBeenCalled()
})
