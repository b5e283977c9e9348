import { getDistance } from "geolib";
import type { Schemas } from "@/lib/api/types";
import type { Coordinates } from "@/lib/platform/location";
import {
  getDestination,
  getDurationSeconds,
  getRideKey,
  getStop,
  type Ride,
  rebaseOffsets,
  type Stop,
} from "./ride";

// The two sides of a street have one name and different ids.
const MAX_STOP_PAIR_METERS = 500;
const MAX_BOARDING_METERS = 1500;
const MAX_RETURN_STOP_METERS = 500;
const WALK_SECONDS_PER_METER = 1;

export type TransitRoute = Schemas["TransitRouteDetail"];
type Pattern = Schemas["TransitPattern"];

export function isSameStop(first: Stop, second: Stop): boolean {
  if (first.id === second.id) return true;
  return first.nameKo === second.nameKo && getDistance(first, second) <= MAX_STOP_PAIR_METERS;
}

/** Orders local services before expresses, and then the one with more stops first. */
function compareCoverage(first: Pattern | Ride, second: Pattern | Ride): number {
  return (
    Number(first.isExpress) - Number(second.isExpress) || second.stops.length - first.stops.length
  );
}

/** Orders local services before expresses, and then the faster one first. */
function compareRides(first: Ride, second: Ride): number {
  return (
    Number(first.isExpress) - Number(second.isExpress) ||
    getDurationSeconds(first) - getDurationSeconds(second)
  );
}

/** Lists each stop once, in line order. */
export function listStops(route: TransitRoute): Stop[] {
  const stops: Stop[] = [];
  for (const stop of [...route.patterns]
    .sort(compareCoverage)
    .flatMap((pattern) => pattern.stops)) {
    if (!stops.some((listed) => isSameStop(listed, stop))) stops.push(stop);
  }
  return stops;
}

function findNearbyStops(route: TransitRoute, position: Coordinates, maxMeters: number) {
  return listStops(route)
    .map((stop) => ({ stop, meters: getDistance(stop, position) }))
    .filter(({ meters }) => meters <= maxMeters)
    .sort((first, second) => first.meters - second.meters);
}

export function findNearestStop(route: TransitRoute, position: Coordinates): Stop | undefined {
  return findNearbyStops(route, position, MAX_BOARDING_METERS)[0]?.stop;
}

export function findStop(route: TransitRoute, stopId: string | undefined): Stop | undefined {
  return route.patterns.flatMap(({ stops }) => stops).find(({ id }) => id === stopId);
}

function getOnwardStops(pattern: Pattern, index: number): Stop[] {
  const lapSeconds = getDestination(pattern).offsetSeconds;
  const nextLap = (pattern.isLoop ? pattern.stops.slice(1, index) : []).map((stop) => ({
    ...stop,
    offsetSeconds: stop.offsetSeconds + lapSeconds,
  }));
  return rebaseOffsets([...pattern.stops.slice(index), ...nextLap]);
}

/** Returns a ride to the end of the line for each time that a pattern calls at `boarding`. */
function listFullRides(route: TransitRoute, boarding: Stop): Ride[] {
  const { id: routeId, mode, label, color } = route;
  return route.patterns
    .flatMap((pattern) =>
      pattern.stops.flatMap((stop, index) => {
        if (!isSameStop(stop, boarding)) return [];
        const stops = getOnwardStops(pattern, index);
        return [{ routeId, mode, label, color, isExpress: pattern.isExpress, stops }];
      }),
    )
    .sort(compareCoverage);
}

function truncateRides(fullRides: Ride[], destination: Stop): Ride[] {
  return fullRides
    .flatMap((ride) => {
      const index = ride.stops.findIndex((stop) => isSameStop(stop, destination));
      return index > 0 ? [{ ...ride, stops: ride.stops.slice(0, index + 1) }] : [];
    })
    .sort(compareRides);
}

/** Returns every distinct ride without a change of vehicle, the default one first. */
export function findRides(route: TransitRoute, boarding: Stop, destination: Stop): Ride[] {
  const rides = truncateRides(listFullRides(route, boarding), destination);
  const keys = rides.map(getRideKey);
  return rides.filter((ride, index) => keys.indexOf(getRideKey(ride)) === index);
}

/** Returns the default ride to each reachable stop, grouped by direction and in line order. */
export function listRidesByDirection(route: TransitRoute, boarding: Stop): Ride[][] {
  const fullRides = listFullRides(route, boarding);
  const defaultRides = listStops(route).flatMap((stop) =>
    truncateRides(fullRides, stop).slice(0, 1),
  );
  const directions = new Map<string, Set<Ride>>();
  for (const { stops } of fullRides) {
    const nextStopId = stops[1]?.id ?? "";
    const candidates = defaultRides.filter((ride) => getStop(ride, 1).id === nextStopId);
    const rides = stops.flatMap(({ id }) =>
      candidates.filter((ride) => getDestination(ride).id === id),
    );
    directions.set(nextStopId, new Set([...(directions.get(nextStopId) ?? []), ...rides]));
  }
  return [...directions.values()].map((rides) => [...rides]).filter((rides) => rides.length > 0);
}

/** Returns the ride back. A bus can return along another street, so nearby stops qualify. */
export function findReturnRide(route: TransitRoute | undefined, ride: Ride): Ride | undefined {
  if (!route) {
    if (ride.mode === "bus") return undefined;
    return { ...ride, stops: rebaseOffsets([...ride.stops].reverse()) };
  }
  const origins = findNearbyStops(route, getDestination(ride), MAX_RETURN_STOP_METERS);
  const destinations = findNearbyStops(route, getStop(ride, 0), MAX_RETURN_STOP_METERS);
  const options = origins.flatMap((origin) =>
    destinations.flatMap((destination) => {
      const rides = findRides(route, origin.stop, destination.stop);
      const returnRide = rides.find(({ isExpress }) => isExpress === ride.isExpress) ?? rides[0];
      const walkSeconds = (origin.meters + destination.meters) * WALK_SECONDS_PER_METER;
      return returnRide
        ? [{ returnRide, seconds: walkSeconds + getDurationSeconds(returnRide) }]
        : [];
    }),
  );
  return options.sort((first, second) => first.seconds - second.seconds)[0]?.returnRide;
}

/** Takes the names from `route`. Returns `ride` itself when it already has them. */
export function localizeRide(route: TransitRoute, ride: Ride): Ride {
  const names = new Map(
    route.patterns.flatMap(({ stops }) => stops.map(({ id, name }) => [id, name] as const)),
  );
  const stops = ride.stops.map((stop) => ({ ...stop, name: names.get(stop.id) ?? stop.name }));
  const isUnchanged =
    ride.label === route.label &&
    stops.every(({ name }, index) => name === getStop(ride, index).name);
  return isUnchanged ? ride : { ...ride, label: route.label, stops };
}
