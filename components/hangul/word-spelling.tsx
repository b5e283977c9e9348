import { View } from "react-native";
import { KoreanText } from "@/components/ui/text";
import { useLearningContent } from "@/hooks/useLearningContent";
import { listJamos } from "@/lib/hangul/syllables";
import { LetterGrid } from "./letter-grid";

interface WordSpellingProps {
  text: string;
}

/** Shows each syllable of `text` beside its letters, which open their lessons. */
export function WordSpelling({ text }: WordSpellingProps) {
  const { letters } = useLearningContent();
  const rows = [...text.replaceAll(" ", "")].map((syllable, index) => ({
    index,
    syllable,
    syllableLetters: listJamos(syllable).flatMap((jamo) =>
      letters.filter(({ letter }) => letter === jamo),
    ),
  }));
  return (
    <View className="gap-2">
      {rows.map(({ index, syllable, syllableLetters }) => (
        <View key={index} className="flex-row gap-2">
          <View className="w-16 items-center justify-center rounded-button border border-border bg-card">
            <KoreanText size={34} weight="bold">
              {syllable}
            </KoreanText>
          </View>
          <View className="flex-1">
            <LetterGrid letters={syllableLetters} columnCount={3} />
          </View>
        </View>
      ))}
    </View>
  );
}
