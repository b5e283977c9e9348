import type { PlaceDetail } from "@/lib/places/types";
import { useBookmarksStore } from "@/stores/bookmarks";
import { usePlaces } from "./usePlace";

interface BookmarkedPlaces {
  bookmarkCount: number;
  /** The bookmarked places that have loaded, newest bookmark first. */
  places: PlaceDetail[];
  isLoading: boolean;
  /** Why a place that is not on the device failed to load. */
  error: Error | null;
  retry: () => void;
  refresh: () => Promise<unknown>;
}

export function useBookmarkedPlaces(): BookmarkedPlaces {
  const bookmarks = useBookmarksStore((state) => state.bookmarks);
  const placeIds = Object.entries(bookmarks)
    .sort(([, first], [, second]) => second.createdAt.localeCompare(first.createdAt))
    .map(([placeId]) => placeId);
  const queries = usePlaces(placeIds);
  const failedQueries = queries.filter((query) => query.isLoadingError);
  return {
    bookmarkCount: placeIds.length,
    places: queries.flatMap((query) => query.data ?? []),
    isLoading: queries.some((query) => query.isPending),
    error: failedQueries[0]?.error ?? null,
    retry: () => Promise.all(failedQueries.map((query) => query.refetch())),
    refresh: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
