import { SIGN_IN_CODE } from "@/test/server/fake-accounts"
import { EMAIL, launchPhone } from "@/test/server/scenario"

import { createAuthSession } from "./auth-session"
import { createGateway } from "./gateway"

const HOUR_MS = 3_600_000

async function createSession() {
  const { server, phone } = await launchPhone()
  const { transport, getNow } = phone.services
  const gateway = createGateway(transport)
  await gateway.requestCode({ email: EMAIL })
  const tokens = await gateway.verifyCredentials({ email: EMAIL, code: SIGN_IN_CODE })
  phone.requests = []
  const onRefusal = jest.fn()
  const session = createAuthSession({ gateway, tokens, getNow, onRefresh() {}, onRefusal })
  const sendRequest = () => session.authorizeRequest((token) => gateway.syncRecords(token, {}))
  return { server, phone, onRefusal, sendRequest }
}

it("does not refresh a valid token", async () => {
  const { phone, sendRequest } = await createSession()
  await sendRequest()
  expect(phone.listRoutes()).toEqual(["POST /sync"])
})

it("refreshes an expired token once for concurrent requests", async () => {
  const { phone, sendRequest } = await createSession()
  jest.advanceTimersByTime(HOUR_MS)
  await Promise.all([sendRequest(), sendRequest()])
  expect(phone.listRoutes()).toEqual(["POST /auth/refresh", "POST /sync", "POST /sync"])
})

it("refreshes once when concurrent requests get a 401", async () => {
  const { phone, sendRequest } = await createSession()
  jest.advanceTimersByTime(HOUR_MS)
  phone.clockSkewMs = -HOUR_MS
  await Promise.all([sendRequest(), sendRequest()])
  expect(phone.listRoutes().slice(2)).toEqual(["POST /auth/refresh", "POST /sync", "POST /sync"])
})

it("does not refresh before every request when the device clock is ahead", async () => {
  const { phone, sendRequest } = await createSession()
  phone.clockSkewMs = HOUR_MS
  await sendRequest()
  await sendRequest()
  expect(phone.listRoutes()).toEqual(["POST /auth/refresh", "POST /sync", "POST /sync"])
})

it("refreshes again after a lost refresh response", async () => {
  const { phone, sendRequest } = await createSession()
  jest.advanceTimersByTime(HOUR_MS)
  phone.dropNextResponse("POST /auth/refresh")
  await expect(sendRequest()).rejects.toMatchObject({ code: "offline" })
  await expect(sendRequest()).resolves.toMatchObject({ hasMore: false })
})

it("does not report a 503 from the refresh route as a refusal", async () => {
  const { server, onRefusal, sendRequest } = await createSession()
  jest.advanceTimersByTime(HOUR_MS)
  server.mode = "refusing"
  await expect(sendRequest()).rejects.toMatchObject({ code: "database_unavailable" })
  expect(onRefusal).not.toHaveBeenCalled()
})

it("reports a revoked refresh token as a refusal", async () => {
  const { server, onRefusal, sendRequest } = await createSession()
  server.accounts.authSessions.clear()
  await expect(sendRequest()).rejects.toMatchObject({ code: "invalid_token" })
  expect(onRefusal).toHaveBeenCalledWith("invalid_token")
})
