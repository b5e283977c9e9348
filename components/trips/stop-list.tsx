import { useState } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, {
  type DragStartParams,
  type SortableGridDragEndParams,
} from "react-native-sortables";
import type { DayTabBar } from "@/hooks/useDayTabBar";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import { useStopActions } from "@/hooks/useStopActions";
import { getPlaceCover } from "@/lib/covers/cover-art";
import { playHaptic } from "@/lib/haptics";
import { attachPlaceCovers } from "@/lib/places/covers";
import { findActiveStop } from "@/lib/trips/active-stop";
import type { TimedStop } from "@/lib/trips/timeline";
import { getDay } from "@/lib/trips/trip";
import type { DayProps } from "./day-props";
import { DragPreview } from "./drag-preview";
import { StopRow } from "./stop-row";

const getStopKey = ({ stop }: TimedStop): string => stop.id;

interface StopListProps extends DayProps {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  tabBar: DayTabBar;
  onSelectDay: (dayIndex: number) => void;
  onSelectStop: (timedStop: TimedStop) => void;
}

export function StopList({
  trip,
  dayIndex,
  timeline,
  scrollRef,
  tabBar,
  onSelectDay,
  onSelectStop,
}: StopListProps) {
  const [draggedStopId, setDraggedStopId] = useState<string | null>(null);
  const { moveToIndex, moveToDay } = useStopActions(trip.id, dayIndex);
  const covers = attachPlaceCovers(timeline.map(({ place }) => place));
  const activeStop = findActiveStop(timeline, getDay(trip, dayIndex).date, useKoreaTime());

  function handleDragStart({ key }: DragStartParams): void {
    playHaptic("impact");
    setDraggedStopId(key);
    tabBar.measureFrame();
  }

  function handleDragEnd({ data, fromIndex, toIndex }: SortableGridDragEndParams<TimedStop>): void {
    setDraggedStopId(null);
    const targetDayIndex = tabBar.endDrag() ?? dayIndex;
    const timedStop = data[toIndex];
    if (!timedStop) return;
    if (targetDayIndex !== dayIndex && moveToDay(timedStop, targetDayIndex)) {
      onSelectDay(targetDayIndex);
    } else if (fromIndex !== toIndex) {
      moveToIndex(timedStop, toIndex);
    }
  }

  return (
    <Sortable.Grid
      customHandle
      data={timeline}
      keyExtractor={getStopKey}
      renderItem={({ item, index }) => (
        <DragPreview
          label={item.place.name}
          isCollapsed={item.stop.id === draggedStopId && tabBar.hoveredDayIndex !== null}
        >
          <StopRow
            timedStop={item}
            stopNumber={index + 1}
            phase={item.stop.id === activeStop?.stopId ? activeStop.phase : undefined}
            nextStop={timeline[index + 1]}
            art={covers[index]?.art ?? getPlaceCover(item.place)}
            isDragging={draggedStopId !== null}
            onPress={() => onSelectStop(item)}
          />
        </DragPreview>
      )}
      scrollableRef={scrollRef}
      dragActivationDelay={0}
      dragActivationFailOffset={24}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={1}
      itemExiting={null}
      onDragStart={handleDragStart}
      onDragMove={({ touchData }) =>
        tabBar.moveDrag({ x: touchData.absoluteX, y: touchData.absoluteY })
      }
      onDragEnd={handleDragEnd}
    />
  );
}
