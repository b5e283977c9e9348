import { isWrongWay } from "./direction-check";
import type { Progress } from "./progress";
import { getDurationSeconds, getStop, type RidePath } from "./ride";
import { getApproachOffset, getNextStopOffset, getTriggerOffset } from "./thresholds";

export const ALERT_KINDS = ["lost", "wrongWay", "getOff", "nextStop"] as const;
export const LOST_TIMEOUT_MS = 120_000;
// Congestion can clear at any moment, so a slow pace counts only down to this value.
const MIN_BUS_PACE = 0.75;
// A ride can be 15% faster than its timetable, and the system can deliver a notification late.
const BACKUP_FRACTION = 0.85;
const BACKUP_MARGIN_SECONDS = 30;
// Gives the next fix time to arrive, so that a vehicle held before a threshold sets nothing off.
const MIN_BACKUP_DELAY_SECONDS = 30;

export type AlertKind = (typeof ALERT_KINDS)[number];

export interface Alert {
  kind: AlertKind;
  atMs: number;
  /** True when `atMs` comes from running times and not from a confirmed position. */
  isEstimated: boolean;
}

/** The time at which each alert was delivered. */
export type AlertLog = Partial<Record<AlertKind, number>>;

function createOffsetAlert(kind: AlertKind, progress: Progress, delaySeconds: number): Alert {
  const isEstimated = delaySeconds > 0;
  const delayMs = isEstimated ? Math.max(delaySeconds, MIN_BACKUP_DELAY_SECONDS) * 1000 : 0;
  return { kind, atMs: progress.confirmedAtMs + delayMs, isEstimated };
}

function getTriggerDelaySeconds(path: RidePath, { offsetSeconds, pace }: Progress): number {
  // Trains keep their timetable. A bus on an empty road can be twice as fast as its estimate.
  const assumedPace = path.mode === "bus" ? Math.max(MIN_BUS_PACE, pace) : 1;
  const triggerSeconds = (getTriggerOffset(path) - offsetSeconds) / assumedPace;
  const remainingSeconds = (getDurationSeconds(path) - offsetSeconds) / assumedPace;
  return Math.min(triggerSeconds, remainingSeconds * BACKUP_FRACTION - BACKUP_MARGIN_SECONDS);
}

/** Returns the undelivered alerts, each at the time when it is due if no further fix arrives. */
export function planAlerts(path: RidePath, progress: Progress, alertLog: AlertLog): Alert[] {
  const alerts: Alert[] = [];
  if (alertLog.getOff === undefined) {
    alerts.push({
      kind: "lost",
      atMs: progress.confirmedAtMs + LOST_TIMEOUT_MS,
      isEstimated: true,
    });
  }
  const { directionCheck } = progress;
  if (directionCheck && isWrongWay(directionCheck)) {
    alerts.push({ kind: "wrongWay", atMs: directionCheck.baseline.atMs, isEstimated: false });
  }
  if (progress.hasDeparted) {
    alerts.push(
      createOffsetAlert("getOff", progress, getTriggerDelaySeconds(path, progress)),
      createOffsetAlert("nextStop", progress, getNextStopOffset(path) - progress.offsetSeconds),
    );
  }
  const pending = alerts.filter(({ kind }) => alertLog[kind] === undefined);
  const getOffAtMs = pending.find(({ kind }) => kind === "getOff")?.atMs ?? Infinity;
  // A lost warning after the get-off alert would cover that alert on the lock screen.
  return pending.filter(({ kind, atMs }) => kind !== "lost" || atMs < getOffAtMs);
}

/** Removes the alerts that the confirmed position shows to have been early, so that they repeat. */
export function removeEarlyAlerts(
  path: RidePath,
  progress: Progress,
  alertLog: AlertLog,
): AlertLog {
  const { getOff, nextStop: _nextStop, ...warnings } = alertLog;
  if (!progress.hasDeparted || progress.offsetSeconds < getApproachOffset(path)) return warnings;
  const isBeforeLastSegment = progress.offsetSeconds < getStop(path, -2).offsetSeconds;
  return isBeforeLastSegment ? { ...warnings, getOff } : alertLog;
}
