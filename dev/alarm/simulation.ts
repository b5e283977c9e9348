import { computeDestinationPoint } from "geolib";
import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";
import { getDurationSeconds, getStop, type RidePath, rebaseOffsets } from "@/lib/alarm/ride";
import { getStopIndex } from "@/lib/alarm/thresholds";
import type { Coordinates } from "@/lib/platform/location";
import type { RecordedRide } from "./replay";
import { getPositionAtOffset } from "./ride-motion";
import { listOppositeStops, MAX_STOP_COUNT, MIN_STOP_COUNT, type Trial } from "./scoring";

const FIX_INTERVAL_SECONDS = 10;
const NOISE_METERS = 30;
const MAX_TIME_ERROR = 0.15;
const DWELL_SECONDS = 30;

/** Returns a number in [0, 1). */
export type Random = () => number;

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

function drawInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** Adds Gaussian noise with a standard deviation of NOISE_METERS on each axis. */
function addNoise(random: Random, position: Coordinates): Coordinates {
  const meters = NOISE_METERS * Math.sqrt(-2 * Math.log(1 - random()));
  const { latitude, longitude } = computeDestinationPoint(position, meters, 360 * random());
  return { lat: latitude, lng: longitude };
}

/** The vehicle stands at each stop after the first, then covers the segment in the remaining time. */
function getVehiclePosition(path: RidePath, timetableSeconds: number): Coordinates {
  const index = getStopIndex(path, timetableSeconds);
  const startSeconds = getStop(path, index).offsetSeconds;
  const segmentSeconds = getStop(path, index + 1).offsetSeconds - startSeconds;
  const dwellSeconds = index === 0 ? 0 : Math.min(DWELL_SECONDS, segmentSeconds / 2);
  const movingSeconds = Math.max(0, timetableSeconds - startSeconds - dwellSeconds);
  const fraction = movingSeconds / (segmentSeconds - dwellSeconds);
  return getPositionAtOffset(path, startSeconds + fraction * segmentSeconds);
}

function drawPath(random: Random, lines: RidePath[]): RidePath & Pick<Trial, "oppositeStops"> {
  const stopCount = drawInteger(random, MIN_STOP_COUNT, MAX_STOP_COUNT);
  const candidates = lines.filter(({ stops }) => stops.length > stopCount);
  const line = candidates[drawInteger(random, 0, candidates.length - 1)];
  if (!line) throw new Error(`No line is long enough for stopCount=${stopCount}`);
  const index = drawInteger(random, 0, line.stops.length - 1 - stopCount);
  return {
    mode: line.mode,
    stops: rebaseOffsets(line.stops.slice(index, index + stopCount + 1)),
    oppositeStops: listOppositeStops(line.stops, index, stopCount),
  };
}

/** Simulates a ride on one of `lines` on which each fix is lost with probability `dropRate`. */
export function simulateRide(random: Random, lines: RidePath[], dropRate: number): Trial {
  const { oppositeStops, ...path } = drawPath(random, lines);
  const timeFactor = 1 + (2 * random() - 1) * MAX_TIME_ERROR;
  const durationSeconds = getDurationSeconds(path) * timeFactor;
  const fixes: RecordedRide["fixes"] = [];
  for (
    let elapsedSeconds = 0;
    elapsedSeconds < durationSeconds;
    elapsedSeconds += FIX_INTERVAL_SECONDS
  ) {
    if (random() < dropRate) continue;
    const position = addNoise(random, getVehiclePosition(path, elapsedSeconds / timeFactor));
    fixes.push({ ...position, elapsedSeconds, accuracyMeters: NOISE_METERS });
  }
  const arrivalSeconds = path.stops.map(({ offsetSeconds }) => offsetSeconds * timeFactor);
  return { ride: { ...path, fixes }, arrivalSeconds, oppositeStops };
}
