import {
  formatPolyline,
  getDistance,
  measurePath,
  type Point,
  type Stroke,
  samplePath,
} from "./strokes";

// A fingertip covers about 15 units of the tracing canvas.
const MAX_MEAN_DEVIATION_UNITS = 13;
const MAX_DEVIATION_UNITS = 26;
const MIN_LENGTH_RATIO = 0.6;

export type TraceVerdict = "correct" | "wrongOrder" | "wrongDirection" | "offPath";

/** Returns the mean distance between points of equal index, or Infinity past either limit. */
function measureDeviation(tracedPoints: Point[], strokePoints: Point[]): number {
  const distances = tracedPoints.map((point, index) => {
    const strokePoint = strokePoints[index];
    return strokePoint ? getDistance(point, strokePoint) : Infinity;
  });
  const mean = distances.reduce((sum, distance) => sum + distance, 0) / distances.length;
  const isClose = mean <= MAX_MEAN_DEVIATION_UNITS && Math.max(...distances) <= MAX_DEVIATION_UNITS;
  return isClose ? mean : Infinity;
}

/** Finds the stroke and direction nearest to `touchPoints` and compares them with the expected. */
export function checkTrace(
  touchPoints: Point[],
  strokes: Stroke[],
  expectedIndex: number,
): TraceVerdict {
  if (touchPoints.length < 2) return "offPath";
  const tracedPath = formatPolyline(touchPoints);
  const tracedLength = measurePath(tracedPath);
  const tracedPoints = samplePath(tracedPath);
  const reversedPoints = [...tracedPoints].reverse();
  const [match] = strokes
    .filter((stroke) => tracedLength >= stroke.length * MIN_LENGTH_RATIO)
    .flatMap((stroke) => [
      { stroke, isReversed: false, deviation: measureDeviation(tracedPoints, stroke.points) },
      { stroke, isReversed: true, deviation: measureDeviation(reversedPoints, stroke.points) },
    ])
    .filter(({ deviation }) => Number.isFinite(deviation))
    .sort((first, second) => first.deviation - second.deviation);

  if (!match) return "offPath";
  if (match.stroke !== strokes[expectedIndex]) return "wrongOrder";
  return match.isReversed ? "wrongDirection" : "correct";
}
