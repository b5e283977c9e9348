import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { getErrorStatus } from "@/lib/api/errors";

// A malformed id in a link gets 422, an unknown one 404.
const NOT_FOUND_STATUSES: unknown[] = [404, 422];

function CoverPageSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4">
      <Skeleton className="h-40 rounded-hero" />
      <Skeleton className="mt-1 h-7 w-3/4" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-12" />
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
}

interface CoverPageBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The screen around a CoverPage, with its loading, error and not-found states. */
export function CoverPageBoundary<Data>({ query, children }: CoverPageBoundaryProps<Data>) {
  if (query.data !== undefined) return <Screen isFullBleed>{children(query.data)}</Screen>;
  if (NOT_FOUND_STATUSES.includes(getErrorStatus(query.error))) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader />
      <QueryBoundary query={query} skeleton={<CoverPageSkeleton />}>
        {children}
      </QueryBoundary>
    </Screen>
  );
}
