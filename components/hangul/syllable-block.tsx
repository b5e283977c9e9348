import { View } from "react-native";
import { KoreanText, Text } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import { composeSyllable, getVowelLayout, type SyllableParts } from "@/lib/hangul/syllables";

const LAYOUT_CLASSES = {
  vertical: { initial: "h-full w-1/2", vowel: "h-full w-1/2" },
  horizontal: { initial: "h-1/2 w-full", vowel: "h-1/2 w-full" },
  wrapping: { initial: "h-3/5 w-1/2", vowel: "h-full w-full items-end justify-end pb-1 pr-3" },
};

interface SlotProps {
  jamo: string;
  className: string;
  textClassName: string;
}

function Slot({ jamo, className, textClassName }: SlotProps) {
  return (
    <View
      testID="syllable-slot"
      className={mergeClasses(
        "items-center justify-center rounded-xl border-2 border-card",
        className,
      )}
    >
      <KoreanText size={26} weight="bold" allowFontScaling={false} className={textClassName}>
        {jamo}
      </KoreanText>
    </View>
  );
}

interface SyllableBlockProps {
  parts: SyllableParts;
  /** By default, true when `parts.final` is not empty. */
  hasFinalSlot?: boolean;
}

/** Shows each letter in its position, beside the syllable that they compose. */
export function SyllableBlock({ parts, hasFinalSlot = parts.final !== "" }: SyllableBlockProps) {
  const classes = LAYOUT_CLASSES[getVowelLayout(parts.vowel)];
  const syllable = composeSyllable(parts);
  return (
    <View className="flex-row items-center justify-center gap-4">
      <View aria-hidden className="h-28 w-28">
        <View className="flex-[2]">
          <Slot
            jamo={parts.vowel}
            className={`absolute bottom-0 right-0 bg-soft ${classes.vowel}`}
            textClassName="text-primary"
          />
          <Slot
            jamo={parts.initial}
            className={`absolute left-0 top-0 bg-primary ${classes.initial}`}
            textClassName="text-primary-foreground"
          />
        </View>
        {hasFinalSlot && (
          <Slot jamo={parts.final} className="flex-1 bg-muted" textClassName="text-foreground" />
        )}
      </View>
      <Text aria-hidden size={26} allowFontScaling={false} className="text-muted-foreground">
        =
      </Text>
      <KoreanText
        aria-live="polite"
        size={84}
        weight="bold"
        allowFontScaling={false}
        className={mergeClasses("w-24 text-center", !syllable && "text-muted-foreground")}
      >
        {syllable || "?"}
      </KoreanText>
    </View>
  );
}
