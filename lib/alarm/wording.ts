import type { TFunction } from "i18next";
import type { Schemas } from "@/lib/api/types";
import type { Formatters } from "@/lib/i18n/formatters";
import type { LocalNotification } from "@/lib/platform/notifications";
import type { Alert, AlertKind } from "./alerts";
import type { Progress } from "./progress";
import { getDestination, getDurationSeconds, getStop, type Ride, type Stop } from "./ride";
import { convertToMinutes, type RideStatus } from "./ride-status";
import { getStopIndex } from "./thresholds";

export function getNotificationId(kind: AlertKind | "test"): string {
  return `stop-alarm-${kind}`;
}

/** Adds the Korean name, which is what the signs show. */
export function formatStopName(t: TFunction, { name, nameKo }: Stop): string {
  return name === nameKo ? name : t("alarm.stopWithKorean", { name, nameKo });
}

/** The server names a rail line in the interface language, and a bus by its number only. */
export function formatRouteName(
  t: TFunction,
  { mode, name }: Pick<Schemas["TransitRouteBadge"], "mode" | "name">,
): string {
  return mode === "bus" ? t("alarm.routes.busName", { name }) : name;
}

export function formatDirection(t: TFunction, ride: Ride): string {
  const stop = formatStopName(t, getStop(ride, 1));
  return ride.isExpress ? t("alarm.expressToward", { stop }) : t("alarm.toward", { stop });
}

export function formatRideLength(t: TFunction, formatters: Formatters, ride: Ride): string {
  const duration = formatters.formatDuration(convertToMinutes(getDurationSeconds(ride)));
  return `${t("alarm.stopCount", { count: ride.stops.length - 1 })} · ${duration}`;
}

/** Returns the message that needs the rider to act now, if there is one. */
export function getInstruction(
  t: TFunction,
  { phase, isEstimated, warning }: RideStatus,
): string | undefined {
  if (phase === "nextStop" && isEstimated) return t("alarm.alerts.probablyNext");
  const hasFired = phase === "getReady" || phase === "nextStop" || phase === "arrived";
  if (hasFired) return t(`alarm.phases.${phase}`);
  return warning === "wrongWay" ? t("alarm.wrongWay.title") : undefined;
}

export function getWarningText(
  t: TFunction,
  ride: Ride,
  warning: NonNullable<RideStatus["warning"]>,
  hasDeparted: boolean,
): Pick<LocalNotification, "title" | "body"> {
  if (warning === "wrongWay") {
    const stop = formatStopName(t, getStop(ride, 1));
    return { title: t("alarm.wrongWay.title"), body: t("alarm.wrongWay.advice", { stop }) };
  }
  const body = hasDeparted ? t("alarm.lost.riding") : t("alarm.lost.waiting");
  return { title: t("alarm.lost.title"), body };
}

function getAlertText(t: TFunction, ride: Ride, progress: Progress, { kind, isEstimated }: Alert) {
  const stop = formatStopName(t, getDestination(ride));
  const count = ride.stops.length - 1 - getStopIndex(ride, progress.offsetSeconds);
  if (kind === "lost" || kind === "wrongWay") {
    return getWarningText(t, ride, kind, progress.hasDeparted);
  }
  if (isEstimated) {
    const title = kind === "getOff" ? t("alarm.phases.getReady") : t("alarm.alerts.probablyNext");
    return { title, body: t("alarm.alerts.estimated", { stop }) };
  }
  if (count === 0) return { title: t("alarm.phases.arrived"), body: stop };
  if (kind === "nextStop") return { title: t("alarm.phases.nextStop"), body: stop };
  return { title: t("alarm.phases.getReady"), body: t("alarm.stopsTo", { count, stop }) };
}

export function createAlertNotification(
  t: TFunction,
  ride: Ride,
  progress: Progress,
  alert: Alert,
): LocalNotification {
  return { id: getNotificationId(alert.kind), ...getAlertText(t, ride, progress, alert) };
}
