import { drawPavilion } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import {
  drawBackdrop,
  drawBand,
  drawBirds,
  drawFir,
  drawMeadow,
  drawTrees,
  drawWater,
} from "@/lib/covers/scenery";
import {
  drawArch,
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRing,
  formatPath,
  repeatShape,
} from "@/lib/covers/shapes";

function drawLawn(): Layer[] {
  return [...drawBackdrop(64), drawMeadow(118)];
}

function drawBlooms(y: number, radius: number, count: number): string {
  return repeatShape(-164, 164, count, (x, index) =>
    drawRing(
      x,
      y + (index % 2) * radius * 1.5,
      radius,
      5,
      (petalX, petalY) => formatPath`M${petalX} ${petalY}h.1`,
    ),
  );
}

export function drawPark(): Layer[] {
  return [
    ...drawLawn(),
    fillPaths("sand", "M22 118h10C14 130 70 136 78 160H22C34 140-4 130 22 118z"),
    tintPaths("ink", 0.14, drawEllipse(-26, 145, 42, 5)),
    ...drawTrees([-36, 142, 2.1], [56, 128, 1], [-116, 132, 1.1], [112, 146, 1.4], [156, 128, 0.8]),
    strokePaths("ink", 2, "M-18 126v22M10 126v22"),
    strokePaths("accent", 3.5, "M-22 127h36M-22 132.5h36M-24 140h40"),
    strokePaths("foam", 3, drawCopies("-66,150 -58,155 -90,144 -134,152 88,152 140,150", "h.1")),
    drawBirds("10,44 22,54"),
  ];
}

export function drawPicnic(): Layer[] {
  return [
    ...drawLawn(),
    ...drawTrees([58, 134, 1.5], [-96, 130, 1.1], [-146, 138, 1.3], [132, 130, 1]),
    fillPaths("foam", "M-44 130h66l20 24H-64z"),
    tintPaths("accent", 0.5, "M-35 130h10l-9 24h-15zM-16 130h10l3 24h-16zM3 130h10l14 24H12z"),
    tintPaths("accent", 0.5, "M-47 134h72l4 5h-80zM-56 144h90l4 5h-98z"),
    strokePaths("ink", 2, "M-24 120c0-20 24-20 24 0"),
    fillPaths("wood", "M-30 119H6l-4 21h-28z"),
    fillPaths("wall", "M-31 117H7v4h-8l-11 9-11-9h-8z"),
    strokePaths("foam", 1, "M-28 68c-4 18-26 10-22 26s-10 18-10 30"),
    fillPaths("accent", "M-16 22l12 25-24 21-10-31z", drawCircle(16, 141, 5)),
    fillPaths(
      "gold",
      "M-16 22l-5 20-17-5zM-21 42l17 5-24 21z",
      drawCopies("-42,78 -55,92", "l10 5v-6l-10 7z"),
      drawCircle(-40, 143, 5),
    ),
  ];
}

export function drawForest(): Layer[] {
  return [
    ...drawLawn(),
    fillPaths(
      "foliageLight",
      repeatShape(-160, 160, 14, (x, index) => drawFir(x, 126, 44 + (index % 3) * 8)),
    ),
    fillPaths("sand", "M-2 120h6C-4 134 30 140 26 160H-22C2 142-18 134-2 120z"),
    fillPaths(
      "foliage",
      drawFir(-32, 140, 96),
      drawFir(36, 138, 78),
      drawFir(-104, 140, 76),
      drawFir(112, 142, 88),
    ),
    fillPaths(
      "ink",
      drawFir(-62, 156, 74),
      drawFir(66, 158, 66),
      drawFir(-146, 158, 90),
      drawFir(152, 158, 70),
    ),
    drawBirds("-2,40 12,50"),
  ];
}

export function drawGarden(): Layer[] {
  return [
    ...drawBackdrop(),
    ...drawTrees([-60, 120, 1.2], [62, 120, 1], [-124, 120, 1], [126, 120, 1.3]),
    ...drawWater(118),
    fillPaths("ground", "M-56 124q8-14 56-14t56 14z", drawBand(116, 4)),
    ...drawPavilion(0, 114),
    fillPaths(
      "trim",
      drawCopies("-48,147 42,143 -4,152 -112,140 108,150 140,136", "l12-3a15 5 0 1 0 2 4z"),
    ),
    fillPaths(
      "blossom",
      drawCopies(
        "-50,146 40,142 106,149",
        "q-12-1-13-11q6 0 9 4q0-7 4-11q4 4 4 11q3-4 9-4q-1 10-13 11z",
      ),
    ),
    tintPaths("foam", 0.7, drawCopies("-50,146 40,142 106,149", "q-6-7 0-14q6 7 0 14z")),
  ];
}

export function drawFlowerField(): Layer[] {
  const glasshouse = "M-60 122v-18q0-16 18-16h14v-6a28 28 0 0 1 56 0v6h14q18 0 18 16v18z";
  return [
    ...drawLawn(),
    ...drawTrees([-94, 126, 1.1], [100, 126, 1.2], [150, 124, 0.8]),
    tintPaths("foam", 0.85, glasshouse),
    fillPaths(
      "ground",
      drawArch(-42, 122, 24, 20),
      drawArch(42, 122, 24, 24),
      drawArch(0, 122, 34, 42),
    ),
    strokePaths(
      "trim",
      1.6,
      glasshouse,
      "M-28 122V86h56v36M-60 104H60M-11 122V84q0-22 11-30q11 8 11 30v38M-44 89v33M44 89v33M-24 70h48M0 54v-7",
    ),
    strokePaths("gold", 3, drawBlooms(127, 2, 21)),
    fillPaths("trim", "M-172 140q86-8 172-2t172-2v24H-172z"),
    strokePaths("foam", 5.5, drawBlooms(143, 4.5, 15)),
    strokePaths(
      "gold",
      5,
      repeatShape(-164, 164, 15, (x, index) => formatPath`M${x} ${143 + (index % 2) * 6.75}h.1`),
    ),
  ];
}

export function drawWaterside(): Layer[] {
  return [
    ...drawBackdrop(54),
    ...drawWater(112),
    fillPaths(
      "ground",
      "M-172 108H-30c-30 10-10 20-36 30s-30 14-34 22h-72zM172 108v52h-66c-6-14-30-16-44-26s0-18-30-26z",
    ),
    ...drawTrees([-66, 114, 1.2], [72, 114, 1], [-122, 140, 1.4], [128, 142, 1.3]),
    tintPaths("foam", 0.25, "M-50 132h20q30 32 60 0h20q-50 50-100 0z"),
    fillPaths("wall", "M-76 132v-12Q0 68 76 120v12H30a30 27 0 0 0-60 0z"),
    strokePaths("stone", 4, "M-32 130a32 27 0 0 1 64 0"),
    strokePaths(
      "accent",
      2.2,
      "M-74 110Q0 59 74 110",
      drawCopies("-74,109 -56,98 -38,90 -19,85 0,83 19,85 38,90 56,98 74,109", "v10"),
    ),
  ];
}

export function drawLake(): Layer[] {
  return [
    ...drawBackdrop(52),
    ...drawTrees([-72, 112, 0.9], [-110, 112, 0.7], [92, 112, 0.8], [140, 112, 1]),
    ...drawWater(110),
    tintPaths("foam", 0.3, drawEllipse(0, 141, 48, 5)),
    fillPaths("foam", "M-2 48v74h-38q24-32 38-74z"),
    fillPaths("gold", "M3 58q30 26 30 64H3z"),
    fillPaths("accent", "M-42 126h84q-6 14-20 14h-46q-12 0-18-14zM1 40l14 4-14 5z"),
    strokePaths(
      "ink",
      1.5,
      "M0 40v85",
      drawCopies("-68,160 66,162 -124,162 118,160", "q0-14-5-26m8 26q0-20 3-32m0 32q2-10 8-18"),
    ),
    strokePaths("wood", 4, drawCopies("-73,134 61,136 -129,136 113,134", "l-2-6m13 0l1-7")),
  ];
}
