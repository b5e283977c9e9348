import type { Coordinates } from "@/lib/platform/location";
import type { MapMarker } from "@/lib/platform/map";
import { type Point, projectToScreen, type Size, type Viewport } from "./projection";

/** The side of a pin's touch target, in points. Its center is on the marker's position. */
export const PIN_SIZE = 44;
const LABEL_SIZE: Size = { width: 116, height: 40 };
export const MAX_LABEL_COUNT = 12;
// The boxes have transparent margins, so they can overlap by this many points unseen.
const OVERLAP_TOLERANCE = 7;

type Box = Point & Size;

export function getMarkerFrame(hasLabel: boolean): Pick<MapMarker, "size" | "anchorY"> {
  const size = hasLabel
    ? { width: LABEL_SIZE.width, height: PIN_SIZE + LABEL_SIZE.height }
    : { width: PIN_SIZE, height: PIN_SIZE };
  return { size, anchorY: PIN_SIZE / 2 };
}

export function getPinBox(position: Coordinates, viewport: Viewport): Box {
  const { x, y } = projectToScreen(position, viewport);
  return { x: x - PIN_SIZE / 2, y: y - PIN_SIZE / 2, width: PIN_SIZE, height: PIN_SIZE };
}

export function getLabelBox(pin: Box): Box {
  return { x: pin.x + (PIN_SIZE - LABEL_SIZE.width) / 2, y: pin.y + PIN_SIZE, ...LABEL_SIZE };
}

export function hasOverlap(first: Box, second: Box): boolean {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return (
    right - Math.max(first.x, second.x) > OVERLAP_TOLERANCE &&
    bottom - Math.max(first.y, second.y) > OVERLAP_TOLERANCE
  );
}

export function isInViewport(position: Coordinates, viewport: Viewport): boolean {
  const { x, y } = projectToScreen(position, viewport);
  return x >= 0 && y >= 0 && x <= viewport.size.width && y <= viewport.size.height;
}

/** Returns the indexes of the `positions` whose label covers nothing. Earlier ones have priority. */
export function selectLabelIndexes(positions: Coordinates[], viewport: Viewport): Set<number> {
  const occupiedBoxes = positions.map((position) => getPinBox(position, viewport));
  const indexes = new Set<number>();
  for (const [index, position] of positions.entries()) {
    if (indexes.size === MAX_LABEL_COUNT) break;
    const label = getLabelBox(getPinBox(position, viewport));
    const isUnclipped = label.x >= 0 && label.x + label.width <= viewport.size.width;
    if (!isUnclipped || !isInViewport(position, viewport)) continue;
    if (!occupiedBoxes.some((box) => hasOverlap(box, label))) {
      occupiedBoxes.push(label);
      indexes.add(index);
    }
  }
  return indexes;
}
