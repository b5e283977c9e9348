import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RangeCalendar } from "@/components/plans/range-calendar";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import type { SheetState } from "@/hooks/useSheet";
import type { DateRange } from "@/lib/plans/date-range";
import { changeDates, findDateRangeError, listOverflowStops } from "@/lib/trips/edit-days";
import { MAX_TRIP_DAYS, type Trip } from "@/lib/trips/trip";
import { editTrip } from "@/stores/trip-edits";

export function DatesSheet({ trip, isOpen, onClose }: SheetState["props"] & { trip: Trip }) {
  const { t } = useTranslation();
  const today = useKoreaTime().date;
  const hasStarted = trip.startDate < today;
  const [selectedRange, setSelectedRange] = useState<DateRange | null>(null);
  const range = selectedRange ?? { startDate: trip.startDate, endDate: trip.endDate };
  const error = findDateRangeError(trip, range);
  const overflowCount = listOverflowStops(trip, range).length;

  function closeSheet(): void {
    setSelectedRange(null);
    onClose();
  }

  function saveDates(): void {
    closeSheet();
    if (!selectedRange) return;
    editTrip(trip.id, (current) => changeDates(current, selectedRange), t("trips.dates.changed"));
  }

  return (
    <Sheet
      title={t("trips.dates.title")}
      isOpen={isOpen}
      onClose={closeSheet}
      footer={
        <Button
          label={t("common.save")}
          layoutClassName="flex-1"
          disabled={error !== null}
          onPress={saveDates}
        />
      }
    >
      <RangeCalendar
        value={range}
        minDate={hasStarted ? trip.startDate : today}
        initialDayCount={trip.days.length}
        error={error ? t(`trips.dates.errors.${error}`, { limit: MAX_TRIP_DAYS }) : undefined}
        warning={
          overflowCount > 0 ? t("trips.dates.overflow", { count: overflowCount }) : undefined
        }
        onChange={setSelectedRange}
      />
    </Sheet>
  );
}
