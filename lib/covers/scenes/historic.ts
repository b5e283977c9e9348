import { drawHalls, drawRoof } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawMeadow, drawPines, drawTrees } from "@/lib/covers/scenery";
import {
  drawArch,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRow,
  repeatShape,
} from "@/lib/covers/shapes";

export function drawPalace(): Layer[] {
  return [
    ...drawBackdrop(),
    ...drawTrees([-102, 128, 1.15], [108, 128, 1], [152, 128, 1.2], [-150, 128, 0.9]),
    fillPaths("stone", drawBand(132)),
    fillPaths("accent", drawBand(120, 13)),
    fillPaths("ink", drawBand(115, 6), drawRow(-168, 160, 28, 124, "h8v9h-8z")),
    ...drawHalls("accent", [0, 85, 76, 22, 5], [0, 126, 94, 27, 5]),
    fillPaths(
      "wall",
      drawRect(-60, 125, 120, 10),
      drawRect(-74, 134, 148, 11),
      "M-14 144h28l8 16h-44z",
      drawRow(-60, -24, 4, 120, "h3v6h-3z"),
      drawRow(21, 57, 4, 120, "h3v6h-3z"),
    ),
    strokePaths(
      "stone",
      1.2,
      "M-60 134h44M16 134h44M-11 129h22M-12 133h24M-13 137h26M-14 141h28M-15 145h30",
    ),
    tintPaths("ink", 0.35, drawCopies("-30,152 26,152 -42,158 38,158", "v-4a2 2 0 0 1 4 0v4z")),
  ];
}

export function drawTemple(): Layer[] {
  const lantern = "a5.5 5 0 1 1-.1 0z";
  return [
    ...drawBackdrop(50),
    drawMeadow(),
    ...drawTrees([-88, 134, 1.3], [136, 134, 1]),
    drawPines([92, 136, 1.15], [-140, 136, 0.9]),
    ...drawHalls("accent", [0, 128, 84, 32, 3]),
    fillPaths("ink", drawRoof(0, 88, 112, 21)),
    strokePaths("accent", 0.8, drawRow(-33, 33, 12, 102, "v24"), "M-40 110h80M-40 118h80"),
    fillPaths("stone", drawRect(-56, 128, 112, 13), "M-14 140h28l14 20h-56z"),
    strokePaths("wall", 2.5, "M-56 129h112M-12 134h24M-14 139h28M-16 144h32"),
    strokePaths("ink", 0.8, "M-172 20Q-80 60 24 0"),
    fillPaths("blossom", drawCopies("-152,27 -86,35 -26,23", lantern)),
    fillPaths("gold", drawCopies("-130,32 -66,33 -6,15", lantern)),
    fillPaths("accent", drawCopies("-108,35 -46,29 12,7", lantern)),
    strokePaths(
      "trim",
      2.5,
      drawCopies("-152,38 -130,43 -108,46 -86,46 -66,44 -46,40 -26,34 -6,26 12,18", "v3"),
    ),
  ];
}

export function drawPagoda(): Layer[] {
  return [
    ...drawBackdrop(64),
    drawMeadow(),
    ...drawHalls("accent", [-78, 132, 54, 20, 3]),
    ...drawTrees([58, 140, 1.15], [-148, 140, 1], [146, 138, 0.8]),
    drawPines([104, 138, 1]),
    fillPaths(
      "wall",
      drawRect(-30, 138, 60, 10),
      repeatShape(58, 122, 5, (y, index) => drawRect(-8 - index * 3, y, 16 + index * 6, 17)),
    ),
    tintPaths(
      "ink",
      0.18,
      drawRect(12, 138, 18, 10),
      repeatShape(58, 122, 5, (y, index) => drawRect(3 + index, y, 5 + index * 2, 16)),
    ),
    fillPaths(
      "ink",
      repeatShape(60, 124, 5, (y, index) => drawRoof(0, y, 36 + index * 9, 9)),
      drawArch(-3, 138, 8, 10),
      drawRect(-36, 147, 72, 4),
    ),
    fillPaths(
      "gold",
      drawRect(-1, 26, 2, 26),
      repeatShape(34, 49, 4, (y, index) => drawEllipse(0, y, 3 + index, 1.8)),
    ),
  ];
}

export function drawHanok(): Layer[] {
  return [
    ...drawBackdrop(56),
    ...drawTrees([-54, 112, 1.1], [118, 116, 1]),
    fillPaths("stone", drawBand(120)),
    ...drawHalls("wood", [4, 120, 60, 30, 3], [-140, 124, 50, 20, 3], [156, 124, 50, 22, 3]),
    strokePaths("wood", 0.8, drawRow(-15, 23, 3, 96, "v22"), "M-24 103h56M-24 111h56"),
    fillPaths("wall", drawRect(-104, 122, 68, 30), drawRect(42, 124, 68, 30)),
    tintPaths(
      "ink",
      0.25,
      drawRect(-104, 143, 68, 10),
      drawRect(42, 145, 68, 10),
      drawEllipse(4, 127, 8, 2),
      drawEllipse(-1, 135, 9, 2.5),
      drawEllipse(5, 144, 10, 3),
      drawEllipse(-1, 155, 12, 3),
    ),
    fillPaths(
      "wood",
      drawRow(-98, -56, 3, 127, "h14v12h-14z"),
      drawRow(48, 90, 3, 129, "h14v12h-14z"),
      drawCopies("-34,141 122,140 138,143 -128,142", "h9c5 4 3 11 0 14h-9c-3-3-5-10 0-14z"),
    ),
    fillPaths(
      "glow",
      drawCopies("-96,129 -75,129 -54,129 50,131 71,131 92,131", "h4.5v8h-4.5zm5.5 0h4.5v8h-4.5z"),
    ),
    fillPaths(
      "ink",
      drawRoof(-70, 124, 100, 19),
      drawRoof(76, 126, 100, 19),
      drawCopies("-35,139 121,138 137,141 -129,140", "h11v3h-11z"),
    ),
    {
      ...strokePaths(
        "wall",
        0.8,
        drawRow(-94, -46, 9, 111, "v10"),
        drawRow(52, 100, 9, 113, "v10"),
        drawRow(-20, 28, 9, 78, "v9"),
      ),
      opacity: 0.25,
    },
  ];
}

export function drawFortress(): Layer[] {
  const wallLine = "M-172 112C-130 96-100 136-40 128H40C80 124 100 88 172 96";
  return [
    ...drawBackdrop(52),
    drawPines([-92, 120, 0.9], [124, 96, 0.7]),
    strokePaths("stone", 30, wallLine),
    fillPaths("ground", "M-172 122C-130 106-100 148-40 140H40C80 136 100 100 172 108V160H-172z"),
    tintPaths(
      "ink",
      0.55,
      drawCopies(
        "-160,99 -142,99 -124,103 -106,109 -88,115 -70,118 -54,119 52,114 68,108 84,100 100,93 118,89 136,86 154,86",
        "h4v5h-4z",
      ),
    ),
    ...drawHalls("accent", [0, 102, 56, 24, 3]),
    fillPaths(
      "wall",
      "M-38 104h76l5 42h-86z",
      drawRow(-38, 28, 6, 98, "h10v7h-10z"),
      "M-12 145h24l12 15h-46z",
    ),
    strokePaths("stone", 1, "M-38 110h76M-36 122h12M-39 134h12M22 120h12M26 134h12"),
    fillPaths("ink", drawArch(0, 146, 24, 30), drawCopies("-62,82 60,76", "h1.3v32h-1.3z")),
    fillPaths("gold", drawCopies("-61,82 61,76", "h14l-4 5 4 5h-14z")),
    ...drawTrees([-122, 166, 0.9], [84, 166, 0.9], [140, 160, 1]),
  ];
}
