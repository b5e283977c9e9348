import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { defineRoute } from "@/dev/api/define-route";
import { FAKE_SOUND_DURATION_MS } from "@/dev/fakes/sound-output";
import { addFavorite } from "@/stores/favorite-phrases";
import { usePracticeDatesStore } from "@/stores/practice-dates";
import { useProgressStore } from "@/stores/progress";
import { advanceTime, pressControl, renderApp } from "@/tests/support/render-app";
import { listPlayedIds, recordForDuration } from "@/tests/support/speaking";

const PHRASE_ID = "food-not-spicy";
const TRANSLATION = "Please make it not spicy.";
const DEFAULT_GAP_MS = 3_000;
const arrangeFavorite = () => addFavorite(PHRASE_ID);

function getRecord(itemId: string) {
  return useProgressStore.getState().progress[itemId];
}

async function pickAnswer(name: string | RegExp) {
  await pressControl(name, "radio");
  await pressControl("Continue");
}

async function buildSentence(...words: string[]) {
  for (const word of words) await pressControl(word);
  await pressControl("Check");
}

describe("role-play", () => {
  const url = "/practice/role-play/food";

  test("the hub leads to a role-play, in which the other person speaks first", async () => {
    const { adapters } = await renderApp({ url: "/practice" });

    await pressControl(/^Role-play/);
    await pressControl(/^Lunch for two/);

    expect(listPlayedIds(adapters)).toEqual(["dialogue-food-party"]);
  });

  test("a wrong reply shows why it fails", async () => {
    await renderApp({ url });

    await pressControl(/^계산해/, "radio");

    expect(screen.getByText(/You haven’t eaten yet\./)).toBeOnTheScreen();
  });

  test.each([
    [/^비빔밥/, "비빔밥은 조금 매운데 괜찮으세요?"],
    [/^삼겹살/, "마실 것도 드릴까요?"],
  ])("the reply %s takes its own branch", async (reply, expectedLine) => {
    await renderApp({ url });
    await pickAnswer(/^두 명/);

    await pickAnswer(reply);

    expect(screen.getByText(expectedLine)).toBeOnTheScreen();
  });

  test("the result counts the turns without a mistake", async () => {
    await renderApp({ url });
    await pressControl(/^계산해/, "radio");
    await pressControl("Try again");

    for (const reply of [/^두 명/, /^비빔밥/, /^안 맵게/, /^반찬/, /^계산해/])
      await pickAnswer(reply);

    expect(screen.getByText("4 of 5 correct")).toBeOnTheScreen();
    expect(getRecord("role-play-food").bestScore).toBe(80);
  });

  test.each([
    [["두", "명이에요"], /^Correct!$/],
    [["계산해", "주세요"], /You haven’t eaten yet\./],
    [["명이에요", "두"], /One that works: 두 명이에요\./],
  ])("the built reply %j gets its feedback", async (words, expectedFeedback) => {
    await renderApp({ url });
    await pressControl("Build", "radio");

    await buildSentence(...words);

    expect(screen.getByText(expectedFeedback)).toBeOnTheScreen();
  });

  test("a spoken reply that matches nothing asks for another recording", async () => {
    const route = defineRoute("post", "/score", () => ({ score: 5, referenceKind: "synthetic" }));
    await renderApp({ url, routes: [route] });
    await pressControl("Say", "radio");

    await recordForDuration(1_000);

    expect(await screen.findByText(/didn’t sound like any of the replies/)).toBeOnTheScreen();
  });

  test("offline, a spoken reply suggests the other modes", async () => {
    await renderApp({ url, isOnline: false });
    await pressControl("Say", "radio");

    await recordForDuration(1_000);

    expect(await screen.findByText(/Pick or build yours instead/)).toBeOnTheScreen();
  });
});

describe("games", () => {
  test("a listening question plays its phrase without showing it", async () => {
    const { adapters } = await renderApp({
      url: "/practice/listening/favorites",
      arrange: arrangeFavorite,
    });

    expect(listPlayedIds(adapters)).toEqual([PHRASE_ID]);
    expect(screen.queryByText(/맵게/)).not.toBeOnTheScreen();
  });

  test("the listening game ends with a result", async () => {
    await renderApp({ url: "/practice/listening/favorites", arrange: arrangeFavorite });

    await pickAnswer(TRANSLATION);

    expect(screen.getByText("1 of 1 correct")).toBeOnTheScreen();
    expect(getRecord("listening-favorites").bestScore).toBe(100);
  });

  test("a misplaced word can be removed", async () => {
    await renderApp({ url: "/practice/sentences/favorites", arrange: arrangeFavorite });
    await pressControl("해");

    await pressControl("Remove 해");
    await buildSentence("안", "맵게", "해", "주세요");

    expect(screen.getByText("Correct!")).toBeOnTheScreen();
  });

  test("a sentence in the wrong order is listed on the result", async () => {
    await renderApp({ url: "/practice/sentences/favorites", arrange: arrangeFavorite });

    await buildSentence("주세요", "안", "맵게", "해");
    await pressControl("Continue");

    expect(screen.getByRole("heading", { name: "Phrases to go over" })).toBeOnTheScreen();
  });

  test.each(["listening", "sentences", "shadowing"])(
    "%s without favorites offers the phrases",
    async (activityId) => {
      const { getPathname } = await renderApp({ url: `/practice/${activityId}/favorites` });

      await pressControl("Browse phrases");

      expect(getPathname()).toBe("/phrases");
    },
  );
});

describe("shadowing", () => {
  const url = "/practice/shadowing/shopping";
  const [FIRST_ID, SECOND_ID] = ["shopping-how-much", "shopping-have-this"];

  async function finishRepetition(gapMs = DEFAULT_GAP_MS) {
    await advanceTime(FAKE_SOUND_DURATION_MS);
    await advanceTime(gapMs);
  }

  test("the next phrase waits for the chosen gap", async () => {
    const { adapters } = await renderApp({ url });
    await pressControl("5 s", "radio");
    await pressControl("Play");

    await finishRepetition(4_000);
    expect(listPlayedIds(adapters)).toEqual([FIRST_ID]);
    await advanceTime(1_000);

    expect(listPlayedIds(adapters)).toEqual([FIRST_ID, SECOND_ID]);
  });

  test("a change of speed applies from the next phrase", async () => {
    const { adapters } = await renderApp({ url });
    await pressControl("Play");

    await pressControl("0.75×", "radio");
    await finishRepetition();

    expect(adapters.audioPlayer.getPlays().map(({ rate }) => rate)).toEqual([1, 0.75]);
  });

  test("Loop repeats the current phrase", async () => {
    const { adapters } = await renderApp({ url });
    await pressControl("Loop", "checkbox");

    await pressControl("Play");
    await finishRepetition();

    expect(listPlayedIds(adapters)).toEqual([FIRST_ID, FIRST_ID]);
  });

  test("playback continues after Next and Previous", async () => {
    const { adapters } = await renderApp({ url });
    await pressControl("Play");

    await pressControl("Next phrase");
    await pressControl("Previous phrase");
    await finishRepetition();

    expect(listPlayedIds(adapters)).toEqual([FIRST_ID, SECOND_ID, FIRST_ID, SECOND_ID]);
  });

  test("Pause during the gap cancels the next phrase", async () => {
    const { adapters } = await renderApp({ url });
    await pressControl("Play");
    await advanceTime(FAKE_SOUND_DURATION_MS);

    await pressControl("Pause");
    await finishRepetition();

    expect(listPlayedIds(adapters)).toEqual([FIRST_ID]);
  });

  test.each([
    ["a phrase", 0],
    ["the gap", FAKE_SOUND_DURATION_MS],
  ])("leaving the screen during %s stops the audio", async (_, elapsedMs) => {
    const { adapters } = await renderApp({ url });
    await pressControl("Play");
    await advanceTime(elapsedMs);

    await act(async () => router.push("/practice"));
    expect(adapters.audioPlayer.isPlaying()).toBe(false);
    await finishRepetition();

    expect(listPlayedIds(adapters)).toEqual([FIRST_ID]);
  });

  test("finishing the favorites counts toward the streak", async () => {
    await renderApp({ url: "/practice/shadowing/favorites", arrange: arrangeFavorite });

    await pressControl("Play");
    await finishRepetition();

    expect(screen.getByText(/^All done!/)).toBeOnTheScreen();
    expect(Object.keys(usePracticeDatesStore.getState().practiceDates)).toHaveLength(1);
  });
});

describe("daily review", () => {
  function renderReview(itemId: string, kind: string, dueDate = "2026-01-02") {
    const updatedAt = "2026-01-01T00:00:00.000Z";
    const record = {
      kind,
      completed: true,
      bestScore: 70,
      updatedAt,
      review: { level: 0, dueDate },
    };
    const arrange = () => useProgressStore.setState({ progress: { [itemId]: record } });
    return renderApp({ url: "/practice/review", arrange });
  }

  test("a correct phrase moves up a level and starts the streak", async () => {
    await renderReview(PHRASE_ID, "phrase");

    await pickAnswer(TRANSLATION);

    expect(getRecord(PHRASE_ID).review.level).toBe(1);
    expect(screen.getByText("1-day streak")).toBeOnTheScreen();
  });

  test("a correct letter moves up a level", async () => {
    await renderReview("letter-rieul", "lesson");

    await pickAnswer(/^(ㄹ|r \/ l)$/);

    expect(getRecord("letter-rieul").review.level).toBe(1);
  });

  test("an item is not asked before its due date", async () => {
    await renderReview(PHRASE_ID, "phrase", "2099-01-01");

    expect(await screen.findByText("Nothing to review today")).toBeOnTheScreen();
  });
});
