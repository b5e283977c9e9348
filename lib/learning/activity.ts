import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { addDaysToDate, toIsoDate } from "@/lib/dates/calendar-dates";
import type { PracticeDates } from "./streak";

const DAYS_PER_WEEK = 7;
const LEVEL_MIN_RESULT_COUNTS = [1, 4, 10];

export const MAX_ACTIVITY_LEVEL = LEVEL_MIN_RESULT_COUNTS.length;

export interface ActivityDay {
  date: string;
  /** From 0, without practice, to MAX_ACTIVITY_LEVEL. */
  level: number;
}

export interface ActivityWeek {
  startDate: string;
  days: ActivityDay[];
}

function buildWeek(practiceDates: PracticeDates, startDate: string): ActivityWeek {
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDaysToDate(startDate, index);
    const resultCount = practiceDates[date]?.resultCount ?? 0;
    return { date, level: LEVEL_MIN_RESULT_COUNTS.filter((count) => resultCount >= count).length };
  });
  return { startDate, days };
}

/** Returns the seven days that end with `today`. */
export function listRecentDays(practiceDates: PracticeDates, today: string): ActivityDay[] {
  return buildWeek(practiceDates, addDaysToDate(today, 1 - DAYS_PER_WEEK)).days;
}

/** Returns `weekCount` weeks from Monday to Sunday. The last one contains `today`. */
export function listActivityWeeks(
  practiceDates: PracticeDates,
  today: string,
  weekCount: number,
): ActivityWeek[] {
  const lastMonday = toIsoDate(startOfISOWeek(parseISO(today)));
  return Array.from({ length: weekCount }, (_, index) =>
    buildWeek(practiceDates, addDaysToDate(lastMonday, (index + 1 - weekCount) * DAYS_PER_WEEK)),
  );
}
