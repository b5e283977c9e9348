import { getBundledContent } from "@/lib/learning/content-bundle";
import { findLessonToContinue, findNextLesson, listCourseLessons } from "@/lib/learning/course";

const lessons = listCourseLessons(getBundledContent());
const allItemIds = lessons.flatMap(({ items }) => items.map(({ id }) => id));

function findLessonId(completedIds: string[], lastLessonId: string | null) {
  const progress = Object.fromEntries(completedIds.map((id) => [id, { completed: true }]));
  return findLessonToContinue(lessons, progress, lastLessonId)?.id;
}

test("a new learner starts at the first vowel", () => {
  expect(findLessonId([], null)).toBe("letter-a");
});

test("an incomplete last lesson is continued", () => {
  expect(findLessonId([], "reading-linking")).toBe("reading-linking");
});

test("completed lessons after the last one are skipped", () => {
  expect(findLessonId(["letter-rieul", "letter-mieum"], "letter-rieul")).toBe("letter-bieup");
});

test("the search wraps around to a skipped lesson", () => {
  expect(
    findLessonId(
      allItemIds.filter((id) => id !== "letter-o"),
      "game-menu",
    ),
  ).toBe("letter-o");
});

test("a last lesson that no longer exists falls back to the first incomplete one", () => {
  expect(findLessonId(["letter-a"], "removed-lesson")).toBe("letter-ya");
});

test("a completed course has no lesson to continue", () => {
  expect(findLessonId(allItemIds, null)).toBeUndefined();
});

test("the reading lessons follow the last letter", () => {
  expect(findNextLesson(lessons, "letter-ui").id).toBe("reading-syllable-blocks");
});
