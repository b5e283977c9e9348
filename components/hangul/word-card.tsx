import { View } from "react-native";
import { PlayButton } from "@/components/audio/play-button";
import { Card } from "@/components/ui/card";
import { KoreanText, Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { findChangedSyllables } from "@/lib/hangul/syllables";
import type { SpokenItem } from "@/lib/learning/content";

const WORD_TEXT_PROPS = { size: 22, weight: "bold" } as const;

interface WordCardProps {
  word: SpokenItem;
  /** By default, the syllables whose sound changes are highlighted. */
  highlightedIndexes?: number[];
}

export function WordCard({ word, highlightedIndexes = findChangedSyllables(word) }: WordCardProps) {
  const translation = useContentText("lessons")(word.id, "translation");
  const syllables = [...word.ko].map((text, index) => ({ text, index }));
  return (
    <Card className="flex-row items-center gap-3 py-3">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <KoreanText {...WORD_TEXT_PROPS}>
            {syllables.map(({ text, index }) =>
              highlightedIndexes.includes(index) ? (
                <KoreanText key={index} {...WORD_TEXT_PROPS} className="bg-soft text-primary">
                  {text}
                </KoreanText>
              ) : (
                text
              ),
            )}
          </KoreanText>
          {word.pronounced !== word.ko && (
            <KoreanText
              size={19}
              className="text-muted-foreground"
            >{`[${word.pronounced}]`}</KoreanText>
          )}
        </View>
        <Text variant="caption" className="text-muted-foreground">
          {translation ? `${word.romanization} · ${translation}` : word.romanization}
        </Text>
      </View>
      <PlayButton item={word} />
    </Card>
  );
}
