import { getDistance } from "geolib";
import type { Language } from "@/lib/i18n/languages";
import type { Coordinates } from "@/lib/platform/location";
import { parseStartTime } from "./clock-time";
import { getRouteKey, type Journey, type PlanPlace, type TripDetails } from "./details";
import { localizeJourney } from "./journey-localization";
import type { TripDay, TripStop } from "./trip";
import { scheduleVisit, type Visit } from "./visit";

const ESTIMATED_SPEED_METERS_PER_MINUTE = 20_000 / 60;
const ARRIVAL_STEP_MINUTES = 5;

export interface TimedStop extends Visit {
  stop: TripStop;
  /** The latest facts on the device, with `name` in the interface language. */
  place: TripStop["place"] & Pick<PlanPlace, "id" | "addressKo" | "coverPhotoUrl">;
  departureMinutes: number;
  /** The time between being ready for the visit and its start. */
  waitMinutes: number;
  hasUnknownHours: boolean;
  routeToNext: Journey | null;
}

export function estimateJourney(origin: Coordinates, destination: Coordinates): Journey {
  const distanceMeters = getDistance(origin, destination);
  const durationMinutes = Math.max(
    1,
    Math.round(distanceMeters / ESTIMATED_SPEED_METERS_PER_MINUTE),
  );
  return { durationMinutes, isEstimated: true, distanceMeters, transferCount: 0, legs: [] };
}

function findRoute(origin: TripStop, destination: TripStop, details: TripDetails): Journey {
  return (
    details.routes[getRouteKey(origin.placeId, destination.placeId)] ??
    estimateJourney(origin.place, destination.place)
  );
}

function getStopPlace(
  stop: TripStop,
  resolvedPlace: PlanPlace | undefined,
  language: Language,
): TimedStop["place"] {
  return resolvedPlace
    ? { ...resolvedPlace, name: resolvedPlace.names[language] ?? resolvedPlace.name }
    : { ...stop.place, id: stop.placeId, addressKo: "", coverPhotoUrl: null };
}

function getReadyMinutes({ earliestStart }: TripStop, reachedMinutes: number): number {
  const minutes = Math.max(reachedMinutes, earliestStart ? parseStartTime(earliestStart) : 0);
  return Math.ceil(minutes / ARRIVAL_STEP_MINUTES) * ARRIVAL_STEP_MINUTES;
}

/** Computes the times of `day` without a request. For an unedited plan they equal the server's. */
export function buildTimeline(day: TripDay, details: TripDetails, language: Language): TimedStop[] {
  let reachedMinutes = parseStartTime(day.startTime);
  return day.stops.map((stop, index) => {
    const resolvedPlace = details.places[stop.placeId];
    const schedule = resolvedPlace?.schedule.find(({ date }) => date === day.date);
    const visit = scheduleVisit(schedule, getReadyMinutes(stop, reachedMinutes), stop.visitMinutes);
    const nextStop = day.stops[index + 1];
    const timedStop: TimedStop = {
      ...visit,
      stop,
      place: getStopPlace(stop, resolvedPlace, language),
      conflict: resolvedPlace?.isArchived ? "archived" : visit.conflict,
      departureMinutes: visit.arrivalMinutes + stop.visitMinutes,
      waitMinutes: visit.arrivalMinutes - reachedMinutes,
      hasUnknownHours: !schedule || schedule.status === "unknown",
      routeToNext: nextStop ? localizeJourney(findRoute(stop, nextStop, details), language) : null,
    };
    reachedMinutes = timedStop.departureMinutes + (timedStop.routeToNext?.durationMinutes ?? 0);
    return timedStop;
  });
}

export type TravelTime = Pick<Journey, "durationMinutes" | "isEstimated">;

export function sumTravelTime(timeline: TimedStop[]): TravelTime {
  const routes = timeline.flatMap(({ routeToNext }) => routeToNext ?? []);
  return {
    durationMinutes: routes.reduce((total, route) => total + route.durationMinutes, 0),
    isEstimated: routes.some((route) => route.isEstimated),
  };
}
