import { getBundledContent } from "@/lib/learning/content-bundle";
import {
  createListeningQuestions,
  createReviewQuestions,
  createSentenceQuestions,
  isBuildable,
} from "@/lib/practice/questions";
import { countRemainingTurns, findSpokenReply, listReplies } from "@/lib/practice/role-play";
import { createWordTiles, listWords, matchesPhrase } from "@/lib/practice/word-tiles";

const content = getBundledContent();
const { situations, dialogues, phrases, phrasesById } = content;

describe("word tiles", () => {
  test("no sentence starts in its correct order", () => {
    const solvedPhrases = phrases
      .filter(isBuildable)
      .filter((phrase) => matchesPhrase(createWordTiles([phrase]), phrase));

    expect(solvedPhrases).toEqual([]);
  });

  test("a word has as many tiles as one phrase needs", () => {
    const tiles = createWordTiles([{ ko: "네, 네, 주세요." }, { ko: "물 주세요!" }]);

    expect(tiles.map(({ word }) => word).sort()).toEqual(["네", "네", "물", "주세요"]);
  });
});

describe("games", () => {
  test("every listening question offers its phrase among four distinct options", () => {
    for (const situation of situations) {
      for (const { phrase, options } of createListeningQuestions(situation.phrases, phrases)) {
        expect(options).toContain(phrase);
        expect(new Set(options).size).toBe(4);
      }
    }
  });

  test("a synonym is never a wrong option", () => {
    const synonyms = ["greetings-thank-you", "greetings-thanks"].map((id) => phrasesById.get(id));

    const [{ options }] = createListeningQuestions([synonyms[0]], synonyms);

    expect(options).toEqual([synonyms[0]]);
  });

  test("every situation has sentences to build", () => {
    const counts = situations.map((situation) => createSentenceQuestions(situation.phrases).length);

    expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
  });
});

describe("review", () => {
  test("a round takes the first 20 due items", () => {
    const dueItems = phrases.slice(0, 25).map(({ id }) => ({ itemId: id }));

    const questions = createReviewQuestions(dueItems, {}, content);

    expect(new Set(questions.map(({ phrase }) => phrase))).toEqual(new Set(phrases.slice(0, 20)));
  });

  test.each([
    ["food-not-spicy", 0, "listening"],
    ["food-not-spicy", 1, "recall"],
    ["food-not-spicy", 2, "sentence"],
    ["greetings-hello", 2, "recall"],
    ["letter-rieul", 0, "letter"],
  ])("%s at level %i is a %s question", (itemId, level, kind) => {
    const progress = { [itemId]: { review: { level } } };

    expect(createReviewQuestions([{ itemId }], progress, content)).toMatchObject([{ kind }]);
  });
});

describe("role-play", () => {
  test("every reply can be built, and matches only itself", () => {
    for (const turn of dialogues.flatMap(({ turns }) => turns)) {
      const turnPhrases = listReplies(turn, phrasesById).map(({ phrase }) => phrase);
      const tiles = createWordTiles(turnPhrases);
      for (const phrase of turnPhrases) {
        const sentence = listWords(phrase).map((word) => tiles.find((tile) => tile.word === word));
        expect(turnPhrases.filter((other) => matchesPhrase(sentence, other))).toEqual([phrase]);
      }
    }
  });

  test("the remaining turns follow the longest branch", () => {
    const createTurn = (id, ...nextTurnIds) => ({
      id,
      choices: nextTurnIds.map((nextTurnId) => ({ isCorrect: true, nextTurnId })),
    });
    const turns = [createTurn("a", "c", "b"), createTurn("b", "c"), createTurn("c", null)];

    expect(countRemainingTurns({ turns }, "a")).toBe(3);
  });

  test.each([
    [[40, 72, 10], "second"],
    [[12, 30, 0], undefined],
  ])("the scores %j select the reply %s", (scores, expected) => {
    expect(findSpokenReply(["first", "second", "third"], scores)).toBe(expected);
  });
});
