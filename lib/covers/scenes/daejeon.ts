import { drawCity } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawTrees, drawWater } from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRow,
  drawSparkle,
  formatPath,
  repeatShape,
} from "@/lib/covers/shapes";

export function drawExpoBridge(): Layer[] {
  const drawHangers = (centerX: number): string =>
    repeatShape(-32, 32, 9, (x) => formatPath`M${centerX + x} 118V${54 + (x * x) / 30}`);
  return [
    ...drawBackdrop(68),
    ...drawTrees([-112, 124, 1], [116, 124, 1.1], [-152, 124, 0.8]),
    ...drawWater(124),
    strokePaths("foam", 1, drawHangers(-24), drawHangers(24)),
    strokePaths("deepWater", 6, "M-22 124Q24-16 70 124"),
    strokePaths("accent", 6, "M-70 124Q-24-16 22 124"),
    fillPaths(
      "wall",
      drawBand(116, 6),
      drawCopies("-76,122 -28,122 16,122 64,122 -140,122 128,122", "h12v12h-12z"),
    ),
    fillPaths("ink", drawBand(121, 2)),
    { ...strokePaths("foam", 3, "M-68 138q44 34 88 0M-20 138q44 34 88 0"), opacity: 0.3 },
  ];
}

export function drawHanbitTower(): Layer[] {
  return [
    ...drawBackdrop(78),
    ...drawCity("ink", 142),
    fillPaths("ground", drawBand(140)),
    tintPaths("glow", 0.4, drawEllipse(0, 148, 56, 8)),
    fillPaths("wall", "M-22 148Q-10 120-9 88H9q1 32 13 60z"),
    fillPaths("foam", "M-8 76L0 16l8 60z", drawEllipse(0, 82, 30, 10), drawEllipse(0, 58, 10, 3)),
    tintPaths("ink", 0.18, "M0 16l8 57H1zM2 92h7q1 28 13 56H8z"),
    fillPaths("trim", drawRect(-28, 79, 56, 6, 3)),
    strokePaths("glow", 2.5, drawRow(-22, 22, 8, 82, "h.1")),
    fillPaths("accent", drawArch(0, 148, 12, 16), drawCircle(0, 16, 2)),
    fillPaths("gold", drawSparkle(-36, 52, 7), drawSparkle(30, 62, 4)),
  ];
}
