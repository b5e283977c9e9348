import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FittedKoreanText } from "@/components/ui/fitted-korean-text";
import { KoreanText, Text } from "@/components/ui/text";
import { useContentText } from "@/hooks/useContentText";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import type { Phrase } from "@/lib/learning/content";
import { Romanization } from "./romanization";

// The screen's gutters and a card's padding, in points.
const HORIZONTAL_INSET = 66;

interface PhraseHeadingProps {
  phrase: Phrase;
}

export function PhraseHeading({ phrase }: PhraseHeadingProps) {
  const { t } = useTranslation();
  const getText = useContentText("phrases");
  const { isCompact } = useLayoutSize();
  return (
    <View className={isCompact ? "gap-0.5" : "gap-1 py-2"}>
      <FittedKoreanText
        text={phrase.ko}
        maxSize={isCompact ? 32 : 38}
        lineCount={2}
        horizontalInset={HORIZONTAL_INSET}
        className="text-center"
      />
      {phrase.pronounced !== phrase.ko && (
        <KoreanText
          size={17}
          accessibilityHint={t("phrases.pronounced")}
          className="text-center text-primary"
        >
          {`[${phrase.pronounced.replace(/[.?!]$/, "")}]`}
        </KoreanText>
      )}
      <Romanization item={phrase} size={16} className="text-center" />
      <Text size={18} className="text-center">
        {getText(phrase.id, "translation")}
      </Text>
    </View>
  );
}
