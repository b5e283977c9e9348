import { getDistance } from "geolib";
import { z } from "zod";
import type { Coordinates } from "@/lib/platform/location";
import type { Fix } from "@/lib/platform/ride-tracking";
import { classifyMovement } from "./movement";
import { findPathMatches } from "./path-matching";
import { getStop, type RidePath } from "./ride";

// Includes the entrances of a large station and the stop across the street.
const BOARDING_RADIUS_METERS = 300;
// One mislocated fix can cause one step, but not two in a row.
const MIN_STEP_COUNT = 2;
// A bus can detour by a few blocks to turn around.
const MIN_SETBACK_METERS = 500;

/** Exists from the rider's arrival at the boarding stop until the vehicle reaches the next stop. */
export const directionCheckSchema = z.object({
  /** The setback from which the next step is measured. See `getSetbackMeters`. */
  baseline: z.object({ meters: z.number(), atMs: z.number() }),
  /** The number of steps away from the ride at a vehicle's speed, without one toward it. */
  stepCount: z.number(),
});

export type DirectionCheck = z.infer<typeof directionCheckSchema>;

export function createDirectionCheck(atMs: number): DirectionCheck {
  return { baseline: { meters: 0, atMs }, stepCount: 0 };
}

export function isWrongWay(check: DirectionCheck | undefined): boolean {
  if (!check) return false;
  return check.stepCount >= MIN_STEP_COUNT && check.baseline.meters >= MIN_SETBACK_METERS;
}

/** Returns how much farther `position` is from the ride's later stops than the boarding stop is. */
function getSetbackMeters(path: RidePath, position: Coordinates): number {
  const getNearestMeters = (origin: Coordinates): number =>
    Math.min(...path.stops.slice(1).map((stop) => getDistance(origin, stop)));
  return getNearestMeters(position) - getNearestMeters(getStop(path, 0));
}

export function updateDirectionCheck(
  path: RidePath,
  check: DirectionCheck | undefined,
  fix: Fix,
): DirectionCheck | undefined {
  // A rider who has not been at the boarding stop can be on another vehicle on the way there.
  if (!check && getDistance(fix, getStop(path, 0)) > BOARDING_RADIUS_METERS) return undefined;

  const sample = { meters: getSetbackMeters(path, fix), atMs: fix.timestampMs };
  if (!check || findPathMatches(path, fix).length > 0) return { baseline: sample, stepCount: 0 };

  switch (classifyMovement(check.baseline, sample, fix.accuracyMeters)) {
    case "forward":
      return { baseline: sample, stepCount: check.stepCount + 1 };
    case "backward":
      return { baseline: sample, stepCount: 0 };
    case "slow":
      return { ...check, baseline: sample };
    case "undetermined":
      return check;
  }
}
