import { createFakeServices } from "@/test/fake-services"
import { waitUntilIdle } from "@/test/server/fake-time"
import { advanceTime, EMAIL, signInPhone, signInTwoPhones } from "@/test/server/scenario"

const HOUR_MS = 3_600_000
const SIGNED_OUT = { phase: "signedOut", email: null, notice: null }

describe("launch", () => {
  it("opens with an expired token before the server answers", async () => {
    const { server, phone } = await signInPhone()
    jest.setSystemTime(Date.now() + HOUR_MS)
    server.mode = "slow"
    await phone.restartApp()
    expect(phone.account.status).toMatchObject({ phase: "signedIn", email: EMAIL })
  })

  it("uses the most recently refreshed tokens", async () => {
    const { phone } = await signInPhone()
    await advanceTime(HOUR_MS)
    jest.setSystemTime(Date.now() + HOUR_MS)
    await phone.restartApp()
    await waitUntilIdle()
    expect(phone.account.status.phase).toBe("signedIn")
  })

  it("discards tokens that survived an uninstall", async () => {
    const { phone } = await signInPhone()
    phone.services.deviceStorage = createFakeServices().deviceStorage
    await phone.restartApp()
    expect(phone.account.status).toEqual(SIGNED_OUT)
  })

  it("keeps the sign-in for a retry when the keychain is locked", async () => {
    const { phone } = await signInPhone()
    jest.spyOn(console, "error").mockImplementation()
    jest.spyOn(phone.services.secureStorage, "getItem").mockRejectedValueOnce(new Error("Locked"))
    await phone.restartApp()
    expect(phone.account.status.phase).toBe("failed")
    await phone.account.restoreSignIn()
    expect(phone.account.status.phase).toBe("signedIn")
  })

  it("keeps the file for a retry when the database does not open", async () => {
    const { server, phone } = await signInPhone()
    server.mode = "down"
    const order = await phone.createOrder()
    jest.spyOn(console, "error").mockImplementation()
    jest
      .spyOn(phone.services.databaseFiles, "openDatabase")
      .mockRejectedValueOnce(new Error("Busy"))
    await phone.restartApp()
    expect(phone.account.status.phase).toBe("failed")
    await phone.account.restoreSignIn()
    expect(await phone.selectValues("select id from orders")).toEqual([order.id])
  })
})

describe("signOut", () => {
  async function signOutWithOrder(mode: "up" | "down") {
    const scenario = await signInPhone()
    scenario.server.mode = mode
    await scenario.phone.createOrder()
    await scenario.phone.account.signOut()
    await waitUntilIdle()
    scenario.server.mode = "up"
    return scenario
  }

  it("erases a synced file", async () => {
    const { phone } = await signOutWithOrder("up")
    expect(phone.services.databaseFiles.files.size).toBe(0)
  })

  it("cancels the scheduled alerts", async () => {
    const { notifier } = (await signOutWithOrder("up")).phone.services
    expect(notifier.calls).toContainEqual(expect.objectContaining({ method: "schedule" }))
    expect(notifier.scheduledAlerts).toEqual([])
  })

  it("revokes the tokens", async () => {
    const { server } = await signOutWithOrder("up")
    expect(server.accounts.authSessions.size).toBe(0)
  })

  it("does not wait for the server", async () => {
    const { server, phone } = await signInPhone()
    server.mode = "slow"
    phone.store.sync.requestSync()
    await waitUntilIdle()
    await phone.account.signOut()
    expect(phone.account.status).toEqual(SIGNED_OUT)
  })

  it("says that unsynced changes were kept", async () => {
    const { phone } = await signOutWithOrder("down")
    expect(phone.account.status).toMatchObject({ email: EMAIL, notice: "unsynced_changes_kept" })
  })

  it("sends the kept changes at the seller's next sign-in", async () => {
    const { phone, records } = await signOutWithOrder("down")
    await phone.signIn()
    expect(records.orders.size).toBe(1)
  })

  it("neither shows nor uploads the kept changes for another seller", async () => {
    const { server, phone } = await signOutWithOrder("down")
    await phone.signIn("other@example.com")
    expect(await phone.selectValues("select id from orders")).toEqual([])
    expect(server.getRecords("other@example.com").orders.size).toBe(0)
  })

  it("does not store the tokens of a refresh that ends after it", async () => {
    const { phone } = await signInPhone()
    jest.setSystemTime(Date.now() + HOUR_MS)
    phone.runDuringNextRequest("POST /auth/refresh", phone.account.signOut)
    phone.store.sync.requestSync()
    await waitUntilIdle()
    await phone.restartApp()
    expect(phone.account.status).toEqual(SIGNED_OUT)
  })
})

describe("a refused refresh", () => {
  it("opens Sign-in and keeps the file after invalid_token", async () => {
    const { server, phone } = await signInPhone()
    server.accounts.authSessions.clear()
    phone.store.sync.requestSync()
    await waitUntilIdle()
    expect(phone.account.status).toEqual({ ...SIGNED_OUT, email: EMAIL, notice: "session_expired" })
    expect(phone.services.databaseFiles.files.size).toBe(1)
  })

  it("erases the file after account_deleted", async () => {
    const { phone, otherPhone } = await signInTwoPhones()
    await otherPhone.account.deleteAccount()
    await waitUntilIdle()
    expect(phone.account.status).toEqual({ ...SIGNED_OUT, notice: "account_deleted" })
    expect(phone.services.databaseFiles.files.size).toBe(0)
  })
})
