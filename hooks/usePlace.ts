import { type UseQueryResult, useQueries, useQuery } from "@tanstack/react-query";
import { fetchPlace } from "@/lib/api/places";
import { getRefreshDelayMs } from "@/lib/places/open-state";
import type { PlaceDetail } from "@/lib/places/types";
import { useCachedQueryOptions } from "./useCachedQueryOptions";
import { useLanguage } from "./useLanguage";

function usePlaceQueryOptions() {
  const getOptions = useCachedQueryOptions();
  const language = useLanguage();
  return (placeId: string) => ({
    ...getOptions(["places", placeId], (api) => fetchPlace(api, placeId, language)),
    // The stored reply can be in the previous interface language.
    select: (place: PlaceDetail): PlaceDetail => ({
      ...place,
      name: place.names[language] ?? place.name,
    }),
  });
}

/** Loads a place and stores it on the device, from where it opens offline. */
export function usePlace(placeId: string): UseQueryResult<PlaceDetail> {
  const getOptions = usePlaceQueryOptions();
  return useQuery({
    ...getOptions(placeId),
    refetchInterval: ({ state }) =>
      getRefreshDelayMs(state.data ? [state.data] : [], state.dataUpdatedAt),
  });
}

export function usePlaces(placeIds: string[]): UseQueryResult<PlaceDetail>[] {
  const getOptions = usePlaceQueryOptions();
  return useQueries({ queries: placeIds.map(getOptions) });
}

/** Stores the places that are not on the device yet, so that they open offline. */
export function usePlaceDownloads(placeIds: string[]): void {
  const getOptions = usePlaceQueryOptions();
  useQueries({
    queries: placeIds.map((placeId) => ({
      ...getOptions(placeId),
      staleTime: Infinity,
      notifyOnChangeProps: [],
    })),
  });
}
