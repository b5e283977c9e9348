import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { KoreanText, Text } from "@/components/ui/text";
import { TileGrid } from "@/components/ui/tile-grid";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";
import type { Letter } from "@/lib/learning/content";
import { getLessonPath } from "@/lib/learning/course";
import { useProgressStore } from "@/stores/progress";

interface LetterTileProps {
  letter: Letter;
}

function LetterTile({ letter }: LetterTileProps) {
  const { t } = useTranslation();
  const router = useRouter();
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
      onPress={() => router.push(getLessonPath("letter", letter.id))}
    >
      <KoreanText variant="title" className={textClasses}>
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
  /** Can contain a letter more than once. */
  letters: Letter[];
  /** By default, as many as fit the screen's width. */
  columnCount?: number;
}

export function LetterGrid({ letters, columnCount }: LetterGridProps) {
  const { isCompact } = useLayoutSize();
  const tiles = letters.map((letter, index) => ({ letter, index }));
  return (
    <TileGrid columnCount={columnCount ?? (isCompact ? 4 : 5)}>
      {tiles.map(({ letter, index }) => (
        <LetterTile key={index} letter={letter} />
      ))}
    </TileGrid>
  );
}
