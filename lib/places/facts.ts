import type { TFunction } from "i18next";
import type { PlaceDetail, ScheduleDay } from "./types";

/** Returns one line per opening interval of `day`. */
export function describeDayHours(day: ScheduleDay | undefined, t: TFunction): string[] {
  if (!day || day.status === "unknown") return [t("places.facts.unknown")];
  if (day.status === "closed") return [t("places.state.closed")];
  return day.intervals.map(({ opensAt, closesAt }) =>
    opensAt === closesAt ? t("places.facts.allDay") : `${opensAt}–${closesAt}`,
  );
}

export function describeLastEntry(day: ScheduleDay | undefined, t: TFunction): string {
  if (!day || day.status === "unknown") return t("places.facts.unknown");
  if (day.status === "closed") return t("places.state.closed");
  return day.intervals.at(-1)?.lastEntryAt ?? t("places.facts.noLastEntry");
}

export function describeForeignCards(
  { foreignCardOk, certainty }: PlaceDetail,
  t: TFunction,
): string {
  if (foreignCardOk === null || certainty.foreignCardOk === "unknown")
    return t("places.facts.unknown");
  return t(`places.cards.${certainty.foreignCardOk}.${foreignCardOk ? "yes" : "no"}`);
}

export function describeEnglishLevel(
  { englishLevel, certainty }: PlaceDetail,
  t: TFunction,
): string {
  if (englishLevel === null || certainty.englishLevel === "unknown")
    return t("places.facts.unknown");
  return t(`places.english.${certainty.englishLevel}.${englishLevel}`);
}

export function describeBooking({ bookingNeeded, certainty }: PlaceDetail, t: TFunction): string {
  if (bookingNeeded === null || certainty.bookingNeeded === "unknown")
    return t("places.facts.unknown");
  return t(`places.booking.${certainty.bookingNeeded}.${bookingNeeded ? "yes" : "no"}`);
}
