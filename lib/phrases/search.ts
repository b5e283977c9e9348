import type { GetText } from "@/lib/i18n/content-text";
import type { Phrase } from "@/lib/learning/content";

const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f]|['’]/g;
const SEPARATOR_PATTERN = /[\s,.?!¿¡:;"“”„«»()。、「」-]+/;

export type PhraseIndex = { phrase: Phrase; words: string[]; joinedFields: string[] }[];

function splitWords(text: string): string[] {
  // NFKD also splits Hangul into jamo, so that a half-typed syllable matches.
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, "")
    .replaceAll("đ", "d")
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

export function buildPhraseIndex(phrases: Phrase[], getText: GetText): PhraseIndex {
  return phrases.map((phrase) => {
    const translatedWords = splitWords(getText(phrase.id, "translation"));
    const koreanFields = [phrase.ko, phrase.pronounced, phrase.romanization].map(splitWords);
    return {
      phrase,
      words: [...translatedWords, ...koreanFields.flat()],
      // Learners cannot hear where Korean has spaces, so its fields are joined without them.
      joinedFields: [translatedWords.join(" "), ...koreanFields.map((words) => words.join(""))],
    };
  });
}

/** Returns the phrases that contain every word of `query`: whole words first, then prefixes. */
export function searchPhrases(index: PhraseIndex, query: string): Phrase[] {
  const terms = splitWords(query);

  function getRank(words: string[]): number {
    if (terms.every((term) => words.includes(term))) return 0;
    return terms.every((term) => words.some((word) => word.startsWith(term))) ? 1 : 2;
  }

  return index
    .filter(({ joinedFields }) =>
      terms.every((term) => joinedFields.some((field) => field.includes(term))),
    )
    .map(({ phrase, words }) => ({ phrase, rank: getRank(words) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ phrase }) => phrase);
}
