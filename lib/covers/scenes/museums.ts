import { drawExhibitionRoom } from "@/lib/covers/interiors";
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

export function drawPaintings(): Layer[] {
  return [
    ...drawExhibitionRoom(),
    fillPaths("gold", drawRect(-54, 26, 108, 76, 2)),
    fillPaths("wall", drawRect(-140, 40, 44, 56), drawRect(96, 40, 44, 56)),
    fillPaths("skyBottom", drawRect(-48, 32, 96, 64)),
    fillPaths("accent", drawCircle(24, 52, 10), drawCircle(-118, 68, 14)),
    fillPaths("water", "M-48 96V78l24-32 20 26 12-10 40 26v8z"),
    fillPaths("trim", "M-48 96v-8q30-16 52-4t44-4v16z", "M102 88l16-38 16 38z"),
    fillPaths("ink", drawRect(-38, 126, 76, 9, 3), drawCopies("-31,134 26,134", "h5v16h-5z")),
  ];
}

export function drawSculpture(): Layer[] {
  return [
    ...drawForecourt(),
    fillPaths("stone", drawRect(-42, 142, 84, 8, 1)),
    fillPaths("wall", drawRect(-32, 122, 64, 20, 1)),
    fillPaths("ink", "M-26 122L0 84l26 38z"),
    fillPaths("accent", "M-50 62l96-18a49 42 0 0 1-96 18z"),
    fillPaths("gold", drawCircle(-26, 40, 17)),
    fillPaths("trim", "M10 51l-5-26 26-5 5 26z"),
  ];
}

export function drawRelics(): Layer[] {
  return [
    ...drawExhibitionRoom(),
    tintPaths(
      "ink",
      0.55,
      drawRect(-54, 24, 108, 92, 3),
      drawRect(-140, 56, 44, 60, 3),
      drawRect(96, 56, 44, 60, 3),
    ),
    fillPaths("wall", drawRect(-58, 114, 116, 34, 2), drawCopies("-143,114 93,114", "h50v28h-50z")),
    strokePaths(
      "gold",
      4.5,
      "M0 100V40M-12 46v12h24V46M-14 68v12h28V68",
      "M-26 100q-14-22-12-48M-33 84l-12-6M-37 68l10-8M26 100q14-22 12-48M33 84l12-6M37 68l-10-8",
    ),
    fillPaths(
      "gold",
      "M-32 96q32 6 64 0v12q-32 6-64 0z",
      drawCircle(0, 37, 4.5),
      drawCircle(118, 96, 15),
    ),
    fillPaths(
      "trim",
      drawRow(-25, 19, 5, 104, "a3 3 0 0 1 6 0a3 3 0 0 1-6 0z"),
      "M-124 74h12v8c16 8 10 24 4 32h-20c-6-8-12-24 4-32z",
    ),
    fillPaths("stone", drawRect(-16, 125, 32, 9, 1)),
  ];
}

export function drawLibrary(): Layer[] {
  const drawBooks = (firstX: number, spine: string): string =>
    drawRow(firstX, firstX + 322, 8, 50, spine) + drawRow(firstX - 20, firstX + 348, 9, 102, spine);
  return [
    fillPaths("nearRidge", drawBand(0)),
    fillPaths("wall", drawBooks(-176, "v-36h9v36z")),
    fillPaths("accent", drawBooks(-166, "v-30h11v30z")),
    fillPaths("ink", drawBooks(-154, "v-38h8v38z")),
    fillPaths("gold", drawBooks(-145, "v-27h9v27z")),
    fillPaths("wood", drawBand(50, 5), drawBand(102)),
    fillPaths("ink", "M-62 146l8-54H54l8 54z"),
    fillPaths("foam", "M0 142q-26-10-56-2l7-56q28-8 49 4q21-12 49-4l7 56q-30-8-56 2z"),
    strokePaths(
      "stone",
      2,
      "M0 90v50",
      drawCopies("-42,97 -43,108 -44,119 9,100 9,111 9,122", "q17-4 33 0"),
    ),
  ];
}
