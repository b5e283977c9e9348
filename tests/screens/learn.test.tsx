import { screen, userEvent } from "@testing-library/react-native";
import { recordResult } from "@/stores/progress";
import { advanceTime, pressControl, renderApp, restartApp } from "@/tests/support/render-app";

const FRESH_INSTALL = { preferences: { hasOnboarded: false } };

function passLetter(itemId: string, now: Date) {
  jest.setSystemTime(now);
  recordResult({ itemId, kind: "lesson", score: 100 });
}

/** Passes one letter on 8 January and one on the 9th, then opens `url` at `now`. */
function renderAfterPractice(url: string, now = new Date(2027, 0, 9, 12)) {
  return renderApp({
    url,
    arrange: () => {
      passLetter("letter-a", new Date(2027, 0, 8, 23, 50));
      passLetter("letter-ya", new Date(2027, 0, 9, 0, 10));
      jest.setSystemTime(now);
    },
  });
}

async function openFirstLetterAsGuest() {
  await pressControl("Continue as guest");
  await pressControl(/^Start a streak/);
  await pressControl(/^Start here/);
}

test("acceptance check 2: a lesson and its audio work on a fresh install that was never online", async () => {
  const { adapters } = await renderApp({ ...FRESH_INSTALL, isOnline: false });
  await openFirstLetterAsGuest();

  await pressControl("Play 아");

  expect(screen.getByRole("img", { name: "How to write ㅏ: 2 strokes" })).toBeOnTheScreen();
  expect(adapters.audioPlayer.getPlays()).toMatchObject([{ source: { id: "syllable-a" } }]);
});

test("acceptance check 2: search shows the offline banner on a fresh install", async () => {
  await renderApp({ ...FRESH_INSTALL, isOnline: false });
  await pressControl("Continue as guest");

  await userEvent.press(await screen.findByText("Explore"));

  expect(await screen.findByRole("searchbox")).toBeOnTheScreen();
  expect(screen.getByText("You’re offline. Check your internet.")).toBeOnTheScreen();
});

test("the hub continues with the lesson that was open before a restart", async () => {
  const { adapters } = await renderApp({ url: "/hangul/reading/reading-linking" });
  const { getPathname } = await restartApp(adapters, { url: "/learn" });

  await pressControl("Continue learning: Linking");

  expect(getPathname()).toBe("/hangul/reading/reading-linking");
});

test("the hub counts the learned letters", async () => {
  await renderAfterPractice("/learn");

  expect(await screen.findByText("2/40")).toBeOnTheScreen();
});

test("yesterday's letter is offered for review", async () => {
  await renderAfterPractice("/learn");

  expect(await screen.findByRole("button", { name: /Daily review/ })).toHaveTextContent(
    /1 item to review/,
  );
});

test("Home counts practice on both sides of the device's midnight as two days", async () => {
  await renderAfterPractice("/");

  expect(await screen.findByText("2-day streak")).toBeOnTheScreen();
});

test("an open hub asks for practice again after midnight", async () => {
  await renderAfterPractice("/learn", new Date(2027, 0, 9, 23, 59, 45));
  await screen.findByText("You practiced today");

  await advanceTime(30_000);

  expect(screen.getByText("Practice today to keep it going")).toBeOnTheScreen();
});
