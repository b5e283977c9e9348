import type { Coordinates } from "@/lib/platform/location";

/** The width in points of the whole Web Mercator world at zoom 0. */
export const TILE_SIZE = 256;
const MAX_MERCATOR_LAT = 85.05;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle on the screen, from its top left corner. */
export type Box = Point & Size;

export interface Camera extends Coordinates {
  zoom: number;
}

export interface Viewport {
  camera: Camera;
  size: Size;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns Web Mercator coordinates from 0 to 1, with the origin in the north-west. */
export function projectToWorld({ lat, lng }: Coordinates): Point {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromWorld({ x, y }: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

export function projectToScreen(position: Coordinates, { camera, size }: Viewport): Point {
  const point = projectToWorld(position);
  const center = projectToWorld(camera);
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - center.x) * worldSize + size.width / 2,
    y: (point.y - center.y) * worldSize + size.height / 2,
  };
}

export function unprojectFromScreen({ x, y }: Point, { camera, size }: Viewport): Coordinates {
  const center = projectToWorld(camera);
  const worldSize = getWorldSize(camera.zoom);
  return unprojectFromWorld({
    x: center.x + (x - size.width / 2) / worldSize,
    y: center.y + (y - size.height / 2) / worldSize,
  });
}
