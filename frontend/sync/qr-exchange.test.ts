import { waitUntilIdle } from "@/test/server/fake-time"
import { QR_IMAGES } from "@/test/server/sample-records"
import { EMAIL, signInPhone, signInTwoPhones, type ScenarioPhone } from "@/test/server/scenario"

const [FIRST_IMAGE, SECOND_IMAGE] = QR_IMAGES

async function setImage(phone: ScenarioPhone, pngBase64: string | null) {
  await phone.store.actions.setQrImage(pngBase64)
  await phone.store.sync.syncNow()
}

async function readSyncedImage(phone: ScenarioPhone) {
  await phone.store.sync.syncNow()
  const [pngBase64] = await phone.selectValues("select png_base64 from qr_image")
  return pngBase64
}

it("brings an image to the other phone", async () => {
  const { phone, otherPhone } = await signInTwoPhones()
  await setImage(phone, FIRST_IMAGE)
  expect(await readSyncedImage(otherPhone)).toBe(FIRST_IMAGE)
})

it("removes an image from the other phone", async () => {
  const { phone, otherPhone } = await signInTwoPhones()
  await setImage(otherPhone, FIRST_IMAGE)
  await setImage(phone, null)
  expect(await readSyncedImage(otherPhone)).toBeNull()
})

it("does not download the image that it uploaded", async () => {
  const { phone } = await signInPhone()
  await setImage(phone, FIRST_IMAGE)
  await phone.store.sync.syncNow()
  expect(phone.listRoutes()).not.toContain("GET /account/qr-image")
})

it("uploads an image that was chosen during an upload", async () => {
  const { phone, records } = await signInPhone()
  phone.runDuringNextRequest("PUT /account/qr-image", () =>
    phone.store.actions.setQrImage(SECOND_IMAGE),
  )
  await setImage(phone, FIRST_IMAGE)
  expect(records.qrPngBase64).toBe(SECOND_IMAGE)
})

it("keeps an image that was chosen during a download", async () => {
  const { phone, otherPhone } = await signInTwoPhones()
  phone.runDuringNextRequest("GET /account/qr-image", () =>
    phone.store.actions.setQrImage(SECOND_IMAGE),
  )
  await setImage(otherPhone, FIRST_IMAGE)
  expect(await readSyncedImage(phone)).toBe(SECOND_IMAGE)
})

it.each([
  ["replaced", SECOND_IMAGE],
  ["removed", null],
])(
  "ends with an image that was %s during its download and then set again",
  async (_, interimImage) => {
    const { phone, otherPhone } = await signInTwoPhones()
    phone.interceptNextRequest("GET /account/qr-image", async (forwardRequest) => {
      await setImage(otherPhone, interimImage)
      const response = await forwardRequest()
      await setImage(otherPhone, FIRST_IMAGE)
      return response
    })
    await setImage(otherPhone, FIRST_IMAGE)
    expect(await readSyncedImage(phone)).toBe(FIRST_IMAGE)
  },
)

it("marks an image that the server refuses", async () => {
  const { phone } = await signInPhone()
  await setImage(phone, btoa("text"))
  expect(await phone.selectValues("select failure_reason from outbox")).toEqual(["invalid_image"])
})

it("does not bring the old image back while the new one is unacknowledged", async () => {
  const { phone } = await signInPhone()
  await setImage(phone, FIRST_IMAGE)
  await setImage(phone, btoa("text"))
  expect(await readSyncedImage(phone)).toBe(btoa("text"))
})

it("sends orders although the upload fails", async () => {
  const { server, phone, records } = await signInPhone()
  server.mode = "down"
  await setImage(phone, FIRST_IMAGE)
  await phone.createOrder()
  server.mode = "up"
  phone.dropNextResponse("PUT /account/qr-image")
  await phone.store.sync.syncNow()
  expect(records.orders.size).toBe(1)
})

it("puts its image back on a restored server", async () => {
  const { server, phone, records } = await signInPhone()
  await setImage(phone, FIRST_IMAGE)
  const backup = records.createBackup()
  await setImage(phone, SECOND_IMAGE)
  await waitUntilIdle()
  server.restoreBackup(EMAIL, backup)
  await phone.store.sync.syncNow()
  expect(server.getRecords(EMAIL).qrPngBase64).toBe(SECOND_IMAGE)
})

it("sends an order while an upload is still running", async () => {
  const { phone } = await signInPhone()
  phone.interceptNextRequest("PUT /account/qr-image", () => new Promise(() => {}))
  await phone.store.actions.setQrImage(FIRST_IMAGE)
  await waitUntilIdle()

  await phone.createOrder()

  expect(await phone.selectValues("select record_type from outbox")).toEqual(["qrImage"])
})
