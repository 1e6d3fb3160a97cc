import type { components } from "@/services/api/schema.generated"

export type Schemas = components["schemas"]

/** Thrown by a route to answer with an error body. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas["ErrorCode"],
    readonly records?: Schemas["InvalidRecord"][],
  ) {
    super(code)
  }

  toResponse(): Response {
    const { code, message, records, status } = this
    return Response.json({ code, message, records }, { status })
  }
}
