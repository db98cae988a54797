import * as SecureStore from "expo-secure-store";

import { nativeSecureStorage } from "@/lib/device/secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlockThisDeviceOnly",
  getItemAsync: jest.fn(async () => "value"),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: "afterFirstUnlockThisDeviceOnly" };

test("an item is stored for this device only, and is readable while it is locked", async () => {
  await nativeSecureStorage.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", OPTIONS);
});

test("an item is read from the keystore", async () => {
  expect(await nativeSecureStorage.getItem("key")).toBe("value");
});

test("an item is deleted from the keystore", async () => {
  await nativeSecureStorage.deleteItem("key");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("key", OPTIONS);
});
