import { expect, test } from "./support/fixtures"
import { cancelOrder, confirmPayment, expireUndo } from "./support/flows"
import { ANA_JACKET, JACKET_CLAIM } from "./support/samples"
import { expectStatus } from "./support/status"

test("an item reserved on two phones names its other holder", async ({
  account,
  phone,
  secondPhone,
  startStream,
}) => {
  await startStream()
  await secondPhone.signIn(account.email)
  await phone.setOffline(true)
  await phone.addClaim(JACKET_CLAIM)
  await secondPhone.addClaim({ ...JACKET_CLAIM, customerName: "Bea" })

  await phone.setOffline(false)

  await expect(phone.getButton(/^Ana, .*Also reserved by Bea$/)).toBeVisible()
  await expect(secondPhone.getButton(/^Bea, .*Also reserved by Ana$/)).toBeVisible()
})

test("an order paid on one phone and then cancelled on another can be kept as paid", async ({
  account,
  phone,
  secondPhone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await secondPhone.signIn(account.email)
  await secondPhone.setOffline(true)
  await confirmPayment(phone, "Ana")
  await cancelOrder(secondPhone, "Ana")
  await expireUndo(phone)
  await expireUndo(secondPhone)

  await secondPhone.setOffline(false)
  await expect(phone.getText("Paid, then cancelled")).toBeVisible()
  await phone.tapButton("Keep as paid")
  await expect(phone.getButton("Send receipt")).toBeVisible()
  await expireUndo(phone)

  await secondPhone.goBack()
  await expectStatus(secondPhone.getOrderTile("Ana"), "green", "Paid")
})

test("a record that the server refuses shows its reason, and Retry sends it", async ({
  account,
  phone,
  startStream,
}) => {
  await startStream()
  // The form accepts no invalid price, so the request is altered on its way to the server.
  await phone.page.route("**/sync", (route) =>
    route.continue({
      postData: route.request().postData()?.replace('"priceMinor":1500', '"priceMinor":0'),
    }),
  )
  await phone.addClaim(JACKET_CLAIM)
  await phone.tapButton("Review")
  await expect(phone.getText("Price: The value is outside the allowed range.")).toBeVisible()

  await phone.page.unrouteAll({ behavior: "wait" })
  await phone.tapButton("Retry")

  await expect(phone.getHeading("Everything is synced")).toBeVisible()
  expect(await account.syncRecords()).toMatchObject({ orders: [{ priceMinor: 1500 }] })
})
