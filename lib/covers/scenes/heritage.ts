import { drawHalls } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawMeadow, drawPines, drawTrees } from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawRect,
  drawRing,
  drawRow,
  repeatShape,
} from "@/lib/covers/shapes";

export function drawHeritage(): Layer[] {
  return [
    ...drawBackdrop(),
    ...drawTrees([-50, 124, 1.6], [128, 124, 1.1], [-138, 124, 1]),
    drawPines([66, 120, 1.15]),
    fillPaths("ground", drawBand(138)),
    fillPaths("wall", drawBand(116, 24)),
    fillPaths(
      "stone",
      drawRow(-170, 160, 24, 126, "h11v5h-11zm7 7h11v5h-11z"),
      "M-24 140h48l14 20h-76z",
    ),
    fillPaths("ink", drawBand(112, 6)),
    ...drawHalls("accent", [0, 140, 66, 44, 3]),
    fillPaths(
      "wood",
      drawRect(-30, 108, 18, 31),
      drawRect(-9, 108, 18, 31),
      drawRect(12, 108, 18, 31),
    ),
    fillPaths(
      "wall",
      repeatShape(-21, 21, 3, (x) => drawCircle(x, 122, 7)),
      drawRect(-40, 139, 80, 5),
    ),
    fillPaths(
      "deepWater",
      repeatShape(-21, 21, 3, (x) => drawCircle(x, 122, 6)),
    ),
    fillPaths("accent", drawRow(-27, 15, 3, 122, "a6 6 0 0 1 12 0a3 3 0 0 0-6 0a3 3 0 0 1-6 0z")),
  ];
}

export function drawTomb(): Layer[] {
  return [
    ...drawBackdrop(52),
    drawPines([-56, 122, 1.3], [62, 122, 1.1], [-116, 128, 1], [124, 128, 1.2]),
    drawMeadow(120),
    fillPaths("foliageLight", "M-54 126C-44 66 44 66 54 126z"),
    tintPaths("ink", 0.14, "M4 81c24 1 45 16 50 45H28c2-20-8-38-24-45z"),
    tintPaths("ink", 0.3, drawRect(-54, 121, 108, 9)),
    fillPaths(
      "stone",
      drawRect(-56, 119, 112, 3),
      "M-14 140h28l14 20h-56z",
      drawRect(-12, 134, 24, 7),
    ),
    fillPaths(
      "wall",
      repeatShape(-54, 54, 9, (x) => drawArch(x, 130, 4, 16)),
      drawRect(-18, 130, 36, 6, 1),
      repeatShape(
        -64,
        64,
        2,
        (x) => drawArch(x, 154, 13, 23) + drawCircle(x, 128, 5) + drawRect(x - 4, 119, 8, 7, 1),
      ),
    ),
  ];
}

export function drawChurch(): Layer[] {
  return [
    ...drawBackdrop(70),
    drawMeadow(132),
    ...drawTrees([-64, 144, 1.1], [66, 144, 1], [-128, 142, 0.9], [130, 144, 1.2]),
    fillPaths("wood", "M-42 146v-32L0 84l42 30v32z"),
    strokePaths("ink", 4, "M-45 116L0 84l45 32"),
    fillPaths("accent", drawRect(-14, 64, 28, 82)),
    fillPaths(
      "wall",
      drawRect(-16, 63, 32, 3),
      drawRect(-16, 91, 32, 3),
      drawArch(0, 146, 20, 28),
      drawCircle(0, 105, 8),
      "M-18 146h36l12 14h-60z",
    ),
    fillPaths(
      "ink",
      "M-14 63L0 28l14 35z",
      "M-1 17h2v14h-2zM-4 20h8v2h-8z",
      drawArch(0, 146, 14, 24),
    ),
    fillPaths(
      "glow",
      drawArch(-5, 86, 6, 15),
      drawArch(5, 86, 6, 15),
      drawArch(-28, 136, 9, 20),
      drawArch(28, 136, 9, 20),
    ),
    fillPaths(
      "trim",
      drawRing(0, 105, 4, 6, (x, y) => drawCircle(x, y, 1.8)),
    ),
  ];
}
