import {
  assemble,
  canBeChoseong,
  canBeJongseong,
  canBeJungseong,
  disassemble,
  getChoseong,
  getJongseong,
  getJungseong,
  romanize,
} from "es-hangul";
import type { SpokenItem } from "@/lib/learning/content";

export const SYLLABLE_POSITIONS = ["initial", "vowel", "final"] as const;

export type SyllablePosition = (typeof SYLLABLE_POSITIONS)[number];

/** An empty string marks an empty position. */
export type SyllableParts = Record<SyllablePosition, string>;

const HORIZONTAL_VOWELS = new Set("ㅗㅛㅜㅠㅡ");
const WRAPPING_VOWELS = new Set("ㅘㅙㅚㅝㅞㅟㅢ");
const POSITION_CHECKS = { initial: canBeChoseong, vowel: canBeJungseong, final: canBeJongseong };

export function canFillPosition(position: SyllablePosition, jamo: string): boolean {
  return POSITION_CHECKS[position](jamo);
}

/** Returns an empty string until `parts` has both an initial and a vowel. */
export function composeSyllable({ initial, vowel, final }: SyllableParts): string {
  return initial && vowel ? assemble([initial, vowel, final]) : "";
}

export function decomposeSyllable(syllable: string): SyllableParts {
  return {
    initial: getChoseong(syllable),
    vowel: getJungseong(syllable),
    final: getJongseong(syllable),
  };
}

/** Returns the letters of `syllable` in reading order. A final such as ㄺ is two letters. */
export function listJamos(syllable: string): string[] {
  const { initial, vowel, final } = decomposeSyllable(syllable);
  return [initial, vowel, ...disassemble(final)];
}

export function romanizeSyllable(parts: SyllableParts): string {
  // es-hangul drops a final ㅎ, which is pronounced as ㄷ in an isolated syllable.
  return romanize(composeSyllable({ ...parts, final: parts.final === "ㅎ" ? "ㄷ" : parts.final }));
}

export function getVowelLayout(vowel: string): "vertical" | "horizontal" | "wrapping" {
  if (WRAPPING_VOWELS.has(vowel)) return "wrapping";
  return HORIZONTAL_VOWELS.has(vowel) ? "horizontal" : "vertical";
}

export interface JamoOccurrence {
  syllableIndex: number;
  position: SyllablePosition;
  parts: SyllableParts;
}

/** Lists where `jamo` fills a whole position in `word`; ㅘ does not contain ㅏ. */
export function findOccurrences(word: string, jamo: string): JamoOccurrence[] {
  return [...word].flatMap((syllable, syllableIndex) => {
    const parts = decomposeSyllable(syllable);
    return SYLLABLE_POSITIONS.filter((position) => parts[position] === jamo).map((position) => ({
      syllableIndex,
      position,
      parts,
    }));
  });
}

/** Returns the indexes of the syllables that are not pronounced as they are spelled. */
export function findChangedSyllables({ ko, pronounced }: SpokenItem): number[] {
  return [...ko].flatMap((syllable, index) => (syllable === pronounced[index] ? [] : index));
}
