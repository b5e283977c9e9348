import { z } from "zod";
import type { Fix } from "@/lib/platform/ride-tracking";
import { ALERT_KINDS, type Alert, LOST_TIMEOUT_MS, planAlerts, removeEarlyAlerts } from "./alerts";
import { createDirectionCheck } from "./direction-check";
import { applyFix, confirmOffset, createProgress, type Progress, progressSchema } from "./progress";
import { getDurationSeconds, getStop, type RidePath } from "./ride";
import { getApproachOffset } from "./thresholds";

const ALARM_STATES = ["armed", "approaching", "fired", "cancelled", "lost"] as const;
const MAX_WAIT_MS = 2 * 3_600_000;
const MAX_DURATION_FACTOR = 3;
const EXPIRY_DELAY_MS = 15 * 60_000;
// Up to this age the confirmed position is shown as it is; after it, running times move it on.
const MAX_CONFIRMATION_AGE_MS = 30_000;

export const trackerSchema = z.object({
  state: z.enum(ALARM_STATES),
  armedAtMs: z.number(),
  /** Null while the alarm runs. */
  endReason: z.enum(["arrived", "expired", "cancelled"]).nullable(),
  progress: progressSchema,
  alertLog: z.partialRecord(z.enum(ALERT_KINDS), z.number()),
});

export type Tracker = z.infer<typeof trackerSchema>;

export type TrackerEvent =
  | { type: "tick" }
  | { type: "fixes"; fixes: Fix[] }
  | { type: "boarded" }
  | { type: "stopSelected"; stopIndex: number }
  | { type: "cancelled" };

export interface TrackerUpdate {
  tracker: Tracker;
  /** Scheduled alerts whose time passed before the event. The system delivers these. */
  elapsedAlerts: Alert[];
  /** Alerts that the event caused. The caller presents these. */
  triggeredAlerts: Alert[];
}

export function createTracker(nowMs: number): Tracker {
  const progress = createProgress(nowMs);
  return { state: "armed", armedAtMs: nowMs, endReason: null, progress, alertLog: {} };
}

/** Returns the notifications that must be scheduled, in case JavaScript does not run again. */
export function getScheduledAlerts(path: RidePath, tracker: Tracker): Alert[] {
  return tracker.endReason ? [] : planAlerts(path, tracker.progress, tracker.alertLog);
}

export function isPositionEstimated(progress: Progress, nowMs: number): boolean {
  return progress.hasDeparted && nowMs - progress.confirmedAtMs >= MAX_CONFIRMATION_AGE_MS;
}

export function estimateOffset(progress: Progress, nowMs: number): number {
  const elapsedMs = isPositionEstimated(progress, nowMs) ? nowMs - progress.confirmedAtMs : 0;
  return progress.offsetSeconds + elapsedMs / 1000;
}

function getExpiryMs(path: RidePath, { armedAtMs, alertLog }: Tracker): number {
  const durationMs = getDurationSeconds(path) * 1000;
  return Math.min(
    armedAtMs + MAX_WAIT_MS + durationMs * MAX_DURATION_FACTOR,
    (alertLog.nextStop ?? Infinity) + EXPIRY_DELAY_MS,
  );
}

function getState(
  path: RidePath,
  { progress, alertLog }: Tracker,
  nowMs: number,
): Tracker["state"] {
  if (alertLog.getOff !== undefined) return "fired";
  if (nowMs - progress.confirmedAtMs >= LOST_TIMEOUT_MS) return "lost";
  const isNear = progress.hasDeparted && estimateOffset(progress, nowMs) >= getApproachOffset(path);
  return isNear ? "approaching" : "armed";
}

function applyEvent(
  path: RidePath,
  progress: Progress,
  event: TrackerEvent,
  nowMs: number,
): Progress {
  switch (event.type) {
    case "fixes":
      // A fix carries satellite time, which can be ahead of the device's clock.
      return event.fixes
        .map((fix) => ({ ...fix, timestampMs: Math.min(fix.timestampMs, nowMs) }))
        .reduce((current, fix) => applyFix(path, current, fix), progress);
    case "boarded":
      return {
        ...confirmOffset(progress, progress.offsetSeconds, nowMs),
        directionCheck: createDirectionCheck(nowMs),
      };
    case "stopSelected":
      return {
        ...confirmOffset(progress, getStop(path, event.stopIndex).offsetSeconds, nowMs),
        hasDeparted: progress.hasDeparted || event.stopIndex > 0,
        directionCheck: event.stopIndex === 0 ? createDirectionCheck(nowMs) : undefined,
      };
    default:
      return progress;
  }
}

function logDueAlerts(path: RidePath, tracker: Tracker, nowMs: number): [Tracker, Alert[]] {
  const dueAlerts = getScheduledAlerts(path, tracker).filter(({ atMs }) => atMs <= nowMs);
  const entries = Object.fromEntries(dueAlerts.map(({ kind, atMs }) => [kind, atMs]));
  return [{ ...tracker, alertLog: { ...tracker.alertLog, ...entries } }, dueAlerts];
}

function moveTracker(path: RidePath, tracker: Tracker, progress: Progress): Tracker {
  const isConfirmed =
    progress.confirmedAtMs !== tracker.progress.confirmedAtMs ||
    progress.offsetSeconds !== tracker.progress.offsetSeconds;
  if (!isConfirmed) return { ...tracker, progress };
  return { ...tracker, progress, alertLog: removeEarlyAlerts(path, progress, tracker.alertLog) };
}

/** The alarm's state machine. Returns `previous` itself when the event changes nothing. */
export function updateTracker(
  path: RidePath,
  previous: Tracker,
  event: TrackerEvent,
  nowMs: number,
): TrackerUpdate {
  const unchanged = { tracker: previous, elapsedAlerts: [], triggeredAlerts: [] };
  if (previous.endReason) return unchanged;
  if (event.type === "cancelled") {
    return { ...unchanged, tracker: { ...previous, state: "cancelled", endReason: "cancelled" } };
  }
  const [logged, elapsedAlerts] = logDueAlerts(path, previous, nowMs);
  if (nowMs >= getExpiryMs(path, logged)) {
    return {
      ...unchanged,
      tracker: { ...logged, state: getState(path, logged, nowMs), endReason: "expired" },
    };
  }
  const progress = applyEvent(path, previous.progress, event, nowMs);
  const [tracker, triggeredAlerts] = logDueAlerts(path, moveTracker(path, logged, progress), nowMs);
  const state = getState(path, tracker, nowMs);
  const hasChanged =
    progress !== previous.progress || state !== previous.state || elapsedAlerts.length > 0;
  if (!hasChanged) return unchanged;

  const hasArrived = progress.hasDeparted && progress.offsetSeconds >= getDurationSeconds(path);
  const endReason = hasArrived ? "arrived" : null;
  return { tracker: { ...tracker, state, endReason }, elapsedAlerts, triggeredAlerts };
}
