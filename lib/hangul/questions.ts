import type { SpokenItem } from "@/lib/learning/content";
import type { Choice } from "@/lib/learning/quiz";
import { shuffleItems } from "@/lib/learning/shuffle";
import type { SyllableParts, SyllablePosition } from "./syllables";

const CHOICE_COUNT = 4;

/** Replaces the missing syllable in the prompt of a `completeWord` question. */
export const BLANK = "_";

export interface Solution {
  ko: string;
  romanization: string;
}

interface BaseQuestion {
  /** Plays before the answer in a listening question, and after it in any other. */
  item: SpokenItem;
  /** Null in a listening question. */
  prompt: string | null;
  /** Shown after the answer. */
  solution: Solution;
}

export interface ChoiceQuestion extends BaseQuestion {
  kind: "readLetter" | "findLetter" | "hearLetter" | "hearWord" | "completeWord" | "pronounceWord";
  choices: Choice[];
}

export interface SignQuestion extends BaseQuestion {
  kind: "readSign";
  groupId: string;
  choices: Choice[];
}

export interface BuildQuestion extends BaseQuestion {
  kind: "buildSyllable";
  expectedParts: SyllableParts;
  /** The positions that the learner fills. Any other position is given. */
  slots: { position: SyllablePosition; options: string[] }[];
}

export type HangulQuestion = ChoiceQuestion | SignQuestion | BuildQuestion;

/** Returns `answer` and the first distinct `distractors`, in random order. */
export function pickOptions(answer: string, distractors: string[]): string[] {
  return shuffleItems([...new Set([answer, ...distractors])].slice(0, CHOICE_COUNT));
}

export function createChoices(answer: string, distractors: string[]): Choice[] {
  const isKorean = /[ㄱ-ㅣ가-힣]/.test(answer);
  return pickOptions(answer, distractors).map((label) => ({
    id: label,
    label,
    isKorean,
    isCorrect: label === answer,
  }));
}

export function createWordSolution({ ko, pronounced, romanization }: SpokenItem): Solution {
  return { ko: ko === pronounced ? ko : `${ko} [${pronounced}]`, romanization };
}
