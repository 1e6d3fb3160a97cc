import { File } from "expo-file-system"

import { createTransport } from "./transport"

const transport = createTransport("https://api.example.com")

it("passes the URL and the abort signal to the global fetch", async () => {
  globalThis.fetch = jest.fn()
  const init = { method: "POST", signal: new AbortController().signal }
  await transport.fetch("https://api.example.com/sync", init)
  expect(fetch).toHaveBeenCalledWith("https://api.example.com/sync", init)
})

it("wraps a PNG form part in an expo-file-system File", async () => {
  expect(await transport.createPngFormPart("iVBORw==")).toBeInstanceOf(File)
})

describe("openSocket", () => {
  function openMockSocket() {
    const socket: Record<string, (event?: object) => void> = {}
    const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() }
    Object.assign(globalThis, { WebSocket: jest.fn(() => socket) })
    transport.openSocket("wss://api.example.com/updates", handlers)
    return { socket, handlers }
  }

  it("connects to url", () => {
    openMockSocket()
    expect(WebSocket).toHaveBeenCalledWith("wss://api.example.com/updates")
  })

  it("reports the open event", () => {
    const { socket, handlers } = openMockSocket()
    socket.onopen?.()
    expect(handlers.onOpen).toHaveBeenCalled()
  })

  it("reports the data of a message", () => {
    const { socket, handlers } = openMockSocket()
    socket.onmessage?.({ data: '{"type":"changed"}' })
    expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"changed"}')
  })

  it("reports the close event", () => {
    const { socket, handlers } = openMockSocket()
    socket.onclose?.()
    expect(handlers.onClose).toHaveBeenCalled()
  })
})
