import { fillPaths, type Layer, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawCircle, drawEllipse, drawRect, drawRow, drawSparkle } from "@/lib/covers/shapes";

type StateLayer = Layer<"primary" | "soft">;

function drawOutlined(...paths: string[]): StateLayer[] {
  return [fillPaths("soft", ...paths), strokePaths("primary", 2.5, ...paths)];
}

function drawShaded(...paths: string[]): StateLayer[] {
  return [...drawOutlined(...paths), tintPaths("primary", 0.22, ...paths)];
}

const STATE_PICTURES = {
  offline: (): StateLayer[] => [
    ...drawShaded("M-30 88a18 18 0 0 1-3-35.5a27 27 0 0 1 52-8a22 22 0 0 1 9 43.5z"),
    strokePaths(
      "primary",
      2.5,
      "M-22 63q5 5 10 0M2 63q5 5 10 0M-8 75h6M-26 96l-2 6M-12 96l-2 6M2 96l-2 6",
    ),
    fillPaths("soft", drawCircle(35, 86, 21)),
    fillPaths("primary", drawCircle(35, 86, 18)),
    strokePaths("soft", 2.2, "M24 83q11-10 22 0M29 88q6-5 12 0M35 94h.1M26 76l18 20"),
  ],
  error: (): StateLayer[] => [
    ...drawShaded("M-22 46h44c20 14 16 42-2 62h-40c-18-20-22-48-2-62z"),
    fillPaths(
      "primary",
      "M-28 38l2-8q20-13 44-9l5 7z",
      drawRect(-26, 42, 52, 6, 3),
      "M38 108l7-12 10 12z",
    ),
    strokePaths("primary", 2.5, "M8 48l-7 14 11 9-9 12 4 8M-25 66q-3 10 1 20M36 34l7-7M41 45l9-2"),
  ],
  search: (): StateLayer[] => [
    strokePaths("primary", 11, "M25 86l19 19"),
    ...drawShaded(drawCircle(-6, 56, 37)),
    ...drawOutlined(drawCircle(-6, 56, 29)),
    tintPaths("primary", 0.35, "M-10 68l16-16 14 16q-6 15-22 17z"),
    fillPaths("primary", "M-32 68l17-21 27 32a29 29 0 0 1-44-11z", drawCircle(4, 41, 5)),
  ],
  trips: (): StateLayer[] => [
    strokePaths("primary", 2.5, "M-28 48V24h20v24M38 108V28"),
    ...drawShaded(drawRect(-44, 46, 52, 56, 9)),
    strokePaths("primary", 2.5, drawRow(-30, -6, 3, 58, "v32")),
    fillPaths(
      "primary",
      drawCircle(-33, 106, 4),
      drawCircle(-3, 106, 4),
      drawRect(-31, 20, 26, 7, 3),
      "M22 34h32l8 8-8 8h-32z",
    ),
    ...drawOutlined("M54 57v14h-30l-7-7 7-7z"),
    strokePaths("soft", 2.5, "M29 42h20"),
  ],
  taxi: (): StateLayer[] => [
    fillPaths(
      "primary",
      drawRect(-12, 24, 24, 12, 4),
      drawRect(-39, 92, 16, 18, 4),
      drawRect(23, 92, 16, 18, 4),
      drawRect(-52, 57, 12, 7, 3),
      drawRect(40, 57, 12, 7, 3),
    ),
    ...drawOutlined("M-37 66l9-24q2-6 9-6h38q7 0 9 6l9 24z"),
    ...drawShaded(drawRect(-45, 64, 90, 34, 11)),
    ...drawOutlined(drawCircle(-30, 79, 6), drawCircle(30, 79, 6)),
    strokePaths("primary", 2.5, "M-12 83q12 9 24 0M-17 56l8-11M-7 56l4-5M8 63a8 8 0 0 1 16 0"),
  ],
  bookmarks: (): StateLayer[] => [
    ...drawShaded("M-48 38l48-10 14 68-48 10z"),
    ...drawOutlined(drawRect(-24, 24, 66, 84, 8)),
    tintPaths("primary", 0.35, "M-16 76l16-26 12 17 8-9 14 18z", drawCircle(-9, 40, 5)),
    fillPaths("primary", "M14 18h20v34l-10-8-10 8z"),
    strokePaths("primary", 2.5, "M-14 87h44M-14 96h26"),
  ],
  alarm: (): StateLayer[] => [
    fillPaths("primary", drawCircle(0, 95, 10), drawCircle(0, 24, 5)),
    ...drawShaded("M-34 90c8-10 9-18 9-36a25 26 0 0 1 50 0c0 18 1 26 9 36z"),
    fillPaths("primary", drawRect(-38, 85, 76, 8, 4)),
    strokePaths(
      "primary",
      2.5,
      "M-15 56q0-14 10-18M-36 36q-7 11-6 24M-46 31q-9 15-7 32M36 36q7 11 6 24M46 31q9 15 7 32",
    ),
  ],
  location: (): StateLayer[] => [
    ...drawOutlined("M-42 70l27-6 30 6 27-6 12 40-35 5-38-6-35 6z"),
    tintPaths(
      "primary",
      0.22,
      "M-42 70l27-6-4 39-35 6zM15 70l27-6 12 40-35 5z",
      drawEllipse(0, 91, 10, 3),
    ),
    fillPaths("primary", "M0 90c-10-14-24-28-24-46a24 24 0 0 1 48 0c0 18-14 32-24 46z"),
    fillPaths("soft", drawCircle(0, 44, 10)),
    strokePaths("primary", 2.5, "M-40 97l4-3m6-3h4m7 0h3M16 93h4m6-2l4-2m4-4l2-4"),
  ],
  microphone: (): StateLayer[] => [
    ...drawShaded(drawRect(-16, 20, 32, 60, 16)),
    fillPaths("primary", "M-16 56h32v8a16 16 0 0 1-32 0z", drawRect(-18, 104, 36, 6, 3)),
    strokePaths("primary", 2.5, "M-25 60v4a25 25 0 0 0 50 0v-4M0 90v14M-6 33h12M-6 40h12M-6 47h12"),
    strokePaths("primary", 3.5, "M-37 46v26M-46 52v14M-55 57v4M37 46v26M46 52v14M55 57v4"),
  ],
  "not-found": (): StateLayer[] => [
    strokePaths("primary", 2.5, drawCircle(0, 21, 7)),
    ...drawShaded(drawCircle(0, 67, 40)),
    ...drawOutlined(drawCircle(0, 67, 31), "M16 48l-10 24-22 14 10-24z"),
    fillPaths("primary", "M16 48l-10 24-12-10z"),
    strokePaths(
      "primary",
      2.5,
      "M0 41v4M0 89v4M-26 67h4M22 67h4M43 26a7 7 0 1 1 10 6q-3 2-3 6M50 45h.1",
    ),
  ],
  account: (): StateLayer[] => [
    ...drawOutlined(drawRect(-50, 36, 100, 68, 10)),
    ...drawShaded(drawRect(-8, 22, 16, 22, 4)),
    tintPaths("primary", 0.22, drawRect(-41, 52, 40, 42, 7)),
    fillPaths("primary", drawCircle(-21, 68, 8), "M-36 94a15 15 0 0 1 30 0z"),
    strokePaths("primary", 3, "M9 62h30M9 73h22M9 84h26"),
  ],
  celebration: (): StateLayer[] => [
    ...drawShaded("M-42 108l20-58 38 38z"),
    fillPaths(
      "primary",
      "M-28 67l27 27-10 3-20-20zM-35 88l13 13-20 7z",
      drawSparkle(22, 44, 11),
      drawSparkle(-26, 28, 7),
      drawCircle(48, 62, 3),
      drawCircle(14, 18, 3),
      drawCircle(38, 96, 2.5),
    ),
    strokePaths("primary", 3, "M-8 52c10-10-6-16 4-28M14 74c10-10 18 8 32 2M4 62l7-7M36 32l8-8"),
  ],
};

export type StatePictureName = keyof typeof STATE_PICTURES;

/** Layers on a 168 by 128 canvas centered on x = 0. */
export function drawStatePicture(name: StatePictureName): StateLayer[] {
  return [
    fillPaths(
      "soft",
      "M-70 72C-74 34-42 6-2 6s74 20 73 60-26 56-70 56-67-14-71-50z",
      drawCircle(-73, 26, 6),
      drawCircle(77, 102, 4),
    ),
    tintPaths("primary", 0.14, drawEllipse(0, 111, 46, 4)),
    tintPaths(
      "primary",
      0.5,
      drawSparkle(68, 20, 7),
      drawSparkle(-60, 84, 5),
      drawCircle(-52, 16, 2),
    ),
    ...STATE_PICTURES[name](),
  ];
}
