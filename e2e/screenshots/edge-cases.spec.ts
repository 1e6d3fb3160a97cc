import { MAX_EXTENSION_COUNT, MAX_LENGTHS } from "@/lib/limits"

import { prepareCapture } from "./capture"
import { addSampleStream } from "./sample-stream"
import { test } from "../support/fixtures"
import { Phone } from "../support/phone"

const THREE_DAYS_MINUTES = 3 * 24 * 60

test("longest texts and largest price", async ({ phone, scenario, startApp }) => {
  const capture = await prepareCapture(phone, "extremes")
  scenario.setSettings({ phoneRegion: "BR", currency: "BRL" })
  const session = scenario.addSession({
    title: "Summer clearance marathon ".repeat(4).slice(0, MAX_LENGTHS.title),
  })
  for (const minutesLeft of [-200, 1400]) {
    scenario.addOrder(session, {
      customerName: "Maria Aparecida ".repeat(4).slice(0, MAX_LENGTHS.customerName),
      itemDescription: "Hand-embroidered linen dress "
        .repeat(5)
        .slice(0, MAX_LENGTHS.itemDescription),
      itemCode: `WAREHOUSE-RACK-${Math.abs(minutesLeft)}`,
      priceMinor: 100_000_000,
      reservedAt: scenario.getTimestamp(-300),
      extensionsCount: MAX_EXTENSION_COUNT,
      minutesLeft,
    })
  }
  await startApp()
  await capture("1-orders")
  await phone.tapButton("+10 min")
  await capture("2-no-extensions-left")
  await phone.closeSheet()
  await phone.tapButton("New reservation")
  await capture("3-quick-add")
  await phone.closeSheet()
  await phone.getButtonContaining("RACK-200").click()
  await capture("4-order")
  await phone.getButtonContaining("Maria").click()
  await capture("5-customer")
  await phone.getButtonContaining("Confirm").click()
  await capture("6-confirm-payment")
  await phone.closeSheet()
  await phone.goBack()
  await phone.goBack()
  await phone.openTab("Customers")
  await capture("7-customers")
  await phone.openTab("Sessions")
  await capture("8-sessions")
})

test("sync states and conflicts", async ({ account, context, phone, scenario }) => {
  const capture = await prepareCapture(phone, "sync")
  const { page } = phone
  scenario.setSettings({ phoneRegion: "US" })
  const pastSession = addSampleStream(scenario)
  const blazer = {
    itemCode: "B7",
    itemDescription: "Plaid blazer",
    minutesLeft: -THREE_DAYS_MINUTES,
  }
  scenario.addOrder(pastSession, { ...blazer, customerName: "Mara" })
  scenario.addOrder(pastSession, { ...blazer, customerName: "Tomás" })
  const cancelledOrder = scenario.addOrder(pastSession, {
    customerName: "Inés",
    itemDescription: "Band T-shirt",
    status: "cancelled",
  })
  scenario.addEvent(cancelledOrder, "paid", scenario.getTimestamp(-5))
  await account.syncRecords(scenario.changes)

  await page.route("**/sync", () => {}, { times: 1 })
  await phone.getField("6-digit code").fill(await phone.requestCode(account.email))
  await phone.getText("Getting your orders").waitFor()
  await capture("1-loading")
  await page.reload()

  await phone.tapButton("Turn on")
  await phone.tapButton("Review")
  await capture("2-earlier-orders")
  await phone.getButtonContaining("Mara, B7").click()
  await capture("3-two-holders")
  await phone.goBack()
  await phone.goBack()
  await phone.tapButton("Search")
  await phone.getField("Customer, item or code").fill("band")
  await phone.getButtonContaining("Band T-shirt").click()
  await capture("4-paid-then-cancelled")
  await phone.goBack()
  await phone.goBack()

  await context.setOffline(true)
  await phone.tapButton("+10 min")
  await phone.getText("Offline").waitFor()
  await capture("5-offline")

  const order = scenario.changes.orders[0]
  const records = [{ type: "order", id: order?.id, field: "priceMinor", reason: "out_of_range" }]
  await page.route("**/sync", (route) =>
    route.request().postData()?.includes(`"id":"${order?.id}"`)
      ? route.fulfill({ status: 422, json: { code: "invalid_records", message: "", records } })
      : route.continue(),
  )
  await page.clock.fastForward("00:11")
  await context.setOffline(false)
  await phone.getText("couldn’t sync").waitFor()
  await capture("6-failed-record")
  await phone.getButton("Review").first().click()
  await capture("7-failed-record-reason")

  // Only one tab can hold the browser's database, so it fails to open in a second one.
  const secondTab = new Phone(await context.newPage())
  await secondTab.page.goto("/")
  const captureSecondTab = await prepareCapture(secondTab, "sync")
  await secondTab.getButton("Try again").waitFor()
  await captureSecondTab("8-recovery")
})
