import { fillPaths, type Layer, tintPaths } from "@/lib/covers/layers";
import type { CoverColorRole } from "@/lib/covers/palettes";
import { drawBand } from "@/lib/covers/scenery";
import { drawCopies, drawEllipse } from "@/lib/covers/shapes";

export function drawTable(): Layer[] {
  return [
    fillPaths("wood", drawBand(122)),
    tintPaths(
      "ink",
      0.22,
      drawBand(122, 3),
      drawEllipse(0, 148, 54, 6),
      drawEllipse(-108, 146, 22, 3),
      drawEllipse(108, 146, 22, 3),
    ),
  ];
}

export function drawSideDishes(leftRole: CoverColorRole, rightRole: CoverColorRole): Layer[] {
  const portion = "a7 7 0 0 1 9-7a8 8 0 0 1 15 0a7 7 0 0 1 9 7z";
  return [
    fillPaths(leftRole, drawCopies("-124.5,133", portion)),
    fillPaths(rightRole, drawCopies("91.5,133", portion)),
    fillPaths("wall", drawCopies("-130,132 86,132", "h44q-3 14-15 14h-14q-12 0-15-14z")),
  ];
}
