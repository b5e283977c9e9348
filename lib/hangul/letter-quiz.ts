import type { Letter, SpokenItem } from "@/lib/learning/content";
import { shuffleItems } from "@/lib/learning/shuffle";
import {
  type BuildQuestion,
  type ChoiceQuestion,
  createChoices,
  formatWordSolution,
  type HangulQuestion,
  pickOptions,
} from "./questions";
import {
  canFillPosition,
  composeSyllable,
  findOccurrences,
  type JamoOccurrence,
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

/** Omits the letters that sound like `letter`, which no listener could tell apart. */
function listDistractors(letter: Letter, lettersById: LettersById): string[] {
  return listConfusableLetters(letter, lettersById)
    .filter(({ id }) => !letter.soundAlikeIds.includes(id))
    .map((distractor) => distractor.letter);
}

function formatLetterSolution(letter: Letter): string {
  return `${letter.letter} = ${letter.soundLabel}`;
}

function createReadLetterQuestion(letter: Letter, lettersById: LettersById): ChoiceQuestion {
  const soundLabels = listConfusableLetters(letter, lettersById).map(
    ({ soundLabel }) => soundLabel,
  );
  return {
    kind: "readLetter",
    item: letter.sample,
    prompt: letter.letter,
    solution: formatLetterSolution(letter),
    choices: createChoices(letter.soundLabel, soundLabels),
  };
}

function createHearLetterQuestion(letter: Letter, lettersById: LettersById): ChoiceQuestion {
  return {
    kind: "hearLetter",
    item: letter.sample,
    prompt: null,
    solution: formatLetterSolution(letter),
    choices: createChoices(letter.letter, listDistractors(letter, lettersById)),
  };
}

/** Asks for an earlier look-alike, so that the lesson's letter is not the answer every time. */
function createContrastQuestion(letter: Letter, lettersById: LettersById): ChoiceQuestion {
  const letterIds = [...lettersById.keys()];
  const target =
    listConfusableLetters(letter, lettersById).find(
      ({ id }) => letterIds.indexOf(id) < letterIds.indexOf(letter.id),
    ) ?? letter;
  return {
    kind: "findLetter",
    item: target.sample,
    prompt: target.soundLabel,
    solution: formatLetterSolution(target),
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
    prompt: replaceSyllable(occurrence, "＿"),
    solution: formatWordSolution(occurrence.word),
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
    solution: formatWordSolution(occurrence.word),
    choices: createChoices(occurrence.word.ko, misspellings),
  };
}

function createSlots(parts: SyllableParts, lettersById: LettersById): BuildQuestion["slots"] {
  return SYLLABLE_POSITIONS.filter((position) => parts[position]).map((position) => {
    const letter = [...lettersById.values()].find(({ letter }) => letter === parts[position]);
    const distractors = [...(letter ? listDistractors(letter, lettersById) : []), ...COMMON_FINALS];
    return {
      position,
      options: pickOptions(parts[position], filterSubstitutes(parts, position, distractors)),
    };
  });
}

function createBuildQuestion(
  { word, parts }: WordOccurrence,
  lettersById: LettersById,
): BuildQuestion {
  const slots = createSlots(parts, lettersById);
  const formula = slots.map(({ position }) => parts[position]).join(" + ");
  return {
    kind: "buildSyllable",
    item: word,
    prompt: romanizeSyllable(parts),
    solution: `${formula} = ${composeSyllable(parts)}\n${formatWordSolution(word)}`,
    expectedParts: parts,
    slots,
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
      .map((occurrence) => createBuildQuestion(occurrence, lettersById)),
  ];
}

export function createLetterReviewQuestion(
  letter: Letter,
  lettersById: LettersById,
): HangulQuestion {
  const createQuestion = Math.random() < 0.5 ? createReadLetterQuestion : createHearLetterQuestion;
  return createQuestion(letter, lettersById);
}
