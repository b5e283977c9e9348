import ArrowDown from "lucide-react-native/icons/arrow-down";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { KoreanText, Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { decomposeSyllable } from "@/lib/hangul/syllables";
import type { SpokenItem } from "@/lib/learning/content";
import { SyllableBlock } from "./syllable-block";

interface SyllableTileProps {
  syllable: string;
  isHighlighted: boolean;
}

function SyllableTile({ syllable, isHighlighted }: SyllableTileProps) {
  return (
    <View
      className={mergeClasses(
        "items-center self-stretch rounded-xl py-2",
        isHighlighted ? "bg-primary" : "bg-muted",
      )}
    >
      <KoreanText
        variant="title"
        allowFontScaling={false}
        className={isHighlighted ? "text-primary-foreground" : "text-foreground"}
      >
        {syllable}
      </KoreanText>
    </View>
  );
}

interface ExampleDiagramProps {
  word: SpokenItem;
}

/** Aligns spelling with pronunciation or, where they are equal, shows the first syllable's parts. */
export function ExampleDiagram({ word }: ExampleDiagramProps) {
  const { t } = useTranslation();
  if (word.ko === word.pronounced) {
    return (
      <Card>
        <SyllableBlock parts={decomposeSyllable(word.ko.charAt(0))} />
      </Card>
    );
  }

  const columns = [...word.ko].map((written, index) => ({
    index,
    written,
    spoken: word.pronounced.charAt(index),
  }));
  return (
    <Card
      accessible
      role="img"
      aria-label={`${t("hangul.reading.written")}: ${word.ko}. ${t("hangul.reading.spoken")}: ${word.pronounced}`}
      className="items-center gap-2 p-3"
    >
      <Text variant="caption" weight="semibold" className="text-muted-foreground">
        {t("hangul.reading.written")}
      </Text>
      <View className="flex-row justify-center gap-1.5 self-stretch">
        {columns.map(({ index, written, spoken }) => (
          <View key={index} className="max-w-14 flex-1 items-center gap-1">
            <SyllableTile syllable={written} isHighlighted={false} />
            <Icon icon={ArrowDown} color={written === spoken ? "border" : "primary"} size={18} />
            <SyllableTile syllable={spoken} isHighlighted={written !== spoken} />
          </View>
        ))}
      </View>
      <Text variant="caption" weight="semibold" className="text-primary">
        {t("hangul.reading.spoken")}
      </Text>
    </Card>
  );
}
