import { useRouter } from "expo-router";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Info from "lucide-react-native/icons/info";
import Repeat from "lucide-react-native/icons/repeat";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { type SheetState, useSheet } from "@/hooks/useSheet";
import { useStopActions } from "@/hooks/useStopActions";
import { useTextContext } from "@/hooks/useTextContext";
import { setVisitMinutes } from "@/lib/trips/edit-stops";
import type { TimedStop } from "@/lib/trips/timeline";
import { getDay, MAX_VISIT_MINUTES } from "@/lib/trips/trip";
import { formatVisitTimes } from "@/lib/trips/wording";
import { editTrip } from "@/stores/trip-edits";
import { DayChips } from "./day-chips";
import type { DayProps } from "./day-props";
import { DestinationButtons } from "./destination-buttons";
import { Stepper } from "./stepper";
import { StopFacts } from "./stop-facts";
import { SwapSheet } from "./swap-sheet";

const VISIT_STEP_MINUTES = 15;

type StopSheetProps = DayProps & SheetState["props"] & { timedStop: TimedStop };

function MoveActions({ trip, dayIndex, timeline, timedStop, onClose }: StopSheetProps) {
  const { t } = useTextContext();
  const { moveToIndex, moveToDay, removeFromDay } = useStopActions(trip.id, dayIndex);
  const stopIndex = timeline.indexOf(timedStop);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="soft"
          size="small"
          icon={ArrowUp}
          label={t("trips.stop.moveEarlier")}
          layoutClassName="grow"
          disabled={stopIndex === 0}
          onPress={() => closeAndRun(() => moveToIndex(timedStop, stopIndex - 1))}
        />
        <Button
          variant="soft"
          size="small"
          icon={ArrowDown}
          label={t("trips.stop.moveLater")}
          layoutClassName="grow"
          disabled={stopIndex === timeline.length - 1}
          onPress={() => closeAndRun(() => moveToIndex(timedStop, stopIndex + 1))}
        />
      </View>
      {trip.days.length > 1 && (
        <View className="gap-1">
          <Text variant="caption" weight="semibold">
            {t("trips.stop.moveToAnotherDay")}
          </Text>
          <DayChips
            trip={trip}
            excludedDayIndex={dayIndex}
            getAccessibilityLabel={(number) => t("trips.stop.moveToDay", { number })}
            onSelect={(targetDayIndex) => closeAndRun(() => moveToDay(timedStop, targetDayIndex))}
          />
        </View>
      )}
      <Button
        variant="danger"
        size="small"
        icon={Trash}
        label={t("trips.stop.remove")}
        onPress={() => closeAndRun(() => removeFromDay(timedStop))}
      />
    </>
  );
}

/** Offers every edit of a stop, including those of a drag, which a screen reader cannot perform. */
export function StopSheet(props: StopSheetProps) {
  const { trip, dayIndex, timedStop, isOpen, onClose } = props;
  const { stop, place } = timedStop;
  const { t, formatDuration } = useTextContext();
  const router = useRouter();
  const swapSheet = useSheet();

  function openPlace(): void {
    onClose();
    router.push(`/places/${place.id}`);
  }

  function openSwapSheet(): void {
    onClose();
    swapSheet.open();
  }

  return (
    <>
      <Sheet
        title={place.name}
        isOpen={isOpen}
        onClose={onClose}
        footer={<DestinationButtons place={place} onNavigate={onClose} />}
      >
        <View className="-mt-1">
          <Text variant="label">{formatVisitTimes(timedStop)}</Text>
          <StopFacts timedStop={timedStop} />
        </View>
        <ListGroup>
          <ListRow icon={Info} title={t("trips.stop.details")} onPress={openPlace} />
          <ListRow icon={Repeat} title={t("trips.swap.title")} onPress={openSwapSheet} />
          <Stepper
            label={t("trips.stop.visitLength")}
            decrementLabel={t("trips.stop.shorter")}
            incrementLabel={t("trips.stop.longer")}
            value={stop.visitMinutes}
            min={VISIT_STEP_MINUTES}
            max={MAX_VISIT_MINUTES}
            step={VISIT_STEP_MINUTES}
            formatValue={formatDuration}
            onChange={(minutes) =>
              editTrip(trip.id, (current) => setVisitMinutes(current, stop.id, minutes))
            }
          />
        </ListGroup>
        <MoveActions {...props} />
      </Sheet>
      <SwapSheet
        trip={trip}
        date={getDay(trip, dayIndex).date}
        timedStop={timedStop}
        {...swapSheet.props}
      />
    </>
  );
}
