import { z } from "zod";
import { type Trip, tripSchema } from "@/lib/trips/trip";
import { createPersistedStore } from "./persistence";

const tripsSchema = z.object({
  /** The saved trips, keyed by id. The unsaved one is in stores/trip-draft.ts. */
  trips: z.record(z.string(), tripSchema),
});

export const useTripsStore = createPersistedStore(
  { scope: "account", name: "trips", version: 1, schema: tripsSchema },
  { trips: {} },
);

export function saveTrip(trip: Trip): void {
  useTripsStore.setState(({ trips }) => ({ trips: { ...trips, [trip.id]: trip } }));
}

export function removeSavedTrip(tripId: string): void {
  useTripsStore.setState(({ trips: { [tripId]: _removed, ...trips } }) => ({ trips }));
}
