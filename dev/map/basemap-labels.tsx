import { G, Text as SvgText } from "react-native-svg";
import { isInViewport } from "@/lib/map/marker-layout";
import { type Point, projectToScreen, type Viewport } from "@/lib/map/projection";
import type { MapMarker } from "@/lib/platform/map";
import { getBasemap } from "./basemap-data";
import type { BasemapPalette } from "./palette";

const VISIBLE_ZOOM_RANGE = 4.5;
const LABEL_CLEARANCE = { x: 36, y: 10 };

interface Obstacle extends Point {
  halfWidth: number;
  halfHeight: number;
}

function isClear(point: Point, obstacle: Obstacle): boolean {
  return (
    Math.abs(point.x - obstacle.x) > obstacle.halfWidth + LABEL_CLEARANCE.x ||
    Math.abs(point.y - obstacle.y) > obstacle.halfHeight + LABEL_CLEARANCE.y
  );
}

function placeLabels(viewport: Viewport, markers: MapMarker[]) {
  const { zoom } = viewport.camera;
  const obstacles = markers.map(({ position, size, anchorY }): Obstacle => {
    const { x, y } = projectToScreen(position, viewport);
    return {
      x,
      y: y - anchorY + size.height / 2,
      halfWidth: size.width / 2,
      halfHeight: size.height / 2,
    };
  });
  return getBasemap()
    .labels.filter(({ minZoom }) => zoom >= minZoom && zoom <= minZoom + VISIBLE_ZOOM_RANGE)
    .filter((label) => isInViewport(label, viewport))
    .flatMap((label) => {
      const point = projectToScreen(label, viewport);
      const isClipped = Math.min(point.x, viewport.size.width - point.x) < LABEL_CLEARANCE.x;
      if (isClipped || !obstacles.every((obstacle) => isClear(point, obstacle))) return [];
      obstacles.push({ ...point, halfWidth: 44, halfHeight: 24 });
      return { ...label, ...point };
    });
}

interface BasemapLabelsProps {
  viewport: Viewport;
  palette: BasemapPalette;
  markers: MapMarker[];
}

export function BasemapLabels({ viewport, palette, markers }: BasemapLabelsProps) {
  return placeLabels(viewport, markers).map(({ key, text, x, y }) => (
    <G key={key} fontFamily="Pretendard-semibold" fontSize={11} textAnchor="middle">
      <SvgText x={x} y={y + 4} stroke={palette.halo} strokeWidth={3} fill={palette.halo}>
        {text}
      </SvgText>
      <SvgText x={x} y={y + 4} fill={palette.label}>
        {text}
      </SvgText>
    </G>
  ));
}
