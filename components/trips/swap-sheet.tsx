import Repeat from "lucide-react-native/icons/repeat";
import { useState } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useAlternatives } from "@/hooks/useAlternatives";
import type { SheetState } from "@/hooks/useSheet";
import { useTextContext } from "@/hooks/useTextContext";
import { attachPlaceCovers } from "@/lib/places/covers";
import { buildAlternativesRequest } from "@/lib/plans/day-requests";
import { createStop } from "@/lib/trips/create";
import { buildDetails, type PlanPlace } from "@/lib/trips/details";
import { swapStop } from "@/lib/trips/edit-stops";
import type { TimedStop } from "@/lib/trips/timeline";
import type { Trip } from "@/lib/trips/trip";
import { storeTripDetails } from "@/stores/trip-details";
import { editTrip } from "@/stores/trip-edits";
import { PlaceOption, PlaceOptionsSkeleton } from "./place-option";

type SwapSheetProps = SheetState["props"] & { trip: Trip; date: string; timedStop: TimedStop };

function Alternatives({ trip, date, timedStop, onClose }: SwapSheetProps) {
  const { t, formatDistance } = useTextContext();
  // A swap changes the trip, which must not reload the list while the sheet closes.
  const [request] = useState(() => buildAlternativesRequest(trip, date, timedStop));
  const { data: alternatives, error, isFetching, refetch } = useAlternatives(request);

  function swapPlace(place: PlanPlace): void {
    onClose();
    const message = t("trips.swap.done", { name: place.name });
    editTrip(
      trip.id,
      (current) => swapStop(current, timedStop.stop.id, createStop(place)),
      message,
    );
    storeTripDetails(buildDetails([place], []));
  }

  if (!alternatives) {
    return error && !isFetching ? (
      <ErrorNotice error={error} onRetry={refetch} />
    ) : (
      <PlaceOptionsSkeleton />
    );
  }
  if (alternatives.length === 0) {
    return (
      <EmptyState
        picture="search"
        title={t("trips.swap.emptyTitle")}
        message={t("trips.swap.emptyMessage")}
      />
    );
  }
  const places = alternatives.map(({ place, distanceMeters }) => ({ ...place, distanceMeters }));
  return attachPlaceCovers(places).map(({ place, art }) => (
    <PlaceOption
      key={place.id}
      place={place}
      art={art}
      icon={Repeat}
      onPress={() => swapPlace(place)}
    >
      <Text variant="caption" weight="semibold" className="text-primary">
        {t("trips.swap.distance", { distance: formatDistance(place.distanceMeters) })}
      </Text>
    </PlaceOption>
  ));
}

export function SwapSheet(props: SwapSheetProps) {
  const { t } = useTextContext();
  return (
    <Sheet title={t("trips.swap.title")} isOpen={props.isOpen} onClose={props.onClose}>
      <Text className="-mt-1 text-muted-foreground">
        {t("trips.swap.caption", { name: props.timedStop.place.name })}
      </Text>
      <Alternatives {...props} />
    </Sheet>
  );
}
