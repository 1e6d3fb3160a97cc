import { expect, test } from "./support/fixtures"
import { deleteAccount } from "./support/flows"
import { ANA_JACKET, JACKET_CLAIM } from "./support/samples"

const SYNCED_JACKET = { orders: [{ itemDescription: "Red jacket" }] }

test("a refused refresh opens Sign-in and keeps the unsynced order", async ({
  account,
  phone,
  startStream,
}) => {
  await startStream()
  await phone.setOffline(true)
  await phone.addClaim(JACKET_CLAIM)

  await account.setPassword("revokes the other phones")
  await phone.setOffline(false)

  await expect(
    phone.getText("Sign in again to keep syncing. Your orders are safe on this phone."),
  ).toBeVisible()
  await phone.signIn(account.email)
  await expect(phone.getOrderTile("Red jacket")).toBeVisible()
  await expect.poll(() => account.syncRecords()).toMatchObject(SYNCED_JACKET)
})

test("signing out keeps unsynced changes for the next sign-in", async ({
  account,
  phone,
  startStream,
}) => {
  await startStream()
  await phone.setOffline(true)
  await phone.addClaim(JACKET_CLAIM)

  await phone.openSetting("Sign out")
  await expect(phone.getText(/synced yet\. .* on this phone until you sign in again/)).toBeVisible()
  await phone.tapButton("Sign out")

  await expect(phone.getText("Changes that weren’t synced stay on this phone.")).toBeVisible()
  await phone.setOffline(false)
  await phone.signIn(account.email)
  await expect.poll(() => account.syncRecords()).toMatchObject(SYNCED_JACKET)
})

test("an account deleted offline is erased everywhere on reconnecting", async ({
  account,
  phone,
  secondPhone,
  startStream,
}) => {
  await startStream(ANA_JACKET)
  await secondPhone.signIn(account.email)
  await phone.setOffline(true)

  await deleteAccount(phone)
  await expect(
    phone.getText("Your account will be deleted as soon as the app is online."),
  ).toBeVisible()
  await phone.setOffline(false)

  await expect(phone.getText("Your account and its data were deleted.")).toBeVisible()
  await secondPhone.advanceClock("00:30")
  await expect(secondPhone.getText("Your account and its data were deleted.")).toBeVisible()
})
