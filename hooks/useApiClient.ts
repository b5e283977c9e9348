import { useMemo } from "react";
import { type ApiClient, createApiClient } from "@/lib/api/client";
import { useTokenStore } from "@/stores/session";
import { useAdapters } from "./useAdapters";

export function useApiClient(): ApiClient {
  const { http } = useAdapters();
  return useMemo(() => createApiClient(http), [http]);
}

/** Returns a client that sends the session's token, or null without one. */
export function useAccountApiClient(): ApiClient | null {
  const { http } = useAdapters();
  const token = useTokenStore((state) => state.token);
  return useMemo(() => (token ? createApiClient(http, token) : null), [http, token]);
}
