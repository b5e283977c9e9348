import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/section";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useLearningContent } from "@/hooks/useLearningContent";
import { listConfusableLetters } from "@/lib/hangul/letter-quiz";
import type { Letter } from "@/lib/learning/content";
import { LetterGrid } from "./letter-grid";

const NEIGHBORS = [
  { direction: "previous", offset: -1 },
  { direction: "next", offset: 1 },
] as const;

interface RelatedLettersProps {
  letter: Letter;
}

export function ConfusableLetters({ letter }: RelatedLettersProps) {
  const { t } = useTranslation();
  const { lettersById } = useLearningContent();
  return (
    <Section title={t("hangul.letter.confusables")}>
      <LetterGrid letters={listConfusableLetters(letter, lettersById)} />
    </Section>
  );
}

export function NeighborLetters({ letter }: RelatedLettersProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { letters } = useLearningContent();
  const { isSingleColumn } = useLayoutSize();
  const letterIndex = letters.findIndex(({ id }) => id === letter.id);
  return (
    <View className={isSingleColumn ? "gap-2" : "flex-row gap-2"}>
      {NEIGHBORS.map(({ direction, offset }) => {
        const neighbor = letters[letterIndex + offset];
        return (
          neighbor && (
            <Button
              key={direction}
              variant="ghost"
              label={t(`hangul.letter.neighbors.${direction}`, { letter: neighbor.letter })}
              layoutClassName={isSingleColumn ? undefined : "flex-1"}
              className="border border-border bg-card"
              onPress={() => router.setParams({ letterId: neighbor.id })}
            />
          )
        );
      })}
    </View>
  );
}
