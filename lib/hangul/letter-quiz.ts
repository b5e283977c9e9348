import type { Letter, SpokenItem } from "@/lib/learning/content";
import { shuffleItems } from "@/lib/learning/shuffle";
import {
  BLANK,
  type BuildQuestion,
  type ChoiceQuestion,
  createChoices,
  createWordSolution,
  type HangulQuestion,
  pickOptions,
  type Solution,
} from "./questions";
import {
  canFillPosition,
  composeSyllable,
  findOccurrences,
  type JamoOccurrence,
  listJamos,
  romanizeSyllable,
  SYLLABLE_POSITIONS,
  type SyllableParts,
  type SyllablePosition,
} from "./syllables";

// Fallback distractors: as finals, most of a letter's look-alikes share its sound.
const COMMON_FINALS = [..."ㄴㄹㅁㅇ"];

type LettersById = ReadonlyMap<string, Letter>;

interface WordOccurrence extends JamoOccurrence {
  word: SpokenItem;
}

/** Returns the most easily confused letter first. */
export function listConfusableLetters(letter: Letter, lettersById: LettersById): Letter[] {
  return letter.confusableIds.flatMap((id) => lettersById.get(id) ?? []);
}

/** Returns the letters of the course up to and including `letter`. */
function listTaughtLetters(letter: Letter, lettersById: LettersById): Letter[] {
  const letters = [...lettersById.values()];
  return letters.slice(0, letters.findIndex(({ id }) => id === letter.id) + 1);
}

/** Omits the letters that sound like `letter`, which no listener could tell apart. */
function listDistractors(letter: Letter, lettersById: LettersById): string[] {
  return listConfusableLetters(letter, lettersById)
    .filter(({ id }) => !letter.soundAlikeIds.includes(id))
    .map((distractor) => distractor.letter);
}

function createLetterSolution(letter: Letter): Solution {
  return { ko: letter.letter, romanization: letter.soundLabel };
}

function createReadLetterQuestion(letter: Letter, lettersById: LettersById): ChoiceQuestion {
  const soundLabels = listConfusableLetters(letter, lettersById).map(
    ({ soundLabel }) => soundLabel,
  );
  return {
    kind: "readLetter",
    item: letter.sample,
    prompt: letter.letter,
    solution: createLetterSolution(letter),
    choices: createChoices(letter.soundLabel, soundLabels),
  };
}

function createHearLetterQuestion(letter: Letter, lettersById: LettersById): ChoiceQuestion {
  return {
    kind: "hearLetter",
    item: letter.sample,
    prompt: null,
    solution: createLetterSolution(letter),
    choices: createChoices(letter.letter, listDistractors(letter, lettersById)),
  };
}

/** Asks for an earlier look-alike, so that the lesson's letter is not the answer every time. */
function createContrastQuestion(letter: Letter, lettersById: LettersById): ChoiceQuestion {
  const taughtLetters = listTaughtLetters(letter, lettersById);
  const target =
    listConfusableLetters(letter, lettersById).find((candidate) =>
      taughtLetters.includes(candidate),
    ) ?? letter;
  return {
    kind: "findLetter",
    item: target.sample,
    prompt: target.soundLabel,
    solution: createLetterSolution(target),
    choices: createChoices(target.letter, [letter.letter, ...listDistractors(target, lettersById)]),
  };
}

/** Keeps the `jamos` that fit `position` and change the romanization, which ㅋ in 약 does not. */
function filterSubstitutes(
  parts: SyllableParts,
  position: SyllablePosition,
  jamos: string[],
): string[] {
  return jamos.filter(
    (jamo) =>
      canFillPosition(position, jamo) &&
      romanizeSyllable({ ...parts, [position]: jamo }) !== romanizeSyllable(parts),
  );
}

function listSyllableVariants({ parts, position }: JamoOccurrence, jamos: string[]): string[] {
  return filterSubstitutes(parts, position, jamos).map((jamo) =>
    composeSyllable({ ...parts, [position]: jamo }),
  );
}

function replaceSyllable({ word, syllableIndex }: WordOccurrence, replacement: string): string {
  return word.ko.slice(0, syllableIndex) + replacement + word.ko.slice(syllableIndex + 1);
}

function createCompleteWordQuestion(
  occurrence: WordOccurrence,
  distractors: string[],
): ChoiceQuestion {
  return {
    kind: "completeWord",
    item: occurrence.word,
    prompt: replaceSyllable(occurrence, BLANK),
    solution: createWordSolution(occurrence.word),
    choices: createChoices(
      composeSyllable(occurrence.parts),
      listSyllableVariants(occurrence, distractors),
    ),
  };
}

function createHearWordQuestion(occurrence: WordOccurrence, distractors: string[]): ChoiceQuestion {
  const misspellings = listSyllableVariants(occurrence, distractors).map((syllable) =>
    replaceSyllable(occurrence, syllable),
  );
  return {
    kind: "hearWord",
    item: occurrence.word,
    prompt: null,
    solution: createWordSolution(occurrence.word),
    choices: createChoices(occurrence.word.ko, misspellings),
  };
}

/** Omits the positions whose letter comes later in the course than `lessonLetter`. */
function createSlots(
  parts: SyllableParts,
  lessonLetter: Letter,
  lettersById: LettersById,
): BuildQuestion["slots"] {
  const taughtLetters = listTaughtLetters(lessonLetter, lettersById);
  return SYLLABLE_POSITIONS.flatMap((position) => {
    const expectedLetter = taughtLetters.find(({ letter }) => letter === parts[position]);
    if (!expectedLetter) return [];
    const distractors = [...listDistractors(expectedLetter, lettersById), ...COMMON_FINALS];
    return {
      position,
      options: pickOptions(parts[position], filterSubstitutes(parts, position, distractors)),
    };
  });
}

function createBuildQuestion(
  { word, parts }: WordOccurrence,
  letter: Letter,
  lettersById: LettersById,
): BuildQuestion {
  const syllable = composeSyllable(parts);
  const formula = `${listJamos(syllable).join(" + ")} = ${syllable}`;
  return {
    kind: "buildSyllable",
    item: word,
    prompt: romanizeSyllable(parts),
    solution: {
      ko: word.ko === syllable ? formula : `${formula} → ${word.ko}`,
      romanization: word.romanization,
    },
    expectedParts: parts,
    slots: createSlots(parts, letter, lettersById),
  };
}

export function createLetterQuiz(letter: Letter, lettersById: LettersById): HangulQuestion[] {
  const distractors = listDistractors(letter, lettersById);
  const occurrences = letter.vocabulary.flatMap((word) =>
    findOccurrences(word.ko, letter.letter)
      .slice(0, 1)
      .map((occurrence) => ({ ...occurrence, word })),
  );
  // Later in a word, or as a final, different letters can have the same sound.
  const audibleOccurrences = occurrences.filter(
    ({ syllableIndex, position }) => syllableIndex === 0 && position !== "final",
  );
  const shuffledOccurrences = shuffleItems(occurrences);
  return [
    createReadLetterQuestion(letter, lettersById),
    createHearLetterQuestion(letter, lettersById),
    ...shuffledOccurrences
      .slice(0, 1)
      .map((occurrence) => createCompleteWordQuestion(occurrence, distractors)),
    createContrastQuestion(letter, lettersById),
    ...audibleOccurrences
      .slice(0, 1)
      .map((occurrence) => createHearWordQuestion(occurrence, distractors)),
    ...shuffledOccurrences
      .slice(-1)
      .map((occurrence) => createBuildQuestion(occurrence, letter, lettersById)),
  ];
}

export function createLetterReviewQuestion(
  letter: Letter,
  lettersById: LettersById,
): HangulQuestion {
  const createQuestion = Math.random() < 0.5 ? createReadLetterQuestion : createHearLetterQuestion;
  return createQuestion(letter, lettersById);
}
