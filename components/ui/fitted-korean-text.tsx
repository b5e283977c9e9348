import { useWindowDimensions } from "react-native";
import { fitFontSize } from "@/lib/i18n/fit-text";
import { KoreanText } from "./text";

const MIN_FONT_SIZE = 22;

interface FittedKoreanTextProps {
  text: string;
  maxSize: number;
  lineCount: number;
  /** The window's width minus the width available to the text. */
  horizontalInset: number;
  className?: string;
}

/** Korean for another person to read, as large as fits. Longer text wraps and is never cut off. */
export function FittedKoreanText({
  text,
  maxSize,
  lineCount,
  horizontalInset,
  className,
}: FittedKoreanTextProps) {
  const width = useWindowDimensions().width - horizontalInset;
  const size = fitFontSize(text, { width, maxSize, lineCount, minSize: MIN_FONT_SIZE });
  return (
    <KoreanText weight="bold" size={size} maxFontSizeMultiplier={1} className={className}>
      {text}
    </KoreanText>
  );
}
