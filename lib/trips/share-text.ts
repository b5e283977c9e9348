import type { Language } from "@/lib/i18n/languages";
import { formatClockTime } from "./clock-time";
import type { TripDetails } from "./details";
import { buildTimeline, type TimedStop } from "./timeline";
import type { Trip } from "./trip";
import {
  describeConflict,
  describeJourney,
  getDayLabel,
  getTripTitle,
  type TextContext,
} from "./wording";

function buildStopLines(timedStop: TimedStop, context: TextContext): string[] {
  const { place, arrivalMinutes, departureMinutes, routeToNext } = timedStop;
  const name = place.name === place.nameKo ? place.name : `${place.name} (${place.nameKo})`;
  const detailLines = [
    place.addressKo,
    describeConflict(timedStop, context.t),
    routeToNext && `↓ ${describeJourney(routeToNext, context)}`,
  ];
  return [
    `${formatClockTime(arrivalMinutes)}–${formatClockTime(departureMinutes)} ${name}`,
    ...detailLines.filter(Boolean).map((line) => `  ${line}`),
  ];
}

export function buildShareText(
  trip: Trip,
  details: TripDetails,
  language: Language,
  context: TextContext,
): string {
  const { t, formatDate } = context;
  const dayParagraphs = trip.days.map((day, dayIndex) =>
    [
      `${getDayLabel(dayIndex, t)} · ${formatDate(day.date, "weekdayDate")}`,
      ...buildTimeline(day, details, language).flatMap((stop) => buildStopLines(stop, context)),
    ].join("\n"),
  );
  return [getTripTitle(trip, t), ...dayParagraphs].join("\n\n");
}
