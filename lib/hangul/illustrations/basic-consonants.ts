import { fillPaths, strokePaths, tintPaths } from "@/lib/covers/layers";
import { drawFir } from "@/lib/covers/scenery";
import {
  drawCircle,
  drawCopies,
  drawEllipse,
  drawRect,
  drawRing,
  drawSparkle,
  repeatShape,
} from "@/lib/covers/shapes";
import {
  drawFace,
  drawFlower,
  drawLeaf,
  drawNightSky,
  fillBackground,
  fillCircles,
  fillCloud,
  fillSparkles,
  type IllustrationSet,
} from "./parts";

function drawWheatEar(x: number, top: number): string {
  return (
    drawLeaf(x, top + 3, 0, -8) +
    repeatShape(top + 7, top + 19, 3, (y) => drawLeaf(x, y, -5, -7) + drawLeaf(x, y, 5, -7))
  );
}

export const BASIC_CONSONANT_ILLUSTRATIONS: IllustrationSet = {
  "letter-giyeok": () => [
    fillBackground("cream"),
    fillPaths("sand", "M0 90Q50 80 100 90V100H0z"),
    strokePaths("darkGold", 1.2, "M18 66V92M33 58V92M48 68V92"),
    fillPaths("gold", drawWheatEar(18, 58), drawWheatEar(33, 50), drawWheatEar(48, 60)),
    fillPaths(
      "slate",
      "M10 33C22 16 48 13 72 15Q81 16 81 25V44H72V32Q72 29 68 29C48 26 28 27 10 33z",
    ),
    fillPaths("silver", "M10 33C26 22 48 21 68 24V29C48 26 28 27 10 33z"),
    fillPaths("wood", drawRect(70.5, 42, 12, 44, 5)),
    fillPaths("darkWood", drawRect(70, 39, 13, 6, 1.5), drawCircle(76.5, 80, 1.6)),
    strokePaths("red", 2.2, drawCopies("71.5,58 71.5,63 71.5,68", "l10-2")),
    fillPaths("white", drawSparkle(30, 19, 6)),
  ],
  "letter-nieun": () => [
    fillBackground("sky"),
    strokePaths("water", 1.8, drawCopies("58,14 76,10 88,26 68,32 84,44 8,34", "l-1.5 5")),
    fillPaths("lightBlue", drawEllipse(52, 86, 45, 7)),
    fillPaths("red", "M17 18H42V50Q42 61 54 62L72 64Q86 66 86 79H18Q15 70 18 60z"),
    fillPaths(
      "darkRed",
      "M72 64Q86 66 86 79H66Q65 69 72 64z",
      "M17 66Q29 67 30 79H18Q16 72 17 66z",
    ),
    fillPaths("cream", drawRect(14.5, 13, 30, 9, 4)),
    fillPaths("darkWood", "M16 78H88V82Q88 85 84 85H44L36 82V85H18Q16 85 16 83z"),
    strokePaths("white", 1.8, "M35 30H42M35 37H42M35 44H42M36 53L42 51M40 61L45 57M48 66L50 61"),
    strokePaths("pink", 2, "M22.5 28V48"),
    fillPaths("water", drawLeaf(90, 76, 5, -8), drawLeaf(12, 80, -6, -7)),
  ],
  "letter-digeut": () => [
    fillBackground("lilac"),
    fillPaths("red", "M30 16H68V32H35Q31 32 31 36V50H15V31Q15 16 30 16z"),
    fillPaths("blue", "M15 50H31V64Q31 68 35 68H68V84H30Q15 84 15 69z"),
    fillPaths("steel", "M66 16H79q2 0 2 2V30q0 2-2 2H66z", "M66 68H79q2 0 2 2V82q0 2-2 2H66z"),
    strokePaths("white", 1.6, "M71 28V20L76 28V20", "M76 73C71 70 69 75 73.5 76S76 82 71 79"),
    strokePaths("pink", 2, "M20 40V31Q20 21 30 21H44"),
    fillPaths("gold", drawCopies("90,14 90,68", "h5l-3 6h4l-9 11l2-8h-3z")),
    strokePaths("lightViolet", 1.6, "M72 38q-5 12 0 24M64 38q-7 12 0 24"),
    strokePaths("slate", 1.3, "M90 50H82a1.5 1.5 0 0 1 0-3H92a3 3 0 0 1 0 6H80"),
  ],
  "letter-rieul": () => {
    const river = "M18 20H68Q78 20 78 30V40Q78 50 68 50H32Q22 50 22 60V70Q22 80 32 80H84";
    return [
      fillBackground("mint"),
      strokePaths("sand", 18, river),
      strokePaths("water", 13, river),
      strokePaths(
        "white",
        1.3,
        drawCopies("20,20 54,19 58,50 32,50 34,80 72,80", "q2 2 4 0q2 2 4 0"),
      ),
      fillPaths("green", drawFir(9, 46, 16), drawFir(92, 68, 16)),
      fillPaths("lightGreen", drawEllipse(40, 35, 14, 3), drawEllipse(60, 65, 14, 3)),
      fillCircles("pink", [34, 34, 1.6], [45, 35, 1.6], [56, 64, 1.6], [66, 65, 1.6]),
      fillPaths("red", "M33 18H50L46 23H37z"),
      fillPaths("white", "M41 5L49 16.5H41z"),
      fillPaths("gold", "M40 8V16.5H34z"),
      fillPaths("orange", drawLeaf(53, 80, 12, 0), "M50 77L55 80L50 83z"),
      fillPaths("ink", drawCircle(61.5, 79.5, 0.7)),
    ];
  },
  "letter-mieum": () => [
    fillBackground("blush"),
    strokePaths("steel", 1.1, "M36 20L50 8L64 20"),
    fillPaths("slate", drawCircle(50, 8, 1.8)),
    fillPaths("sky", drawRect(24, 24, 52, 52)),
    fillPaths("yellow", drawCircle(62, 41, 5)),
    fillCloud(42, 42),
    fillPaths("lightGreen", "M24 66Q38 48 52 63Q64 54 76 62V76H24z"),
    ...drawFlower(60, 62, "pink"),
    strokePaths("darkWood", 12, drawRect(22, 25, 56, 52)),
    strokePaths("wood", 6.5, drawRect(22, 25, 56, 52)),
    strokePaths("gold", 1.2, "M30 25H70M30 77H70M22 33V69M78 33V69"),
    fillSparkles("gold", [22, 25, 5.5], [78, 25, 5.5], [22, 77, 5.5], [78, 77, 5.5]),
  ],
  "letter-bieup": () => [
    fillBackground("cream"),
    fillBackground("sand", 82),
    tintPaths("white", 0.75, drawRect(25, 17, 50, 64)),
    fillPaths("lightBlue", drawRect(25, 47, 50, 34)),
    strokePaths("water", 7, "M27 47H73"),
    strokePaths("blue", 6.5, "M25 17V75Q25 82 32 82H68Q75 82 75 75V17"),
    strokePaths("lightBlue", 2, "M33 23V36"),
    fillCircles("white", [35, 72, 2], [34, 58, 1.3], [66, 57, 2.2], [65, 73, 1.3]),
    ...drawFace(50, 63),
    fillPaths("gold", drawCircle(79, 17, 9)),
    fillPaths("yellow", drawCircle(79, 17, 7)),
    strokePaths("white", 1, "M72.5 17h13M75.8 11.4l6.4 11.2M82.2 11.4l-6.4 11.2"),
  ],
  "letter-siot": () => [
    fillBackground("sky"),
    fillPaths("gold", drawCircle(82, 20, 7)),
    fillCloud(18, 28),
    fillPaths("lightGreen", "M50 36L86 86H14z"),
    fillPaths(
      "darkTeal",
      "M51 11C60 42 72 66 94 84H74Q58 72 50 52Q42 72 26 84H6C30 66 42 42 51 11z",
    ),
    fillPaths("white", "M51 14Q54 25 58 35L54 32L50.5 38L47 32L43.5 35Q48 24 51 14z"),
    fillBackground("lightGreen", 84),
    fillPaths("green", drawFir(44, 93, 16), drawFir(57, 90, 16)),
    strokePaths("white", 1.8, "M70 42H88a3 3 0 1 0-3-3M76 48H93"),
  ],
  "letter-ieung": () => [
    fillBackground("blush"),
    strokePaths("red", 2, "M36 0L41 22M64 0L59 22"),
    fillPaths("darkGold", drawCircle(50, 50, 34)),
    fillPaths("yellow", drawCircle(50, 50, 24.5)),
    fillPaths(
      "gold",
      drawRing(50, 50, 29.3, 16, (x, y) => drawCircle(x, y, 1.2)),
      drawCircle(50, 50, 7),
    ),
    strokePaths("gold", 1.2, drawCircle(50, 50, 13), drawCircle(50, 50, 19)),
    strokePaths("white", 2, "M34 45A17 17 0 0 1 45 34"),
    strokePaths(
      "pink",
      1.8,
      "M11 37Q7 50 11 63M5.5 41Q3.5 50 5.5 59M89 37Q93 50 89 63M94.5 41Q96.5 50 94.5 59",
    ),
    strokePaths("darkWood", 3, "M76 82L93 94"),
    fillPaths("red", drawCircle(75, 81, 6.5)),
    strokePaths("pink", 1.2, "M71.5 80a4 4 0 0 1 3-2.5"),
  ],
  "letter-jieut": () => [
    ...drawNightSky(88, 42, [10, 40, 2.5], [22, 50, 1.8], [90, 10, 2.5]),

    fillBackground("darkTeal", 78),
    fillPaths("darkTeal", drawFir(8, 79, 16), drawFir(93, 79, 16)),
    strokePaths("wood", 8, "M50 46L78 82"),
    strokePaths("sand", 8, "M64 28L22 82"),
    fillPaths("ink", drawRect(15, 81, 13, 6, 3), drawRect(72, 81, 13, 6, 3)),
    fillPaths("darkWood", drawCircle(50, 46, 2)),
    fillPaths("orange", "M22 16Q50 20 78 16a6 6 0 0 1 0 12Q50 34 22 28a6 6 0 0 1 0-12z"),
    fillPaths("cream", "M30 17l5 0.5V30.3l-5-0.8zM47.5 18h5V31h-5zM65 17.5l5-0.5V29.5l-5 0.8z"),
    fillPaths("teal", "M50 65L61 79H39z"),
    fillPaths("yellow", "M50 71L54 79H46z"),
  ],
  "letter-hieut": () => [
    fillBackground("mint"),
    fillPaths("darkWood", drawCircle(50, 65, 25)),
    fillPaths("skin", drawCircle(50, 66, 20.5)),
    fillPaths("gold", drawRect(38, 17, 24, 14)),
    fillPaths("navy", drawRect(35, 10, 30, 11, 5), drawRect(12, 29, 76, 11, 5.5)),
    strokePaths("ink", 1.8, "M38 62q3.5-5 7 0M55 62q3.5-5 7 0"),
    fillPaths("darkRed", "M42 69H58a8 9 0 0 1-16 0z"),
    fillPaths(
      "pink",
      drawEllipse(36, 68, 3.3, 2.2),
      drawEllipse(64, 68, 3.3, 2.2),
      drawEllipse(50, 75.6, 4, 2.3),
    ),
    strokePaths("green", 1.8, "M17 58l-6-3M16 66H9M17 74l-6 3M83 58l6-3M84 66h7M83 74l6 3"),
  ],
};
