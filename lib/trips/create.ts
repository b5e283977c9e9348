import { randomUUID } from "expo-crypto";
import type { Schemas } from "@/lib/api/types";
import { createDateRange, listRangeDates } from "@/lib/plans/date-range";
import type { PlanOptions } from "@/lib/plans/options";
import { DEFAULT_START_TIME, type Trip, type TripDay, type TripStop } from "./trip";

export type StopPlace = TripStop["place"] & { id: string; visitMinutes: number };

export function createStop({
  id,
  name,
  nameKo,
  category,
  lat,
  lng,
  visitMinutes,
}: StopPlace): TripStop {
  return {
    id: randomUUID(),
    placeId: id,
    place: { name, nameKo, category, lat, lng },
    visitMinutes,
    earliestStart: null,
    reason: null,
  };
}

export function createEmptyDay(date: string): TripDay {
  return { date, startTime: DEFAULT_START_TIME, stops: [], notes: [] };
}

export function createEmptyTrip({ region, startDate, endDate, budget, pace }: PlanOptions): Trip {
  return {
    id: randomUUID(),
    title: null,
    region,
    startDate,
    endDate,
    budget,
    pace,
    source: "manual",
    days: listRangeDates({ startDate, endDate }).map(createEmptyDay),
    updatedAt: new Date().toISOString(),
  };
}

export function createPlannedDays(plan: Schemas["Plan"]): TripDay[] {
  return plan.days.map(({ date, startTime, stops }) => ({
    date,
    startTime,
    stops: stops.map(({ place, visitMinutes, earliestStart, reason }) => ({
      ...createStop(place),
      visitMinutes,
      earliestStart,
      reason,
    })),
    notes: plan.notes
      .filter((note) => note.date === date)
      .map(({ code, regions = [] }) => ({ code, regions })),
  }));
}

/** The region and dates come from `plan`, because a plan from now can change those of `options`. */
export function createPlannedTrip(options: PlanOptions, plan: Schemas["Plan"]): Trip {
  const days = createPlannedDays(plan);
  const range = createDateRange(days[0]?.date ?? options.startDate, days.length);
  return { ...createEmptyTrip(options), ...range, region: plan.region, source: "ai", days };
}
