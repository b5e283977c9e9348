import { drawHalls, drawPavilion } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths } from "@/lib/covers/layers";
import {
  drawBackdrop,
  drawBand,
  drawBirds,
  drawPines,
  drawSea,
  drawSky,
  drawTrees,
  drawWater,
} from "@/lib/covers/scenery";
import { drawCircle, drawCopies, drawRect, drawRow, repeatShape } from "@/lib/covers/shapes";

export function drawNaksansa(): Layer[] {
  return [
    ...drawSky(52, 92, 19),
    ...drawSea(104),
    strokePaths("sun", 2, "M38 110h28M44 117h20M48 124h12"),
    drawPines([-62, 108, 1.6], [-122, 108, 1.1]),
    fillPaths("rock", "M-172 106H22l8 16-6 12 16 26H-172z"),
    fillPaths(
      "rockShade",
      "M4 106h18l8 16-6 12 16 26H0l8-24zM-50 116l12 44h-26zM-112 116l14 44h-22zM50 156l8-12 10 4 4 8z",
    ),
    fillPaths("foliage", "M-172 102H16q10 2 8 10q-14 6-26 1q-16 10-34 2q-22 10-44 1q-50 12-84 0z"),
    ...drawPavilion(-12, 104),
    drawBirds("34,44 50,54"),
  ];
}

export function drawGyeongpo(): Layer[] {
  return [
    ...drawBackdrop(66),
    ...drawWater(116),
    fillPaths("ground", "M-172 114H-70q70-18 140 0l14 10q-130 10-256 2z"),
    ...drawTrees([-66, 120, 1.3], [-118, 122, 1.1], [66, 122, 0.9], [-156, 122, 0.9]),
    ...drawHalls("accent", [0, 108, 72, 28, 5]),
    fillPaths("wall", drawRect(-44, 107, 88, 5), drawRow(-40, 35, 6, 112, "h5v9h-5z")),
    strokePaths("accent", 1.5, "M-42 100h84", drawRow(-42, 42, 13, 100, "v6")),
    strokePaths("sun", 2.5, "M42 134h28M46 141h20M51 148h10"),
    strokePaths(
      "blossom",
      3,
      drawCopies("-48,48 -30,38 -60,140 -34,146 -10,138 14,44 96,80", "l1.5-1"),
    ),
  ];
}

export function drawJeongdongjin(): Layer[] {
  return [
    ...drawSky(18, 80, 28),
    ...drawSea(90),
    strokePaths("sun", 2.2, "M-6 95h48M2 101h32M10 107h16"),
    fillPaths("sand", drawBand(136)),
    drawPines([-50, 138, 1.9], [122, 140, 1.2]),
    fillPaths(
      "ink",
      drawBand(148, 2.5),
      drawRow(-170, 166, 29, 150, "h5v3h-5z"),
      repeatShape(-150, 46, 9, (x) => drawCircle(x, 144, 4)),
    ),
    fillPaths("foam", drawRect(-166, 116, 106, 27, 4), "M-57 116H42q16 2 20 20v7H-57z"),
    fillPaths("accent", drawRect(-166, 135, 106, 5), drawRect(-57, 135, 119, 5)),
    fillPaths(
      "ink",
      drawRow(-158, -80, 5, 121, "h13v9h-13z"),
      drawRow(-50, 22, 5, 121, "h13v9h-13z"),
      "M41 121q10 1 14 9H41z",
    ),
    drawBirds("44,38 58,48"),
  ];
}

export function drawUlsanbawi(): Layer[] {
  return [
    ...drawBackdrop(74),
    fillPaths(
      "rock",
      "M-92 130l14-38q6-8 12-2l4-20q8-10 15-2l4-14q9-10 17 0l3 6 4-16q10-10 19 0l4 14q8-12 17-2l4 14q8-8 15 0l5 14q10-6 15 4l6 10q8-2 10 6l14 26z",
    ),
    fillPaths(
      "rockShade",
      "M-66 90l4 40h-10zM-47 68l5 62h-13zM-30 51l7 9 2 70h-12l4-40zM-6 40l6 4 4 14 2 72H-8l5-50zM16 52l5 4 4 14 3 60H14l5-44zM36 67l4 3 5 14 4 46H36l3-34zM60 88l6 10 4 32H56z",
    ),
    fillPaths("foliageLight", "M-172 134q60-22 100-16t72-4 72 4 100 14v28H-172z"),
    fillPaths(
      "foliage",
      drawBand(144),
      repeatShape(-168, 168, 19, (x, index) => drawCircle(x, 142 - (index % 3) * 3, 13)),
    ),
    fillPaths("ink", "M-172 148q80-6 160 6t184-6v12H-172z"),
    drawPines([-66, 154, 0.85], [108, 156, 1.2], [-130, 150, 1.2]),
  ];
}
