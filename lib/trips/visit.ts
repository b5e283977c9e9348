import type { ScheduleDay } from "@/lib/places/types";
import { MINUTES_PER_DAY, parseClockTime } from "./clock-time";

type Interval = ScheduleDay["intervals"][number];

export type StopConflict =
  "closed" | "archived" | "afterClosing" | "afterLastEntry" | "closesDuringVisit";

export interface Visit {
  /** Minutes after the midnight that starts the day. */
  arrivalMinutes: number;
  /** The opening interval that the visit is in or has missed. Null when no closing time applies. */
  interval: Interval | null;
  conflict: StopConflict | null;
}

function isAlwaysOpen({ opensAt, closesAt }: Interval): boolean {
  return opensAt === "00:00" && closesAt === "00:00";
}

/** A `time` at or before `opensAt` is after midnight. */
function parseEndTime(time: string, { opensAt }: Interval): number {
  return parseClockTime(time) + (time <= opensAt ? MINUTES_PER_DAY : 0);
}

function findConflict(
  interval: Interval,
  arrivalMinutes: number,
  visitMinutes: number,
): StopConflict | null {
  const closingMinutes = parseEndTime(interval.closesAt, interval);
  if (arrivalMinutes >= closingMinutes) return "afterClosing";
  if (interval.lastEntryAt && arrivalMinutes > parseEndTime(interval.lastEntryAt, interval)) {
    return "afterLastEntry";
  }
  return arrivalMinutes + visitMinutes > closingMinutes ? "closesDuringVisit" : null;
}

/** Starts the visit in the first interval that fits it, or else at `readyMinutes` with a conflict. */
export function scheduleVisit(
  schedule: ScheduleDay | undefined,
  readyMinutes: number,
  visitMinutes: number,
): Visit {
  const immediateVisit = { arrivalMinutes: readyMinutes, interval: null, conflict: null };
  if (schedule?.status === "closed") return { ...immediateVisit, conflict: "closed" };

  const intervals = schedule?.intervals ?? [];
  let [missedInterval] = intervals;
  if (!missedInterval || intervals.some(isAlwaysOpen)) return immediateVisit;

  for (const interval of intervals) {
    const arrivalMinutes = Math.max(readyMinutes, parseClockTime(interval.opensAt));
    if (!findConflict(interval, arrivalMinutes, visitMinutes)) {
      return { arrivalMinutes, interval, conflict: null };
    }
    if (arrivalMinutes === readyMinutes) missedInterval = interval;
  }
  // A visit longer than the interval conflicts even when readyMinutes precedes the opening.
  const conflict = findConflict(missedInterval, readyMinutes, visitMinutes) ?? "closesDuringVisit";
  return { ...immediateVisit, interval: missedInterval, conflict };
}
