import type { TFunction } from "i18next";
import { formatRouteName } from "@/lib/alarm/wording";
import type { Schemas } from "@/lib/api/types";
import type { Formatters } from "@/lib/i18n/formatters";
import type { Journey } from "./details";
import type { TravelTime } from "./timeline";
import type { TextContext } from "./wording";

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

/** Identifies a leg within its journey by the stop at which it ends. */
export function getLegKey(leg: Journey["legs"][number]): string {
  return "routeId" in leg ? `${leg.routeId}/${leg.stops.at(-1)?.id}` : `walk/${leg.toNameKo}`;
}

export function describeDuration(journey: Journey, context: TextContext): string {
  const duration = formatTravelTime(journey, context);
  const isWalk = !journey.isEstimated && listRides(journey).length === 0;
  return isWalk ? context.t("trips.travel.walk", { duration }) : duration;
}

export function formatRideName({ mode, routeName }: Schemas["RideLeg"], t: TFunction): string {
  return formatRouteName(t, { mode, name: routeName });
}

/** Names the lines in words, for text that cannot show their badges. */
export function describeJourney(journey: Journey, context: TextContext): string {
  const lines = listRides(journey).map((ride) => formatRideName(ride, context.t));
  return [describeDuration(journey, context), lines.join(" → ")].filter(Boolean).join(" · ");
}

export function describeRide(ride: Schemas["RideLeg"], { t, formatDuration }: TextContext): string {
  const parts = [
    ride.isExpress && t("trips.travel.express"),
    t("trips.travel.rideStops", { count: ride.stopCount }),
    formatDuration(ride.durationMinutes),
    ride.isInfrequent &&
      t("trips.travel.headway", { duration: formatDuration(ride.headwayMinutes) }),
  ];
  return parts.filter(Boolean).join(" · ");
}
