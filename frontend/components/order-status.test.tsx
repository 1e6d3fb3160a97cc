import { act, renderAsync, screen } from "@testing-library/react-native"
import { Profiler } from "react"
import { Text } from "react-native"

import { AppStoresProvider } from "@/providers/app-stores-provider"
import { ClockProvider } from "@/providers/clock-provider"
import { ScreenProvider } from "@/providers/screen-provider"
import { buildOrder, MINUTE_MS, START_TIME } from "@/test/factories"
import { createFakeServices } from "@/test/fake-services"

import { StatusText, useStatusColor } from "./order-status"

beforeEach(() => jest.useFakeTimers({ now: START_TIME }))
afterEach(() => jest.useRealTimers())

async function renderCountdown(isVisible: boolean) {
  const order = buildOrder()
  const services = createFakeServices()
  const onCommit = jest.fn()
  const Parent = jest.fn(function Parent() {
    return (
      <Text aria-label={useStatusColor(order)}>
        <StatusText order={order} />
      </Text>
    )
  })
  await renderAsync(
    <AppStoresProvider services={services}>
      <ClockProvider>
        <ScreenProvider isVisible={isVisible}>
          <Profiler id="order" onRender={onCommit}>
            <Parent />
          </Profiler>
        </ScreenProvider>
      </ClockProvider>
    </AppStoresProvider>,
  )
  jest.clearAllMocks()
  return { services, onCommit, Parent }
}

it("re-renders the countdown and not its parent on a tick", async () => {
  const { Parent } = await renderCountdown(true)
  act(() => jest.advanceTimersByTime(1000))
  expect(screen.getByText("29:59 left")).toBeOnTheScreen()
  expect(Parent).not.toHaveBeenCalled()
})

it("renders nothing on a tick while the screen is hidden", async () => {
  const { onCommit } = await renderCountdown(false)
  act(() => jest.advanceTimersByTime(5000))
  expect(onCommit).not.toHaveBeenCalled()
})

it("recomputes the countdown on resume without waiting for a tick", async () => {
  const { services } = await renderCountdown(true)
  act(() => services.controls.isInForeground.setState(false))
  jest.setSystemTime(START_TIME + 33 * MINUTE_MS)
  act(() => services.controls.isInForeground.setState(true))
  expect(screen.getByLabelText("red")).toHaveTextContent("Late 3 min")
})
