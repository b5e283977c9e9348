import { z } from "zod";
import {
  EMPTY_DETAILS,
  type Journey,
  mergeDetails,
  type PlanPlace,
  pruneDetails,
  type TripDetails,
} from "@/lib/trips/details";
import { createPersistedStore } from "./persistence";
import { getAllTrips } from "./trip-edits";

function createReplyMapSchema<Reply>(): z.ZodType<Record<string, Reply>> {
  return z.record(
    z.string(),
    z.custom<Reply>((reply) => typeof reply === "object" && reply !== null),
  );
}

const detailsSchema = z.object({
  places: createReplyMapSchema<PlanPlace>(),
  routes: createReplyMapSchema<Journey>(),
  startRoutes: createReplyMapSchema<Journey>(),
});

/** Separate from the synced trips, so that a download is never an edit or a sync conflict. */
export const useTripDetailsStore = createPersistedStore<TripDetails>(
  { scope: "account", name: "trip-details", version: 1, schema: detailsSchema },
  EMPTY_DETAILS,
);

/** Keeps only what a stored trip uses, so a reply that arrives after sign-out leaves nothing. */
export function storeTripDetails(update: TripDetails): void {
  useTripDetailsStore.setState((details) =>
    pruneDetails(mergeDetails(details, update), getAllTrips()),
  );
}
