import { fillPaths, type Layer, strokePaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawMeadow, drawTrees } from "@/lib/covers/scenery";
import {
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRow,
  repeatShape,
} from "@/lib/covers/shapes";

export function drawAirport(): Layer[] {
  return [
    ...drawBackdrop(88),
    fillPaths("stone", drawBand(144), "M50 144l2-40h8l2 40z"),
    fillPaths("ink", "M-130 146v-18q80-18 166 0v18z", "M43 94h26l-4 12H47z", drawBand(151)),
    fillPaths(
      "glow",
      drawRow(-124, 20, 13, 131, "h9v11h-9z"),
      drawRect(48, 97, 16, 4),
      drawRow(-164, 150, 12, 155, "h14v1.5h-14z"),
    ),
    strokePaths("foam", 4, "M-134 127q84-20 174 0M44 92h24"),
    fillPaths("accent", "M-52 82L-68 58l10-2 24 20z"),
    fillPaths("stone", "M-4 66l-26-20 10-3 38 16z"),
    fillPaths("foam", "M-58 82L30 53c20-6 34 2 14 12L-26 90q-20 4-32-8z"),
    fillPaths("trim", "M-8 76l24-8-24 36-11 3z"),
    strokePaths(
      "ink",
      2.5,
      drawCopies("-30,80 -22,77.3 -14,74.6 -6,72 2,69.3 10,66.6 18,64", "h.1"),
      "M37 56l7-1",
    ),
  ];
}

export function drawTrain(): Layer[] {
  return [
    ...drawBackdrop(50),
    drawMeadow(140),
    fillPaths(
      "stone",
      drawBand(118, 8),
      drawRow(-176, 132, 8, 125, "h44v35h-5v-13a17 17 0 0 0-34 0v13h-5z"),
    ),
    fillPaths(
      "ink",
      drawBand(116, 3),
      repeatShape(-160, 40, 11, (x) => drawCircle(x, 112, 4.5)),
    ),
    strokePaths("ink", 1.5, "M-42 78l9-7-9-6m-6 0h14"),
    fillPaths("foam", "M-172 78H0c28 0 52 14 68 26q4 8-8 8H-172z"),
    fillPaths("deepWater", "M-172 100H62l6 4 1 3H-172z"),
    fillPaths("ink", drawRow(-166, -22, 9, 85, "h13v9h-13z"), "M10 84q18 1 36 11H18q-8-2-8-11z"),
    fillPaths("gold", drawEllipse(58, 103, 4, 2)),
    ...drawTrees([118, 168, 1.2]),
  ];
}

export function drawCoach(): Layer[] {
  return [
    ...drawBackdrop(54),
    drawMeadow(120),
    ...drawTrees([-98, 132, 1.2], [104, 132, 1], [150, 132, 1.2]),
    fillPaths("rockShade", drawBand(134)),
    fillPaths(
      "foam",
      "M-58 80H50q14 0 16 26v22q0 6-6 6H-60q-6 0-6-6V88q0-8 8-8z",
      drawRect(-34, 75, 44, 6, 3),
      drawRow(-164, 146, 9, 151, "h20v2h-20z"),
    ),
    fillPaths("accent", "M-66 114H20l16 20h-96q-6 0-6-6z"),
    fillPaths(
      "ink",
      drawRow(-60, 20, 5, 87, "h17v19h-17z"),
      "M42 87h9q9 2 11 26H42z",
      drawCircle(-38, 134, 10),
      drawCircle(38, 134, 10),
    ),
    fillPaths("stone", drawCircle(-38, 134, 4.5), drawCircle(38, 134, 4.5)),
    fillPaths("gold", drawRect(59, 120, 7, 5, 2), drawRect(-66, 111, 86, 3)),
  ];
}

export function drawLuggage(): Layer[] {
  return [
    ...drawBackdrop(78),
    fillPaths("stone", drawBand(130)),
    ...drawTrees([-112, 136, 1.1], [116, 136, 1.2]),
    strokePaths("ink", 3.5, "M-36 74V42h24v32M46 104V34M24 104q0-11 12-11t12 11"),
    fillPaths("ink", drawCircle(-42, 148, 4.5), drawCircle(-6, 148, 4.5)),
    fillPaths("accent", drawRect(-52, 70, 56, 76, 9)),
    strokePaths("wall", 2, drawRow(-38, -10, 3, 84, "v48")),
    fillPaths("gold", drawRect(8, 104, 56, 46, 7)),
    fillPaths("wood", drawCopies("17,104 50,104", "h5v46h-5z")),
    fillPaths("trim", "M22 40h42l10 11-10 11H22z"),
    strokePaths("foam", 2.5, "M32 51h26m-6-5l6 5-6 5"),
  ];
}
