import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBirds, drawPines, drawSea, drawSky } from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRow,
  drawSparkle,
  repeatShape,
} from "@/lib/covers/shapes";

function drawShore(): Layer[] {
  return [
    ...drawSky(),
    ...drawSea(88),
    fillPaths("foam", "M-172 112c50-8 70 8 120 4s70 10 120 8 70 10 104 6v30H-172z"),
    fillPaths("sand", "M-172 117c60-4 70 8 120 5s70 10 120 9 70 8 104 6v23H-172z"),
  ];
}

export function drawBeach(): Layer[] {
  return [
    ...drawShore(),
    tintPaths("ink", 0.13, drawEllipse(-8, 147, 46, 6)),
    fillPaths("trim", "M-44 142h38l-8 10h-42z"),
    strokePaths("ink", 2.5, "M-20 53L0 146"),
    fillPaths(
      "accent",
      "M-62 96C-60 46 16 32 36 76q-10-3-19 5q-11-4-20 4q-11-3-20 4q-11-3-20 4q-10-3-19 3z",
    ),
    fillPaths(
      "foam",
      "M-19 52q-24 12-24 41q9-7 20-4q-4-20 4-37q14 12 16 33q9-8 20-4q-10-26-36-29z",
      drawCircle(42, 141, 10),
    ),
    fillPaths(
      "gold",
      "M42 141v-10a10 10 0 0 1 10 10zM42 141v10a10 10 0 0 1-10-10z",
      drawSparkle(-100, 142, 6),
    ),
    fillPaths("foam", "M104 98V76l14 22zM96 100h26l-4 4h-18z"),
    drawBirds("36,58 52,66"),
  ];
}

export function drawCove(): Layer[] {
  return [
    ...drawShore(),
    fillPaths("rockShade", "M22 108l6-22 10-12 10 8 4 16 8-6 10 16zM108 116l8-12 10 4 6 8z"),
    fillPaths("rock", "M22 108l6-22 10-12-1 18 5 16z"),
    strokePaths("foam", 2.5, "M18 108h56M104 116h32"),
    tintPaths("ink", 0.13, drawEllipse(-30, 148, 30, 4)),
    drawPines([-34, 148, 2], [-108, 140, 1.3], [-150, 146, 1]),
    fillPaths("accent", "M6 139h46q-4 11-14 11H16q-8-2-10-11z"),
    strokePaths("foam", 2, "M6 139h46"),
    drawBirds("8,44 22,54"),
  ];
}

export function drawSurf(): Layer[] {
  const board = "c-12-36-8-68 7-88c15 20 19 52 7 88z";
  return [
    ...drawShore(),
    fillPaths("deepWater", "M116 116C84 112 84 66 50 68q-20 2-22 18c18-10 26 22-8 30z"),
    fillPaths("foam", "M26 88C24 62 64 56 78 82q-9-8-14-5q-7-5-12 1q-8-2-10 6q-8-3-16 4z"),
    tintPaths("ink", 0.14, drawEllipse(-22, 148, 40, 4)),
    fillPaths("gold", drawCopies("-48,146", board)),
    fillPaths("accent", drawCopies("-16,150", board)),
    strokePaths("foam", 3, "M-9 70v78M-53 98h24M-53 106h24"),
    drawPines([-122, 142, 1.3]),
  ];
}

export function drawHarbor(): Layer[] {
  return [
    ...drawSky(),
    ...drawSea(104),
    fillPaths("stone", drawRect(76, 108, 96, 9)),
    fillPaths("accent", "M96 108l3-32h8l3 32zM96 70l7-7 7 7z"),
    strokePaths("ink", 1.8, "M-18 118V52M28 90V64"),
    strokePaths("ink", 0.8, "M-60 106L-18 58Q6 74 28 66l26 50"),
    fillPaths("foam", drawRect(-2, 90, 42, 32, 3), "M-140 112h36l-5 8h-25zM-124 103h13v10h-13z"),
    fillPaths("ink", drawRow(3, 27, 3, 97, "h8v9h-8z"), drawRect(-6, 86, 50, 5, 2)),
    fillPaths("accent", "M-66 104q40 16 126 12l-8 24h-96q-14-14-22-36zM-17 48l16 5-16 5z"),
    strokePaths("foam", 2.5, "M-58 115q40 12 114 9M-54 141q8-4 16 0t16 0 16 0 16 0 16 0 16 0 16 0"),
    strokePaths("glow", 5.5, drawCopies("-50,97 -41,87 -32,76 -7,67 5,71 17,71 103,73", "h.1")),
    strokePaths(
      "ink",
      2.5,
      repeatShape(-16, 32, 3, (x) => drawCircle(x, 129, 4)),
    ),
    drawBirds("-58,52 -44,42 118,52"),
  ];
}

export function drawLighthouse(): Layer[] {
  return [
    ...drawSky(),
    ...drawSea(104),
    tintPaths("sun", 0.55, "M0 54L-172 22v54z"),
    fillPaths("stone", "M-34 128H172v16H-40z"),
    fillPaths("wall", drawRect(-36, 125, 208, 5)),
    fillPaths("accent", "M-10 66h20l7 60h-34zM-13 46L0 32l13 14z"),
    fillPaths(
      "foam",
      "M-11.5 80h23l1.4 12h-25.8zM-14.3 103h28.6l1 9h-30.6z",
      "M-62 118V96l-13 22zM-78 120h26l-4 5h-18z",
    ),
    fillPaths("glow", drawRect(-8, 46, 16, 16)),
    strokePaths("ink", 1.5, "M-8 46v16M8 46v16M-12 46h24M-15 58h30", drawRow(-15, 15, 5, 58, "v6")),
    fillPaths("ink", drawRect(-16, 63, 32, 4), drawArch(0, 126, 8, 12), drawArch(0, 90, 4, 8)),
    fillPaths("rockShade", drawRow(-52, 156, 11, 149, "l4-10 9-3 9 6 2 7z")),
    strokePaths("foam", 2, "M-56 150H172"),
    drawBirds("34,70 50,80"),
  ];
}

export function drawIsland(): Layer[] {
  return [
    ...drawSky(),
    ...drawSea(100),
    tintPaths("foam", 0.6, drawEllipse(0, 128, 76, 10)),
    fillPaths("sand", drawEllipse(0, 126, 68, 8)),
    drawPines([-16, 86, 1], [20, 94, 0.7]),
    fillPaths("rock", "M-54 126l8-28 30-12 46 8 20 32z"),
    fillPaths("rockShade", "M8 94h22l20 32H16l-6-14zM-34 100l6 26h-12z"),
    fillPaths(
      "foliage",
      "M-50 102C-44 72 18 72 38 102q-10 6-18 0q-10 8-22 1q-12 6-22-1q-14 6-26 0z",
    ),
    fillPaths("foam", "M108 122V98l15 24zM100 124h28l-5 5h-19z"),
    drawBirds("-62,58 -48,48 44,68"),
  ];
}
