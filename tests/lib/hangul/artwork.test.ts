import { drawIllustration } from "@/lib/hangul/illustrations";
import { buildStrokes, getDistance, NUMBER_RADIUS_UNITS } from "@/lib/hangul/strokes";
import { getBundledContent } from "@/lib/learning/content-bundle";

const { letters } = getBundledContent();

function hasOverlappingNumber(paths: string[]) {
  const strokes = buildStrokes(paths);
  const strokePoints = strokes.flatMap(({ points }) => points);
  const centers = strokes.map(({ numberCenter }) => numberCenter);
  return centers.some((center, index) =>
    [...strokePoints, ...centers.slice(0, index)].some(
      (point) => getDistance(center, point) < 2 * NUMBER_RADIUS_UNITS,
    ),
  );
}

test("each of the 40 letters has its own illustration", () => {
  const illustrations = letters
    .map(({ id }) => drawIllustration(id))
    .filter((layers) => layers.length > 0);

  expect(new Set(illustrations.map((layers) => JSON.stringify(layers))).size).toBe(40);
});

test("no stroke number overlaps a stroke or another number", () => {
  expect(
    letters.filter(({ strokes }) => hasOverlappingNumber(strokes)).map(({ id }) => id),
  ).toEqual([]);
});
