import type { Strings } from "./locale-files";

export const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

const PLACEHOLDER_PATTERN = /\{\{[^}]+\}\}/g;
const MAX_COUNT = 200;

/** Returns the plural categories that realistic counts select; French "many" starts at a million. */
function getPluralCategories(language: string): string[] {
  const rules = new Intl.PluralRules(language);
  return [
    ...new Set([...Array.from({ length: MAX_COUNT }, (_, count) => rules.select(count)), "other"]),
  ];
}

/** Maps each key that `language` needs to the English string that it translates. */
function getExpectedStrings(english: Strings, language: string): Strings {
  const categories = getPluralCategories(language);
  return Object.fromEntries(
    Object.entries(english).flatMap(([key, text]) => {
      if (!PLURAL_SUFFIX_PATTERN.test(key)) return [[key, text]];
      if (!key.endsWith("_other")) return [];
      return categories.map((category) => [
        key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
        text,
      ]);
    }),
  );
}

function listPlaceholders(text: string): string {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join(" ");
}

function isUntranslated(text: string, englishText: string, sharedWords: string[]): boolean {
  const words = englishText.replace(PLACEHOLDER_PATTERN, "").match(/\p{Script=Latin}+/gu) ?? [];
  return text === englishText && words.some((word) => !sharedWords.includes(word.toLowerCase()));
}

interface Translation {
  language: string;
  strings: Strings;
  /** Lowercase words that are spelled the same in English and in `language`. */
  sharedWords: string[];
}

export function findTranslationProblems(
  english: Strings,
  { language, strings, sharedWords }: Translation,
): string[] {
  const expectedStrings = getExpectedStrings(english, language);
  const problems = Object.keys(strings)
    .filter((key) => !(key in expectedStrings))
    .map((key) => `${key}: unexpected key`);

  for (const [key, englishText] of Object.entries(expectedStrings)) {
    const text = strings[key];
    if (!text) {
      problems.push(`${key}: missing`);
    } else if (listPlaceholders(text) !== listPlaceholders(englishText)) {
      problems.push(`${key}: placeholders differ from "${englishText}"`);
    } else if (language !== "en" && isUntranslated(text, englishText, sharedWords)) {
      problems.push(`${key}: "${text}" is still English`);
    }
  }
  return problems;
}
