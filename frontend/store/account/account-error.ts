import type { Result } from "@/lib/result"
import { RequestError } from "@/services/api/request-error"

export type AccountError =
  | {
      code:
        "offline" | "invalid_credentials" | "invalid_email" | "mail_unavailable" | "server_error"
    }
  | { code: "rate_limited"; retryAfterSeconds: number }

export type AccountResult = Result<null, AccountError>

type InvalidInputCode = "invalid_email" | "invalid_credentials"

function toAccountError(error: RequestError, invalidInputCode: InvalidInputCode): AccountError {
  switch (error.code) {
    case "offline":
    case "invalid_credentials":
    case "mail_unavailable":
      return { code: error.code }
    case "invalid_code":
      return { code: "invalid_credentials" }
    case "invalid_request":
      return { code: invalidInputCode }
    case "rate_limited":
      return { code: "rate_limited", retryAfterSeconds: error.retryAfterSeconds }
    default:
      return { code: "server_error" }
  }
}

/** `invalidInputCode` is the error for a request body that the server finds malformed. */
export async function runAccountRequest(
  invalidInputCode: InvalidInputCode,
  sendRequest: () => Promise<void>,
): Promise<AccountResult> {
  try {
    await sendRequest()
    return { ok: true, value: null }
  } catch (error) {
    if (!(error instanceof RequestError)) throw error
    return { ok: false, error: toAccountError(error, invalidInputCode) }
  }
}
