import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { ACCOUNT_TOPIC, openLiveConnection } from "@/lib/sync/live-connection";
import { useLiveTopicsStore } from "@/stores/live-topics";
import { useTokenStore } from "@/stores/session";
import { requestSync } from "@/stores/sync-status";
import { useAdapters } from "./useAdapters";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

/** Holds a socket while the app is in the foreground and has an account or a topic to follow. */
export function useLiveUpdates(): void {
  const { socket, http } = useAdapters();
  const queryClient = useQueryClient();
  const token = useTokenStore((state) => state.token);
  const hasTopics = useLiveTopicsStore((state) => state.topics.length > 0);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const shouldConnect = isOnline && isForeground && (token !== null || hasTopics);

  useEffect(() => {
    if (!shouldConnect) return;
    const connection = openLiveConnection(socket, http.baseUrl, (topic) => {
      if (topic === ACCOUNT_TOPIC) requestSync();
      else queryClient.invalidateQueries({ queryKey: [topic] });
    });
    const updateSubscription = (): void =>
      connection.setSubscription({ token, topics: useLiveTopicsStore.getState().topics });
    updateSubscription();
    const unsubscribe = useLiveTopicsStore.subscribe(updateSubscription);
    return () => {
      unsubscribe();
      connection.close();
    };
  }, [shouldConnect, token, socket, http, queryClient]);
}
