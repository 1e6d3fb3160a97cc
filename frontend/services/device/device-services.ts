import { randomUUID } from "expo-crypto"

import type { Services } from "@/services/services"

import { alertAccess } from "./alert-access"
import { resolveApiUrl } from "./api-url"
import { databaseFiles } from "./database-files"
import { device } from "./device"
import { deviceStorage } from "./device-storage"
import { lifecycle } from "./lifecycle"
import { network } from "./network"
import { notifier } from "./notifier"
import { qrImagePicker } from "./qr-image-picker"
import { secureStorage } from "./secure-storage"
import { sharing } from "./sharing"
import { createTransport } from "./transport"

const apiUrl = resolveApiUrl({
  configuredUrl: process.env.EXPO_PUBLIC_API_URL,
  // expoConfig.hostUri is not set in a build made by `expo run`, so the bundle's own URL is used.
  metroBundleUrl: __DEV__ ? import.meta.url : null,
})

export const deviceServices: Services = {
  getNow: () => Date.now(),
  createId: randomUUID,
  databaseFiles,
  secureStorage,
  deviceStorage,
  transport: createTransport(apiUrl),
  lifecycle,
  network,
  notifier,
  alertAccess,
  sharing,
  qrImagePicker,
  device,
}
