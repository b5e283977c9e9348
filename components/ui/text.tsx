import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useKoreanLineBreaks } from "@/hooks/useKoreanLineBreaks";
import { useLanguage } from "@/hooks/useLanguage";
import { mergeClasses } from "@/lib/class-names";
import type { Language } from "@/lib/i18n/languages";
import { type FontWeight, getMaxFontScale, getTextStyle } from "@/lib/i18n/typography";

const VARIANTS = {
  title: { size: 28, weight: "bold" },
  section: { size: 19, weight: "bold" },
  header: { size: 17, weight: "semibold" },
  label: { size: 15, weight: "semibold" },
  body: { size: 15, weight: "regular" },
  caption: { size: 13, weight: "regular" },
} as const;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  /** Overrides the variant's font size, in points. */
  size?: number;
  /** The text's language, when it differs from the interface language. */
  language?: Language;
}

export function Text({
  variant = "body",
  weight,
  size,
  language,
  className,
  style,
  ...props
}: TextProps) {
  const interfaceLanguage = useLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const defaults = VARIANTS[variant];
  const fontSize = size ?? defaults.size;
  const lineBreakProps = useKoreanLineBreaks(props);
  return (
    <NativeText
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      className={mergeClasses("text-foreground", className)}
      style={[getTextStyle(textLanguage, weight ?? defaults.weight, fontSize), style]}
      {...props}
      {...lineBreakProps}
    />
  );
}

export function KoreanText(props: Omit<TextProps, "language">) {
  return <Text language="ko" {...props} />;
}
