import { screen } from "@testing-library/react-native";
import { FAKE_SOUND_DURATION_MS } from "@/dev/fakes/sound-output";
import { addFavorite } from "@/stores/favorite-phrases";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from "@/tests/support/render-app";
import { listPlayedIds } from "@/tests/support/speaking";

const PHRASE_ID = "shopping-how-much";
const PHRASE_URL = `/phrases/shopping/${PHRASE_ID}`;
const arrangeFavorite = () => addFavorite(PHRASE_ID);

describe("lists", () => {
  test("acceptance check 1: a guest opens a letter and plays a phrase without a sign-in prompt", async () => {
    const { adapters } = await renderApp({ url: "/learn" });

    for (const name of [
      /^Start here/,
      "Play 아",
      "Back",
      /^Phrases/,
      /^Greetings/,
      /^Play 안녕하세요/,
    ])
      await pressControl(name);

    expect(listPlayedIds(adapters)).toEqual(["syllable-a", "greetings-hello"]);
    expect(screen.queryByText(/sign in/i)).not.toBeOnTheScreen();
  });

  test("a phrase is found and played offline", async () => {
    const { adapters } = await renderApp({ url: "/phrases", isOnline: false });

    await enterText("Search phrases", "how much is this");
    await pressControl("Play 이거 얼마예요?");

    expect(listPlayedIds(adapters)).toEqual([PHRASE_ID]);
  });

  test("a list without a match shows the matches of other situations", async () => {
    await renderApp({ url: "/phrases/favorites" });

    await enterText("Search phrases", "not spicy");

    expect(await screen.findByText("안 맵게 해 주세요.")).toBeOnTheScreen();
  });

  test("a search without a match can be cleared", async () => {
    await renderApp({ url: "/phrases" });
    await enterText("Search phrases", "zzzz");

    await pressControl("Clear search");

    expect(screen.getByRole("heading", { name: "Situations" })).toBeOnTheScreen();
  });

  test("romanization stays hidden after a restart", async () => {
    const { adapters } = await renderApp({ url: "/phrases/favorites", arrange: arrangeFavorite });
    expect(await screen.findByText("igeo eolmayeyo")).toBeOnTheScreen();

    await pressControl("Romanization", "switch");
    await restartApp(adapters, { url: PHRASE_URL });

    expect(await screen.findByText("How much is this?")).toBeOnTheScreen();
    expect(screen.queryByText("igeo eolmayeyo")).not.toBeOnTheScreen();
  });

  test("Show opens the full-screen card", async () => {
    await renderApp({ url: "/phrases/favorites", arrange: arrangeFavorite });

    await pressControl("Show 이거 얼마예요? full screen");

    expect(await screen.findByLabelText("How much is this?")).toHaveTextContent(/이거 얼마예요/);
  });

  test("Place Detail offers phrases for its category", async () => {
    await renderApp({ url: "/places/sample-market" });

    expect(await screen.findByText("이거 얼마예요?")).toBeOnTheScreen();
  });

  test.each(["/phrases/unknown", "/phrases/food/unknown"])("%s is not found", async (url) => {
    await renderApp({ url });

    expect(await screen.findByText("We can’t find that")).toBeOnTheScreen();
  });
});

describe("favorites", () => {
  test("a favorite is listed after a restart", async () => {
    const { adapters } = await renderApp({ url: PHRASE_URL });

    await pressControl("Add 이거 얼마예요? to favorites");
    await restartApp(adapters, { url: "/phrases/favorites" });

    expect(await screen.findByText("How much is this?")).toBeOnTheScreen();
  });

  test("Undo restores a removed favorite", async () => {
    await renderApp({ url: "/phrases/favorites", arrange: arrangeFavorite });
    await pressControl("Remove 이거 얼마예요? from favorites");
    expect(screen.getByText("No favorites yet")).toBeOnTheScreen();

    await pressControl("Undo");

    expect(await screen.findByText("How much is this?")).toBeOnTheScreen();
  });

  test("an open favorite stays on screen when it is removed", async () => {
    await renderApp({ url: `/phrases/favorites/${PHRASE_ID}`, arrange: arrangeFavorite });

    await pressControl("Remove 이거 얼마예요? from favorites");

    expect(screen.getByText("How much is this?")).toBeOnTheScreen();
  });
});

describe("listening", () => {
  test("the slow speed carries over to the next phrase", async () => {
    const { adapters } = await renderApp({ url: PHRASE_URL });
    await pressControl("0.75×", "checkbox");

    await pressControl("Next");
    await pressControl("Play the original");

    expect(adapters.audioPlayer.getPlays()).toMatchObject([
      { source: { id: "shopping-have-this" }, rate: 0.75 },
    ]);
  });

  test.each([
    ["nothing", null, [PHRASE_ID, PHRASE_ID]],
    ["Record", "Record", [PHRASE_ID]],
    ["the reply", "Play 만 원이에요.", [PHRASE_ID, `${PHRASE_ID}-reply`]],
  ])("a loop repeats only if its gap is undisturbed: pressing %s", async (_, name, expectedIds) => {
    const { adapters } = await renderApp({ url: PHRASE_URL });
    await pressControl("Loop", "checkbox");
    await pressControl("Play the original");
    await advanceTime(FAKE_SOUND_DURATION_MS);

    if (name) await pressControl(name);
    await advanceTime(2_000);

    expect(listPlayedIds(adapters)).toEqual(expectedIds);
  });
});
