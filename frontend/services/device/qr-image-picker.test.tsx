import { launchImageLibraryAsync } from "expo-image-picker"

import { qrImagePicker } from "./qr-image-picker"

const mockContext = { resize: jest.fn(), renderAsync: jest.fn() }
const saveAsync = jest.fn()

jest.mock("expo-image-picker")
jest.mock("expo-image-manipulator", () => ({
  ...jest.requireActual("expo-image-manipulator"),
  ImageManipulator: { manipulate: () => mockContext },
}))

const PNG_BASE64 = "iVBORw0KGgo="
const OVERSIZED_BASE64 = btoa("0".repeat(2_000_001))

function setPickedImage(width: number, height: number) {
  const assets = [{ uri: "file:///cropped.jpg", width: 0, height: 0 }]
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync })
}

beforeEach(() => {
  jest.clearAllMocks()
  saveAsync.mockResolvedValue({ base64: PNG_BASE64 })
  setPickedImage(3000, 2000)
})

it("opens the image library with the crop editor", async () => {
  await qrImagePicker.pickQrImage()
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: "images",
    allowsEditing: true,
    quality: 1,
  })
})

it("returns null when the picker is dismissed", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })
  expect(await qrImagePicker.pickQrImage()).toBeNull()
})

it("returns a PNG in base64", async () => {
  expect(await qrImagePicker.pickQrImage()).toBe(PNG_BASE64)
  expect(saveAsync).toHaveBeenCalledWith({ format: "png", base64: true })
})

it.each([
  [1281, 900, { width: 1280 }],
  [1080, 2400, { height: 1280 }],
])("limits the longer side of a %d by %d image", async (width, height, expectedSize) => {
  setPickedImage(width, height)
  await qrImagePicker.pickQrImage()
  expect(mockContext.resize.mock.calls).toEqual([[expectedSize]])
})

it("does not resize an image of 1280 pixels", async () => {
  setPickedImage(1280, 1280)
  await qrImagePicker.pickQrImage()
  expect(mockContext.resize).not.toHaveBeenCalled()
})

it("uses the next smaller size when the PNG exceeds 2 MB", async () => {
  saveAsync.mockResolvedValueOnce({ base64: OVERSIZED_BASE64 })
  await qrImagePicker.pickQrImage()
  expect(mockContext.resize.mock.calls).toEqual([[{ width: 1280 }], [{ width: 960 }]])
})

it("rejects when the PNG exceeds 2 MB at every size", async () => {
  saveAsync.mockResolvedValue({ base64: OVERSIZED_BASE64 })
  await expect(qrImagePicker.pickQrImage()).rejects.toThrow("at most 2000000 bytes")
})
