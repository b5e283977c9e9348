import { create } from "zustand";
import type { SyncScheduler } from "@/lib/sync/scheduler";

interface SyncStatus {
  /** The outcome of the latest finished run, or null before the first. */
  lastOutcome: "success" | "failure" | null;
  /** Null without a token. */
  scheduler: SyncScheduler | null;
}

export const useSyncStatusStore = create<SyncStatus>(() => ({
  lastOutcome: null,
  scheduler: null,
}));

/** Resolves when the requested run has ended, and at once without a token. Never rejects. */
export async function requestSync(): Promise<void> {
  await useSyncStatusStore.getState().scheduler?.requestRun();
}
