import { randomUUID } from "expo-crypto"
import { Storage } from "expo-sqlite/kv-store"

import type { Services } from "@/services/services"

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }))
jest.mock("expo-notifications")
jest.mock("expo-sqlite", () => ({}))
jest.mock("expo-sqlite/kv-store", () => ({ Storage: {} }))

function loadDeviceServices(): Services {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com"
  return jest.requireActual("./device-services").deviceServices
}

it("takes apiUrl from EXPO_PUBLIC_API_URL", () => {
  expect(loadDeviceServices().transport.apiUrl).toBe("https://api.example.com")
})

it("keeps deviceStorage in SQLite, which an uninstall erases", () => {
  expect(loadDeviceServices().deviceStorage).toBe(Storage)
})

it("creates ids with expo-crypto", () => {
  expect(loadDeviceServices().createId).toBe(randomUUID)
})
