import type { TFunction } from "i18next";
import type { Schemas } from "@/lib/api/types";
import { countDaysBetween } from "@/lib/dates/calendar-dates";
import type { Formatters } from "@/lib/i18n/formatters";
import type { DateRange } from "@/lib/plans/date-range";
import { formatClockTime } from "./clock-time";
import type { TimedStop } from "./timeline";
import { hasNote, type Trip, type TripDay } from "./trip";

export interface TextContext extends Formatters {
  t: TFunction;
}

export function getTripTitle(trip: Trip, t: TFunction): string {
  const region = t(`places.regions.${trip.region}`);
  return trip.title ?? t("trips.defaultTitle", { count: trip.days.length, region });
}

export function getDayLabel(dayIndex: number, t: TFunction): string {
  return t("trips.day", { number: dayIndex + 1 });
}

export function formatDateRange(
  { startDate, endDate }: DateRange,
  { formatDate }: Formatters,
): string {
  return [...new Set([startDate, endDate])]
    .map((date) => formatDate(date, "weekdayDate"))
    .join(" – ");
}

export function describeConflict({ conflict, interval }: TimedStop, t: TFunction): string | null {
  const time = conflict === "afterLastEntry" ? interval?.lastEntryAt : interval?.closesAt;
  return conflict && t(`trips.conflicts.${conflict}`, { time });
}

function describeHours(
  { interval, conflict, hasUnknownHours }: TimedStop,
  t: TFunction,
): string | null {
  if (conflict) return null;
  if (hasUnknownHours) return t("trips.hours.unknown");
  if (interval?.lastEntryAt) return t("trips.hours.lastEntry", { time: interval.lastEntryAt });
  return interval && t("trips.hours.until", { time: interval.closesAt });
}

export function describeVisit(timedStop: TimedStop, { t, formatDuration }: TextContext): string {
  return [formatDuration(timedStop.stop.visitMinutes), describeHours(timedStop, t)]
    .filter(Boolean)
    .join(" · ");
}

export function describeNotes(day: TripDay, { t, formatDate }: TextContext): string[] {
  // late_start already explains the short day.
  const notes = day.notes.filter(
    ({ code }) => code !== "fewer_stops" || !hasNote(day, "late_start"),
  );
  return notes.map(({ code, regions }) =>
    t(`plans.notes.${code}`, {
      month: formatDate(day.date, "month"),
      regions: regions.map((region) => t(`places.regions.${region}`)).join(", "),
    }),
  );
}

export function describeBestOrder(
  { savedMinutes, conflictCount }: Schemas["BestOrder"],
  isReordered: boolean,
  { t, formatDuration }: TextContext,
): string {
  if (conflictCount > 0) return t("trips.order.conflictsRemain");
  if (!isReordered) return t("trips.order.unchanged");
  if (savedMinutes <= 0) return t("trips.order.fitted");
  return t("trips.order.shorter", { duration: formatDuration(savedMinutes) });
}

export function describeReason({ stop: { reason } }: TimedStop, t: TFunction): string | null {
  return reason && t(`plans.reasons.${reason.code}`, { time: reason.time });
}

export function formatVisitTimes({ arrivalMinutes, departureMinutes }: TimedStop): string {
  return `${formatClockTime(arrivalMinutes)}–${formatClockTime(departureMinutes)}`;
}

/** Returns null for a trip that ended before `today`. */
export function describeCountdown(
  { startDate, endDate }: DateRange,
  today: string,
  t: TFunction,
): string | null {
  if (endDate < today) return null;
  const count = countDaysBetween(today, startDate);
  return count > 0
    ? t("trips.list.startsIn", { count })
    : t("trips.list.today", { number: 1 - count });
}
