import { fillPaths, type Layer, strokePaths } from "@/lib/covers/layers";
import {
  drawCircle,
  drawEllipse,
  drawRect,
  drawRing,
  drawSparkle,
  formatPath,
} from "@/lib/covers/shapes";
import type { IllustrationColor } from "./palette";

export type IllustrationLayer = Layer<IllustrationColor>;

/** Keyed by letter id. Coordinates run from 0 to 100, like those of the letter's strokes. */
export type IllustrationSet = Record<string, () => IllustrationLayer[]>;

type Disk = [x: number, y: number, radius: number];

export function fillCircles(color: IllustrationColor, ...disks: Disk[]): IllustrationLayer {
  return fillPaths(color, ...disks.map((disk) => drawCircle(...disk)));
}

export function fillSparkles(color: IllustrationColor, ...disks: Disk[]): IllustrationLayer {
  return fillPaths(color, ...disks.map((disk) => drawSparkle(...disk)));
}

/** Fills the picture from `top` to its bottom edge. */
export function fillBackground(color: IllustrationColor, top = 0): IllustrationLayer {
  return fillPaths(color, drawRect(0, top, 100, 100 - top));
}

export function fillCloud(x: number, y: number): IllustrationLayer {
  return fillPaths(
    "white",
    drawRect(x - 11, y - 1, 22, 7, 3.5),
    drawCircle(x - 3, y - 1, 5),
    drawCircle(x + 4, y, 4),
  );
}

export function fillLawn(): IllustrationLayer {
  return fillPaths("lightGreen", "M0 88Q50 76 100 88V100H0z");
}

/** Draws a leaf from its stem at (x, y) to its tip at (x + offsetX, y + offsetY). */
export function drawLeaf(x: number, y: number, offsetX: number, offsetY: number): string {
  const controlX = offsetX / 2 + offsetY * 0.55;
  const controlY = offsetY / 2 - offsetX * 0.55;
  return formatPath`M${x} ${y}q${controlX} ${controlY} ${offsetX} ${offsetY}q${-controlX} ${-controlY} ${-offsetX} ${-offsetY}z`;
}

export function drawFace(x: number, y: number): IllustrationLayer[] {
  return [
    fillPaths("pink", drawEllipse(x - 7, y + 3, 2, 1.3), drawEllipse(x + 7, y + 3, 2, 1.3)),
    fillPaths("ink", drawCircle(x - 4.5, y, 1.3), drawCircle(x + 4.5, y, 1.3)),
    strokePaths("ink", 1.1, formatPath`M${x - 2} ${y + 2.5}q2 2.4 4 0`),
  ];
}

export function drawBird(x: number, bottom: number, color: IllustrationColor): IllustrationLayer[] {
  const y = bottom - 6.5;
  return [
    strokePaths("darkGold", 1, formatPath`M${x - 1.5} ${bottom}v-3m3 0v3`),
    fillPaths("orange", formatPath`M${x - 6} ${y - 5}v3l-3.5-1.5z`),
    fillPaths(
      color,
      drawEllipse(x, y, 6, 4.5),
      drawCircle(x - 3, y - 3.5, 3.6),
      formatPath`M${x + 3} ${y - 2}l7-3l-4.5 7z`,
    ),
    fillPaths("white", drawLeaf(x - 1.5, y, 5.5, 0.5)),
    fillPaths("ink", drawCircle(x - 3.8, y - 4.2, 0.8)),
  ];
}

export function drawFlower(x: number, y: number, color: IllustrationColor): IllustrationLayer[] {
  return [
    strokePaths("green", 1.2, formatPath`M${x} ${y}v9`),
    fillPaths(
      color,
      drawRing(x, y, 2.6, 5, (petalX, petalY) => drawCircle(petalX, petalY, 1.9)),
    ),
    fillPaths("yellow", drawCircle(x, y, 1.5)),
  ];
}

export function drawNightSky(moonX: number, moonY: number, ...stars: Disk[]): IllustrationLayer[] {
  const moon = formatPath`M${moonX} ${moonY - 7}a7 7 0 1 0 7 8a6 6 0 0 1-7-8z`;
  return [fillBackground("night"), fillPaths("cream", moon), fillSparkles("cream", ...stars)];
}
