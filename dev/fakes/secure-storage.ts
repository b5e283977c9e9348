import type { SecureStorageAdapter } from "@/lib/platform/secure-storage";

interface FakeSecureStorage extends SecureStorageAdapter {
  getValues(): string[];
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    async removeItem(key) {
      items.delete(key);
    },
    getValues: () => [...items.values()],
  };
}
