import { useState } from "react";
import { useTranslation } from "react-i18next";
import { VoiceLabel } from "@/components/audio/voice-label";
import { ChoiceList } from "@/components/quiz/choice-list";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useSpokenAudio } from "@/hooks/useSpokenAudio";
import type { ChoiceQuestion, HangulQuestion, SignQuestion } from "@/lib/hangul/questions";
import type { Choice } from "@/lib/learning/quiz";
import { BuildAnswer } from "./build-answer";
import { QuestionPrompt } from "./question-prompt";

const MAX_GRID_SYLLABLE_COUNT = 3;

interface QuestionViewProps<Question> {
  question: Question;
  onAnswer: (isCorrect: boolean) => void;
}

function ChoiceAnswer({ question, onAnswer }: QuestionViewProps<ChoiceQuestion | SignQuestion>) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const hasLongLabels =
    question.kind === "readSign" ||
    question.choices.some(
      ({ label, isKorean }) => isKorean && label.length > MAX_GRID_SYLLABLE_COUNT,
    );

  function selectChoice({ id, isCorrect }: Choice): void {
    setSelectedId(id);
    onAnswer(isCorrect);
  }

  return (
    <>
      <Card className="max-h-60 grow items-center justify-center border-soft bg-soft py-2">
        <QuestionPrompt question={question} />
      </Card>
      <ChoiceList
        choices={question.choices}
        selectedId={selectedId}
        layout={hasLongLabels ? "list" : "grid"}
        onSelect={selectChoice}
      />
    </>
  );
}

/** The body of a SessionFrame. It holds the learner's answer, so each question needs a new mount. */
export function QuestionView({ question, onAnswer }: QuestionViewProps<HangulQuestion>) {
  const { t } = useTranslation();
  const { playItem } = useSpokenAudio();

  function handleAnswer(isCorrect: boolean): void {
    if (question.prompt !== null) playItem(question.item);
    onAnswer(isCorrect);
  }

  return (
    <>
      <Text role="heading" variant="section" className="text-center">
        {t(`hangul.quiz.instructions.${question.kind}`, { romanization: question.prompt })}
      </Text>
      {question.kind === "buildSyllable" ? (
        <BuildAnswer question={question} onAnswer={handleAnswer} />
      ) : (
        <ChoiceAnswer question={question} onAnswer={handleAnswer} />
      )}
      <VoiceLabel item={question.item} className="justify-center" />
    </>
  );
}
