import {
  drawAwning,
  drawRoundWindow,
  drawStringLights,
  drawTiledWall,
} from "@/lib/covers/interiors";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawSea, drawSky, drawSteam } from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRing,
  drawRow,
  formatPath,
} from "@/lib/covers/shapes";
import { drawSideDishes, drawTable } from "@/lib/covers/tableware";

export function drawFood(): Layer[] {
  return [
    ...drawBackdrop(66),
    ...drawTable(),
    ...drawSideDishes("accent", "trim"),
    fillPaths(
      "ink",
      drawEllipse(0, 92, 60, 30),
      "M-60 92H60c0 28-16 44-34 50v6h-52v-6c-18-6-34-22-34-50z",
    ),
    fillPaths("wall", drawEllipse(0, 92, 54, 25)),
    fillPaths("trim", "M0 92L-50 98q-6-14 10-22z", "M0 92l46 10q-8 10-24 12z"),
    fillPaths("accent", "M0 92l14-24q22 0 32 12z", "M0 92l-14 23q-22-2-33-13z"),
    fillPaths("gold", "M0 92l-36-18q12-8 26-7z", "M0 92l48-10q7 8 1 17z"),
    fillPaths("wood", "M0 92l-8-26q10-3 20 1z", "M0 92l19 22q-14 4-30 1z"),
    {
      ...strokePaths(
        "foam",
        1.2,
        "M-44 86l14 2M-44 93l14-1M24 80l10-5M28 83l10-4M-34 106l10-5M-25 110l8-6M28 102l9 3M22 106l7 3M34 90l11-2M34 94h11M-26 74l8 5M0 108v4M7 107l2 4",
      ),
      opacity: 0.55,
    },
    fillPaths("foam", "M-22 90c-2-10 12-14 22-13s24 3 22 13-12 13-24 12-19-4-20-12z"),
    fillPaths("gold", drawEllipse(0, 88, 10, 8)),
    strokePaths(
      "gold",
      2.2,
      "M62 154l6-28M68 154l5-28M-66 154l-3-20",
      drawEllipse(-69.5, 131, 2, 4),
      "M-69.5 128v6",
    ),
    drawSteam("-20,58 0,52 20,58"),
  ];
}

export function drawNoodles(): Layer[] {
  return [
    ...drawTiledWall(),
    ...drawTable(),
    ...drawSideDishes("gold", "accent"),
    fillPaths(
      "foam",
      drawEllipse(0, 98, 58, 17),
      "M-58 98H58c-2 24-18 38-36 44v6h-44v-6c-18-6-34-20-36-44z",
    ),
    fillPaths("accent", drawEllipse(0, 98, 52, 13)),
    strokePaths("ink", 3, "M-66 30L26 50M-66 40L26 55"),
    strokePaths(
      "glow",
      3,
      drawRow(-10, 10, 5, 46, "c5 14-5 30 0 52"),
      "M-26 102q24-22 50 0M-18 105q17-16 34 0M-9 107q8-8 16 0",
    ),
    fillPaths("foam", drawEllipse(33, 96, 12, 7)),
    fillPaths("gold", drawEllipse(33, 95.5, 6, 4)),
    strokePaths("trim", 3, "M-44 97l14-7M-41 101l14-7M-35 103l10-5"),
    strokePaths(
      "deepWater",
      2,
      "M-47 117q47 18 94 0",
      drawCopies("-22,131 -4,134 14,131", "q4-5 8 0"),
    ),
    drawSteam("-36,80 32,80"),
  ];
}

export function drawStew(): Layer[] {
  return [
    ...drawRoundWindow(),
    ...drawTable(),
    ...drawSideDishes("foam", "trim"),
    fillPaths("stone", drawRect(-50, 142, 100, 8, 4)),
    fillPaths(
      "ink",
      drawEllipse(0, 92, 56, 21),
      "M-54 94H54c4 30-8 50-30 50h-48c-22 0-34-20-30-50z",
      drawRect(-68, 98, 136, 8, 4),
    ),
    fillPaths("accent", drawEllipse(0, 92, 49, 16)),
    fillPaths(
      "wall",
      drawCopies("-38,88 -22,96 18,82 22,95 -18,80", "l11-3 5 7-11 4z"),
      drawEllipse(3, 92, 12, 7),
    ),
    fillPaths(
      "gold",
      drawEllipse(3, 91, 6.5, 4.5),
      drawCircle(41, 91, 2),
      drawCircle(-42, 95, 1.5),
      drawCircle(8, 104, 2),
    ),
    strokePaths(
      "trim",
      2,
      drawEllipse(-14, 92, 3, 2),
      drawEllipse(7, 81, 3, 2),
      drawEllipse(16, 101, 3, 2),
      drawEllipse(36, 86, 3, 2),
      drawEllipse(-28, 100, 3, 2),
    ),
    { ...strokePaths("foam", 2, "M-46 113q46 18 92 0M-44 122q3 10 12 14"), opacity: 0.25 },
    drawSteam("-24,64 0,58 24,64"),
  ];
}

export function drawGrill(): Layer[] {
  const meatPoints = "-44,94 -22,84 -14,104 8,92";
  return [
    ...drawStringLights(),
    ...drawTable(),
    ...drawSideDishes("trim", "accent"),
    fillPaths("wall", "M-52 106H52l-10 42h-84z"),
    fillPaths(
      "ink",
      drawEllipse(0, 96, 62, 26),
      drawRect(-72, 92, 144, 7, 3),
      drawArch(0, 146, 34, 20),
    ),
    {
      ...strokePaths(
        "foam",
        1.2,
        drawEllipse(0, 95, 55, 21),
        "M-40 81h80M-52 88H52M-55 95H55M-52 102H52M-40 109h80",
      ),
      opacity: 0.3,
    },
    fillPaths("accent", drawCopies(meatPoints, "q-4-5 3-7l16-3q7 0 9 7q0 4-6 5l-14 3q-5 0-8-5z")),
    strokePaths("wall", 1.6, drawCopies(meatPoints, "m3-1q10 0 21-5")),
    fillPaths(
      "gold",
      drawCopies("-7,145 6,145", "c-10-2-4-10 0-15c4 5 10 13 0 15z"),
      drawEllipse(28, 105, 4, 3),
      drawEllipse(-30, 106, 4, 3),
      drawEllipse(20, 109, 4, 3),
    ),
    strokePaths("trim", 4, "M38 101q9-2 10-10"),
    drawSteam("-24,62 0,56 24,62"),
  ];
}

export function drawSeafood(): Layer[] {
  return [
    ...drawSky(),
    ...drawSea(78),
    ...drawTable(),
    ...drawSideDishes("gold", "trim"),
    fillPaths("foam", drawEllipse(0, 126, 72, 23)),
    strokePaths("water", 1.5, drawEllipse(0, 125, 64, 18)),
    fillPaths("trim", drawCopies("-44,134 -30,139", "q8-14 26-8q-8 14-26 8z")),
    strokePaths(
      "accent",
      5.5,
      "M-26 102l-26-6-12 18M-28 110l-20 2-8 16M-22 118l-14 6-3 12M26 102l26-6 12 18M28 110l20 2 8 16M22 118l14 6 3 12M-20 96l-20-10 2-10M20 96l20-10-2-10",
    ),
    fillPaths(
      "accent",
      drawEllipse(0, 107, 33, 23),
      "M-38 80c-16-8-8-30 8-30l-5 16 14-8c4 14-5 24-17 22zM38 80c-12 2-21-8-17-22l14 8-5-16c16 0 24 22 8 30z",
    ),
    tintPaths(
      "foam",
      0.35,
      "M-24 102q8-16 30-13q-20 2-30 13z",
      drawCircle(-10, 108, 2),
      drawCircle(0, 103, 2),
      drawCircle(10, 108, 2),
      drawCircle(0, 114, 2),
    ),
    fillPaths("ink", drawCircle(-8, 83, 2.5), drawCircle(8, 83, 2.5)),
    fillPaths("gold", "M10 136l24-4a12 11 0 0 1-24 4z"),
  ];
}

export function drawDumplings(): Layer[] {
  const dumplingPoints = "-46,108 -18,104 10,108";
  return [
    ...drawAwning(),
    ...drawTable(),
    ...drawSideDishes("accent", "gold"),
    fillPaths("gold", drawEllipse(0, 106, 58, 15), "M-58 106H58v30q-58 26-116 0z"),
    fillPaths("trim", drawEllipse(0, 106, 52, 11)),
    strokePaths("wood", 1.6, "M-58 116q58 26 116 0M-58 127q58 26 116 0"),
    fillPaths(
      "foam",
      drawCopies(dumplingPoints, "c-4-14 8-20 14-26l1-5h6l1 5c6 6 18 12 14 26q-18 9-36 0z"),
    ),
    strokePaths("stone", 1.6, drawCopies(dumplingPoints, "m15-24l-7 13m10-13v15m3-15l7 13")),
    drawSteam("-28,68 0,64 28,68"),
  ];
}

function drawTablecloth(): Layer[] {
  return [
    fillPaths("farRidge", drawBand(0)),
    tintPaths("foam", 0.28, drawRow(-170, 150, 9, 0, "h20v160h-20z")),
    tintPaths("foam", 0.28, drawCopies("-172,10 -172,50 -172,90 -172,130", "h344v20h-344z")),
  ];
}

export function drawBanchan(): Layer[] {
  const drawPortions = (remainder: number): string =>
    drawRing(0, 80, 46, 9, (x, y, index) => (index % 3 === remainder ? drawCircle(x, y, 9) : ""));
  return [
    ...drawTablecloth(),
    fillPaths("ink", drawCircle(0, 80, 69)),
    fillPaths("wood", drawCircle(0, 80, 65)),
    fillPaths(
      "wall",
      drawRing(0, 80, 46, 9, (x, y) => drawCircle(x, y, 14)),
    ),
    fillPaths("accent", drawPortions(0)),
    fillPaths("trim", drawPortions(1)),
    fillPaths("gold", drawPortions(2)),
    strokePaths(
      "glow",
      1.3,
      drawRing(0, 80, 46, 9, (x, y) => formatPath`M${x - 4} ${y}l4-4m-1 8l5-5`),
    ),
    fillPaths("ink", drawCircle(0, 80, 26)),
    fillPaths("foam", drawCircle(0, 80, 21)),
    strokePaths("stone", 2, drawCopies("-11,74 -2,68 7,75 -6,83 5,87 -4,93", "l3-1.5")),
    strokePaths("ink", 3, "M92 34v96M102 34v96M-96 60v70"),
    fillPaths("ink", drawEllipse(-96, 48, 9, 14)),
  ];
}

export function drawFish(): Layer[] {
  return [
    ...drawTablecloth(),
    fillPaths("ink", drawRect(-74, 36, 148, 88, 18)),
    fillPaths("trim", "M-60 108q4-24 40-16q-8 26-40 16z"),
    fillPaths("water", "M-64 76C-42 46 4 48 38 72l26-18q-8 22 0 44L38 80C4 104-42 106-64 76z"),
    fillPaths("foam", "M-64 76q50 12 102 2v2C4 104-42 106-64 76z", drawCircle(-48, 72, 4)),
    strokePaths("ink", 2.2, "M-37 60q8 16 0 32", drawRow(-14, 16, 3, 64, "l-7 20"), "M-48 72h.1"),
    fillPaths("gold", "M26 104l32-2a16 15 0 0 1-32 2z"),
    strokePaths("accent", 3.5, "M-58 140H62M-58 148H62"),
  ];
}
