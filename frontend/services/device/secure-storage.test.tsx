import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store"

import { secureStorage } from "./secure-storage"

jest.mock("expo-secure-store", () => ({
  ...jest.createMockFromModule<object>("expo-secure-store"),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}))

const EXPECTED_OPTIONS = { keychainAccessible: 1 }

it("writes with AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY", async () => {
  await secureStorage.setItem("tokens", "value")
  expect(setItemAsync).toHaveBeenCalledWith("tokens", "value", EXPECTED_OPTIONS)
})

it("reads with the same options", async () => {
  await secureStorage.getItem("tokens")
  expect(getItemAsync).toHaveBeenCalledWith("tokens", EXPECTED_OPTIONS)
})

it("deletes with the same options", async () => {
  await secureStorage.removeItem("tokens")
  expect(deleteItemAsync).toHaveBeenCalledWith("tokens", EXPECTED_OPTIONS)
})

it("rejects instead of returning null while the keychain is locked", async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error("User interaction is not allowed"))
  await expect(secureStorage.getItem("tokens")).rejects.toThrow("User interaction is not allowed")
})
