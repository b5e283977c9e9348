import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import {
  drawBackdrop,
  drawBand,
  drawMeadow,
  drawRidges,
  drawSky,
  drawTrees,
} from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRow,
  drawSparkle,
} from "@/lib/covers/shapes";

function drawForecourt(): Layer[] {
  return [
    ...drawBackdrop(68),
    drawMeadow(130),
    ...drawTrees([-96, 140, 1.1], [98, 140, 1], [-146, 138, 0.8], [148, 140, 1.15]),
  ];
}

export function drawMuseum(): Layer[] {
  return [
    ...drawForecourt(),
    fillPaths("ink", drawRect(-52, 84, 104, 50), "M-66 78L0 46l66 32z"),
    fillPaths(
      "stone",
      drawRect(-58, 78, 116, 9),
      drawRect(-66, 138, 132, 6),
      "M-24 148h48l10 12h-68z",
    ),
    fillPaths(
      "wall",
      "M-54 78L0 52l54 26z",
      drawRow(-55, 43, 6, 87, "h12v3h-2v40h2v3h-12v-3h2v-40h-2z"),
      drawRect(-60, 133, 120, 5),
      drawRect(-72, 144, 144, 5),
    ),
    fillPaths("accent", drawCopies("-23.5,87 15.5,87", "h8v28l-4-4-4 4z")),
    fillPaths("gold", drawCircle(0, 68, 5.5), drawCopies("-43,87 35,87", "h8v28l-4-4-4 4z")),
    fillPaths("glow", drawArch(0, 133, 9, 24)),
  ];
}

export function drawCeramics(): Layer[] {
  return [
    ...drawSky(30, 52, 12),
    ...drawRidges(72),
    fillPaths("ink", "M-172 0H172V160H-172zM-74 140H74V86a74 74 0 0 0-148 0z"),
    fillPaths("wall", drawRect(-142, 34, 36, 76), drawRect(106, 34, 36, 76)),
    fillPaths("nearRidge", drawCopies("-138,98 110,98", "l9-34 7 18 5-10 7 26z")),
    fillPaths("wood", drawBand(138), drawCopies("-145,31 103,31 -145,109 103,109", "h42v4h-42z")),
    tintPaths("ink", 0.3, drawEllipse(-24, 145, 24, 4), drawEllipse(32, 146, 22, 4)),
    fillPaths(
      "trim",
      "M-32 48h16v4l-2 5C14 58 6 90-6 116q-6 16-1 29h-34q5-13-1-29C-54 90-62 58-30 57l-2-5z",
    ),
    strokePaths(
      "foam",
      1.3,
      "M-44 65q20 8 40 0M-39 132h30",
      drawCircle(-24, 92, 13),
      "M-33 89q6 0 9 6q1-8 8-10M-30 99l6-4 8-1",
      drawRow(-37, -16, 4, 141, "q2.5-9 5 0"),
    ),
    fillPaths(
      "foam",
      drawCircle(32, 117, 27),
      drawRect(21, 86, 22, 8, 2),
      drawRect(22, 140, 20, 6, 1),
    ),
    fillPaths("stone", "M44 93a27 27 0 0 1-26 47c26 0 38-24 26-47z"),
    fillPaths("accent", drawCircle(-116, 50, 4), drawCircle(132, 50, 4)),
  ];
}

export function drawGallery(): Layer[] {
  return [
    ...drawForecourt(),
    fillPaths("stone", "M-60 140h124l20 20h-164z", "M10 90l56-8v58H10z"),
    fillPaths("ink", drawRect(-54, 108, 76, 32)),
    fillPaths("glow", drawRow(-50, 6, 5, 116, "h12v24h-12z")),
    fillPaths("wall", "M-66 48l94 14v50h-94z"),
    fillPaths("ink", drawRect(-54, 66, 54, 38), drawRow(7, 19, 3, 72, "h2v32h-2z")),
    fillPaths("trim", "M-51 101V69a32 32 0 0 1 32 32z"),
    fillPaths("gold", drawCircle(-14, 80, 9), drawCircle(48, 105, 5)),
    fillPaths("blossom", "M-35 101l16-16 16 16z"),
    strokePaths("accent", 7, drawCircle(48, 125, 12)),
    fillPaths("ink", "M48 138l13 13H35z"),
  ];
}

export function drawScience(): Layer[] {
  return [
    ...drawForecourt(),
    fillPaths("trim", "M-10 82l-38-28 9-12 37 30z"),
    fillPaths("gold", "M-48 57l-6-5 12-15 6 5z", drawSparkle(-12, 26, 7), drawSparkle(22, 42, 4)),
    fillPaths("foam", drawArch(0, 106, 88, 46)),
    fillPaths("stone", drawRect(-44, 106, 88, 38), "M8 61a44 44 0 0 1 36 45H28q0-30-20-45z"),
    fillPaths(
      "ink",
      "M-24 67l14-6q-8 20-6 45h-16q-1-24 8-39z",
      drawRect(-49, 103, 98, 6, 2),
      drawRect(-54, 142, 108, 5, 2),
    ),
    fillPaths(
      "glow",
      drawArch(0, 142, 16, 26),
      drawCopies("-36,118 -23,118 16,118 29,118", "h7v10h-7z"),
    ),
  ];
}
