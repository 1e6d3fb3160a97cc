import type { Page } from "@playwright/test"

import type { TokenPair } from "@/services/api/auth-session"
import type { StoredSignIn } from "@/services/api/stored-sign-in"

/** Writes what the preview's stand-ins keep for a signed-in seller who allowed alerts. */
export async function storeSignIn(page: Page, tokens: TokenPair): Promise<void> {
  const signIn: StoredSignIn = { email: "seller@example.com", tokens, isDeletionQueued: false }
  const items = {
    "secure.signIn": signIn,
    "device.hasLaunched": true,
    "preview.systemSettings": { state: { hasShownPermissionPrompt: true }, version: 0 },
  }
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value))
  }, Object.entries(items))
}
