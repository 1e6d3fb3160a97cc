import type { Socket, SocketHandlers } from "@/services/services"

import type { FakeAccounts } from "./fake-accounts"
import type { Schemas } from "./responses"

type Subscription = { accessToken: string; sequence: number | null }

const HEARTBEAT_INTERVAL_MS = 20_000

/** The in-memory server's `/sync/updates`. */
export class FakeSockets {
  readonly subscriptions = new Map<SocketHandlers, Subscription>()

  constructor(
    private readonly accounts: FakeAccounts,
    private readonly isReachable: () => boolean,
  ) {}

  openSocket(handlers: SocketHandlers): Socket {
    const heartbeatTimer = setInterval(() => this.sendFrame(handlers, true), HEARTBEAT_INTERVAL_MS)
    void Promise.resolve().then(this.isReachable() ? handlers.onOpen : handlers.onClose)
    return {
      send: (data) => {
        const { accessToken }: Schemas["UpdatesAuthFrame"] = JSON.parse(data)
        this.subscriptions.set(handlers, { accessToken, sequence: null })
        this.sendFrame(handlers, false)
      },
      close: () => {
        clearInterval(heartbeatTimer)
        this.subscriptions.delete(handlers)
      },
    }
  }

  /** Reports changes, and closes the sockets whose tokens were revoked. */
  notifySubscribers(): void {
    for (const handlers of [...this.subscriptions.keys()]) this.sendFrame(handlers, false)
  }

  private sendFrame(handlers: SocketHandlers, isHeartbeatDue: boolean): void {
    const subscription = this.subscriptions.get(handlers)
    if (!subscription) return
    const authSession = this.accounts.findAuthSession(subscription.accessToken, "access")
    if (!authSession || !this.isReachable()) {
      this.subscriptions.delete(handlers)
      return handlers.onClose()
    }

    const previousSequence = subscription.sequence
    subscription.sequence = authSession.seller.records.latestSequence
    const sendMessage = (frame: Schemas["UpdatesFrame"]) =>
      handlers.onMessage(JSON.stringify(frame))
    if (previousSequence === null) sendMessage({ type: "ready" })
    else if (previousSequence !== subscription.sequence) sendMessage({ type: "changed" })
    else if (isHeartbeatDue) sendMessage({ type: "heartbeat" })
  }
}
