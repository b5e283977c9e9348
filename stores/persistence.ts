import { create, type StoreApi, type UseBoundStore } from "zustand";
import { type PersistStorage, persist } from "zustand/middleware";
import { i18n } from "@/lib/i18n";
import type { StorageAdapter } from "@/lib/platform/storage";
import {
  clearScope,
  type RecordFormat,
  readRecord,
  removeRecord,
  type StorageScope,
  writeRecord,
} from "@/lib/storage/records";
import { showToast } from "./toast";

const persistedStores: { scope: StorageScope; rehydrate: () => unknown }[] = [];
let connectedStorage: StorageAdapter | undefined;

function getStorage(): StorageAdapter {
  if (!connectedStorage) throw new Error("hydrateStores(storage) has not been called");
  return connectedStorage;
}

function createRecordStorage<Data>(format: RecordFormat<Data>): PersistStorage<Data> {
  return {
    getItem() {
      const state = readRecord(getStorage(), format);
      return state === undefined ? null : { state };
    },
    setItem(_name, { state }) {
      const storage = getStorage();
      try {
        writeRecord(storage, format, state);
      } catch {
        // The state stays in memory, and the next change writes all of it again.
        showToast({ message: i18n.t("common.errors.storageFull") });
      }
    },
    removeItem: () => removeRecord(getStorage(), format),
  };
}

/** Creates a store that holds only `Data`. Its actions are functions that call `setState`. */
export function createPersistedStore<Data extends object>(
  format: RecordFormat<Data>,
  initialData: NoInfer<Data>,
): UseBoundStore<StoreApi<Data>> {
  const store = create<Data>()(
    persist(() => initialData, {
      name: format.name,
      storage: createRecordStorage(format),
      merge: (storedData) => (storedData as Data | undefined) ?? initialData,
      skipHydration: true,
    }),
  );
  persistedStores.push({ scope: format.scope, rehydrate: store.persist.rehydrate });
  // Routes are evaluated on first visit, so their stores can be created after hydrateStores.
  if (connectedStorage) store.persist.rehydrate();
  return store;
}

/** Connects every store to `storage` and loads its state synchronously. */
export function hydrateStores(storage: StorageAdapter): void {
  connectedStorage = storage;
  for (const store of persistedStores) store.rehydrate();
}

/** Deletes all account data from the device and resets its stores to their initial data. */
export function clearAccountStores(): void {
  clearScope(getStorage(), "account");
  for (const store of persistedStores) {
    if (store.scope === "account") store.rehydrate();
  }
}
