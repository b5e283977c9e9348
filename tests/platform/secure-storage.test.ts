import * as SecureStore from "expo-secure-store";
import { nativeSecureStorage } from "@/lib/platform/native/secure-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  getItem: jest.fn(),
  setItem: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = { keychainAccessible: "this-device-only" };

test("a value is stored for this device only", () => {
  nativeSecureStorage.setItem("key", "value");

  expect(SecureStore.setItem).toHaveBeenCalledWith("key", "value", EXPECTED_OPTIONS);
});

test("a value is removed with the options that stored it", async () => {
  await nativeSecureStorage.removeItem("key");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("key", EXPECTED_OPTIONS);
});

test("a value that cannot be decrypted reads as absent", () => {
  jest.mocked(SecureStore.getItem).mockImplementation(() => {
    throw new Error("Could not decrypt the value");
  });

  expect(nativeSecureStorage.getItem("key")).toBeNull();
});
