import { createLetterReviewQuestion } from "@/lib/hangul/letter-quiz";
import type { HangulQuestion } from "@/lib/hangul/questions";
import type { LearningContent, Phrase } from "@/lib/learning/content";
import type { DueItem, Progress } from "@/lib/learning/progress";
import { shuffleItems } from "@/lib/learning/shuffle";
import { createWordTiles, listWords, type WordTile } from "./word-tiles";

const GAME_QUESTION_COUNT = 10;
const REVIEW_QUESTION_COUNT = 20;
const DISTRACTOR_COUNT = 3;
const MIN_SENTENCE_WORD_COUNT = 3;

// Either phrase of a group is a correct answer for the other, so no question offers both.
const SYNONYM_GROUPS = [
  ["greetings-thank-you", "greetings-thanks"],
  ["greetings-sorry", "greetings-my-apologies"],
  ["greetings-sorry", "greetings-excuse-me"],
  ["greetings-hello", "greetings-good-morning"],
  ["greetings-nice-to-meet", "greetings-first-meeting"],
];

export interface PhraseChoiceQuestion {
  /** `listening` plays Korean and offers translations; `recall` is the reverse, in writing. */
  kind: "listening" | "recall";
  phrase: Phrase;
  options: Phrase[];
}

export interface SentenceQuestion {
  kind: "sentence";
  phrase: Phrase;
  tiles: WordTile[];
}

interface LetterQuestion {
  kind: "letter";
  letterId: string;
  hangulQuestion: HangulQuestion;
}

export type PhraseQuestion = PhraseChoiceQuestion | SentenceQuestion;
export type PracticeQuestion = PhraseQuestion | LetterQuestion;

function isDistractor(candidate: Phrase, phrase: Phrase): boolean {
  return (
    candidate.situationId === phrase.situationId &&
    candidate.id !== phrase.id &&
    !SYNONYM_GROUPS.some((ids) => ids.includes(candidate.id) && ids.includes(phrase.id))
  );
}

function createChoiceQuestion(
  kind: PhraseChoiceQuestion["kind"],
  phrase: Phrase,
  allPhrases: Phrase[],
): PhraseChoiceQuestion {
  const candidates = allPhrases.filter((candidate) => isDistractor(candidate, phrase));
  const distractors = shuffleItems(candidates).slice(0, DISTRACTOR_COUNT);
  return { kind, phrase, options: shuffleItems([phrase, ...distractors]) };
}

function createSentenceQuestion(phrase: Phrase): SentenceQuestion {
  return { kind: "sentence", phrase, tiles: createWordTiles([phrase]) };
}

function pickGamePhrases(phrases: Phrase[]): Phrase[] {
  return shuffleItems(phrases).slice(0, GAME_QUESTION_COUNT);
}

export function isBuildable(phrase: Phrase): boolean {
  return listWords(phrase).length >= MIN_SENTENCE_WORD_COUNT;
}

export function createListeningQuestions(
  phrases: Phrase[],
  allPhrases: Phrase[],
): PhraseChoiceQuestion[] {
  return pickGamePhrases(phrases).map((phrase) =>
    createChoiceQuestion("listening", phrase, allPhrases),
  );
}

/** Returns the shortest sentence first. */
export function createSentenceQuestions(phrases: Phrase[]): SentenceQuestion[] {
  return pickGamePhrases(phrases.filter(isBuildable))
    .map(createSentenceQuestion)
    .sort((first, second) => first.tiles.length - second.tiles.length);
}

/** Cycles through listening, recall and building as `reviewLevel` rises. */
function createPhraseReviewQuestion(
  phrase: Phrase,
  reviewLevel: number,
  allPhrases: Phrase[],
): PhraseQuestion {
  const stageIndex = reviewLevel % 3;
  if (stageIndex === 2 && isBuildable(phrase)) return createSentenceQuestion(phrase);
  return createChoiceQuestion(stageIndex === 0 ? "listening" : "recall", phrase, allPhrases);
}

/** Asks about the first REVIEW_QUESTION_COUNT of `dueItems`, in random order. */
export function createReviewQuestions(
  dueItems: DueItem[],
  progress: Progress,
  { lettersById, phrasesById, phrases }: LearningContent,
): PracticeQuestion[] {
  const items = shuffleItems(dueItems.slice(0, REVIEW_QUESTION_COUNT));
  return items.flatMap<PracticeQuestion>(({ itemId }) => {
    const letter = lettersById.get(itemId);
    if (letter) {
      const hangulQuestion = createLetterReviewQuestion(letter, lettersById);
      return { kind: "letter", letterId: itemId, hangulQuestion };
    }
    const phrase = phrasesById.get(itemId);
    const reviewLevel = progress[itemId]?.review?.level ?? 0;
    return phrase ? createPhraseReviewQuestion(phrase, reviewLevel, phrases) : [];
  });
}
