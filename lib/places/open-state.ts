import type { TFunction } from "i18next";
import { countDaysBetween } from "@/lib/dates/calendar-dates";
import { getKoreaTime } from "@/lib/dates/korea-time";
import type { Formatters } from "@/lib/i18n/formatters";
import type { OpenState } from "./types";

// The minimum stops a device whose clock runs ahead from polling continuously.
const MIN_REFRESH_DELAY_MS = 30_000;
const MAX_REFRESH_DELAY_MS = 30 * 60_000;
const DAYS_PER_WEEK = 7;

export interface OpenStateDescription {
  text: string;
  tone: "success" | "warning" | "muted";
}

export interface Wording {
  t: TFunction;
  formatDate: Formatters["formatDate"];
}

function getExpiryMs({ validUntil }: OpenState): number {
  return validUntil ? Date.parse(validUntil) : Number.POSITIVE_INFINITY;
}

/** Returns the time from `fetchedAtMs` until the first of `places` opens or closes. */
export function getRefreshDelayMs(places: { openState: OpenState }[], fetchedAtMs: number): number {
  const delaysMs = places.map((place) => getExpiryMs(place.openState) - fetchedAtMs);
  return Math.max(MIN_REFRESH_DELAY_MS, Math.min(MAX_REFRESH_DELAY_MS, ...delaysMs));
}

function describeNextOpening(state: OpenState, today: string, { t, formatDate }: Wording): string {
  const { nextOpenDate, nextOpensAt: time } = state;
  if (!nextOpenDate) return t("places.state.closed");
  const dayCount = countDaysBetween(today, nextOpenDate);
  if (!time || dayCount >= DAYS_PER_WEEK) {
    return t("places.state.reopensOn", { date: formatDate(nextOpenDate, "dayMonth") });
  }
  if (dayCount === 0) return t("places.state.opensAt", { time });
  if (dayCount === 1) return t("places.state.opensTomorrow", { time });
  return t("places.state.opensOn", { weekday: formatDate(nextOpenDate, "weekdayShort"), time });
}

function describeOpen(state: OpenState, t: TFunction): OpenStateDescription {
  if (state.isPastLastEntry) return { text: t("places.state.pastLastEntry"), tone: "warning" };
  if (state.certainty !== "confirmed")
    return { text: t("places.state.usuallyOpen"), tone: "success" };
  const text = state.closesAt
    ? t("places.state.openUntil", { time: state.closesAt })
    : t("places.state.always");
  return { text, tone: "success" };
}

/** Returns null when `state` has expired, which happens to a reply stored on the device. */
export function describeOpenState(
  state: OpenState,
  nowMs: number,
  wording: Wording,
): OpenStateDescription | null {
  const { t } = wording;
  if (nowMs >= getExpiryMs(state)) return null;
  if (state.status === "unknown") return { text: t("places.state.unknown"), tone: "muted" };
  if (state.status !== "closed") return describeOpen(state, t);
  if (state.certainty === "typical")
    return { text: t("places.state.usuallyClosed"), tone: "warning" };
  return { text: describeNextOpening(state, getKoreaTime(nowMs).date, wording), tone: "warning" };
}
