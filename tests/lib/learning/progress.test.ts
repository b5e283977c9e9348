import fc from "fast-check";
import { applyResult, applyReviewAnswer, listDueItems } from "@/lib/learning/progress";

const NOW = new Date(2027, 0, 10, 12);
const ITEM = { itemId: "letter-a", kind: "lesson" } as const;

function applyScores(...scores: number[]) {
  return scores.reduce((record, score) => applyResult(record, { ...ITEM, score }, NOW), undefined);
}

test("bestScore is the highest of any sequence of scores", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 1 }), (scores) => {
      expect(applyScores(...scores).bestScore).toBe(Math.max(...scores));
    }),
    { seed: 1 },
  );
});

test.each([
  [59, false],
  [60, true],
])("a score of %i sets completed to %s", (score, expected) => {
  expect(applyScores(score).completed).toBe(expected);
});

test("a completed item stays completed after a low score", () => {
  expect(applyScores(100, 0).completed).toBe(true);
});

test.each([101, Number.NaN])("a score of %s is rejected", (score) => {
  expect(() => applyScores(score)).toThrow(/bestScore/);
});

test("an exercise is not scheduled for review", () => {
  expect(
    applyResult(undefined, { itemId: "game-menu", kind: "exercise", score: 90 }, NOW).review,
  ).toBeNull();
});

test("a review answer changes the schedule but not the score", () => {
  const record = applyReviewAnswer(
    applyScores(50),
    { ...ITEM, isCorrect: true },
    new Date(2027, 0, 11),
  );

  expect(record).toMatchObject({
    bestScore: 50,
    completed: false,
    review: { dueDate: "2027-01-13" },
  });
});

test("only due items are listed, the earliest first", () => {
  const createRecord = (dueDate: string) => ({
    ...applyScores(100),
    review: { level: 0, dueDate },
  });
  const progress = {
    due: createRecord("2027-01-10"),
    future: createRecord("2027-01-11"),
    overdue: createRecord("2026-12-30"),
  };

  expect(listDueItems(progress, "2027-01-10").map(({ itemId }) => itemId)).toEqual([
    "overdue",
    "due",
  ]);
});
