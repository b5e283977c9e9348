import type { Schemas } from "@/lib/api/types";
import { addDaysToDate } from "@/lib/dates/calendar-dates";
import {
  countRangeDays,
  createDateRange,
  type DateRange,
  listRangeDates,
} from "@/lib/plans/date-range";
import { createEmptyDay } from "./create";
import { moveStop, updateDay } from "./edit-stops";
import {
  listPlaceIds,
  listStops,
  MAX_STOPS_PER_DAY,
  MAX_TRIP_DAYS,
  type Trip,
  type TripDay,
  type TripStop,
} from "./trip";

const DATE_INDEPENDENT_REASONS: Schemas["ReasonCode"][] = [
  "lunch",
  "dinner",
  "nightlife",
  "cafe_break",
  "top_sight",
  "free_entry",
  "nearby",
  "recommended",
];

/** The weather, sunset and market day of the previous date do not apply to another `date`. */
function setDayDate(day: TripDay, date: string): TripDay {
  if (day.date === date) return day;
  const stops = day.stops.map((stop) =>
    stop.reason && !DATE_INDEPENDENT_REASONS.includes(stop.reason.code)
      ? { ...stop, reason: null }
      : stop,
  );
  return { ...day, date, stops, notes: [] };
}

function setDays(trip: Trip, days: TripDay[], startDate = trip.startDate): Trip {
  return {
    ...trip,
    ...createDateRange(startDate, days.length),
    days: days.map((day, index) => setDayDate(day, addDaysToDate(startDate, index))),
  };
}

export function renameTrip(trip: Trip, title: string): Trip {
  return { ...trip, title: title.trim() || null };
}

export function setStartTime(trip: Trip, dayIndex: number, startTime: string): Trip {
  return updateDay(trip, dayIndex, (day) => ({
    ...day,
    startTime,
    // The first stop's earliestStart would override an earlier startTime.
    stops: day.stops.map((stop, index) => (index === 0 ? { ...stop, earliestStart: null } : stop)),
  }));
}

/** Appends `day` without the places that `trip` already visits. */
export function addDay(trip: Trip, day = createEmptyDay(addDaysToDate(trip.endDate, 1))): Trip {
  if (trip.days.length >= MAX_TRIP_DAYS) return trip;
  const placeIds = listPlaceIds(listStops(trip));
  const stops = day.stops.filter(({ placeId }) => !placeIds.includes(placeId));
  return setDays(trip, [...trip.days, { ...day, stops }]);
}

/** Removing the first day keeps the other dates; removing another moves later days up. */
export function removeDay(trip: Trip, dayIndex: number): Trip {
  const days = trip.days.filter((_, index) => index !== dayIndex);
  return days[0] ? setDays(trip, days, days[0].date) : trip;
}

/** Returns the stops of the days that `range` is too short for. */
export function listOverflowStops(trip: Trip, range: DateRange): TripStop[] {
  return trip.days.slice(countRangeDays(range)).flatMap((day) => day.stops);
}

export function findDateRangeError(trip: Trip, range: DateRange): "tooLong" | "tooShort" | null {
  const dayCount = countRangeDays(range);
  if (dayCount > MAX_TRIP_DAYS) return "tooLong";
  const lastDayStops = trip.days.slice(dayCount - 1).flatMap((day) => day.stops);
  return dayCount < 1 || lastDayStops.length > MAX_STOPS_PER_DAY ? "tooShort" : null;
}

/** Overflow stops move to the last day. Returns `trip` itself for a `range` with an error. */
export function changeDates(trip: Trip, range: DateRange): Trip {
  if (findDateRangeError(trip, range)) return trip;
  const dates = listRangeDates(range);
  const { days } = listOverflowStops(trip, range).reduce(
    (editedTrip, stop) => moveStop(editedTrip, stop.id, { dayIndex: dates.length - 1 }),
    trip,
  );
  return setDays(
    trip,
    dates.map((date, index) => days[index] ?? createEmptyDay(date)),
    range.startDate,
  );
}

/** Replaces the stops in `replacedStopIds` with those of `plannedDay`, after the remaining stops. */
export function replanDay(trip: Trip, plannedDay: TripDay, replacedStopIds: string[]): Trip {
  const dayIndex = trip.days.findIndex(({ date }) => date === plannedDay.date);
  return updateDay(trip, dayIndex, (day) => {
    const remainingStops = day.stops.filter(({ id }) => !replacedStopIds.includes(id));
    if (remainingStops.length === 0) return plannedDay;
    const plannedStops = plannedDay.stops.map((stop, index) =>
      index === 0 ? { ...stop, earliestStart: plannedDay.startTime } : stop,
    );
    const stops = [...remainingStops, ...plannedStops].slice(0, MAX_STOPS_PER_DAY);
    return { ...plannedDay, startTime: day.startTime, stops };
  });
}
