import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useLayoutEffect } from "react";
import { getRatingTopic } from "@/lib/api/ratings";
import { createSyncTransport } from "@/lib/api/sync";
import type { Adapters } from "@/lib/platform/adapters";
import { pullChanges } from "@/lib/sync/pull";
import { pushWrites } from "@/lib/sync/push";
import { prepareReplica, trackLocalChanges } from "@/lib/sync/replica";
import { startScheduler } from "@/lib/sync/scheduler";
import type { SyncTransport } from "@/lib/sync/transport";
import {
  handleTokenRefusal,
  restoreSession,
  useSessionStore,
  useTokenStore,
} from "@/stores/session";
import { replica } from "@/stores/sync-replica";
import { useSyncStatusStore } from "@/stores/sync-status";
import { useAdapters } from "./useAdapters";
import { useAccountApiClient } from "./useApiClient";

function startSyncLoop(transport: SyncTransport, adapters: Adapters): () => void {
  const scheduler = startScheduler(async (signal) => {
    try {
      await pushWrites(replica, transport, signal);
      await pullChanges(replica, transport, signal);
      if (!signal.aborted) useSyncStatusStore.setState({ lastOutcome: "success" });
    } catch (error) {
      if (signal.aborted) return;
      useSyncStatusStore.setState({ lastOutcome: "failure" });
      handleTokenRefusal(adapters, error);
      throw error;
    }
  });
  function requestRunIf(isNeeded: boolean): void {
    if (isNeeded) scheduler.requestRun();
  }
  const subscriptions = [
    onlineManager.subscribe(requestRunIf),
    focusManager.subscribe(requestRunIf),
    replica.store.subscribe((state, previous) =>
      requestRunIf(state.lastSequence > previous.lastSequence),
    ),
    // An effect's cleanup runs too late to keep a reply in flight out of the cleared stores.
    useTokenStore.subscribe(({ token }, previous) => {
      if (token !== previous.token) scheduler.stop();
    }),
  ];
  useSyncStatusStore.setState({ scheduler });
  return () => {
    scheduler.stop();
    useSyncStatusStore.setState({ scheduler: null });
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Queues changes while the device belongs to an account, and syncs while it has a token. */
export function useSyncEngine(): void {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const api = useAccountApiClient();
  const userId = useSessionStore((state) => state.account?.userId);

  useLayoutEffect(() => restoreSession(adapters.secureStorage), [adapters]);

  // A layout effect precedes the effects in which a first screen could write to a store.
  useLayoutEffect(() => {
    if (!userId) return;
    prepareReplica(replica, randomUUID);
    return trackLocalChanges(replica);
  }, [userId]);

  useEffect(() => {
    if (!api) return;
    const transport = createSyncTransport(api, (ratingId) =>
      queryClient.invalidateQueries({ queryKey: [getRatingTopic(ratingId)], refetchType: "all" }),
    );
    return startSyncLoop(transport, adapters);
  }, [api, queryClient, adapters]);
}
