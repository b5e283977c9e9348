import type { LearningContent } from "./content";
import { countCompleted, type Progress } from "./progress";

const PATH_PREFIXES = {
  letter: "/hangul/letters",
  reading: "/hangul/reading",
  game: "/hangul/games",
  situation: "/phrases",
};

export type LessonKind = keyof typeof PATH_PREFIXES;

export interface CourseLesson {
  id: string;
  kind: LessonKind;
  /** The lesson is completed when all of these are. */
  items: { id: string }[];
}

export function getLessonPath(kind: LessonKind, id: string): string {
  return `${PATH_PREFIXES[kind]}/${id}`;
}

/** Returns every lesson in teaching order. The order is a suggestion; no lesson is locked. */
export function listCourseLessons(content: LearningContent): CourseLesson[] {
  const createLessons = (kind: LessonKind, items: { id: string }[]): CourseLesson[] =>
    items.map((item) => ({ id: item.id, kind, items: [item] }));
  return [
    ...createLessons("letter", content.letters),
    ...createLessons("reading", content.readingLessons),
    ...createLessons("game", content.wordGroups),
    ...content.situations.map(
      ({ id, phrases }): CourseLesson => ({ id, kind: "situation", items: phrases }),
    ),
  ];
}

export function findNextLesson(
  lessons: CourseLesson[],
  lessonId: string,
): CourseLesson | undefined {
  return lessons[lessons.findIndex(({ id }) => id === lessonId) + 1];
}

/** Returns the first incomplete lesson from `lastLessonId` on, wrapping around at the end. */
export function findLessonToContinue(
  lessons: CourseLesson[],
  progress: Progress,
  lastLessonId: string | null,
): CourseLesson | undefined {
  const startIndex = Math.max(
    0,
    lessons.findIndex(({ id }) => id === lastLessonId),
  );
  return [...lessons.slice(startIndex), ...lessons.slice(0, startIndex)].find(
    ({ items }) => countCompleted(progress, items) < items.length,
  );
}
