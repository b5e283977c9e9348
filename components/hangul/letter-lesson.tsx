import { useRouter } from "expo-router";
import PencilLine from "lucide-react-native/icons/pencil-line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";
import { VoiceLabel } from "@/components/audio/voice-label";
import { RatingInput } from "@/components/ratings/rating-input";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { useLessonVisit } from "@/hooks/useLessonVisit";
import { findOccurrences } from "@/lib/hangul/syllables";
import type { Letter } from "@/lib/learning/content";
import { getLessonPath } from "@/lib/learning/course";
import { LetterHeader } from "./letter-header";
import { LetterHero } from "./letter-hero";
import { MnemonicCard } from "./mnemonic-card";
import { ConfusableLetters, NeighborLetters } from "./related-letters";
import { WordCard } from "./word-card";

interface LetterLessonProps {
  letter: Letter;
}

export function LetterLesson({ letter }: LetterLessonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const getText = useContentText("lessons");
  const isStill = useReducedMotion();
  const [replayCount, setReplayCount] = useState(0);
  const lessonPath = getLessonPath("letter", letter.id);
  useLessonVisit(letter.id);
  return (
    <Screen isFullBleed>
      <LetterHeader
        letter={letter}
        onReplay={isStill ? undefined : () => setReplayCount(replayCount + 1)}
      />
      <ScreenScroll>
        <LetterHero letter={letter} isStill={isStill} replayCount={replayCount} />
        <MnemonicCard letterId={letter.id} />
        <Card className="gap-1.5">
          <Text role="heading" variant="label">
            {t("hangul.letter.notes")}
          </Text>
          <Text>{getText(letter.id, "notes")}</Text>
          <VoiceLabel item={letter.sample} />
        </Card>
        <Section title={t("hangul.letter.vocabulary")}>
          {letter.vocabulary.map((word) => (
            <WordCard
              key={word.id}
              word={word}
              highlightedIndexes={findOccurrences(word.ko, letter.letter).map(
                ({ syllableIndex }) => syllableIndex,
              )}
            />
          ))}
        </Section>
        <ConfusableLetters letter={letter} />
        <RatingInput targetType="lesson" targetId={letter.id} />
        <NeighborLetters letter={letter} />
      </ScreenScroll>
      <BottomBar>
        <Button
          variant="soft"
          icon={PencilLine}
          label={t("hangul.letter.trace")}
          layoutClassName="shrink grow"
          onPress={() => router.push(`${lessonPath}/trace`)}
        />
        <Button
          label={t("hangul.takeQuiz")}
          layoutClassName="shrink grow-[2]"
          onPress={() => router.push(`${lessonPath}/quiz`)}
        />
      </BottomBar>
    </Screen>
  );
}
