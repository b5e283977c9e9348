import { cva } from "class-variance-authority";
import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  CHOICE_STATUS_CLASSES,
  type ChoiceStatus,
  ChoiceStatusIcon,
} from "@/components/quiz/choice-status";
import { Icon } from "@/components/ui/icon";
import { KoreanText } from "@/components/ui/text";
import { TileGrid } from "@/components/ui/tile-grid";
import { Touchable } from "@/components/ui/touchable";
import type { SyllablePosition } from "@/lib/hangul/syllables";
import { playHaptic } from "@/lib/haptics";

type JamoStatus = ChoiceStatus | "selected";

const getTileClasses = cva("min-h-12 items-center justify-center rounded-button border", {
  variants: { status: { ...CHOICE_STATUS_CLASSES, selected: "border-primary bg-primary" } },
});

interface JamoTileProps {
  jamo: string;
  status: JamoStatus;
  isSelected: boolean;
  onPress: () => void;
}

function JamoTile({ jamo, status, isSelected, onPress }: JamoTileProps) {
  const { t } = useTranslation();
  const label = jamo || t("hangul.builder.noFinal");
  const isMarked = status === "correct" || status === "incorrect";
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isMarked ? t(`learn.quiz.choices.${status}`, { label }) : label}
      accessibilityLanguage={jamo && !isMarked ? "ko" : undefined}
      layoutClassName="grow"
      className={getTileClasses({ status })}
      onPress={onPress}
    >
      {jamo ? (
        <KoreanText
          size={24}
          weight="semibold"
          className={status === "selected" ? "text-primary-foreground" : "text-foreground"}
        >
          {jamo}
        </KoreanText>
      ) : (
        <Icon icon={Ban} color={isSelected ? "primaryForeground" : "mutedForeground"} />
      )}
      {isMarked && (
        <View className="absolute right-1 top-1">
          <ChoiceStatusIcon status={status} size={14} />
        </View>
      )}
    </Touchable>
  );
}

interface JamoPickerProps {
  position: SyllablePosition;
  /** An empty string is the option that leaves the position empty. */
  options: string[];
  value: string;
  /** When set, the picker marks `value` as correct or incorrect and ignores presses. */
  revealedAnswer?: string;
  columnCount: number;
  onChange: (jamo: string) => void;
}

export function JamoPicker({
  position,
  options,
  value,
  revealedAnswer,
  columnCount,
  onChange,
}: JamoPickerProps) {
  const { t } = useTranslation();

  function getStatus(jamo: string): JamoStatus {
    if (jamo === revealedAnswer) return "correct";
    if (jamo !== value) return "neutral";
    return revealedAnswer === undefined ? "selected" : "incorrect";
  }

  function selectJamo(jamo: string): void {
    if (revealedAnswer !== undefined) return;
    playHaptic("selection");
    onChange(jamo);
  }

  return (
    <TileGrid
      role="radiogroup"
      aria-label={t(`hangul.builder.positions.${position}`)}
      columnCount={columnCount}
    >
      {options.map((jamo) => (
        <JamoTile
          key={jamo}
          jamo={jamo}
          status={getStatus(jamo)}
          isSelected={jamo === value}
          onPress={() => selectJamo(jamo)}
        />
      ))}
    </TileGrid>
  );
}
