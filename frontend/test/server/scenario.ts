// Importing this module gives each test fake time, and ends its phones afterwards.
import type { Order } from "@/lib/records"
import type { OrderInput } from "@/lib/validation"

import { SIGN_IN_CODE } from "./fake-accounts"
import { FakeServer, getRoute } from "./fake-server"
import { installFakeTime, uninstallFakeTime, waitUntilIdle } from "./fake-time"
import type { Schemas } from "./responses"
import { TestPhone } from "./test-phone"

type Interceptor = (forwardRequest: () => Promise<Response>) => Promise<Response>

export const EMAIL = "seller@example.com"

const phones: ScenarioPhone[] = []

beforeEach(installFakeTime)
afterEach(async () => {
  for (const phone of phones.splice(0)) await phone.killApp()
  uninstallFakeTime()
})

/** A phone whose requests a test can read and intercept. */
export class ScenarioPhone extends TestPhone {
  requests: { route: string; body: unknown }[] = []
  private readonly interceptors = new Map<string, Interceptor>()

  constructor(server: FakeServer) {
    super({ ...server.transport })
    this.services.transport.fetch = (url, init) => {
      const route = getRoute(url, init)
      const interceptor = this.interceptors.get(route) ?? ((forwardRequest) => forwardRequest())
      this.interceptors.delete(route)
      this.requests.push({ route, body: init.body })
      return interceptor(() => server.transport.fetch(url, init))
    }
    phones.push(this)
  }

  listRoutes(): string[] {
    return this.requests.map(({ route }) => route)
  }

  listSyncRequests(): Schemas["SyncRequest"][] {
    const requests = this.requests.filter(({ route }) => route === "POST /sync")
    return requests.map(({ body }) => JSON.parse(String(body)))
  }

  interceptNextRequest(route: string, interceptor: Interceptor): void {
    this.interceptors.set(route, interceptor)
  }

  /** Runs `task` after the server has handled the next request, before its response arrives. */
  runDuringNextRequest(route: string, task: () => unknown): void {
    this.interceptNextRequest(route, async (forwardRequest) => {
      const response = await forwardRequest()
      await task()
      return response
    })
  }

  dropNextResponse(route: string): void {
    this.runDuringNextRequest(route, () => Promise.reject(new Error("Network request failed")))
  }

  async signIn(email = EMAIL): Promise<void> {
    await this.account.requestCode(email)
    await this.account.signInWithCode(email, SIGN_IN_CODE)
    await waitUntilIdle()
  }

  async createOrder(fields: Partial<OrderInput> = {}): Promise<Order> {
    const { actions } = this.store
    const session = await actions.startSession("Live")
    const input = { itemCode: null, itemDescription: "Red jacket", priceMinor: 1500, ...fields }
    const result = await actions.createOrder(
      session.id,
      { customerName: "Ana", phone: null, ...input },
      "allow",
    )
    if (result.outcome !== "saved") throw new Error(`Expected outcome saved, got ${result.outcome}`)
    await waitUntilIdle()
    return result.order
  }
}

export async function launchPhone(server = new FakeServer()) {
  const phone = new ScenarioPhone(server)
  await phone.launchApp()
  return { server, phone }
}

/** The phone has finished a small first sync, and its request log is empty. */
export async function signInPhone(server = new FakeServer()) {
  const { phone } = await launchPhone(server)
  await phone.signIn()
  phone.requests = []
  return { server, phone, records: server.getRecords(EMAIL) }
}

export async function signInTwoPhones() {
  const scenario = await signInPhone()
  return { ...scenario, otherPhone: (await signInPhone(scenario.server)).phone }
}

export async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs)
  await waitUntilIdle()
}
