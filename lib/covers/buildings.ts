import { fillPaths, type Layer } from "@/lib/covers/layers";
import type { CoverColorRole } from "@/lib/covers/palettes";
import { drawRect, drawRow, formatPath, repeatShape } from "@/lib/covers/shapes";

type HallPosition = readonly [
  x: number,
  bottom: number,
  width: number,
  height: number,
  bayCount: number,
];
type BlockPosition = readonly [left: number, top: number, width: number];

const COLUMN_WIDTH_UNITS = 4.5;

/** A Korean tiled roof with upturned eaves; bottom is the lowest point of the eave line. */
export function drawRoof(x: number, bottom: number, width: number, height: number): string {
  const eave = width / 2;
  const ridge = width * 0.28;
  const top = bottom - height;
  const tipY = bottom - height * 0.42;
  return formatPath`M${x - eave} ${tipY}Q${x - ridge * 1.15} ${tipY + 1} ${x - ridge} ${top}Q${x} ${top + height * 0.24} ${x + ridge} ${top}Q${x + ridge * 1.15} ${tipY + 1} ${x + eave} ${tipY}Q${x + eave * 0.88} ${bottom} ${x + ridge} ${bottom}H${x - ridge}Q${x - eave * 0.88} ${bottom} ${x - eave} ${tipY}z`;
}

function drawBays([x, bottom, width, height, bayCount]: HallPosition): string {
  const pitch = (width - COLUMN_WIDTH_UNITS) / bayCount;
  const left = x - width / 2 + COLUMN_WIDTH_UNITS;
  return repeatShape(left, left + pitch * (bayCount - 1), bayCount, (bayLeft) =>
    drawRect(bayLeft, bottom - height + 6, pitch - COLUMN_WIDTH_UNITS, height - 8),
  );
}

/** Painted timber halls: columns, lit bays, a beam and a tiled roof. */
export function drawHalls(frameRole: CoverColorRole, ...halls: HallPosition[]): Layer[] {
  return [
    fillPaths(
      frameRole,
      ...halls.map(([x, bottom, width, height]) =>
        drawRect(x - width / 2, bottom - height, width, height),
      ),
    ),
    fillPaths("glow", ...halls.map(drawBays)),
    fillPaths(
      "trim",
      ...halls.map(
        ([x, bottom, width, height]) =>
          formatPath`M${x - width / 2 - 5} ${bottom - height - 2}h${width + 10}l-5 6h${-width}z`,
      ),
    ),
    fillPaths(
      "ink",
      ...halls.map(([x, bottom, width, height]) =>
        drawRoof(x, bottom - height, width * 1.25 + 24, 10 + width * 0.13),
      ),
    ),
  ];
}

/** An open hexagonal pavilion. */
export function drawPavilion(x: number, bottom: number): Layer[] {
  return [
    fillPaths(
      "accent",
      drawRow(x - 22, x + 18.5, 4, bottom - 32, "h3.5v28h-3.5z"),
      drawRect(x - 26, bottom - 13, 52, 2),
      drawRow(x - 26, x + 24.5, 9, bottom - 13, "h1.5v9h-1.5z"),
    ),
    fillPaths("wall", drawRect(x - 30, bottom - 5, 60, 6, 1)),
    fillPaths("trim", formatPath`M${x - 28} ${bottom - 36}h56l-5 7h-46z`),
    fillPaths(
      "ink",
      formatPath`M${x - 42} ${bottom - 43}q26 3 39-17l3-8 3 8q13 20 39 17q-6 10-24 10h-36q-18 0-24-10z`,
    ),
  ];
}

/** A grid of small windows with a regular subset left unlit. */
function drawWindows(left: number, top: number, width: number, height: number): string {
  const columnCount = Math.floor(width / 6);
  const rowCount = Math.floor(height / 8);
  return repeatShape(top + 4, top + height - 7, rowCount, (y, rowIndex) =>
    repeatShape(left + 3, left + width - 5.5, columnCount, (x, columnIndex) =>
      (rowIndex * 2 + columnIndex + top) % 3 === 0 ? "" : drawRect(x, y, 2.5, 3),
    ),
  );
}

export function drawSkyline(
  role: CoverColorRole,
  bottom: number,
  ...blocks: BlockPosition[]
): Layer[] {
  return [
    fillPaths(
      role,
      ...blocks.map(([left, top, width]) => drawRect(left, top, width, bottom - top)),
    ),
    fillPaths(
      "glow",
      ...blocks.map(([left, top, width]) => drawWindows(left, top, width, bottom - top)),
    ),
  ];
}

/** City blocks on both sides, leaving x from -44 to 44 to the motif. */
export function drawCity(role: CoverColorRole, bottom: number): Layer[] {
  const heights = [34, 48, 28, 42, 36, 24, 26, 40, 30, 50, 36, 44];
  const blocks = heights.map(
    (height, index): BlockPosition => [index * 21 + (index < 6 ? -170 : -80), bottom - height, 19],
  );
  return drawSkyline(role, bottom, ...blocks);
}
