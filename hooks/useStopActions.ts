import { useTranslation } from "react-i18next";
import { createStop, type StopPlace } from "@/lib/trips/create";
import { addStop, moveStop, removeStop } from "@/lib/trips/edit-stops";
import type { TimedStop } from "@/lib/trips/timeline";
import type { Trip } from "@/lib/trips/trip";
import { showToast } from "@/stores/toast";
import { editTrip } from "@/stores/trip-edits";

interface StopActions {
  addPlace: (place: StopPlace) => void;
  moveToIndex: (timedStop: TimedStop, stopIndex: number) => void;
  /** Returns false when that day is full. */
  moveToDay: (timedStop: TimedStop, targetDayIndex: number) => boolean;
  removeFromDay: (timedStop: TimedStop) => void;
}

/** Returns the edits of one day's stops. Each confirms itself in a toast with Undo. */
export function useStopActions(tripId: string, dayIndex: number): StopActions {
  const { t } = useTranslation();

  function insertStop(edit: (trip: Trip) => Trip, message: string): boolean {
    const isInserted = editTrip(tripId, edit, message);
    if (!isInserted) showToast({ message: t("trips.add.dayFull") });
    return isInserted;
  }

  return {
    addPlace(place) {
      const message = t("trips.add.added", { name: place.name, number: dayIndex + 1 });
      insertStop((trip) => addStop(trip, createStop(place), { dayIndex }), message);
    },
    moveToIndex({ stop, place }, stopIndex) {
      const message = t("trips.stop.moved", { name: place.name, number: stopIndex + 1 });
      editTrip(tripId, (trip) => moveStop(trip, stop.id, { dayIndex, stopIndex }), message);
    },
    moveToDay({ stop, place }, targetDayIndex) {
      const message = t("trips.stop.movedToDay", { name: place.name, number: targetDayIndex + 1 });
      return insertStop((trip) => moveStop(trip, stop.id, { dayIndex: targetDayIndex }), message);
    },
    removeFromDay({ stop, place }) {
      editTrip(
        tripId,
        (trip) => removeStop(trip, stop.id),
        t("trips.stop.removed", { name: place.name }),
      );
    },
  };
}
