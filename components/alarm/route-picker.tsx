import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Bus from "lucide-react-native/icons/bus";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import TrainFront from "lucide-react-native/icons/train-front";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RegionSheet } from "@/components/places/region-sheet";
import { RouteListSkeleton, RouteRow } from "@/components/transit/route-row";
import { Chip, ToggleChip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { ScreenHeader } from "@/components/ui/screen-header";
import { SearchField } from "@/components/ui/search-field";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { type RouteArea, useRouteArea } from "@/hooks/useRouteArea";
import { useSearchListRef } from "@/hooks/useSearchListRef";
import { useSheet } from "@/hooks/useSheet";
import { type TransitRouteSearch, useTransitRouteSearch } from "@/hooks/useTransitRouteSearch";
import type { TransitMode } from "@/lib/alarm/ride";
import type { Schemas } from "@/lib/api/types";
import { useAlarmStore } from "@/stores/alarm";
import { AlarmOptionsButton } from "./alarm-options";
import { RecentRides } from "./recent-rides";

function AreaChips({ area }: { area: RouteArea }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <View className="-mt-1 flex-row flex-wrap gap-x-2">
      <ToggleChip
        icon={LocateFixed}
        label={t("alarm.routes.nearMe")}
        isSelected={area.isNearby}
        disabled={area.isLocating}
        onPress={area.toggleNearby}
      />
      <Chip
        label={t(`places.regions.${area.region}`)}
        isSelected={!area.isNearby}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <RegionSheet value={area.region} onChange={area.selectRegion} {...sheet.props} />
    </View>
  );
}

function SearchStatus({ search, mode }: { search: TransitRouteSearch; mode: TransitMode }) {
  const { t } = useTranslation();
  if (search.isFetching) return <RouteListSkeleton />;
  if (search.error) return <ErrorState error={search.error} onRetry={search.refetch} />;
  return (
    <EmptyState
      picture="search"
      title={t("alarm.routes.emptyTitle")}
      message={mode === "bus" ? t("alarm.routes.emptyBusMessage") : t("alarm.routes.emptyMessage")}
    />
  );
}

export function RoutePicker() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [mode, setMode] = useState<TransitMode>(
    useAlarmStore.getState().recentRides[0]?.mode ?? "subway",
  );
  const [query, setQuery] = useState("");
  const area = useRouteArea();
  const search = useTransitRouteSearch({ mode, q: query, ...area.filters });
  const isTyping = useIsKeyboardVisible();
  const listRef = useSearchListRef<Schemas["TransitRouteSummary"]>();
  const refreshProps = usePullToRefresh(search.refetch);

  const header = (
    <View className="gap-3 px-4 pb-1 pt-2">
      {!isTyping && (
        <View className="gap-4">
          <RecentRides />
          <Section title={t("alarm.routes.title")}>
            <SegmentedControl
              label={t("alarm.routes.mode")}
              options={[
                { value: "subway", label: t("alarm.modes.subway"), icon: TrainFront },
                { value: "bus", label: t("alarm.modes.bus"), icon: Bus },
              ]}
              value={mode}
              onChange={setMode}
            />
          </Section>
        </View>
      )}
      <SearchField label={t(`alarm.routes.search.${mode}`)} value={query} onChange={setQuery} />
      <AreaChips area={area} />
    </View>
  );
  return (
    <>
      <ScreenHeader title={t("alarm.title")} actions={<AlarmOptionsButton />} />
      <FlashList
        ref={listRef}
        data={search.data ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RouteRow
            route={item}
            onPress={() => router.push({ pathname: "/alarm/stops", params: { routeId: item.id } })}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<SearchStatus search={search} mode={mode} />}
        refreshControl={<RefreshControl {...refreshProps} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        onEndReached={() => search.hasNextPage && !search.isFetching && search.fetchNextPage()}
      />
    </>
  );
}
