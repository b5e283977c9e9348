import type { Region } from "@/lib/places/regions";
import { useExploreFiltersStore } from "@/stores/explore-filters";
import { usePreferencesStore } from "@/stores/preferences";

/** Returns the region that the map opens on: that of Explore's filter, else that of Home. */
export function useInitialRegion(): Region {
  const homeRegion = usePreferencesStore((state) => state.region);
  return useExploreFiltersStore((state) => state.region) ?? homeRegion;
}
