import Bookmark from "lucide-react-native/icons/bookmark";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RegionSheet } from "@/components/places/region-sheet";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Carousel } from "@/components/ui/carousel";
import { Chip, ToggleChip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/error-notice";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { useBookmarkedPlaces } from "@/hooks/useBookmarkedPlaces";
import { useGoBack } from "@/hooks/useGoBack";
import { usePlaceSearch } from "@/hooks/usePlaceSearch";
import { useSelectedDay } from "@/hooks/useSelectedDay";
import { useSheet } from "@/hooks/useSheet";
import { useTimeline } from "@/hooks/useTripDetails";
import type { PlaceFilters } from "@/lib/api/places";
import type { Region } from "@/lib/places/regions";
import { getDay, type Trip } from "@/lib/trips/trip";
import type { DayProps } from "./day-props";
import { PlaceOptionsSkeleton } from "./place-option";
import { StopPickerList } from "./stop-picker-list";

const SKELETON = <PlaceOptionsSkeleton className="px-4 py-1.5" />;

function ListError({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  if (!error) return null;
  return (
    <View className="p-4">
      <ErrorNotice error={error} onRetry={onRetry} />
    </View>
  );
}

function SearchOptions({ filters, ...dayProps }: DayProps & { filters: PlaceFilters }) {
  const { t } = useTranslation();
  const search = usePlaceSearch(filters);

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching) search.fetchNextPage();
  }

  return (
    <QueryBoundary query={search} skeleton={SKELETON} requiresConnection>
      {({ items }) => (
        <StopPickerList
          {...dayProps}
          places={items}
          onEndReached={loadNextPage}
          ListEmptyComponent={
            <EmptyState
              picture="search"
              title={t("places.explore.emptyTitle")}
              message={t("trips.add.noResults")}
            />
          }
          ListFooterComponent={
            <ListError
              error={search.isFetchNextPageError ? search.error : null}
              onRetry={loadNextPage}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}

function BookmarkOptions(dayProps: DayProps) {
  const { t } = useTranslation();
  const { bookmarkCount, places, isLoading, error, retry } = useBookmarkedPlaces();
  if (isLoading) return SKELETON;
  const emptyState = (
    <EmptyState
      picture="bookmarks"
      title={t("places.bookmarks.emptyTitle")}
      message={t("places.bookmarks.emptyMessage")}
    />
  );
  return (
    <StopPickerList
      {...dayProps}
      places={places}
      ListEmptyComponent={bookmarkCount === 0 ? emptyState : null}
      ListFooterComponent={<ListError error={error} onRetry={retry} />}
    />
  );
}

export function StopPicker({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const regionSheet = useSheet();
  const [dayIndex] = useSelectedDay(trip);
  const [query, setQuery] = useState("");
  const [region, setRegion] = useState<Region | null>(trip.region);
  const [showsBookmarks, setShowsBookmarks] = useState(false);
  const dayProps = { trip, dayIndex, timeline: useTimeline(getDay(trip, dayIndex)) };

  function changeQuery(text: string): void {
    setQuery(text);
    setShowsBookmarks(false);
  }

  return (
    <>
      <ScreenHeader title={t("trips.add.toDay", { number: dayIndex + 1 })} />
      <View className="gap-2 px-4 pb-1">
        <SearchField label={t("places.explore.search")} value={query} onChange={changeQuery} />
        <Carousel className="gap-2">
          <ToggleChip
            icon={Bookmark}
            label={t("places.bookmarks.title")}
            isSelected={showsBookmarks}
            onPress={() => setShowsBookmarks(!showsBookmarks)}
          />
          {!showsBookmarks && (
            <Chip
              label={region ? t(`places.regions.${region}`) : t("places.explore.allRegions")}
              trailingIcon={ChevronDown}
              onPress={regionSheet.open}
            />
          )}
        </Carousel>
      </View>
      <View className="flex-1 overflow-hidden">
        {showsBookmarks ? (
          <BookmarkOptions {...dayProps} />
        ) : (
          <SearchOptions {...dayProps} filters={{ q: query, region: region ?? undefined }} />
        )}
      </View>
      <BottomBar>
        <Button label={t("common.done")} layoutClassName="flex-1" onPress={goBack} />
      </BottomBar>
      <RegionSheet
        value={region}
        onChange={setRegion}
        onClear={() => setRegion(null)}
        {...regionSheet.props}
      />
    </>
  );
}
