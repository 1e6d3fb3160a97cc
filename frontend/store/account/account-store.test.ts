import { SIGN_IN_CODE } from "@/test/server/fake-accounts"
import { waitUntilIdle } from "@/test/server/fake-time"
import { RouteError } from "@/test/server/responses"
import { EMAIL, launchPhone, signInPhone } from "@/test/server/scenario"

const PASSWORD = "correct horse"

describe("requestCode", () => {
  it("sends the app's language", async () => {
    const { phone } = await launchPhone()
    await phone.account.requestCode(EMAIL)
    expect(phone.requests[0]?.body).toBe(JSON.stringify({ email: EMAIL, language: "en" }))
  })

  it("reports offline when the server is down", async () => {
    const { server, phone } = await launchPhone()
    server.mode = "down"
    expect(await phone.account.requestCode(EMAIL)).toMatchObject({ error: { code: "offline" } })
  })

  it.each([
    ["invalid_request", 422, "invalid_email"],
    ["mail_unavailable", 503, "mail_unavailable"],
    ["database_unavailable", 503, "server_error"],
  ] as const)("reports %s (%i) as %s", async (serverCode, status, code) => {
    const { phone } = await launchPhone()
    const response = new RouteError(status, serverCode).toResponse()
    phone.interceptNextRequest("POST /auth/code", async () => response)
    expect(await phone.account.requestCode(EMAIL)).toEqual({ ok: false, error: { code } })
  })

  it("reports a rate limit with its Retry-After", async () => {
    const { phone } = await launchPhone()
    const response = new RouteError(429, "rate_limited").toResponse()
    response.headers.set("Retry-After", "900")
    phone.interceptNextRequest("POST /auth/code", async () => response)
    expect(await phone.account.requestCode(EMAIL)).toMatchObject({
      error: { code: "rate_limited", retryAfterSeconds: 900 },
    })
  })
})

describe("signInWithCode", () => {
  it("signs in under the trimmed, lower-case address", async () => {
    const { phone } = await launchPhone()
    await phone.signIn(" Seller@Example.com ")
    expect(phone.account.status).toMatchObject({ phase: "signedIn", email: EMAIL })
  })

  it("stays signed out after a wrong code", async () => {
    const { phone } = await launchPhone()
    await phone.account.requestCode(EMAIL)
    const result = await phone.account.signInWithCode(EMAIL, "000000")
    expect(result).toEqual({ ok: false, error: { code: "invalid_credentials" } })
    expect(phone.account.status.phase).toBe("signedOut")
  })
})

describe("setPassword", () => {
  async function setPassword(code: string) {
    const scenario = await signInPhone()
    await scenario.phone.account.requestCode(EMAIL)
    const result = await scenario.phone.account.setPassword(code, PASSWORD)
    await waitUntilIdle()
    return { ...scenario, result }
  }

  it("lets another phone sign in with the password", async () => {
    const { server } = await setPassword(SIGN_IN_CODE)
    const { phone: otherPhone } = await launchPhone(server)
    await otherPhone.account.signInWithPassword(EMAIL, PASSWORD)
    expect(otherPhone.account.status.phase).toBe("signedIn")
  })

  it("updates hasPassword", async () => {
    const { phone } = await setPassword(SIGN_IN_CODE)
    expect(await phone.selectValues("select has_password from settings")).toEqual([1])
  })

  it("reports a wrong code as invalid_credentials", async () => {
    const { result } = await setPassword("000000")
    expect(result).toEqual({ ok: false, error: { code: "invalid_credentials" } })
  })
})
