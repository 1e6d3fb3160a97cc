import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator"
import { launchImageLibraryAsync } from "expo-image-picker"

import type { QrImagePicker } from "@/services/services"

/** The server's upload limit. */
const MAX_PNG_BYTES = 2_000_000
const MAX_BASE64_LENGTH = Math.floor(MAX_PNG_BYTES / 3) * 4
/** A screenshot fits at the first size. The last fits uncompressed at 16 bits per channel. */
const MAX_SIDE_LENGTHS_PX = [1280, 960, 700, 480]

async function encodePng(image: ImageRef, maxSideLengthPx: number): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(image)
  if (Math.max(image.width, image.height) > maxSideLengthPx) {
    context.resize(
      image.width > image.height ? { width: maxSideLengthPx } : { height: maxSideLengthPx },
    )
  }
  const resizedImage = await context.renderAsync()
  const { base64 } = await resizedImage.saveAsync({ format: SaveFormat.PNG, base64: true })
  return base64
}

export const qrImagePicker: QrImagePicker = {
  async pickQrImage() {
    // The seller crops, because a centre crop can cut the code in a bank's screenshot.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: true,
      quality: 1,
    })
    const asset = assets?.[0]
    if (!asset) return null

    // The picker can report a width and height of 0, so the decoded image is measured.
    const image = await ImageManipulator.manipulate(asset.uri).renderAsync()
    for (const maxSideLengthPx of MAX_SIDE_LENGTHS_PX) {
      const pngBase64 = await encodePng(image, maxSideLengthPx)
      if (pngBase64 && pngBase64.length <= MAX_BASE64_LENGTH) return pngBase64
    }
    throw new Error(`the image cannot be encoded as a PNG of at most ${MAX_PNG_BYTES} bytes`)
  },
}
