import { z } from "zod";
import { addDaysToDate, countDaysBetween, toIsoDate } from "@/lib/dates/calendar-dates";

// Daylight saving time changes the offset by 60 minutes, so a larger change means travel.
const MIN_TRAVEL_OFFSET_MINUTES = 120;

export const practiceDateSchema = z.object({
  resultCount: z.int().positive(),
  /** The device's offset from UTC at the first result of the date; 540 in Korea. */
  utcOffsetMinutes: z.int(),
});

/** Keyed by `YYYY-MM-DD` in the device's calendar. */
export type PracticeDates = Record<string, z.infer<typeof practiceDateSchema>>;

export interface LocalDay {
  date: string;
  utcOffsetMinutes: number;
}

export function getLocalDay(now: Date): LocalDay {
  return { date: toIsoDate(now), utcOffsetMinutes: 0 - now.getTimezoneOffset() };
}

/** A flight can skip a whole calendar date, so one missing date is allowed after travel. */
function areConsecutive(earlier: LocalDay, later: LocalDay): boolean {
  const offsetChangeMinutes = Math.abs(later.utcOffsetMinutes - earlier.utcOffsetMinutes);
  const maxDayCount = offsetChangeMinutes >= MIN_TRAVEL_OFFSET_MINUTES ? 2 : 1;
  return countDaysBetween(earlier.date, later.date) <= maxDayCount;
}

export interface Streak {
  /** Stays above 0 until a whole date passes without practice. */
  currentDayCount: number;
  longestDayCount: number;
}

export function calculateStreak(practiceDates: PracticeDates, today: LocalDay): Streak {
  // After a flight across the date line, the last practice date can be the device's tomorrow.
  const maxDate = addDaysToDate(today.date, 1);
  const days = Object.entries(practiceDates)
    .filter(([date]) => date <= maxDate)
    .map(([date, { utcOffsetMinutes }]) => ({ date, utcOffsetMinutes }))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));

  let dayCount = 0;
  let longestDayCount = 0;
  let lastDay: LocalDay | undefined;
  for (const day of days) {
    dayCount = lastDay && areConsecutive(lastDay, day) ? dayCount + 1 : 1;
    longestDayCount = Math.max(longestDayCount, dayCount);
    lastDay = day;
  }
  const isActive = lastDay !== undefined && areConsecutive(lastDay, today);
  return { currentDayCount: isActive ? dayCount : 0, longestDayCount };
}
