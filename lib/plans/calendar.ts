import { addMonths } from "date-fns/addMonths";
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { toIsoDate } from "@/lib/dates/calendar-dates";
import type { Language } from "@/lib/i18n/languages";
import { createDateRange, listRangeDates } from "./date-range";

// Hermes has no Intl.Locale, which would provide the first weekday.
const SUNDAY_FIRST_LANGUAGES: Language[] = ["en", "ko", "ja", "zh-Hant", "th", "ne"];

/** Returns the first date of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return toIsoDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

/** Returns complete weeks, so the first and last can include dates of the adjacent months. */
export function listMonthWeeks(monthStart: string, language: Language): string[][] {
  const start = parseISO(monthStart);
  const weekStartsOn = SUNDAY_FIRST_LANGUAGES.includes(language) ? 0 : 1;
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn }).map((weekStart) =>
    listRangeDates(createDateRange(toIsoDate(weekStart), 7)),
  );
}

export function getDayOfMonth(date: string): number {
  return parseISO(date).getDate();
}
