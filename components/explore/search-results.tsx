import { Keyboard, RefreshControl } from "react-native";
import { PlaceList, PlaceListSkeleton } from "@/components/places/place-list";
import { ErrorState } from "@/components/ui/error-state";
import { QueryBoundary } from "@/components/ui/query-boundary";
import type { PlaceSearch } from "@/hooks/usePlaceSearch";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { NoResults } from "./no-results";

interface SearchResultsProps {
  search: PlaceSearch;
  onRestart: (text: string) => void;
}

function NextPageState({ search }: Pick<SearchResultsProps, "search">) {
  if (search.isFetchingNextPage) return <PlaceListSkeleton />;
  if (search.isFetchNextPageError)
    return <ErrorState error={search.error} onRetry={search.fetchNextPage} />;
  return null;
}

export function SearchResults({ search, onRestart }: SearchResultsProps) {
  const refreshProps = usePullToRefresh(search.refetch);

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching && !search.isError) search.fetchNextPage();
  }

  return (
    <QueryBoundary query={search} skeleton={<PlaceListSkeleton />} requiresConnection>
      {({ items, totalCount }) => (
        <PlaceList
          // A new result starts scrolled to the top.
          key={`${items[0]?.id}/${totalCount}`}
          places={items}
          refreshControl={<RefreshControl {...refreshProps} />}
          ListEmptyComponent={<NoResults onRestart={onRestart} />}
          ListFooterComponent={<NextPageState search={search} />}
          onScrollBeginDrag={Keyboard.dismiss}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
        />
      )}
    </QueryBoundary>
  );
}
