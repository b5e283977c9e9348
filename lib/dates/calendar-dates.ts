import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

/** Returns the `YYYY-MM-DD` date of `date` in the device's time zone. */
export function toIsoDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

export function addDaysToDate(isoDate: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** Returns 0 for equal dates, and a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}
