import { drawPavilion } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import {
  drawBackdrop,
  drawBand,
  drawBirds,
  drawFir,
  drawMeadow,
  drawPines,
  drawTrees,
  drawWater,
} from "@/lib/covers/scenery";
import { drawCircle, drawEllipse, drawRect, drawRow, repeatShape } from "@/lib/covers/shapes";

export function drawMountain(): Layer[] {
  return [
    ...drawBackdrop(70),
    fillPaths("rockShade", "M-104 146l48-72 14 14 34-52 30 46 16-16 66 80z"),
    fillPaths("rock", "M-8 36l-4 28 10 16-12 22 6 44h-96l48-72 14 14zM38 66l-2 24-14-8z"),
    tintPaths("ink", 0.16, "M-56 74l14 14 10 50-22-30z"),
    fillPaths("foam", "M-8 36l15 23-9-4-6 9-6-8-9 3z"),
    fillPaths(
      "foliage",
      "M-172 134c50-20 80-4 112-12s50 10 84 2 70-14 148 6v30H-172z",
      repeatShape(-30, 42, 5, (x, index) => drawFir(x, 132, 20 + (index % 2) * 7)),
    ),
    fillPaths("ink", "M-172 146q70-14 150 2t194-6v18H-172z"),
    drawPines([-60, 148, 0.9], [70, 152, 0.75], [-126, 144, 1.1], [132, 150, 1.1]),
  ];
}

export function drawWaterfall(): Layer[] {
  return [
    ...drawBackdrop(44),
    fillPaths("rockShade", "M-130 136l30-46 30-10 14-26h108l16 28 32 10 30 44z"),
    fillPaths("rock", "M-56 54h34v82h-44l12-34-12-16zM26 54h26l6 34-14 14 6 34H26z"),
    ...drawWater(132),
    fillPaths("water", "M-18 52h36q6 20 6 84h-48q0-64 6-84z"),
    strokePaths(
      "foam",
      3,
      "M-13 56q-4 24-4 46M-4 55v24m0 10v40M5 60v46M13 56q3 14 3 28m1 10v34M-16 112v18M7 116v14",
    ),
    fillPaths(
      "foam",
      repeatShape(-26, 26, 6, (x, index) => drawCircle(x, 134 - (index % 2) * 2, 7)),
      drawEllipse(0, 139, 40, 4),
    ),
    fillPaths(
      "foliage",
      "M-64 64q0-20 18-16q14-12 28 4q-2 10-16 8q-14 10-30 4zM18 52q12-12 24-3q16-2 18 15q-14 4-22-4q-16 2-20-8z",
    ),
    ...drawTrees([-76, 150, 1.3], [80, 150, 1.2], [-136, 146, 1.5], [140, 146, 1.4]),
    fillPaths("ink", "M-172 160v-18q80-4 124 10l6 8zM46 160l8-8q50-12 118-10v18z"),
  ];
}

export function drawViewpoint(): Layer[] {
  return [
    ...drawBackdrop(78),
    fillPaths("foliage", "M-172 130q60-16 130 0t214-6v36H-172z"),
    drawPines([-118, 146, 1.6], [132, 146, 1.2]),
    fillPaths(
      "wood",
      drawBand(144),
      drawBand(116, 4),
      drawBand(130, 2),
      drawRow(-162, 158, 11, 112, "h4v34h-4z"),
    ),
    strokePaths("ink", 4, "M-4 80v20M-28 152l24-52 24 52M-4 100v48"),
    fillPaths("ink", "M-58 93l14-6 4 9-14 6z"),
    fillPaths("foam", "M-46 85l30-13 7 15-30 13z"),
    fillPaths("accent", "M-21 70l48-23 11 25-49 21z"),
    fillPaths("gold", "M24 46l8-3.5 13 29-8 3.5z", drawCircle(-4, 92, 6)),
    { ...strokePaths("foam", 2, "M-12 72l30-14"), opacity: 0.5 },
    drawBirds("-62,54 -50,44"),
  ];
}

export function drawCableCar(): Layer[] {
  return [
    ...drawBackdrop(80),
    fillPaths("rockShade", "M20 160l50-68 14 10 34-48 54 66v40z"),
    fillPaths("rock", "M118 54l-6 40 8 20-14 46H20l50-68 14 10z"),
    fillPaths(
      "foliage",
      drawBand(152),
      repeatShape(-164, 164, 19, (x, index) => drawFir(x, 160, 28 + (index % 3) * 7)),
    ),
    strokePaths("ink", 1.4, "M-172 72L172 4"),
    strokePaths("ink", 4, "M-22 42l24-5M-10 40q8 12 0 26"),
    fillPaths("accent", drawRect(-42, 66, 64, 54, 13)),
    fillPaths("ink", drawRect(-30, 62, 40, 6, 3)),
    fillPaths(
      "glow",
      drawRect(-36, 75, 15, 21, 4),
      drawRect(-18, 75, 16, 21, 3),
      drawRect(1, 75, 15, 21, 4),
    ),
    fillPaths("foam", drawRect(-42, 102, 64, 4)),
  ];
}

export function drawTrail(): Layer[] {
  return [
    ...drawBackdrop(62),
    fillPaths("foliage", "M-130 150C-70 128-44 46-10 46S50 120 130 146v14H-130z"),
    tintPaths("ink", 0.2, "M-10 46C24 46 50 120 130 146v14H30C36 120 14 60-10 46z"),
    strokePaths("sand", 2.5, "M-10 49c14 12-26 12-18 22s44 6 38 18-54 6-46 20 44 8 44 22"),
    drawMeadow(130),
    fillPaths("sand", "M2 126h12c4 14-22 18-8 34H-32c-4-18 34-22 34-34z"),
    fillPaths(
      "ink",
      drawRect(-11, 28, 1.6, 20),
      drawRect(35, 116, 3, 36),
      drawFir(-62, 154, 54),
      drawFir(-96, 146, 40),
      drawFir(-140, 156, 62),
      drawFir(74, 146, 40),
      drawFir(116, 156, 60),
      drawFir(150, 146, 42),
    ),
    fillPaths("accent", "M-9.5 28l16 5-16 5z"),
    fillPaths("wall", "M24 119h24l6 5-6 5H24zM48 132v9H26l-5-4.5 5-4.5z"),
    drawBirds("-62,56 -50,46"),
  ];
}

export function drawHilltop(): Layer[] {
  return [
    ...drawBackdrop(72),
    fillPaths("ground", "M-150 160C-80 146-66 94 0 94s80 52 150 66z"),
    tintPaths("ink", 0.14, "M20 95c50 10 66 52 130 65H60c0-26-14-52-40-65z"),
    ...drawPavilion(0, 96),
    fillPaths(
      "wall",
      repeatShape(100, 155, 9, (y, index) => drawRect(-8 - index * 1.5, y, 16 + index * 3, 4.5, 1)),
    ),
    drawPines([-58, 136, 1.1], [118, 160, 1.2]),
    ...drawTrees([56, 150, 0.9], [-112, 166, 1.1], [-152, 166, 0.8]),
    drawBirds("-46,40 -34,32"),
  ];
}

export function drawLookout(): Layer[] {
  return [
    ...drawBackdrop(74),
    drawBirds("-62,48 -46,60"),
    fillPaths("ground", "M-172 160v-14q100 4 132-14t80 0 132 12v16z"),
    ...drawTrees([-64, 152, 0.9], [66, 154, 1], [-122, 156, 1.2], [128, 156, 1.1]),
    strokePaths(
      "ink",
      3,
      "M-24 136l9-62M24 136l-9-62M-22 122l40-26H-18l40 26zM-18 96l33-22M18 96l-33-22",
    ),
    fillPaths("glow", drawRect(-22, 44, 44, 28)),
    strokePaths("wall", 2.5, "M-30 60h60", drawRow(-30, 30, 7, 60, "v12"), "M-22 44v16M22 44v16"),
    fillPaths("ink", drawRect(-34, 71, 68, 5, 2)),
    fillPaths("accent", "M-38 46L0 22l38 24z"),
  ];
}
