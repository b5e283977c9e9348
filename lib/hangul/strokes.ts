import { svgPathProperties } from "svg-path-properties";

/** Stroke paths use a square coordinate system of this size. */
export const CANVAS_UNITS = 100;
export const STROKE_WIDTH_UNITS = 10;
export const NUMBER_RADIUS_UNITS = 4.4;

const POINT_COUNT = 24;
const NUMBER_DISTANCE_UNITS = 10.5;
// Measured from the direction opposite to the stroke, in order of preference.
const NUMBER_ANGLES_DEGREES = [0, -30, 30, -60, 60, -90, 90, -135, 135];

export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  path: string;
  number: number;
  length: number;
  points: Point[];
  numberCenter: Point;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function formatPolyline(points: Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join("");
}

export function measurePath(path: string): number {
  return new svgPathProperties(path).getTotalLength();
}

/** Returns POINT_COUNT evenly spaced points, from the start of `path` to its end. */
export function samplePath(path: string): Point[] {
  const properties = new svgPathProperties(path);
  const spacing = properties.getTotalLength() / (POINT_COUNT - 1);
  return Array.from({ length: POINT_COUNT }, (_, index) =>
    properties.getPointAtLength(index * spacing),
  );
}

/** Returns the point at `distance` from the path's point at `length`, at an angle to its reverse direction. */
function getOffsetPoint(
  path: string,
  length: number,
  distance: number,
  angleDegrees: number,
): Point {
  const { x, y, tangentX, tangentY } = new svgPathProperties(path).getPropertiesAtLength(length);
  const angle = Math.atan2(-tangentY, -tangentX) + (angleDegrees * Math.PI) / 180;
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

/** Returns an arrowhead at the end of `stroke`, as path data. */
export function drawArrowhead({ path, length }: Stroke): string {
  return formatPolyline([
    getOffsetPoint(path, length, 4, -40),
    getOffsetPoint(path, length, 0, 0),
    getOffsetPoint(path, length, 4, 40),
  ]);
}

/** Finds a free position next to the start of `path`, or else one on the stroke itself. */
function findNumberCenter(path: string, occupiedPoints: Point[]): Point {
  const minDistance = NUMBER_RADIUS_UNITS + STROKE_WIDTH_UNITS / 2;
  const freeCenter = NUMBER_ANGLES_DEGREES.map((angle) =>
    getOffsetPoint(path, 0, NUMBER_DISTANCE_UNITS, angle),
  ).find((center) => occupiedPoints.every((point) => getDistance(center, point) >= minDistance));
  return freeCenter ?? getOffsetPoint(path, 0, 0, 0);
}

export function buildStrokes(paths: string[]): Stroke[] {
  const occupiedPoints = paths.flatMap(samplePath);
  return paths.map((path, index) => {
    const numberCenter = findNumberCenter(path, occupiedPoints);
    occupiedPoints.push(numberCenter);
    return {
      path,
      number: index + 1,
      length: measurePath(path),
      points: samplePath(path),
      numberCenter,
    };
  });
}
