import type { StorageAdapter } from "@/lib/platform/storage";

export function createFakeStorage(initialItems: Record<string, string> = {}): StorageAdapter {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: (key) => items.get(key),
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
    getKeys: () => [...items.keys()],
  };
}
