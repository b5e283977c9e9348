import Clock from "lucide-react-native/icons/clock";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ListGroup } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useSheet } from "@/hooks/useSheet";
import {
  EARLIEST_START_MINUTES,
  formatClockTime,
  MINUTES_PER_DAY,
  parseStartTime,
} from "@/lib/trips/clock-time";
import { setStartTime } from "@/lib/trips/edit-days";
import { getDay } from "@/lib/trips/trip";
import { editTrip } from "@/stores/trip-edits";
import type { DayProps } from "./day-props";
import { Stepper } from "./stepper";

const START_STEP_MINUTES = 30;

export function StartTimeChip({ trip, dayIndex }: Omit<DayProps, "timeline">) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { startTime } = getDay(trip, dayIndex);

  function changeStartTime(minutes: number): void {
    editTrip(trip.id, (current) => setStartTime(current, dayIndex, formatClockTime(minutes)));
  }

  return (
    <>
      <Chip
        icon={Clock}
        label={t("trips.startTime.action", { time: startTime })}
        onPress={sheet.open}
      />
      <Sheet
        title={t("trips.startTime.title")}
        footer={
          <Button label={t("common.done")} layoutClassName="flex-1" onPress={sheet.props.onClose} />
        }
        {...sheet.props}
      >
        <ListGroup>
          <Stepper
            label={t("trips.startTime.label")}
            decrementLabel={t("trips.startTime.earlier")}
            incrementLabel={t("trips.startTime.later")}
            value={parseStartTime(startTime)}
            min={EARLIEST_START_MINUTES}
            max={MINUTES_PER_DAY - START_STEP_MINUTES}
            step={START_STEP_MINUTES}
            formatValue={formatClockTime}
            onChange={changeStartTime}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
