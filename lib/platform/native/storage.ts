import { createMMKV } from "react-native-mmkv";
import type { StorageAdapter } from "@/lib/platform/storage";

const mmkv = createMMKV({ id: "nadeuri" });

export const nativeStorage: StorageAdapter = {
  getItem: (key) => mmkv.getString(key),
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: (key) => mmkv.remove(key),
  getKeys: () => mmkv.getAllKeys(),
};
