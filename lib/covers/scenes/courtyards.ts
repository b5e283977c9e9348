import { drawRoof } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawSteam, drawTrees } from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRow,
  formatPath,
} from "@/lib/covers/shapes";

function drawJar(x: number, bottom: number, size: number): string {
  return formatPath`M${x - 0.3 * size} ${bottom - size}h${0.6 * size}c${0.35 * size} ${0.2 * size} ${0.2 * size} ${0.7 * size} ${-0.04 * size} ${size}h${-0.52 * size}c${-0.24 * size} ${-0.3 * size} ${-0.39 * size} ${-0.8 * size} ${-0.04 * size} ${-size}z`;
}

export function drawJars(): Layer[] {
  return [
    ...drawBackdrop(50),
    fillPaths("wall", drawBand(88)),
    fillPaths("ink", drawBand(80, 6), drawRow(-172, 164, 43, 85, "h8a4 4 0 0 1-8 0z")),
    fillPaths("ground", drawBand(134)),
    fillPaths(
      "wood",
      drawJar(-18, 150, 74),
      drawJar(44, 152, 48),
      drawJar(-104, 148, 50),
      drawJar(112, 148, 58),
    ),
    fillPaths(
      "ink",
      drawRect(-45, 68, 54, 10, 4),
      drawRect(26, 98, 36, 8, 3),
      drawRect(-123, 92, 38, 8, 3),
      drawRect(91, 84, 42, 8, 3),
    ),
    {
      ...strokePaths("glow", 2, "M-44 106q6-8 13 0t13 0 13 0 13 0M29 122q5-6 10 0t10 0 10 0"),
      opacity: 0.7,
    },
    strokePaths("ink", 2.5, "M-172 8q90 2 150 24M-70 18l-10 18M-46 23l18-11"),
    fillPaths(
      "accent",
      drawCircle(-62, 29, 6),
      drawCircle(-38, 35, 6),
      drawCircle(-24, 14, 5),
      drawCircle(-112, 19, 6),
    ),
  ];
}

export function drawRestaurant(): Layer[] {
  const lanterns = [drawEllipse(-62, 94, 8, 11), drawEllipse(62, 94, 8, 11)];
  return [
    ...drawBackdrop(70),
    fillPaths("stone", drawBand(138)),
    ...drawTrees([-112, 142, 1.2], [116, 142, 1.1]),
    fillPaths("wall", drawRect(-52, 70, 104, 74)),
    fillPaths(
      "wood",
      drawRect(-46, 88, 48, 34),
      drawRect(12, 88, 32, 56),
      drawRect(-52, 132, 56, 12),
    ),
    fillPaths("glow", drawCopies("-43,91 -21,91", "h20v28h-20z"), drawRect(16, 92, 24, 48)),
    fillPaths("trim", drawCopies("12,88 29,88", "h15v20h-15z")),
    fillPaths(
      "ink",
      drawRoof(0, 78, 152, 26),
      drawCircle(0, 44, 25),
      drawCopies("-63,72 61,72", "h2v14h-2z"),
    ),
    fillPaths("accent", drawCircle(0, 44, 22), ...lanterns),
    fillPaths("foam", "M-15 44h30q-1 11-9 14h-12q-8-3-9-14z"),
    strokePaths("foam", 2, "M-2 40l14-10M4 41l13-7"),
  ];
}

export function drawSauna(): Layer[] {
  return [
    ...drawBackdrop(70),
    fillPaths("ground", drawBand(134)),
    ...drawTrees([-108, 142, 1.2], [112, 142, 1]),
    fillPaths("wood", "M-62 146C-62 88-34 58 0 58s62 30 62 88z", drawRect(-11, 50, 22, 12, 2)),
    tintPaths(
      "wall",
      0.4,
      drawCopies("-26,76 -6,70 12,78 -42,96 26,96 -52,116 -36,128 34,116 40,132", "h14v7h-14z"),
    ),
    fillPaths("stone", drawArch(0, 146, 46, 54), drawRect(-70, 144, 140, 6, 2)),
    fillPaths("ink", drawArch(0, 144, 34, 46)),
    fillPaths("gold", "M0 144c-20-4-8-20 0-30c8 10 20 26 0 30z"),
    drawSteam("-8,44 8,42"),
  ];
}
