import type { Coordinates } from "@/lib/platform/location";
import { getStop, type RidePath } from "./ride";

const METERS_PER_DEGREE = 111_195;
// Platforms are up to 200 m long.
const STOP_RADIUS_METERS = { subway: 150, bus: 50 };
const MAX_STOP_RADIUS_FRACTION = 0.2;
export const MIN_CORRIDOR_METERS = 150;
// The feed has no track geometry, and a track or road curves away from the chord between two stops.
const CORRIDOR_FRACTION = 0.4;

/** A point on a ride's path at which a fix can have been taken. */
export interface PathMatch {
  /** The timetable's running time from the first stop. Near a stop it is that stop's offset. */
  offsetSeconds: number;
  /** The length of the path from the first stop. */
  pathMeters: number;
  /** The distance between the fix and the path. */
  errorMeters: number;
}

function getVectorMeters(origin: Coordinates, point: Coordinates): { x: number; y: number } {
  const lngScale = Math.cos((origin.lat * Math.PI) / 180);
  return {
    x: (point.lng - origin.lng) * lngScale * METERS_PER_DEGREE,
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

function projectOntoSegment(start: Coordinates, end: Coordinates, position: Coordinates) {
  const segment = getVectorMeters(start, end);
  const point = getVectorMeters(start, position);
  const lengthMeters = Math.hypot(segment.x, segment.y);
  const dotProduct = point.x * segment.x + point.y * segment.y;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / lengthMeters ** 2);
  const errorMeters = Math.hypot(point.x - fraction * segment.x, point.y - fraction * segment.y);
  return { fraction, lengthMeters, errorMeters };
}

function snapToEnds(fraction: number, radiusFraction: number): number {
  const margin = Math.min(radiusFraction, MAX_STOP_RADIUS_FRACTION);
  if (fraction <= margin) return 0;
  return fraction >= 1 - margin ? 1 : fraction;
}

/** Returns one match for each segment whose corridor contains `position`, in path order. */
export function findPathMatches(path: RidePath, position: Coordinates): PathMatch[] {
  const matches: PathMatch[] = [];
  let startMeters = 0;
  for (let index = 1; index < path.stops.length; index += 1) {
    const start = getStop(path, index - 1);
    const end = getStop(path, index);
    const { fraction, lengthMeters, errorMeters } = projectOntoSegment(start, end, position);
    if (errorMeters <= Math.max(MIN_CORRIDOR_METERS, lengthMeters * CORRIDOR_FRACTION)) {
      const weight = snapToEnds(fraction, STOP_RADIUS_METERS[path.mode] / lengthMeters);
      matches.push({
        offsetSeconds: start.offsetSeconds * (1 - weight) + end.offsetSeconds * weight,
        pathMeters: startMeters + fraction * lengthMeters,
        errorMeters,
      });
    }
    startMeters += lengthMeters;
  }
  return matches;
}
