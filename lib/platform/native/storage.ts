import { createMMKV } from "react-native-mmkv";
import type { StorageAdapter } from "@/lib/platform/storage";

// By default, MMKV discards every key after a failed checksum. Each record is validated on reading.
const mmkv = createMMKV({ id: "nadeuri", recoveryStrategy: "recover-on-error" });

export const nativeStorage: StorageAdapter = {
  getItem: (key) => mmkv.getString(key),
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: (key) => mmkv.remove(key),
  getKeys: () => mmkv.getAllKeys(),
};
