import {
  type DayNote,
  hasStopCapacity,
  listStops,
  type Trip,
  type TripDay,
  type TripStop,
} from "./trip";

// These notes describe the stops that the planner chose.
const STOP_DEPENDENT_NOTES: DayNote["code"][] = ["fewer_stops", "no_lunch_stop"];

export interface StopPosition {
  dayIndex: number;
  /** Defaults to the end of the day. */
  stopIndex?: number;
}

export function updateDay(trip: Trip, dayIndex: number, update: (day: TripDay) => TripDay): Trip {
  return { ...trip, days: trip.days.map((day, index) => (index === dayIndex ? update(day) : day)) };
}

function updateStops(
  trip: Trip,
  dayIndex: number,
  update: (stops: TripStop[]) => TripStop[],
): Trip {
  return updateDay(trip, dayIndex, (day) => ({
    ...day,
    stops: update(day.stops),
    notes: day.notes.filter(({ code }) => !STOP_DEPENDENT_NOTES.includes(code)),
  }));
}

function findDayIndex(trip: Trip, stopId: string): number {
  return trip.days.findIndex((day) => day.stops.some(({ id }) => id === stopId));
}

function updateStop(trip: Trip, stopId: string, update: (stop: TripStop) => TripStop): Trip {
  return updateStops(trip, findDayIndex(trip, stopId), (stops) =>
    stops.map((stop) => (stop.id === stopId ? update(stop) : stop)),
  );
}

/** Returns `trip` itself when the day is full or does not exist. */
export function addStop(trip: Trip, stop: TripStop, { dayIndex, stopIndex }: StopPosition): Trip {
  if (!hasStopCapacity(trip.days[dayIndex])) return trip;
  return updateStops(trip, dayIndex, (stops) => {
    const index = stopIndex ?? stops.length;
    return [...stops.slice(0, index), stop, ...stops.slice(index)];
  });
}

export function removeStop(trip: Trip, stopId: string): Trip {
  return updateStops(trip, findDayIndex(trip, stopId), (stops) =>
    stops.filter(({ id }) => id !== stopId),
  );
}

/** Returns `trip` itself when the stop does not exist or `position` cannot take it. */
export function moveStop(trip: Trip, stopId: string, position: StopPosition): Trip {
  const stop = listStops(trip).find(({ id }) => id === stopId);
  const remainingTrip = removeStop(trip, stopId);
  if (!stop || !hasStopCapacity(remainingTrip.days[position.dayIndex])) return trip;
  // With its earliestStart, a dinner moved to index 0 would start the day in the evening.
  return addStop(remainingTrip, { ...stop, earliestStart: null, reason: null }, position);
}

/** The replacement inherits the time slot, so a swapped lunch is still lunch. */
export function swapStop(trip: Trip, stopId: string, replacement: TripStop): Trip {
  return updateStop(trip, stopId, ({ earliestStart, reason }) => {
    const isMeal = reason?.code === "lunch" || reason?.code === "dinner";
    return { ...replacement, earliestStart, reason: isMeal ? reason : null };
  });
}

export function setVisitMinutes(trip: Trip, stopId: string, visitMinutes: number): Trip {
  return updateStop(trip, stopId, (stop) => ({ ...stop, visitMinutes }));
}

/** Stops that `stopIds` omits, such as one added during the request, follow the others. */
export function orderStops(trip: Trip, dayIndex: number, stopIds: string[]): Trip {
  const getRank = ({ id }: TripStop): number =>
    stopIds.includes(id) ? stopIds.indexOf(id) : stopIds.length;
  return updateStops(trip, dayIndex, (stops) =>
    [...stops].sort((first, second) => getRank(first) - getRank(second)),
  );
}
