import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { fetchPlaces } from "@/lib/api/places";
import type { Schemas } from "@/lib/api/types";
import type { Region } from "@/lib/places/regions";
import { useCachedQueryOptions } from "./useCachedQueryOptions";

const TOP_PLACE_COUNT = 8;

export function useTopPlaces(region: Region): UseQueryResult<Schemas["PlaceList"]> {
  const getOptions = useCachedQueryOptions();
  return useQuery(
    getOptions(["top-places", region], (api, lang) =>
      fetchPlaces(api, { region, lang, limit: TOP_PLACE_COUNT }),
    ),
  );
}
