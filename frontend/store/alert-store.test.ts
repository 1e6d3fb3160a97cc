import { MINUTE_MS, START_TIME } from "@/test/factories"
import { openTestSeller, setUpSellerTests, type TestSeller } from "@/test/test-seller"

setUpSellerTests()
let seller: TestSeller
beforeEach(async () => {
  seller = await openTestSeller()
})

async function listAlertMinutes() {
  return (await seller.listAlerts()).map((alert) => (alert.at - START_TIME) / MINUTE_MS)
}

async function resumeWithPermission(permission: "granted" | "denied") {
  await seller.setForeground(false)
  seller.services.controls.alertPermission.setState(permission)
  await seller.setForeground(true)
}

describe("an order's alerts", () => {
  it("fire 5 minutes before the deadline and at it", async () => {
    await seller.addOrder()
    expect(await seller.listAlerts()).toMatchObject([
      { at: START_TIME + 25 * MINUTE_MS, title: "Ana has 5 min left" },
      { at: START_TIME + 30 * MINUTE_MS, title: "Ana is late" },
    ])
  })

  it.each([
    [5, [5]],
    [6, [1, 6]],
  ])("are all in the future with a window of %d minutes", async (defaultWindowMin, expected) => {
    await seller.actions.updateSettings({ defaultWindowMin })
    await seller.addOrder()
    expect(await listAlertMinutes()).toEqual(expected)
  })

  it.each([
    ["paid", (id: string) => seller.actions.confirmPayment([id])],
    ["cancelled", (id: string) => seller.actions.cancelOrders([id], null)],
    ["deleted", (id: string) => seller.actions.deleteOrder(id)],
  ])("are cancelled when it is %s, until Undo", async (_title, closeOrder) => {
    await closeOrder((await seller.addOrder()).id)
    expect(await listAlertMinutes()).toEqual([])
    await seller.undoAction()
    expect(await listAlertMinutes()).toEqual([25, 30])
  })

  it("move with an extension", async () => {
    await seller.actions.extendOrders([(await seller.addOrder()).id], 10)
    expect(await listAlertMinutes()).toEqual([35, 40])
  })

  it.each([
    ["paid", (id: string) => seller.actions.confirmPayment([id])],
    ["extended", (id: string) => seller.actions.extendOrders([id], 10)],
  ])("are dismissed after delivery when it is %s", async (_title, runAction) => {
    const { id } = await seller.addOrder()
    await seller.advanceMinutes(31)
    await runAction(id)
    await seller.listAlerts()
    expect(seller.services.notifier.calls).toContainEqual({ method: "cancel", orderId: id })
  })
})

describe("alerts", () => {
  beforeEach(async () => {
    await seller.addOrder()
    await seller.listAlerts()
  })

  it("follow the toggle", async () => {
    await seller.actions.updateSettings({ notificationsOn: false })
    expect(await listAlertMinutes()).toEqual([])
    await seller.actions.updateSettings({ notificationsOn: true })
    expect(await listAlertMinutes()).toEqual([25, 30])
  })

  it("stay muted until the session ends", async () => {
    await seller.actions.updatePreferences({ mutedSessionId: seller.session.id })
    expect(await listAlertMinutes()).toEqual([])
    await seller.actions.endSession(seller.session.id)
    expect(await listAlertMinutes()).toEqual([25, 30])
  })

  it("follow the permission on resume", async () => {
    await resumeWithPermission("denied")
    expect(await listAlertMinutes()).toEqual([])
    await resumeWithPermission("granted")
    expect(await listAlertMinutes()).toEqual([25, 30])
  })

  it("replace whatever the system holds at launch", async () => {
    await seller.close()
    seller.services.notifier.scheduledAlerts = [{ orderId: "stale", at: 0, title: "", body: "" }]
    seller = await openTestSeller(seller.services)
    expect(await listAlertMinutes()).toEqual([25, 30])
  })

  it("are reworded when the language changes", async () => {
    await seller.i18n.changeLanguage("es")
    expect((await seller.listAlerts()).at(-1)?.title).toBe(
      seller.i18n.t("alerts.lateTitle", { name: "Ana" }),
    )
  })

  it("rename their Android channel when the language changes", async () => {
    const setChannelName = jest.spyOn(seller.services.alertAccess, "setChannelName")
    await seller.i18n.changeLanguage("es")
    await seller.listAlerts()
    expect(setChannelName).toHaveBeenCalledWith(seller.i18n.t("alerts.channelName"))
  })
})

describe("a failing notifier", () => {
  beforeEach(() => {
    jest.spyOn(console, "warn").mockImplementation()
    jest.spyOn(seller.services.notifier, "schedule").mockRejectedValueOnce(new Error("Refused"))
  })

  it("is reported without failing the save", async () => {
    const { id } = await seller.addOrder()
    await seller.listAlerts()
    expect(await seller.findOrder(id)).toMatchObject({ status: "pending" })
    expect(seller.alerts.getState().hasFailed).toBe(true)
  })

  it("is retried on resume", async () => {
    await seller.addOrder()
    await resumeWithPermission("granted")
    expect(await listAlertMinutes()).toEqual([25, 30])
    expect(seller.alerts.getState().hasFailed).toBe(false)
  })
})
