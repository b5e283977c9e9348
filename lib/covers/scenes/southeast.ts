import { drawSkyline } from "@/lib/covers/buildings";
import { fillPaths, type Layer, strokePaths } from "@/lib/covers/layers";
import type { CoverColorRole } from "@/lib/covers/palettes";
import {
  drawBackdrop,
  drawBand,
  drawBirds,
  drawPines,
  drawSea,
  drawSky,
  drawWater,
} from "@/lib/covers/scenery";
import {
  drawCircle,
  drawCopies,
  drawRing,
  drawRow,
  formatPath,
  repeatShape,
} from "@/lib/covers/shapes";

export function drawGwanganBridge(): Layer[] {
  const hangers = repeatShape(-32, 32, 9, (x) => formatPath`M${x} 108V${94 - (x * x) / 42}`);
  const drawBurst = (centerX: number, centerY: number, radius: number): string =>
    drawRing(
      0,
      0,
      radius,
      12,
      (x, y) => formatPath`M${centerX + x / 2} ${centerY + y / 2}l${x / 2} ${y / 2}`,
    );
  return [
    ...drawBackdrop(58),
    ...drawSkyline(
      "ink",
      126,
      [84, 76, 16],
      [104, 62, 18],
      [126, 72, 16],
      [146, 88, 20],
      [-160, 92, 20],
      [-136, 84, 18],
    ),
    ...drawWater(124),
    strokePaths("blossom", 1.5, drawBurst(-6, 42, 18), drawBurst(-112, 52, 12)),
    strokePaths("gold", 1.5, drawBurst(-56, 28, 11), drawBurst(-6, 42, 7)),
    strokePaths(
      "foam",
      0.8,
      hangers,
      "M-52 71v37M-62 82v26M-72 91v17M-84 99v9M52 71v37M62 82v26M72 91v17M84 99v9",
    ),
    strokePaths("glow", 1.8, "M-112 108Q-70 102-40 56Q0 132 40 56Q70 102 112 108"),
    fillPaths(
      "foam",
      drawCopies("-46,54 34,54", "h3v78h-3zm9 0h3v78h-3zm-9 4h12v3h-12zm0 22h12v3h-12z"),
      drawBand(107, 3),
      drawBand(115, 2.5),
      drawCopies("-150,116 -112,116 108,116 146,116", "h4v14h-4z"),
    ),
    strokePaths("blossom", 1.2, drawRow(-172, 164, 43, 115, "l4-5 4 5")),
    strokePaths(
      "glow",
      1.8,
      drawCopies("-50,137 30,137", "h20m-17 6h14m-11 6h8"),
      "M-8 134h16M-5 141h10",
    ),
  ];
}

export function drawGamcheon(): Layer[] {
  const drawTerrace = (
    firstX: number,
    count: number,
    top: number,
    roles: CoverColorRole[],
  ): Layer[] => {
    const drawHouses = (relativePath: string, roleIndex?: number): string =>
      repeatShape(firstX, firstX + (count - 1) * 30, count, (x, index) =>
        roleIndex === undefined || index % roles.length === roleIndex
          ? formatPath`M${x} ${top + ((index * 5) % 9)}` + relativePath
          : "",
      );
    return [
      ...roles.map((role, roleIndex) => fillPaths(role, drawHouses("h27v34h-27z", roleIndex))),
      fillPaths("ink", drawHouses("m-2 0l4-4h23l4 4zm7 6h6v7h-6zm11 0h6v7h-6z")),
    ];
  };
  return [
    ...drawBackdrop(62),
    fillPaths("foliage", "M-172 150C-100 120-70 56-14 56S100 120 172 150v10H-172z"),
    ...drawTerrace(-44, 2, 54, ["wall", "blossom"]),
    ...drawTerrace(-62, 4, 79, ["gold", "water", "accent"]),
    ...drawTerrace(-104, 7, 104, ["trim", "blossom", "wall"]),
    ...drawTerrace(-150, 10, 131, ["water", "wall", "accent", "gold"]),
  ];
}

export function drawWhale(): Layer[] {
  return [
    ...drawSky(),
    ...drawSea(112),
    fillPaths(
      "ink",
      "M-66 98C-66 58-6 58 16 88c12 16 28 14 30-4q-14-4-16-20q14 0 21 10q8-10 22-8q-2 16-16 19C58 124 22 134-16 134c-30 0-50-12-50-36z",
    ),
    fillPaths(
      "foam",
      "M-65 105C-40 118-10 106 18 130q-16 4-34 4c-26 0-45-9-49-29z",
      drawCircle(-34, 97, 2.6),
    ),
    strokePaths("water", 1, "M-56 116q26 8 50 4M-46 124q22 5 48 2"),
    fillPaths("ink", "M-18 110l16-2q8 14 6 26q-16-6-22-24z"),
    strokePaths("foam", 3, "M-32 64q0-24-16-22M-32 64q0-26 16-24M-32 60V34M-55 48h.1M-9 46h.1"),
    fillPaths("deepWater", "M-172 136H-80q10-8 20-2t20 0 20 0 20 0 20 0 20 0 20 2H172v24H-172z"),
    strokePaths(
      "foam",
      2.5,
      "M-80 136q10-8 20-2t20 0 20 0 20 0 20 0 20 0 20 2M-30 150h22M20 148h14",
    ),
    drawBirds("100,64 116,74"),
  ];
}

export function drawDaewangam(): Layer[] {
  return [
    ...drawSky(),
    ...drawSea(96),
    drawPines([-66, 102, 1.1], [-116, 100, 1.3]),
    fillPaths(
      "rock",
      "M-172 96l116 4 18 8 10 36H-172zM2 140l6-40 12-8 4-22 14-8 12 12 2 18 12 6 12 42zM96 134l8-18 12 4 8 14z",
    ),
    fillPaths(
      "rockShade",
      "M38 62l12 12 2 18 12 6 12 42H44l-8-36 4-16zM20 92l4 48H14zM-56 100l18 8 10 36h-26l4-22zM-100 110l12 34h-24z",
    ),
    strokePaths("foam", 3, "M-44 106q28-14 56-4M-172 145H-22M-2 141h84M92 135h36"),
    strokePaths(
      "accent",
      1.6,
      "M-44 97q28-14 56-4",
      drawCopies("-44,97 -33,93 -22,90 -11,89 0,90 12,93", "v8"),
    ),
    drawBirds("-20,48 -4,58"),
  ];
}
