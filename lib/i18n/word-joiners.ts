const WORD_JOINER = "\u2060";

// A letter or digit that is followed by Hangul, or Hangul that is followed by one.
const KOREAN_WORD_INTERIOR = /[가-힣A-Za-z0-9](?=[가-힣])|[가-힣](?=[A-Za-z0-9])/g;

/** Inserts an invisible character that forbids a line break at each position in a Korean word. */
export function insertWordJoiners(text: string): string {
  return text.replace(KOREAN_WORD_INTERIOR, `$&${WORD_JOINER}`);
}
