import Snail from "lucide-react-native/icons/snail";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { VoiceLabel } from "@/components/audio/voice-label";
import { ChoiceList } from "@/components/quiz/choice-list";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useAutoplay } from "@/hooks/useAutoplay";
import { useContentText } from "@/hooks/useContentText";
import { useSpokenAudio } from "@/hooks/useSpokenAudio";
import { playHaptic } from "@/lib/haptics";
import type { Phrase } from "@/lib/learning/content";
import type { Choice } from "@/lib/learning/quiz";
import { SLOW_RATE } from "@/lib/practice/activities";
import { createKoreanChoice } from "@/lib/practice/choices";
import type {
  PhraseChoiceQuestion,
  PhraseQuestion,
  SentenceQuestion,
} from "@/lib/practice/questions";
import { matchesPhrase, type WordTile } from "@/lib/practice/word-tiles";
import { usePhrasePreferencesStore } from "@/stores/phrase-preferences";
import { SentenceBuilder } from "./sentence-builder";

interface QuestionProps<Question> {
  question: Question;
  onAnswer: (isCorrect: boolean) => void;
}

interface ListeningPromptProps {
  phrase: Phrase;
}

function ListeningPrompt({ phrase }: ListeningPromptProps) {
  const { t } = useTranslation();
  const { playItem } = useSpokenAudio();
  useAutoplay(phrase);
  return (
    <View className="flex-row items-center gap-3">
      <PlayButton item={phrase} size="large" variant="primary" label={t("audio.listen")} />
      <IconButton
        variant="card"
        color="primary"
        icon={Snail}
        label={t("practice.listenSlowly")}
        onPress={() => playItem(phrase, { rate: SLOW_RATE })}
      />
    </View>
  );
}

function ChoiceAnswer({ question, onAnswer }: QuestionProps<PhraseChoiceQuestion>) {
  const getText = useContentText("phrases");
  const showsRomanization = usePhrasePreferencesStore((state) => state.showsRomanization);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const choices = question.options.map((option): Choice => {
    const isCorrect = option.id === question.phrase.id;
    return question.kind === "listening"
      ? { id: option.id, label: getText(option.id, "translation"), isCorrect }
      : createKoreanChoice(option, { isCorrect, showsRomanization });
  });

  function selectChoice({ id, isCorrect }: Choice): void {
    setSelectedId(id);
    onAnswer(isCorrect);
  }

  return <ChoiceList choices={choices} selectedId={selectedId} onSelect={selectChoice} />;
}

function SentenceAnswer({
  question: { phrase, tiles },
  onAnswer,
}: QuestionProps<SentenceQuestion>) {
  const [isCorrect, setIsCorrect] = useState<boolean>();

  function submitSentence(selectedTiles: WordTile[]): void {
    const isMatch = matchesPhrase(selectedTiles, phrase);
    playHaptic(isMatch ? "success" : "error");
    setIsCorrect(isMatch);
    onAnswer(isMatch);
  }

  return (
    <SentenceBuilder
      tiles={tiles}
      minTileCount={tiles.length}
      isCorrect={isCorrect}
      onSubmit={submitSentence}
    />
  );
}

/** The body of a SessionFrame. It holds the learner's answer, so each question needs a new mount. */
export function PhraseQuestionView({ question, onAnswer }: QuestionProps<PhraseQuestion>) {
  const { t } = useTranslation();
  const { playItem } = useSpokenAudio();
  const { kind, phrase } = question;
  const translation = useContentText("phrases")(phrase.id, "translation");

  function handleAnswer(isCorrect: boolean): void {
    if (kind !== "listening") playItem(phrase);
    onAnswer(isCorrect);
  }

  return (
    <>
      <Text role="heading" variant="section" className="text-center">
        {t(`practice.instructions.${kind}`)}
      </Text>
      <Card className="max-h-60 grow items-center justify-center gap-1 border-soft bg-soft py-2">
        {kind === "listening" ? (
          <ListeningPrompt phrase={phrase} />
        ) : (
          <Text
            size={20}
            weight="semibold"
            maxFontSizeMultiplier={1.2}
            className="py-2 text-center"
          >
            {translation}
          </Text>
        )}
        {kind === "sentence" && (
          <View className="flex-row items-center gap-3 pb-1">
            <PlayButton item={phrase} variant="primary" label={t("audio.listen")} />
            <VoiceLabel item={phrase} className="shrink" />
          </View>
        )}
      </Card>
      {question.kind === "sentence" ? (
        <SentenceAnswer question={question} onAnswer={handleAnswer} />
      ) : (
        <ChoiceAnswer question={question} onAnswer={handleAnswer} />
      )}
      {kind !== "sentence" && <VoiceLabel item={phrase} className="justify-center" />}
    </>
  );
}
