import type { Socket, SocketHandlers } from "@/services/services"

export function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url)
  socket.onopen = () => handlers.onOpen()
  socket.onmessage = (event) => handlers.onMessage(String(event.data))
  // Every error event is followed by a close event.
  socket.onclose = () => handlers.onClose()
  return socket
}
