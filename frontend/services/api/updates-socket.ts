import type { Socket, Transport, Unsubscribe } from "@/services/services"

import { getRetryDelayMs } from "./backoff"
import type { components } from "./schema.generated"

type Schemas = components["schemas"]

type UpdatesOptions = {
  transport: Transport
  getAccessToken(): Promise<string>
  onReady(): void
  onChange(): void
  /** A connection that was ready has ended, possibly because its token was revoked. */
  onDisconnect(): void
}

/** The server sends a heartbeat every 20 seconds. */
export const HEARTBEAT_TIMEOUT_MS = 45_000

function parseFrameType(data: string): Schemas["UpdatesFrame"]["type"] | null {
  try {
    const frame: Schemas["UpdatesFrame"] = JSON.parse(data)
    return frame.type
  } catch {
    return null
  }
}

/** Keeps a connection to `/sync/updates`, and reconnects with backoff, until unsubscribed. */
export function subscribeToUpdates(options: UpdatesOptions): Unsubscribe {
  const { transport, getAccessToken, onReady, onChange, onDisconnect } = options
  const url = `${transport.apiUrl.replace(/^http/, "ws")}/sync/updates`
  let currentSocket: Socket | null = null
  let timer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isReady = false
  let isSubscribed = true

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer)
    if (isSubscribed) timer = setTimeout(callback, delayMs)
  }

  function closeSocket(): void {
    const socket = currentSocket
    currentSocket = null
    socket?.close()
  }

  function scheduleReconnect(): void {
    closeSocket()
    failureCount += 1
    restartTimer(connectSocket, getRetryDelayMs(failureCount))
    if (isReady) onDisconnect()
    isReady = false
  }

  function handleFrame(data: string): void {
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS)
    const type = parseFrameType(data)
    if (type === "changed") onChange()
    if (type === "ready") {
      isReady = true
      failureCount = 0
      onReady()
    }
  }

  function openSocket(accessToken: string): void {
    if (!isSubscribed) return
    const authFrame: Schemas["UpdatesAuthFrame"] = { accessToken }
    // A socket can still deliver events after it was replaced.
    const socket: Socket = transport.openSocket(url, {
      onOpen() {
        if (socket === currentSocket) socket.send(JSON.stringify(authFrame))
      },
      onMessage(data) {
        if (socket === currentSocket) handleFrame(data)
      },
      onClose() {
        if (socket === currentSocket) scheduleReconnect()
      },
    })
    currentSocket = socket
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS)
  }

  function connectSocket(): void {
    getAccessToken().then(openSocket).catch(scheduleReconnect)
  }

  connectSocket()
  return () => {
    isSubscribed = false
    clearTimeout(timer)
    closeSocket()
  }
}
