import { getDurationSeconds, getStop, type RidePath } from "./ride";

const TRIGGER_STOPS_BEFORE = 2;
const TRIGGER_LEAD_SECONDS = 120;
// Announced at the last but one stop, "the next stop" would be taken to mean that stop.
const NEXT_STOP_SEGMENT_FRACTION = 0.25;

/** Returns the index of the last stop at or before `offsetSeconds`. */
export function getStopIndex({ stops }: RidePath, offsetSeconds: number): number {
  return Math.max(0, stops.filter((stop) => stop.offsetSeconds <= offsetSeconds).length - 1);
}

/** The offset at which the alarm fires. */
export function getTriggerOffset(path: RidePath): number {
  const stopIndex = Math.max(0, path.stops.length - 1 - TRIGGER_STOPS_BEFORE);
  const leadOffset = Math.max(0, getDurationSeconds(path) - TRIGGER_LEAD_SECONDS);
  return Math.min(getStop(path, stopIndex).offsetSeconds, leadOffset);
}

/** The offset of the last stop before the trigger. */
export function getApproachOffset(path: RidePath): number {
  const triggerOffset = getTriggerOffset(path);
  return path.stops.filter((stop) => stop.offsetSeconds < triggerOffset).at(-1)?.offsetSeconds ?? 0;
}

/** The offset of the second alert, between the last two stops. */
export function getNextStopOffset(path: RidePath): number {
  const durationSeconds = getDurationSeconds(path);
  const segmentSeconds = durationSeconds - getStop(path, -2).offsetSeconds;
  const leadSeconds = segmentSeconds * (1 - NEXT_STOP_SEGMENT_FRACTION);
  return durationSeconds - Math.min(leadSeconds, TRIGGER_LEAD_SECONDS);
}
