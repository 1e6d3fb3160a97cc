import { expect, test } from "./support/fixtures"
import { ANA_JACKET, BEA_BOOTS } from "./support/samples"
import { tapOnScreen, TouchCounter } from "./support/touch-counter"

test("busy stream: a repeat customer's claim at a recent price takes at most 4 touches", async ({
  phone,
  startStream,
}) => {
  await startStream({ ...ANA_JACKET, itemCode: "A1" }, { ...BEA_BOOTS, itemCode: "A2" })
  await phone.tapButton("New reservation")
  const touches = await TouchCounter.startCounting(phone.page)

  for (const name of ["Next: A3", "$15", "Ana", "Save"]) await tapOnScreen(phone.getButton(name))

  await expect(phone.getText("A3 · Ana")).toBeVisible()
  expect(await touches.reportTotal()).toBeLessThanOrEqual(4)
  await phone.closeSheet()
  await expect(phone.getButtonContaining("Ana, A3, $15.00, in time")).toBeVisible()
})

test("busy stream: a recent customer joins the waitlist in at most 3 touches", async ({
  phone,
  startStream,
}) => {
  await startStream(ANA_JACKET, BEA_BOOTS)
  await phone.tapButton("New reservation")
  const touches = await TouchCounter.startCounting(phone.page)

  for (const name of ["Also wants it", "Ana", "Add to waitlist"])
    await tapOnScreen(phone.getButton(name))

  await expect(phone.getText("Ana is waiting for Leather boots")).toBeVisible()
  expect(await touches.reportTotal()).toBeLessThanOrEqual(3)
  await phone.closeSheet()
  await expect(phone.getButton("Ana, Leather boots, $40.00, Waitlist #1")).toBeVisible()
})

test("busy stream: a customer's six items are confirmed in at most 3 touches from Orders", async ({
  phone,
  startStream,
}) => {
  const descriptions = ["Jacket", "Scarf", "Belt", "Hat", "Skirt", "Bag"]
  await startStream(
    BEA_BOOTS,
    ...descriptions.map((itemDescription) => ({ ...ANA_JACKET, itemDescription })),
  )
  const touches = await TouchCounter.startCounting(phone.page)

  await phone.openTab("Customers")
  await tapOnScreen(phone.getCustomerTile("Ana").getByRole("button", { name: "Paid" }))
  await tapOnScreen(phone.getButton("Confirm $90.00"))

  await expect(phone.getText("1 person owes $40.00")).toBeVisible()
  expect(await touches.reportTotal()).toBeLessThanOrEqual(3)
  await phone.openTab("Orders")
  await expect(phone.getFact("Paid: $90.00")).toBeVisible()
})

test("busy stream: the next customer's message reaches WhatsApp in at most 2 touches", async ({
  phone,
  scenario,
  startStream,
}) => {
  scenario.addCustomer("Bea", "+12125550188")
  await startStream(ANA_JACKET, BEA_BOOTS)
  await phone.openTab("Customers")
  await phone.tapButton("Send next")
  await phone.tapButton("Pick a chat in WhatsApp")
  const touches = await TouchCounter.startCounting(phone.page)

  await tapOnScreen(phone.getButton("Next: Bea"))
  await tapOnScreen(phone.getButton("Open WhatsApp chat"))

  await expect
    .poll(() => phone.getEvents())
    .toMatchObject([
      { type: "whatsapp", text: expect.stringContaining("Hi Ana!") },
      { type: "whatsapp", text: expect.stringContaining("Hi Bea!"), phone: "+12125550188" },
    ])
  expect(await touches.reportTotal()).toBeLessThanOrEqual(2)
})
