import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { type Point, projectToWorld } from "@/lib/map/projection";
import { type Box, createShape, cullPoints, overlapsBox, type Shape } from "./shapes";

// In degrees, with longitude as x and latitude as y.
const EXTENT: Box = { min: { x: 112, y: 21 }, max: { x: 146, y: 52 } };
// Eurasia's ring crosses the antimeridian, so longitudes west of the Bering Strait are unwrapped.
const BERING_STRAIT_LNG = -169;

function convertToPoint([lng = 0, lat = 0]: number[]): Point {
  return { x: lng < BERING_STRAIT_LNG ? lng + 360 : lng, y: lat };
}

function projectWithinExtent({ x, y }: Point): Point {
  return projectToWorld({
    lng: Math.min(Math.max(x, EXTENT.min.x), EXTENT.max.x),
    lat: Math.min(Math.max(y, EXTENT.min.y), EXTENT.max.y),
  });
}

/** Returns the land rings of East Asia from the world-atlas package. */
export function loadCoastline(): Shape[] {
  // An import would evaluate these 3 MB at start-up instead of when the first map opens.
  const atlas: Topology<{ land: GeometryCollection }> = require("world-atlas/land-10m.json");
  return feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [],
    )
    .map((ring) => createShape(ring.map(convertToPoint)))
    .filter((ring) => overlapsBox(ring, EXTENT))
    .map(({ points }) => createShape(cullPoints(points, EXTENT).map(projectWithinExtent)));
}
