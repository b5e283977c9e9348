import { PlayButton } from "@/components/audio/play-button";
import { AnswerBar } from "@/components/quiz/answer-bar";
import { useContentText } from "@/hooks/useContentText";
import type { HangulQuestion } from "@/lib/hangul/questions";

interface QuestionAnswerBarProps {
  question: HangulQuestion;
  isCorrect: boolean;
  onContinue: () => void;
}

export function QuestionAnswerBar({
  question: { item, solution },
  ...props
}: QuestionAnswerBarProps) {
  const translation = useContentText("lessons")(item.id, "translation");
  return (
    <AnswerBar
      koreanText={solution.ko}
      message={translation ? `${solution.romanization} · ${translation}` : solution.romanization}
      trailing={<PlayButton item={item} variant="card" />}
      {...props}
    />
  );
}
