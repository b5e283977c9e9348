import type { TFunction } from "i18next";
import type { Schemas } from "@/lib/api/types";
import type { Formatters } from "@/lib/i18n/formatters";
import type { DateRange } from "@/lib/plans/date-range";
import type { Journey } from "./details";
import type { TimedStop, TravelTime } from "./timeline";
import type { Trip, TripDay } from "./trip";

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

export function formatTravelTime(
  { durationMinutes, isEstimated }: TravelTime,
  { formatDuration }: Formatters,
): string {
  const duration = formatDuration(durationMinutes);
  return isEstimated ? `≈ ${duration}` : duration;
}

export function listRides(journey: Journey): Schemas["RideLeg"][] {
  return journey.legs.filter((leg) => "routeId" in leg);
}

export function describeDuration(journey: Journey, context: TextContext): string {
  const duration = formatTravelTime(journey, context);
  const isWalk = !journey.isEstimated && listRides(journey).length === 0;
  return isWalk ? context.t("trips.travel.walk", { duration }) : duration;
}

/** Names the lines in words, for text that cannot show their badges. */
export function describeJourney(journey: Journey, context: TextContext): string {
  const lines = listRides(journey).map((ride) => ride.routeName);
  return [describeDuration(journey, context), lines.join(" → ")].filter(Boolean).join(" · ");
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

export function describeNotes({ date, notes }: TripDay, { t, formatDate }: TextContext): string[] {
  return notes.map(({ code, regions }) =>
    t(`plans.notes.${code}`, {
      month: formatDate(date, "month"),
      regions: regions.map((region) => t(`places.regions.${region}`)).join(", "),
    }),
  );
}
