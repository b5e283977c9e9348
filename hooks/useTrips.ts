import { groupTrips } from "@/lib/trips/groups";
import type { Trip } from "@/lib/trips/trip";
import { type Draft, useTripDraftStore } from "@/stores/trip-draft";
import { useTripsStore } from "@/stores/trips";
import { useKoreaTime } from "./useKoreaTime";

/** Returns the draft if it is the trip with `tripId`. */
export function useDraft(tripId: string): Draft | null {
  return useTripDraftStore(({ draft }) => (draft?.trip.id === tripId ? draft : null));
}

export function useTrip(tripId: string): Trip | undefined {
  const savedTrip = useTripsStore(({ trips }) =>
    Object.values(trips).find(({ id }) => id === tripId),
  );
  return useDraft(tripId)?.trip ?? savedTrip;
}

export function useTripGroups(): Record<"unsaved" | "upcoming" | "past", Trip[]> {
  const draft = useTripDraftStore((state) => state.draft);
  const trips = useTripsStore((state) => state.trips);
  const { date } = useKoreaTime();
  return { unsaved: draft ? [draft.trip] : [], ...groupTrips(Object.values(trips), date) };
}

/** Returns the draft and the saved trips that have not ended. */
export function useActiveTrips(): Trip[] {
  const { unsaved, upcoming } = useTripGroups();
  return [...unsaved, ...upcoming];
}
