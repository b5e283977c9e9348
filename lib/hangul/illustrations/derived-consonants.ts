import { fillPaths, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawFir } from "@/lib/covers/scenery";
import {
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRow,
  drawSparkle,
  formatPath,
} from "@/lib/covers/shapes";
import type { IllustrationColor } from "./palette";
import {
  drawFace,
  drawFlower,
  drawLeaf,
  drawNightSky,
  fillBackground,
  fillCircles,
  fillCloud,
  fillLawn,
  type IllustrationLayer,
  type IllustrationSet,
} from "./parts";

function drawCane(x: number, color: IllustrationColor): IllustrationLayer[] {
  return [
    strokePaths(color, 8, formatPath`M${x - 27} ${26}q1-3 6-3h13q8 0 8 8V80`),
    fillPaths("gold", drawRect(x - 4.5, 36, 9, 5, 1), drawCircle(x - 27, 26, 4.6)),
    fillPaths("ink", formatPath`M${x - 4.3} 78h8.6l1 8h-10.6z`),
    {
      ...strokePaths("white", 1.4, formatPath`M${x - 19} 21.5h10M${x - 1.5} 46V68`),
      opacity: 0.45,
    },
  ];
}

function drawClamp(x: number, color: IllustrationColor): IllustrationLayer[] {
  const screwX = x + 23;
  return [
    fillPaths(
      "steel",
      drawRect(screwX - 2, 59, 4, 28),
      drawRect(screwX - 5, 29, 10, 5, 1),
      drawRect(screwX - 5, 57, 10, 3.5, 1),
    ),
    strokePaths("slate", 0.9, formatPath`M${screwX - 2.5} 63l5-1m-5 4l5-1m-5 15l5-1m-5 4l5-1`),
    strokePaths("slate", 2.4, formatPath`M${screwX - 7} 87h14`),
    fillPaths("gold", drawSparkle(screwX, 45, 5)),
    strokePaths(color, 9, formatPath`M${x + 26} 26H${x + 6}q-6 0-6 6V66q0 6 6 6h20`),
    { ...strokePaths("white", 1.4, formatPath`M${x} 60V33q0-7 7-7h8`), opacity: 0.5 },
  ];
}

function drawGlass(
  x: number,
  rim: IllustrationColor,
  drink: IllustrationColor,
): IllustrationLayer[] {
  return [
    fillPaths("white", drawRect(x - 15, 26, 30, 54)),
    tintPaths(drink, 0.6, drawRect(x - 15, 50, 30, 30)),
    strokePaths(drink, 5, formatPath`M${x - 14} 50h28`),
    strokePaths(rim, 5, formatPath`M${x - 15} 26V75q0 5 5 5h20q5 0 5-5V26`),
    fillCircles(drink, [x - 4, 41, 1.6], [x + 4, 35, 2], [x - 2, 30, 1.1]),
    ...drawFace(x, 63),
  ];
}

function drawPeak(x: number, color: IllustrationColor): IllustrationLayer[] {
  return [
    fillPaths("lightViolet", formatPath`M${x} 40l20 42h-40z`),
    fillPaths(color, formatPath`M${x} 17q7 40 26 63h-14q-8-10-12-26q-4 16-12 26h-14q19-23 26-63z`),
    fillPaths("white", formatPath`M${x} 21l4.5 18l-2.5-2l-2 5l-2-5l-2.5 2z`),
  ];
}

function drawStool(x: number, color: IllustrationColor): IllustrationLayer[] {
  return [
    strokePaths("wood", 6.5, formatPath`M${x} 49l16 29`),
    strokePaths("sand", 6.5, formatPath`M${x + 10} 31l-26 47`),
    fillPaths("darkWood", drawCircle(x, 49, 1.6)),
    fillPaths("ink", drawRect(x - 21, 77, 10, 5, 2.5), drawRect(x + 11, 77, 10, 5, 2.5)),
    fillPaths(color, formatPath`M${x - 15} 22q15 3 30 0a5 5 0 0 1 0 10q-15 4-30 0a5 5 0 0 1 0-10z`),
    fillPaths("cream", drawRect(x - 9, 23.1, 4, 10.4), drawRect(x + 5, 23.1, 4, 10.4)),
  ];
}

/** The aspirated and tense consonants. */
export const DERIVED_CONSONANT_ILLUSTRATIONS: IllustrationSet = {
  "letter-kieuk": () => [
    fillBackground("lightBlue"),
    fillPaths("darkTeal", drawRect(34, 12, 36, 13, 2), drawRect(34, 35, 36, 13, 2)),
    strokePaths("mint", 0.9, drawCopies("34,15.2 34,18.5 34,21.8 34,38.2 34,41.5 34,44.8", "h30")),
    fillPaths("white", drawCopies("35,11 35,34", "v15q-11 2-11-7q0-4-2-8q6-1 13 0z")),
    strokePaths("pink", 1.8, drawCopies("28,14 28,37", "q3 2 1.5 4.5t1 4.5")),
    fillPaths(
      "violet",
      "M62 14a7 7 0 0 1 14 0V47Q72 55 73 60Q77 68 77 87a8 8 0 0 1-16 0Q61 68 65 60Q66 55 62 47z",
    ),
    fillPaths("white", drawRect(65.5, 70, 7, 19, 3.5)),
    strokePaths("teal", 1.4, drawCopies("67.5,75.5 67.5,79.5 67.5,83.5", "h3")),
    tintPaths(
      "white",
      0.6,
      drawCircle(28, 74, 11),
      drawCircle(46, 62, 4),
      drawCircle(46, 87, 5),
      drawCircle(88, 56, 4),
    ),
    ...drawFace(28, 73),
    fillPaths("white", drawSparkle(87, 22, 6)),
  ],
  "letter-tieut": () => [
    fillBackground("peach"),
    fillPaths("white", drawCircle(58, 50, 45)),
    strokePaths("sky", 2, drawCircle(58, 50, 39)),
    fillPaths("steel", "M0 44L14 46Q24 46 30 36V64Q24 54 14 54L0 56z"),
    fillPaths(
      "slate",
      "M37 24H70L89 27Q91 28.5 89 30L70 33H41Q38 33 38 36V42.5Q38 45.5 41 45.5H70L89 48.5Q91 50 89 51.5L70 54.5H41Q38 54.5 38 57.5V64Q38 67 41 67H70L89 70Q91 71.5 89 73L70 76H37Q27 76 27 66V34Q27 24 37 24z",
    ),
    strokePaths("silver", 1.5, "M31.5 44V35Q31.5 28 38 28H62"),
    strokePaths("gold", 2.2, drawCopies("56,66 60,66 64,66", "q3 5 0 11"), "M64 77q-3 6 1 9t0 8"),
    fillPaths("red", drawCircle(72, 50, 7.5)),
    fillPaths(
      "green",
      drawLeaf(72, 43.5, -5, -2),
      drawLeaf(72, 43.5, 5, -2),
      drawLeaf(72, 44, 0, -5),
    ),
    strokePaths("white", 1.3, "M67.5 50a5 5 0 0 1 2-3.5"),
    strokePaths("steel", 1.3, drawRow(48, 68, 3, 19, "q-3-3 0-5t0-5")),
  ],
  "letter-pieup": () => [
    fillBackground("sky"),
    fillPaths("mint", "M0 66Q16 46 36 62Q66 44 100 62V90H0z"),
    fillBackground("lightGreen", 80),
    fillPaths("red", drawRect(31, 32, 9, 42), drawRect(60, 32, 9, 42)),
    fillPaths("darkRed", drawRect(37, 32, 3, 42), drawRect(66, 32, 3, 42)),
    fillPaths("teal", drawRect(23, 30, 54, 6, 1.5)),
    strokePaths("yellow", 1.8, drawRow(27, 72, 8, 33.5, "h1")),
    fillPaths("ink", "M7 20Q20 23 26 13Q50 17 74 13Q80 23 93 20Q90 31 78 31H22Q10 31 7 20z"),
    strokePaths(
      "slate",
      1.1,
      "M29 19l-4 9M37 19l-2 9M46 20l-0.5 8M54 20l0.5 8M63 19l2 9M71 19l4 9",
    ),
    fillPaths("slate", drawRect(10, 72, 80, 11, 2)),
    strokePaths(
      "steel",
      1,
      "M11 77.5H89",
      drawRow(22, 78, 5, 73, "v4"),
      drawRow(29, 71, 4, 78, "v4"),
    ),
    strokePaths("darkGold", 0.9, "M50 36V53"),
    fillPaths("gold", drawEllipse(50, 45, 4, 4.5)),
    strokePaths("water", 1.5, "M6 46H20a3 3 0 1 0-3-3M76 48H92a3 3 0 1 0-3-3"),
  ],
  "letter-chieut": () => [
    fillBackground("lilac"),
    fillBackground("lightViolet", 82),
    tintPaths("white", 0.7, "M38 0H62L92 89H8z", drawEllipse(50, 89, 42, 6)),
    strokePaths("navy", 10, "M49 56Q40 74 24 83M52 56Q62 74 77 83"),
    strokePaths("red", 6, "M22 86L14 87M79 86L87 87"),
    fillPaths("skin", drawCircle(15, 34, 4), drawCircle(85, 34, 4), drawRect(47.5, 24, 5, 8)),
    strokePaths("violet", 9, "M22 35H78"),
    fillPaths("violet", "M41 35H61L57 56H44z"),
    fillPaths(
      "gold",
      drawRect(43, 52, 15, 3.5, 1),
      drawSparkle(51, 41, 5),
      drawSparkle(14, 60, 4),
      drawSparkle(86, 58, 5),
    ),
    fillPaths("skin", drawCircle(50, 18, 9.5)),
    fillPaths("ink", "M40 18C38 3 62 3 60 18Q57 15 55 12Q48 16 42 15z"),
    ...drawFace(50, 19),
    strokePaths("pink", 1.4, "M78 20V10L85 8V18"),
    fillCircles("pink", [76.3, 20, 2.3], [83.3, 18, 2.3]),
  ],
  "letter-ssanggiyeok": () => [
    fillBackground("peach"),
    fillLawn(),
    ...drawCane(41, "darkWood"),
    ...drawCane(85, "darkRed"),
    ...drawFlower(18, 76, "pink"),
    ...drawFlower(63, 74, "white"),
  ],
  "letter-ssangdigeut": () => [
    fillBackground("mint"),
    ...drawClamp(14, "red"),
    ...drawClamp(60, "blue"),
  ],
  "letter-ssangbieup": () => [
    fillBackground("lilac"),
    fillBackground("lightViolet", 81),
    ...drawGlass(28, "orange", "gold"),
    ...drawGlass(72, "darkTeal", "green"),
    strokePaths("violet", 2, "M50 16V8M43 18L38 12M57 18L62 12"),
  ],
  "letter-ssangsiot": () => [
    fillBackground("peach"),
    fillPaths("gold", drawCircle(50, 26, 8)),
    fillCloud(88, 16),
    ...drawPeak(29, "violet"),
    ...drawPeak(71, "navy"),
    fillBackground("lightGreen", 80),
    fillPaths("green", drawFir(28, 92, 16), drawFir(72, 92, 16), drawFir(50, 97, 16)),
    strokePaths("white", 1.6, "M41 47H56a2.5 2.5 0 1 0-2.5-2.5M45 52H56"),
  ],
  "letter-ssangjieut": () => [
    ...drawNightSky(50, 11, [14, 11, 2.5], [84, 10, 2.5], [50, 48, 2.5], [92, 50, 2]),

    fillBackground("darkTeal", 76),
    ...drawStool(28, "orange"),
    ...drawStool(72, "water"),
    strokePaths("teal", 1.3, drawCopies("14,92 48,94 80,91", "l-2-4m4 4v-5m2 5l2-4")),
  ],
};
