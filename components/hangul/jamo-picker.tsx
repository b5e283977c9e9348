import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/ui/icon";
import { KoreanText } from "@/components/ui/text";
import { TileGrid } from "@/components/ui/tile-grid";
import { Touchable } from "@/components/ui/touchable";
import { mergeClasses } from "@/lib/class-names";
import type { SyllablePosition } from "@/lib/hangul/syllables";

interface JamoPickerProps {
  position: SyllablePosition;
  /** An empty string is the option that leaves the position empty. */
  options: string[];
  value: string;
  columnCount: number;
  onChange: (jamo: string) => void;
}

export function JamoPicker({ position, options, value, columnCount, onChange }: JamoPickerProps) {
  const { t } = useTranslation();
  return (
    <TileGrid
      role="radiogroup"
      aria-label={t(`hangul.builder.positions.${position}`)}
      columnCount={columnCount}
    >
      {options.map((jamo) => {
        const isSelected = jamo === value;
        return (
          <Touchable
            key={jamo}
            role="radio"
            aria-checked={isSelected}
            aria-label={jamo || t("hangul.builder.noFinal")}
            accessibilityLanguage={jamo ? "ko" : undefined}
            haptic="selection"
            layoutClassName="grow"
            className={mergeClasses(
              "min-h-12 items-center justify-center rounded-button border",
              isSelected ? "border-primary bg-primary" : "border-border bg-card",
            )}
            onPress={() => onChange(jamo)}
          >
            {jamo ? (
              <KoreanText
                size={24}
                weight="semibold"
                maxFontSizeMultiplier={1.5}
                className={isSelected ? "text-primary-foreground" : "text-foreground"}
              >
                {jamo}
              </KoreanText>
            ) : (
              <Icon icon={Ban} color={isSelected ? "primaryForeground" : "mutedForeground"} />
            )}
          </Touchable>
        );
      })}
    </TileGrid>
  );
}
