import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FilterBar } from "@/components/explore/filter-bar";
import { SearchResults } from "@/components/explore/search-results";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useInitialRegion } from "@/hooks/useInitialRegion";
import { usePlaceSearch } from "@/hooks/usePlaceSearch";
import type { PlaceFilters } from "@/lib/api/places";

/** Replaces the map in a build that cannot show one. */
export function MapListPage() {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<PlaceFilters>({ region: useInitialRegion() });
  const search = usePlaceSearch(filters);
  return (
    <Screen>
      <ScreenHeader title={t("map.title")} />
      <View className="gap-2.5 px-4 pb-1">
        <Notice message={t("map.unavailable")} />
        <FilterBar
          filters={filters}
          chips={search.data?.chips ?? []}
          onChange={(changes) => setFilters({ ...filters, ...changes })}
        />
      </View>
      <SearchResults search={search} onRestart={(q) => setFilters({ q })} />
    </Screen>
  );
}
