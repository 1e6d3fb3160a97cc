import type { Transport } from "@/services/services"
import { FakeServer } from "@/test/server/fake-server"
import { advanceTime, EMAIL } from "@/test/server/scenario"

import { createGateway, REQUEST_TIMEOUT_MS } from "./gateway"

function getRequestError(fetch: Transport["fetch"]) {
  const gateway = createGateway({ ...new FakeServer().transport, fetch })
  return gateway.requestCode({ email: EMAIL }).catch((error: unknown) => error)
}

it("aborts a request after 15 seconds", async () => {
  const onAbort = jest.fn()
  void getRequestError(
    (_url, { signal }) => new Promise(() => signal?.addEventListener("abort", onAbort)),
  )
  await advanceTime(14_999)
  expect(onAbort).not.toHaveBeenCalled()
  await advanceTime(1)
  expect(onAbort).toHaveBeenCalled()
})

it("times out on a body that never ends", async () => {
  const error = getRequestError(async () => new Response(new ReadableStream()))
  await advanceTime(REQUEST_TIMEOUT_MS)
  expect(await error).toMatchObject({ code: "offline" })
})

it("treats a Wi-Fi sign-in page as offline", async () => {
  const error = await getRequestError(async () => new Response("<html>Welcome</html>"))
  expect(error).toMatchObject({ code: "offline" })
})

it.each(["<html>Denied</html>", "", "null", "{}"])(
  "gives a proxy's 401 with body %j no API code",
  async (body) => {
    const error = await getRequestError(async () => new Response(body, { status: 401 }))
    expect(error).toMatchObject({ code: "unknown" })
  },
)
