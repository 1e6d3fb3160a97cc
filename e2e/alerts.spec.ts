import { expect, test } from "./support/fixtures"
import { startFirstSession } from "./support/flows"
import { ANA_JACKET, BEA_BOOTS, JACKET_CLAIM } from "./support/samples"
import { expectStatus } from "./support/status"

test("a denied permission shows a banner and schedules nothing", async ({ account, phone }) => {
  await phone.signIn(account.email)
  await phone.setSwitches({ allowsNotifications: false })

  await startFirstSession(phone)
  await phone.addClaim(JACKET_CLAIM)

  await expect(phone.getText("Alerts off — timers still shown in app")).toBeVisible()
  expect(await phone.getScheduledAlerts()).toEqual([])
})

test("Mute while live silences alerts while cards still turn red", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await phone.tapButton("Turn on")
  await phone.openTab("Settings")

  await phone.page.getByRole("switch", { name: "Mute while live" }).click()
  await phone.openTab("Orders")
  await expect(phone.getText("Alerts muted until this session ends")).toBeVisible()
  await expect.poll(() => phone.getScheduledAlerts()).toEqual([])
  await phone.advanceClock("21:00")

  await expectStatus(phone.getOrderTile("Ana"), "red", /Late/)
  expect(await phone.getEvents()).toEqual([])
})

test("tapping an alert opens its order, even over a sheet", async ({ phone, startStream }) => {
  await startStream(ANA_JACKET, BEA_BOOTS)
  await phone.tapButton("Turn on")
  await expect.poll(() => phone.getScheduledAlerts()).toHaveLength(4)
  await phone.tapButton("New reservation")

  await phone.advanceClock("15:00")
  await phone.getButtonContaining("Ana has 5 min left").click()

  await phone.tapButton("Confirm payment")
  await expect(phone.getHeading("Did Ana pay $15.00?")).toBeVisible()
})
