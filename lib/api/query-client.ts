import { QueryClient } from "@tanstack/react-query";
import { isServerError } from "./errors";

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default mode pauses offline requests, which would leave a skeleton without Retry.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount === 0 && isServerError(error),
      },
      mutations: { networkMode: "always" },
    },
  });
}
