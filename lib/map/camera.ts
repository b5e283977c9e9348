import type { Coordinates } from "@/lib/platform/location";
import {
  type Box,
  type Camera,
  projectToWorld,
  type Size,
  TILE_SIZE,
  unprojectFromScreen,
  unprojectFromWorld,
  type Viewport,
} from "./projection";

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 18;
export const STREET_ZOOM = 15;
export const KOREA_CAMERA: Camera = { lat: 36.2, lng: 127.8, zoom: 6.5 };

// Keeps a marker and its label inside the map. A small map gives up at most half of each side.
const FIT_PADDING = 60;

export function clampZoom(zoom: number, maxZoom = MAX_ZOOM): number {
  return Math.max(MIN_ZOOM, Math.min(maxZoom, zoom));
}

function fitAxis(values: number[], screenLength: number): { center: number; zoom: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const usableLength = Math.max(screenLength / 2, screenLength - 2 * FIT_PADDING);
  return { center: (min + max) / 2, zoom: Math.log2(usableLength / TILE_SIZE / (max - min)) };
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `positions`. */
export function fitCamera(positions: Coordinates[], size: Size, maxZoom = STREET_ZOOM): Camera {
  if (positions.length === 0) return KOREA_CAMERA;
  const points = positions.map(projectToWorld);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const horizontal = fitAxis(xValues, size.width);
  const vertical = fitAxis(yValues, size.height);
  return {
    ...unprojectFromWorld({ x: horizontal.center, y: vertical.center }),
    zoom: clampZoom(Math.min(horizontal.zoom, vertical.zoom), maxZoom),
  };
}

/** Returns the shortest pan that puts `box` inside `area`, or null when it is inside already. */
export function panIntoArea(box: Box, area: Box, viewport: Viewport): Camera | null {
  const x = Math.max(area.x, Math.min(box.x, area.x + area.width - box.width));
  const y = Math.max(area.y, Math.min(box.y, area.y + area.height - box.height));
  if (x === box.x && y === box.y) return null;
  const { width, height } = viewport.size;
  const center = { x: width / 2 + box.x - x, y: height / 2 + box.y - y };
  return { ...viewport.camera, ...unprojectFromScreen(center, viewport) };
}
