import { act, screen, userEvent, within } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getBundledContent } from "@/lib/learning/content-bundle";
import { useProgressStore } from "@/stores/progress";
import { advanceTime, pressControl, renderApp, restartApp } from "@/tests/support/render-app";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const LETTER_URL = "/hangul/letters/letter-rieul";
const CHOICE_ANSWERS = ["r / l", "ㄹ", /^(라|울|름)$/, "ㄷ", "라면"];
const JAMOS_BY_SYLLABLE = {
  ra: { "First letter": "ㄹ", Vowel: "ㅏ" },
  ul: { Vowel: "ㅜ", "Final letter": "ㄹ" },
  reum: { "First letter": "ㄹ", Vowel: "ㅡ" },
};

async function answerQuestion(name: string | RegExp) {
  await pressControl(name, "radio");
  await pressControl("Continue");
}

/** Selects the expected letter of each position, or another one when `isCorrect` is false. */
async function buildSyllable(isCorrect = true) {
  const [, romanization] = screen.getByText(/^Build the syllable/).props.children.split(/[“”]/);
  for (const [label, jamo] of Object.entries(JAMOS_BY_SYLLABLE[romanization])) {
    const name = isCorrect ? jamo : new RegExp(`^[^${jamo}]$`);
    await userEvent.press(within(screen.getByLabelText(label)).getAllByRole("radio", { name })[0]);
  }
  await pressControl("Check");
}

/** Leaves the feedback on the last answer open. */
async function answerQuiz(firstAnswer = "r / l") {
  for (const answer of [firstAnswer, ...CHOICE_ANSWERS.slice(1)]) await answerQuestion(answer);
  await buildSyllable();
}

/** `points` are percentages of the tracing pad's size. */
async function traceStroke(...points: [number, number][]) {
  const { width } = screen
    .getByLabelText("Writing area")
    .findByProps({ viewBox: "-6 -6 112 112" }).props;
  const events = points.map(([x, y]) => ({ x: (x * width) / 100, y: (y * width) / 100 }));
  await act(() => fireGestureHandler(getByGestureTestId("tracing-pad"), events));
  await advanceTime(0);
}

function listPlayedIds({ audioPlayer }) {
  return audioPlayer.getPlays().map(({ source }) => source.id);
}

describe("letter", () => {
  test("the last letter opens without any earlier lesson", async () => {
    await renderApp({ url: "/hangul" });

    await pressControl("ㅢ ui");

    expect(await screen.findByRole("heading", { name: "Vowel 21 of 21" })).toBeOnTheScreen();
  });

  test("a vocabulary word plays its clip", async () => {
    const { adapters } = await renderApp({ url: LETTER_URL });

    await pressControl("Play 서울");

    expect(listPlayedIds(adapters)).toEqual(["word-seoul"]);
  });

  test("Next shows the following letter", async () => {
    await renderApp({ url: LETTER_URL });

    await pressControl("Next: ㅁ");

    expect(
      await screen.findByRole("img", { name: "How to write ㅁ: 3 strokes" }),
    ).toBeOnTheScreen();
  });

  test("an unknown letter shows the not-found screen", async () => {
    await renderApp({ url: "/hangul/letters/letter-z" });

    expect(await screen.findByText("We can’t find that")).toBeOnTheScreen();
  });
});

describe("tracing ㅏ", () => {
  beforeEach(() => renderApp({ url: "/hangul/letters/letter-a/trace" }));

  test("both strokes in order complete the letter", async () => {
    await traceStroke([41, 16], [41, 84]);
    await traceStroke([41, 50], [66, 50]);

    expect(screen.getByText(/^You wrote it/)).toBeOnTheScreen();
  });

  test("the second stroke drawn first is rejected", async () => {
    await traceStroke([41, 50], [66, 50]);

    expect(screen.getByText(/Stroke 1 comes next/)).toBeOnTheScreen();
  });

  test("a stroke drawn upward is rejected", async () => {
    await traceStroke([41, 84], [41, 16]);

    expect(screen.getByText(/wrong direction/)).toBeOnTheScreen();
  });
});

describe("letter quiz", () => {
  const url = `${LETTER_URL}/quiz`;

  test("an incorrect answer reveals the correct one", async () => {
    await renderApp({ url });

    await pressControl("n", "radio");

    expect(screen.getByRole("radio", { name: "r / l, right answer" })).toBeOnTheScreen();
  });

  test("the solution's Korean is marked as Korean", async () => {
    await renderApp({ url: "/hangul/letters/letter-a/quiz" });
    await answerQuestion("a");

    await pressControl("ㅏ", "radio");

    const languages = screen.getAllByText("ㅏ").map(({ props }) => props.accessibilityLanguage);
    expect(languages).toEqual(["ko", "ko"]);
  });

  test("an incorrect syllable reveals the letter of each position", async () => {
    await renderApp({ url });
    for (const answer of CHOICE_ANSWERS) await answerQuestion(answer);

    await buildSyllable(false);

    expect(screen.getAllByRole("radio", { name: /right answer$/ })).toHaveLength(2);
  });

  test("a submitted answer cannot be changed", async () => {
    await renderApp({ url });

    await pressControl("n", "radio");
    await pressControl("r / l, right answer", "radio");

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("n, wrong answer");
  });

  test("a listening question plays its sound when it appears", async () => {
    const { adapters } = await renderApp({ url });

    for (const answer of CHOICE_ANSWERS.slice(0, 4)) await answerQuestion(answer);
    await advanceTime(0);

    expect(listPlayedIds(adapters).at(-1)).toBe("word-ramyeon");
  });

  test("the result counts the correct answers", async () => {
    await renderApp({ url });

    await answerQuiz("n");
    await pressControl("Continue");

    expect(screen.getByText("5 of 6 correct")).toBeOnTheScreen();
  });

  test("the result lists the missed sound", async () => {
    await renderApp({ url });

    await answerQuiz("n");
    await pressControl("Continue");

    expect(screen.getByRole("button", { name: "Play 라" })).toBeOnTheScreen();
  });

  test("a passing result plays the success haptic", async () => {
    await renderApp({ url });
    await answerQuiz();
    jest.mocked(notificationAsync).mockClear();

    await pressControl("Continue");

    expect(notificationAsync).toHaveBeenCalledWith("success");
  });

  test("a passing result keeps its sparkles after the animation", async () => {
    await renderApp({ url });
    await answerQuiz();

    await pressControl("Continue");
    await advanceTime(3_000);

    expect(screen.getByTestId("sparkles", { includeHiddenElements: true })).toHaveAnimatedStyle({
      transform: [{ scale: 1 }],
    });
  });

  test("the next lesson replaces the finished one in the history", async () => {
    const { getPathname } = await renderApp({ url: "/hangul" });
    await pressControl("ㄹ r / l");
    await pressControl("Take the quiz");
    await answerQuiz();
    await pressControl("Continue");

    await pressControl("Next lesson");
    expect(getPathname()).toBe("/hangul/letters/letter-mieum");
    await pressControl("Back");

    expect(getPathname()).toBe("/hangul");
  });

  test("an offline result survives a restart right after the last answer", async () => {
    const { adapters } = await renderApp({ url, isOnline: false });
    await answerQuiz();

    await restartApp(adapters, { url: "/hangul", isOnline: false });

    expect(await screen.findByRole("button", { name: "ㄹ r / l, learned" })).toBeOnTheScreen();
  });
});

describe("reading", () => {
  test("the builder composes the selected letters", async () => {
    await renderApp({ url: "/hangul/builder" });

    for (const name of ["ㄱ", "Vowel", "ㅘ", "Final letter", "No final letter"])
      await pressControl(name, "radio");

    expect(screen.getByText("과")).toBeOnTheScreen();
    expect(screen.getByText("gwa")).toBeOnTheScreen();
  });

  test("the builder speaks its syllable in the device's Korean voice", async () => {
    const { adapters } = await renderApp({
      url: "/hangul/builder",
      arrange: ({ speech }) => speech.installKoreanVoice(),
    });

    await pressControl("Play 한");

    expect(adapters.speech.getPlays()).toMatchObject([{ source: { text: "한" } }]);
  });

  test("a lesson's steps lead to its quiz", async () => {
    await renderApp({ url: "/hangul/reading/reading-nasalization" });

    for (const name of ["Next", "Next", "Take the quiz"]) await pressControl(name);

    expect(await screen.findByText("How is this word said?")).toBeOnTheScreen();
  });

  test("reading all ten station signs records a score of 100", async () => {
    const { id, words } = getBundledContent().wordGroups[0];
    await renderApp({ url: `/hangul/games/${id}/quiz` });

    for (let index = 0; index < 10; index++)
      await answerQuestion(words.find(({ ko }) => screen.queryByText(ko)).romanization);

    expect(useProgressStore.getState().progress[id]).toMatchObject({
      completed: true,
      bestScore: 100,
    });
  });
});

describe("word list", () => {
  const WORD_URL = "/hangul/games/game-signs/words/sign-chulgu";

  test("the Learn tab leads to the meaning of a sign", async () => {
    await renderApp({ url: "/learn" });

    await pressControl("Signs");

    expect(await screen.findByRole("button", { name: /^출구/ })).toHaveTextContent(/Exit/);
  });

  test("an opened word plays its clip", async () => {
    const { adapters } = await renderApp({ url: "/hangul/games/game-signs" });

    await pressControl(/^출구/);
    await advanceTime(0);

    expect(listPlayedIds(adapters)).toEqual(["sign-chulgu"]);
  });

  test("a letter of a word opens its lesson", async () => {
    const { getPathname } = await renderApp({ url: WORD_URL });

    await pressControl("ㅊ ch");

    expect(getPathname()).toBe("/hangul/letters/letter-chieut");
  });

  test("Next shows the following word", async () => {
    await renderApp({ url: WORD_URL });

    await pressControl("Next");

    expect(await screen.findByText("hwajangsil")).toBeOnTheScreen();
  });

  test("an unknown word shows the not-found screen", async () => {
    await renderApp({ url: "/hangul/games/game-signs/words/sign-unknown" });

    expect(await screen.findByText("We can’t find that")).toBeOnTheScreen();
  });
});
