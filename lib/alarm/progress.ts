import { z } from "zod";
import type { Fix } from "@/lib/platform/ride-tracking";
import { directionCheckSchema, isWrongWay, updateDirectionCheck } from "./direction-check";
import { classifyMovement } from "./movement";
import { findPathMatches, MIN_CORRIDOR_METERS, type PathMatch } from "./path-matching";
import type { RidePath } from "./ride";
import { getStopIndex } from "./thresholds";

// Fixes with accuracyMeters above this value come from cell towers and can be several stops off.
const MAX_FIX_ACCURACY_METERS = 150;
// Only satellite fixes are this accurate. A Wi-Fi fix can come from an access point that has moved.
const SATELLITE_ACCURACY_METERS = 10;
// Below any vehicle's speed, so that time decides only between two passes of the same street.
const TIME_COST_METERS_PER_SECOND = 1;
const MAX_PACE = 3;
const JUMP_TOLERANCE_SECONDS = 60;
const PACE_WINDOW_SECONDS = 180;

export const progressSchema = z.object({
  hasDeparted: z.boolean(),
  /** The last confirmed position, as the timetable's running time from the first stop. */
  offsetSeconds: z.number(),
  /** The time of the last usable fix or tap. */
  confirmedAtMs: z.number(),
  /** Timetable seconds covered per elapsed second, smoothed over PACE_WINDOW_SECONDS. */
  pace: z.number(),
  lastCoordinates: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  /** The offset of an implausible fix, which counts once the next fix agrees with it. */
  unconfirmedJump: z.object({ offsetSeconds: z.number(), atMs: z.number() }).nullable(),
  /** The position from which movement is measured before departure. */
  departureBaseline: z.object({ pathMeters: z.number(), atMs: z.number() }).nullable(),
  directionCheck: directionCheckSchema.optional(),
});

export type Progress = z.infer<typeof progressSchema>;

export function createProgress(nowMs: number): Progress {
  return {
    hasDeparted: false,
    offsetSeconds: 0,
    confirmedAtMs: nowMs,
    pace: 1,
    lastCoordinates: null,
    unconfirmedJump: null,
    departureBaseline: null,
  };
}

/** Records that the vehicle has departed and was at `offsetSeconds` at `atMs`. */
export function confirmOffset(progress: Progress, offsetSeconds: number, atMs: number): Progress {
  return {
    ...progress,
    hasDeparted: true,
    offsetSeconds,
    confirmedAtMs: atMs,
    unconfirmedJump: null,
  };
}

function selectMatch(matches: PathMatch[], expectedOffset: number): PathMatch | undefined {
  const getCost = ({ errorMeters, offsetSeconds }: PathMatch): number =>
    errorMeters + Math.abs(offsetSeconds - expectedOffset) * TIME_COST_METERS_PER_SECOND;
  return [...matches].sort((first, second) => getCost(first) - getCost(second))[0];
}

function isReachable(
  path: RidePath,
  origin: { offsetSeconds: number; atMs: number },
  { offsetSeconds }: PathMatch,
  atMs: number,
): boolean {
  const nextStop = path.stops[getStopIndex(path, origin.offsetSeconds) + 1];
  const fastestOffset = origin.offsetSeconds + ((atMs - origin.atMs) / 1000) * MAX_PACE;
  const maxOffset = Math.max(nextStop?.offsetSeconds ?? 0, fastestOffset + JUMP_TOLERANCE_SECONDS);
  return (
    offsetSeconds >= origin.offsetSeconds - JUMP_TOLERANCE_SECONDS && offsetSeconds <= maxOffset
  );
}

function trackBeforeDeparture(path: RidePath, progress: Progress, fix: Fix): Progress {
  const atMs = fix.timestampMs;
  const waiting = { ...progress, confirmedAtMs: atMs };
  const match = selectMatch(findPathMatches(path, fix), 0);
  if (!match) return waiting;

  const position = { pathMeters: match.pathMeters, atMs };
  const baseline = progress.departureBaseline ?? position;
  const movement = classifyMovement(
    { meters: baseline.pathMeters, atMs: baseline.atMs },
    { meters: match.pathMeters, atMs },
    fix.accuracyMeters,
  );
  const hasReachedLaterStop =
    getStopIndex(path, match.offsetSeconds) > 0 && match.errorMeters <= MIN_CORRIDOR_METERS;
  if (movement === "forward" || hasReachedLaterStop) {
    return confirmOffset(progress, match.offsetSeconds, atMs);
  }

  const isBaselineValid = movement === "undetermined" && match.pathMeters >= baseline.pathMeters;
  return { ...waiting, departureBaseline: isBaselineValid ? baseline : position };
}

function advanceToMatch(progress: Progress, match: PathMatch, atMs: number): Progress {
  const offsetSeconds = Math.max(progress.offsetSeconds, match.offsetSeconds);
  const elapsedSeconds = (atMs - progress.confirmedAtMs) / 1000;
  const pace =
    (progress.pace * PACE_WINDOW_SECONDS + offsetSeconds - progress.offsetSeconds) /
    (PACE_WINDOW_SECONDS + elapsedSeconds);
  return { ...confirmOffset(progress, offsetSeconds, atMs), pace: Math.min(pace, MAX_PACE) };
}

function trackJump(path: RidePath, progress: Progress, match: PathMatch, fix: Fix): Progress {
  const { offsetSeconds } = match;
  const atMs = fix.timestampMs;
  const isTrusted =
    fix.accuracyMeters <= SATELLITE_ACCURACY_METERS && offsetSeconds > progress.offsetSeconds;
  const isConfirmed =
    progress.unconfirmedJump !== null && isReachable(path, progress.unconfirmedJump, match, atMs);
  return isTrusted || isConfirmed
    ? confirmOffset(progress, offsetSeconds, atMs)
    : { ...progress, unconfirmedJump: { offsetSeconds, atMs } };
}

function trackAfterDeparture(path: RidePath, progress: Progress, fix: Fix): Progress {
  const origin = { offsetSeconds: progress.offsetSeconds, atMs: progress.confirmedAtMs };
  const expectedOffset = origin.offsetSeconds + (fix.timestampMs - origin.atMs) / 1000;
  const matches = findPathMatches(path, fix);
  const reachable = matches.filter((match) => isReachable(path, origin, match, fix.timestampMs));
  const match = selectMatch(reachable, expectedOffset);
  if (match) return advanceToMatch(progress, match, fix.timestampMs);

  const jump = selectMatch(matches, expectedOffset);
  return jump ? trackJump(path, progress, jump, fix) : progress;
}

/** Updates `directionCheck`. A satellite fix in the wrong direction also resets the departure. */
function trackDirection(path: RidePath, progress: Progress, fix: Fix): Progress {
  if (getStopIndex(path, progress.offsetSeconds) > 0) {
    return { ...progress, directionCheck: undefined };
  }
  const directionCheck = updateDirectionCheck(path, progress.directionCheck, fix);
  // The reset cancels the get-off backups, which mislocated Wi-Fi fixes must not do.
  const isSatelliteFix = fix.accuracyMeters <= SATELLITE_ACCURACY_METERS;
  if (!isWrongWay(directionCheck) || !isSatelliteFix) return { ...progress, directionCheck };
  const { lastCoordinates } = progress;
  return { ...createProgress(fix.timestampMs), lastCoordinates, directionCheck };
}

/** Moves `progress` along `path` by one fix. Inaccurate, stale and repeated fixes change nothing. */
export function applyFix(path: RidePath, progress: Progress, fix: Fix): Progress {
  const { lat, lng, accuracyMeters, timestampMs } = fix;
  // Underground, iOS repeats the last coordinates with new timestamps.
  const isRepeated = progress.lastCoordinates?.lat === lat && progress.lastCoordinates.lng === lng;
  const isAccurate = accuracyMeters >= 0 && accuracyMeters <= MAX_FIX_ACCURACY_METERS;
  if (isRepeated || !isAccurate || timestampMs < progress.confirmedAtMs) return progress;

  const track = progress.hasDeparted ? trackAfterDeparture : trackBeforeDeparture;
  const tracked = track(path, { ...progress, lastCoordinates: { lat, lng } }, fix);
  return trackDirection(path, tracked, fix);
}
