import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { ApiClient } from "@/lib/api/client";
import {
  fetchSignatureRoute,
  fetchSignatureRoutes,
  fetchTheme,
  fetchThemes,
} from "@/lib/api/collections";
import { listBundledRoutes, listBundledThemes } from "@/lib/collections/bundled";
import {
  groupRoutesByRegion,
  groupThemesBySeason,
  type RegionGroup,
  type SeasonGroup,
} from "@/lib/collections/groups";
import { getSeason } from "@/lib/collections/seasons";
import type { Season, SignatureRouteDetail, ThemeDetail } from "@/lib/collections/types";
import { createTextLookup, type GetText } from "@/lib/i18n/content-text";
import type { Language } from "@/lib/i18n/languages";
import { getRefreshDelayMs } from "@/lib/places/open-state";
import { usePreferencesStore } from "@/stores/preferences";
import { useCachedQueryOptions } from "./useCachedQueryOptions";
import { useKoreaTime } from "./useKoreaTime";
import { useLanguage } from "./useLanguage";

type CollectionDomain = "themes" | "routes";
type Refresh = () => Promise<unknown>;

interface ThemeGroups {
  currentSeason: Season;
  themeGroups: SeasonGroup[];
  tvTripGroups: SeasonGroup[];
  refresh: Refresh;
}

/** Returns the server's list, else the one last stored, else the one bundled with the app. */
function useCollectionList<Item>(
  domain: CollectionDomain,
  fetchItems: (api: ApiClient, language: Language) => Promise<Item[]>,
  listBundledItems: (getText: GetText) => Item[],
): { items: Item[]; refresh: Refresh } {
  const getOptions = useCachedQueryOptions();
  const language = useLanguage();
  // Stored per language, because bundled text is a better fallback than another language's.
  const { data, refetch } = useQuery(
    getOptions(["collection-lists", domain, language], fetchItems),
  );
  const items = useMemo(
    () => data ?? listBundledItems(createTextLookup(domain, language)),
    [data, listBundledItems, domain, language],
  );
  return { items, refresh: refetch };
}

function useCollectionDetail<Detail extends Pick<ThemeDetail, "places">>(
  domain: CollectionDomain,
  id: string,
  fetchDetail: (api: ApiClient, id: string, language: Language) => Promise<Detail>,
): UseQueryResult<Detail> {
  const getOptions = useCachedQueryOptions();
  return useQuery({
    ...getOptions(["collections", domain, id], (api, language) => fetchDetail(api, id, language)),
    refetchInterval: ({ state }) =>
      getRefreshDelayMs(state.data?.places ?? [], state.dataUpdatedAt),
  });
}

export function useThemeGroups(): ThemeGroups {
  const { items, refresh } = useCollectionList("themes", fetchThemes, listBundledThemes);
  const currentSeason = getSeason(useKoreaTime().date);
  const themes = items.filter((theme) => theme.kind !== "tv");
  const tvTrips = items.filter((theme) => theme.kind === "tv");
  return {
    currentSeason,
    themeGroups: groupThemesBySeason(themes, currentSeason),
    tvTripGroups: groupThemesBySeason(tvTrips, currentSeason),
    refresh,
  };
}

export function useRouteGroups(): { routeGroups: RegionGroup[]; refresh: Refresh } {
  const { items, refresh } = useCollectionList("routes", fetchSignatureRoutes, listBundledRoutes);
  const region = usePreferencesStore((state) => state.region);
  return { routeGroups: groupRoutesByRegion(items, region), refresh };
}

export function useThemeDetail(themeId: string): UseQueryResult<ThemeDetail> {
  return useCollectionDetail("themes", themeId, fetchTheme);
}

export function useSignatureRoute(routeId: string): UseQueryResult<SignatureRouteDetail> {
  return useCollectionDetail("routes", routeId, fetchSignatureRoute);
}
