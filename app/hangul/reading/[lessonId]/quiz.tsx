import { HangulQuiz } from "@/components/hangul/hangul-quiz";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useContentText } from "@/hooks/useContentText";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";
import { createReadingQuiz } from "@/lib/hangul/reading-quiz";

export default function ReadingQuizScreen() {
  const getText = useContentText("lessons");
  const lesson = useRouteItem("lessonId", useLearningContent().readingLessons);
  if (!lesson) return <NotFoundScreen />;
  return (
    <HangulQuiz
      key={lesson.id}
      title={getText(lesson.id, "title")}
      lessonId={lesson.id}
      lessonKind="reading"
      createQuestions={() => createReadingQuiz(lesson)}
    />
  );
}
