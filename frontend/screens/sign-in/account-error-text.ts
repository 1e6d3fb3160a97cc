import { formatMinutes } from "@/lib/time-format"
import type { Translate } from "@/locales"
import type { AccountError } from "@/store/account/account-error"

/** `credentialsText` words a refusal, which differs between a code and a password. */
export function getAccountErrorText(
  error: AccountError,
  t: Translate,
  credentialsText: string = t("account.errors.wrongCode"),
): string {
  if (error.code === "invalid_credentials") return credentialsText
  if (error.code !== "rate_limited") return t(`account.errors.${error.code}`)
  const duration = formatMinutes(Math.ceil(error.retryAfterSeconds / 60), t)
  return t("account.errors.rate_limited", { duration })
}
