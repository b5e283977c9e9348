const MIN_MOVEMENT_METERS = 100;
// Faster than a rider who walks.
const MIN_VEHICLE_METERS_PER_SECOND = 3;
const MOVEMENT_WINDOW_MS = 60_000;

/** A position on one axis. */
interface Sample {
  meters: number;
  atMs: number;
}

/** `forward` is at a vehicle's speed. `slow` means that MOVEMENT_WINDOW_MS passed without that. */
type Movement = "forward" | "backward" | "slow" | "undetermined";

export function classifyMovement(start: Sample, end: Sample, accuracyMeters: number): Movement {
  const movedMeters = end.meters - start.meters;
  const elapsedMs = end.atMs - start.atMs;
  const minMeters = MIN_MOVEMENT_METERS + 2 * accuracyMeters;
  const vehicleMeters = (elapsedMs / 1000) * MIN_VEHICLE_METERS_PER_SECOND;
  if (movedMeters >= Math.max(minMeters, vehicleMeters)) return "forward";
  if (movedMeters <= -minMeters) return "backward";
  return elapsedMs > MOVEMENT_WINDOW_MS ? "slow" : "undetermined";
}
