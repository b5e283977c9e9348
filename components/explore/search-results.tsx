import { useScrollToTop } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard, RefreshControl, StyleSheet } from "react-native";
import { PlaceList, type PlaceListRef, PlaceListSkeleton } from "@/components/places/place-list";
import { ErrorState } from "@/components/ui/error-state";
import { QueryBoundary } from "@/components/ui/query-boundary";
import type { PlaceSearch } from "@/hooks/usePlaceSearch";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useExploreFiltersStore } from "@/stores/explore-filters";
import { NoResults } from "./no-results";

const styles = StyleSheet.create({ outdated: { opacity: 0.5 } });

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
  const listRef = useRef<PlaceListRef>(null);
  useScrollToTop(listRef);
  useEffect(
    () =>
      useExploreFiltersStore.subscribe(() =>
        listRef.current?.scrollToOffset({ offset: 0, animated: false }),
      ),
    [],
  );

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching && !search.isError) search.fetchNextPage();
  }

  return (
    <QueryBoundary query={search} skeleton={<PlaceListSkeleton />} requiresConnection>
      {({ items }) => (
        <PlaceList
          ref={listRef}
          places={items}
          style={search.isPlaceholderData ? styles.outdated : undefined}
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
