import type { Schemas } from "@/lib/api/types";
import { listStops, type Trip } from "./trip";

export type Journey = Schemas["Journey"];
export type PlanPlace = Schemas["PlanPlace"];

/** What the server has resolved for the trips on this device. */
export interface TripDetails {
  /** Keyed by place id. */
  places: Record<string, PlanPlace>;
  /** Keyed by `getRouteKey`. */
  routes: Record<string, Journey>;
  /** From the user's position at planning time, keyed by the id of the first stop. */
  startRoutes: Record<string, Journey>;
}

export const EMPTY_DETAILS: TripDetails = { places: {}, routes: {}, startRoutes: {} };

const KEY_SEPARATOR = "/";

export function getRouteKey(originPlaceId: string, destinationPlaceId: string): string {
  return `${originPlaceId}${KEY_SEPARATOR}${destinationPlaceId}`;
}

/** In each day, `routes[i]` leads from `placeIds[i]` to `placeIds[i + 1]`. */
export function buildDetails(
  places: PlanPlace[],
  days: { placeIds: string[]; routes: (Journey | null)[] }[],
): TripDetails {
  const routeEntries = days.flatMap(({ placeIds, routes }) =>
    routes.flatMap((route, index) => {
      const [originId, destinationId] = placeIds.slice(index);
      return route && originId && destinationId
        ? [[getRouteKey(originId, destinationId), route] as const]
        : [];
    }),
  );
  return {
    places: Object.fromEntries(places.map((place) => [place.id, place])),
    routes: Object.fromEntries(routeEntries),
    startRoutes: {},
  };
}

export function buildPlanDetails({ days }: Schemas["Plan"], firstStopId?: string): TripDetails {
  const details = buildDetails(
    days.flatMap(({ stops }) => stops.map((stop) => stop.place)),
    days.map(({ stops }) => ({
      placeIds: stops.map((stop) => stop.placeId),
      routes: stops.map((stop) => stop.routeToNext),
    })),
  );
  const startRoute = days[0]?.routeFromStart;
  return startRoute && firstStopId
    ? { ...details, startRoutes: { [firstStopId]: startRoute } }
    : details;
}

/** A place keeps the schedule dates that `update` lacks, because another trip can need them. */
export function mergeDetails(details: TripDetails, update: TripDetails): TripDetails {
  const places = { ...details.places };
  for (const place of Object.values(update.places)) {
    const updatedDates = new Set(place.schedule.map(({ date }) => date));
    const otherDays = places[place.id]?.schedule.filter(({ date }) => !updatedDates.has(date));
    places[place.id] = { ...place, schedule: [...(otherDays ?? []), ...place.schedule] };
  }
  return {
    places,
    routes: { ...details.routes, ...update.routes },
    startRoutes: { ...details.startRoutes, ...update.startRoutes },
  };
}

/** Drops every entry that refers to a place or stop outside `trips`. */
export function pruneDetails(details: TripDetails, trips: Trip[]): TripDetails {
  const usedIds = new Set(trips.flatMap(listStops).flatMap(({ id, placeId }) => [id, placeId]));
  function pickUsedEntries<Value>(record: Record<string, Value>): Record<string, Value> {
    return Object.fromEntries(
      Object.entries(record).filter(([key]) =>
        key.split(KEY_SEPARATOR).every((id) => usedIds.has(id)),
      ),
    );
  }
  return {
    places: pickUsedEntries(details.places),
    routes: pickUsedEntries(details.routes),
    startRoutes: pickUsedEntries(details.startRoutes),
  };
}
