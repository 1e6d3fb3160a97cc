import { jwtDecode } from "jwt-decode"

import type { Gateway } from "./gateway"
import { hasErrorCode } from "./request-error"
import type { components } from "./schema.generated"

export type TokenPair = components["schemas"]["TokenPair"]

type TokenClaims = { sub: string; exp: number }

/** The tokens of one sign-in, refreshed on demand. */
export type AuthSession = {
  getTokens(): TokenPair
  getAccessToken(): Promise<string>
  /** Repeats `sendRequest` once with a new token if the server refuses the first one. */
  authorizeRequest<Value>(sendRequest: (accessToken: string) => Promise<Value>): Promise<Value>
}

type AuthSessionOptions = {
  gateway: Gateway
  tokens: TokenPair
  getNow(): number
  onRefresh(): void
  /** The server refused the refresh token. No other failure ends a sign-in. */
  onRefusal(code: "invalid_token" | "account_deleted"): void
}

const EXPIRY_MARGIN_MS = 30_000

export function getSellerId({ accessToken }: TokenPair): string {
  return jwtDecode<TokenClaims>(accessToken).sub
}

function getRefreshTime({ accessToken }: TokenPair): number {
  return jwtDecode<TokenClaims>(accessToken).exp * 1000 - EXPIRY_MARGIN_MS
}

export function createAuthSession(options: AuthSessionOptions): AuthSession {
  const { gateway, getNow, onRefresh, onRefusal } = options
  let { tokens } = options
  let refreshTime = getRefreshTime(tokens)
  let pendingRefresh: Promise<void> | null = null

  async function refreshTokens(): Promise<void> {
    try {
      tokens = await gateway.refreshTokens({ refreshToken: tokens.refreshToken })
    } catch (error) {
      if (hasErrorCode(error, "invalid_token")) onRefusal("invalid_token")
      if (hasErrorCode(error, "account_deleted")) onRefusal("account_deleted")
      throw error
    } finally {
      pendingRefresh = null
    }
    refreshTime = getRefreshTime(tokens)
    // A new token looks expired when the device clock is ahead. Only a 401 can then tell.
    if (refreshTime <= getNow()) refreshTime = Infinity
    onRefresh()
  }

  async function getAccessToken(): Promise<string> {
    if (getNow() >= refreshTime) await (pendingRefresh ??= refreshTokens())
    return tokens.accessToken
  }

  return {
    getTokens: () => tokens,
    getAccessToken,

    async authorizeRequest(sendRequest) {
      const accessToken = await getAccessToken()
      try {
        return await sendRequest(accessToken)
      } catch (error) {
        if (!hasErrorCode(error, "invalid_token")) throw error
        // A concurrent request may have replaced the token already.
        if (accessToken === tokens.accessToken) refreshTime = -Infinity
        return sendRequest(await getAccessToken())
      }
    },
  }
}
