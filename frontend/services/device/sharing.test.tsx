import { setStringAsync } from "expo-clipboard"
import { canOpenURL, openURL } from "expo-linking"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"

import { sharing } from "./sharing"

jest.mock("expo-clipboard")
jest.mock("expo-linking")
jest.mock("expo-sharing")

const PNG_BASE64 = "iVBORw0KGgo="

beforeEach(() => {
  jest.clearAllMocks()
  jest.mocked(canOpenURL).mockResolvedValue(true)
})

describe("openWhatsApp", () => {
  it("opens the chat with the digits of phone and the encoded text", async () => {
    expect(await sharing.openWhatsApp("+59171234567", "A&B #1\n50%")).toBe("opened")
    expect(openURL).toHaveBeenCalledWith("https://wa.me/59171234567?text=A%26B%20%231%0A50%25")
  })

  it("opens the chat picker when phone is null", async () => {
    await sharing.openWhatsApp(null, "Hi")
    expect(openURL).toHaveBeenCalledWith("https://wa.me/?text=Hi")
  })

  it("replaces a lone surrogate", async () => {
    await sharing.openWhatsApp(null, "\ud83d")
    expect(openURL).toHaveBeenCalledWith("https://wa.me/?text=%EF%BF%BD")
  })

  it("opens nothing when only a browser is installed", async () => {
    jest.mocked(canOpenURL).mockImplementation(async (url) => url.startsWith("https:"))
    expect(await sharing.openWhatsApp(null, "Hi")).toBe("not_found")
    expect(openURL).not.toHaveBeenCalled()
  })

  it("returns not_found when openURL rejects", async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error("No Activity found"))
    expect(await sharing.openWhatsApp(null, "Hi")).toBe("not_found")
  })
})

describe("shareImage", () => {
  it("shares a .png file with its type", async () => {
    await sharing.shareImage(PNG_BASE64)
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*\.png$/), {
      mimeType: "image/png",
      UTI: "public.png",
    })
  })

  it("opens one sheet for overlapping calls", async () => {
    await Promise.all([sharing.shareImage(PNG_BASE64), sharing.shareImage(PNG_BASE64)])
    expect(shareAsync).toHaveBeenCalledTimes(1)
  })

  it("opens the sheet again after a failure", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Failed to share the file"))
    await expect(sharing.shareImage(PNG_BASE64)).rejects.toThrow("Failed to share the file")
    await sharing.shareImage(PNG_BASE64)
    expect(shareAsync).toHaveBeenCalledTimes(2)
  })
})

it("copies text to the clipboard", async () => {
  await sharing.copyText("Hi Ana")
  expect(setStringAsync).toHaveBeenCalledWith("Hi Ana")
})

it("shares text through the system sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })
  await sharing.shareText("Hi Ana")
  expect(share).toHaveBeenCalledWith({ message: "Hi Ana" })
})
