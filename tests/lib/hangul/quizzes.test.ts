import { createLetterQuiz, createLetterReviewQuestion } from "@/lib/hangul/letter-quiz";
import { createReadingGame, createReadingQuiz } from "@/lib/hangul/reading-quiz";
import { getBundledContent } from "@/lib/learning/content-bundle";

const { letters, lettersById, readingLessons, wordGroups } = getBundledContent();

// A quiz picks its words at random, so one quiz per word covers every possible question.
const allQuestions = [
  ...letters.flatMap((letter) =>
    letter.vocabulary.flatMap((word) =>
      createLetterQuiz({ ...letter, vocabulary: [word] }, lettersById),
    ),
  ),
  ...readingLessons.flatMap(createReadingQuiz),
  ...wordGroups.flatMap(createReadingGame),
];

function findQuestion(letterId: string, kind: string) {
  return createLetterQuiz(lettersById.get(letterId), lettersById).find(
    (question) => question.kind === kind,
  );
}

function findBuildQuestion(letterId: string, ko: string) {
  const letter = { ...lettersById.get(letterId), vocabulary: [{ ko, pronounced: ko }] };
  return createLetterQuiz(letter, lettersById).find(({ kind }) => kind === "buildSyllable");
}

function listLabels({ choices }) {
  return choices.map(({ label }) => label).sort();
}

function getAnswer({ choices }) {
  return choices.find(({ isCorrect }) => isCorrect).label;
}

test("every letter's quiz has six kinds of question", () => {
  const kindLists = letters.map((letter) =>
    createLetterQuiz(letter, lettersById)
      .map(({ kind }) => kind)
      .join(),
  );

  expect([...new Set(kindLists)]).toEqual([
    "readLetter,hearLetter,completeWord,findLetter,hearWord,buildSyllable",
  ]);
});

test("every choice question has one correct and three incorrect choices", () => {
  const invalidQuestions = allQuestions.filter(
    ({ choices }) =>
      choices &&
      (choices.length !== 4 || choices.filter(({ isCorrect }) => isCorrect).length !== 1),
  );

  expect(invalidQuestions).toEqual([]);
});

test("every position of a build question has four options, one of them expected", () => {
  const invalidQuestions = allQuestions.filter(({ slots, expectedParts }) =>
    slots?.some(
      ({ position, options }) => options.length !== 4 || !options.includes(expectedParts[position]),
    ),
  );

  expect(invalidQuestions).toEqual([]);
});

test("incorrect choices are the most easily confused letters", () => {
  expect(listLabels(findQuestion("letter-rieul", "hearLetter"))).toEqual(["ㄴ", "ㄷ", "ㄹ", "ㅌ"]);
});

test("a listening question omits a letter that sounds the same", () => {
  expect(listLabels(findQuestion("letter-ae", "hearLetter"))).not.toContain("ㅔ");
});

test("a build question omits a final with the same romanization", () => {
  const { slots } = findBuildQuestion("letter-giyeok", "약");

  expect(slots.find(({ position }) => position === "final").options).not.toContain("ㅋ");
});

test("a build question does not ask for a letter that comes later in the course", () => {
  const { slots } = findBuildQuestion("letter-a", "밥");

  expect(slots.map(({ position }) => position)).toEqual(["vowel"]);
});

test("one question asks for an earlier look-alike", () => {
  expect(getAnswer(findQuestion("letter-rieul", "findLetter"))).toBe("ㄷ");
});

test("a review question asks for the reviewed letter or its sound", () => {
  const question = createLetterReviewQuestion(lettersById.get("letter-nieun"), lettersById);

  expect(["ㄴ", "n"]).toContain(getAnswer(question));
});

test("a pronunciation question expects the pronounced spelling", () => {
  expect(getAnswer(allQuestions.find(({ prompt }) => prompt === "입니다"))).toBe("임니다");
});

test("a listening quiz hides the spelling", () => {
  const lesson = readingLessons.find(({ quizKind }) => quizKind === "listening");

  expect(createReadingQuiz(lesson).map(({ prompt }) => prompt)).toEqual(Array(6).fill(null));
});

test("a round of the reading game has ten different words", () => {
  expect(new Set(createReadingGame(wordGroups[0]).map(({ prompt }) => prompt)).size).toBe(10);
});
