import { getWorldSize, type Point, projectToWorld, type Viewport } from "@/lib/map/projection";

const CLIP_MARGIN = 40;
const MIN_SEGMENT_LENGTH = 1.5;

export interface Box {
  min: Point;
  max: Point;
}

/** A line or ring in world coordinates, with its bounding box. */
export interface Shape extends Box {
  points: Point[];
}

export function createShape(points: Point[]): Shape {
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  return { points, min, max };
}

export function overlapsBox({ min, max }: Box, box: Box): boolean {
  return max.x > box.min.x && min.x < box.max.x && max.y > box.min.y && min.y < box.max.y;
}

/** Returns the Cohen-Sutherland outcode: one bit for each edge of the box that the point is past. */
function getOutcode({ x, y }: Point, { min, max }: Box): number {
  return (x < min.x ? 1 : 0) | (x > max.x ? 2 : 0) | (y < min.y ? 4 : 0) | (y > max.y ? 8 : 0);
}

/** Drops the points that cannot affect what is drawn inside `box`. */
export function cullPoints(points: Point[], box: Box): Point[] {
  const outcodes = points.map((point) => getOutcode(point, box));
  return points.filter((_, index) => {
    const outcode = outcodes[index];
    return !outcode || outcode !== outcodes[index - 1] || outcode !== outcodes[index + 1];
  });
}

function formatPoints(points: Point[], origin: Point, worldSize: number): string {
  const parts: string[] = [];
  let previous: Point | undefined;
  for (const [index, point] of points.entries()) {
    const x = (point.x - origin.x) * worldSize;
    const y = (point.y - origin.y) * worldSize;
    const isRedundant = previous && Math.hypot(x - previous.x, y - previous.y) < MIN_SEGMENT_LENGTH;
    if (isRedundant && index < points.length - 1) continue;
    previous = { x, y };
    parts.push(`${x.toFixed(1)} ${y.toFixed(1)}`);
  }
  // A segment without length draws a single point as a dot.
  return `M${parts.join("L")}${points.length === 1 ? "h0.01" : ""}`;
}

/** Returns the SVG path data of the `shapes` that reach into `viewport`. */
export function buildPathData(shapes: Shape[], { camera, size }: Viewport): string {
  const worldSize = getWorldSize(camera.zoom);
  const center = projectToWorld(camera);
  const reachX = (size.width / 2 + CLIP_MARGIN) / worldSize;
  const reachY = (size.height / 2 + CLIP_MARGIN) / worldSize;
  const origin = {
    x: center.x - size.width / 2 / worldSize,
    y: center.y - size.height / 2 / worldSize,
  };
  const box = {
    min: { x: center.x - reachX, y: center.y - reachY },
    max: { x: center.x + reachX, y: center.y + reachY },
  };
  return shapes
    .filter((shape) => overlapsBox(shape, box))
    .map(({ points }) => formatPoints(cullPoints(points, box), origin, worldSize))
    .join("");
}
