import type { Services } from "@/services/services"

import type { TokenPair } from "./auth-session"

/** One storage item, so that a crash cannot leave a part of it. */
export type StoredSignIn = {
  email: string
  tokens: TokenPair
  /** The seller is signed out, and the tokens are kept only to delete the account. */
  isDeletionQueued: boolean
}

const SIGN_IN_KEY = "signIn"
const HAS_LAUNCHED_KEY = "hasLaunched"

export async function loadSignIn(services: Services): Promise<StoredSignIn | null> {
  const json = await services.secureStorage.getItem(SIGN_IN_KEY)
  return json === null ? null : JSON.parse(json)
}

export function saveSignIn(services: Services, signIn: StoredSignIn): Promise<void> {
  return services.secureStorage.setItem(SIGN_IN_KEY, JSON.stringify(signIn))
}

export function clearSignIn(services: Services): Promise<void> {
  return services.secureStorage.removeItem(SIGN_IN_KEY)
}

/** The iOS keychain survives an uninstall, and `deviceStorage` does not. */
export async function clearSignInOnFreshInstall(services: Services): Promise<void> {
  if ((await services.deviceStorage.getItem(HAS_LAUNCHED_KEY)) !== null) return
  await clearSignIn(services)
  await services.deviceStorage.setItem(HAS_LAUNCHED_KEY, "true")
}
