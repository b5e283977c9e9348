import { type Point, projectToWorld } from "@/lib/map/projection";
import data from "./basemap.json";
import { loadCoastline } from "./coastline";
import { createShape, type Shape } from "./shapes";

// server/dev/basemap.py writes a shape as "lng lat Δlng Δlat …" in these units.
const UNITS_PER_DEGREE = 10_000;

function decodeShape(text: string): Shape {
  const values = text.split(" ").map(Number);
  const points: Point[] = [];
  const position = { lat: 0, lng: 0 };
  for (let index = 0; index < values.length; index += 2) {
    position.lng += (values[index] ?? 0) / UNITS_PER_DEGREE;
    position.lat += (values[index + 1] ?? 0) / UNITS_PER_DEGREE;
    points.push(projectToWorld(position));
  }
  return createShape(points);
}

function decodeLayer(text: string): Shape[] {
  return text.split(";").filter(Boolean).map(decodeShape);
}

function decodeBasemap() {
  return {
    land: loadCoastline(),
    settledLand: decodeLayer(data.settledLand),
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
