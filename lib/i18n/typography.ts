import type { TextStyle } from "react-native";
import type { Language } from "./languages";

const SYSTEM_FONT_WEIGHTS = { regular: "400", semibold: "600", bold: "700" } as const;

export type FontWeight = keyof typeof SYSTEM_FONT_WEIGHTS;

// Inter lacks these scripts, and a Korean font would draw Han characters in their Korean forms.
const SYSTEM_FONT_LANGUAGES: Language[] = ["ja", "zh-Hans", "zh-Hant", "th", "ne"];

// Stacked vowel and tone marks are clipped at a Latin line height.
const TALL_SCRIPT_LANGUAGES: Language[] = ["th", "ne"];

const DOUBLED_BODY_FONT_SIZE = 30;

function getLineHeightRatio(language: Language, fontSize: number): number {
  if (TALL_SCRIPT_LANGUAGES.includes(language)) return 1.6;
  return fontSize >= 24 ? 1.28 : 1.4;
}

/** Body text doubles. Larger text grows less, as it does in the system's own apps. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(2, Math.max(1.3, DOUBLED_BODY_FONT_SIZE / fontSize));
}

export function getFontStyle(language: Language, weight: FontWeight): TextStyle {
  if (SYSTEM_FONT_LANGUAGES.includes(language)) return { fontWeight: SYSTEM_FONT_WEIGHTS[weight] };
  return { fontFamily: `${language === "ko" ? "Pretendard" : "Inter"}-${weight}` };
}

export function getTextStyle(language: Language, weight: FontWeight, fontSize: number): TextStyle {
  return {
    ...getFontStyle(language, weight),
    fontSize,
    lineHeight: Math.round(fontSize * getLineHeightRatio(language, fontSize)),
    letterSpacing:
      fontSize >= 19 && !SYSTEM_FONT_LANGUAGES.includes(language) ? fontSize * -0.02 : 0,
  };
}
