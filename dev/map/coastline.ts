import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { type Point, projectToWorld } from "@/lib/map/projection";
import { type Box, createShape, cullPoints, overlapsBox, type Shape } from "./shapes";

const EXTENT: Box = {
  min: projectToWorld({ lat: 52, lng: 112 }),
  max: projectToWorld({ lat: 21, lng: 146 }),
};
// Eurasia's ring crosses the antimeridian, so longitudes west of the Bering Strait are unwrapped.
const BERING_STRAIT_LNG = -169;

function projectPosition([lng = 0, lat = 0]: number[]): Point {
  return projectToWorld({ lat, lng: lng < BERING_STRAIT_LNG ? lng + 360 : lng });
}

function clampToExtent({ x, y }: Point): Point {
  return {
    x: Math.min(Math.max(x, EXTENT.min.x), EXTENT.max.x),
    y: Math.min(Math.max(y, EXTENT.min.y), EXTENT.max.y),
  };
}

/** Returns the land rings of East Asia from the world-atlas package. */
export function loadCoastline(): Shape[] {
  // An import would evaluate these 3 MB at start-up instead of when the first map opens.
  const atlas: Topology<{ land: GeometryCollection }> = require("world-atlas/land-10m.json");
  return feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [],
    )
    .map((ring) => createShape(cullPoints(ring.map(projectPosition), EXTENT).map(clampToExtent)))
    .filter((shape) => overlapsBox(shape, EXTENT));
}
