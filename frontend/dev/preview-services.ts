import { randomUUID } from "expo-crypto"

import { databaseFiles } from "@/services/device/database-files"
import { network } from "@/services/device/network"
import { qrImagePicker } from "@/services/device/qr-image-picker"
import type { Services } from "@/services/services"

import { alertAccess } from "./stand-ins/alert-access"
import { device } from "./stand-ins/device"
import { lifecycle } from "./stand-ins/lifecycle"
import { notifier } from "./stand-ins/notifier"
import { sharing } from "./stand-ins/sharing"
import { deviceStorage, secureStorage } from "./stand-ins/storage"
import { transport } from "./stand-ins/transport"

export const previewServices: Services = {
  getNow: () => Date.now(),
  createId: randomUUID,
  databaseFiles,
  secureStorage,
  deviceStorage,
  transport,
  lifecycle,
  network,
  notifier,
  alertAccess,
  sharing,
  qrImagePicker,
  device,
}
