import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import type { BuildQuestion } from "@/lib/hangul/questions";
import { composeSyllable, type SyllableParts } from "@/lib/hangul/syllables";
import { playHaptic } from "@/lib/haptics";
import { JamoPicker } from "./jamo-picker";
import { SyllableBlock } from "./syllable-block";

interface BuildAnswerProps {
  question: BuildQuestion;
  onAnswer: (isCorrect: boolean) => void;
}

export function BuildAnswer({ question, onAnswer }: BuildAnswerProps) {
  const { t } = useTranslation();
  const [parts, setParts] = useState<SyllableParts>({ initial: "", vowel: "", final: "" });
  const [isSubmitted, setIsSubmitted] = useState(false);

  function updateParts(changes: Partial<SyllableParts>): void {
    if (!isSubmitted) setParts({ ...parts, ...changes });
  }

  function submitSyllable(): void {
    const isCorrect = composeSyllable(parts) === composeSyllable(question.expectedParts);
    setIsSubmitted(true);
    playHaptic(isCorrect ? "success" : "error");
    onAnswer(isCorrect);
  }

  return (
    <>
      <Card className="max-h-56 grow justify-center p-2">
        <SyllableBlock parts={parts} />
      </Card>
      <View className="gap-2">
        {question.slots.map(({ position, options }) => (
          <JamoPicker
            key={position}
            position={position}
            options={options}
            value={parts[position]}
            columnCount={options.length}
            onChange={(jamo) => updateParts({ [position]: jamo })}
          />
        ))}
      </View>
      {!isSubmitted && (
        <Button
          label={t("hangul.quiz.check")}
          disabled={question.slots.some(({ position }) => !parts[position])}
          onPress={submitSyllable}
        />
      )}
    </>
  );
}
