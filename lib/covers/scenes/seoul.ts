import { drawCity, drawHalls, drawSkyline } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawPines, drawWater } from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawCopies,
  drawRect,
  drawRow,
  repeatShape,
} from "@/lib/covers/shapes";

export function drawGwanghwamun(): Layer[] {
  return [
    ...drawBackdrop(),
    drawPines([-104, 128, 1], [106, 128, 0.85], [-150, 128, 0.7]),
    fillPaths("stone", drawBand(128)),
    fillPaths("ink", drawBand(124, 5)),
    ...drawHalls("accent", [0, 72, 62, 21, 3], [0, 108, 80, 22, 3]),
    fillPaths("wall", "M-56 108h112l5 52h-122z", drawRow(-56, 47, 9, 104.5, "h9v5h-9z")),
    strokePaths(
      "stone",
      1,
      "M-56 114h112M-53 126h9M-56 140h8M44 123h9M47 137h8M-19 121h8M12 124h8",
    ),
    fillPaths(
      "ink",
      drawArch(0, 160, 22, 38),
      drawArch(-32, 160, 19, 33),
      drawArch(32, 160, 19, 33),
      drawRect(-8, 52, 16, 7),
    ),
    fillPaths("gold", drawRow(-5.5, 2.5, 3, 54, "h3v3h-3z")),
  ];
}

export function drawSeoulTower(): Layer[] {
  return [
    ...drawBackdrop(72),
    fillPaths("foliage", "M-130 160C-70 150-50 116 0 116s70 34 130 44z"),
    fillPaths(
      "foam",
      "M-3.5 66h7l2.5 52h-12z",
      "M-2.5 50l1.7-34h1.6l1.7 34z",
      "M-8 47h16l4 6v13l-7 7h-10l-7-7v-13z",
      drawRect(-16, 113, 32, 8, 2),
    ),
    fillPaths("stone", "M1 73h3l2 40h-4z", "M-12 66h24l-7 7h-10z"),
    fillPaths("trim", drawRect(-12, 55, 24, 4), drawRect(-12, 61, 24, 2)),
    fillPaths(
      "accent",
      drawRect(-1.5, 22, 3, 6),
      drawRect(-2.2, 34, 4.4, 6),
      drawCircle(0, 15, 1.8),
    ),
    strokePaths(
      "glow",
      2,
      drawCopies("-10,117 -3,117 4,117 11,117 12,127 4,130 -5,132 -14,135 -10,141", "h.1"),
    ),
    fillPaths("ink", "M-100 160q50-22 100-12t100 12z"),
    ...drawCity("ink", 160),
  ];
}

export function drawLotteTower(): Layer[] {
  return [
    ...drawBackdrop(76),
    ...drawCity("ink", 140),
    ...drawSkyline("foliage", 140, [-42, 108, 20], [20, 116, 24]),
    fillPaths("foam", "M-16 140C-16 90-12 48-5 16l3 14h4l3-14C12 48 16 90 16 140z"),
    fillPaths("water", "M2 30l3-14C12 48 16 90 16 140H4z"),
    strokePaths("deepWater", 0.8, "M-1 31l-3 108M-9 48h18M-12 70h24M-14 92h28M-15 114h30"),
    ...drawWater(140),
    strokePaths("foam", 2, "M-13 145h26M-9 151h18M-5 156h10"),
    fillPaths(
      "blossom",
      repeatShape(-168, 168, 29, (x, index) => drawArch(x, 141, 14, 7 + (index % 3) * 2)),
    ),
  ];
}

export function drawDdp(): Layer[] {
  return [
    ...drawBackdrop(66),
    ...drawCity("ink", 136),
    ...drawSkyline("ink", 136, [-62, 48, 22], [-36, 58, 20], [30, 62, 20]),
    fillPaths("ground", drawBand(134)),
    fillPaths("glow", "M-52 136l6-26h70l10 26z"),
    fillPaths(
      "stone",
      "M-76 100C-60 76 50 76 72 104q12 20 4 32H28C18 112-14 116-34 122s-44-2-42-22z",
    ),
    fillPaths(
      "foam",
      "M-76 100C-74 78-40 72-8 76s64-2 78 22q6 10 6 18C50 122 34 98 0 102s-66 18-76-2z",
    ),
    strokePaths(
      "stone",
      0.8,
      "M-70 88C-30 92 10 76 66 93M-48 78q-10 14-4 31M-22 75q-8 14-4 30M6 77q6 10 4 24M34 79q10 12 8 32",
    ),
    strokePaths("trim", 2.5, "M-62 98C-34 102-6 84 30 95"),
    fillPaths("stone", "M-16 136h20l26 24h-64z"),
    strokePaths(
      "glow",
      3,
      drawRow(-164, -34, 14, 143, "h.1m-5 8h.1"),
      drawRow(30, 160, 14, 143, "h.1m5 8h.1"),
    ),
  ];
}
