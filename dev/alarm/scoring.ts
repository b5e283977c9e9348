import type { TimedStop } from "@/lib/alarm/ride";
import { findWrongWaySeconds, type RecordedRide, replayRide } from "./replay";

export const MIN_STOP_COUNT = 3;
export const MAX_STOP_COUNT = 15;
const MAX_EARLY_STOP_COUNT = 4;

export interface Trial {
  ride: RecordedRide;
  /** The second at which the vehicle really reached each stop. */
  arrivalSeconds: number[];
  /** The ride from the same stop in the opposite direction. At a terminus it has only that stop. */
  oppositeStops: TimedStop[];
}

export interface Score {
  rideCount: number;
  /** Rides with an alert before arrival. */
  warnedCount: number;
  /** Rides with more than MAX_EARLY_STOP_COUNT stops still to reach at the alert. */
  earlyCount: number;
  /** Rides with a wrong-way warning, although each follows its own stops. */
  falseWarningCount: number;
  /** For each ride that is armed for its oppositeStops, the second of the wrong-way warning. */
  wrongWaySeconds: (number | null)[];
}

/** Returns the stop at `index` and at most `stopCount` stops before it, in reverse order. */
export function listOppositeStops(
  stops: TimedStop[],
  index: number,
  stopCount: number,
): TimedStop[] {
  return stops.slice(Math.max(0, index - stopCount), index + 1).reverse();
}

function countRemainingStops({ ride, arrivalSeconds }: Trial): number {
  const alertSeconds = replayRide(ride) ?? Infinity;
  return arrivalSeconds.filter((seconds) => seconds > alertSeconds).length;
}

export function scoreTrials(trials: Trial[]): Score {
  const counts = trials.map(countRemainingStops);
  return {
    rideCount: counts.length,
    warnedCount: counts.filter((count) => count > 0).length,
    earlyCount: counts.filter((count) => count > MAX_EARLY_STOP_COUNT).length,
    falseWarningCount: trials.filter(({ ride }) => findWrongWaySeconds(ride) !== null).length,
    wrongWaySeconds: trials
      .filter(({ oppositeStops }) => oppositeStops.length > 1)
      .map(({ ride, oppositeStops }) => findWrongWaySeconds({ ...ride, stops: oppositeStops })),
  };
}
