import { createHash } from "node:crypto"

import type { Transport } from "@/services/services"

import { FakeAccounts, type FakeAuthSession } from "./fake-accounts"
import { FakeSockets } from "./fake-sockets"
import { RouteError, type Schemas } from "./responses"
import type { SellerRecords } from "./seller-records"

/** "slow" delays each response, "down" fails each connection and "refusing" answers 503. */
export type ServerMode = "up" | "slow" | "down" | "refusing"

export async function createPngFormPart(pngBase64: string): Promise<Blob> {
  return new File([Buffer.from(pngBase64, "base64")], "qr.png", { type: "image/png" })
}

/** Returns, for example, "POST /sync". */
export function getRoute(url: string, init: RequestInit): string {
  return `${init.method} ${new URL(url).pathname}`
}

async function saveQrImage(records: SellerRecords, body: RequestInit["body"]) {
  const [file]: unknown[] = (await new Response(body).formData()).getAll("file")
  if (!(file instanceof Blob)) throw new RouteError(422, "invalid_request")
  const bytes = Buffer.from(await file.arrayBuffer())
  if (!bytes.includes("PNG")) throw new RouteError(422, "invalid_image")
  const qrImageHash = createHash("sha256").update(bytes).digest("hex")
  records.qrPngBase64 = bytes.toString("base64")
  records.updateSettings({ qrImageHash })
  return { qrImageHash }
}

/** The API in memory, without rate limits. Its clock is `Date.now()`. */
export class FakeServer {
  mode: ServerMode = "up"
  slowResponseDelayMs = 20_000
  pageSize = 2_000
  readonly accounts = new FakeAccounts()
  readonly sockets = new FakeSockets(this.accounts, () => ["up", "slow"].includes(this.mode))
  readonly transport: Transport = {
    apiUrl: "https://api.example.com",
    fetch: (url, init) => this.handleRequest(getRoute(url, init), init),
    openSocket: (_url, handlers) => this.sockets.openSocket(handlers),
    createPngFormPart,
  }
  private epoch = 0

  getRecords(email: string): SellerRecords {
    return this.accounts.getOrCreateSeller(email).records
  }

  restoreBackup(email: string, backup: SellerRecords): void {
    this.accounts.getOrCreateSeller(email).records = backup.createBackup()
    this.epoch += 1
  }

  private async handleRequest(route: string, init: RequestInit): Promise<Response> {
    const { mode } = this
    if (mode === "down") throw new Error("Network request failed")
    if (mode === "refusing") return new RouteError(503, "database_unavailable").toResponse()
    const response = await this.buildResponse(route, init)
    this.sockets.notifySubscribers()
    if (mode === "slow")
      await new Promise((resolve) => setTimeout(resolve, this.slowResponseDelayMs))
    return response
  }

  private async buildResponse(route: string, init: RequestInit): Promise<Response> {
    try {
      const result = await this.runRoute(route, init)
      if (result === undefined) return new Response(null, { status: 204 })
      return result instanceof Response ? result : Response.json(result)
    } catch (error) {
      if (error instanceof RouteError) return error.toResponse()
      throw error
    }
  }

  private runRoute(route: string, { body, headers }: RequestInit): unknown {
    const { accounts } = this
    if (route === "GET /health") return { status: "ok" }
    if (route === "POST /auth/code") return accounts.issueCode(JSON.parse(String(body)).email)
    if (route === "POST /auth/verify") return accounts.verifyCredentials(JSON.parse(String(body)))
    if (route === "POST /auth/refresh")
      return accounts.refreshTokens(JSON.parse(String(body)).refreshToken)
    const accessToken = new Headers(headers).get("Authorization")?.replace("Bearer ", "") ?? ""
    return this.runBearerRoute(route, body, accounts.authenticateToken(accessToken, "access"))
  }

  private runBearerRoute(
    route: string,
    body: RequestInit["body"],
    authSession: FakeAuthSession,
  ): unknown {
    const { records } = authSession.seller
    switch (route) {
      case "POST /sync":
        return this.syncRecords(records, JSON.parse(String(body)))
      case "POST /auth/sign-out":
        return void this.accounts.authSessions.delete(authSession.id)
      case "PUT /account/password":
        return this.accounts.setPassword(authSession, JSON.parse(String(body)))
      case "DELETE /account":
        return this.accounts.deleteSeller(authSession.seller)
      case "PUT /account/qr-image":
        return saveQrImage(records, body)
      case "GET /account/qr-image":
        if (records.qrPngBase64 === null) throw new RouteError(404, "not_found")
        return new Response(Buffer.from(records.qrPngBase64, "base64"))
      case "DELETE /account/qr-image":
        records.qrPngBase64 = null
        return records.updateSettings({ qrImageHash: null })
      default:
        throw new RouteError(404, "not_found")
    }
  }

  private syncRecords(
    records: SellerRecords,
    { cursor, changes = {} }: Schemas["SyncRequest"],
  ): Schemas["SyncResponse"] {
    const [epoch = this.epoch, sequence = 0] = cursor?.split(".").map(Number) ?? []
    if (epoch !== this.epoch || sequence > records.latestSequence) {
      throw new RouteError(409, "cursor_invalid")
    }
    const pushedIds = records.pushChanges(changes)
    const lastSequence = Math.min(sequence + this.pageSize, records.latestSequence)
    return {
      cursor: `${epoch}.${lastSequence}`,
      hasMore: lastSequence < records.latestSequence,
      serverTime: new Date().toISOString(),
      records: records.readRecords(sequence, lastSequence, pushedIds),
    }
  }
}
