import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FilterBar } from "@/components/explore/filter-bar";
import { MapButton } from "@/components/explore/map-button";
import { SearchResults } from "@/components/explore/search-results";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePlaceSearch } from "@/hooks/usePlaceSearch";
import {
  replaceExploreFilters,
  updateExploreFilters,
  useExploreFiltersStore,
} from "@/stores/explore-filters";

export default function ExploreScreen() {
  const { t } = useTranslation();
  const filters = useExploreFiltersStore();
  const search = usePlaceSearch(filters);
  const isOnline = useIsOnline();
  const firstPlace = search.data?.items[0];
  const isNarrowed = Boolean(filters.q || filters.region || filters.category);
  return (
    <Screen>
      <TabHeader title={t("common.tabs.explore")} />
      <View className="gap-2.5 px-4 pb-1 pt-2">
        <SearchField
          label={t("places.explore.search")}
          value={filters.q ?? ""}
          onChange={(q) => updateExploreFilters({ q, ignore: undefined })}
        />
        {isOnline && (
          <FilterBar
            filters={filters}
            chips={search.data?.chips ?? []}
            onChange={updateExploreFilters}
          />
        )}
      </View>
      <SearchResults search={search} onRestart={(q) => replaceExploreFilters({ q })} />
      {isOnline && firstPlace && <MapButton placeId={isNarrowed ? firstPlace.id : undefined} />}
    </Screen>
  );
}
