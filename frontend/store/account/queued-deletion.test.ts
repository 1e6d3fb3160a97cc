import { SIGN_IN_CODE } from "@/test/server/fake-accounts"
import { waitUntilIdle } from "@/test/server/fake-time"
import { advanceTime, EMAIL, signInPhone } from "@/test/server/scenario"

import { DELETION_NOTICE_DELAY_MS } from "./account-transitions"

async function deleteAccountOffline() {
  const { server, phone } = await signInPhone()
  server.mode = "down"
  await phone.createOrder()
  await phone.account.deleteAccount()
  server.mode = "up"
  phone.requests = []
  return { server, phone }
}

it("deletes the account at once when online", async () => {
  const { server, phone } = await signInPhone()
  await phone.account.deleteAccount()
  expect(server.accounts.sellersByEmail.size).toBe(0)
  expect(phone.account.status).toMatchObject({ notice: "account_deleted" })
})

it("erases the phone's copy at once when offline", async () => {
  const { phone } = await deleteAccountOffline()
  expect(phone.services.databaseFiles.files.size).toBe(0)
  expect(phone.account.status).toMatchObject({ notice: "deletion_queued" })
})

it("reports the deletion as queued when the server is slow", async () => {
  const { server, phone } = await signInPhone()
  server.mode = "slow"
  await Promise.all([phone.account.deleteAccount(), advanceTime(DELETION_NOTICE_DELAY_MS)])
  expect(phone.account.status).toMatchObject({ notice: "deletion_queued" })
})

it.each(["isConnected", "isInForeground"] as const)(
  "is sent when %s becomes true",
  async (control) => {
    const { phone } = await deleteAccountOffline()
    phone.services.controls[control].setState(false)
    phone.services.controls[control].setState(true)
    await waitUntilIdle()
    expect(phone.account.status).toMatchObject({ notice: "account_deleted" })
  },
)

it("is sent at the next launch", async () => {
  const { phone } = await deleteAccountOffline()
  await phone.restartApp()
  await waitUntilIdle()
  expect(phone.account.status).toMatchObject({ notice: "account_deleted" })
})

it("refreshes first and never signs out", async () => {
  const { phone } = await deleteAccountOffline()
  await advanceTime(60_000)
  expect(phone.listRoutes()).toEqual(["POST /auth/refresh", "DELETE /account"])
})

it("is sent before a new sign-in", async () => {
  const { phone } = await deleteAccountOffline()
  await phone.account.requestCode(EMAIL)
  expect(phone.listRoutes()).toEqual(["POST /auth/refresh", "DELETE /account", "POST /auth/code"])
})

it("prevents a sign-in while it cannot be sent", async () => {
  const { phone } = await deleteAccountOffline()
  phone.dropNextResponse("POST /auth/refresh")
  const result = await phone.account.signInWithCode(EMAIL, SIGN_IN_CODE)
  expect(result).toEqual({ ok: false, error: { code: "offline" } })
  expect(phone.listRoutes()).not.toContain("POST /auth/verify")
})

it("completes after a lost response", async () => {
  const { phone } = await signInPhone()
  phone.dropNextResponse("DELETE /account")
  await phone.account.deleteAccount()
  await advanceTime(1_000)
  expect(phone.account.status).toMatchObject({ notice: "account_deleted" })
})

it("keeps no tokens once it has completed", async () => {
  const { phone } = await signInPhone()
  await phone.account.deleteAccount()
  await phone.restartApp()
  expect(phone.account.status).toEqual({ phase: "signedOut", email: null, notice: null })
})

it("shows a refused deletion instead of completing the sign-in that discovered it", async () => {
  const { server, phone } = await deleteAccountOffline()
  server.accounts.authSessions.clear()
  server.accounts.issueCode(EMAIL)
  await phone.account.signInWithCode(EMAIL, SIGN_IN_CODE)
  expect(phone.account.status).toEqual({
    phase: "signedOut",
    email: EMAIL,
    notice: "deletion_failed",
  })
})
