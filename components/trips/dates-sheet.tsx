import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RangeCalendar } from "@/components/plans/range-calendar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import type { SheetState } from "@/hooks/useSheet";
import { changeDates, findDateRangeError, listOverflowStops } from "@/lib/trips/edit-days";
import { MAX_TRIP_DAYS, type Trip } from "@/lib/trips/trip";
import { editTrip } from "@/stores/trip-edits";

type DatesSheetProps = SheetState["props"] & { trip: Trip };

function DatesForm({ trip, onClose }: Omit<DatesSheetProps, "isOpen">) {
  const { t } = useTranslation();
  const today = useKoreaTime().date;
  const hasStarted = trip.startDate < today;
  const [range, setRange] = useState({ startDate: trip.startDate, endDate: trip.endDate });
  const error = findDateRangeError(trip, range);
  const overflowCount = listOverflowStops(trip, range).length;

  function saveDates(): void {
    onClose();
    editTrip(trip.id, (current) => changeDates(current, range), t("trips.dates.changed"));
  }

  return (
    <>
      <RangeCalendar
        value={range}
        minDate={hasStarted ? trip.startDate : today}
        initialDayCount={trip.days.length}
        error={error ? t(`trips.dates.errors.${error}`, { limit: MAX_TRIP_DAYS }) : undefined}
        onChange={setRange}
      />
      {!error && overflowCount > 0 && (
        <Notice tone="warning" message={t("trips.dates.overflow", { count: overflowCount })} />
      )}
      <Button label={t("common.save")} disabled={error !== null} onPress={saveDates} />
    </>
  );
}

export function DatesSheet({ trip, ...sheetProps }: DatesSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("trips.dates.title")} {...sheetProps}>
      <DatesForm trip={trip} onClose={sheetProps.onClose} />
    </Sheet>
  );
}
