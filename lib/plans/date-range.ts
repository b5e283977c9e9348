import { addDaysToDate, countDaysBetween } from "@/lib/dates/calendar-dates";
import type { KoreaTime } from "@/lib/dates/korea-time";

const SAME_DAY_START_CUTOFF_TIME = "12:00";

/** Both `YYYY-MM-DD` dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function createDateRange(startDate: string, dayCount = 1): DateRange {
  return { startDate, endDate: addDaysToDate(startDate, dayCount - 1) };
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listRangeDates(range: DateRange): string[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) =>
    addDaysToDate(range.startDate, index),
  );
}

export function getDefaultStartDate({ date, time }: KoreaTime): string {
  return time < SAME_DAY_START_CUTOFF_TIME ? date : addDaysToDate(date, 1);
}
