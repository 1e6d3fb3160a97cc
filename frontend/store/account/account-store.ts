import type { i18n as I18n } from "i18next"
import { createStore, type StoreApi } from "zustand/vanilla"

import { createGateway, type Credentials } from "@/services/api/gateway"
import { RequestError } from "@/services/api/request-error"
import type { Services } from "@/services/services"

import { runAccountRequest, type AccountResult } from "./account-error"
import { createAccountTransitions, type AccountStatus } from "./account-transitions"

export type { AccountError } from "./account-error"
export type { AccountStatus, SignOutNotice } from "./account-transitions"

export type AccountState = {
  status: AccountStatus
  /** Call at launch, and to retry after the "failed" phase. Does not wait for the network. */
  restoreSignIn(): Promise<void>
  requestCode(email: string): Promise<AccountResult>
  signInWithCode(email: string, code: string): Promise<AccountResult>
  signInWithPassword(email: string, password: string): Promise<AccountResult>
  setPassword(code: string, password: string): Promise<AccountResult>
  signOut(): Promise<void>
  deleteAccount(): Promise<void>
}

export function createAccountStore(services: Services, i18n: I18n): StoreApi<AccountState> {
  const gateway = createGateway(services.transport)

  return createStore<AccountState>()((set) => {
    const transitions = createAccountTransitions({
      services,
      i18n,
      gateway,
      setStatus: (status) => set({ status }),
    })

    function signIn(credentials: Credentials): Promise<AccountResult> {
      return runAccountRequest("invalid_credentials", async () => {
        // Signing in now would hide the notice that the account still exists.
        if ((await transitions.sendQueuedDeletion()) === "deletion_failed") {
          throw new RequestError("invalid_token", "The queued account deletion was refused")
        }
        const tokens = await gateway.verifyCredentials(credentials)
        await transitions.signIn(credentials.email.trim().toLowerCase(), tokens)
      })
    }

    return {
      status: { phase: "loading" },
      restoreSignIn: transitions.restoreSignIn,
      signInWithCode: (email, code) => signIn({ email, code }),
      signInWithPassword: (email, password) => signIn({ email, password }),
      signOut: transitions.signOut,
      deleteAccount: transitions.deleteAccount,

      requestCode: (email) =>
        runAccountRequest("invalid_email", async () => {
          await transitions.sendQueuedDeletion()
          await gateway.requestCode({ email, language: i18n.language })
        }),

      setPassword: (code, password) =>
        runAccountRequest("invalid_credentials", async () => {
          const account = transitions.getOpenAccount()
          if (!account) throw new RequestError("invalid_token", "No seller is signed in")
          await account.authSession.authorizeRequest((accessToken) =>
            gateway.setPassword(accessToken, { code, password }),
          )
          // Brings the new `hasPassword`.
          void account.sellerStore.sync.syncNow()
        }),
    }
  })
}
