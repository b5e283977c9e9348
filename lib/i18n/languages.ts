import type { Schemas } from "@/lib/api/types";

export type Language = Schemas["Language"];

export const LANGUAGES = [
  "en",
  "ko",
  "ja",
  "zh-Hans",
  "zh-Hant",
  "vi",
  "th",
  "fr",
  "de",
  "es",
  "ru",
  "ne",
  "mn",
] as const satisfies readonly Language[];

export const FALLBACK_LANGUAGE = "en";

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ko: "한국어",
  ja: "日本語",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  vi: "Tiếng Việt",
  th: "ไทย",
  fr: "Français",
  de: "Deutsch",
  es: "Español",
  ru: "Русский",
  ne: "नेपाली",
  mn: "Монгол",
};

const TRADITIONAL_CHINESE_SUBTAGS = ["hant", "tw", "hk", "mo"];

function matchLanguageTag(languageTag: string): Language | undefined {
  const [languageCode, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (languageCode !== "zh") return LANGUAGES.find((language) => language === languageCode);
  const isTraditional =
    !subtags.includes("hans") &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? "zh-Hant" : "zh-Hans";
}

/** Returns the first supported language among the BCP 47 `languageTags`, else English. */
export function suggestLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguageTag).find(Boolean) ?? FALLBACK_LANGUAGE;
}
