import { isWrongWay } from "./direction-check";
import { getDurationSeconds, type RidePath } from "./ride";
import { getNextStopOffset, getStopIndex } from "./thresholds";
import { estimateOffset, isPositionEstimated, type Tracker } from "./tracker";

const ARRIVAL_DISPLAY_MS = 5 * 60_000;

export interface RideStatus {
  phase: "waiting" | "riding" | "approaching" | "getReady" | "nextStop" | "arrived";
  /** The index of the last stop that the vehicle reached. */
  stopIndex: number;
  remainingStopCount: number;
  remainingMinutes: number;
  isEstimated: boolean;
  warning: "wrongWay" | "lost" | null;
}

function getPhase(path: RidePath, tracker: Tracker, offsetSeconds: number): RideStatus["phase"] {
  if (tracker.endReason === "arrived") return "arrived";
  if (!tracker.progress.hasDeparted) return "waiting";
  if (tracker.state === "approaching") return "approaching";
  if (tracker.state !== "fired") return "riding";
  return offsetSeconds >= getNextStopOffset(path) ? "nextStop" : "getReady";
}

function getWarning({ progress, state }: Tracker): RideStatus["warning"] {
  if (isWrongWay(progress.directionCheck)) return "wrongWay";
  return state === "lost" ? "lost" : null;
}

/** True while the alarm runs, and for a short time after arrival. */
export function isRideCurrent({ endReason, progress }: Tracker, nowMs: number): boolean {
  if (endReason === "arrived") return nowMs - progress.confirmedAtMs < ARRIVAL_DISPLAY_MS;
  return endReason === null;
}

export function convertToMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

/** Describes the ride for the screen and the banner. */
export function getRideStatus(path: RidePath, tracker: Tracker, nowMs: number): RideStatus {
  const offsetSeconds = estimateOffset(tracker.progress, nowMs);
  const phase = getPhase(path, tracker, offsetSeconds);
  const lastIndex = path.stops.length - 1;
  // An estimate never claims arrival.
  const stopIndex =
    phase === "arrived" ? lastIndex : Math.min(getStopIndex(path, offsetSeconds), lastIndex - 1);
  return {
    phase,
    stopIndex,
    remainingStopCount: lastIndex - stopIndex,
    remainingMinutes: convertToMinutes(getDurationSeconds(path) - offsetSeconds),
    isEstimated: phase !== "arrived" && isPositionEstimated(tracker.progress, nowMs),
    warning: getWarning(tracker),
  };
}
