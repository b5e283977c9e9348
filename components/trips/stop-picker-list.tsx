import { FlashList, type FlashListProps } from "@shopify/flash-list";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useMemo } from "react";
import { Keyboard } from "react-native";
import { useStopActions } from "@/hooks/useStopActions";
import { attachPlaceCovers } from "@/lib/places/covers";
import type { PlaceSummary } from "@/lib/places/types";
import type { DayProps } from "./day-props";
import { PlaceOption } from "./place-option";
import { PlannedDayLabel } from "./planned-day-label";
import { StopConflictLabel } from "./stop-facts";

// Lets the last row scroll clear of a toast.
const BOTTOM_PADDING = 80;

interface StopPickerListProps
  extends DayProps,
    Pick<FlashListProps<unknown>, "ListEmptyComponent" | "ListFooterComponent" | "onEndReached"> {
  places: PlaceSummary[];
}

/** Lists `places` as checkboxes that add a stop to the day or remove it. */
export function StopPickerList({
  trip,
  dayIndex,
  timeline,
  places,
  ...listProps
}: StopPickerListProps) {
  const { addPlace, removeFromDay } = useStopActions(trip.id, dayIndex);
  const rows = useMemo(() => attachPlaceCovers(places), [places]);
  return (
    <FlashList
      data={rows}
      extraData={timeline}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => {
        const timedStop = timeline.find(({ place }) => place.id === item.place.id);
        return (
          <PlaceOption
            {...item}
            role="checkbox"
            aria-checked={timedStop !== undefined}
            icon={timedStop ? Check : Plus}
            layoutClassName="px-4 py-1.5"
            onPress={() => (timedStop ? removeFromDay(timedStop) : addPlace(item.place))}
          >
            <PlannedDayLabel trip={trip} placeId={item.place.id} />
            {timedStop && <StopConflictLabel timedStop={timedStop} />}
          </PlaceOption>
        );
      }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: BOTTOM_PADDING }}
      {...listProps}
    />
  );
}
