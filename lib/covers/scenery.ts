import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawCircle, drawCopies, drawEllipse, drawRect, formatPath } from "@/lib/covers/shapes";

/**
 * Scenes are centered on x = 0. Every cover size shows the full height; a square shows only
 * x from -80 to 80, so the motif stays inside that range and scenery fills the rest.
 */
export const SCENE_BOUNDS = { x: -172, y: 0, width: 344, height: 160 };

type TreePosition = readonly [x: number, bottom: number, scale: number];

const STAR_POINTS =
  "-158,22 -140,48 -122,14 -101,36 -84,12 -70,44 -56,20 -38,34 -24,10 18,16 30,40 74,12 88,46 104,22 126,40 144,12 160,34";

export function drawBand(top: number, height = SCENE_BOUNDS.height - top): string {
  return drawRect(SCENE_BOUNDS.x, top, SCENE_BOUNDS.width, height);
}

export function drawSky(sunX = 56, sunY = 31, sunRadius = 15): Layer[] {
  return [
    strokePaths("star", 1.5, drawCopies(STAR_POINTS, "h.1")),
    tintPaths("sun", 0.22, drawCircle(sunX, sunY, sunRadius * 1.4)),
    fillPaths("sun", drawCircle(sunX, sunY, sunRadius)),
    tintPaths(
      "cloud",
      0.75,
      drawCopies(
        "-86,30 118,40 -158,44",
        "a5 5 0 0 1 5-6a9 9 0 0 1 17-3a6 6 0 0 1 9 3.5a4 4 0 0 1 5 5.5z",
      ),
    ),
  ];
}

export function drawRidges(top = 58): Layer[] {
  return [
    fillPaths(
      "farRidge",
      formatPath`M-172 ${top + 24}c20 0 32-22 54-22s30 18 48 18 34-20 60-20 44 22 70 22 34-18 56-18 36 20 56 14V160H-172z`,
    ),
    fillPaths(
      "nearRidge",
      formatPath`M-172 ${top + 40}c20 8 42-12 74-12s56 22 98 22 62-20 98-20 48 14 74 12V160H-172z`,
    ),
  ];
}

export function drawBackdrop(ridgeTop = 58): Layer[] {
  return [...drawSky(), ...drawRidges(ridgeTop)];
}

export function drawMeadow(top = 126): Layer {
  return fillPaths("ground", formatPath`M-172 ${top}q50 8 96 2t152-2 96-2V160H-172z`);
}

export function drawWater(top: number): Layer[] {
  const depth = SCENE_BOUNDS.height - top;
  const ripples = formatPath`M-150 ${top + depth * 0.2}h16m62 2h14m104-2h18m52 2h20M-118 ${top + depth * 0.72}h18m38 4h16m5 0h4m78-3h20m36 3h14m28-5h12`;
  return [
    fillPaths("water", drawBand(top)),
    fillPaths(
      "deepWater",
      formatPath`M-172 ${top + depth * 0.55}q43-7 86 0t86 0 86 0 86 0V160H-172z`,
    ),
    { ...strokePaths("foam", 1.4, ripples), opacity: 0.6 },
  ];
}

/** Two ridges that fall to an open horizon, and the water below it. */
export function drawSea(horizon: number): Layer[] {
  return [
    fillPaths(
      "farRidge",
      formatPath`M-172 ${horizon + 1}v-30c20-16 36-14 56-2s30-4 52 4 30 22 62 28zM84 ${horizon + 1}c22-4 30-20 50-20s24 8 38 6v14z`,
    ),
    fillPaths("nearRidge", formatPath`M-172 ${horizon + 1}v-14c24 2 36-12 58-9s40 19 74 23z`),
    ...drawWater(horizon),
  ];
}

export function drawBirds(points: string): Layer {
  return strokePaths("ink", 1.2, drawCopies(points, "q3-3 5.5 1q2.5-4 5.5-1"));
}

export function drawPines(...positions: TreePosition[]): Layer {
  const paths = positions.flatMap(([x, bottom, scale]) => [
    formatPath`M${x - 3 * scale} ${bottom}q${6 * scale} ${-20 * scale} ${scale} ${-40 * scale}h${3 * scale}q${6 * scale} ${20 * scale} ${scale} ${40 * scale}z`,
    drawEllipse(x, bottom - 42 * scale, 13 * scale, 5 * scale),
    drawEllipse(x - 9 * scale, bottom - 32 * scale, 12 * scale, 4 * scale),
    drawEllipse(x + 12 * scale, bottom - 26 * scale, 11 * scale, 3.8 * scale),
  ]);
  return fillPaths("ink", ...paths);
}

export function drawTrees(...positions: TreePosition[]): Layer[] {
  const crowns = positions.flatMap(([x, bottom, scale]) => [
    drawCircle(x, bottom - 33 * scale, 13 * scale),
    drawCircle(x - 10 * scale, bottom - 22 * scale, 10 * scale),
    drawCircle(x + 9 * scale, bottom - 23 * scale, 11 * scale),
  ]);
  const highlights = positions.flatMap(([x, bottom, scale]) => [
    drawCircle(x + 2.5 * scale, bottom - 35.5 * scale, 9 * scale),
    drawCircle(x + 11.5 * scale, bottom - 26 * scale, 6.5 * scale),
  ]);
  const trunks = positions.map(
    ([x, bottom, scale]) =>
      formatPath`M${x - 1.7 * scale} ${bottom}l${0.5 * scale} ${-14 * scale} ${-6 * scale} ${-9 * scale} ${7 * scale} ${6 * scale} ${5 * scale} ${-10 * scale} ${-3.5 * scale} ${13 * scale} ${0.5 * scale} ${14 * scale}z`,
  );
  return [
    fillPaths("foliage", ...crowns),
    fillPaths("foliageLight", ...highlights),
    fillPaths("ink", ...trunks),
  ];
}

export function drawFir(x: number, bottom: number, height: number): string {
  const unit = height / 20;
  return formatPath`M${x} ${bottom - height}l${3.5 * unit} ${6 * unit}h${-1.5 * unit}l${3 * unit} ${5.5 * unit}h${-1.8 * unit}l${3.3 * unit} ${6 * unit}H${x + 0.6 * unit}V${bottom}h${-1.2 * unit}v${-2.5 * unit}H${x - 6.5 * unit}l${3.3 * unit} ${-6 * unit}h${-1.8 * unit}l${3 * unit} ${-5.5 * unit}h${-1.5 * unit}z`;
}

export function drawSteam(points: string): Layer {
  return { ...strokePaths("foam", 3.2, drawCopies(points, "c-8-9 8-14 0-25")), opacity: 0.9 };
}
