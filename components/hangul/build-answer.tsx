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

function getGivenParts({ expectedParts, slots }: BuildQuestion): SyllableParts {
  return { ...expectedParts, ...Object.fromEntries(slots.map(({ position }) => [position, ""])) };
}

interface BuildAnswerProps {
  question: BuildQuestion;
  onAnswer: (isCorrect: boolean) => void;
}

export function BuildAnswer({ question, onAnswer }: BuildAnswerProps) {
  const { t } = useTranslation();
  const { expectedParts, slots } = question;
  const [parts, setParts] = useState(() => getGivenParts(question));
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitSyllable(): void {
    const isCorrect = composeSyllable(parts) === composeSyllable(expectedParts);
    setIsSubmitted(true);
    playHaptic(isCorrect ? "success" : "error");
    onAnswer(isCorrect);
  }

  return (
    <>
      <Card className="max-h-56 grow justify-center p-2">
        <SyllableBlock parts={parts} hasFinalSlot={expectedParts.final !== ""} />
      </Card>
      <View className="gap-2">
        {slots.map(({ position, options }) => (
          <JamoPicker
            key={position}
            position={position}
            options={options}
            value={parts[position]}
            revealedAnswer={isSubmitted ? expectedParts[position] : undefined}
            columnCount={options.length}
            onChange={(jamo) => setParts({ ...parts, [position]: jamo })}
          />
        ))}
      </View>
      {!isSubmitted && (
        <Button
          label={t("hangul.quiz.check")}
          disabled={slots.some(({ position }) => !parts[position])}
          onPress={submitSyllable}
        />
      )}
    </>
  );
}
