import { randomUUID } from "expo-crypto";
import { requeueRejectedWrites } from "@/lib/sync/queue";
import {
  type CollectionName,
  INITIAL_SYNC_STATE,
  isKeyInCollection,
  syncStateSchema,
} from "@/lib/sync/state";
import { createPersistedStore } from "./persistence";
import { requestSync } from "./sync-status";

export const useSyncStateStore = createPersistedStore(
  { scope: "account", name: "sync", version: 1, schema: syncStateSchema },
  INITIAL_SYNC_STATE,
);

export function retrySync(): void {
  useSyncStateStore.setState(requeueRejectedWrites);
  requestSync();
}

export function acknowledgeConflicts(collection: CollectionName): void {
  useSyncStateStore.setState(({ conflictKeys }) => ({
    conflictKeys: conflictKeys.filter((key) => !isKeyInCollection(key, collection)),
  }));
}

/** An empty id stays empty, because it marks guest data that is not queued yet. */
export function renewClientId(): void {
  useSyncStateStore.setState(({ clientId }) => ({ clientId: clientId && randomUUID() }));
}
