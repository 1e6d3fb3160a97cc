import { expect, test } from "./support/fixtures"
import { receiveCode } from "./support/mailbox"

const PASSWORD = "correct horse battery"

test("a wrong code shows an error, and the right one can be typed over it", async ({
  account,
  phone,
}) => {
  const code = await phone.requestCode(account.email)

  await phone.getField("6-digit code").pressSequentially(code === "000000" ? "111111" : "000000")
  await expect(phone.getText("That code isn’t right. Check it and try again.")).toBeVisible()
  await phone.page.keyboard.type(code)

  await expect(phone.getButton("Start live session")).toBeVisible()
})

test("a code pasted with the rest of the mail's subject signs in", async ({ account, phone }) => {
  const code = await phone.requestCode(account.email)

  await phone.getField("6-digit code").fill(`${code} is your Dibsbook code`)

  await expect(phone.getButton("Start live session")).toBeVisible()
})

test("a new code can be requested after 30 seconds", async ({ account, phone }) => {
  await phone.requestCode(account.email)
  await expect(phone.getButton("Send a new code")).toBeHidden()

  await phone.advanceClock("00:31")
  const code = await receiveCode(account.email, async () => {
    await phone.tapButton("Send a new code")
    await expect(phone.getText("Send a new code in")).toBeVisible()
  })
  await phone.getField("6-digit code").fill(code)

  await expect(phone.getButton("Start live session")).toBeVisible()
})

test("a password set in Settings signs in on a second phone", async ({
  account,
  phone,
  secondPhone,
  startStream,
}) => {
  await startStream()
  await phone.openSetting("Password")
  const code = await receiveCode(account.email, async () => {
    await phone.tapButton("Send me a code")
    await expect(phone.getField("6-digit code")).toBeVisible()
  })
  await phone.getField("6-digit code").fill(code)
  await phone.getField("New password").fill(PASSWORD)
  await phone.tapButton("Save password")
  await expect(phone.getButton("Password Change")).toBeVisible()

  await secondPhone.tapButton("Use a password instead")
  await secondPhone.getField("E-mail").fill(` ${account.email.toUpperCase()} `)
  await secondPhone.getField("Password").fill(PASSWORD)
  await secondPhone.tapButton("Sign in")

  await expect(secondPhone.getHeading("Friday live")).toBeVisible()
})

test("a wrong password shows an error and keeps the address", async ({ account, phone }) => {
  await account.setPassword(PASSWORD)
  await phone.tapButton("Use a password instead")

  await phone.getField("E-mail").fill(account.email)
  await phone.getField("Password").fill("wrong password")
  await phone.tapButton("Sign in")

  await expect(phone.getText("That e-mail and password don’t match.")).toBeVisible()
  await expect(phone.getField("E-mail")).toHaveValue(account.email)
})

test("sign-in asks for a connection, and works once there is one", async ({ account, phone }) => {
  await phone.getField("E-mail").fill(account.email)
  await phone.setOffline(true)

  await Promise.all([phone.page.waitForEvent("requestfailed"), phone.tapButton("Send me a code")])
  await expect(phone.getText("Connect to sign in")).toBeVisible()
  await phone.setOffline(false)
  await phone.signIn(account.email)

  await expect(phone.getButton("Start live session")).toBeVisible()
})
