import { IS_BROWSER } from "@/dev/environment";
import { nativeSecureStorage } from "@/lib/platform/native/secure-storage";
import type { SecureStorageAdapter } from "@/lib/platform/secure-storage";

const browserSecureStorage: SecureStorageAdapter = {
  getItem: (key) => localStorage.getItem(`secure/${key}`),
  setItem: (key, value) => localStorage.setItem(`secure/${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
};

export const devSecureStorage = IS_BROWSER ? browserSecureStorage : nativeSecureStorage;
