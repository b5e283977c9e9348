import { requeueRejectedWrites } from "@/lib/sync/queue";
import { INITIAL_SYNC_STATE, syncStateSchema } from "@/lib/sync/state";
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

export function acknowledgeConflict(recordKey: string): void {
  useSyncStateStore.setState(({ conflictKeys }) => ({
    conflictKeys: conflictKeys.filter((key) => key !== recordKey),
  }));
}
