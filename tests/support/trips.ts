import { FIXTURE_DATE } from "@/dev/api/fixtures/places";
import { TWO_DAY_PLAN } from "@/dev/api/fixtures/plans";
import { createDateRange } from "@/lib/plans/date-range";
import type { PlanOptions } from "@/lib/plans/options";
import { createPlannedTrip } from "@/lib/trips/create";
import type { Trip } from "@/lib/trips/trip";

export const PLAN_OPTIONS: PlanOptions = {
  region: "seoul",
  budget: "mid",
  pace: "normal",
  ...createDateRange(FIXTURE_DATE),
};

/** By default: palace, market (lunch) and tower on day 1, and the beach on day 2. */
export function createSampleTrip(plan = TWO_DAY_PLAN) {
  return createPlannedTrip(PLAN_OPTIONS, plan);
}

export function getPlaceIdsByDay(trip: Trip) {
  return trip.days.map((day) => day.stops.map((stop) => stop.placeId));
}
