import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { VoiceLabel } from "@/components/audio/voice-label";
import { SessionFrame } from "@/components/quiz/session-frame";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { KoreanText, Text } from "@/components/ui/text";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useContentText } from "@/hooks/useContentText";
import type { SpokenItem, WordGroup } from "@/lib/learning/content";
import { getLessonPath } from "@/lib/learning/course";
import { StepBar } from "./step-bar";
import { WordSign } from "./word-sign";
import { WordSpelling } from "./word-spelling";

interface WordLessonProps {
  group: WordGroup;
  word: SpokenItem;
}

export function WordLesson({ group, word }: WordLessonProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const getText = useContentText("lessons");
  const step = { stepIndex: group.words.indexOf(word), stepCount: group.words.length };
  useAutoplay(word);
  return (
    <SessionFrame
      title={getText(group.id, "title")}
      {...step}
      footer={
        <StepBar
          {...step}
          onStepChange={(index) => router.setParams({ wordId: group.words[index]?.id })}
          onStartQuiz={() => router.replace(`${getLessonPath("game", group.id)}/quiz`)}
        />
      }
    >
      <Card className="max-h-52 grow items-center justify-center border-soft bg-soft">
        <WordSign groupId={group.id} text={word.ko} />
      </Card>
      <Card className="flex-row items-center gap-3 py-3">
        <View className="flex-1">
          <Text variant="section">{getText(word.id, "translation")}</Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text language="en" className="text-muted-foreground">
              {word.romanization}
            </Text>
            {word.pronounced !== word.ko && (
              <KoreanText className="text-muted-foreground">{`[${word.pronounced}]`}</KoreanText>
            )}
          </View>
        </View>
        <PlayButton item={word} />
      </Card>
      <Section title={t("hangul.words.letters")}>
        <WordSpelling text={word.ko} />
      </Section>
      <VoiceLabel item={word} />
    </SessionFrame>
  );
}
