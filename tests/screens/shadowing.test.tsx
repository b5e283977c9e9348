import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";
import { FAKE_SOUND_DURATION_MS } from "@/dev/fakes/sound-output";
import { addFavorite } from "@/stores/favorite-phrases";
import { usePracticeDatesStore } from "@/stores/practice-dates";
import { advanceTime, pressControl, renderApp } from "@/tests/support/render-app";
import { emitAppState, listPlayedIds } from "@/tests/support/speaking";

const DEFAULT_GAP_MS = 3_000;
const url = "/practice/shadowing/shopping";
const [FIRST_ID, SECOND_ID] = ["shopping-how-much", "shopping-have-this"];

async function finishRepetition(gapMs = DEFAULT_GAP_MS) {
  await advanceTime(FAKE_SOUND_DURATION_MS);
  await advanceTime(gapMs);
}

function renderFavorite() {
  const arrange = () => addFavorite(FIRST_ID);
  return renderApp({ url: "/practice/shadowing/favorites", arrange });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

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

test("a return to the app during the gap does not resume playback", async () => {
  const { adapters } = await renderApp({ url });
  await pressControl("Play");
  await advanceTime(FAKE_SOUND_DURATION_MS);

  await emitAppState("background");
  await emitAppState("active");
  await finishRepetition();

  expect(listPlayedIds(adapters)).toEqual([FIRST_ID]);
});

test("playback ends after the last phrase", async () => {
  await renderFavorite();

  await pressControl("Play");
  await finishRepetition();

  expect(screen.getByText(/^All done!/)).toBeOnTheScreen();
});

test("finishing a short set counts toward the streak", async () => {
  await renderFavorite();

  await pressControl("Play");
  await finishRepetition();

  expect(Object.keys(usePracticeDatesStore.getState().practiceDates)).toHaveLength(1);
});

test("shadowing without favorites offers the phrases", async () => {
  const { getPathname } = await renderApp({ url: "/practice/shadowing/favorites" });

  await pressControl("Browse phrases");

  expect(getPathname()).toBe("/phrases");
});
