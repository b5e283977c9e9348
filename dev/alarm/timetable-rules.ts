import { getDistance } from "geolib";
import { getStop, type RidePath } from "@/lib/alarm/ride";

// A median of this many leaves out the segments that detour through a point without a stop.
const NEIGHBOR_COUNT = 9;

/** Returns the running time, in seconds, between two consecutive stops. */
export type TimetableRule = (segmentMeters: number) => number;

export function createConstantSpeedRule(kilometersPerHour: number): TimetableRule {
  return (meters) => (3.6 * meters) / kilometersPerHour;
}

/** Gives a segment the median running time of the segments of `paths` that are closest in length. */
export function createLookupRule(paths: RidePath[]): TimetableRule {
  const segments = paths
    .flatMap((path) =>
      path.stops.slice(1).map((end, index) => {
        const start = getStop(path, index);
        return {
          meters: getDistance(start, end),
          seconds: end.offsetSeconds - start.offsetSeconds,
        };
      }),
    )
    .sort((first, second) => first.meters - second.meters);
  const medianIndex = Math.floor(NEIGHBOR_COUNT / 2);
  return (meters) => {
    const shorterCount = segments.filter((segment) => segment.meters < meters).length;
    const neighbors = segments.slice(0, Math.max(NEIGHBOR_COUNT, shorterCount + medianIndex + 1));
    const median = neighbors
      .slice(-NEIGHBOR_COUNT)
      .sort((first, second) => first.seconds - second.seconds)[medianIndex];
    if (!median) throw new Error(`segments.length=${segments.length} is too small for a median`);
    return median.seconds;
  };
}
