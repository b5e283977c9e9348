import { useTranslation } from "react-i18next";
import { VoiceLabel } from "@/components/audio/voice-label";
import { Section } from "@/components/ui/section";
import type { QuizAnswer } from "@/hooks/useQuizSession";
import type { HangulQuestion } from "@/lib/hangul/questions";
import { WordCard } from "./word-card";

interface MissedWordsProps {
  answers: QuizAnswer<HangulQuestion>[];
}

export function MissedWords({ answers }: MissedWordsProps) {
  const { t } = useTranslation();
  const words = [
    ...new Set(answers.flatMap(({ question, isCorrect }) => (isCorrect ? [] : question.item))),
  ];
  if (!words[0]) return null;
  return (
    <Section title={t("hangul.quiz.missed")}>
      {words.map((word) => (
        <WordCard key={word.id} word={word} />
      ))}
      <VoiceLabel item={words[0]} />
    </Section>
  );
}
