import { drawCity, drawHalls, drawRoof, drawSkyline } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawBackdrop, drawBand, drawTrees, drawWater } from "@/lib/covers/scenery";
import { drawArch, drawCopies, drawRect, drawRow, repeatShape } from "@/lib/covers/shapes";

export function drawHwaseong(): Layer[] {
  return [
    ...drawBackdrop(62),
    ...drawTrees([-112, 128, 1.1], [120, 128, 1.1]),
    fillPaths(
      "stone",
      drawBand(120),
      drawRow(-172, 160, 23, 113, "h12v8h-12z"),
      drawRect(-50, 98, 100, 24),
    ),
    ...drawHalls("accent", [0, 68, 56, 19, 3], [0, 99, 70, 19, 5]),
    fillPaths("ground", drawBand(146)),
    fillPaths(
      "wall",
      "M-56 114q56 10 112 0l3 34q-59 14-118 0z",
      drawCopies("-56,108 -39,110 -22,112 -6,112 10,112 27,110 44,108", "h12v10h-12z"),
    ),
    tintPaths("ink", 0.12, "M36 117l20-3 3 34-22 4z"),
    fillPaths(
      "ink",
      drawArch(0, 155, 22, 28),
      drawCopies("-46,124 -28,127 24,127 42,124", "h4v5h-4z"),
      drawCopies("-70,78 69,78 -144,78 146,78", "h1.4v36h-1.4z"),
    ),
    fillPaths("accent", drawCopies("-69,79 70,79 -143,79 147,79", "h11l-2 4 2 4-2 4 2 4h-11z")),
    fillPaths("gold", drawCopies("-69,82 70,82 -143,82 147,82", "h6v10h-6z")),
  ];
}

export function drawChinatown(): Layer[] {
  return [
    ...drawBackdrop(66),
    ...drawHalls("accent", [-122, 144, 56, 30, 3], [122, 144, 56, 30, 3]),
    fillPaths("stone", drawBand(143)),
    fillPaths(
      "accent",
      drawCopies("-28,66 20,66", "h8v80h-8z"),
      drawCopies("-60,92 53,92", "h7v54h-7z"),
      drawRect(-58, 104, 116, 4),
    ),
    fillPaths(
      "trim",
      drawRect(-32, 64, 64, 22),
      drawRect(-62, 90, 36, 10),
      drawRect(26, 90, 36, 10),
    ),
    fillPaths(
      "gold",
      drawRoof(0, 66, 98, 20),
      drawRoof(-47, 92, 56, 14),
      drawRoof(47, 92, 56, 14),
      drawRect(-16, 70, 32, 12, 1),
    ),
    fillPaths("ink", drawRow(-12, 6, 3, 73, "h6v6h-6z"), drawRect(-34, 65, 68, 2)),
    fillPaths("wall", drawCopies("-63,136 -30.5,136 17.5,136 50,136", "h13v14h-13z")),
    strokePaths("gold", 1.5, drawCopies("-41,108 41,108 -9,108 9,108", "v21")),
    fillPaths("accent", drawCopies("-41,112 41,112 -9,112 9,112", "a7 6 0 1 1-.1 0z")),
  ];
}

export function drawSongdo(): Layer[] {
  return [
    ...drawBackdrop(84),
    ...drawCity("ink", 128),
    ...drawSkyline("deepWater", 128, [-54, 62, 22], [42, 70, 22]),
    ...drawSkyline("ink", 128, [14, 56, 24]),
    fillPaths("foam", "M-26 128l5-94 24-12 6 106z"),
    fillPaths("water", "M3 22l6 106h-26z"),
    fillPaths(
      "foliageLight",
      repeatShape(-168, 168, 25, (x, index) => drawArch(x, 131, 17, 10 + (index % 3) * 2)),
    ),
    ...drawWater(130),
    fillPaths("gold", "M14 120a16 16 0 1 0 22 22a17 17 0 0 1-22-22z"),
    strokePaths("foam", 1.5, "M4 153h36M-30 138h20"),
  ];
}
