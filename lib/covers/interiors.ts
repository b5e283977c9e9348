import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBand, drawRidges, drawSky } from "@/lib/covers/scenery";
import { drawCircle, drawRow, repeatShape } from "@/lib/covers/shapes";

export function drawTiledWall(): Layer[] {
  const rows = repeatShape(14, 102, 5, (y) => `M-172 ${y}H172`);
  return [
    fillPaths("nearRidge", drawBand(0)),
    { ...strokePaths("foam", 1.2, rows, drawRow(-165, 165, 16, 0, "v160")), opacity: 0.3 },
  ];
}

/** A wall with a round opening onto the sky and ridges. */
export function drawRoundWindow(): Layer[] {
  return [
    ...drawSky(34, 40, 10),
    ...drawRidges(62),
    fillPaths("foliage", drawBand(0), "M-68 80a68 68 0 1 0 136 0a68 68 0 1 0-136 0z"),
    strokePaths("wall", 4, drawCircle(0, 80, 68)),
  ];
}

export function drawStringLights(): Layer[] {
  return [
    fillPaths("foliage", drawBand(0)),
    strokePaths("ink", 1.4, drawRow(-200, 120, 5, 8, "q40 26 80 0")),
    tintPaths(
      "glow",
      0.25,
      repeatShape(-180, 180, 10, (x) => drawCircle(x, 23, 10)),
    ),
    fillPaths(
      "glow",
      repeatShape(-180, 180, 10, (x) => drawCircle(x, 23, 5)),
    ),
  ];
}

export function drawAwning(): Layer[] {
  const stripe = "h24v20a12 12 0 0 1-24 0z";
  return [
    fillPaths("farRidge", drawBand(0)),
    fillPaths("wall", drawRow(-180, 156, 8, 0, stripe)),
    fillPaths("accent", drawRow(-156, 132, 7, 0, stripe)),
  ];
}

/** A plain wall above a wooden floor, with a spotlight on the center. */
export function drawExhibitionRoom(): Layer[] {
  return [
    fillPaths("nearRidge", drawBand(0)),
    fillPaths("wood", drawBand(132)),
    tintPaths("glow", 0.3, "M-10 0h20l58 146h-136z"),
  ];
}
