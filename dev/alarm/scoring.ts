import { type RecordedRide, replayRide } from "./replay";

export const MIN_STOP_COUNT = 3;
export const MAX_STOP_COUNT = 15;
const MAX_EARLY_STOP_COUNT = 4;

export interface Trial {
  ride: RecordedRide;
  /** The second at which the vehicle really reached each stop. */
  arrivalSeconds: number[];
}

export interface Score {
  rideCount: number;
  /** Rides with an alert before arrival. */
  warnedCount: number;
  /** Rides with more than MAX_EARLY_STOP_COUNT stops still to reach at the alert. */
  earlyCount: number;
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
  };
}
