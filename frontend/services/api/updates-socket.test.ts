import type { SocketHandlers } from "@/services/services"
import { FakeServer } from "@/test/server/fake-server"
import { advanceTime } from "@/test/server/scenario"

import { HEARTBEAT_TIMEOUT_MS, subscribeToUpdates } from "./updates-socket"

async function createSubscription(getAccessToken = async () => "token") {
  const send = jest.fn()
  const close = jest.fn()
  const openSocket = jest.fn((_url: string, _handlers: SocketHandlers) => ({ send, close }))
  const listeners = { onReady: jest.fn(), onChange: jest.fn(), onDisconnect: jest.fn() }
  const transport = { ...new FakeServer().transport, openSocket }
  const unsubscribe = subscribeToUpdates({ transport, getAccessToken, ...listeners })
  await advanceTime(0)
  const handlers = openSocket.mock.lastCall?.[1]
  return { ...listeners, send, close, openSocket, handlers, unsubscribe }
}

it("sends the access token in the first frame and not in the URL", async () => {
  const { openSocket, handlers, send } = await createSubscription()
  handlers?.onOpen()
  expect(openSocket).toHaveBeenCalledWith("wss://api.example.com/sync/updates", handlers)
  expect(send).toHaveBeenCalledWith('{"accessToken":"token"}')
})

it("reports ready and changed frames, and ignores others", async () => {
  const { handlers, onReady, onChange } = await createSubscription()
  for (const frame of ['{"type":"ready"}', '{"type":"changed"}', '{"type":"other"}', "{"]) {
    handlers?.onMessage(frame)
  }
  expect(onReady).toHaveBeenCalledTimes(1)
  expect(onChange).toHaveBeenCalledTimes(1)
})

it("reconnects when the server closes the socket", async () => {
  const { openSocket, handlers } = await createSubscription()
  handlers?.onClose()
  await advanceTime(1_000)
  expect(openSocket).toHaveBeenCalledTimes(2)
})

it("replaces a socket whose heartbeats stop", async () => {
  const { openSocket, close } = await createSubscription()
  await advanceTime(HEARTBEAT_TIMEOUT_MS + 1_000)
  expect(close).toHaveBeenCalledTimes(1)
  expect(openSocket).toHaveBeenCalledTimes(2)
})

it("keeps a socket that receives heartbeats", async () => {
  const { handlers, close } = await createSubscription()
  await advanceTime(HEARTBEAT_TIMEOUT_MS - 1)
  handlers?.onMessage('{"type":"heartbeat"}')
  await advanceTime(HEARTBEAT_TIMEOUT_MS - 1)
  expect(close).not.toHaveBeenCalled()
})

it("retries when the token cannot be refreshed", async () => {
  const getAccessToken = jest.fn(async () => "token").mockRejectedValueOnce(new Error("Offline"))
  const { openSocket } = await createSubscription(getAccessToken)
  await advanceTime(1_000)
  expect(openSocket).toHaveBeenCalledTimes(1)
})

it("does not reconnect after unsubscribing", async () => {
  const { openSocket, handlers, unsubscribe } = await createSubscription()
  unsubscribe()
  handlers?.onClose()
  await advanceTime(2 * HEARTBEAT_TIMEOUT_MS)
  expect(openSocket).toHaveBeenCalledTimes(1)
})
