import { z } from "zod";
import { CATEGORIES } from "@/lib/places/categories";
import { REGIONS } from "@/lib/places/regions";
import { BUDGETS, NOTE_CODES, PACES, REASON_CODES } from "@/lib/plans/options";

// The limits of POST /plans/resolve and POST /plans/best-order.
export const MAX_TRIP_DAYS = 30;
export const MAX_STOPS_PER_DAY = 20;
export const MAX_ORDERED_STOPS = 10;
export const MAX_VISIT_MINUTES = 720;

export const MAX_TITLE_LENGTH = 80;
export const DEFAULT_START_TIME = "10:00";

const clockTimeSchema = z.iso.time({ precision: -1 });

// With catch, a category, reason or note from a later server release leaves the trip readable.
const stopSchema = z.object({
  id: z.string(),
  placeId: z.string(),
  /** Displays the stop until its place has been downloaded to this device. */
  place: z.object({
    name: z.string(),
    nameKo: z.string(),
    category: z.enum(CATEGORIES).catch("neighborhood"),
    lat: z.number(),
    lng: z.number(),
  }),
  visitMinutes: z.int().positive(),
  earliestStart: clockTimeSchema.nullable(),
  reason: z
    .object({ code: z.enum(REASON_CODES), time: clockTimeSchema.nullable() })
    .nullable()
    .catch(null),
});

const daySchema = z.object({
  date: z.iso.date(),
  startTime: clockTimeSchema,
  stops: z.array(stopSchema),
  notes: z
    .array(z.object({ code: z.enum(NOTE_CODES), regions: z.array(z.enum(REGIONS)) }))
    .catch([]),
});

/** Holds the user's choices only. Downloaded hours and routes are `TripDetails`, which never sync. */
export const tripSchema = z.object({
  id: z.string(),
  /** Null shows a default title in the interface language. */
  title: z.string().nullable(),
  region: z.enum(REGIONS),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  budget: z.enum(BUDGETS),
  pace: z.enum(PACES),
  source: z.enum(["ai", "manual"]),
  days: z.array(daySchema).min(1),
  updatedAt: z.iso.datetime(),
});

export type Trip = z.infer<typeof tripSchema>;
export type TripDay = z.infer<typeof daySchema>;
export type TripStop = z.infer<typeof stopSchema>;
export type DayNote = TripDay["notes"][number];

export function listStops(trip: Trip): TripStop[] {
  return trip.days.flatMap((day) => day.stops);
}

export function listPlaceIds(stops: TripStop[]): string[] {
  return [...new Set(stops.map((stop) => stop.placeId))];
}

export function hasStopCapacity(day: TripDay | undefined): boolean {
  return day !== undefined && day.stops.length < MAX_STOPS_PER_DAY;
}

export function hasNote(day: TripDay, code: DayNote["code"]): boolean {
  return day.notes.some((note) => note.code === code);
}

export function getDay(trip: Trip, dayIndex: number): TripDay {
  const day = trip.days[dayIndex];
  if (!day) throw new RangeError(`dayIndex=${dayIndex} is outside dayCount=${trip.days.length}`);
  return day;
}
