import type { Coordinates } from "@/lib/platform/location";
import type { MapMarker } from "@/lib/platform/map";
import { estimateLabelSize } from "./label-size";
import { type Box, projectToScreen, type Size, type Viewport } from "./projection";

/** The side of a pin's touch target, in points. Its center is on the marker's position. */
export const PIN_SIZE = 44;
export const MAX_LABEL_COUNT = 12;
// The boxes have transparent margins, so they can overlap by this many points unseen.
const OVERLAP_TOLERANCE = 7;

export interface NamedPosition extends Coordinates {
  name: string;
}

export interface MarkerLabel {
  text: string;
  isAbovePin?: boolean;
}

export function getMarkerFrame(label: MarkerLabel | null): Pick<MapMarker, "size" | "anchorY"> {
  const { width, height } = label ? estimateLabelSize(label.text) : { width: 0, height: 0 };
  return {
    size: { width: Math.max(PIN_SIZE, width), height: PIN_SIZE + height },
    anchorY: PIN_SIZE / 2 + (label?.isAbovePin ? height : 0),
  };
}

/** Returns the box of the pin at `position` together with its `label`. */
export function getMarkerBox(
  position: Coordinates,
  label: MarkerLabel | null,
  viewport: Viewport,
): Box {
  const { x, y } = projectToScreen(position, viewport);
  const { size, anchorY } = getMarkerFrame(label);
  return { x: x - size.width / 2, y: y - anchorY, ...size };
}

export function getPinBox(position: Coordinates, viewport: Viewport): Box {
  return getMarkerBox(position, null, viewport);
}

export function getLabelBox(position: Coordinates, label: MarkerLabel, viewport: Viewport): Box {
  const marker = getMarkerBox(position, label, viewport);
  const y = label.isAbovePin ? marker.y : marker.y + PIN_SIZE;
  return { ...marker, y, height: marker.height - PIN_SIZE };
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

function isClipped({ x, y, width, height }: Box, size: Size): boolean {
  return Math.max(-x, -y, x + width - size.width, y + height - size.height) > OVERLAP_TOLERANCE;
}

/**
 * Returns a label for each of `positions`: below its pin, else above it, or null where either
 * would cover something. Earlier positions have priority.
 */
export function layOutLabels(
  positions: NamedPosition[],
  viewport: Viewport,
): (MarkerLabel | null)[] {
  const pinBoxes = positions.map((position) => getPinBox(position, viewport));
  const labelBoxes: Box[] = [];
  return positions.map((position) => {
    if (labelBoxes.length === MAX_LABEL_COUNT || !isInViewport(position, viewport)) return null;
    for (const isAbovePin of [false, true]) {
      const label = { text: position.name, isAbovePin };
      const box = getLabelBox(position, label, viewport);
      const isCovering = [...pinBoxes, ...labelBoxes].some((other) => hasOverlap(other, box));
      if (isCovering || isClipped(box, viewport.size)) continue;
      labelBoxes.push(box);
      return label;
    }
    return null;
  });
}
