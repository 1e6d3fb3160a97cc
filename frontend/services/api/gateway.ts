import createClient from "openapi-fetch"

import type { Transport } from "@/services/services"

import { runUntilAborted } from "./abort"
import { createResponseError, RequestError, type ErrorBody } from "./request-error"
import type { components, paths } from "./schema.generated"

type Schemas = components["schemas"]

type RequestOptions = { signal: AbortSignal; headers: Record<string, string> }

type RouteCall<Data> = (
  options: RequestOptions,
) => Promise<{ data?: Data; error?: ErrorBody; response: Response }>

export type Credentials = Schemas["CodeCredentials"] | Schemas["PasswordCredentials"]

export type Gateway = ReturnType<typeof createGateway>

export const REQUEST_TIMEOUT_MS = 15_000
/** An image can be 2 MB, which takes this long at about 140 kbit/s. */
const IMAGE_TIMEOUT_MS = 120_000

/** The timeout also covers reading the body. */
async function sendRequest<Data>(
  accessToken: string | null,
  callRoute: RouteCall<Data>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Data | undefined> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), timeoutMs)
  const options: RequestOptions = {
    signal: controller.signal,
    headers: accessToken === null ? {} : { Authorization: `Bearer ${accessToken}` },
  }
  const { data, error, response } = await runUntilAborted(options.signal, () => callRoute(options))
    .catch((cause: unknown) => {
      throw new RequestError("offline", String(cause))
    })
    .finally(() => clearTimeout(timer))
  if (!response.ok) throw createResponseError(response, error)
  return data
}

async function fetchData<Data>(
  accessToken: string | null,
  callRoute: RouteCall<Data>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Data> {
  const data = await sendRequest(accessToken, callRoute, timeoutMs)
  if (data === undefined) throw new RequestError("unknown", "The response has no body")
  return data
}

function encodeBase64(buffer: ArrayBuffer): string {
  return btoa(Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte)).join(""))
}

/** One function per HTTP route. Each rejects with a `RequestError`. */
export function createGateway(transport: Transport) {
  const client = createClient<paths>({
    baseUrl: transport.apiUrl,
    async fetch(request) {
      const { url, method, headers, signal } = request
      return transport.fetch(url, { method, headers, signal, body: (await request.text()) || null })
    },
  })

  return {
    requestCode: (body: Schemas["CodeRequest"]): Promise<void> =>
      sendRequest(null, (options) => client.POST("/auth/code", { ...options, body })),

    verifyCredentials: (body: Credentials): Promise<Schemas["TokenPair"]> =>
      fetchData(null, (options) => client.POST("/auth/verify", { ...options, body })),

    refreshTokens: (body: Schemas["RefreshRequest"]): Promise<Schemas["TokenPair"]> =>
      fetchData(null, (options) => client.POST("/auth/refresh", { ...options, body })),

    signOut: (accessToken: string): Promise<void> =>
      sendRequest(accessToken, (options) => client.POST("/auth/sign-out", options)),

    syncRecords: (
      accessToken: string,
      body: Schemas["SyncRequest"],
    ): Promise<Schemas["SyncResponse"]> =>
      fetchData(accessToken, (options) => client.POST("/sync", { ...options, body })),

    setPassword: (accessToken: string, body: Schemas["PasswordRequest"]): Promise<void> =>
      sendRequest(accessToken, (options) => client.PUT("/account/password", { ...options, body })),

    /** Resolves to the `qrImageHash` of the stored image. */
    async uploadQrImage(accessToken: string, pngBase64: string): Promise<string> {
      const form = new FormData()
      form.append("file", await transport.createPngFormPart(pngBase64))
      const { qrImageHash } = await fetchData(
        accessToken,
        (options) =>
          client.PUT("/account/qr-image", {
            ...options,
            body: { file: pngBase64 },
            bodySerializer: () => form,
            // React Native's Request cannot return a FormData body, so the form bypasses it.
            fetch: ({ url, method }) => transport.fetch(url, { ...options, method, body: form }),
          }),
        IMAGE_TIMEOUT_MS,
      )
      return qrImageHash
    },

    /** Resolves to the PNG in base64. */
    downloadQrImage: (accessToken: string): Promise<string> =>
      fetchData(
        accessToken,
        (options) => client.GET("/account/qr-image", { ...options, parseAs: "arrayBuffer" }),
        IMAGE_TIMEOUT_MS,
      ).then(encodeBase64),

    deleteQrImage: (accessToken: string): Promise<void> =>
      sendRequest(accessToken, (options) => client.DELETE("/account/qr-image", options)),

    deleteAccount: (accessToken: string): Promise<void> =>
      sendRequest(accessToken, (options) => client.DELETE("/account", options)),
  }
}
