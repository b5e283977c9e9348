import { create } from "zustand";

interface SyncStatus {
  /** The outcome of the latest finished run, or null before the first. */
  lastOutcome: "success" | "failure" | null;
  /** Incremented to start a run. */
  requestCount: number;
}

export const useSyncStatusStore = create<SyncStatus>(() => ({
  lastOutcome: null,
  requestCount: 0,
}));

export function requestSync(): void {
  useSyncStatusStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
