import { BASIC_CONSONANT_ILLUSTRATIONS } from "./basic-consonants";
import { BASIC_VOWEL_ILLUSTRATIONS } from "./basic-vowels";
import { COMPOUND_VOWEL_ILLUSTRATIONS } from "./compound-vowels";
import { DERIVED_CONSONANT_ILLUSTRATIONS } from "./derived-consonants";
import type { IllustrationLayer, IllustrationSet } from "./parts";

const ILLUSTRATIONS: IllustrationSet = {
  ...BASIC_VOWEL_ILLUSTRATIONS,
  ...BASIC_CONSONANT_ILLUSTRATIONS,
  ...DERIVED_CONSONANT_ILLUSTRATIONS,
  ...COMPOUND_VOWEL_ILLUSTRATIONS,
};

/** Returns the picture of the letter's mnemonic, or no layers for an unknown `letterId`. */
export function drawIllustration(letterId: string): IllustrationLayer[] {
  return ILLUSTRATIONS[letterId]?.() ?? [];
}
