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
    const { data, error } = await client.POST("/sync", {
      headers: await this.getHeaders(),
      body: { cursor: null, changes },
    })
    if (error) throw new Error(`POST /sync failed: ${JSON.stringify(error)}`)
    return data.records
  }

  /** Also revokes the tokens of every phone. */
  async setPassword(password: string): Promise<void> {
    const { error } = await client.PUT("/account/password", {
      headers: await this.getHeaders(),
      body: { code: await this.requestCode(), password },
    })
    if (error) throw new Error(`PUT /account/password failed: ${error.message}`)
  }

  private async getHeaders(): Promise<{ Authorization: string }> {
    this.accessToken ??= await this.signIn()
    return { Authorization: `Bearer ${this.accessToken}` }
  }

  private requestCode(): Promise<string> {
    const { email } = this
    return receiveCode(email, () => client.POST("/auth/code", { body: { email } }))
  }

  private async signIn(): Promise<string> {
    const { email } = this
    const code = await this.requestCode()
    const { data, error } = await client.POST("/auth/verify", { body: { email, code } })
    if (error) throw new Error(`POST /auth/verify failed: ${error.message}`)
    return data.accessToken
  }
}
