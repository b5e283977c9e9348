import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { setLastLesson } from "@/stores/last-lesson";

/** Makes `lessonId` the lesson from which the Learn tab continues. */
export function useLessonVisit(lessonId: string): void {
  useFocusEffect(useCallback(() => setLastLesson(lessonId), [lessonId]));
}
