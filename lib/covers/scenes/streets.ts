import { drawCity, drawRoof } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import type { CoverColorRole } from "@/lib/covers/palettes";
import { drawBackdrop, drawBand, drawTrees } from "@/lib/covers/scenery";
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

const AWNING_STRIPE_WIDTH_UNITS = 10;

function drawAwnings(
  role: CoverColorRole,
  top: number,
  stripeCount: number,
  ...leftEdges: number[]
): Layer[] {
  const drawStripes = (parity: number): string[] =>
    leftEdges.map((left) =>
      repeatShape(
        left,
        left + (stripeCount - 1) * AWNING_STRIPE_WIDTH_UNITS,
        stripeCount,
        (x, index) => (index % 2 === parity ? formatPath`M${x} ${top}h10v13a5 5 0 0 1-10 0z` : ""),
      ),
    );
  return [fillPaths(role, ...drawStripes(0)), fillPaths("foam", ...drawStripes(1))];
}

function drawStreet(): Layer[] {
  return [...drawBackdrop(62), fillPaths("stone", drawBand(142))];
}

function drawPeople(role: CoverColorRole, points: string): Layer {
  return fillPaths(role, drawCopies(points, "v-11a5.5 5.5 0 0 1 11 0v11zm1.5-22a4 4 0 1 1 0 .1z"));
}

export function drawMarket(): Layer[] {
  const produce =
    "a4.5 4.5 0 0 1 4-7a4.5 4.5 0 0 1 5-4a4.5 4.5 0 0 1 8 0a4.5 4.5 0 0 1 5 4a4.5 4.5 0 0 1 4 7z";
  return [
    ...drawStreet(),
    fillPaths(
      "ink",
      drawRect(-50, 76, 100, 70),
      drawRect(-142, 98, 62, 46),
      drawRect(80, 98, 62, 46),
      "M-55 70l12-14h86l12 14z",
    ),
    ...drawAwnings("accent", 70, 11, -55),
    ...drawAwnings("trim", 90, 7, -146, 76),
    tintPaths(
      "glow",
      0.25,
      repeatShape(-30, 30, 3, (x) => drawCircle(x, 97, 8)),
    ),
    fillPaths(
      "glow",
      repeatShape(-30, 30, 3, (x) => drawCircle(x, 97, 4) + drawRect(x - 0.5, 88, 1, 6)),
    ),
    fillPaths("gold", drawCopies("-45,124 113,130", produce)),
    fillPaths("accent", drawCopies("-13,124 -139,130", produce)),
    fillPaths("trim", drawCopies("19,124", produce)),
    fillPaths("blossom", drawCopies("-109,130 83,130", produce)),
    fillPaths(
      "wood",
      drawRect(-55, 123, 110, 26, 2),
      drawRect(-145, 129, 68, 17),
      drawRect(77, 129, 68, 17),
    ),
    tintPaths("ink", 0.25, drawRect(-55, 127, 110, 2), drawRow(-17, 15, 2, 129, "h2v20h-2z")),
    fillPaths("wall", drawRow(-42, 28, 3, 133, "h14v9h-14z")),
  ];
}

export function drawMarketArcade(): Layer[] {
  return [
    ...drawStreet(),
    fillPaths("wall", drawBand(84, 60)),
    fillPaths(
      "ink",
      drawBand(80, 5),
      drawCopies("-150,108 -100,108 58,108 108,108", "h42v36h-42z"),
    ),
    ...drawAwnings("trim", 98, 11, -156, 46),
    fillPaths(
      "glow",
      drawArch(0, 144, 96, 102),
      drawCopies("-144,122 -94,122 64,122 114,122", "h30v12h-30z"),
    ),
    strokePaths("gold", 1.5, drawArch(0, 143, 66, 84), "M0 88V44M0 88l-32-32M0 88l32-32"),
    strokePaths("accent", 7, "M-48 144V90a48 48 0 0 1 96 0v54"),
    fillPaths("ink", drawRect(-48, 84, 96, 3), drawRect(-27, 70, 54, 28, 4)),
    // The sign reads 시장 (market).
    strokePaths(
      "foam",
      2,
      "M-13 77q0 8-6 13M-13 82l5 8M-4 76v17M3 77h9l-8 7M8 81l4 3M16 75v10M16 80h3",
      drawEllipse(11, 90, 5, 3),
    ),
    fillPaths("accent", drawEllipse(-36, 96, 5, 6), drawEllipse(36, 96, 5, 6)),
    drawPeople("ink", "-32,148 20,146"),
    drawPeople("trim", "-16,152 82,158"),
    drawPeople("accent", "4,154 -104,158"),
  ];
}

export function drawShopping(): Layer[] {
  return [
    ...drawStreet(),
    ...drawCity("ink", 142),
    tintPaths("ink", 0.2, drawEllipse(0, 150, 66, 5)),
    fillPaths("accent", "M-50 70h60l5 78h-70z"),
    tintPaths("ink", 0.2, "M0 70h10l5 78H-4z"),
    fillPaths("gold", "M2 96h50l5 55H-3z"),
    strokePaths("ink", 3, "M-36 79V60a14 14 0 0 1 28 0v19M16 104V90a11 11 0 0 1 22 0v14"),
    fillPaths(
      "foam",
      drawRing(-25, 112, 9, 5, (x, y) => drawCircle(x, y, 6)),
      "M27 138c-22-13-8-26 0-16c8-10 22 3 0 16z",
      drawSparkle(22, 56, 8),
      drawSparkle(-62, 58, 6),
    ),
  ];
}

export function drawShoppingStreet(): Layer[] {
  return [
    ...drawStreet(),
    ...drawCity("ink", 142),
    fillPaths("blossom", drawRect(-70, 72, 44, 72)),
    fillPaths("trim", drawRect(26, 80, 44, 64)),
    fillPaths("wall", drawRect(-26, 46, 52, 98)),
    fillPaths(
      "ink",
      drawRect(-29, 42, 58, 5),
      drawRect(-72, 68, 46, 4),
      drawRect(26, 76, 46, 4),
      drawRow(-19, 9, 3, 56, "h10v14h-10zm0 22h10v14h-10z"),
      drawRect(-21, 112, 42, 32),
      drawRect(-65, 118, 34, 26),
      drawRect(31, 118, 34, 26),
    ),
    fillPaths(
      "glow",
      drawCopies("-62,82 -47,82 38,88 53,88", "h10v13h-10z"),
      drawCopies("-62,122 -47,122 34,122 49,122", "h13v18h-13z"),
      drawRect(-18, 120, 22, 18),
      drawRect(7, 120, 11, 24),
    ),
    ...drawAwnings("accent", 102, 5, -25),
    fillPaths("gold", drawRect(-66, 106, 36, 9, 2), drawRect(22, 54, 12, 36, 3)),
    fillPaths("accent", drawRect(30, 106, 36, 9, 2), drawRect(-35, 58, 12, 36, 3)),
    strokePaths(
      "foam",
      1.5,
      drawCopies("-31.5,64 25.5,60", "h5v5h-5zm0 10h5v5m-5 5v5h5"),
      "M-59 110.5h22M37 110.5h22",
    ),
  ];
}

export function drawNeighborhood(): Layer[] {
  return [
    ...drawStreet(),
    ...drawTrees([-84, 144, 1.3], [92, 144, 1.2]),
    fillPaths("gold", drawRect(-22, 62, 42, 80), drawRect(116, 100, 44, 44)),
    fillPaths("accent", drawRect(-62, 88, 46, 58), "M-27 63L-1 42l26 21z"),
    fillPaths(
      "wall",
      drawRect(2, 108, 58, 38),
      drawRect(-65, 84, 52, 5),
      drawRect(-160, 104, 46, 40),
    ),
    fillPaths(
      "ink",
      drawRoof(31, 110, 82, 18),
      drawRoof(-137, 106, 68, 15),
      "M111 101l27-19 27 19z",
      drawArch(-28, 146, 13, 24),
      drawCopies("-13,70 3,70 124,110 144,110 -152,116 -132,116", "h9v12h-9z"),
      drawRect(9, 118, 28, 18),
    ),
    fillPaths(
      "glow",
      drawCopies("-55,97 -35,97 -55,122", "h12v14h-12z"),
      drawRow(11, 24, 2, 120, "h11v14h-11z"),
    ),
    fillPaths(
      "trim",
      drawRect(42, 118, 12, 28),
      drawCopies("-57,110 -37,110 -57,135", "h16v4h-16z"),
    ),
    strokePaths(
      "ink",
      1.5,
      drawCircle(-10, 149, 6),
      drawCircle(12, 149, 6),
      "M-10 149l6-10h12l-8 10zM12 149l-5-14h4M0 149l-5-13h-2",
    ),
  ];
}

export function drawCafeTerrace(): Layer[] {
  return [
    ...drawStreet(),
    ...drawTrees([-74, 144, 1.2], [144, 144, 1.1], [-146, 144, 0.9]),
    fillPaths("wall", drawRect(-50, 72, 100, 74)),
    fillPaths(
      "ink",
      drawRect(-54, 68, 108, 5),
      drawCircle(0, 62, 21),
      drawRect(-43, 100, 56, 36),
      drawRect(20, 100, 23, 46),
    ),
    fillPaths("glow", drawRow(-40, -14, 2, 102, "h24v31h-24z"), drawRect(23, 102, 17, 26)),
    ...drawAwnings("trim", 89, 11, -55),
    fillPaths("foam", "M-11 59H8q0 14-9.5 14T-11 59z"),
    strokePaths("foam", 1.8, "M8 61c8 0 6 8-2 7", drawRow(-5, 2, 2, 55, "c-3-3 3-4 0-7")),
    strokePaths("ink", 2, "M88 104v46M76 132h24M66 126v24m0-10h9v10M110 126v24m0-10h-9v10"),
    fillPaths("accent", "M62 110q26-28 52 0z", drawCopies("-34,126 -8,126", "h10q0 7-5 7t-5-7z")),
    fillPaths("wood", drawRect(-46, 140, 62, 9, 2)),
    fillPaths(
      "foliage",
      repeatShape(-40, 10, 6, (x) => drawArch(x, 141, 11, 6)),
    ),
  ];
}
