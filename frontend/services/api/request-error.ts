import type { components } from "./schema.generated"

type Schemas = components["schemas"]

/** "offline": no usable response arrived. "unknown": an error body that is not the API's. */
type RequestErrorCode = Schemas["ErrorCode"] | "offline" | "unknown"

export type ErrorBody = Schemas["ErrorResponse"] | Schemas["InvalidRecordsResponse"]

const DEFAULT_RETRY_AFTER_SECONDS = 60

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
    readonly retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS,
    readonly invalidRecords: Schemas["InvalidRecord"][] = [],
  ) {
    super(message)
  }
}

/** `body` is text or undefined when a proxy answered instead of the API. */
export function createResponseError(
  response: Response,
  body: ErrorBody | string | undefined,
): RequestError {
  if (typeof body === "string" || !body?.code) {
    return new RequestError("unknown", `Unexpected response with status ${response.status}`)
  }
  return new RequestError(
    body.code,
    body.message,
    Number(response.headers.get("Retry-After")) || DEFAULT_RETRY_AFTER_SECONDS,
    "records" in body ? body.records : [],
  )
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code)
}
