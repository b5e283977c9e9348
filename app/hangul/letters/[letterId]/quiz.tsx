import { useTranslation } from "react-i18next";
import { HangulQuiz } from "@/components/hangul/hangul-quiz";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useRouteItem } from "@/hooks/useRouteItem";
import { createLetterQuiz } from "@/lib/hangul/letter-quiz";

export default function LetterQuizScreen() {
  const { t } = useTranslation();
  const { letters, lettersById } = useLearningContent();
  const letter = useRouteItem("letterId", letters);
  if (!letter) return <NotFoundScreen />;
  return (
    <HangulQuiz
      key={letter.id}
      title={t("hangul.quiz.title", { letter: letter.letter })}
      lessonId={letter.id}
      lessonKind="letter"
      createQuestions={() => createLetterQuiz(letter, lettersById)}
    />
  );
}
