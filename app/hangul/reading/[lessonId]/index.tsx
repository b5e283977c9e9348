import { ReadingSteps } from "@/components/hangul/reading-steps";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";

export default function ReadingLessonScreen() {
  const lesson = useRouteItem("lessonId", useLearningContent().readingLessons);
  return lesson ? <ReadingSteps key={lesson.id} lesson={lesson} /> : <NotFoundScreen />;
}
