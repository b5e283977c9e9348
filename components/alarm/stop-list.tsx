import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import type { RideSelection } from "@/hooks/useRideSelection";
import { useSearchListRef } from "@/hooks/useSearchListRef";
import { getDestination, type Stop } from "@/lib/alarm/ride";
import {
  isSameStop,
  listRidesByDirection,
  listStops,
  type TransitRoute,
} from "@/lib/alarm/ride-planning";
import { matchesStopQuery } from "@/lib/alarm/stop-search";
import { type StopOption, StopRow } from "./stop-row";

interface DirectionChipsProps {
  groups: StopOption[][];
  activeGroup: StopOption[] | undefined;
  onSelect: (group: StopOption[]) => void;
}

function DirectionChips({ groups, activeGroup, onSelect }: DirectionChipsProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t("alarm.stops.direction")}
      className="flex-row flex-wrap gap-x-2 px-4"
    >
      {groups.map((group) => {
        const nextStop = group[0]?.ride?.stops[1];
        return (
          <Chip
            key={nextStop?.id}
            role="radio"
            aria-checked={group === activeGroup}
            isSelected={group === activeGroup}
            layoutClassName="max-w-full py-1"
            label={t("alarm.toward", { stop: nextStop?.name })}
            onPress={() => onSelect(group)}
          />
        );
      })}
    </View>
  );
}

function listOptionGroups(route: TransitRoute, origin: Stop | undefined): StopOption[][] {
  if (!origin) return [listStops(route).map((stop) => ({ stop }))];
  return listRidesByDirection(route, origin).map((rides) =>
    rides.map((ride) => ({ stop: getDestination(ride), ride })),
  );
}

interface StopListRow extends StopOption {
  isFirst: boolean;
  isLast: boolean;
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
  const listRef = useSearchListRef<StopListRow>();
  const origin = selection.activeField === "destination" ? selection.boarding : undefined;
  const selectedStop = selection[selection.activeField];
  const groups = useMemo(() => listOptionGroups(route, origin), [route, origin]);
  const [requestedGroup, setRequestedGroup] = useState<StopOption[]>();
  const isSelected = ({ stop }: StopOption): boolean =>
    selectedStop !== undefined && isSameStop(stop, selectedStop);
  const activeGroup =
    groups.find((group) => group === requestedGroup) ??
    groups.find((group) => group.some(isSelected)) ??
    groups[0];
  const visibleGroups = groups.filter((group) => query !== "" || group === activeGroup);
  const rows = visibleGroups.flatMap((group) =>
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
      ref={listRef}
      data={rows}
      keyExtractor={({ stop }) => stop.id}
      renderItem={({ item }) => (
        <StopRow
          {...item}
          color={route.color}
          hasHeading={item.isFirst && groups.length === visibleGroups.length}
          isSelected={isSelected(item)}
          onPress={() => onSelect(item.stop)}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          {groups.length > visibleGroups.length && (
            <DirectionChips
              groups={groups}
              activeGroup={activeGroup}
              onSelect={setRequestedGroup}
            />
          )}
        </>
      }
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
