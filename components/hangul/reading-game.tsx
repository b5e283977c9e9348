import { useContentText } from "@/hooks/useContentText";
import { useLessonVisit } from "@/hooks/useLessonVisit";
import { createReadingGame } from "@/lib/hangul/reading-quiz";
import type { WordGroup } from "@/lib/learning/content";
import { HangulQuiz } from "./hangul-quiz";

interface ReadingGameProps {
  group: WordGroup;
}

export function ReadingGame({ group }: ReadingGameProps) {
  const getText = useContentText("lessons");
  useLessonVisit(group.id);
  return (
    <HangulQuiz
      title={getText(group.id, "title")}
      lessonId={group.id}
      lessonKind="game"
      createQuestions={() => createReadingGame(group)}
    />
  );
}
