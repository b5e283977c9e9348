import type { Language } from "@/lib/i18n/languages";
import type { TripDetails } from "./details";
import { describeJourney } from "./journeys";
import { buildTimeline, type TimedStop } from "./timeline";
import type { Trip } from "./trip";
import {
  describeConflict,
  formatVisitTimes,
  getDayLabel,
  getTripTitle,
  type TextContext,
} from "./wording";

function buildStopLines(timedStop: TimedStop, context: TextContext): string[] {
  const { place, routeToNext } = timedStop;
  const name = place.name === place.nameKo ? place.name : `${place.name} (${place.nameKo})`;
  const detailLines = [
    place.addressKo,
    describeConflict(timedStop, context.t),
    routeToNext && `↓ ${describeJourney(routeToNext, context)}`,
  ];
  return [
    `${formatVisitTimes(timedStop)} ${name}`,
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
