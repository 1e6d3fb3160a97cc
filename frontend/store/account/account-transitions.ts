// Moves the phone between signed out and signed in: its tokens, its database file and its status.
import type { i18n as I18n } from "i18next"

import { createAuthSession, type AuthSession, type TokenPair } from "@/services/api/auth-session"
import type { Gateway } from "@/services/api/gateway"
import {
  clearSignIn,
  clearSignInOnFreshInstall,
  loadSignIn,
  saveSignIn,
} from "@/services/api/stored-sign-in"
import type { Services } from "@/services/services"
import type { SellerStore } from "@/store/seller-store"

import { startQueuedDeletion, type DeletionOutcome, type QueuedDeletion } from "./queued-deletion"
import { cancelAlerts, eraseSellerData, openSellerData, type SellerData } from "./seller-data"

export type SignOutNotice =
  "session_expired" | "unsynced_changes_kept" | "deletion_queued" | DeletionOutcome

export type AccountStatus =
  | { phase: "loading" }
  /** Storage or the database did not open. Nothing was erased. */
  | { phase: "failed" }
  | { phase: "signedOut"; email: string | null; notice: SignOutNotice | null }
  | { phase: "signedIn"; email: string; sellerStore: SellerStore }

type OpenAccount = SellerData & { email: string; authSession: AuthSession }

/** A transition never rejects: a storage error leads to the "failed" phase. */
type AccountTransitions = {
  getOpenAccount(): OpenAccount | null
  restoreSignIn(): Promise<void>
  signIn(email: string, tokens: TokenPair): Promise<void>
  signOut(): Promise<void>
  deleteAccount(): Promise<void>
  /** Resolves to null when no deletion is queued, and rejects when it stays queued. */
  sendQueuedDeletion(): Promise<DeletionOutcome | null>
}

type TransitionOptions = {
  services: Services
  i18n: I18n
  gateway: Gateway
  setStatus(status: AccountStatus): void
}

/** How long a deletion may take before it is reported as queued. */
export const DELETION_NOTICE_DELAY_MS = 3_000

function waitUntilSettled(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs)
    void Promise.allSettled([promise]).then(() => {
      clearTimeout(timer)
      resolve()
    })
  })
}

export function createAccountTransitions(options: TransitionOptions): AccountTransitions {
  const { services, i18n, gateway, setStatus } = options
  let account: OpenAccount | null = null
  let queuedDeletion: QueuedDeletion | null = null
  let lastTransition = Promise.resolve()

  /** Runs transitions one at a time, so that a late one cannot undo a sign-out. */
  function enqueueTransition(transition: () => Promise<void>): Promise<void> {
    lastTransition = lastTransition.then(transition).catch((error: unknown) => {
      console.error("Account storage failed", error)
      setStatus({ phase: "failed" })
    })
    return lastTransition
  }

  function setSignedOut(email: string | null, notice: SignOutNotice | null): void {
    setStatus({ phase: "signedOut", email, notice })
  }

  function setSignedIn({ email, sellerStore }: OpenAccount): void {
    setStatus({ phase: "signedIn", email, sellerStore })
  }

  async function openAccount(email: string, tokens: TokenPair): Promise<void> {
    const authSession: AuthSession = createAuthSession({
      gateway,
      tokens,
      getNow: services.getNow,
      onRefresh: () => void enqueueTransition(() => saveRefreshedTokens(authSession)),
      onRefusal: (code) =>
        void enqueueTransition(() => endRefusedSignIn(authSession, code === "account_deleted")),
    })
    const sellerData = await openSellerData({ services, i18n, gateway, authSession })
    account = { ...sellerData, email, authSession }
    setSignedIn(account)
  }

  function closeAccount({ close }: OpenAccount): ReturnType<SellerData["close"]> {
    account = null
    return close()
  }

  async function saveRefreshedTokens(authSession: AuthSession): Promise<void> {
    if (account?.authSession !== authSession) return
    const signIn = {
      email: account.email,
      tokens: authSession.getTokens(),
      isDeletionQueued: false,
    }
    // The stored refresh token stays valid until the next refresh, which saves again.
    await saveSignIn(services, signIn).catch(console.error)
  }

  async function endRefusedSignIn(authSession: AuthSession, isDeleted: boolean): Promise<void> {
    if (account?.authSession !== authSession) return
    const { email } = account
    await closeAccount(account)
    if (isDeleted) await eraseSellerData(services, authSession.getTokens())
    await clearSignIn(services)
    if (isDeleted) setSignedOut(null, "account_deleted")
    else setSignedOut(email, "session_expired")
  }

  async function startDeletion(email: string, tokens: TokenPair): Promise<void> {
    await eraseSellerData(services, tokens)
    queuedDeletion ??= startQueuedDeletion({
      services,
      gateway,
      tokens,
      onOutcome(outcome) {
        queuedDeletion = null
        setSignedOut(outcome === "deletion_failed" ? email : null, outcome)
      },
    })
  }

  async function sendQueuedDeletion(): Promise<DeletionOutcome | null> {
    return queuedDeletion ? queuedDeletion.sendDeletion() : null
  }

  async function restoreSignIn(): Promise<void> {
    if (account) return setSignedIn(account)
    await clearSignInOnFreshInstall(services)
    const stored = await loadSignIn(services)
    if (!stored) return setSignedOut(null, null)
    if (!stored.isDeletionQueued) return openAccount(stored.email, stored.tokens)

    // The process may have ended right after the deletion was queued.
    await cancelAlerts(services)
    await startDeletion(stored.email, stored.tokens)
    if (queuedDeletion) setSignedOut(null, "deletion_queued")
  }

  async function signIn(email: string, tokens: TokenPair): Promise<void> {
    if (account) return
    await saveSignIn(services, { email, tokens, isDeletionQueued: false })
    await openAccount(email, tokens)
  }

  async function signOut(): Promise<void> {
    if (!account) return
    const { email, authSession } = account
    const { hasUnsyncedChanges } = await closeAccount(account)
    if (!hasUnsyncedChanges) await eraseSellerData(services, authSession.getTokens())
    await clearSignIn(services)
    // If this fails, the server keeps an auth session whose tokens nobody has until it expires.
    void Promise.allSettled([authSession.authorizeRequest(gateway.signOut)])
    if (hasUnsyncedChanges) setSignedOut(email, "unsynced_changes_kept")
    else setSignedOut(null, null)
  }

  async function deleteAccount(): Promise<void> {
    if (!account) return
    const { email, authSession } = account
    const tokens = authSession.getTokens()
    await saveSignIn(services, { email, tokens, isDeletionQueued: true })
    await closeAccount(account)
    await startDeletion(email, tokens)
    await waitUntilSettled(sendQueuedDeletion(), DELETION_NOTICE_DELAY_MS)
    if (queuedDeletion) setSignedOut(null, "deletion_queued")
  }

  return {
    getOpenAccount: () => account,
    restoreSignIn: () => enqueueTransition(restoreSignIn),
    signIn: (email, tokens) => enqueueTransition(() => signIn(email, tokens)),
    signOut: () => enqueueTransition(signOut),
    deleteAccount: () => enqueueTransition(deleteAccount),
    sendQueuedDeletion,
  }
}
