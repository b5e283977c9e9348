import { disassemble } from "es-hangul";
import type { ReadingLesson, SpokenItem, WordGroup } from "@/lib/learning/content";
import { shuffleItems } from "@/lib/learning/shuffle";
import {
  type ChoiceQuestion,
  createChoices,
  createWordSolution,
  type SignQuestion,
} from "./questions";

const WORDS_PER_ROUND = 10;

export function createReadingQuiz({ quiz, quizKind }: ReadingLesson): ChoiceQuestion[] {
  const isListening = quizKind === "listening";
  return shuffleItems(quiz).map(({ word, wrongPronunciations }) => ({
    kind: isListening ? "hearWord" : "pronounceWord",
    item: word,
    prompt: isListening ? null : word.ko,
    solution: createWordSolution(word),
    choices: createChoices(word.pronounced, wrongPronunciations),
  }));
}

/** Higher for shared letters and equal length, so that neither reveals the answer. */
function measureSimilarity(word: SpokenItem, candidate: SpokenItem): number {
  const jamos = disassemble(word.ko);
  const candidateJamos = disassemble(candidate.ko);
  const sharedCount = [...new Set(jamos)].filter((jamo) => candidateJamos.includes(jamo)).length;
  const hasSameInitial = jamos[0] === candidateJamos[0];
  return (
    sharedCount + 2 * Number(hasSameInitial) - 2 * Math.abs(word.ko.length - candidate.ko.length)
  );
}

export function createReadingGame({ id: groupId, words }: WordGroup): SignQuestion[] {
  return shuffleItems(words)
    .slice(0, WORDS_PER_ROUND)
    .map((word) => {
      const distractors = words
        .map((candidate) => ({ candidate, similarity: measureSimilarity(word, candidate) }))
        .sort((first, second) => second.similarity - first.similarity)
        .map(({ candidate }) => candidate.romanization);
      return {
        kind: "readSign",
        groupId,
        item: word,
        prompt: word.ko,
        solution: createWordSolution(word),
        choices: createChoices(word.romanization, distractors),
      };
    });
}
