import { jwtDecode } from "jwt-decode"

import type { Credentials } from "@/services/api/gateway"

import { RouteError, type Schemas } from "./responses"
import { SellerRecords } from "./seller-records"

export type Seller = { id: string; email: string; password: string | null; records: SellerRecords }

export type FakeAuthSession = { id: string; seller: Seller; generation: number }

type TokenRole = "access" | "refresh"

type Claims = { sub: string; sid: string; gen: number; aud: TokenRole; exp: number }

/** The code that the in-memory server "mails" for every request. */
export const SIGN_IN_CODE = "123456"

const LIFETIME_SECONDS = { access: 15 * 60, refresh: 90 * 24 * 60 * 60 }

function encodeToken({ id, seller }: FakeAuthSession, gen: number, aud: TokenRole): string {
  const exp = Math.floor(Date.now() / 1000) + LIFETIME_SECONDS[aud]
  const claims: Claims = { sub: seller.id, sid: id, gen, aud, exp }
  return `unsigned.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.`
}

function issueTokens(authSession: FakeAuthSession, generation: number): Schemas["TokenPair"] {
  return {
    accessToken: encodeToken(authSession, generation, "access"),
    refreshToken: encodeToken(authSession, generation, "refresh"),
  }
}

function normalizeEmail(email: string): string {
  if (!email.includes("@")) throw new RouteError(422, "invalid_request")
  return email.trim().toLowerCase()
}

export class FakeAccounts {
  readonly sellersByEmail = new Map<string, Seller>()
  readonly authSessions = new Map<string, FakeAuthSession>()
  private readonly emailsWithCode = new Set<string>()
  private readonly deletedSellerIds = new Set<string>()

  getOrCreateSeller(email: string): Seller {
    const seller = this.sellersByEmail.get(email) ?? {
      id: crypto.randomUUID(),
      email,
      password: null,
      records: new SellerRecords(),
    }
    this.sellersByEmail.set(email, seller)
    return seller
  }

  issueCode(email: string): void {
    this.emailsWithCode.add(normalizeEmail(email))
  }

  verifyCredentials(credentials: Credentials): Schemas["TokenPair"] {
    const email = normalizeEmail(credentials.email)
    const isValid =
      "code" in credentials
        ? this.consumeCode(email, credentials.code)
        : this.sellersByEmail.get(email)?.password === credentials.password
    if (!isValid) throw new RouteError(401, "invalid_credentials")
    const seller = this.getOrCreateSeller(email)
    const authSession = { id: crypto.randomUUID(), seller, generation: 0 }
    this.authSessions.set(authSession.id, authSession)
    return issueTokens(authSession, 0)
  }

  refreshTokens(refreshToken: string): Schemas["TokenPair"] {
    const { sub, gen } = jwtDecode<Claims>(refreshToken)
    if (this.deletedSellerIds.has(sub)) throw new RouteError(401, "account_deleted")
    const authSession = this.authenticateToken(refreshToken, "refresh")
    if (gen < authSession.generation) throw new RouteError(401, "invalid_token")
    authSession.generation = gen
    return issueTokens(authSession, gen + 1)
  }

  findAuthSession(token: string, role: TokenRole): FakeAuthSession | undefined {
    if (token === "") return undefined
    const { sid, aud, exp } = jwtDecode<Claims>(token)
    return aud === role && Date.now() < exp * 1000 ? this.authSessions.get(sid) : undefined
  }

  authenticateToken(token: string, role: TokenRole): FakeAuthSession {
    const authSession = this.findAuthSession(token, role)
    if (!authSession) throw new RouteError(401, "invalid_token")
    return authSession
  }

  setPassword(authSession: FakeAuthSession, { code, password }: Schemas["PasswordRequest"]): void {
    const { seller } = authSession
    if (!this.consumeCode(seller.email, code)) throw new RouteError(403, "invalid_code")
    seller.password = password
    seller.records.updateSettings({ hasPassword: true })
    this.revokeAuthSessions(seller)
    this.authSessions.set(authSession.id, authSession)
  }

  revokeAuthSessions(seller: Seller): void {
    for (const authSession of this.authSessions.values()) {
      if (authSession.seller === seller) this.authSessions.delete(authSession.id)
    }
  }

  deleteSeller(seller: Seller): void {
    this.revokeAuthSessions(seller)
    this.sellersByEmail.delete(seller.email)
    this.deletedSellerIds.add(seller.id)
  }

  private consumeCode(email: string, code: string): boolean {
    return code === SIGN_IN_CODE && this.emailsWithCode.delete(email)
  }
}
