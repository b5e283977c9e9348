import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { useSheet } from "@/hooks/useSheet";
import { useStartTrip } from "@/hooks/useStartTrip";
import { useActiveTrips } from "@/hooks/useTrips";
import type { Region } from "@/lib/places/regions";
import { createStop, type StopPlace } from "@/lib/trips/create";
import { addStop } from "@/lib/trips/edit-stops";
import { editTrip } from "@/stores/trip-edits";
import { DayChips } from "./day-chips";
import { PlannedDayLabel } from "./planned-day-label";
import { ReplaceDraftSheet } from "./replace-draft";
import { TripSummary } from "./trip-summary";

interface AddToTripButtonProps extends Pick<ButtonProps, "layoutClassName"> {
  place: StopPlace & { region: Region };
}

export function AddToTripButton({ place, layoutClassName }: AddToTripButtonProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const trips = useActiveTrips();
  const { startTrip, sheetProps } = useStartTrip();

  function addToDay(tripId: string, dayIndex: number): void {
    sheet.props.onClose();
    const message = t("trips.add.added", { name: place.name, number: dayIndex + 1 });
    editTrip(tripId, (trip) => addStop(trip, createStop(place), { dayIndex }), message);
  }

  function addToNewTrip(): void {
    sheet.props.onClose();
    startTrip({ title: null, region: place.region, places: [place] });
  }

  return (
    <>
      <Button
        variant="soft"
        icon={Plus}
        label={t("trips.add.shortLabel")}
        aria-label={t("trips.add.toTrip")}
        layoutClassName={layoutClassName}
        className="px-3"
        onPress={trips.length > 0 ? sheet.open : addToNewTrip}
      />
      <Sheet
        title={t("trips.add.toTrip")}
        footer={
          <Button
            variant="soft"
            icon={Plus}
            label={t("trips.add.newTrip")}
            layoutClassName="flex-1"
            onPress={addToNewTrip}
          />
        }
        {...sheet.props}
      >
        {trips.map((trip) => (
          <Card key={trip.id} className="gap-2 p-3">
            <TripSummary trip={trip} />
            <PlannedDayLabel trip={trip} placeId={place.id} />
            <DayChips
              trip={trip}
              getAccessibilityLabel={(number) => t("trips.add.toDay", { number })}
              onSelect={(dayIndex) => addToDay(trip.id, dayIndex)}
            />
          </Card>
        ))}
      </Sheet>
      <ReplaceDraftSheet {...sheetProps} />
    </>
  );
}
