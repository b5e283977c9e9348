import { FlashList } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StopName } from "@/components/transit/stop-name";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { RideSelection } from "@/hooks/useRideSelection";
import { getDestination, type Ride, type Stop } from "@/lib/alarm/ride";
import {
  isSameStop,
  listRidesByDirection,
  listStops,
  type TransitRoute,
} from "@/lib/alarm/ride-planning";
import { matchesStopQuery } from "@/lib/alarm/stop-search";
import { formatDirection } from "@/lib/alarm/wording";
import { mergeClasses } from "@/lib/class-names";
import { TrackMarker } from "./track-marker";

interface StopOption {
  stop: Stop;
  /** The default ride to `stop`. Absent when a boarding stop is being selected. */
  ride?: Ride;
}

interface StopRowProps extends StopOption {
  color: string;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function StopRow({ stop, ride, color, isFirst, isLast, isSelected, onPress }: StopRowProps) {
  const { t } = useTranslation();
  return (
    <View className="px-4">
      {isFirst && ride && (
        <Text
          role="heading"
          variant="caption"
          weight="semibold"
          className="pb-1 pt-3 text-muted-foreground"
        >
          {formatDirection(t, ride)}
        </Text>
      )}
      <Touchable
        role="radio"
        aria-checked={isSelected}
        haptic="selection"
        className={mergeClasses(
          "min-h-14 flex-row items-center gap-3 rounded-button px-3",
          isSelected ? "bg-soft" : "bg-background",
        )}
        onPress={onPress}
      >
        <TrackMarker
          color={color}
          hasTrackAbove={!isFirst}
          hasTrackBelow={!isLast}
          isLarge={isSelected}
        />
        <View className="flex-1 py-2">
          <StopName stop={stop} />
        </View>
        {ride && (
          <Text variant="caption" className="max-w-[30%] text-right text-muted-foreground">
            {t("alarm.stopCount", { count: ride.stops.length - 1 })}
          </Text>
        )}
        {isSelected && <Icon icon={Check} color="primary" size={18} />}
      </Touchable>
    </View>
  );
}

function listOptionGroups(route: TransitRoute, origin: Stop | undefined): StopOption[][] {
  if (!origin) return [listStops(route).map((stop) => ({ stop }))];
  return listRidesByDirection(route, origin).map((rides) =>
    rides.map((ride) => ({ stop: getDestination(ride), ride })),
  );
}

interface StopListProps {
  route: TransitRoute;
  selection: RideSelection;
  query: string;
  header: ReactElement;
  onSelect: (stop: Stop) => void;
}

export function StopList({ route, selection, query, header, onSelect }: StopListProps) {
  const { t } = useTranslation();
  const origin = selection.activeField === "destination" ? selection.boarding : undefined;
  const selectedStop = selection[selection.activeField];
  const groups = useMemo(() => listOptionGroups(route, origin), [route, origin]);
  const rows = groups.flatMap((group) =>
    group
      .filter(({ stop }) => matchesStopQuery(stop, query))
      .map((option, index, { length }) => ({
        ...option,
        isFirst: index === 0,
        isLast: index === length - 1,
      })),
  );
  return (
    <FlashList
      // Remounting scrolls to the top when the list changes from boarding stops to destinations.
      key={selection.activeField}
      data={rows}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item }) => (
        <StopRow
          {...item}
          color={route.color}
          isSelected={selectedStop !== undefined && isSameStop(item.stop, selectedStop)}
          onPress={() => onSelect(item.stop)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          picture="search"
          title={t("alarm.stops.emptyTitle")}
          message={t("alarm.stops.emptyMessage")}
        />
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
