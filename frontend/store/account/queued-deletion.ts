import type { TokenPair } from "@/services/api/auth-session"
import { getRetryDelayMs } from "@/services/api/backoff"
import type { Gateway } from "@/services/api/gateway"
import { hasErrorCode } from "@/services/api/request-error"
import { clearSignIn } from "@/services/api/stored-sign-in"
import type { Services } from "@/services/services"

export type DeletionOutcome = "account_deleted" | "deletion_failed"

export type QueuedDeletion = {
  /** Joins the attempt in flight, or starts one. Rejects when the deletion stays queued. */
  sendDeletion(): Promise<DeletionOutcome>
}

type QueuedDeletionOptions = {
  services: Services
  gateway: Gateway
  tokens: TokenPair
  onOutcome(outcome: DeletionOutcome): void
}

/** Refreshes first, because only that route can tell that an earlier attempt succeeded. */
async function requestDeletion(
  gateway: Gateway,
  { refreshToken }: TokenPair,
): Promise<DeletionOutcome> {
  let tokens: TokenPair
  try {
    tokens = await gateway.refreshTokens({ refreshToken })
  } catch (error) {
    if (hasErrorCode(error, "account_deleted")) return "account_deleted"
    if (hasErrorCode(error, "invalid_token")) return "deletion_failed"
    throw error
  }
  await gateway.deleteAccount(tokens.accessToken)
  return "account_deleted"
}

/** Sends the deletion now, then on reconnect, on resume and with backoff, until it has an outcome. */
export function startQueuedDeletion(options: QueuedDeletionOptions): QueuedDeletion {
  const { services, gateway, tokens, onOutcome } = options
  let attempt: Promise<DeletionOutcome> | null = null
  let retryTimer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0

  const subscriptions = [services.network, services.lifecycle].map((source) =>
    source.subscribe((isAvailable) => {
      if (isAvailable) sendInBackground()
    }),
  )

  async function attemptDeletion(): Promise<DeletionOutcome> {
    clearTimeout(retryTimer)
    let outcome: DeletionOutcome
    try {
      outcome = await requestDeletion(gateway, tokens)
    } catch (error) {
      attempt = null
      failureCount += 1
      retryTimer = setTimeout(sendInBackground, getRetryDelayMs(failureCount))
      throw error
    }
    for (const unsubscribe of subscriptions) unsubscribe()
    // Tokens that stay stored only make the next launch repeat the request.
    await clearSignIn(services).catch(console.error)
    onOutcome(outcome)
    return outcome
  }

  function sendDeletion(): Promise<DeletionOutcome> {
    return (attempt ??= attemptDeletion())
  }

  function sendInBackground(): void {
    void Promise.allSettled([sendDeletion()])
  }

  sendInBackground()
  return { sendDeletion }
}
