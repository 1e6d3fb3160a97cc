import { fireEvent, render, screen } from "@testing-library/react-native"

import { RowKeyContext, Tappable } from "./tappable"

it.each([
  ["delivers a press on a row that kept its order", "order-1", 1],
  ["drops a press on a row that was reused for another order", "order-2", 0],
])("%s", (_title, releasedRowKey, expectedCallCount) => {
  const onPress = jest.fn()
  const buildRow = (rowKey: string) => (
    <RowKeyContext value={rowKey}>
      <Tappable onPress={onPress} />
    </RowKeyContext>
  )
  render(buildRow("order-1"))
  fireEvent(screen.getByRole("button"), "pressIn")
  screen.rerender(buildRow(releasedRowKey))
  fireEvent.press(screen.getByRole("button"))
  expect(onPress).toHaveBeenCalledTimes(expectedCallCount)
})
