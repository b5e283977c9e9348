import { countDaysBetween } from "@/lib/dates/calendar-dates";
import type { KoreaTime } from "@/lib/dates/korea-time";
import { MINUTES_PER_DAY, parseClockTime } from "./clock-time";
import type { TimedStop } from "./timeline";

export type StopPhase = "current" | "next";

interface ActiveStop {
  stopId: string;
  phase: StopPhase;
}

/** Returns the first unfinished stop, or null when the day of `date` has not begun or has ended. */
export function findActiveStop(
  timeline: TimedStop[],
  date: string,
  now: KoreaTime,
): ActiveStop | null {
  // A timeline can continue past midnight, so nowMinutes counts from the start of `date`.
  const nowMinutes = countDaysBetween(date, now.date) * MINUTES_PER_DAY + parseClockTime(now.time);
  const timedStop = timeline.find(({ departureMinutes }) => departureMinutes > nowMinutes);
  if (nowMinutes < 0 || !timedStop) return null;
  return {
    stopId: timedStop.stop.id,
    phase: timedStop.arrivalMinutes <= nowMinutes ? "current" : "next",
  };
}
