import { screen } from "@testing-library/react-native";
import { addFavorite } from "@/stores/favorite-phrases";
import { pressControl, renderApp } from "@/tests/support/render-app";
import {
  buildSentence,
  getProgressRecord,
  listPlayedIds,
  pickAnswer,
} from "@/tests/support/speaking";

const PHRASE_ID = "food-not-spicy";
const TRANSLATION = "Please make it not spicy.";
const arrangeFavorite = () => addFavorite(PHRASE_ID);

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
  expect(getProgressRecord("listening-favorites").bestScore).toBe(100);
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

test.each(["listening", "sentences"])(
  "%s without favorites offers the phrases",
  async (activityId) => {
    const { getPathname } = await renderApp({ url: `/practice/${activityId}/favorites` });

    await pressControl("Browse phrases");

    expect(getPathname()).toBe("/phrases");
  },
);
