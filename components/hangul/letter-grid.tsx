import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { KoreanText, Text } from "@/components/ui/text";
import { TileGrid } from "@/components/ui/tile-grid";
import { Touchable } from "@/components/ui/touchable";
import { mergeClasses } from "@/lib/class-names";
import type { Letter } from "@/lib/learning/content";
import { useProgressStore } from "@/stores/progress";

const FIVE_COLUMN_MIN_WIDTH_POINTS = 360;

interface LetterTileProps {
  letter: Letter;
  onPress: () => void;
}

function LetterTile({ letter, onPress }: LetterTileProps) {
  const { t } = useTranslation();
  const isCompleted = useProgressStore(({ progress }) => progress[letter.id]?.completed);
  const label = `${letter.letter} ${letter.soundLabel}`;
  const textClasses = mergeClasses(
    "text-center",
    isCompleted ? "text-primary-foreground" : "text-primary",
  );
  return (
    <Touchable
      aria-label={isCompleted ? t("hangul.completed", { label }) : label}
      layoutClassName="grow"
      className={mergeClasses(
        "justify-center rounded-button py-2",
        isCompleted ? "bg-primary" : "bg-soft",
      )}
      onPress={onPress}
    >
      <KoreanText variant="title" maxFontSizeMultiplier={1.5} className={textClasses}>
        {letter.letter}
      </KoreanText>
      <Text size={12} weight="semibold" language="en" className={textClasses}>
        {letter.soundLabel}
      </Text>
      {isCompleted && (
        <View className="absolute right-1.5 top-1.5">
          <Icon icon={Check} color="primaryForeground" size={12} />
        </View>
      )}
    </Touchable>
  );
}

interface LetterGridProps {
  letters: Letter[];
  onSelect: (letterId: string) => void;
}

export function LetterGrid({ letters, onSelect }: LetterGridProps) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <TileGrid columnCount={width / fontScale >= FIVE_COLUMN_MIN_WIDTH_POINTS ? 5 : 4}>
      {letters.map((letter) => (
        <LetterTile key={letter.id} letter={letter} onPress={() => onSelect(letter.id)} />
      ))}
    </TileGrid>
  );
}
