import { randomUUID } from "node:crypto"
import createClient from "openapi-fetch"

import type { components, paths } from "@/services/api/schema.generated"

import { API_URL } from "./environment"
import { receiveCode } from "./mailbox"

type Schemas = components["schemas"]

const client = createClient<paths>({ baseUrl: API_URL })

/** A new seller, reached through the HTTP API as another phone would. */
export class ServerAccount {
  readonly email = `seller-${randomUUID().slice(0, 8)}@example.com`
  private accessToken: string | undefined

  /** Pushes `changes` and returns the first page of what the server then holds. */
  async syncRecords(changes: Schemas["SyncChanges"] = {}): Promise<Schemas["SyncRecords"]> {
    this.accessToken ??= await this.signIn()
    const { data, error } = await client.POST("/sync", {
      headers: { Authorization: `Bearer ${this.accessToken}` },
      body: { cursor: null, changes },
    })
    if (error) throw new Error(`POST /sync failed: ${JSON.stringify(error)}`)
    return data.records
  }

  private async signIn(): Promise<string> {
    const { email } = this
    const code = await receiveCode(email, () => client.POST("/auth/code", { body: { email } }))
    const { data, error } = await client.POST("/auth/verify", { body: { email, code } })
    if (error) throw new Error(`POST /auth/verify failed: ${error.message}`)
    return data.accessToken
  }
}
