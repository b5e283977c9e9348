import { drawAwning, drawRoundWindow, drawTiledWall } from "@/lib/covers/interiors";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBackdrop, drawSteam } from "@/lib/covers/scenery";
import {
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRing,
  drawRow,
  repeatShape,
} from "@/lib/covers/shapes";
import { drawSideDishes, drawTable } from "@/lib/covers/tableware";

export function drawCafe(): Layer[] {
  return [
    ...drawBackdrop(66),
    ...drawTable(),
    ...drawSideDishes("blossom", "gold"),
    fillPaths("wall", drawEllipse(0, 141, 60, 10)),
    fillPaths("stone", drawEllipse(0, 141, 32, 5)),
    strokePaths("foam", 7, "M40 94c28-6 26 28-8 30"),
    fillPaths(
      "foam",
      drawEllipse(-2, 84, 45, 15),
      "M-47 84H43c0 32-10 58-34 58h-22c-24 0-34-26-34-58z",
    ),
    fillPaths("trim", "M-45 104q43 19 86 0l-3 12q-40 18-80 0z"),
    fillPaths("wood", drawEllipse(-2, 84, 39, 11)),
    fillPaths("wall", "M-2 92c-26-7-14-19 0-12c14-7 26 5 0 12z"),
    drawSteam("-20,60 -2,54 16,60"),
  ];
}

export function drawTeahouse(): Layer[] {
  return [
    ...drawRoundWindow(),
    ...drawTable(),
    ...drawSideDishes("trim", "blossom"),
    strokePaths("ink", 4, "M-46 96c-10-54 62-54 52 0"),
    fillPaths(
      "foam",
      drawEllipse(-20, 116, 39, 30),
      "M12 108c14 0 10-18 28-18l3 3c-10 6-6 32-30 38z",
      drawRect(-38, 140, 36, 8, 2),
    ),
    fillPaths(
      "trim",
      "M-40 91q20-20 40 0z",
      drawCircle(-20, 78, 4),
      drawCopies("22,134 46,124", "h28q-1 17-10 17h-8q-9 0-10-17z"),
    ),
    fillPaths("glow", drawEllipse(36, 134, 13, 3), drawEllipse(60, 124, 13, 3)),
    strokePaths("ink", 1.4, "M-46 130q20-4 38-22M-28 123l16 5"),
    fillPaths(
      "blossom",
      drawRing(-32, 117, 4, 5, (x, y) => drawCircle(x, y, 3)),
      drawRing(-8, 108, 3.5, 5, (x, y) => drawCircle(x, y, 2.6)),
      drawCircle(-10, 128, 3),
    ),
    drawSteam("42,82 62,114"),
  ];
}

export function drawBakery(): Layer[] {
  return [
    ...drawAwning(),
    ...drawTable(),
    ...drawSideDishes("gold", "blossom"),
    fillPaths("trim", drawRect(-60, 122, 120, 7, 3), "M-8 128H8q0 14 18 20h-52q18-6 18-20z"),
    fillPaths("gold", drawRect(-46, 78, 92, 44, 3)),
    fillPaths("blossom", drawRect(-46, 106, 92, 7)),
    fillPaths(
      "foam",
      "M-48 82q0-10 10-10h76q10 0 10 10v8h-96z",
      drawRow(-32, 48, 6, 89, "a8 9 0 0 1-16 0z"),
      repeatShape(-16, 16, 2, (x) => drawCircle(x, 71, 6)),
    ),
    fillPaths("accent", drawRow(-39, 23, 3, 72, "c-2-8 4-18 8-18s10 10 8 18q-8 5-16 0z")),
    strokePaths("glow", 1.3, drawRow(-31, 31, 3, 61, "h.1m-3 6h.1m6 0h.1")),
  ];
}

export function drawIcedDrinks(): Layer[] {
  return [
    ...drawTiledWall(),
    ...drawTable(),
    ...drawSideDishes("gold", "blossom"),
    strokePaths("accent", 4, "M-22 80l6-42 16-6"),
    strokePaths("glow", 4, "M30 92l8-38"),
    fillPaths("foam", "M-52 60h52l-6 88h-40z", "M8 78h46l-5 70h-36z"),
    fillPaths("ink", "M-48 72h44l-2 32h-40z"),
    fillPaths("wood", "M-46.4 98q10-6 20 0t20.8 0l-3.4 45h-34z"),
    fillPaths("blossom", "M12 90h38l-4 53h-30z"),
    tintPaths("foam", 0.55, drawCopies("-42,78 -24,82 -34,102 18,98 32,110", "l12-3 3 12-12 3z")),
    fillPaths("gold", drawCircle(54, 78, 11)),
    strokePaths("glow", 1.4, drawCircle(54, 78, 7.5), "M54 71v14M47 78h14"),
  ];
}
