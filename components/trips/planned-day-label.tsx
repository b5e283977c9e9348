import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import { listPlaceIds, type Trip } from "@/lib/trips/trip";

interface PlannedDayLabelProps {
  trip: Trip;
  placeId: string;
}

/** Names the first day of `trip` that visits the place, if there is one. */
export function PlannedDayLabel({ trip, placeId }: PlannedDayLabelProps) {
  const { t } = useTranslation();
  const dayIndex = trip.days.findIndex(({ stops }) => listPlaceIds(stops).includes(placeId));
  if (dayIndex < 0) return null;
  return (
    <Text variant="caption" weight="semibold" className="text-primary">
      {t("trips.add.planned", { number: dayIndex + 1 })}
    </Text>
  );
}
