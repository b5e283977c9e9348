import { fillPaths, tintPaths, strokePaths, type Layer } from "@/lib/covers/layers";
import { drawBand, drawBackdrop, drawWater, drawBirds, drawPines, drawTrees, drawFir } from "@/lib/covers/scenery";
import { drawRect, drawEllipse, drawCircle, repeatShape, drawRow, drawCopies } from "@/lib/covers/shapes";

export function drawMountain(): Layer[] {
  return [
    ...drawBackdrop(70),
    fillPaths("rockShade", "M-104 146l48-72 14 14 34-52 30 46 16-16 66 80z"),
    fillPaths("rock", "M-8 36l-4 28 10 16-12 22 6 44h-96l48-72 14 14zM38 66l-2 24-14-8z"),
    tintPaths("ink", 0.16, "M-56 74l14 14 10 50-22-30z"),
    fillPaths("foam", "M-8 36l15 23-9-4-6 9-6-8-9 3z"),
    fillPaths("foliage", "M-172 134c50-20 80-4 112-12s50 10 84 2 70-14 148 6v30H-172z", repeatShape(-30, 42, 5, (x, index) => drawFir(x, 132, 20 + (index % 2) * 7))),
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
    strokePaths("foam", 3, "M-13 56q-4 24-4 46M-4 55v24m0 10v40M5 60v46M13 56q3 14 3 28m1 10v34M-16 112v18M7 116v14"),
    fillPaths("foam", repeatShape(-26, 26, 6, (x, index) => drawCircle(x, 134 - (index % 2) * 2, 7)), drawEllipse(0, 139, 40, 4)),
    fillPaths("foliage", "M-64 64q0-20 18-16q14-12 28 4q-2 10-16 8q-14 10-30 4zM18 52q12-12 24-3q16-2 18 15q-14 4-22-4q-16 2-20-8z"),
    ...drawTrees([-76, 150, 1.3], [80, 150, 1.2], [-136, 146, 1.5], [140, 146, 1.4]),
    fillPaths("ink", "M-172 160v-18q80-4 124 10l6 8zM46 160l8-8q50-12 118-10v18z"),
  ];
}

export function drawViewpoint(): Layer[] {
  return [
    ...drawBackdrop(72),
    fillPaths("foliage", "M-172 130q60-16 130 0t214-6v36H-172z"),
    drawPines([-118, 146, 1.6], [132, 146, 1.2]),
    fillPaths("wood", drawBand(144), drawBand(116, 4), drawBand(130, 2), drawRow(-162, 158, 11, 112, "h4v34h-4z")),
    fillPaths("ink", drawRect(-4, 98, 8, 50), drawRect(-18, 146, 36, 6, 3)),
    strokePaths("ink", 4, "M-31 72v10q0 20 31 20t31-20V72"),
    fillPaths("foam", "M-26 66c0-30 52-30 52 0v10c0 26-52 26-52 0z"),
    fillPaths("ink", drawCircle(-12, 67, 10), drawCircle(12, 67, 10), drawRect(-6, 63, 12, 6)),
    fillPaths("water", drawCircle(-12, 67, 6.5), drawCircle(12, 67, 6.5)),
    strokePaths("foam", 1.5, drawCopies("-15,66 9,66", "q1-3 4-3")),
    fillPaths("accent", drawCircle(0, 85, 4)),
    drawBirds("-62,54 -50,44"),
  ];
}

export function drawCableCar(): Layer[] {
  return [
    ...drawBackdrop(80),
    fillPaths("rockShade", "M20 160l50-68 14 10 34-48 54 66v40z"),
    fillPaths("rock", "M118 54l-6 40 8 20-14 46H20l50-68 14 10z"),
    fillPaths("foliage", drawBand(152), repeatShape(-164, 164, 19, (x, index) => drawFir(x, 160, 28 + (index % 3) * 7))),
    strokePaths("ink", 1.4, "M-172 72L172 4"),
    strokePaths("ink", 4, "M-22 42l24-5M-10 40q8 12 0 26"),
    fillPaths("accent", drawRect(-42, 66, 64, 54, 13)),
    fillPaths("ink", drawRect(-30, 62, 40, 6, 3)),
    fillPaths("glow", drawRect(-36, 75, 15, 21, 4), drawRect(-18, 75, 16, 21, 3), drawRect(1, 75, 15, 21, 4)),
    fillPaths("foam", drawRect(-42, 102, 64, 4)),
  ];
}
