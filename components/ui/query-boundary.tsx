import type { ReactNode } from "react";
import { useIsOnline } from "@/hooks/useIsOnline";
import { ApiError, OFFLINE_ERROR_CODE } from "@/lib/api/errors";
import { ErrorState } from "./error-state";
import { ScreenScroll } from "./screen-scroll";

const DISCONNECTED_ERROR = new ApiError({
  code: OFFLINE_ERROR_CODE,
  message: "The device has no network connection",
});

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  /** Shows the offline error without a connection, even when `query` holds earlier data. */
  requiresConnection?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  requiresConnection = false,
  children,
}: QueryBoundaryProps<Data>) {
  const isBlocked = !useIsOnline() && requiresConnection;
  if (query.data !== undefined && !isBlocked) return children(query.data);

  const error = isBlocked ? DISCONNECTED_ERROR : query.error;
  if (!error || query.isFetching) return skeleton;
  return (
    <ScreenScroll>
      <ErrorState error={error} onRetry={query.refetch} />
    </ScreenScroll>
  );
}
