import { getWorldSize, type Point, projectToWorld, type Viewport } from "@/lib/map/projection";
import data from "./basemap.json";

// server/dev/basemap.py writes a shape as "lng lat Δlng Δlat …" in these units.
const UNITS_PER_DEGREE = 10_000;
const CLIP_MARGIN = 40;
const MIN_SEGMENT_LENGTH = 1.5;

/** A line or ring in world coordinates, with its bounding box. */
export interface Shape {
  points: Point[];
  min: Point;
  max: Point;
}

function decodeShape(text: string): Shape {
  const values = text.split(" ").map(Number);
  const points: Point[] = [];
  const position = { lat: 0, lng: 0 };
  for (let index = 0; index < values.length; index += 2) {
    position.lng += (values[index] ?? 0) / UNITS_PER_DEGREE;
    position.lat += (values[index + 1] ?? 0) / UNITS_PER_DEGREE;
    points.push(projectToWorld(position));
  }
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return {
    points,
    min: { x: Math.min(...xValues), y: Math.min(...yValues) },
    max: { x: Math.max(...xValues), y: Math.max(...yValues) },
  };
}

function decodeLayer(text: string): Shape[] {
  return text.split(";").filter(Boolean).map(decodeShape);
}

function decodeBasemap() {
  return {
    land: decodeLayer(data.land),
    towns: decodeLayer(data.towns),
    parks: decodeLayer(data.parks),
    rivers: decodeLayer(data.rivers),
    streets: decodeLayer(data.streets),
    stations: decodeLayer(data.stations),
    rails: Object.entries<string>(data.rails).map(([color, text]) => ({
      color,
      shapes: decodeLayer(text),
    })),
    labels: data.labels.map((row) => {
      const [text = "", lat, lng, minZoom] = row.split("|");
      return { key: row, text, lat: Number(lat), lng: Number(lng), minZoom: Number(minZoom) };
    }),
  };
}

let basemap: ReturnType<typeof decodeBasemap> | undefined;

export function getBasemap(): ReturnType<typeof decodeBasemap> {
  basemap ??= decodeBasemap();
  return basemap;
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
  return shapes
    .filter(({ min, max }) => max.x > center.x - reachX && min.x < center.x + reachX)
    .filter(({ min, max }) => max.y > center.y - reachY && min.y < center.y + reachY)
    .map(({ points }) => formatPoints(points, origin, worldSize))
    .join("");
}
