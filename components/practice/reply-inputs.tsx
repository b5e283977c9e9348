import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { Romanization } from "@/components/phrases/romanization";
import { ChoiceList } from "@/components/quiz/choice-list";
import { ListGroup } from "@/components/ui/list-row";
import { KoreanText, Text } from "@/components/ui/text";
import { playHaptic } from "@/lib/haptics";
import { createKoreanChoice } from "@/lib/practice/choices";
import type { Reply, TurnAnswer } from "@/lib/practice/role-play";
import { createWordTiles, matchesPhrase, type WordTile } from "@/lib/practice/word-tiles";
import { usePhrasePreferencesStore } from "@/stores/phrase-preferences";
import { SentenceBuilder } from "./sentence-builder";

interface ReplyInputProps {
  replies: Reply[];
  answer: TurnAnswer | undefined;
  onAnswer: (answer: TurnAnswer) => void;
}

export function ReplyPicker({ replies, answer, onAnswer }: ReplyInputProps) {
  const showsRomanization = usePhrasePreferencesStore((state) => state.showsRomanization);
  const choices = replies.map((reply) => ({
    ...createKoreanChoice(reply.phrase, { isCorrect: reply.isCorrect, showsRomanization }),
    reply,
  }));
  return (
    <ChoiceList
      choices={choices}
      selectedId={answer?.reply?.phraseId ?? null}
      revealsAnswer={false}
      onSelect={({ reply }) => onAnswer({ reply })}
    />
  );
}

export function ReplyBuilder({ replies, answer, onAnswer }: ReplyInputProps) {
  const [tiles] = useState(() => createWordTiles(replies.map(({ phrase }) => phrase)));

  function submitSentence(selectedTiles: WordTile[]): void {
    const reply = replies.find(({ phrase }) => matchesPhrase(selectedTiles, phrase));
    playHaptic(reply?.isCorrect ? "success" : "error");
    onAnswer({ reply });
  }

  return (
    <SentenceBuilder
      tiles={tiles}
      minTileCount={1}
      isCorrect={answer && (answer.reply?.isCorrect ?? false)}
      onSubmit={submitSentence}
    />
  );
}

interface SpokenReplyOptionsProps {
  replies: Reply[];
  canPlay: boolean;
}

export function SpokenReplyOptions({ replies, canPlay }: SpokenReplyOptionsProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text variant="caption" className="text-muted-foreground">
        {t("practice.rolePlay.sayHint")}
      </Text>
      <ListGroup>
        {replies.map(({ phrase }) => (
          <View key={phrase.id} className="min-h-16 flex-row items-center gap-2 py-2 pl-4 pr-3">
            <View className="flex-1">
              <KoreanText variant="label" size={19}>
                {phrase.ko}
              </KoreanText>
              <Romanization item={phrase} />
            </View>
            <View className="w-11">{canPlay && <PlayButton item={phrase} />}</View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}
