import { useTokenStore } from "@/stores/session";
import { useSyncStateStore } from "@/stores/sync-state";
import { useSyncStatusStore } from "@/stores/sync-status";
import { useIsOnline } from "./useIsOnline";

export function useSyncPhase(): "synced" | "syncing" | "paused" {
  const isOnline = useIsOnline();
  const hasToken = useTokenStore((state) => state.token !== null);
  const lastOutcome = useSyncStatusStore((state) => state.lastOutcome);
  const queue = useSyncStateStore((state) => state.queue);
  if (!isOnline || !hasToken || lastOutcome === "failure") return "paused";
  if (lastOutcome === null || queue.some((write) => !write.rejectionCode)) return "syncing";
  return queue.length === 0 ? "synced" : "paused";
}
