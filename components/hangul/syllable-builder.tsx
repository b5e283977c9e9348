import Volume2 from "lucide-react-native/icons/volume-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useKoreanSpeech } from "@/hooks/useKoreanSpeech";
import { useLearningContent } from "@/hooks/useLearningContent";
import {
  canFillPosition,
  composeSyllable,
  romanizeSyllable,
  SYLLABLE_POSITIONS,
  type SyllableParts,
  type SyllablePosition,
} from "@/lib/hangul/syllables";
import { JamoPicker } from "./jamo-picker";
import { SyllableBlock } from "./syllable-block";
import { SyllableWord } from "./syllable-word";

// A 44 pt tile and its 8 pt gap.
const MIN_COLUMN_WIDTH_POINTS = 52;
// The screen's two gutters, less the gap that the last column does not need.
const GRID_MARGIN_POINTS = 24;

export function SyllableBuilder() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { isAvailable, speakText } = useKoreanSpeech();
  const [parts, setParts] = useState<SyllableParts>({ initial: "ㅎ", vowel: "ㅏ", final: "ㄴ" });
  const [position, setPosition] = useState<SyllablePosition>("initial");
  const syllable = composeSyllable(parts);
  const jamos = useLearningContent().letters.map(({ letter }) => letter);
  return (
    <>
      <Card className="gap-2">
        <SyllableBlock parts={parts} />
        <View className="flex-row items-center justify-center gap-3">
          <Text variant="section" language="en">
            {romanizeSyllable(parts)}
          </Text>
          {isAvailable && (
            <>
              <Text variant="caption" className="flex-1 text-right text-muted-foreground">
                {t("audio.syntheticVoice")}
              </Text>
              <IconButton
                variant="soft"
                icon={Volume2}
                label={t("audio.play", { text: syllable })}
                onPress={() => speakText(syllable)}
              />
            </>
          )}
        </View>
      </Card>
      <SegmentedControl
        label={t("hangul.builder.position")}
        options={SYLLABLE_POSITIONS.map((value) => ({
          value,
          label: t(`hangul.builder.positions.${value}`),
        }))}
        value={position}
        onChange={setPosition}
      />
      <JamoPicker
        position={position}
        options={["", ...jamos].filter((jamo) => canFillPosition(position, jamo))}
        value={parts[position]}
        columnCount={Math.floor((width - GRID_MARGIN_POINTS) / MIN_COLUMN_WIDTH_POINTS)}
        onChange={(jamo) => setParts({ ...parts, [position]: jamo })}
      />
      <SyllableWord syllable={syllable} />
    </>
  );
}
