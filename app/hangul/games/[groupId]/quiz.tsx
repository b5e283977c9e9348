import { HangulQuiz } from "@/components/hangul/hangul-quiz";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useContentText } from "@/hooks/useContentText";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";
import { createReadingGame } from "@/lib/hangul/reading-quiz";

export default function ReadingGameScreen() {
  const getText = useContentText("lessons");
  const group = useRouteItem("groupId", useLearningContent().wordGroups);
  if (!group) return <NotFoundScreen />;
  return (
    <HangulQuiz
      key={group.id}
      title={getText(group.id, "title")}
      lessonId={group.id}
      lessonKind="game"
      createQuestions={() => createReadingGame(group)}
    />
  );
}
