import type { Schemas } from "@/lib/api/types";
import type { KoreaTime } from "@/lib/dates/korea-time";
import { formatClockTime, parseClockTime } from "@/lib/trips/clock-time";
import type { TimedStop } from "@/lib/trips/timeline";
import { listPlaceIds, listStops, type Trip, type TripDay } from "@/lib/trips/trip";

export function buildBestOrderRequest({
  date,
  startTime,
  stops,
}: TripDay): Schemas["BestOrderRequest"] {
  return {
    date,
    startTime,
    stops: stops.map(({ placeId, visitMinutes, earliestStart, reason }) => ({
      placeId,
      visitMinutes,
      earliestStart,
      reasonCode: reason?.code,
    })),
  };
}

/** A day in progress keeps its finished stops and is planned from `now`. */
export function buildIndoorDayRequest(
  trip: Trip,
  { date, startTime }: TripDay,
  timeline: TimedStop[],
  now: KoreaTime,
): { request: Schemas["IndoorDayRequest"]; replacedStopIds: string[] } {
  const replanTime = date === now.date && now.time > startTime ? now.time : startTime;
  const replacedStops = timeline
    .filter(({ departureMinutes }) => departureMinutes > parseClockTime(replanTime))
    .map(({ stop }) => stop);
  const replacedStopIds = replacedStops.map(({ id }) => id);
  const otherStops = listStops(trip).filter(({ id }) => !replacedStopIds.includes(id));
  const { region, budget, pace } = trip;
  return {
    replacedStopIds,
    request: {
      region,
      budget,
      pace,
      date,
      startTime: replanTime,
      currentPlaceIds: listPlaceIds(replacedStops),
      excludedPlaceIds: listPlaceIds(otherStops),
    },
  };
}

export function buildAlternativesRequest(
  trip: Trip,
  date: string,
  { stop, arrivalMinutes }: TimedStop,
): Schemas["AlternativesRequest"] {
  return {
    date,
    placeId: stop.placeId,
    arrivalTime: formatClockTime(arrivalMinutes),
    reasonCode: stop.reason?.code,
    excludedPlaceIds: listPlaceIds(listStops(trip)),
  };
}
