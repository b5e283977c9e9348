import Clock from "lucide-react-native/icons/clock";
import Umbrella from "lucide-react-native/icons/umbrella";
import WandSparkles from "lucide-react-native/icons/wand-sparkles";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Carousel } from "@/components/ui/carousel";
import { Chip } from "@/components/ui/chip";
import { ListGroup } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useBestOrder, useIndoorDay } from "@/hooks/useDayPlanning";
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

function StartTimeChip({ trip, dayIndex }: Omit<DayProps, "timeline">) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { startTime } = getDay(trip, dayIndex);
  return (
    <>
      <Chip
        icon={Clock}
        label={t("trips.startTime.action", { time: startTime })}
        onPress={sheet.open}
      />
      <Sheet title={t("trips.startTime.title")} {...sheet.props}>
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
            onChange={(minutes) =>
              editTrip(trip.id, (current) =>
                setStartTime(current, dayIndex, formatClockTime(minutes)),
              )
            }
          />
        </ListGroup>
        <Button label={t("common.done")} onPress={sheet.props.onClose} />
      </Sheet>
    </>
  );
}

export function DayTools({ trip, dayIndex, timeline }: DayProps) {
  const { t } = useTranslation();
  const bestOrder = useBestOrder(trip, dayIndex);
  const indoorDay = useIndoorDay(trip, dayIndex, timeline);
  const isPending = bestOrder.isPending || indoorDay.isPending;
  return (
    <Carousel className="gap-2">
      {timeline.length > 1 && (
        <Chip
          icon={WandSparkles}
          label={t("trips.order.action")}
          disabled={isPending}
          aria-busy={bestOrder.isPending}
          onPress={bestOrder.runAction}
        />
      )}
      <Chip
        icon={Umbrella}
        label={t("trips.rain.action")}
        disabled={isPending}
        aria-busy={indoorDay.isPending}
        onPress={indoorDay.runAction}
      />
      <StartTimeChip trip={trip} dayIndex={dayIndex} />
    </Carousel>
  );
}
