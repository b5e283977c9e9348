import fc from "fast-check";
import { buildStrokes, type Stroke } from "@/lib/hangul/strokes";
import { checkTrace } from "@/lib/hangul/tracing";
import { getBundledContent } from "@/lib/learning/content-bundle";

const { letters, lettersById } = getBundledContent();
const giyeokStrokes = buildStrokes(lettersById.get("letter-giyeok").strokes);
const strokeCases = letters.flatMap((letter) =>
  buildStrokes(letter.strokes).map((stroke, index, strokes) => ({ stroke, index, strokes })),
);

/** Returns the distinct verdicts for every stroke of every letter. */
function listVerdicts(createTrace: (stroke: Stroke) => Stroke["points"]) {
  return [
    ...new Set(
      strokeCases.map(({ stroke, index, strokes }) =>
        checkTrace(createTrace(stroke), strokes, index),
      ),
    ),
  ];
}

test("every stroke is accepted when traced exactly", () => {
  expect(listVerdicts(({ points }) => points)).toEqual(["correct"]);
});

test("every stroke traced backwards has the wrong direction", () => {
  expect(listVerdicts(({ points }) => [...points].reverse())).toEqual(["wrongDirection"]);
});

test("half of a stroke is never accepted", () => {
  expect(listVerdicts(({ points }) => points.slice(0, points.length / 2))).not.toContain("correct");
});

test("every later stroke traced first has the wrong order", () => {
  const verdicts = strokeCases
    .filter(({ index }) => index > 0)
    .map(({ stroke, strokes }) => checkTrace(stroke.points, strokes, 0));

  expect([...new Set(verdicts)]).toEqual(["wrongOrder"]);
});

test("a shifted, wavy trace is accepted", () => {
  const offset = fc.integer({ min: -5, max: 5 });
  fc.assert(
    fc.property(
      fc.constantFrom(...strokeCases),
      offset,
      offset,
      ({ stroke, index, strokes }, offsetX, offsetY) => {
        const trace = stroke.points.map(({ x, y }, pointIndex) => ({
          x: x + offsetX + 2 * Math.sin(pointIndex / 2),
          y: y + offsetY + 2 * Math.cos(pointIndex / 3),
        }));

        expect(checkTrace(trace, strokes, index)).toBe("correct");
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

test("a diagonal that skips the corner of ㄱ is off the path", () => {
  const { points } = giyeokStrokes[0];

  expect(checkTrace([points[0], points.at(-1)], giyeokStrokes, 0)).toBe("offPath");
});

test("a single touch is off the path", () => {
  expect(checkTrace([{ x: 20, y: 22 }], giyeokStrokes, 0)).toBe("offPath");
});
