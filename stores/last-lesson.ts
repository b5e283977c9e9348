import { z } from "zod";
import { createPersistedStore } from "./persistence";

const lastLessonSchema = z.object({ lessonId: z.string().nullable() });

export const useLastLessonStore = createPersistedStore(
  { scope: "account", name: "last-lesson", version: 1, schema: lastLessonSchema },
  { lessonId: null },
);

export function setLastLesson(lessonId: string): void {
  useLastLessonStore.setState({ lessonId });
}
