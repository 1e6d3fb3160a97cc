import type { Transport } from "@/services/services"
import { getRoute } from "@/test/server/fake-server"

type Exchange = {
  sendRequest(): Promise<Response>
  /** Set once the server has handled the request. */
  response?: Response
  resolve(response: Response): void
  reject(error: Error): void
}

const SIGN_IN_ROUTES = ["POST /auth/code", "POST /auth/verify"]

/** One phone's network. It holds each request, and then its response, until a step moves it. */
export class FaultyLink {
  readonly transport: Transport
  private readonly exchanges: Exchange[] = []

  constructor(serverTransport: Transport) {
    this.transport = {
      ...serverTransport,
      fetch: (url, init) => {
        // Without its signal, a request can still reach the server after the phone gave up on it.
        const sendRequest = () => serverTransport.fetch(url, { ...init, signal: null })
        if (SIGN_IN_ROUTES.includes(getRoute(url, init))) return sendRequest()
        return new Promise((resolve, reject) =>
          this.exchanges.push({ sendRequest, resolve, reject }),
        )
      },
    }
  }

  get isIdle(): boolean {
    return this.exchanges.length === 0
  }

  /** Moves the oldest exchange on: its request to the server, or its response to the phone. */
  async deliverMessage(): Promise<void> {
    const [exchange] = this.exchanges
    if (exchange?.response) this.exchanges.shift()?.resolve(exchange.response)
    else await this.deliverRequest()
  }

  async deliverRequest(): Promise<void> {
    const [exchange] = this.exchanges
    if (exchange) exchange.response ??= await exchange.sendRequest()
  }

  /** Loses the oldest exchange's request or, if the server has handled that, its response. */
  dropMessage(): void {
    this.exchanges.shift()?.reject(new Error("Network request failed"))
  }
}
