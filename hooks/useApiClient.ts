import { useMemo } from "react";
import { type ApiClient, createApiClient } from "@/lib/api/client";
import { useAdapters } from "./useAdapters";

export function useApiClient(): ApiClient {
  const { http } = useAdapters();
  return useMemo(() => createApiClient(http), [http]);
}
