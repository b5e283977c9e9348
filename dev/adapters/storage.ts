import { Directory, File, Paths } from "expo-file-system";
import { IS_BROWSER } from "@/dev/environment";
import type { StorageAdapter } from "@/lib/platform/storage";

const browserStorage: StorageAdapter = {
  getItem: (key) => localStorage.getItem(key) ?? undefined,
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  getKeys: () => Object.keys(localStorage),
};

/** Stores one file per key, because Expo Go does not include MMKV. */
function createFileStorage(): StorageAdapter {
  const directory = new Directory(Paths.document, "storage");
  directory.create({ idempotent: true });
  const getFile = (key: string): File => new File(directory, key.replaceAll("/", "~"));
  return {
    getItem: (key) => (getFile(key).exists ? getFile(key).textSync() : undefined),
    setItem: (key, value) => getFile(key).write(value),
    removeItem: (key) => getFile(key).exists && getFile(key).delete(),
    getKeys: () => directory.list().map((file) => file.name.replaceAll("~", "/")),
  };
}

export const devStorage = IS_BROWSER ? browserStorage : createFileStorage();
