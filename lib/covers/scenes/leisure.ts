import { drawCity } from "@/lib/covers/buildings";
import { drawStringLights } from "@/lib/covers/interiors";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawMeadow, drawPines, drawTrees } from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRing,
  drawRow,
  drawSparkle,
  formatPath,
  repeatShape,
} from "@/lib/covers/shapes";

export function drawThemePark(): Layer[] {
  const drawCabins = (parity: number): string =>
    drawRing(-8, 76, 46, 10, (x, y, index) =>
      index % 2 === parity ? drawRect(x - 7, y - 5, 14, 14, 5) : "",
    );
  return [
    ...drawBackdrop(80),
    strokePaths("wall", 1.5, "M-160 104v40M-144 88v56M-128 86v58M-112 100v44M-96 120v24"),
    strokePaths("accent", 3.5, "M-172 120c30-56 48-36 66-12s26 30 44 30"),
    drawMeadow(138),
    strokePaths(
      "foam",
      1.4,
      drawRing(-8, 76, 46, 10, (x, y) => formatPath`M-8 76L${x} ${y}`),
      drawCircle(-8, 76, 28),
    ),
    strokePaths("foam", 3, drawCircle(-8, 76, 46)),
    strokePaths("ink", 4, "M-32 146L-8 76l24 70M-40 147h64"),
    fillPaths("wall", drawRect(36, 128, 40, 22)),
    fillPaths("accent", drawCabins(0), "M31 130q16-8 25-24q9 16 25 24z", drawArch(56, 150, 12, 16)),
    fillPaths("gold", drawCabins(1), drawCircle(-8, 76, 7), "M56 106l7 24H49zM56 106V96l10 4z"),
    fillPaths(
      "foam",
      drawRing(-8, 76, 46, 10, (x, y) => drawRect(x - 4, y - 2, 8, 4)),
    ),
    ...drawTrees([112, 148, 1.1], [152, 146, 0.85]),
  ];
}

export function drawEntertainment(): Layer[] {
  return [
    ...drawBackdrop(74),
    ...drawCity("ink", 146),
    fillPaths("accent", drawArch(0, 136, 140, 100)),
    fillPaths("ink", drawArch(0, 136, 118, 89)),
    strokePaths(
      "glow",
      3.5,
      drawRing(0, 106, 64.5, 26, (x, y) => (y < 120 ? formatPath`M${x} ${y}h.1` : "")),
    ),
    tintPaths("blossom", 0.4, "M-36 60L34 134h-52z"),
    tintPaths("glow", 0.35, "M36 60L18 134h-52z"),
    fillPaths(
      "foam",
      "M-10 82l30-8v36h-4V85l-22 6v25h-4z",
      drawEllipse(-14, 116, 8, 6),
      drawEllipse(12, 110, 8, 6),
    ),
    fillPaths(
      "gold",
      drawRect(-76, 132, 152, 7, 2),
      drawSparkle(-38, 98, 7),
      drawSparkle(40, 104, 6),
      drawSparkle(0, 62, 5),
    ),
    fillPaths("foliage", drawBand(139)),
    fillPaths(
      "ink",
      drawBand(156),
      repeatShape(-165, 165, 23, (x, index) => drawCircle(x, 153 + (index % 2) * 3, 6.5)),
    ),
    strokePaths("blossom", 2.5, drawRow(-156, 144, 11, 147, "l2-7")),
  ];
}

export function drawAquarium(): Layer[] {
  const fish = "q9-9 19-1l6-5v12l-6-5q-10 8-19-1z";
  return [
    fillPaths("water", drawBand(0)),
    tintPaths("foam", 0.14, "M-70 0h30l-40 160h-56zM-6 0h24l6 160h-56zM56 0h24l64 160H92z"),
    fillPaths("deepWater", "M-172 110q40-30 90 0t110 0 144-6v56H-172z"),
    fillPaths("sand", "M-172 148q80-14 170-2t174-4v18H-172z"),
    strokePaths(
      "trim",
      5,
      drawCopies("-68,150 -58,156 108,150 120,146 -140,146", "c-10-14 8-20 0-32s2-14 2-18"),
    ),
    strokePaths(
      "blossom",
      5,
      drawCopies("56,152 -106,150", "v-30m0 20q-13-2-13-16m13 10q12-2 12-16"),
    ),
    fillPaths(
      "gold",
      "M-46 78C-26 42 14 48 28 72l22-16q-6 22 0 44L28 84C14 108-26 114-46 78z",
      "M-14 54q14-20 30 6z",
    ),
    strokePaths("foam", 6, "M-17 57q9 21 0 43M8 60q6 18 0 37"),
    fillPaths("ink", drawCircle(-30, 74, 3)),
    fillPaths("accent", drawCopies("30,30 -18,126 96,66 -130,54", fish)),
    fillPaths("foam", drawCopies("124,44 -112,76 130,84", fish)),
    strokePaths(
      "foam",
      1.2,
      drawCircle(-56, 60, 3),
      drawCircle(-62, 44, 4.5),
      drawCircle(-52, 26, 6),
    ),
  ];
}

export function drawSpa(): Layer[] {
  return [
    ...drawBackdrop(60),
    drawMeadow(116),
    drawPines([-84, 124, 1.3], [96, 124, 1.1], [146, 126, 0.8]),
    fillPaths("wood", "M-58 108H58l-5 36q-53 18-106 0z"),
    { ...strokePaths("ink", 1, drawRow(-42, 42, 7, 120, "v28")), opacity: 0.3 },
    strokePaths("ink", 2.5, "M-54 135q54 18 108 0"),
    fillPaths("wall", drawEllipse(0, 108, 61, 17)),
    fillPaths("water", drawEllipse(0, 108, 54, 12.5)),
    strokePaths("foam", 1.4, "M-34 108q14 6 34 4M8 104q14 0 24 4"),
    fillPaths("accent", "M24 119l20-4v22l-20 4z"),
    strokePaths("foam", 6, drawCopies("-24,90 0,84 24,90", "c-15-16 15-26 0-44")),
    fillPaths("rockShade", drawCopies("-92,154 64,156 -140,146 116,148", "q2-13 14-12t14 12z")),
  ];
}

export function drawTickets(): Layer[] {
  return [
    ...drawStringLights(),
    fillPaths("accent", "M-62 70l106-28 5 19a8 8 0 0 0 4 15l5 19-106 28-5-19a8 8 0 0 0-4-15z"),
    fillPaths("gold", "M-50 80H62v21a8 8 0 0 0 0 16v21H-50v-21a8 8 0 0 0 0-16z"),
    strokePaths(
      "wall",
      2,
      drawRect(-36, 89, 62, 40, 4),
      repeatShape(86, 128, 6, (y) => formatPath`M38 ${y}v4`),
    ),
    fillPaths(
      "wall",
      drawSparkle(-5, 109, 15),
      drawSparkle(-104, 96, 12),
      drawSparkle(112, 70, 10),
      drawSparkle(128, 120, 7),
    ),
  ];
}
