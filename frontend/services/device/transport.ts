import type { Transport } from "@/services/services"

import { writePngFile } from "./png-files"
import { openSocket } from "./web-socket"

export function createTransport(apiUrl: string): Transport {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    openSocket,
    // The global fetch is expo/fetch, which accepts a File but throws on a { uri } part.
    createPngFormPart: async (pngBase64) => writePngFile("upload.png", pngBase64),
  }
}
