import * as SecureStore from "expo-secure-store";
import type { SecureStorageAdapter } from "@/lib/platform/secure-storage";

// Readable when a stop alarm starts the app on a locked phone, and never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStorage: SecureStorageAdapter = {
  getItem(key) {
    try {
      return SecureStore.getItem(key, OPTIONS);
    } catch {
      // Android throws for a value that its keystore cannot decrypt. Signing in again replaces it.
      return null;
    }
  },
  setItem: (key, value) => SecureStore.setItem(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
